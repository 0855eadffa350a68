const vm = require('node:vm');

/** What V8 has and the Hermes of React Native 0.86 lacks. */
const ABSENT_BUILT_INS = [
  'Array.prototype.toSorted',
  'Intl.PluralRules',
  'Intl.Segmenter',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'RegExp.escape',
  'SharedArrayBuffer',
  'WebAssembly',
];

const REMOVE_BUILT_INS_SCRIPT = `
  for (const name of Object.getOwnPropertyNames(globalThis.Iterator?.prototype ?? {})) {
    delete Iterator.prototype[name];
  }
  ${ABSENT_BUILT_INS.map(name => `delete globalThis.${name};`).join('\n')}
`;

/** Returns a vm context that has Hermes's globals and hostGlobals, and none of Node's. */
function createHermesContext(hostGlobals) {
  const context = vm.createContext({
    atob,
    btoa,
    HermesInternal: {hasPromise: () => true},
    ...hostGlobals,
  });
  vm.runInContext(REMOVE_BUILT_INS_SCRIPT, context);

  // Libraries test bytes with instanceof, which fails across contexts.
  const ContextUint8Array = vm.runInContext('Uint8Array', context);
  context.TextEncoder = class extends TextEncoder {
    encode(text) {
      return new ContextUint8Array(super.encode(text));
    }
  };
  return context;
}

module.exports = {createHermesContext};
