import {expect} from '@playwright/test';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {waitForPaint} from '../support/page_functions';
import {insertHtml, tapElement} from '../support/steps';

/** The app sanitizes every body; these tests skip that to check the editor alone. */
const SCRIPTED_HTML = [
  '<script>window.hasRun = true</script>',
  '<p onclick="window.hasRun = true"><a href="javascript:window.hasRun = true"><b>link</b></a></p>',
  '<p><img src="media:a" onerror="window.hasRun = true"><svg onload="window.hasRun = true"></svg></p>',
  '<iframe srcdoc="<script>parent.hasRun = true</script>"></iframe>',
].join('');

/** Returns the paths that were requested from a loopback server during runActions(url). */
async function recordRequests(runActions) {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    await runActions(`http://127.0.0.1:${server.address().port}`);
  } finally {
    server.close();
  }
  return paths;
}

/** Resolves to the directive that blocks html, which bypasses the editor's code. */
function getBlockingDirective(html) {
  return new Promise(resolve => {
    document.addEventListener('securitypolicyviolation', event =>
      resolve(event.effectiveDirective),
    );
    document.body.append(document.createRange().createContextualFragment(html));
  });
}

export function defineSafetyTests(test) {
  test('scripts in a stored or pasted body never run', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(SCRIPTED_HTML);

    await editor.runSteps(insertHtml(SCRIPTED_HTML), tapElement('b'));

    await driver.evaluate(waitForPaint);
    expect(await driver.evaluate(() => 'hasRun' in window)).toBe(false);
    expect(await editor.getHtml()).not.toMatch(
      /<(script|iframe|svg|a)\b| on\w+=/,
    );
  });

  test('a stored or pasted body makes no network request', async ({
    editor,
    driver,
  }) => {
    const paths = await recordRequests(async url => {
      const html = `<link rel="stylesheet" href="${url}/link"><p style="background:url(${url}/style)">a<img src="${url}/image"></p><iframe src="${url}/frame"></iframe>`;
      await editor.editBody(html);
      await editor.runSteps(insertHtml(html));
      await driver.evaluate(waitForPaint);
    });

    expect(paths).toEqual([]);
  });

  test('the security policy blocks a request', async ({editor}) => {
    const paths = await recordRequests(async url => {
      const directive = await editor.driver.evaluate(
        getBlockingDirective,
        `<img src="${url}/image">`,
      );
      expect(directive).toBe('img-src');
    });

    expect(paths).toEqual([]);
  });

  test('the security policy blocks a script', async ({editor}) => {
    const directive = await editor.driver.evaluate(
      getBlockingDirective,
      '<script>window.hasRun = true</script>',
    );

    expect(directive).toMatch(/^script-src/);
  });
}
