import {describeFile} from './describeFile';

export function createFakeFileViewer({fileSystem}) {
  const viewedFiles = [];

  return {
    /** {path, fileName, mime, bytes} of each viewFile call. */
    viewedFiles,

    async viewFile(file) {
      viewedFiles.push(describeFile(fileSystem, file));
    },
  };
}
