import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {keyValueStore} from '../../src/native/key_value_store';
import {StorageFullError} from '../../src/utils/errors';
import {mockDisk} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = {
    getMany: jest.fn(),
    removeMany: jest.fn(),
    setMany: jest.fn(),
  };
  return {createAsyncStorage: () => storage};
});

const storage = createAsyncStorage();

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk();
});

it('returns null for a key that the native result omits', async () => {
  storage.getMany.mockResolvedValue({a: '1'});

  await expect(keyValueStore.getMany(['a', 'b'])).resolves.toEqual({
    a: '1',
    b: null,
  });
});

it('starts a call only after the previous one has finished', async () => {
  const events = [];
  storage.setMany.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve));
    events.push('set');
  });
  storage.removeMany.mockImplementation(async () => events.push('remove'));

  await Promise.all([
    keyValueStore.setMany({a: '1'}),
    keyValueStore.removeMany(['a']),
  ]);

  expect(events).toEqual(['set', 'remove']);
});

it("maps SQLite's full-disk error to StorageFullError", async () => {
  storage.setMany.mockRejectedValue(new Error('database or disk is full'));

  await expect(keyValueStore.setMany({a: '1'})).rejects.toThrow(
    StorageFullError,
  );
});

it('writes nothing if one value is too large to read back', async () => {
  const writePromise = keyValueStore.setMany({a: '1', b: '字'.repeat(700000)});

  await expect(writePromise).rejects.toThrow('The value of b exceeds');
  expect(storage.setMany).not.toHaveBeenCalled();
});

it('rejects a failed read instead of reporting a missing key', async () => {
  storage.getMany.mockRejectedValue(new Error('Row too big'));

  await expect(keyValueStore.getMany(['a'])).rejects.toThrow('Row too big');
});
