import sumBy from 'lodash/sumBy';
import {createSharedFilePath} from '../../storage/temporary_files';
import {createChunkWriter} from './chunk_writer';
import {writeDocx} from './docx/write_docx';
import {writeEpub} from './epub/write_epub';
import {writeMarkdown, writeMarkdownArchive} from './markdown/write_markdown';
import {writePdf} from './pdf/write_pdf';

/** Adapts a writer that takes a chunk writer into one that takes a path. */
function streamToFile(writeContent) {
  return async function writeFile(path, context) {
    const output = createChunkWriter(async chunk => {
      await context.fileSystem.appendBase64(path, chunk);
      await context.reportProgress();
    });
    await writeContent(output, context);
    await output.flushText();
  };
}

const FILE_TYPES = {
  docx: {
    extension: 'docx',
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    writeFile: streamToFile(writeDocx),
  },
  pdf: {extension: 'pdf', mime: 'application/pdf', writeFile: writePdf},
  epub: {
    extension: 'epub',
    mime: 'application/epub+zip',
    writeFile: streamToFile(writeEpub),
  },
  markdown: {
    extension: 'md',
    mime: 'text/markdown',
    writeFile: streamToFile(writeMarkdown),
  },
  markdownArchive: {
    extension: 'zip',
    mime: 'application/zip',
    writeFile: streamToFile(writeMarkdownArchive),
  },
};

function getFileType(format, manuscript) {
  const needsArchive = format === 'markdown' && manuscript.images.length > 0;
  return FILE_TYPES[needsArchive ? 'markdownArchive' : format];
}

/** Returns advanceProgress(amount), where a character of HTML or a byte of an image counts 1. */
function createProgressCounter({sections, images}, reportProgress) {
  const pages = sections.flatMap(section => section.pages);
  const totalAmount =
    sumBy(pages, page => page.bodyHtml.length) + sumBy(images, 'sizeBytes');
  let completedAmount = 0;

  return function advanceProgress(amount) {
    completedAmount += amount;
    return reportProgress(Math.min(1, completedAmount / (totalAmount || 1)));
  };
}

/**
 * Writes manuscript to a new temporary file and returns {path, mime}. If it
 * fails or reportProgress throws, the file is removed.
 *
 * format is 'docx', 'pdf', 'epub' or 'markdown'. typography is {font, fontSize,
 * lineHeight}, where font is null for the system font.
 */
export async function writeManuscript(
  manuscript,
  {format, typography, pageLayout, fileSystem, pdfRenderer, reportProgress},
) {
  const {extension, mime, writeFile} = getFileType(format, manuscript);
  const path = await createSharedFilePath(
    fileSystem,
    manuscript.baseName,
    extension,
  );
  try {
    await writeFile(path, {
      manuscript,
      typography,
      pageLayout,
      fileSystem,
      pdfRenderer,
      reportProgress,
      advanceProgress: createProgressCounter(manuscript, reportProgress),
    });
    await reportProgress(1);
  } catch (error) {
    await fileSystem.removePath(path);
    throw error;
  }
  return {path, mime};
}
