const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {XMLParser, XMLValidator} = require('fast-xml-parser');
const {displayName} = require('../../app.json');
const {version} = require('../../package.json');
const {listNativeLibraries} = require('./autolinking');
const {
  APPLICATION_ID,
  LANGUAGES,
  getProjectPath,
  hasProjectFile,
  readProjectFile,
} = require('./project');

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const APP_RESOURCES = 'android/app/src/main/res';
const RESOURCE_ROOTS = [APP_RESOURCES, 'assets/inter'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, tagPath, isLeaf, isAttribute) => !isAttribute,
});

/** Returns the root element of the file; child elements are arrays by tag name. */
function readXmlRoot(filePath, rootName) {
  return xmlParser.parse(readProjectFile(filePath))[rootName][0];
}

const listChildPaths = directory =>
  fs
    .readdirSync(getProjectPath(directory))
    .filter(name => !name.startsWith('.'))
    .map(name => `${directory}/${name}`);

/** Returns the references that filePath defines, such as @color/app_accent. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  const resources = readXmlRoot(filePath, 'resources');
  return ['color', 'string', 'style'].flatMap(tagName =>
    (resources[tagName] ?? []).map(({name}) => `@${tagName}/${name}`),
  );
}

function checkResourceReferences() {
  const resourcePaths =
    RESOURCE_ROOTS.flatMap(listChildPaths).flatMap(listChildPaths);
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  const xmlPaths = resourcePaths.filter(filePath => filePath.endsWith('.xml'));

  for (const xmlPath of [MANIFEST_PATH, ...xmlPaths]) {
    const xml = readProjectFile(xmlPath);
    assert.equal(XMLValidator.validate(xml), true, `${xmlPath} is malformed`);
    // Names that start with abc_ belong to AppCompat.
    for (const reference of xml.match(/@\w+\/(?!abc_)\w+/g) ?? []) {
      assert.ok(
        definedResources.includes(reference),
        `${reference} in ${xmlPath} is undefined`,
      );
    }
  }
}

function checkIdentity() {
  const strings = readXmlRoot(
    `${APP_RESOURCES}/values/strings.xml`,
    'resources',
  ).string;
  assert.equal(
    strings.find(({name}) => name === 'app_name')['#text'],
    displayName,
  );

  const gradleScript = readProjectFile('android/app/build.gradle');
  assert.equal(gradleScript.match(/applicationId "(.*)"/)[1], APPLICATION_ID);
  assert.equal(gradleScript.match(/versionName "(.*)"/)[1], version);
  assert.deepEqual(gradleScript.match(/signingConfigs\.\w+/g), [
    'signingConfigs.debug',
    'signingConfigs.release',
  ]);
}

function checkLanguages() {
  const {locale} = readXmlRoot(
    `${APP_RESOURCES}/xml/locales_config.xml`,
    'locale-config',
  );
  assert.deepEqual(
    locale.map(entry => entry['android:name']).sort(),
    LANGUAGES,
  );
}

/** Approximates Gradle's manifest merger for the elements that getElements selects. */
function mergeElements(manifests, getElements) {
  const elements = manifests.flatMap(manifest => getElements(manifest) ?? []);
  const removedNames = elements
    .filter(element => element['tools:node'] === 'remove')
    .map(element => element['android:name']);
  // A library names its classes relative to its package.
  return elements.filter(
    element =>
      !removedNames.some(name => name.endsWith(element['android:name'])),
  );
}

function checkMergedManifest() {
  const libraryManifestPaths = listNativeLibraries()
    .map(({root}) => `${root}/android/src/main/AndroidManifest.xml`)
    .filter(hasProjectFile);
  const manifests = [MANIFEST_PATH, ...libraryManifestPaths].map(manifestPath =>
    readXmlRoot(manifestPath, 'manifest'),
  );

  const permissions = mergeElements(
    manifests,
    manifest => manifest['uses-permission'],
  );
  assert.deepEqual(
    permissions.map(permission => permission['android:name']),
    ['android.permission.INTERNET'],
  );

  const providers = mergeElements(
    manifests,
    manifest => manifest.application?.[0].provider,
  );
  const authorities = providers.map(
    provider => provider['android:authorities'],
  );
  assert.deepEqual(authorities, [...new Set(authorities)]);
}

function checkAndroidProject() {
  checkIdentity();
  checkResourceReferences();
  checkLanguages();
  checkMergedManifest();
  return `${APPLICATION_ID} ${version}, INTERNET is the only permission`;
}

module.exports = {checkAndroidProject};
