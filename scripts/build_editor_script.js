/**
 * Bundles src/editor/webview/ into a module that exports the code as a string,
 * which the app injects into the WebView. Hermes keeps no function source, so
 * the string cannot be made at run time.
 */
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const EDITOR_DIRECTORY = path.join(__dirname, '../src/editor');
const OUTPUT_PATH = path.join(EDITOR_DIRECTORY, 'generated/editor_script.js');

const {outputFiles} = esbuild.buildSync({
  entryPoints: [path.join(EDITOR_DIRECTORY, 'webview/index.js')],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['ios15.1', 'chrome90'],
  loader: {'.css': 'text'},
  write: false,
});

fs.mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
fs.writeFileSync(
  OUTPUT_PATH,
  `export const EDITOR_SCRIPT = ${JSON.stringify(outputFiles[0].text)};\n`,
);
