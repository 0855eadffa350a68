import {summarizeBody} from '../formats/html/summarize_body';
import {assertBodySize} from '../utils/assert_body_size';
import {getUtf8ByteLength} from '../utils/bytes';
import {createId} from '../utils/create_id';
import {writeBodies} from './bodies';
import {createMediaPath, resolvePath} from './media_files';

/**
 * Writes resources under fresh ids, ahead of the commit that references them.
 * onStage receives each resource before it is written.
 */
export function createStaging({keyValueStore, fileSystem}, onStage) {
  async function stageBodies(htmlList) {
    htmlList.map(getUtf8ByteLength).forEach(assertBodySize);
    const bodies = htmlList.map(html => ({
      bodyId: html ? createId() : null,
      html,
    }));
    const storedBodies = bodies.filter(({bodyId}) => bodyId);
    storedBodies.forEach(({bodyId}) => onStage({bodyId}));
    await writeBodies(keyValueStore, storedBodies);
    return bodies;
  }

  return {
    /** Returns the bodyId for canonical html; null if html is empty. */
    async writeBody(html) {
      const [{bodyId}] = await stageBodies([html]);
      return bodyId;
    },

    /** Returns, for each canonical HTML string, the body fields of its record. */
    async writeBodies(htmlList) {
      const bodies = await stageBodies(htmlList);
      return bodies.map(({bodyId, html}) => ({bodyId, ...summarizeBody(html)}));
    },

    /** Returns the localPath for a media record and the path to write its file to. */
    async reserveMediaFile() {
      const localPath = await createMediaPath(fileSystem);
      onStage({localPath});
      return {localPath, path: resolvePath(fileSystem, localPath)};
    },
  };
}
