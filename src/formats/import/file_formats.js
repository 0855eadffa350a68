import {splitFileName} from '../../utils/file_name';
import {LegacyWordFileError, UnsupportedFileTypeError} from './errors';
import {MAX_DOCX_FILE_BYTES, MAX_TEXT_FILE_BYTES} from './limits';

/**
 * loadReader resolves to readFile(bytes, reportProgress), which returns
 * {html, title?, omissions?, readImage?}. omissions counts what the reader left
 * out, by kind. readImage(src) returns the bytes of an img of html, or null.
 */
const FILE_FORMATS = [
  {
    extensions: ['docx'],
    maxBytes: MAX_DOCX_FILE_BYTES,
    loadReader: async () => (await import('./docx/read_docx')).readDocx,
  },
  {
    extensions: ['md', 'markdown'],
    maxBytes: MAX_TEXT_FILE_BYTES,
    loadReader: async () =>
      (await import('./markdown/read_markdown')).readMarkdown,
  },
  {
    extensions: ['txt'],
    maxBytes: MAX_TEXT_FILE_BYTES,
    loadReader: async () => (await import('./read_text')).readText,
  },
  {
    extensions: ['html', 'htm', 'xhtml'],
    maxBytes: MAX_TEXT_FILE_BYTES,
    loadReader: async () => (await import('./read_html')).readHtml,
  },
];

/** Returns the format that the extension of fileName names, or throws. */
export function getFileFormat(fileName) {
  const extension = splitFileName(fileName).extension.toLowerCase();
  if (extension === 'doc') {
    throw new LegacyWordFileError('extension is doc');
  }
  const format = FILE_FORMATS.find(({extensions}) =>
    extensions.includes(extension),
  );
  if (!format) {
    throw new UnsupportedFileTypeError(`extension ${extension} has no reader`);
  }
  return format;
}
