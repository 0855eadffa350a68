import {StorageFullError} from '../src/utils/errors';

/** Counts the writes of the fake stores, and fails them on request. */
export function createWriteFaults() {
  let writeCount = 0;
  let isDiskFull = false;
  let firstFailingWrite = Infinity;
  let lastFailingWrite = Infinity;

  function recordWrite() {
    writeCount += 1;
    if (writeCount >= firstFailingWrite && writeCount <= lastFailingWrite) {
      throw new Error(`Simulated failure of write ${writeCount}`);
    }
  }

  return {
    get writeCount() {
      return writeCount;
    },

    get isDiskFull() {
      return isDiskFull;
    },

    setDiskFull(value) {
      isDiskFull = value;
    },

    /** Fails one write; writeNumber 1 is the next write. */
    failWriteAt(writeNumber) {
      firstFailingWrite = writeCount + writeNumber;
      lastFailingWrite = firstFailingWrite;
    },

    /** Fails writeNumber and every later write, as if the process had ended. */
    failWritesFrom(writeNumber) {
      firstFailingWrite = writeCount + writeNumber;
      lastFailingWrite = Infinity;
    },

    clearFaults() {
      isDiskFull = false;
      firstFailingWrite = Infinity;
    },

    /** A fake calls this before a removal or a move, which needs no space. */
    recordWrite,

    /** A fake calls this before a write that needs free space. */
    recordAllocatingWrite() {
      recordWrite();
      if (isDiskFull) {
        throw new StorageFullError('The simulated disk is full');
      }
    },
  };
}
