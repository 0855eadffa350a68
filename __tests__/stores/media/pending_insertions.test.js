import {encodeBase64} from '../../../src/utils/bytes';
import {CancelledError} from '../../../src/utils/errors';
import {openDraft, openNote, PNG_BYTES} from '../../support/editor_builders';
import {holdCalls} from '../../support/hold_calls';

it('resolves a slow paste before a later, faster one', async () => {
  const {rootStore, document} = await openNote();
  const image = {mime: 'image/png', dataBase64: encodeBase64(PNG_BYTES)};

  const firstResult = await Promise.race(
    [
      {html: '', text: '', images: [image]},
      {html: '', text: 'caption', images: []},
    ].map(content =>
      rootStore.mediaStore.storePastedContent(document, content),
    ),
  );

  expect(firstResult.html).toContain('<img');
});

it('creates no note for a file that arrives after its draft closed', async () => {
  const {rootStore, document} = await openDraft();
  const {editorStore, libraryStore, mediaStore, services} = rootStore;
  const releaseCalls = holdCalls(services.fileSystem, 'moveFile');
  services.imagePicker.queueImage({bytes: PNG_BYTES});
  const mediaPromise = mediaStore.pickImage(document);

  await editorStore.closeDocument(document);
  releaseCalls();

  await expect(mediaPromise).rejects.toThrow(CancelledError);
  expect(libraryStore.listRecords('items')).toEqual([]);
});

it('has no pending insertion after a failure', async () => {
  const {rootStore, document} = await openNote();
  const {mediaStore, services} = rootStore;
  services.documentPicker.queueFiles([{fileName: 'a.txt', text: 'a'}]);
  services.writeFaults.setDiskFull(true);

  await expect(mediaStore.pickAttachment(document)).rejects.toThrow();

  expect(mediaStore.hasPendingInsertion(document)).toBe(false);
});
