import {startWebKitServer} from './webkit_server';

/** From the WebDriver specification's table of keys. */
const KEY_VALUES = {
  Backspace: '\ue003',
  Tab: '\ue004',
  Enter: '\ue006',
  Shift: '\ue008',
  Control: '\ue009',
  End: '\ue010',
  Home: '\ue011',
  ArrowLeft: '\ue012',
  ArrowUp: '\ue013',
  ArrowRight: '\ue014',
  ArrowDown: '\ue015',
  Delete: '\ue017',
};

async function sendRequest(method, url, body) {
  const response = await fetch(url, {method, body: JSON.stringify(body)});
  const {value} = await response.json();
  if (!response.ok) {
    throw new Error(`WebDriver ${value.error}: ${value.message}`);
  }
  return value;
}

function createKeyActions(key) {
  const values = key.split(/(?<=.)\+/).map(name => KEY_VALUES[name] ?? name);
  return [
    ...values.map(value => ({type: 'keyDown', value})),
    ...values.map(value => ({type: 'keyUp', value})).reverse(),
  ];
}

/** Returns a Driver for WebKitGTK, with `processId` and `close`. */
export async function startWebKitDriver() {
  const server = await startWebKitServer();
  const {sessionId} = await sendRequest('POST', `${server.url}/session`, {
    capabilities: {},
  }).catch(error => {
    server.stop();
    throw error;
  });
  const sessionUrl = `${server.url}/session/${sessionId}`;
  const post = (path, body) => sendRequest('POST', sessionUrl + path, body);
  const evaluate = (callback, argument = null) =>
    post('/execute/sync', {
      script: `return (${callback})(...arguments)`,
      args: [argument],
    });

  return {
    processId: server.processId,
    evaluate,
    async openPage(script) {
      await post('/url', {url: 'about:blank'});
      await post('/execute/sync', {script, args: []});
    },
    pressKeys: keys =>
      post('/actions', {
        actions: [
          {
            type: 'key',
            id: 'keyboard',
            actions: keys.flatMap(createKeyActions),
          },
        ],
      }),
    click({x, y}) {
      const actions = [
        {type: 'pointerMove', x: Math.round(x), y: Math.round(y)},
        {type: 'pointerDown', button: 0},
        {type: 'pointerUp', button: 0},
      ];
      return post('/actions', {
        actions: [
          {
            type: 'pointer',
            id: 'mouse',
            parameters: {pointerType: 'mouse'},
            actions,
          },
        ],
      });
    },
    async setViewportSize({width, height}) {
      const outer = await sendRequest('GET', `${sessionUrl}/window/rect`);
      const innerHeight = await evaluate(() => window.innerHeight);
      await post('/window/rect', {
        width,
        height: height + outer.height - innerHeight,
      });
      // The browser's toolbar keeps its window wider than a phone.
      await evaluate(pageWidth => {
        document.documentElement.style.width = `${pageWidth}px`;
      }, width);
    },
    close: () => sendRequest('DELETE', sessionUrl).finally(server.stop),
  };
}
