import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';

const START_ATTEMPT_COUNT = 100;
const START_RETRY_MS = 100;

async function startProcess(command, args, options) {
  const child = spawn(command, args, options);
  try {
    await once(child, 'spawn');
  } catch (cause) {
    throw new Error(
      `${command} is not installed; install webkit2gtk-driver and xvfb`,
      {cause},
    );
  }
  return child;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(url) {
  for (let attempt = 0; attempt < START_ATTEMPT_COUNT; attempt++) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response) {
      return;
    }
    await setTimeout(START_RETRY_MS);
  }
  throw new Error(`WebKitWebDriver is not listening at ${url}`);
}

/** Starts WebKitWebDriver on a virtual display. Returns `{url, processId, stop}`. */
export async function startWebKitServer() {
  const display = await startProcess(
    'Xvfb',
    ['-displayfd', '1', '-screen', '0', '1280x1024x24', '-nolisten', 'tcp'],
    {stdio: ['ignore', 'pipe', 'ignore']},
  );
  const children = [display];
  const stop = () => children.forEach(child => child.kill());
  try {
    const [displayNumber] = await once(display.stdout, 'data');
    const port = await findFreePort();
    const driver = await startProcess('WebKitWebDriver', [`--port=${port}`], {
      env: {...process.env, DISPLAY: `:${String(displayNumber).trim()}`},
      stdio: 'ignore',
    });
    children.unshift(driver);
    const url = `http://127.0.0.1:${port}`;
    await waitUntilListening(url);
    return {url, processId: driver.pid, stop};
  } catch (error) {
    stop();
    throw error;
  }
}
