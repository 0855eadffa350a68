import {createFakeServices} from '../../dev/createFakeServices';
import {createFakeFontCatalog} from '../../dev/fakeFontCatalog';
import {FontDownloadError} from '../../src/stores/Fonts';
import {encodeBase64} from '../../src/utils/bytes';
import {StorageFullError} from '../../src/utils/errors';
import {SYSTEM_FONT_FAMILY} from '../../src/utils/settings';
import {createTestStore} from '../support/create_test_store';

/** Returns a store that has loaded the listing and selected each of families. */
async function createFontStore(...families) {
  const fontCatalog = createFakeFontCatalog({slowDelayMs: 1});
  const rootStore = await createTestStore({
    ...createFakeServices(),
    fontCatalog,
  });
  await rootStore.fontStore.loadListing();
  for (const family of families) {
    await rootStore.fontStore.selectFont(family);
  }
  return rootStore;
}

function getFamilyNames(families) {
  return families.map(({family}) => family);
}

function listFontFiles({fileSystem}) {
  return fileSystem.listFilePaths(`${fileSystem.documentsDirectory}/fonts`);
}

describe('listing', () => {
  it('makes no request at launch', async () => {
    const {fontStore, services} = await createTestStore();

    await fontStore.readActiveFaces();

    expect(services.fontCatalog.requestCount).toBe(0);
  });

  it('lists downloaded families before the listing arrives', async () => {
    const {fontStore} = await createFontStore('Lalezar', 'Caveat');

    fontStore.loadListing();

    expect(getFamilyNames(fontStore.families)).toEqual(['Caveat', 'Lalezar']);
  });

  it('lists a downloaded family first and once', async () => {
    const {fontStore} = await createFontStore('Caveat');

    await fontStore.loadListing();

    expect(getFamilyNames(fontStore.families)).toEqual([
      'Caveat',
      'Lora',
      'Nunito',
      'Space Mono',
      'Lalezar',
    ]);
  });

  it.each(['offline', 'slow'])('lists only downloads when %s', async mode => {
    const {fontStore, services} = await createFontStore('Caveat');
    services.fontCatalog.setMode(mode);

    await fontStore.loadListing();

    expect(fontStore.listingStatus).toBe('unreachable');
    expect(getFamilyNames(fontStore.families)).toEqual(['Caveat']);
  });

  it.each([
    [{query: ' MONO ', category: null}, ['Space Mono']],
    [{query: 'l', category: 'display'}, ['Lalezar']],
    [{query: '.*', category: null}, []],
  ])('filters by %j', async (filter, expectedNames) => {
    const {fontStore} = await createFontStore();

    expect(getFamilyNames(fontStore.filterFamilies(filter))).toEqual(
      expectedNames,
    );
  });
});

describe('selectFont', () => {
  it('keeps every face available offline after a restart', async () => {
    const {services} = await createFontStore('Lora');
    const faces = await services.fontCatalog.fetchFont('Lora');
    services.fontCatalog.setMode('offline');

    const {fontStore} = await createTestStore(services);

    expect(await fontStore.readActiveFaces()).toEqual({
      family: 'Lora',
      category: 'serif',
      faces: faces.map(({face, bytes}) => ({
        face,
        dataBase64: encodeBase64(bytes),
      })),
    });
  });

  it('stores a face that spans several chunks', async () => {
    const {fontStore, services} = await createFontStore();
    const bytes = new Uint8Array(Buffer.alloc(2000000, 'glyph'));
    services.fontCatalog.fetchFont = async () => [{face: 'regular', bytes}];

    await fontStore.selectFont('Lora');

    const {faces} = await fontStore.readActiveFaces();
    expect(faces[0].dataBase64).toBe(encodeBase64(bytes));
  });

  it('selects a downloaded font offline', async () => {
    const {fontStore, services} = await createFontStore('Caveat', 'Lalezar');
    services.fontCatalog.setMode('offline');

    await fontStore.selectFont('Caveat');

    expect(fontStore.activeFamily).toBe('Caveat');
  });

  it('keeps the previous font when the download is refused', async () => {
    const {fontStore, services} = await createFontStore('Caveat');
    services.fontCatalog.setMode('refuse');

    await expect(fontStore.selectFont('Lora')).rejects.toThrow(
      FontDownloadError,
    );

    expect(fontStore.activeFamily).toBe('Caveat');
    expect(fontStore.isDownloading('Lora')).toBe(false);
  });

  it('keeps the previous font when the disk is full', async () => {
    const {fontStore, services} = await createFontStore('Caveat');
    services.writeFaults.setDiskFull(true);

    await expect(fontStore.selectFont('Lora')).rejects.toThrow(
      StorageFullError,
    );

    expect(fontStore.activeFamily).toBe('Caveat');
  });

  it('leaves no file of a partly written font', async () => {
    const {fontStore, services} = await createFontStore();
    services.writeFaults.failWriteAt(3);

    await expect(fontStore.selectFont('Lora')).rejects.toThrow();

    expect(listFontFiles(services)).toEqual([]);
  });

  it('applies the last selection when an earlier download ends later', async () => {
    const {fontStore, services} = await createFontStore();
    const {fetchFont} = services.fontCatalog;
    jest
      .spyOn(services.fontCatalog, 'fetchFont')
      .mockImplementationOnce(async family => {
        await fontStore.selectFont('Caveat');
        return fetchFont(family);
      });

    await fontStore.selectFont('Lalezar');

    expect(fontStore.activeFamily).toBe('Caveat');
  });

  it('downloads once for two quick selections of one family', async () => {
    const {fontStore, services} = await createFontStore();
    const fetchFont = jest.spyOn(services.fontCatalog, 'fetchFont');

    await Promise.all([
      fontStore.selectFont('Caveat'),
      fontStore.selectFont('Caveat'),
    ]);

    expect(fetchFont).toHaveBeenCalledTimes(1);
  });

  it('downloads a font again when its file is missing', async () => {
    const {fontStore, services} = await createFontStore('Lalezar');
    await services.fileSystem.removePath(listFontFiles(services)[0]);
    expect(await fontStore.readActiveFaces()).toBeNull();

    await fontStore.selectFont('Lalezar');

    expect(await fontStore.readActiveFaces()).toMatchObject({
      family: 'Lalezar',
    });
  });

  it('uses the system font until a restored choice is downloaded', async () => {
    const {fontStore, libraryStore} = await createFontStore();
    await libraryStore.commit(changes =>
      changes.setSettings({fontFamily: 'Caveat'}),
    );
    expect(fontStore.activeFontKey).toBeNull();
    expect(await fontStore.readActiveFaces()).toBeNull();

    await fontStore.selectFont('Caveat');

    expect(fontStore.activeFontKey).toMatch(/^fonts\//);
  });
});

describe('removeFont', () => {
  it('removes only the files of that family', async () => {
    const {fontStore, services} = await createFontStore('Caveat', 'Lalezar');

    await fontStore.removeFont('Caveat');

    expect(listFontFiles(services)).toHaveLength(1);
    expect(await fontStore.readActiveFaces()).toMatchObject({
      family: 'Lalezar',
    });
  });

  it('selects the system font in place of the active one', async () => {
    const {fontStore, settingsStore} = await createFontStore('Caveat');

    await fontStore.removeFont('Caveat');

    expect(settingsStore.fontFamily).toBe(SYSTEM_FONT_FAMILY);
  });
});
