const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

const APPLICATION_ID = 'app.quirelet';
const LANGUAGES = ['ar', 'de', 'en', 'es', 'fr', 'pt', 'ru', 'zh-Hans'];

function getProjectPath(...segments) {
  return path.resolve(PROJECT_ROOT, ...segments);
}

function readProjectFile(relativePath) {
  return fs.readFileSync(getProjectPath(relativePath), 'utf8');
}

function hasProjectFile(relativePath) {
  return fs.existsSync(getProjectPath(relativePath));
}

/** Returns the standard output; throws with the standard error on failure. */
function runProgram(executablePath, programArguments) {
  return execFileSync(executablePath, programArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runReactNativeCli(cliArguments) {
  const cliPath = getProjectPath('node_modules/react-native/cli.js');
  return runProgram(process.execPath, [cliPath, ...cliArguments]);
}

module.exports = {
  APPLICATION_ID,
  LANGUAGES,
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  getProjectPath,
  hasProjectFile,
  readProjectFile,
  runProgram,
  runReactNativeCli,
};
