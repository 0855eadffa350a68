import {fileSystem} from '../../src/native/file_system';
import {FileTooLargeError, StorageFullError} from '../../src/utils/errors';
import {createNativeError, mockDisk, nativeFs} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);

beforeEach(() => mockDisk({sizesByPath: {'/a': 10, '/b': 10}}));

it("removes the trailing slash of iOS's temporary directory", () => {
  expect(fileSystem.temporaryDirectory).toBe('/app/tmp');
});

it('lists a missing directory as empty', async () => {
  await expect(fileSystem.listDirectory('/missing')).resolves.toEqual([]);
});

it('does not unlink a missing path', async () => {
  await fileSystem.removePath('/missing');

  expect(nativeFs.unlink).not.toHaveBeenCalled();
});

it.each(['copyFile', 'moveFile'])('%s never overwrites a file', async name => {
  await expect(fileSystem[name]('/a', '/b')).rejects.toThrow('already exists');
});

describe('readBase64Range', () => {
  it('passes length before position', async () => {
    await fileSystem.readBase64Range('/a', 3, 6);

    expect(nativeFs.read).toHaveBeenCalledWith('/a', 6, 3, 'base64');
  });

  it('reads nothing for length 0', async () => {
    await expect(fileSystem.readBase64Range('/a', 3, 0)).resolves.toBe('');
  });

  it('reads nothing at the end of the file', async () => {
    await expect(fileSystem.readBase64Range('/a', 10, 3)).resolves.toBe('');
  });

  it('refuses a position that Android would truncate', async () => {
    await expect(fileSystem.readBase64Range('/a', 2 ** 31, 3)).rejects.toThrow(
      FileTooLargeError,
    );
  });
});

describe('a failed write', () => {
  it.each([
    ['RNFS', 'write failed: ENOSPC (No space left on device)'],
    ['NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz'],
  ])('with code %s is a full disk', async (code, message) => {
    nativeFs.copyFile.mockRejectedValue(createNativeError(code, message));

    await expect(fileSystem.copyFile('/a', '/c')).rejects.toThrow(
      StorageFullError,
    );
  });

  it.each([
    ['writeBase64', 'ENOENT', 'writeFile'],
    ['appendBase64', 'RNFS:0', 'appendFile'],
    ['makeDirectory', 'RNFS', 'mkdir'],
  ])(
    'in %s with code %s is a full disk at 200 MB free',
    async (name, code, nativeName) => {
      mockDisk({freeSpace: 200e6});
      nativeFs[nativeName].mockRejectedValue(createNativeError(code));

      await expect(fileSystem[name]('/c', 'AAAA')).rejects.toThrow(
        StorageFullError,
      );
    },
  );

  it('keeps its error when there is enough space', async () => {
    const error = createNativeError('ENOENT');
    nativeFs.writeFile.mockRejectedValue(error);

    await expect(fileSystem.writeBase64('/c', 'AAAA')).rejects.toBe(error);
  });
});
