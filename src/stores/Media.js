import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {getEnv, getRoot} from 'mobx-state-tree';
import {listImages, replaceMediaIds} from '../formats/html/body_images';
import {createSharedFilePath} from '../storage/temporary_files';
import {CancelledError} from '../utils/errors';
import {splitFileName} from '../utils/file_name';
import {createTaskQueue} from '../utils/task_queue';
import {parsePastedContent} from './media/parse_pasted_content';
import {removeImages} from './media/remove_images';
import {
  assertFileExists,
  stageAttachment,
  stageDataImage,
  stageMediaCopy,
  stagePickedImage,
} from './media/stage_media';
import {PendingInsertions} from './models/PendingInsertions';

/**
 * Images and attachments. Each `document` is an OpenDocument. An action that
 * fails, or whose document closes first, leaves no record and no file.
 */
export const MediaStore = PendingInsertions.named('MediaStore').actions(
  self => {
    const services = getEnv(self);
    const getLibrary = () => getRoot(self).libraryStore;
    const enqueuePaste = createTaskQueue();

    function commitMedia(document, fieldsList) {
      if (!getRoot(self).editorStore.documents.includes(document)) {
        throw new CancelledError(`documentId ${document.id} is closed`);
      }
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

    async function storePaste(document, pastedContent) {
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
    }

    /** stageFile(staging) returns the fields of the new Media record. */
    function storeFile(document, stageFile) {
      return self.trackInsertion(document, () =>
        getLibrary().withStaging(async staging => {
          const [media] = await commitMedia(document, [
            await stageFile(staging),
          ]);
          return media;
        }),
      );
    }

    return {
      /** Resolves to the new Media record, or to null if the user cancels. */
      async pickImage(document) {
        const pickedImage = await services.imagePicker.pickImage();
        if (!pickedImage) {
          return null;
        }
        return storeFile(document, staging =>
          stagePickedImage(services, staging, pickedImage),
        );
      },

      /** Resolves to the new Media record, or to null if the user cancels. */
      async pickAttachment(document) {
        const [pickedFile] = await services.documentPicker.pickFiles();
        if (!pickedFile) {
          return null;
        }
        return storeFile(document, staging =>
          stageAttachment(services, staging, pickedFile),
        );
      },

      /**
       * Resolves to {html, omittedImageCount} for the content of a PASTED event.
       * html is canonical, and document owns every image in it. Calls resolve
       * in order, however long each takes.
       */
      storePastedContent(document, pastedContent) {
        return self.trackInsertion(document, () =>
          enqueuePaste(() => storePaste(document, pastedContent)),
        );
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
        const path = await createSharedFilePath(
          fileSystem,
          baseName,
          extension,
        );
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
  },
);
