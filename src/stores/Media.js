import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {listImages, replaceMediaIds} from '../formats/html/body_images';
import {createSharedFilePath} from '../storage/temporary_files';
import {splitFileName} from '../utils/file_name';
import {parsePastedContent} from './media/parse_pasted_content';
import {removeImages} from './media/remove_images';
import {
  assertFileExists,
  stageAttachment,
  stageDataImage,
  stageMediaCopy,
  stagePickedImage,
} from './media/stage_media';

/**
 * Images and attachments. Each `document` is an OpenDocument. An action that
 * fails leaves no record and no file.
 */
export const MediaStore = types.model('MediaStore').actions(self => {
  const services = getEnv(self);
  const getLibrary = () => getRoot(self).libraryStore;

  function commitMedia(document, fieldsList) {
    const owner = {ownerType: document.ownerType, ownerId: document.id};
    return getLibrary().commit(changes => {
      document.putRecord(changes);
      const records = fieldsList.map(fields => ({...fields, ...owner}));
      records.forEach(record => changes.put('media', record));
      return records;
    });
  }

  async function getExistingPath(media) {
    const path = getLibrary().resolvePath(media.localPath);
    await assertFileExists(services.fileSystem, path);
    return path;
  }

  /** Stages a copy of each image of mediaIds that another document owns. */
  async function stageForeignImages(document, staging, mediaIds) {
    const copiesBySourceId = new Map();
    const missingIds = [];
    for (const mediaId of mediaIds) {
      const media = getLibrary().getRecord('media', mediaId);
      const path = media && getLibrary().resolvePath(media.localPath);
      if (
        media?.kind !== 'image' ||
        !(await services.fileSystem.exists(path))
      ) {
        missingIds.push(mediaId);
      } else if (media.ownerId !== document.id) {
        const copy = await stageMediaCopy(services, staging, media);
        copiesBySourceId.set(mediaId, copy);
      }
    }
    return {copiesBySourceId, missingIds};
  }

  return {
    /** Resolves to the new Media record, or to null if the user cancels. */
    async pickImage(document) {
      const pickedImage = await services.imagePicker.pickImage();
      if (!pickedImage) {
        return null;
      }
      return getLibrary().withStaging(async staging => {
        const fields = await stagePickedImage(services, staging, pickedImage);
        const [media] = await commitMedia(document, [fields]);
        return media;
      });
    },

    /** Resolves to the new Media record, or to null if the user cancels. */
    async pickAttachment(document) {
      const [pickedFile] = await services.documentPicker.pickFiles();
      if (!pickedFile) {
        return null;
      }
      return getLibrary().withStaging(async staging => {
        const fields = await stageAttachment(services, staging, pickedFile);
        const [media] = await commitMedia(document, [fields]);
        return media;
      });
    },

    /**
     * Resolves to {html, omittedImageCount} for the content of a PASTED event.
     * html is canonical, and document owns every image in it.
     */
    async storePastedContent(document, pastedContent) {
      const {html, images, omittedImageCount} = await parsePastedContent(
        pastedContent,
      );
      const referencedIds = difference(
        uniq(listImages(html).map(image => image.mediaId)),
        images.map(image => image.id),
      );

      return getLibrary().withStaging(async staging => {
        const {copiesBySourceId, missingIds} = await stageForeignImages(
          document,
          staging,
          referencedIds,
        );
        const fieldsList = [...copiesBySourceId.values()];
        for (const image of images) {
          fieldsList.push(await stageDataImage(services, staging, image));
        }
        if (fieldsList.length > 0) {
          await commitMedia(document, fieldsList);
        }
        return {
          html: replaceMediaIds(
            removeImages(html, missingIds),
            mediaId => copiesBySourceId.get(mediaId)?.id,
          ),
          omittedImageCount: omittedImageCount + missingIds.length,
        };
      });
    },

    /** Resolves to {mime, dataBase64}. */
    async readImage(mediaId) {
      const media = getLibrary().requireRecord('media', mediaId);
      const path = await getExistingPath(media);
      const dataBase64 = await services.fileSystem.readBase64(path);
      return {mime: media.mime, dataBase64};
    },

    /** The viewer gets a copy, because it needs the file's name and extension. */
    async openAttachment(media) {
      const {fileSystem, fileViewer} = services;
      const sourcePath = await getExistingPath(media);
      const {baseName, extension} = splitFileName(media.fileName);
      const path = await createSharedFilePath(fileSystem, baseName, extension);
      await fileSystem.copyFile(sourcePath, path);
      await fileViewer.viewFile({path, mime: media.mime});
    },

    removeAttachment(document, media) {
      return getLibrary().commit(changes => {
        document.putRecord(changes);
        changes.remove('media', media);
      });
    },
  };
});
