import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {CancelledError} from '../utils/errors';
import {Job} from './models/Job';

/** Imports picked files one after another, each in a commit of its own. */
export const ImportStore = types
  .model('ImportStore', {job: types.optional(Job, {}), currentFileName: ''})
  .volatile(() => ({
    /** {title, chapterCount, wordCount} of the file that awaits chooseKind. */
    pendingChoice: null,
  }))
  .actions(self => {
    let choicePromiseHandlers = null;

    return {
      setCurrentFileName(fileName) {
        self.currentFileName = fileName;
      },

      requestKind(choice) {
        self.pendingChoice = choice;
        return new Promise((resolve, reject) => {
          choicePromiseHandlers = {resolve, reject};
        });
      },

      /** Answers pendingChoice with 'book' or 'note'. */
      chooseKind(kind) {
        self.pendingChoice = null;
        choicePromiseHandlers.resolve(kind);
      },

      /** Files that are already imported stay; all others get a CancelledError. */
      cancelImport() {
        self.job.cancel();
        self.pendingChoice = null;
        choicePromiseHandlers?.reject(
          new CancelledError('pendingChoice was dismissed'),
        );
      },
    };
  })
  .actions(self => {
    async function importPickedFiles(pickedFiles, options, reportProgress) {
      const {importFile} = await import('./import/import_file');
      const results = [];
      for (const [index, pickedFile] of pickedFiles.entries()) {
        const {fileName} = pickedFile;
        const reportFileProgress = fraction =>
          reportProgress(
            fraction === undefined
              ? undefined
              : (index + fraction) / pickedFiles.length,
          );
        try {
          self.setCurrentFileName(fileName);
          await reportFileProgress(0);
          const summary = await importFile(getRoot(self), pickedFile, {
            ...options,
            requestKind: self.requestKind,
            reportProgress: reportFileProgress,
          });
          results.push({fileName, ...summary});
        } catch (error) {
          results.push({fileName, error});
        }
      }
      return results;
    }

    return {
      /**
       * Opens the picker. options is {folderId, frontMatterTitle}. Resolves to one
       * result per picked file: {fileName, error}, or {fileName, items,
       * chapterCount, wordCount, omissions}.
       */
      importFiles: flow(function* (options) {
        const pickedFiles = yield getEnv(self).documentPicker.pickFiles({
          allowMultiple: true,
        });
        if (pickedFiles.length === 0) {
          return [];
        }
        self.currentFileName = pickedFiles[0].fileName;
        return yield self.job.run(({reportProgress}) =>
          importPickedFiles(pickedFiles, options, reportProgress),
        );
      }),
    };
  });
