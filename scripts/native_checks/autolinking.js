const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {
  OUTPUT_DIRECTORY,
  readProjectFile,
  runReactNativeCli,
} = require('./project');

/** On Android this library calls React Native's own ToastAndroid. */
const IOS_ONLY_LIBRARIES = ['react-native-simple-toast'];

/** Returns {name, root, platforms} for each library that the builds link. */
function listNativeLibraries() {
  return Object.values(JSON.parse(runReactNativeCli(['config'])).dependencies);
}

function getCodegenName(packageName) {
  const manifest = readProjectFile(`node_modules/${packageName}/package.json`);
  return JSON.parse(manifest).codegenConfig?.name;
}

function checkCodegen(platform, packageNames) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  fs.rmSync(outputPath, {recursive: true, force: true});
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);

  const generatedPaths = fs.readdirSync(outputPath, {recursive: true});
  for (const codegenName of packageNames.map(getCodegenName)) {
    assert.ok(
      generatedPaths.some(generatedPath => generatedPath.includes(codegenName)),
      `Codegen wrote nothing for ${codegenName} on ${platform}`,
    );
  }
}

function checkAutolinking() {
  const libraries = listNativeLibraries();
  const packageNames = Object.keys(dependencies).filter(getCodegenName).sort();
  const listLinkedNames = platform =>
    libraries
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name);

  assert.deepEqual(listLinkedNames('ios').sort(), packageNames);
  assert.deepEqual(
    [...listLinkedNames('android'), ...IOS_ONLY_LIBRARIES].sort(),
    packageNames,
  );
  checkCodegen('ios', listLinkedNames('ios'));
  checkCodegen('android', listLinkedNames('android'));
  return `${packageNames.length} libraries link and pass codegen`;
}

module.exports = {checkAutolinking, listNativeLibraries};
