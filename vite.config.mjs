import {defineConfig, transformWithOxc} from 'vite';

/** Libraries ship their browser code as .web.js files; the app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const GLOBALS = {__DEV__: 'true', global: 'globalThis'};

/** React Native code puts JSX in .js files. */
const MODULE_TYPES = {'.js': 'jsx'};

const jsxInJavaScriptPlugin = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

export default defineConfig({
  root: 'dev',
  plugins: [jsxInJavaScriptPlugin],
  define: GLOBALS,
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
    // The default also reads jsnext:main, which loads a second copy of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    // The dependency scan runs before jsxInJavaScriptPlugin adds this import.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: {extensions: EXTENSIONS},
    },
  },
  // Only the browser tests use the build: it loads faster than the dev server.
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // The libraries' 'use client' directives matter only to server rendering.
      checks: {moduleLevelDirective: false},
    },
  },
});
