import {act, screen} from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createTestStore} from './create_test_store';
import {addOutline} from './library_builders';
import {pressButton, renderApp} from './render_app';

/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;

/** Launches the app with services and opens the book titled "Book". */
export async function openBook(services) {
  const rootStore = await renderApp({services});
  await pressButton(/^Book/);
  await screen.findByTestId('outline-list');
  return rootStore;
}

/** Opens a new book; the parameters and records are those of addOutline. */
export async function renderOutline(pageTitlesByChapterTitle, bookFields) {
  const {libraryStore, services} = await createTestStore();
  const records = await addOutline(
    libraryStore,
    pageTitlesByChapterTitle,
    bookFields,
  );
  return {rootStore: await openBook(services), services, records};
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellTop(element) {
  return element.props.style?.top ?? getCellTop(element.parent);
}

/** Returns the titles of the chapter and page rows, from top to bottom. */
export function listRowTitles() {
  return sortBy(screen.queryAllByTestId('drag-handle'), getCellTop).map(
    handle => handle.props['aria-label'].replace('Reorder ', ''),
  );
}

/** Drags the handle of the row at rowIndex to the top of the row at targetIndex. */
export function dragRow(rowIndex, targetIndex, endState = State.END) {
  const startY = (rowIndex + 0.5) * ROW_HEIGHT;
  const endY = targetIndex * ROW_HEIGHT;
  return act(async () =>
    fireGestureHandler(getByGestureTestId('outline-drag'), [
      {state: State.BEGAN, y: startY},
      {state: State.ACTIVE, y: startY},
      {state: State.ACTIVE, y: endY},
      {state: endState, y: endY},
    ]),
  );
}
