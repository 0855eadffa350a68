import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {assertValueSizes} from '../utils/assert_value_sizes';
import {createTaskQueue} from '../utils/task_queue';
import {detectFullDisk} from './detect_full_disk';

// The library's default export is its legacy store, which is not atomic on iOS.
const storage = createAsyncStorage('quirelet');

// The native module runs calls concurrently, so they could finish out of order.
const enqueueTask = createTaskQueue();

const enqueueWrite = write => enqueueTask(() => detectFullDisk(write));

export const keyValueStore = {
  async getMany(keys) {
    const values = await enqueueTask(() => storage.getMany(keys));
    return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
  },

  /** Writes all of valuesByKey in one transaction. */
  async setMany(valuesByKey) {
    assertValueSizes(valuesByKey);
    await enqueueWrite(() => storage.setMany(valuesByKey));
  },

  removeMany: keys => enqueueWrite(() => storage.removeMany(keys)),

  getAllKeys: () => enqueueTask(() => storage.getAllKeys()),
};
