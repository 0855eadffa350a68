import {createId} from '../utils/create_id';

const MEDIA_DIRECTORY = 'media';

/** Stored paths are relative, because iOS moves the container on each update. */
export function resolvePath(fileSystem, localPath) {
  return `${fileSystem.documentsDirectory}/${localPath}`;
}

/** Returns an unused localPath whose directory exists. */
export async function createMediaPath(fileSystem) {
  await fileSystem.makeDirectory(resolvePath(fileSystem, MEDIA_DIRECTORY));
  return `${MEDIA_DIRECTORY}/${createId()}`;
}

export async function listMediaPaths(fileSystem) {
  const directory = resolvePath(fileSystem, MEDIA_DIRECTORY);
  const fileNames = await fileSystem.listDirectory(directory);
  return fileNames.map(fileName => `${MEDIA_DIRECTORY}/${fileName}`);
}
