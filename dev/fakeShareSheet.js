import {describeFile} from './describeFile';

export function createFakeShareSheet({fileSystem}) {
  const sharedFiles = [];
  let isDismissed = false;

  return {
    /** {path, fileName, mime, bytes} of each completed shareFile call. */
    sharedFiles,

    setDismissed(value) {
      isDismissed = value;
    },

    async shareFile({path, mime}) {
      const file = describeFile(fileSystem, {path, mime});
      if (!isDismissed) {
        sharedFiles.push(file);
      }
      return !isDismissed;
    },
  };
}
