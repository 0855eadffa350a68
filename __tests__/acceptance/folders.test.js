import {screen, within} from '@testing-library/react-native';
import {createTestStore} from '../support/create_test_store';
import {
  openSidebarLink,
  pressButton,
  pressControl,
  renderApp,
  selectRowAction,
  typeText,
  waitForSheet,
  waitForSheetToClose,
} from '../support/render_app';

const getSidebar = () => within(screen.getByTestId('sidebar'));

function describeTree({sidebarStore}) {
  return sidebarStore.rows.map(({folder, depth}) => [folder.name, depth]);
}

it('acceptance check 2: Subfolder', async () => {
  const {libraryStore, services} = await createTestStore();
  await libraryStore.createFolder({name: 'A'});
  await libraryStore.createNote({title: 'Moved note'});
  await libraryStore.createNote({title: 'Other note'});
  const rootStore = await renderApp({services});

  await pressButton('Open sidebar');
  await selectRowAction('A', 'New subfolder', getSidebar());
  await waitForSheet();
  await typeText('Folder name', 'B');
  await pressButton('Create folder');
  await waitForSheetToClose();
  await pressButton('All items');
  await selectRowAction(/^Moved note/, 'Move to folder');
  await waitForSheet();
  await pressControl('radio', 'B');
  await waitForSheetToClose();
  await openSidebarLink('B');

  expect(describeTree(rootStore)).toEqual([
    ['A', 0],
    ['B', 1],
  ]);
  expect(screen.getByTestId('item-cell')).toHaveTextContent(/Moved note/);
});

it('acceptance check 3: Folder move guard', async () => {
  const {libraryStore, services} = await createTestStore();
  const parent = await libraryStore.createFolder({name: 'A'});
  await libraryStore.createFolder({name: 'B', parentId: parent.id});
  const rootStore = await renderApp({services});

  await selectRowAction('A', 'Move to folder');
  await waitForSheet();
  await pressControl('radio', 'B');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A folder cannot be moved into itself or one of its subfolders.',
  );
  expect(rootStore.libraryStore.folders).toEqual(libraryStore.folders);
});
