import noop from 'lodash/noop';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {removeUnusedFontFiles, writeFontFile} from '../../storage/font_files';
import {createTaskQueue} from '../../utils/task_queue';

/**
 * The downloaded fonts. Each face has a file and a cache entry:
 * {family, category, subsets, face, fileUri, downloadedAt}.
 */
export const FontCache = types
  .model('FontCache')
  .views(self => ({
    /** Returns {family, category, subsets} for each downloaded family. */
    get families() {
      return getRoot(self)
        .libraryStore.fonts.filter(entry => entry.face === 'regular')
        .map(({family, category, subsets}) => ({family, category, subsets}));
    },

    getEntries(family) {
      const {fonts} = getRoot(self).libraryStore;
      return fonts.filter(entry => entry.family === family);
    },

    hasFamily(family) {
      return self.getEntries(family).length > 0;
    },
  }))
  .actions(self => {
    const {fileSystem} = getEnv(self);
    // Serialized, so that a cleanup cannot remove files that await their commit.
    const enqueueTask = createTaskQueue();

    function getPath(entry) {
      return getRoot(self).libraryStore.resolvePath(entry.fileUri);
    }

    function replaceEntries(family, createEntries) {
      const {libraryStore} = getRoot(self);
      return enqueueTask(async () => {
        try {
          const entries = await createEntries();
          await libraryStore.commit(changes => {
            const otherEntries = libraryStore.fonts.filter(
              entry => entry.family !== family,
            );
            changes.setFonts([...otherEntries, ...entries]);
          });
        } finally {
          // The next change of the cache repeats a cleanup that fails.
          await removeUnusedFontFiles(fileSystem, libraryStore.fonts).catch(
            noop,
          );
        }
      });
    }

    return {
      addFamily(metadata, faces) {
        return replaceEntries(metadata.family, async () => {
          const entries = [];
          for (const {face, bytes} of faces) {
            const fileUri = await writeFontFile(fileSystem, bytes);
            entries.push({
              ...metadata,
              face,
              fileUri,
              downloadedAt: Date.now(),
            });
          }
          return entries;
        });
      },

      removeFamily(family) {
        return replaceEntries(family, () => []);
      },

      async hasFiles(family) {
        const existenceFlags = await Promise.all(
          self
            .getEntries(family)
            .map(entry => fileSystem.exists(getPath(entry))),
        );
        return existenceFlags.length > 0 && existenceFlags.every(Boolean);
      },

      /** Returns {family, category, faces: [{face, dataBase64}]}. */
      async readFamily(family) {
        const entries = self.getEntries(family);
        const faces = await Promise.all(
          entries.map(async entry => ({
            face: entry.face,
            dataBase64: await fileSystem.readBase64(getPath(entry)),
          })),
        );
        return {family, category: entries[0].category, faces};
      },
    };
  });
