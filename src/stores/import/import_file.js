import sumBy from 'lodash/sumBy';
import {countBookWords} from '../../formats/import/count_book_words';
import {createBookDraft, createNoteDraft} from '../../formats/import/drafts';
import {getFileFormat} from '../../formats/import/file_formats';
import {readManuscript} from '../../formats/import/read_manuscript';
import {splitFileName} from '../../utils/file_name';
import {readPickedFile} from './read_picked_file';
import {saveDraft} from './save_draft';

const READ_PROGRESS_SHARE = 0.75;

async function createDraft(
  paragraphs,
  {defaultTitle, frontMatterTitle, requestKind, reportProgress},
) {
  const bookDraft = createBookDraft(paragraphs, {
    defaultTitle,
    frontMatterTitle,
  });
  const kind =
    bookDraft &&
    (await requestKind({
      title: bookDraft.title,
      chapterCount: bookDraft.chapters.length,
      wordCount: await countBookWords(bookDraft, reportProgress),
    }));
  return kind === 'book'
    ? bookDraft
    : createNoteDraft(paragraphs, defaultTitle);
}

/**
 * Imports one picked file and returns a summary of the result. If the file has
 * chapters, requestKind({title, chapterCount, wordCount}) must resolve to 'book'
 * or 'note'.
 */
export async function importFile(
  rootStore,
  pickedFile,
  {folderId, frontMatterTitle, requestKind, reportProgress},
) {
  const format = getFileFormat(pickedFile.fileName);
  const bytes = await readPickedFile(rootStore.services, pickedFile, {
    maxBytes: format.maxBytes,
    reportProgress,
  });
  const {title, paragraphs, images, omissions} = await readManuscript(
    format,
    bytes,
    fraction => reportProgress(fraction * READ_PROGRESS_SHARE),
  );
  const draft = await createDraft(paragraphs, {
    defaultTitle: title || splitFileName(pickedFile.fileName).baseName,
    frontMatterTitle,
    requestKind,
    reportProgress,
  });
  const {items, chapters, pages} = await saveDraft(rootStore, draft, {
    folderId,
    images,
    reportProgress: fraction =>
      reportProgress(
        READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE),
      ),
  });
  return {
    items,
    chapterCount: chapters.length,
    wordCount: sumBy([...items, ...pages], 'wordCount'),
    omissions,
  };
}
