/** Each function writes a file through staging and returns its Media fields. */
import noop from 'lodash/noop';
import {filetypemime} from 'magic-bytes.js';
import {resolvePath} from '../../storage/media_files';
import {assertFileSize} from '../../utils/assert_file_size';
import {decodeBase64} from '../../utils/bytes';
import {createId} from '../../utils/create_id';
import {AppError, FileUnreadableError} from '../../utils/errors';
import {IMAGE_EXTENSIONS_BY_MIME} from '../../utils/image_extensions';
import {MAX_ATTACHMENT_BYTES, MAX_IMAGE_BYTES} from '../../utils/limits';

const SIGNATURE_LENGTH = 48;

export class UnsupportedImageError extends AppError {
  code = 'editor.errors.unsupportedImage';
}

export async function assertFileExists(fileSystem, path) {
  if (!(await fileSystem.exists(path))) {
    throw new FileUnreadableError(`path ${path} does not exist`);
  }
}

/** The file at sourcePath is gone afterwards, also after a failure. */
async function stageTemporaryFile(fileSystem, staging, sourcePath, maxBytes) {
  try {
    await assertFileExists(fileSystem, sourcePath);
    const sizeBytes = await fileSystem.getFileSize(sourcePath);
    assertFileSize(sizeBytes, maxBytes);
    const {localPath, path} = await staging.reserveMediaFile();
    await fileSystem.moveFile(sourcePath, path);
    return {path, fields: {id: createId(), sizeBytes, localPath}};
  } finally {
    await fileSystem.removePath(sourcePath).catch(noop);
  }
}

/** The type comes from the file's signature, because both pickers mislabel it. */
export async function stagePickedImage({fileSystem}, staging, pickedImage) {
  const {fileName, width, height} = pickedImage;
  const {path, fields} = await stageTemporaryFile(
    fileSystem,
    staging,
    pickedImage.path,
    MAX_IMAGE_BYTES,
  );
  const signature = await fileSystem.readBase64Range(path, 0, SIGNATURE_LENGTH);
  const mimes = filetypemime(decodeBase64(signature));
  const mime = mimes.find(candidate => candidate in IMAGE_EXTENSIONS_BY_MIME);
  if (!mime || !(width > 0 && height > 0)) {
    throw new UnsupportedImageError(`[${mimes}] of ${width}x${height} pixels`);
  }
  return {...fields, kind: 'image', fileName, mime, width, height};
}

export async function stageAttachment(services, staging, pickedFile) {
  const {fileName, mime} = pickedFile;
  // The picker's size allows a quick refusal, but it may be null or wrong.
  assertFileSize(pickedFile.sizeBytes, MAX_ATTACHMENT_BYTES);
  const {fields} = await stageTemporaryFile(
    services.fileSystem,
    staging,
    await services.documentPicker.copyToTemporaryFile(pickedFile),
    MAX_ATTACHMENT_BYTES,
  );
  return {
    ...fields,
    kind: 'attachment',
    fileName,
    mime,
    width: null,
    height: null,
  };
}

/** image is one of the images of extractDataImages. */
export async function stageDataImage({fileSystem}, staging, image) {
  const {id, mime, sizeBytes, width, height} = image;
  const {localPath, path} = await staging.reserveMediaFile();
  await fileSystem.writeBase64(path, image.dataBase64);
  const fileName = `image.${IMAGE_EXTENSIONS_BY_MIME[mime]}`;
  return {
    id,
    kind: 'image',
    fileName,
    mime,
    sizeBytes,
    localPath,
    width,
    height,
  };
}

export async function stageMediaCopy({fileSystem}, staging, media) {
  const {localPath, path} = await staging.reserveMediaFile();
  await fileSystem.copyFile(resolvePath(fileSystem, media.localPath), path);
  return {...media, id: createId(), localPath};
}
