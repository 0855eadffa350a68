import {unzipSync} from 'fflate';
import {DomUtils, parseDocument} from 'htmlparser2';
import MarkdownIt from 'markdown-it';
import {decodeUtf8} from '../../src/utils/bytes';

const LINE_TAG = /<(?:p|li|h\d|pre|br|w:p|w:br|w:tab)[ />]/g;
const HEAD_ELEMENT = /<head>.*?<\/head>/gs;

/** A task's marker in DOCX, PDF and EPUB, or in Markdown. */
const CHECKBOX = /[☐☒]|(?<=<li>\s*(?:<p>)?)\[[ x]\]/g;

export function listZipEntries(bytes) {
  return Object.keys(unzipSync(bytes));
}

/** Returns the text of each entry whose name matches namePattern. */
export function readZipTexts(bytes, namePattern) {
  const filter = ({name}) => namePattern.test(name);
  return Object.values(unzipSync(bytes, {filter})).map(decodeUtf8);
}

export function readZipText(bytes, entryName) {
  return decodeUtf8(unzipSync(bytes)[entryName]);
}

/** Returns the attributes of each element of xml that has tagName. */
export function listAttributes(xml, tagName) {
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(xml, {xmlMode: true}),
  ).map(element => element.attribs);
}

/** Returns the content of a result of exportFile as HTML or WordprocessingML. */
export function readMarkup({format, mime, bytes, printRequest}) {
  switch (format) {
    case 'docx':
      return readZipText(bytes, 'word/document.xml');
    case 'pdf':
      return printRequest.html;
    case 'epub':
      return readZipTexts(bytes, /section-/).join('');
    default: {
      const isArchive = mime === 'application/zip';
      return new MarkdownIt({html: true}).render(
        isArchive ? readZipTexts(bytes, /\.md$/)[0] : decodeUtf8(bytes),
      );
    }
  }
}

/** Returns the non-empty lines of text in a result of exportFile. */
export function readLines(file) {
  const markup = readMarkup(file)
    .replace(HEAD_ELEMENT, '')
    .replace(CHECKBOX, '')
    .replace(LINE_TAG, '\n$&');
  return DomUtils.textContent(
    parseDocument(markup, {recognizeSelfClosing: true}),
  )
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}
