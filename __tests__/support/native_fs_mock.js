import {jest} from '@jest/globals';

const FUNCTION_NAMES = [
  'appendFile',
  'copyFile',
  'exists',
  'getFSInfo',
  'mkdir',
  'moveFile',
  'read',
  'readFile',
  'readdir',
  'stat',
  'unlink',
  'writeFile',
];

/** The exports of @dr.pogodin/react-native-fs, for tests of src/native. */
export const nativeFs = {
  DocumentDirectoryPath: '/app/Documents',
  TemporaryDirectoryPath: '/app/tmp/',
  ...Object.fromEntries(FUNCTION_NAMES.map(name => [name, jest.fn()])),
};

/** Resets the mock to a disk that holds the files of sizesByPath. */
export function mockDisk({sizesByPath = {}, freeSpace = 1e10} = {}) {
  FUNCTION_NAMES.forEach(name => nativeFs[name].mockReset());
  nativeFs.exists.mockImplementation(async path => path in sizesByPath);
  nativeFs.stat.mockImplementation(async path => ({size: sizesByPath[path]}));
  nativeFs.getFSInfo.mockResolvedValue({freeSpace});
}

/** Returns an error in the form in which a native module rejects. */
export function createNativeError(code, message = '') {
  return Object.assign(new Error(message), {code});
}
