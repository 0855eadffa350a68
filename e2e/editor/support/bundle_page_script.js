import {buildSync} from 'esbuild';
import memoize from 'lodash/memoize';

/** Returns the code of a browser module; entryPath starts at the project root. */
export const bundlePageScript = memoize(entryPath => {
  const {outputFiles} = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
});
