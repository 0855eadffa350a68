const fs = require('node:fs');
const path = require('node:path');
const {
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  runReactNativeCli,
} = require('./project');

/**
 * Bundles entryFile with the options of a release build.
 * Returns {bundlePath, modulePaths}; modulePaths is indexed by Metro's module id.
 */
function buildBundle(entryFile, platform) {
  const bundleName = `${path.parse(entryFile).name}.${platform}.bundle`;
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runReactNativeCli([
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  // The polyfills, which have no id, precede the entry file, whose id is 0.
  return {
    bundlePath,
    modulePaths: sourcePaths.slice(sourcePaths.indexOf(entryFile)),
  };
}

module.exports = {buildBundle};
