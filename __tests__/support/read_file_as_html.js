import noop from 'lodash/noop';
import {serializeParagraphs} from '../../src/formats/html/serialize_paragraphs';
import {getFileFormat} from '../../src/formats/import/file_formats';
import {readManuscript} from '../../src/formats/import/read_manuscript';
import {encodeUtf8} from '../../src/utils/bytes';
import {createDocx} from './docx_builder';

/** Returns the manuscript of content (text or bytes), with its canonical `html`. */
export async function readFileAsHtml(fileName, content, reportProgress = noop) {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  const manuscript = await readManuscript(
    getFileFormat(fileName),
    bytes,
    reportProgress,
  );
  return {...manuscript, html: serializeParagraphs(manuscript.paragraphs)};
}

/** Takes the arguments of createDocx. */
export function readDocxBody(bodyXml, options) {
  return readFileAsHtml('a.docx', createDocx(bodyXml, options));
}
