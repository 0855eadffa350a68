import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import {
  FolderDepthError,
  FolderMoveError,
} from '../../src/stores/library/folder_rules';
import {addMedia, addVersion, replaceNoteBody} from './library_builders';

const TRASHABLE_COLLECTION_NAMES = ['folders', 'items', 'chapters', 'pages'];

class NoCandidateError extends Error {}

/** Returns functions that select live records, consuming one of choices each. */
function createSelectors({libraryStore}, choices) {
  const remainingChoices = [...choices];

  function selectOne(candidates) {
    if (candidates.length === 0) {
      throw new NoCandidateError();
    }
    return candidates[remainingChoices.shift() % candidates.length];
  }

  function listLiveIds(collectionName, kind) {
    return sortBy(libraryStore.listRecords(collectionName), 'id')
      .filter(
        record =>
          record.kind === kind &&
          libraryStore.isLive(collectionName, record.id),
      )
      .map(record => record.id);
  }

  return {
    selectOne,
    selectIndex: () => selectOne([0, 1, 2, 3]),
    selectId: (collectionName, kind) =>
      selectOne(listLiveIds(collectionName, kind)),
    selectParentId: () => selectOne([null, ...listLiveIds('folders')]),
    selectEntry() {
      const collectionName = selectOne(TRASHABLE_COLLECTION_NAMES);
      const kind =
        collectionName === 'items' ? selectOne(['note', 'book']) : undefined;
      return [collectionName, selectOne(listLiveIds(collectionName, kind))];
    },
  };
}

/** Each operation is at most one commit. */
const OPERATIONS = {
  createFolder: ({libraryStore}, {selectParentId}) =>
    libraryStore.createFolder({name: 'Folder', parentId: selectParentId()}),
  moveFolder: ({libraryStore}, {selectId, selectParentId}) =>
    libraryStore.moveFolder(selectId('folders'), selectParentId()),
  createNote: ({libraryStore}, {selectParentId}) =>
    libraryStore.createNote({
      folderId: selectParentId(),
      bodyHtml: '<p>text</p>',
    }),
  editNote: ({libraryStore}, {selectId, selectIndex}) =>
    replaceNoteBody(
      libraryStore,
      selectId('items', 'note'),
      `<p>${selectIndex()}</p>`,
    ),
  moveNote: ({libraryStore}, {selectId, selectParentId}) =>
    libraryStore.moveItem(selectId('items', 'note'), selectParentId()),
  attachFile: ({libraryStore, services}, {selectId}) =>
    addMedia(libraryStore, services, {
      kind: 'attachment',
      ownerId: selectId('items', 'note'),
    }),
  addPageVersion: ({libraryStore}, {selectId}) =>
    addVersion(libraryStore, {ownerType: 'page', ownerId: selectId('pages')}),
  createBook: ({bookStore}, {selectParentId}) =>
    bookStore.createBook({folderId: selectParentId()}),
  addChapter: ({bookStore}, {selectId}) =>
    bookStore.addChapter(selectId('items', 'book')),
  addPage: ({bookStore}, {selectId}) => bookStore.addPage(selectId('chapters')),
  moveChapter: ({bookStore}, {selectId, selectIndex}) =>
    bookStore.moveChapter(selectId('chapters'), selectIndex()),
  movePage: ({bookStore}, {selectId, selectIndex}) =>
    bookStore.movePage(selectId('pages'), {
      chapterId: selectId('chapters'),
      index: selectIndex(),
    }),
  moveToTrash: ({trashStore}, {selectEntry}) =>
    trashStore.moveToTrash(...selectEntry()),
  deleteNow: ({trashStore}, {selectEntry}) =>
    trashStore.deleteNow(...selectEntry()),
  restoreRecord({trashStore}, {selectOne}) {
    const {collectionName, record} = selectOne(trashStore.entries);
    return trashStore.restoreRecord(collectionName, record.id);
  },
  deleteFromTrash({trashStore}, {selectOne}) {
    const {collectionName, record} = selectOne(trashStore.entries);
    return trashStore.deleteNow(collectionName, record.id);
  },
  emptyTrash: ({trashStore}) => trashStore.emptyTrash(),
};

export const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  choices: fc.array(fc.nat(1000), {minLength: 3, maxLength: 3}),
});

const REFUSAL_TYPES = [NoCandidateError, FolderMoveError, FolderDepthError];

/** Runs an operation. It does nothing if no record fits or a folder rule refuses it. */
export async function runOperation(rootStore, {name, choices}) {
  try {
    await OPERATIONS[name](rootStore, createSelectors(rootStore, choices));
  } catch (error) {
    if (!REFUSAL_TYPES.some(type => error instanceof type)) {
      throw error;
    }
  }
}
