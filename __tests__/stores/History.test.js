import {splitBlocks} from '../../src/formats/html/split_blocks';
import {getShardIndex, getShardKey} from '../../src/storage/collections';
import {StorageFullError, UnreadableDataError} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {
  openDocument,
  readStoredBody,
  replaceBody,
} from '../support/editor_builders';
import {addMedia, addOutline} from '../support/library_builders';
import {
  listReferencedResourceIds,
  listStoredResourceIds,
} from '../support/stored_state';

const MINUTE_MS = 60 * 1000;

let rootStore;

beforeEach(async () => {
  rootStore = await createTestStore();
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2025, 0, 1));
});

afterEach(() => Date.now.mockRestore());

function advanceClock(minuteCount) {
  Date.now.mockReturnValue(Date.now() + minuteCount * MINUTE_MS);
}

async function openNewNote(bodyHtml) {
  const note = await rootStore.libraryStore.createNote({bodyHtml});
  return openDocument(rootStore, note.id);
}

async function saveBodies(document, ...htmlList) {
  for (const html of htmlList) {
    replaceBody(document, ...splitBlocks(html));
    await document.saveEdits();
  }
}

async function restartApp() {
  rootStore = await createTestStore(rootStore.services);
  await rootStore.runMaintenance();
}

function readVersionBodies({id}) {
  const {historyStore} = rootStore;
  return Promise.all(
    historyStore.getVersions(id).map(historyStore.readVersionHtml),
  );
}

function restoreNewestVersion({id}) {
  const {historyStore} = rootStore;
  return historyStore.restoreVersion(historyStore.getVersions(id)[0]);
}

describe('saving', () => {
  it('keeps the body as it was when editing began', async () => {
    const note = await openNewNote('<p>a</p>');

    await saveBodies(note, '<p>ab</p>', '<p>abc</p>');

    expect(await readVersionBodies(note)).toEqual(['<p>a</p>']);
  });

  it('keeps no version of an empty note or its first keystrokes', async () => {
    const note = await openNewNote('');

    await saveBodies(note, '<p>a</p>', '<p>ab</p>');

    expect(await readVersionBodies(note)).toEqual([]);
  });

  it('keeps a version every 10 minutes', async () => {
    const note = await openNewNote('');

    for (const text of ['0', '0 5', '0 5 10', '0 5 10 15', '0 5 10 15 20']) {
      await saveBodies(note, `<p>${text}</p>`);
      advanceClock(5);
    }

    expect(await readVersionBodies(note)).toEqual([
      '<p>0 5 10 15</p>',
      '<p>0 5</p>',
    ]);
  });

  const longParagraph = `<p>${'x'.repeat(1000)}</p>`;

  it.each([
    ['deleting everything', '<p>Hi</p>', '<p><br></p>'],
    ['replacing a short text', '<p>Door code 4711</p>', '<p>Buy milk</p>'],
    ['deleting 200 characters', longParagraph, `<p>${'x'.repeat(800)}</p>`],
    [
      'replacing a paragraph with one of equal length',
      `${longParagraph}<p>${'y'.repeat(200)}</p>`,
      `${longParagraph}<p>${'z'.repeat(200)}</p>`,
    ],
    ['deleting an image', '<p>a<img src="media:m" /></p>', '<p>a</p>'],
  ])('keeps a version before %s', async (description, html, nextHtml) => {
    const note = await openNewNote('');

    await saveBodies(note, html, nextHtml);

    expect(await readVersionBodies(note)).toEqual([html]);
  });

  it('keeps no version before a small deletion', async () => {
    const note = await openNewNote('');

    await saveBodies(note, longParagraph, `<p>${'x'.repeat(801)}</p>`);

    expect(await readVersionBodies(note)).toEqual([]);
  });

  it('keeps 30 versions and removes the bodies of the others', async () => {
    const {historyStore, libraryStore, services} = rootStore;
    const note = await openNewNote('');

    for (let length = 1; length <= 40; length++) {
      await saveBodies(note, `<p>${'x'.repeat(length)}</p>`);
      advanceClock(10);
    }

    expect(historyStore.getVersions(note.id)).toHaveLength(30);
    expect(await listStoredResourceIds(services)).toEqual(
      await listReferencedResourceIds(libraryStore),
    );
  });
});

describe('with an unreadable versions shard', () => {
  async function openNoteWithCorruptVersions() {
    const {id} = await rootStore.libraryStore.createNote({bodyHtml: 'a'});
    const shardKey = getShardKey('versions', getShardIndex(id));
    await rootStore.services.keyValueStore.setMany({[shardKey]: '[{'});
    await restartApp();
    return openDocument(rootStore, id);
  }

  it('still saves', async () => {
    const note = await openNoteWithCorruptVersions();

    await saveBodies(note, '<p>ab</p>');

    expect(await readStoredBody(rootStore, note)).toBe('<p>ab</p>');
  });

  it('reports an error, not an empty history', async () => {
    const note = await openNoteWithCorruptVersions();

    await expect(rootStore.historyStore.loadVersions(note.id)).rejects.toThrow(
      UnreadableDataError,
    );
  });
});

describe('restoreVersion', () => {
  it('recovers deleted text and images after a restart', async () => {
    const {editorStore, libraryStore, services} = rootStore;
    const note = await openNewNote('');
    const image = await addMedia(libraryStore, services, {ownerId: note.id});
    const html = `<p>Every word<img src="media:${image.id}" /></p>`;
    await saveBodies(note, html);
    replaceBody(note, '<p><br></p>');
    await editorStore.closeDocument(note);
    await restartApp();

    await restoreNewestVersion(note);

    expect(await readStoredBody(rootStore, note)).toBe(html);
    expect(await listStoredResourceIds(services)).toContain(image.localPath);
  });

  it('keeps unsaved edits as a version', async () => {
    const note = await openNewNote('<p>a</p>');
    await saveBodies(note, '<p>ab</p>');
    replaceBody(note, '<p>abc</p>');

    await restoreNewestVersion(note);

    expect(await readVersionBodies(note)).toEqual(['<p>abc</p>', '<p>a</p>']);
  });

  it('updates the preview text and counts', async () => {
    const note = await openNewNote('<p>one two</p>');
    await saveBodies(note, '<p>three</p>');

    await restoreNewestVersion(note);

    expect(note.record).toMatchObject({previewText: 'one two', wordCount: 2});
  });

  it('restores a page and updates its book', async () => {
    const {libraryStore} = rootStore;
    const {book, Opening} = await addOutline(libraryStore, {One: ['Opening']});
    const page = await openDocument(rootStore, Opening.id);
    await saveBodies(page, '<p>Rewritten</p>');
    advanceClock(1);

    await restoreNewestVersion(page);

    expect(await readStoredBody(rootStore, page)).toBe('<p>Opening</p>');
    expect(libraryStore.getRecord('items', book.id).updatedAt).toBe(Date.now());
  });

  it('changes nothing when the disk is full', async () => {
    const note = await openNewNote('<p>a</p>');
    await saveBodies(note, '<p>ab</p>');
    rootStore.services.writeFaults.setDiskFull(true);

    await expect(restoreNewestVersion(note)).rejects.toThrow(StorageFullError);

    expect(await readStoredBody(rootStore, note)).toBe('<p>ab</p>');
    expect(await readVersionBodies(note)).toEqual(['<p>a</p>']);
  });
});
