/** The entry file of the bundle that formats.js runs. It has no access to Node. */
import '../../src/utils/polyfills';
// React Native's own globals, such as its partial URL, replace any others.
import 'react-native';
import {createFakeServices} from '../../dev/createFakeServices';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {createRootStore} from '../../src/stores/Root';

const BODY_HTML =
  '<p>Café <b>мир</b> 你好 😀 <a href="https://example.com/">link</a></p>';

function assertEqual(actual, expected) {
  if (actual !== expected) {
    throw new Error(`Expected ${expected} but received ${actual}`);
  }
}

async function launchStore(services = createFakeServices()) {
  const rootStore = createRootStore(services);
  await rootStore.libraryStore.loadLibrary();
  return rootStore;
}

globalThis.scenarios = {
  async normalizeHtml() {
    const pastedHtml =
      '<div>Caf&eacute; <span style="font-weight:700">мир</span> 你好 😀 <a href="https://example.com/" target="_blank">link</a></div>';
    assertEqual(normalizeHtml(pastedHtml), BODY_HTML);
  },

  async storage() {
    const {libraryStore, services} = await launchStore();
    await libraryStore.createNote({bodyHtml: BODY_HTML});

    const {libraryStore: reloadedStore} = await launchStore(services);
    assertEqual(
      await reloadedStore.readBody(reloadedStore.liveItems[0].bodyId),
      BODY_HTML,
    );
  },
};
