import {screen, within} from '@testing-library/react-native';
import {createTestStore} from './create_test_store';
import {openSidebarLink, pressButton, renderApp} from './render_app';

/** Returns the services of a device on which family is downloaded and selected. */
export async function createServicesWithFont(family) {
  const {fontStore, services} = await createTestStore();
  await fontStore.loadListing();
  await fontStore.selectFont(family);
  return services;
}

export async function openSettings(services) {
  const rootStore = await renderApp({services});
  await openSidebarLink('Settings');
  return rootStore;
}

export async function openFontPicker(services) {
  const rootStore = await openSettings(services);
  await pressButton('Font');
  return rootStore;
}

export function listFontNames() {
  return screen
    .queryAllByTestId('font-cell')
    .map(cell => within(cell).getAllByText(/./)[0].props.children);
}
