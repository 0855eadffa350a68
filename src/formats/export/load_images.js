import {decodeBase64} from '../../utils/bytes';
import {IMAGE_EXTENSIONS_BY_MIME} from '../../utils/image_extensions';
import {getImageInfo} from '../image_info';
import {readJpegOrientation, rotateSize} from '../jpeg_orientation';

/** Enough for any header except that of a JPEG with a thumbnail or a colour profile. */
const INITIAL_HEADER_BYTES = 3 * 1024;

/** Returns {mime, width, height, orientation}, or null if the file is not an image. */
async function readImageInfo(fileSystem, path, sizeBytes, headerBytes) {
  const length = Math.min(headerBytes, sizeBytes);
  const bytes = decodeBase64(await fileSystem.readBase64Range(path, 0, length));
  const info = getImageInfo(bytes);
  if (info) {
    const orientation = readJpegOrientation(bytes);
    return {...info, ...rotateSize(info, orientation), orientation};
  }
  return length < sizeBytes
    ? readImageInfo(fileSystem, path, sizeBytes, length * 8)
    : null;
}

async function loadImage(media, {fileSystem, resolvePath}) {
  const path = resolvePath(media.localPath);
  if (!(await fileSystem.exists(path))) {
    return null;
  }
  const sizeBytes = await fileSystem.getFileSize(path);
  const info = await readImageInfo(
    fileSystem,
    path,
    sizeBytes,
    INITIAL_HEADER_BYTES,
  );
  return info && {...info, fileName: media.fileName, path, sizeBytes};
}

/**
 * Returns a Map from media id to {fileName, path, sizeBytes, mime, width,
 * height, orientation, entryName}, without the records whose file is missing
 * or not an image. width and height are the upright size in pixels, and
 * entryName is a unique file name for use inside an archive.
 */
export async function loadImages(mediaRecords, storage) {
  const imagesById = new Map();
  for (const media of mediaRecords) {
    const image = await loadImage(media, storage);
    if (image) {
      const extension = IMAGE_EXTENSIONS_BY_MIME[image.mime];
      const entryName = `image-${imagesById.size + 1}.${extension}`;
      imagesById.set(media.id, {...image, entryName});
    }
  }
  return imagesById;
}
