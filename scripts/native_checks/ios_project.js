const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const plist = require('plist');
const {PNG} = require('pngjs');
const xcode = require('xcode');
const {displayName} = require('../../app.json');
const {version} = require('../../package.json');
const {
  APPLICATION_ID,
  LANGUAGES,
  getProjectPath,
  hasProjectFile,
  readProjectFile,
} = require('./project');

const APP_DIRECTORY = 'ios/Quirelet';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;

const REQUIRED_REASON_APIS = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
];

const removeQuotes = (value = '') => String(value).replaceAll('"', '');

const readPlist = name =>
  plist.parse(readProjectFile(`${APP_DIRECTORY}/${name}`));

/** Returns the path of every file under the Xcode group or file with this id. */
function listReferencedPaths(objects, id, parentPath) {
  const entry =
    objects.PBXFileReference[id] ??
    objects.PBXGroup[id] ??
    objects.PBXVariantGroup[id];
  const entryPath = path.join(parentPath, removeQuotes(entry.path));
  return entry.children
    ? entry.children.flatMap(({value}) =>
        listReferencedPaths(objects, value, entryPath),
      )
    : [entryPath];
}

function checkFileReferences(project, info) {
  const groupId = project.findPBXGroupKey({name: 'Quirelet'});
  const filePaths = listReferencedPaths(
    project.hash.project.objects,
    groupId,
    'ios',
  );
  for (const filePath of filePaths) {
    assert.ok(hasProjectFile(filePath), `${filePath} is missing`);
  }

  const {files} = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  const resources = files.map(file => file.comment);
  for (const name of [
    ...info.UIAppFonts,
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]) {
    assert.ok(
      resources.includes(`${name} in Resources`),
      `${name} is not bundled`,
    );
  }
}

function checkIdentity(project, info) {
  const getSetting = name =>
    removeQuotes(project.getBuildProperty(name, 'Release'));
  assert.equal(info.CFBundleDisplayName, displayName);
  assert.equal(getSetting('PRODUCT_BUNDLE_IDENTIFIER'), APPLICATION_ID);
  assert.equal(getSetting('MARKETING_VERSION'), version);
  assert.equal(getSetting('TARGETED_DEVICE_FAMILY'), '1,2');
}

/** A second scene would start a second writer of the library. */
function checkScene(project, {UIApplicationSceneManifest: manifest}) {
  assert.equal(manifest.UIApplicationSupportsMultipleScenes, false);
  const [{UISceneDelegateClassName: qualifiedName}] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const fileName = `${qualifiedName.split('.').pop()}.swift`;
  const {files} = project.pbxSourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  assert.ok(
    files.some(file => file.comment === `${fileName} in Sources`),
    `${fileName} is not compiled`,
  );
}

function checkLanguages(project, info) {
  const {knownRegions} = project.getFirstProject().firstProject;
  assert.deepEqual(knownRegions.map(removeQuotes).sort(), [
    'Base',
    ...LANGUAGES,
  ]);
  assert.deepEqual([...info.CFBundleLocalizations].sort(), LANGUAGES);

  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.ok(usageKeys.includes('NSPhotoLibraryUsageDescription'));
  for (const language of LANGUAGES) {
    const strings = readProjectFile(
      `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
    );
    for (const key of usageKeys) {
      assert.match(strings, new RegExp(`^"${key}" = ".+";$`, 'm'));
    }
  }
}

function checkImages({UILaunchScreen: {UIColorName, UIImageName}}) {
  for (const setName of [
    'AppIcon.appiconset',
    `${UIImageName}.imageset`,
    `${UIColorName}.colorset`,
  ]) {
    const setPath = `${ASSET_CATALOG}/${setName}`;
    const {images = []} = JSON.parse(
      readProjectFile(`${setPath}/Contents.json`),
    );
    for (const {filename} of images) {
      assert.ok(
        hasProjectFile(`${setPath}/${filename}`),
        `${filename} is missing`,
      );
    }
  }

  const iconPath = getProjectPath(ASSET_CATALOG, 'AppIcon.appiconset/icon.png');
  const {width, height, alpha} = PNG.sync.read(fs.readFileSync(iconPath));
  assert.deepEqual(
    {width, height, alpha},
    {width: 1024, height: 1024, alpha: false},
  );
}

function checkPrivacy() {
  const {NSPrivacyAccessedAPITypes} = readPlist('PrivacyInfo.xcprivacy');
  assert.deepEqual(
    NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType).sort(),
    REQUIRED_REASON_APIS.map(name => `NSPrivacyAccessedAPICategory${name}`),
  );
  assert.match(
    readProjectFile('ios/Podfile'),
    /^setup_permissions\(\['PhotoLibrary'\]\)$/m,
  );
}

function checkIosProject() {
  const projectPath = getProjectPath('ios/Quirelet.xcodeproj/project.pbxproj');
  const project = xcode.project(projectPath).parseSync();
  const info = readPlist('Info.plist');

  checkIdentity(project, info);
  checkFileReferences(project, info);
  checkScene(project, info);
  checkLanguages(project, info);
  checkImages(info);
  checkPrivacy();
  return `${APPLICATION_ID} ${version}, ${LANGUAGES.length} languages`;
}

module.exports = {checkIosProject};
