import {getEnv, getRoot, types} from 'mobx-state-tree';
import {getPageLayout} from '../formats/export/page_layout';
import {Job} from './models/Job';

/** What publishers and agents ask for in a submission. */
const SUBMISSION_TYPOGRAPHY = {
  font: {family: 'Times New Roman', category: 'serif', faces: []},
  fontSize: 12,
  lineHeight: 2,
};
const PAGED_FORMATS = ['docx', 'pdf'];

export const ExportStore = types
  .model('ExportStore', {job: types.optional(Job, {})})
  .views(self => ({
    getPageLayout() {
      return getPageLayout(getEnv(self).deviceLocale.getRegionCode());
    },
  }))
  .actions(self => {
    async function readTypography({format, usesSubmissionFormat}) {
      if (usesSubmissionFormat && PAGED_FORMATS.includes(format)) {
        return SUBMISSION_TYPOGRAPHY;
      }
      const {fontStore, settingsStore} = getRoot(self);
      const {fontSize, lineHeight} = settingsStore;
      return {font: await fontStore.readActiveFaces(), fontSize, lineHeight};
    }

    async function writeExport(request, library, reportProgress) {
      const {loadManuscript} = await import(
        '../formats/export/load_manuscript'
      );
      const {writeManuscript} = await import(
        '../formats/export/write_manuscript'
      );
      const {libraryStore, settingsStore} = getRoot(self);
      const {fileSystem, pdfRenderer} = getEnv(self);
      const {readBodies, resolvePath} = libraryStore;

      const manuscript = await loadManuscript(
        {...request, language: settingsStore.language},
        library,
        {fileSystem, readBodies, resolvePath},
      );
      const file = await writeManuscript(manuscript, {
        format: request.format,
        typography: await readTypography(request),
        pageLayout: self.getPageLayout(),
        fileSystem,
        pdfRenderer,
        reportProgress,
      });
      const missingImageNames = [...manuscript.missingImageNamesById.values()];
      return {...file, missingImageNames};
    }

    return {
      /**
       * Saves pending edits, writes a temporary file and resolves to {path, mime,
       * missingImageNames}. request is {itemId, chapterId, format, labels,
       * usesSubmissionFormat}; see loadManuscript and writeManuscript.
       */
      exportItem(request) {
        const {editorStore, libraryStore} = getRoot(self);
        return self.job.run(async ({reportProgress}) => {
          await editorStore.savePendingEdits();
          return libraryStore.readSnapshot(library =>
            writeExport(request, library, reportProgress),
          );
        });
      },
    };
  });
