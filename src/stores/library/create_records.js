import {createId} from '../../utils/create_id';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {truncateText} from '../../utils/truncate_text';

export const EMPTY_BODY_FIELDS = {
  bodyId: null,
  previewText: '',
  wordCount: 0,
  characterCount: 0,
  mediaIds: [],
};

/** Returns title on one line, trimmed and cut to MAX_TITLE_LENGTH. */
export function normalizeTitle(title) {
  return truncateText(title.replace(/[\r\n]+/g, ' ').trim(), MAX_TITLE_LENGTH);
}

function createRecord(fields) {
  return {id: createId(), updatedAt: Date.now(), deletedAt: null, ...fields};
}

function createTitledRecord({title = '', ...fields}) {
  return createRecord({title: normalizeTitle(title), ...fields});
}

function createItemRecord(fields) {
  return createTitledRecord({folderId: null, createdAt: Date.now(), ...fields});
}

export function createFolderRecord(fields) {
  return createRecord({parentId: null, createdAt: Date.now(), ...fields});
}

export function createNoteRecord(fields) {
  return createItemRecord({kind: 'note', ...EMPTY_BODY_FIELDS, ...fields});
}

export function createBookRecord(fields) {
  return createItemRecord({kind: 'book', ...fields});
}

/** fields must include bookId. */
export function createChapterRecord(fields) {
  return createTitledRecord({order: 0, ...fields});
}

/** fields must include chapterId. */
export function createPageRecord(fields) {
  return createTitledRecord({order: 0, ...EMPTY_BODY_FIELDS, ...fields});
}
