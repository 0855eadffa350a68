import {screen} from '@testing-library/react-native';
import {createTestStore} from '../support/create_test_store';
import {addNotes} from '../support/library_builders';
import {
  openSidebarLink,
  pressButton,
  pressDialogButton,
  renderApp,
} from '../support/render_app';

async function renderTrashWithNote() {
  const {libraryStore, services} = await createTestStore();
  await addNotes(libraryStore, [{title: 'Idea', deletedAt: Date.now()}]);
  const rootStore = await renderApp({services});
  await openSidebarLink('Trash');
  return rootStore;
}

it('shows the days until an entry expires', async () => {
  await renderTrashWithNote();

  expect(screen.getByText('Note · 30 days left')).toBeOnTheScreen();
});

it('restores a note to the Library', async () => {
  await renderTrashWithNote();

  await pressButton('Restore Idea');
  await pressButton('Back');

  expect(screen.getByTestId('item-cell')).toHaveTextContent(/Idea/);
});

it.each([
  ['Delete Idea', 'Delete now', 0],
  ['Empty Trash', 'Empty Trash', 0],
  ['Empty Trash', 'Cancel', 1],
])(
  'after "%s" and "%s" stores %i items',
  async (buttonName, choice, itemCount) => {
    const rootStore = await renderTrashWithNote();

    await pressButton(buttonName);
    await pressDialogButton(rootStore, choice);

    expect(rootStore.libraryStore.listRecords('items')).toHaveLength(itemCount);
  },
);
