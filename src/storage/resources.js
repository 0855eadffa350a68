/**
 * A resource is a body or a media file, identified by {bodyId} or {localPath}.
 * Exactly one record references each resource, so a record also identifies one.
 */
import noop from 'lodash/noop';
import {removeBodies} from './bodies';
import {resolvePath} from './media_files';

/** Returns undefined for a record that has neither a body nor a file. */
export function getResourceId({bodyId, localPath}) {
  return bodyId ?? localPath;
}

/** Never rejects: garbage collection removes whatever a failure leaves behind. */
export async function removeResources({keyValueStore, fileSystem}, resources) {
  const bodyIds = resources.map(({bodyId}) => bodyId).filter(Boolean);
  await removeBodies(keyValueStore, bodyIds).catch(noop);

  const localPaths = resources.map(({localPath}) => localPath).filter(Boolean);
  for (const localPath of localPaths) {
    await fileSystem.removePath(resolvePath(fileSystem, localPath)).catch(noop);
  }
}
