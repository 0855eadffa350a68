import {setTimeout} from 'node:timers/promises';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {BackHandler, Dimensions} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createFakeServices} from '../../dev/createFakeServices';
import {FakeMenuView} from '../../dev/fakeMenuView';
import {FakeRichEditor} from '../../dev/fakeRichEditor';
import {App} from '../../src/screens/App';
import {createRootStore} from '../../src/stores/Root';

export const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const TABLET_WINDOW = {width: 1024, height: 768, scale: 2, fontScale: 1};

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, ...PHONE_WINDOW},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const VIEWS = {
  MenuView: FakeMenuView,
  RichEditor: FakeRichEditor,
};

/** After a sheet closes, react-native-actions-sheet sets state once more. */
const SHEET_CLEANUP_DELAY_MS = 50;

let backHandlers = [];

function trackBackHandlers() {
  backHandlers = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      backHandlers.push(handler);
      return {
        remove() {
          backHandlers = backHandlers.filter(other => other !== handler);
        },
      };
    });
}

export function resizeWindow(window) {
  act(() => Dimensions.set({window, screen: window}));
}

/**
 * Launches the app and returns its root store. To start with data, or to
 * restart, pass the services of an earlier store; an earlier app is unmounted.
 */
export async function renderApp({
  services = createFakeServices(),
  window = PHONE_WINDOW,
} = {}) {
  if (!screen.isDetached) {
    screen.unmount();
  }
  trackBackHandlers();
  resizeWindow(window);
  const rootStore = createRootStore({...services, views: VIEWS});
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App rootStore={rootStore} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('button');
  return rootStore;
}

/** Fires eventName, then lets the promises that it started settle. */
async function fireAndSettle(element, eventName, ...parameters) {
  await act(async () => {
    fireEvent(element, eventName, ...parameters);
  });
}

export async function pressControl(role, name, queries = screen) {
  await fireAndSettle(await queries.findByRole(role, {name}), 'press');
}

export function pressButton(name, queries) {
  return pressControl('button', name, queries);
}

export async function typeText(label, text) {
  await fireAndSettle(await screen.findByLabelText(label), 'changeText', text);
}

/** Opens the menu of the button named buttonName and selects actionName. */
export async function selectMenuAction(buttonName, actionName) {
  await pressButton(buttonName);
  await pressControl('menuitem', actionName);
}

/** Opens the long-press menu of the row named rowName and selects actionName. */
export async function selectRowAction(rowName, actionName, queries = screen) {
  let element = await queries.findByRole('button', {name: rowName});
  while (element.parent.type !== FakeMenuView) {
    element = element.parent;
  }
  await fireAndSettle(element, 'longPress');
  await pressControl('menuitem', actionName);
}

/** Presses a link of the phone's sidebar and waits until the sidebar has closed. */
export async function openSidebarLink(name) {
  await pressButton('Open sidebar');
  await pressButton(name, within(screen.getByTestId('sidebar')));
  await waitFor(() =>
    expect(screen.queryAllByTestId('sidebar').length).toBe(0),
  );
}

export async function pressDialogButton({services}, label) {
  await waitFor(() => expect(services.dialog.getOpenDialog()).not.toBeNull());
  await act(async () => services.dialog.pressButton(label));
}

/** Resolves to whether the app handled the back action. */
export async function pressAndroidBack() {
  let isHandled;
  await act(async () => {
    isHandled = [...backHandlers].reverse().some(handler => handler());
  });
  return isHandled;
}

/** An action sheet renders its content only after a layout event. */
export async function waitForSheet() {
  const backdrop = await screen.findByTestId('sheet-backdrop');
  await fireAndSettle(backdrop, 'layout', {
    nativeEvent: {layout: PHONE_WINDOW},
  });
  await screen.findByTestId('sheet');
}

export async function waitForSheetToClose() {
  await waitFor(() =>
    expect(screen.queryAllByTestId('sheet-backdrop').length).toBe(0),
  );
  await act(() => setTimeout(SHEET_CLEANUP_DELAY_MS));
}
