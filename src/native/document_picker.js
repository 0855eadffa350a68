import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileUnreadableError, StorageFullError} from '../utils/errors';
import {MEGABYTE} from '../utils/limits';
import {detectFullDisk} from './detect_full_disk';
import {fileSystem} from './file_system';
import {convertPathToUri, convertUriToPath, getUriFileName} from './file_uri';
import {createPickedFilePath} from './picked_file_path';

const LOCAL_COPY_NAME = 'copy';
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

/** IN_PROGRESS comes from a second tap while the picker opens. */
function isCancellation({code}) {
  return [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(code);
}

/** Resolves with the documents of pickerPromise, or [] if it was cancelled. */
async function getDocuments(pickerPromise) {
  try {
    return await pickerPromise;
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}

/** keepLocalCopy does not catch a failure to create its directory on Android. */
async function assertSpaceForCopy(sizeBytes) {
  // iOS has already copied the file and only moves it.
  const copiedBytes = Platform.OS === 'android' ? sizeBytes ?? 0 : 0;
  if ((await fileSystem.getFreeBytes()) < copiedBytes + MEGABYTE) {
    throw new StorageFullError(`No space for a copy of ${sizeBytes} bytes`);
  }
}

async function copyDocument(uri, path) {
  const [{status, localUri, copyError}] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copyError === ANDROID_EMPTY_FILE_ERROR) {
    await fileSystem.writeBase64(path, '');
    return;
  }
  if (status === 'error') {
    throw new FileUnreadableError(`keepLocalCopy failed: ${copyError}`);
  }
  // The library puts each copy in a directory of its own.
  const copyPath = convertUriToPath(localUri);
  await fileSystem.moveFile(copyPath, path);
  await fileSystem.removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
}

async function exportDocument({path, fileName, mime}) {
  const [document] = await getDocuments(
    saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName,
      mimeType: mime,
      // Otherwise iOS moves the source.
      copy: true,
    }),
  );
  if (document?.error) {
    throw new Error(`saveDocuments failed: ${document.error}`);
  }
  return Boolean(document);
}

export const documentPicker = {
  /** Offers every file type, because Android mislabels JSON and Markdown. */
  async pickFiles({allowMultiple = false} = {}) {
    const documents = await getDocuments(
      pick({allowMultiSelection: allowMultiple}),
    );
    return documents.map(({uri, name, type, size}) => ({
      uri,
      fileName: name ?? getUriFileName(uri),
      mime: type ?? 'application/octet-stream',
      sizeBytes: size ?? null,
    }));
  },

  /** Call it once for each picked file. The caller moves or removes the copy. */
  async copyToTemporaryFile({uri, sizeBytes}) {
    await assertSpaceForCopy(sizeBytes);
    const path = await createPickedFilePath();
    await detectFullDisk(() => copyDocument(uri, path));
    return path;
  },

  /** iOS ignores fileName and proposes the last segment of path. */
  saveFile: file => detectFullDisk(() => exportDocument(file)),
};
