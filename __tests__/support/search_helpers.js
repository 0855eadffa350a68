import {createTestStore} from './create_test_store';
import {addNotes} from './library_builders';

/** Returns a root store and its notes. Without a title, a note's title is its index. */
export async function createSearchLibrary(noteInputs) {
  const rootStore = await createTestStore();
  const notes = await addNotes(
    rootStore.libraryStore,
    noteInputs.map((fields, index) => ({
      title: String(index),
      updatedAt: noteInputs.length - index,
      ...fields,
    })),
  );
  return {rootStore, notes};
}

/** Updates the index, as the result list does, and resolves to the results of query. */
export async function searchEntries({searchStore}, query) {
  searchStore.setQuery(query);
  await searchStore.prepareIndex();
  return searchStore.results;
}

export async function searchTitles(rootStore, query) {
  const entries = await searchEntries(rootStore, query);
  return entries.map(entry => entry.record.title);
}
