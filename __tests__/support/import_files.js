import {reaction} from 'mobx';

/** Picks files ({fileName, bytes or text}), answers each choice with kind, and returns the results. */
export async function importFiles(
  {importStore, services},
  files,
  {kind = 'book', folderId = null} = {},
) {
  services.documentPicker.queueFiles(files);
  const stopAnswering = reaction(
    () => importStore.pendingChoice,
    choice => choice && importStore.chooseKind(kind),
  );
  try {
    return await importStore.importFiles({
      folderId,
      frontMatterTitle: 'Front matter',
    });
  } finally {
    stopAnswering();
  }
}

/** Returns [{title, pages: [{title, bodyHtml}]}] for the chapters of a stored book. */
export function readChapters({libraryStore}, bookId) {
  const readPage = async ({title, bodyId}) => ({
    title,
    bodyHtml: await libraryStore.readBody(bodyId),
  });
  const readChapter = async ({id, title}) => ({
    title,
    pages: await Promise.all(libraryStore.getPages(id).map(readPage)),
  });
  return Promise.all(libraryStore.getChapters(bookId).map(readChapter));
}
