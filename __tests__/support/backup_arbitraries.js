import fc from 'fast-check';
import escape from 'lodash/escape';
import range from 'lodash/range';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {encodeBase64} from '../../src/utils/bytes';

// Ids, times and bodies come from small sets, so that two libraries often collide.
const createIds = (prefix, count) => range(count).map(index => prefix + index);
const FOLDER_IDS = createIds('folder', 12);
const NOTE_IDS = ['__proto__', ...createIds('note', 3)];
const BOOK_IDS = createIds('book', 2);
const CHAPTER_IDS = createIds('chapter', 3);
const PAGE_IDS = createIds('page', 4);

const text = fc.string({unit: 'binary', minLength: 1});
const time = fc.integer({min: 1, max: 3});
const deletedAt = fc.constantFrom(null, null, null, 2);
const bodyHtml = fc.oneof(
  fc.constantFrom('', '<p>One</p>', '<p>Two</p>'),
  text.map(value => normalizeHtml(escape(value))),
);

function createRecords(ids, fields) {
  return fc.uniqueArray(
    fc.record(
      {id: fc.constantFrom(...ids), ...fields},
      {noNullPrototype: true},
    ),
    {selector: record => record.id, maxLength: ids.length},
  );
}

function createItems(kind, ids, fields) {
  return createRecords(ids, {
    kind: fc.constant(kind),
    title: text,
    folderId: fc.option(fc.constantFrom(...FOLDER_IDS), {freq: 2}),
    createdAt: time,
    updatedAt: time,
    deletedAt,
    isPinned: fc.boolean(),
    ...fields,
  });
}

function createOwnedRecords(ids, fields) {
  const ownerId = fc.constantFrom(...NOTE_IDS, ...PAGE_IDS);
  return createRecords(ids, {ownerId, ...fields}).map(records =>
    records.map(record => ({
      ...record,
      id: `${record.ownerId}-${record.id}`,
      ownerType: PAGE_IDS.includes(record.ownerId) ? 'page' : 'item',
    })),
  );
}

/** Library contents with folder cycles, missing parents and gaps in `order`. */
export const inconsistentContents = fc.record({
  folders: createRecords(FOLDER_IDS, {
    name: text,
    parentId: fc.option(fc.constantFrom(...FOLDER_IDS), {freq: 3}),
    createdAt: time,
    updatedAt: time,
    deletedAt,
  }),
  items: fc
    .tuple(
      createItems('note', NOTE_IDS, {bodyHtml}),
      createItems('book', BOOK_IDS, {wordGoal: fc.option(fc.nat())}),
    )
    .map(lists => lists.flat()),
  chapters: createRecords(CHAPTER_IDS, {
    bookId: fc.constantFrom(...BOOK_IDS),
    title: text,
    order: fc.nat(3),
    updatedAt: time,
    deletedAt,
  }),
  pages: createRecords(PAGE_IDS, {
    chapterId: fc.constantFrom(...CHAPTER_IDS),
    title: text,
    order: fc.nat(3),
    updatedAt: time,
    deletedAt,
    bodyHtml,
  }),
  media: createOwnedRecords(createIds('media', 4), {
    kind: fc.constantFrom('image', 'attachment'),
    fileName: text,
    mime: text,
    width: fc.option(fc.nat()),
    height: fc.option(fc.nat()),
    bytes: fc.uint8Array(),
  }).map(records =>
    records.map(({bytes, ...media}) => ({
      ...media,
      sizeBytes: bytes.length,
      dataBase64: encodeBase64(bytes),
    })),
  ),
  versions: createOwnedRecords(createIds('version', 4), {
    createdAt: time,
    reason: fc.constantFrom(undefined, 'deletion'),
    bodyHtml,
  }),
});

function keepAttached(records, field, parents) {
  const parentIds = [null, ...parents.map(parent => parent.id)];
  return records.filter(record => parentIds.includes(record[field]));
}

function numberSiblings(records, field) {
  return records.map((record, index) => ({
    ...record,
    order: records
      .slice(0, index)
      .filter(other => other[field] === record[field] && !other.deletedAt)
      .length,
  }));
}

/** Library contents that satisfy every rule of the data model. */
export const consistentContents = inconsistentContents.map(contents => {
  const folders = range(8).reduce(
    parents => keepAttached(contents.folders, 'parentId', parents),
    [],
  );
  const items = keepAttached(contents.items, 'folderId', folders);
  const chapters = keepAttached(contents.chapters, 'bookId', items);
  const pages = keepAttached(contents.pages, 'chapterId', chapters);
  return {
    folders,
    items,
    chapters: numberSiblings(chapters, 'bookId'),
    pages: numberSiblings(pages, 'chapterId'),
    media: keepAttached(contents.media, 'ownerId', [...items, ...pages]),
    versions: keepAttached(contents.versions, 'ownerId', [...items, ...pages]),
  };
});
