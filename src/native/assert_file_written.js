import {FileUnreadableError} from '../utils/errors';
import {fileSystem} from './file_system';

/** The image picker and the PDF library report success after a failed write. */
export async function assertFileWritten(path) {
  const isWritten =
    (await fileSystem.exists(path)) && (await fileSystem.getFileSize(path)) > 0;
  if (!isWritten) {
    throw new FileUnreadableError('The file at path is missing or empty');
  }
}
