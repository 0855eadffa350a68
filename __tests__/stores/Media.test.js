import {listImages} from '../../src/formats/html/body_images';
import {UnsupportedImageError} from '../../src/stores/media/stage_media';
import {decodeUtf8, encodeBase64, encodeUtf8} from '../../src/utils/bytes';
import {
  FileTooLargeError,
  FileUnreadableError,
  StorageFullError,
} from '../../src/utils/errors';
import {MAX_ATTACHMENT_BYTES, MAX_IMAGE_BYTES} from '../../src/utils/limits';
import {openDocument, openDraft, PNG_BYTES} from '../support/editor_builders';

const PNG_BASE64 = encodeBase64(PNG_BYTES);

let rootStore;
let document;

beforeEach(async () => {
  ({rootStore, document} = await openDraft());
});

function pickImage(bytes = PNG_BYTES) {
  rootStore.services.imagePicker.queueImage({bytes, fileName: 'photo.jpg'});
  return rootStore.mediaStore.pickImage(document);
}

function pickAttachment(fields) {
  rootStore.services.documentPicker.queueFiles([
    {fileName: 'Plot: v2.txt', mime: 'text/plain', text: 'plot', ...fields},
  ]);
  return rootStore.mediaStore.pickAttachment(document);
}

function pasteHtml(html, targetDocument = document) {
  const content = {html, text: '', images: []};
  return rootStore.mediaStore.storePastedContent(targetDocument, content);
}

function expectNothingStored() {
  expect(rootStore.libraryStore.listRecords('media')).toEqual([]);
  expect(rootStore.libraryStore.listRecords('items')).toEqual([]);
  expect(rootStore.services.fileSystem.listFilePaths()).toEqual([]);
}

describe('pickImage', () => {
  it('moves the file into private storage', async () => {
    const {localPath} = await pickImage();

    expect(rootStore.services.fileSystem.listFilePaths()).toEqual([
      `/documents/${localPath}`,
    ]);
  });

  it('takes the type from the bytes, not the name', async () => {
    expect((await pickImage()).mime).toBe('image/png');
  });

  it('stores nothing when cancelled', async () => {
    expect(await rootStore.mediaStore.pickImage(document)).toBeNull();
    expectNothingStored();
  });

  it('accepts an image of exactly 20 MB', async () => {
    const bytes = new Uint8Array(MAX_IMAGE_BYTES);
    bytes.set(PNG_BYTES);

    expect((await pickImage(bytes)).sizeBytes).toBe(MAX_IMAGE_BYTES);
  });

  it('refuses an image above 20 MB', async () => {
    const bytes = new Uint8Array(MAX_IMAGE_BYTES + 1);

    await expect(pickImage(bytes)).rejects.toThrow(FileTooLargeError);
    expectNothingStored();
  });

  it('refuses a file that is not an image', async () => {
    await expect(pickImage(encodeUtf8('<svg/>'))).rejects.toThrow(
      UnsupportedImageError,
    );
    expectNothingStored();
  });

  it.each([1, 2, 3])(
    'stores nothing when write %i fails',
    async writeNumber => {
      rootStore.services.writeFaults.failWriteAt(writeNumber);

      await expect(pickImage()).rejects.toThrow('Simulated failure');
      expectNothingStored();
    },
  );
});

describe('attachments', () => {
  it('lists a picked file with its measured size', async () => {
    await pickAttachment({sizeBytes: null});

    expect(document.attachments).toMatchObject([
      {fileName: 'Plot: v2.txt', sizeBytes: 4},
    ]);
  });

  it('refuses a file reported as above 50 MB without copying it', async () => {
    await expect(
      pickAttachment({sizeBytes: MAX_ATTACHMENT_BYTES + 1}),
    ).rejects.toThrow(FileTooLargeError);
    expect(rootStore.services.writeFaults.writeCount).toBe(0);
  });

  it('refuses a file of unknown size that exceeds 50 MB', async () => {
    const bytes = new Uint8Array(MAX_ATTACHMENT_BYTES + 1);

    await expect(pickAttachment({bytes, sizeBytes: null})).rejects.toThrow(
      FileTooLargeError,
    );
    expectNothingStored();
  });

  it('stores nothing on a full disk', async () => {
    rootStore.services.writeFaults.setDiskFull(true);

    await expect(pickAttachment()).rejects.toThrow(StorageFullError);
    expectNothingStored();
  });

  it('opens a copy named after the file', async () => {
    await rootStore.mediaStore.openAttachment(await pickAttachment());

    const [{fileName, bytes}] = rootStore.services.fileViewer.viewedFiles;
    expect([fileName, decodeUtf8(bytes)]).toEqual(['Plot_ v2.txt', 'plot']);
  });

  it('reports a missing file', async () => {
    const media = await pickAttachment();
    await rootStore.services.fileSystem.removePath(
      `/documents/${media.localPath}`,
    );

    await expect(rootStore.mediaStore.openAttachment(media)).rejects.toThrow(
      FileUnreadableError,
    );
  });

  it('removes the record and the file', async () => {
    await rootStore.mediaStore.removeAttachment(
      document,
      await pickAttachment(),
    );

    expect(document.attachments).toEqual([]);
    expect(rootStore.services.fileSystem.listFilePaths()).toEqual([]);
  });
});

describe('storePastedContent', () => {
  it('writes nothing for text', async () => {
    expect((await pasteHtml('<em>text</em>')).html).toBe('<p><i>text</i></p>');
    expectNothingStored();
  });

  it('stores a data: image as media', async () => {
    const {html} = await pasteHtml(
      `<img src="data:image/png;base64,${PNG_BASE64}">`,
    );

    expect(
      await rootStore.mediaStore.readImage(listImages(html)[0].mediaId),
    ).toEqual({
      mime: 'image/png',
      dataBase64: PNG_BASE64,
    });
  });

  it('keeps the id of an image from the same document', async () => {
    const {id} = await pickImage();

    const {html} = await pasteHtml(`<img src="media:${id}">`);

    expect(listImages(html)[0].mediaId).toBe(id);
  });

  it('copies an image so that it survives the deletion of its source', async () => {
    const {id} = await pickImage();
    const otherDocument = await openDocument(rootStore, 'other', {
      folderId: null,
    });

    const {html} = await pasteHtml(`<img src="media:${id}">`, otherDocument);
    await rootStore.trashStore.deleteNow('items', document.id);

    const image = await rootStore.mediaStore.readImage(
      listImages(html)[0].mediaId,
    );
    expect(image.dataBase64).toBe(PNG_BASE64);
  });

  it('copies an image that was cut from a discarded new note', async () => {
    const {id} = await pickImage();
    await rootStore.editorStore.closeDocument(document);
    const otherDocument = await openDocument(rootStore, 'other', {
      folderId: null,
    });

    const {html} = await pasteHtml(`<img src="media:${id}">`, otherDocument);

    expect(listImages(html)).toHaveLength(1);
  });

  it('omits an image that no longer exists and keeps the text', async () => {
    expect(await pasteHtml('<p>a <img src="media:deleted"></p>')).toEqual({
      html: '<p>a </p>',
      omittedImageCount: 1,
    });
  });
});
