import {expect, test as baseTest} from '@playwright/test';

const REMOTE_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/)/;

/**
 * Playwright's test, except that it fails on a console error or warning, an
 * uncaught exception, or a request to another host. Such a request is aborted.
 */
export const test = baseTest.extend({
  async context({context}, runTest) {
    const problems = [];
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(`console ${message.type()}: ${message.text()}`);
      }
    });
    context.on('weberror', webError => {
      problems.push(`uncaught exception: ${webError.error().stack}`);
    });
    await context.route(REMOTE_URL, route => {
      problems.push(`remote request: ${route.request().url()}`);
      return route.abort();
    });

    await runTest(context);

    expect(problems).toEqual([]);
  },
});

export {expect};
