const noop = require('lodash/noop');

const WINDOW = {width: 390, height: 844, scale: 1, fontScale: 1};

/** Optional modules for which React Native has a JavaScript default. */
const ABSENT_MODULES = ['NativePerformanceCxx'];

/** The answers of a fresh install. Every other method does nothing. */
const MODULE_STUBS = {
  AppState: {getConstants: () => ({initialAppState: 'active'})},
  DeviceInfo: {
    getConstants: () => ({Dimensions: {window: WINDOW, screen: WINDOW}}),
  },
  NativeMicrotasksCxx: {queueMicrotask},
  ReactNativeFs: {
    getConstants: () => ({
      DocumentDirectoryPath: '/documents',
      TemporaryDirectoryPath: '/temporary/',
    }),
  },
  RNAsyncStorage: {getKeys: async () => [], getValues: async () => []},
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, ...WINDOW},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
    }),
  },
  // Unlike English, German loads through import().
  RNLocalize: {
    getCountry: () => 'DE',
    getLocales: () => [{languageTag: 'de-DE'}],
  },
};

function createModuleStub(name) {
  const methods = {getConstants: () => ({}), ...MODULE_STUBS[name]};
  return new Proxy(methods, {get: (target, key) => target[key] ?? noop});
}

/** The object through which React Native finds every native module. */
const nativeModuleProxy = new Proxy(
  {},
  {
    get: (target, name) =>
      ABSENT_MODULES.includes(name) ? null : createModuleStub(name),
  },
);

module.exports = {nativeModuleProxy};
