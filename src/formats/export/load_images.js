import {decodeBase64} from '../../utils/bytes';
import {getImageInfo} from '../image_info';

const EXTENSIONS_BY_MIME = {
  'image/gif': 'gif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

/** Returns {mime, width, height} from the record, or from the file if the record lacks one. */
async function readImageInfo(media, path, fileSystem) {
  const {mime, width, height} = media;
  if (Object.hasOwn(EXTENSIONS_BY_MIME, mime) && width && height) {
    return {mime, width, height};
  }
  return getImageInfo(decodeBase64(await fileSystem.readBase64(path)));
}

async function loadImage(media, {fileSystem, resolvePath}) {
  const path = resolvePath(media.localPath);
  if (!(await fileSystem.exists(path))) {
    return null;
  }
  const sizeBytes = await fileSystem.getFileSize(path);
  const info = await readImageInfo(media, path, fileSystem);
  if (sizeBytes === 0 || !info) {
    return null;
  }
  return {...info, fileName: media.fileName, path, sizeBytes};
}

/**
 * Returns a Map from media id to {fileName, path, sizeBytes, mime, width,
 * height, entryName}, without the records whose file is missing or empty.
 * entryName is a unique file name for use inside an archive.
 */
export async function loadImages(mediaRecords, storage) {
  const imagesById = new Map();
  for (const media of mediaRecords) {
    const image = await loadImage(media, storage);
    if (image) {
      const extension = EXTENSIONS_BY_MIME[image.mime];
      const entryName = `image-${imagesById.size + 1}.${extension}`;
      imagesById.set(media.id, {...image, entryName});
    }
  }
  return imagesById;
}
