const {defineConfig} = require('@playwright/test');
const {getChromiumLaunchOptions} = require('./e2e/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 60000,
  expect: {timeout: 15000},
  use: {
    baseURL,
    // Compressing the bundle for each page load only costs time on localhost.
    extraHTTPHeaders: {'Accept-Encoding': 'identity'},
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'preview', testDir: 'e2e/preview'},
    {name: 'editor', testDir: 'e2e/editor'},
    {name: 'interop', testDir: 'e2e/interop', timeout: 600000},
  ],
  webServer: {
    command: `vite build --mode development && vite preview --port ${port} --strictPort`,
    // React reports its warnings only in a development build.
    env: {NODE_ENV: 'development'},
    url: baseURL,
    reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    timeout: 180000,
  },
});
