import * as nativeFs from '@dr.pogodin/react-native-fs';
import {FileTooLargeError} from '../utils/errors';
import {MEGABYTE} from '../utils/limits';
import {detectFullDisk} from './detect_full_disk';

/** Android truncates the position of a read to a signed 32-bit integer. */
const MAX_READ_POSITION = 2 ** 31 - 1;

const removeTrailingSlash = path => path.replace(/\/$/, '');

async function getFileSize(path) {
  const {size} = await nativeFs.stat(path);
  return size;
}

async function readBase64Range(path, position, length) {
  if (position > MAX_READ_POSITION) {
    throw new FileTooLargeError(`position ${position} exceeds 2 GiB`, {
      details: {limitMegabytes: Math.round(MAX_READ_POSITION / MEGABYTE)},
    });
  }
  // With length 0 iOS reads to the end; at the end of the file Android rejects.
  if (length === 0 || position >= (await getFileSize(path))) {
    return '';
  }
  return nativeFs.read(path, length, position, 'base64');
}

/** Android would overwrite destination, whereas iOS rejects. */
async function assertAbsent(destination) {
  if (await nativeFs.exists(destination)) {
    throw new Error('destination already exists');
  }
}

/** Data is base64 because the library converts other encodings in JavaScript. */
export const fileSystem = {
  documentsDirectory: removeTrailingSlash(nativeFs.DocumentDirectoryPath),
  temporaryDirectory: removeTrailingSlash(nativeFs.TemporaryDirectoryPath),

  makeDirectory: path => detectFullDisk(() => nativeFs.mkdir(path)),

  exists: path => nativeFs.exists(path),

  getFileSize,

  async listDirectory(path) {
    return (await nativeFs.exists(path)) ? nativeFs.readdir(path) : [];
  },

  readBase64: path => nativeFs.readFile(path, 'base64'),

  readBase64Range,

  writeBase64: (path, data) =>
    detectFullDisk(() => nativeFs.writeFile(path, data, 'base64')),

  appendBase64: (path, data) =>
    detectFullDisk(() => nativeFs.appendFile(path, data, 'base64')),

  async copyFile(source, destination) {
    await assertAbsent(destination);
    await detectFullDisk(() => nativeFs.copyFile(source, destination));
  },

  async moveFile(source, destination) {
    await assertAbsent(destination);
    await detectFullDisk(() => nativeFs.moveFile(source, destination));
  },

  async removePath(path) {
    if (await nativeFs.exists(path)) {
      await nativeFs.unlink(path);
    }
  },

  async getFreeBytes() {
    const {freeSpace} = await nativeFs.getFSInfo();
    return freeSpace;
  },
};
