/**
 * Verifies what can be verified about the phone builds without an SDK.
 * Arguments select checks by name; docs/building.md describes each one.
 */
const {checkAndroidProject} = require('./native_checks/android_project');
const {checkAutolinking} = require('./native_checks/autolinking');
const {checkFormats} = require('./native_checks/formats');
const {checkIosProject} = require('./native_checks/ios_project');
const {checkReleaseBundle} = require('./native_checks/release_bundle');

const CHECKS = {
  'ios-project': checkIosProject,
  'android-project': checkAndroidProject,
  autolinking: checkAutolinking,
  'ios-bundle': () => checkReleaseBundle('ios'),
  'android-bundle': () => checkReleaseBundle('android'),
  formats: checkFormats,
};

async function runCheck(name) {
  try {
    if (!Object.hasOwn(CHECKS, name)) {
      throw new Error(`name must be one of ${Object.keys(CHECKS).join(', ')}`);
    }
    const summary = await CHECKS[name]();
    console.log(`PASS ${name}: ${summary}`);
  } catch (error) {
    console.error(`FAIL ${name}:`, error);
    process.exitCode = 1;
  }
}

async function runChecks(names) {
  for (const name of names) {
    await runCheck(name);
  }
}

const selectedNames = process.argv.slice(2);
runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));
