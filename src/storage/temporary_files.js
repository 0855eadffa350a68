import {createId} from '../utils/create_id';
import {createSafeFileName} from '../utils/file_name';

const SHARED_DIRECTORY = 'shared';

/** The subdirectory of the temporary directory that holds copies of picked files. */
export const PICKED_DIRECTORY = 'picked';

/**
 * Returns an unused path for a file that another app will receive. The file
 * stays until the next launch, because that app may read it at any time.
 */
export async function createSharedFilePath(fileSystem, baseName, extension) {
  const {temporaryDirectory} = fileSystem;
  const directory = `${temporaryDirectory}/${SHARED_DIRECTORY}/${createId()}`;
  await fileSystem.makeDirectory(directory);
  return `${directory}/${createSafeFileName(baseName, extension)}`;
}

/** Removes the files of earlier launches. Call it before creating new ones. */
export async function removeTemporaryFiles(fileSystem) {
  for (const name of [SHARED_DIRECTORY, PICKED_DIRECTORY]) {
    await fileSystem.removePath(`${fileSystem.temporaryDirectory}/${name}`);
  }
}
