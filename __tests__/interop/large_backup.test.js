import {createCipheriv, createHash} from 'node:crypto';
import {MAX_ATTACHMENT_BYTES} from '../../src/utils/limits';
import {createBackupFile, restoreBackupFile} from '../support/backup_actions';
import {createTestStore} from '../support/create_test_store';
import {openNote} from '../support/editor_builders';

const getDigest = bytes => createHash('sha256').update(bytes).digest('hex');

/** A key stream is reproducible and has no repeated chunk. */
function generateBytes(seed) {
  const key = new Uint8Array(16).fill(seed);
  const cipher = createCipheriv('aes-128-ctr', key, key);
  return new Uint8Array(cipher.update(new Uint8Array(MAX_ATTACHMENT_BYTES)));
}

it('round-trips a library with two 50 MB attachments', async () => {
  const {rootStore, document} = await openNote();
  const expectedDigests = {};
  for (const [seed, fileName] of ['first.bin', 'second.bin'].entries()) {
    const bytes = generateBytes(seed);
    expectedDigests[fileName] = getDigest(bytes);
    rootStore.services.documentPicker.queueFiles([{fileName, bytes}]);
    await rootStore.mediaStore.pickAttachment(document);
  }

  const restoredStore = await createTestStore();
  const backupBytes = await createBackupFile(rootStore);
  await restoreBackupFile(restoredStore, backupBytes, 'replace');

  const {libraryStore, services} = restoredStore;
  const digests = libraryStore.getMedia(document.id).map(media => {
    const path = libraryStore.resolvePath(media.localPath);
    return [media.fileName, getDigest(services.fileSystem.readBytes(path))];
  });
  expect(Object.fromEntries(digests)).toEqual(expectedDigests);
});
