import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {documentPicker} from '../../src/native/document_picker';
import {FileUnreadableError, StorageFullError} from '../../src/utils/errors';
import {createNativeError, mockDisk, nativeFs} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    OPERATION_CANCELED: 'OPERATION_CANCELED',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk();
});

describe('pickFiles', () => {
  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns no file on %s',
    async code => {
      pick.mockRejectedValue(createNativeError(code));

      await expect(documentPicker.pickFiles()).resolves.toEqual([]);
    },
  );

  it('rejects with any other error', async () => {
    pick.mockRejectedValue(createNativeError('NULL_PRESENTER', 'no activity'));

    await expect(documentPicker.pickFiles()).rejects.toThrow('no activity');
  });

  it('fills in the metadata that a provider omits', async () => {
    const uri = 'content://provider/primary%3ADownload%2Fplan.md';
    pick.mockResolvedValue([{uri, name: null, type: null, size: null}]);

    await expect(documentPicker.pickFiles()).resolves.toEqual([
      {
        uri,
        fileName: 'plan.md',
        mime: 'application/octet-stream',
        sizeBytes: null,
      },
    ]);
  });
});

describe('copyToTemporaryFile', () => {
  const copyFile = () =>
    documentPicker.copyToTemporaryFile({
      uri: 'content://provider/1',
      sizeBytes: 100,
    });

  beforeEach(() => {
    mockDisk({sizesByPath: {'/app/Cache s/1': 0}});
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///app/Cache%20s/1/copy'},
    ]);
  });

  it('moves the copy from its percent-decoded path', async () => {
    const path = await copyFile();

    expect(nativeFs.moveFile).toHaveBeenCalledWith('/app/Cache s/1/copy', path);
  });

  it('removes the directory that the library created', async () => {
    await copyFile();

    expect(nativeFs.unlink.mock.calls).toEqual([['/app/Cache s/1']]);
  });

  it('rejects when the library resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Offline'}]);

    await expect(copyFile()).rejects.toThrow(FileUnreadableError);
  });

  it('copies an empty file, which Android reports as an error', async () => {
    const copyError = 'No data was copied to the destination file';
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);

    const path = await copyFile();

    expect(nativeFs.writeFile).toHaveBeenCalledWith(path, '', 'base64');
  });

  it('does not call the library on a full disk', async () => {
    mockDisk({freeSpace: 0});

    await expect(copyFile()).rejects.toThrow(StorageFullError);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });
});

describe('saveFile', () => {
  const FILE = {
    path: '/app/tmp/a b.json',
    fileName: 'a b.json',
    mime: 'application/json',
  };

  it('saves a copy of the file', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);

    await expect(documentPicker.saveFile(FILE)).resolves.toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app/tmp/a%20b.json'],
      fileName: 'a b.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('returns false when the user cancels', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    await expect(documentPicker.saveFile(FILE)).resolves.toBe(false);
  });

  it('rejects when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream'}]);

    await expect(documentPicker.saveFile(FILE)).rejects.toThrow(
      'No output stream',
    );
  });
});
