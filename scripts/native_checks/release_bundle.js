const assert = require('node:assert/strict');
const fs = require('node:fs');
const {name: appName} = require('../../app.json');
const libraryStrings =
  require('../../src/locales/translations/de.json').library;
const {buildBundle} = require('./build_bundle');
const {getProjectPath, runProgram} = require('./project');
const {runBundle} = require('./run_bundle');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Linux has hermesc only for x86-64. */
const NEEDS_EMULATOR = process.platform === 'linux' && process.arch !== 'x64';

const DEVELOPMENT_MODULES = [
  /^(dev|__tests__|e2e|bench|scripts)\//,
  /node_modules\/(react-dom|react-native-web|idb-keyval)\//,
];

/** Modules that must load on first use and not at startup. */
const DEFERRED_MODULES = [
  /^src\/formats\/(backup|export|import)\//,
  /^src\/locales\/translations\/(?!en|de)/,
  /node_modules\/(docx|fflate|jszip|mammoth|markdown-it|mdast-util-[^/]+|valibot)\//,
  /node_modules\/moment\/locale\/(?!de\.js)/,
];

function findMatches(modulePaths, patterns) {
  return modulePaths.filter(modulePath =>
    patterns.some(pattern => pattern.test(modulePath)),
  );
}

function formatSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

/** Returns the path of the bytecode. */
function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = getProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  if (NEEDS_EMULATOR) {
    runProgram('qemu-x86_64', [compilerPath, ...args]);
  } else {
    runProgram(compilerPath, args);
  }
  return bytecodePath;
}

/** Runs the app up to its first screen and returns the paths of the evaluated modules. */
async function launchApp(bundle) {
  const {context, evaluatedPaths, renderedTexts, waitUntil} = runBundle(bundle);
  context.RN$AppRegistry.runApplication(appName, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  await waitUntil(() => renderedTexts.includes(libraryStrings.emptyLibrary));
  return evaluatedPaths;
}

async function checkReleaseBundle(platform) {
  const bundle = buildBundle('index.js', platform);
  assert.deepEqual(findMatches(bundle.modulePaths, DEVELOPMENT_MODULES), []);

  const startupPaths = await launchApp(bundle);
  assert.ok(startupPaths.includes('src/screens/Library.js'));
  for (const pattern of DEFERRED_MODULES) {
    assert.ok(
      findMatches(bundle.modulePaths, [pattern]).length > 0,
      `${pattern} matches no module`,
    );
  }
  assert.deepEqual(findMatches(startupPaths, DEFERRED_MODULES), []);

  const bytecodePath = compileBundle(bundle.bundlePath);
  return [
    `${formatSize(bundle.bundlePath)} of JavaScript`,
    `${formatSize(bytecodePath)} of bytecode`,
    `${startupPaths.length} of ${bundle.modulePaths.length} modules run at startup`,
  ].join(', ');
}

module.exports = {checkReleaseBundle};
