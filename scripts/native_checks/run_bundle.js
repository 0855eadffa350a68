const assert = require('node:assert/strict');
const fs = require('node:fs');
const {setTimeout: delay} = require('node:timers/promises');
const vm = require('node:vm');
const noop = require('lodash/noop');
const {createHermesContext} = require('./hermes_context');
const {nativeModuleProxy} = require('./native_modules');

const TIMEOUT_MS = 60000;
const POLL_INTERVAL_MS = 20;
const WARNING_LOG_LEVEL = 2;

/** The bundle's timers must not keep the check running. */
const TIMER_GLOBALS = {
  setTimeout: (...parameters) => Number(setTimeout(...parameters).unref()),
  setInterval: (...parameters) => Number(setInterval(...parameters).unref()),
  requestAnimationFrame: callback => TIMER_GLOBALS.setTimeout(callback, 16),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
};

/** Returns a renderer that draws nothing and adds each rendered string to texts. */
function createRendererGlobals(texts) {
  const methods = {
    createNode(tag, viewName, rootTag, props) {
      if (viewName === 'RCTRawText') {
        texts.push(props.text);
      }
      return {};
    },
  };
  return {
    nativeFabricUIManager: new Proxy(methods, {
      get: (target, key) => target[key] ?? (() => ({})),
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    // On Android, MenuView is a legacy component, whose props the native side lists.
    RN$LegacyInterop_UIManager_getConstants: () => ({
      MenuView: {NativeProps: {}},
    }),
  };
}

/** Wraps Metro's __d, so that each module adds its path to evaluatedPaths when it runs. */
function traceModules(context, modulePaths, evaluatedPaths) {
  let defineModule;
  const defineTracedModule = (factory, moduleId, dependencyMap) => {
    const runFactory = (...parameters) => {
      evaluatedPaths.push(modulePaths[moduleId]);
      factory(...parameters);
    };
    defineModule(runFactory, moduleId, dependencyMap);
  };
  Object.defineProperty(context, '__d', {
    get: () => defineTracedModule,
    set(value) {
      defineModule = value;
    },
  });
}

/** Runs the result of buildBundle with Hermes's globals and stubs of the native side. */
function runBundle({bundlePath, modulePaths}) {
  const evaluatedPaths = [];
  const renderedTexts = [];
  const problems = [];
  const assertNoProblems = () =>
    assert.ok(problems.length === 0, problems.join('\n'));
  const context = createHermesContext({
    ...TIMER_GLOBALS,
    ...createRendererGlobals(renderedTexts),
    RN$Bridgeless: true,
    RN$registerCallableModule: noop,
    RN$handleException(error) {
      problems.push(error.stack);
      return true;
    },
    nativeModuleProxy,
    nativeLoggingHook(message, level) {
      if (level >= WARNING_LOG_LEVEL) {
        problems.push(message);
      }
    },
  });
  traceModules(context, modulePaths, evaluatedPaths);
  vm.runInContext(fs.readFileSync(bundlePath, 'utf8'), context, {
    filename: bundlePath,
  });
  assertNoProblems();

  /** Rejects if the bundle logs a warning or an error before isDone() is true. */
  async function waitUntil(isDone) {
    const deadline = Date.now() + TIMEOUT_MS;
    while (!isDone()) {
      assert.ok(Date.now() < deadline, `${isDone} timed out`);
      await delay(POLL_INTERVAL_MS);
      assertNoProblems();
    }
  }

  return {context, evaluatedPaths, renderedTexts, waitUntil};
}

module.exports = {runBundle};
