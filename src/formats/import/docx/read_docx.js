import {AppError} from '../../../utils/errors';
import {groupAdjacent} from '../../html/group_adjacent';
import {DamagedFileError, UnsupportedEncodingError} from '../errors';
import {openArchive} from './archive';
import {countOmissions} from './count_omissions';
import {readDocument, readImagePath} from './document_reader';
import {createFormatResolver} from './format_resolver';
import {HtmlWriter} from './html_writer';
import {readParts} from './read_parts';

async function writeHtml(
  {blocks, getNoteBlocks, textTable},
  formatResolver,
  reportProgress,
) {
  const writer = new HtmlWriter({formatResolver, getNoteBlocks, textTable});
  const isQuoted = block => writer.getBlockFormat(block).role === 'quote';
  let html = '';
  for (const section of groupAdjacent(
    writer.joinParagraphs(blocks),
    isQuoted,
  )) {
    let sectionHtml = '';
    for (const block of section) {
      sectionHtml += writer.writeBlock(block);
      await reportProgress(1);
    }
    html += isQuoted(section[0])
      ? `<blockquote>${sectionHtml}</blockquote>`
      : sectionHtml;
  }
  return {html: html + writer.writePendingNotes(), images: writer.images};
}

async function convertArchive(archive, reportProgress) {
  const parts = readParts(archive);
  const document = await readDocument(parts, archive.paths, reportProgress);
  const {html, images} = await writeHtml(
    document,
    createFormatResolver(parts, document.propertyTable),
    reportProgress,
  );
  const imagePaths = await Promise.all(images.map(readImagePath));
  return {
    html,
    omissions: countOmissions(parts),
    readImage: index =>
      imagePaths[index] ? archive.readBytes(imagePaths[index]) : null,
  };
}

export async function readDocx(bytes, reportProgress) {
  try {
    return await convertArchive(openArchive(bytes), reportProgress);
  } catch (cause) {
    // Word writes only Unicode, so undecodable XML is damage as well.
    if (
      cause instanceof AppError &&
      !(cause instanceof UnsupportedEncodingError)
    ) {
      throw cause;
    }
    throw new DamagedFileError('bytes is not a readable DOCX package', {cause});
  }
}
