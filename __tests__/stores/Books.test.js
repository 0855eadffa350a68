import {RecordNotFoundError, StorageFullError} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {describeOutline} from '../support/describe_outline';
import {addOutline} from '../support/library_builders';

let rootStore;
let bookStore;
let records;

beforeEach(async () => {
  rootStore = await createTestStore();
  bookStore = rootStore.bookStore;
  records = await addOutline(
    rootStore.libraryStore,
    {One: ['a', 'b', 'c'], Two: ['d'], Empty: []},
    {updatedAt: 1},
  );
});

/** Resolves to the outline that a restart finds. */
async function readOutline() {
  return describeOutline(
    await createTestStore(rootStore.services),
    records.book.id,
  );
}

const getBook = () =>
  rootStore.libraryStore.getRecord('items', records.book.id);

describe('creating', () => {
  it('starts a book with one chapter and one page', async () => {
    const book = await bookStore.createBook();

    expect(bookStore.getSections(book.id)).toMatchObject([
      {chapter: {order: 0}, pages: [{order: 0}]},
    ]);
  });

  it('creates a book in the given folder', async () => {
    const folder = await rootStore.libraryStore.createFolder({name: 'A'});

    const book = await bookStore.createBook({folderId: folder.id});

    expect(rootStore.libraryStore.listChildren('items', folder.id)).toEqual([
      book,
    ]);
  });

  it.each([
    [undefined, ['One: a b c', 'Two: d', 'Empty:', 'New:']],
    [1, ['One: a b c', 'New:', 'Two: d', 'Empty:']],
  ])('adds a chapter at index %s', async (index, expectedOutline) => {
    await bookStore.addChapter(records.book.id, {title: 'New', index});

    expect(await readOutline()).toEqual(expectedOutline);
  });

  it.each([
    [undefined, 'One: a b c new'],
    [1, 'One: a new b c'],
  ])('adds a page at index %s', async (index, expectedChapter) => {
    await bookStore.addPage(records.One.id, {title: 'new', index});

    expect(await readOutline()).toContain(expectedChapter);
  });

  it('keeps both of two pages that are added concurrently', async () => {
    await Promise.all(
      ['x', 'y'].map(title => bookStore.addPage(records.Empty.id, {title})),
    );

    expect(await readOutline()).toContain('Empty: x y');
  });
});

describe('renaming', () => {
  it('stores the title of a chapter trimmed and on one line', async () => {
    await bookStore.renameChapter(records.Two.id, ' Low\nWater ');

    expect(await readOutline()).toEqual([
      'One: a b c',
      'Low Water: d',
      'Empty:',
    ]);
  });

  it('keeps a renamed page at its index', async () => {
    await bookStore.renamePage(records.b.id, 'x');

    expect(await readOutline()).toContain('One: a x c');
  });
});

describe('moving', () => {
  it.each([
    ['Two', 0, ['Two: d', 'One: a b c', 'Empty:']],
    ['One', 1, ['Two: d', 'One: a b c', 'Empty:']],
    ['One', 99, ['Two: d', 'Empty:', 'One: a b c']],
    ['Empty', -1, ['Empty:', 'One: a b c', 'Two: d']],
  ])('moves chapter %s to index %i', async (title, index, expectedOutline) => {
    await bookStore.moveChapter(records[title].id, index);

    expect(await readOutline()).toEqual(expectedOutline);
  });

  it.each([
    ['a', 'One', 2, ['One: b c a', 'Two: d', 'Empty:']],
    ['c', 'One', 0, ['One: c a b', 'Two: d', 'Empty:']],
    ['b', 'Two', 0, ['One: a c', 'Two: b d', 'Empty:']],
    ['d', 'Empty', 0, ['One: a b c', 'Two:', 'Empty: d']],
  ])(
    'moves page %s into %s at index %i',
    async (title, chapterTitle, index, expectedOutline) => {
      const chapterId = records[chapterTitle].id;

      await bookStore.movePage(records[title].id, {chapterId, index});

      expect(await readOutline()).toEqual(expectedOutline);
    },
  );

  it('renumbers the pages of both chapters', async () => {
    await bookStore.movePage(records.a.id, {
      chapterId: records.Two.id,
      index: 0,
    });

    const pages = bookStore.getBookPages(records.book.id);
    expect(pages.map(page => page.order)).toEqual([0, 1, 0, 1]);
  });

  it('changes only the position of a moved page', async () => {
    const {libraryStore} = rootStore;
    const chapterId = records.Two.id;
    const page = await libraryStore.updateRecord('pages', records.a.id, () => ({
      updatedAt: 1,
    }));

    await bookStore.movePage(page.id, {chapterId, index: 1});

    expect(libraryStore.getRecord('pages', page.id)).toEqual({
      ...page,
      chapterId,
      order: 1,
    });
  });

  it('rejects a move into a trashed chapter', async () => {
    const chapterId = records.Two.id;
    await rootStore.trashStore.moveToTrash('chapters', chapterId);

    const movePromise = bookStore.movePage(records.a.id, {chapterId, index: 0});

    await expect(movePromise).rejects.toThrow(RecordNotFoundError);
    expect(await readOutline()).toEqual(['One: a b c', 'Empty:']);
  });

  it('keeps the order when the disk is full', async () => {
    const expectedOutline = await readOutline();
    rootStore.services.writeFaults.setDiskFull(true);

    const movePromise = bookStore.moveChapter(records.Two.id, 0);

    await expect(movePromise).rejects.toThrow(StorageFullError);
    expect(describeOutline(rootStore, records.book.id)).toEqual(
      expectedOutline,
    );
  });
});

describe('the book', () => {
  it.each([
    ['addChapter', () => [records.book.id]],
    ['addPage', () => [records.One.id]],
    ['renameChapter', () => [records.One.id, 'x']],
    ['renamePage', () => [records.a.id, 'x']],
    ['moveChapter', () => [records.One.id, 1]],
    ['movePage', () => [records.a.id, {chapterId: records.One.id, index: 1}]],
    ['setWordGoal', () => [records.book.id, 100]],
  ])('has a new updatedAt after %s', async (actionName, getArguments) => {
    await bookStore[actionName](...getArguments());

    expect(getBook().updatedAt).toBeGreaterThan(1);
  });

  it('has a new updatedAt after a page moves to another book', async () => {
    const {Other} = await addOutline(rootStore.libraryStore, {Other: []});

    await bookStore.movePage(records.a.id, {chapterId: Other.id, index: 0});

    expect(getBook().updatedAt).toBeGreaterThan(1);
  });

  it('counts the words of each chapter without trashed pages', async () => {
    await rootStore.trashStore.moveToTrash('pages', records.b.id);

    const sections = bookStore.getSections(records.book.id);
    expect(sections.map(section => section.wordCount)).toEqual([2, 1, 0]);
  });
});
