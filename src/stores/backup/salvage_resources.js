import {filetypeinfo} from 'magic-bytes.js';
import {deriveId} from '../../formats/backup/derive_id';
import {findUnusedResources} from '../../storage/find_garbage';
import {decodeBase64} from '../../utils/bytes';
import {createSafeFileName} from '../../utils/file_name';
import {createNoteRecord} from '../library/create_records';

const SIGNATURE_BYTES = 128;

/** Returns {fileName, mime, sizeBytes} from the file's content, or null if it is unreadable. */
async function describeFile(fileSystem, path, baseName) {
  try {
    const base64 = await fileSystem.readBase64Range(path, 0, SIGNATURE_BYTES);
    const [fileType] = filetypeinfo(decodeBase64(base64));
    return {
      fileName: createSafeFileName(baseName, fileType?.extension ?? ''),
      mime: fileType?.mime ?? 'application/octet-stream',
      sizeBytes: await fileSystem.getFileSize(path),
    };
  } catch {
    return null;
  }
}

/**
 * An unreadable shard leaves its bodies and files intact. Returns library with
 * a note for each such body, and one note that has the files as attachments.
 */
export async function salvageResources(
  {libraryStore, services},
  library,
  title,
) {
  // A database that cannot list its keys must not prevent the rest of the backup.
  const resources = await findUnusedResources(
    services,
    libraryStore,
    new Set(),
  ).catch(() => []);

  const notes = resources
    .filter(resource => resource.bodyId)
    .map(({bodyId}) =>
      createNoteRecord({id: deriveId('salvage', bodyId), title, bodyId}),
    );

  const owner = createNoteRecord({title});
  const media = [];
  for (const {localPath} of resources.filter(resource => resource.localPath)) {
    const fields = await describeFile(
      services.fileSystem,
      libraryStore.resolvePath(localPath),
      `${title} ${media.length + 1}`,
    );
    if (fields) {
      media.push({
        id: deriveId('salvage', localPath),
        ownerType: 'item',
        ownerId: owner.id,
        kind: 'attachment',
        ...fields,
        localPath,
        width: null,
        height: null,
      });
    }
  }

  return {
    ...library,
    items: [...library.items, ...notes, ...(media.length > 0 ? [owner] : [])],
    media: [...library.media, ...media],
  };
}
