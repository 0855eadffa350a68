import {PICKED_DIRECTORY} from '../storage/temporary_files';
import {createId} from '../utils/create_id';
import {fileSystem} from './file_system';

/** Returns an unused path in the directory that each launch empties. */
export async function createPickedFilePath() {
  const directory = `${fileSystem.temporaryDirectory}/${PICKED_DIRECTORY}`;
  await fileSystem.makeDirectory(directory);
  return `${directory}/${createId()}`;
}
