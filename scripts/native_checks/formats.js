const fs = require('node:fs');
const {buildBundle} = require('./build_bundle');
const {getProjectPath} = require('./project');
const {runBundle} = require('./run_bundle');

function readFontBase64(filePath) {
  const fontPath = getProjectPath('node_modules/@expo-google-fonts', filePath);
  return fs.readFileSync(fontPath, 'base64');
}

/** Runs each scenario of formats_entry.js from a Metro bundle, with Hermes's globals. */
async function checkFormats() {
  const bundle = buildBundle(
    'scripts/native_checks/formats_entry.js',
    'android',
  );
  const {context, waitUntil} = runBundle(bundle);
  context.readFontBase64 = readFontBase64;

  const scenarios = Object.entries(context.scenarios);
  for (const [name, runScenario] of scenarios) {
    let result;
    Promise.allSettled([runScenario()]).then(results => ([result] = results));
    await waitUntil(() => result !== undefined);
    if (result.status === 'rejected') {
      throw new Error(`Scenario "${name}" failed`, {cause: result.reason});
    }
  }
  return scenarios.map(([name]) => name).join(', ');
}

module.exports = {checkFormats};
