import {act, fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {State} from 'react-native-gesture-handler';
import {getMountedEditor} from '../../dev/fakeRichEditor';
import {editBody, leaveEditor, waitForEditor} from '../support/editor_screen';
import {dragRow, listRowTitles, renderOutline} from '../support/outline_screen';
import {
  pressButton,
  pressDialogButton,
  renderApp,
  selectMenuAction,
  selectRowAction,
  typeText,
  waitForSheet,
  waitForSheetToClose,
} from '../support/render_app';

/** Its rows are One, a, b, Add page, Two, c and Add page. */
const OUTLINE = {One: ['a', 'b'], Two: ['c']};

async function submitPrompt(label, text, buttonName) {
  await waitForSheet();
  await typeText(label, text);
  await pressButton(buttonName);
}

describe('browsing', () => {
  it('shows the totals of the book and of each chapter', async () => {
    await renderOutline(OUTLINE);

    expect(screen.getByText('2 chapters · 3 words')).toBeOnTheScreen();
    expect(screen.getByText('2 pages · 2 words')).toBeOnTheScreen();
  });

  it('collapses a chapter on a tap', async () => {
    await renderOutline(OUTLINE);

    await pressButton(/^One, Chapter/);

    expect(listRowTitles()).toEqual(['One', 'Two', 'c']);
  });

  it('opens a long book with its chapters collapsed', async () => {
    const entries = times(11, index => [`C${index}`, [`p${index}`]]);

    await renderOutline(Object.fromEntries(entries));

    expect(listRowTitles().slice(0, 3)).toEqual(['C0', 'C1', 'C2']);
  });

  it('invites the user to add the first chapter', async () => {
    await renderOutline({});

    expect(screen.getByText('No chapters yet')).toBeOnTheScreen();
  });
});

describe('writing', () => {
  it('shows the text of a new book after Start writing', async () => {
    await renderApp();
    await selectMenuAction('Create', 'New book');

    await pressButton('Start writing');
    await waitForEditor();
    await editBody('<p>Call me Ishmael</p>');
    await leaveEditor();

    expect(await screen.findByText('Call me Ishmael')).toBeOnTheScreen();
  });

  it('continues on the page that was edited last', async () => {
    const {records} = await renderOutline(OUTLINE);
    await pressButton(/^b, Page/);
    await waitForEditor();
    await editBody('<p>edited</p>');
    await leaveEditor();

    await pressButton('Continue writing');
    await waitForEditor();

    expect(getMountedEditor().documentId).toBe(records.b.id);
  });

  it('opens an added page in the editor', async () => {
    const {rootStore, records} = await renderOutline(OUTLINE);

    await pressButton('Add page to Two');
    await waitForEditor();

    const [, addedPage] = rootStore.libraryStore.getPages(records.Two.id);
    expect(getMountedEditor().documentId).toBe(addedPage.id);
  });
});

describe('editing', () => {
  it('saves the title as it is typed', async () => {
    const {rootStore} = await renderOutline(OUTLINE);

    await typeText('Title', 'Emma');

    expect(rootStore.libraryStore.liveItems).toMatchObject([{title: 'Emma'}]);
  });

  it('asks before leaving with a title that could not be saved', async () => {
    const {services} = await renderOutline(OUTLINE);
    services.writeFaults.setDiskFull(true);
    await typeText('Title', 'Emma');

    await pressButton('Back');

    expect(services.dialog.getOpenDialog().title).toBe(
      'The new title was not saved',
    );
  });

  it('adds a chapter below another', async () => {
    await renderOutline(OUTLINE);

    await selectMenuAction('Actions for One', 'Add chapter below');
    await submitPrompt('Chapter title', 'New', 'Create chapter');
    await waitForSheetToClose();

    expect(listRowTitles()).toEqual(['One', 'a', 'b', 'New', 'Two', 'c']);
  });

  it.each([
    ['One', ['New', 'a', 'b', 'Two', 'c']],
    ['b', ['One', 'a', 'New', 'Two', 'c']],
  ])('renames the row %s', async (title, expectedTitles) => {
    await renderOutline(OUTLINE);

    await selectRowAction(new RegExp(`^${title},`), 'Rename');
    await waitForSheet();
    fireEvent.changeText(screen.getByDisplayValue(title), 'New');
    await pressButton('Save');
    await waitForSheetToClose();

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it.each([
    ['One', ['Two', 'c']],
    ['a', ['One', 'b', 'Two', 'c']],
  ])('deletes the row %s', async (title, expectedTitles) => {
    const {rootStore} = await renderOutline(OUTLINE);

    await selectRowAction(new RegExp(`^${title},`), 'Delete');
    await pressDialogButton(rootStore, 'Move to Trash');

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('returns to the library when the book is deleted', async () => {
    const {rootStore} = await renderOutline(OUTLINE);

    await selectMenuAction('More', 'Delete');
    await pressDialogButton(rootStore, 'Delete now');

    expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
  });

  it.each([
    ['12', '25% of 12 words'],
    ['3', 'Goal of 3 words reached'],
  ])('shows the progress to a word goal of %s', async (text, expectedText) => {
    await renderOutline(OUTLINE);

    await selectMenuAction('More', 'Word goal');
    await submitPrompt(/^Number of words/, text, 'Save');
    await waitForSheetToClose();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  const INITIAL_TITLES = ['One', 'a', 'b', 'Two', 'c'];

  it('moves a first page up into the previous chapter', async () => {
    await renderOutline(OUTLINE);

    await selectRowAction(/^c, Page/, 'Move up');

    expect(listRowTitles()).toEqual(['One', 'a', 'b', 'c', 'Two']);
  });

  it('offers Move down to screen readers on the handle', async () => {
    await renderOutline(OUTLINE);

    await act(async () =>
      fireEvent(screen.getByLabelText('Reorder One'), 'accessibilityAction', {
        nativeEvent: {actionName: 'Move down'},
      }),
    );

    expect(listRowTitles()).toEqual(['Two', 'c', 'One', 'a', 'b']);
  });

  it('states the range when a position is outside it', async () => {
    await renderOutline(OUTLINE);

    await selectMenuAction('Actions for One', 'Move to position');
    await submitPrompt(/^Position, from/, '3', 'Move');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 2.',
    );
  });

  it('undoes a drag', async () => {
    await renderOutline(OUTLINE);
    await dragRow(1, 5);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(INITIAL_TITLES);
  });

  it('moves nothing when the system cancels a drag', async () => {
    await renderOutline(OUTLINE);

    await dragRow(4, 0, State.CANCELLED);

    expect(listRowTitles()).toEqual(INITIAL_TITLES);
  });

  it('reports a drag that could not be saved', async () => {
    const {services} = await renderOutline(OUTLINE);
    services.writeFaults.setDiskFull(true);

    await dragRow(4, 0);

    expect(services.toast.messages).toEqual(['Not enough storage']);
  });
});
