import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestStore} from '../../support/create_test_store';
import {addFolderPath} from '../../support/library_builders';
import {
  PHONE_WINDOW,
  pressAndroidBack,
  pressButton,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from '../../support/render_app';

const isSidebarVisible = () => screen.queryByTestId('sidebar') !== null;

describe('on a phone', () => {
  it.each([
    ['the scrim', () => fireEvent.press(screen.getByTestId('sidebar-scrim'))],
    ['its button', () => pressButton('Close sidebar')],
    ['Android back', pressAndroidBack],
  ])('closes by %s', async (_description, closeSidebar) => {
    await renderApp();
    await pressButton('Open sidebar');

    await closeSidebar();

    await waitFor(() => expect(isSidebarVisible()).toBe(false));
  });

  it('shows a subfolder once its parent is expanded', async () => {
    const {libraryStore, services} = await createTestStore();
    await addFolderPath(libraryStore, ['A', 'B']);
    await renderApp({services});
    await pressButton('Open sidebar');
    expect(screen.queryByText('B')).toBeNull();

    await pressButton('Expand A');

    expect(screen.getByText('B')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  it('stays beside another screen', async () => {
    await renderApp({window: TABLET_WINDOW});

    await pressButton('Trash');

    expect(screen.getByRole('button', {name: 'Trash'})).toBeSelected();
  });

  it('stays collapsed to icons after a restart', async () => {
    const {services} = await renderApp({window: TABLET_WINDOW});

    await pressButton('Collapse sidebar');
    await renderApp({services, window: TABLET_WINDOW});

    expect(screen.getByRole('button', {name: 'Settings'})).toHaveTextContent(
      '',
    );
  });

  it('disappears when split screen narrows the window', async () => {
    await renderApp({window: TABLET_WINDOW});

    resizeWindow(PHONE_WINDOW);

    expect(isSidebarVisible()).toBe(false);
  });
});
