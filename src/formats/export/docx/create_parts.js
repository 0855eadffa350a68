import {
  Document,
  Footer,
  Header,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';
import mapValues from 'lodash/mapValues';
import {decodeBase64, encodeUtf8} from '../../../utils/bytes';
import {isRightToLeftText} from '../text_direction';
import {createStyles} from './create_styles';
import {convertToTwips} from './units';

/** The font option of each face, in the order in which docx numbers the font parts. */
const FONT_OPTIONS_BY_FACE = {
  regular: 'data',
  bold: 'bold',
  italic: 'italic',
  boldItalic: 'boldItalic',
};

/** 48 bytes. Embedding a font obfuscates only its first 32 (ECMA-376, 17.8.1). */
const FONT_HEAD_BASE64_LENGTH = 64;

function splitFaces(font) {
  return Object.keys(FONT_OPTIONS_BY_FACE)
    .flatMap(name => font?.faces.find(({face}) => face === name) ?? [])
    .map(({face, dataBase64}, index) => ({
      optionName: FONT_OPTIONS_BY_FACE[face],
      partName: `word/fonts/font${index + 1}.odttf`,
      head: decodeBase64(dataBase64.slice(0, FONT_HEAD_BASE64_LENGTH)),
      tailBase64: dataBase64.slice(FONT_HEAD_BASE64_LENGTH),
    }));
}

function createSection({manuscript, pageLayout}) {
  const {isBook, title} = manuscript;
  const margin = convertToTwips(pageLayout.margin);
  const runningTitle = new Paragraph({
    style: 'Header',
    bidirectional: isRightToLeftText(title),
    text: title,
  });
  const pageNumber = new Paragraph({
    style: 'Footer',
    children: [new TextRun({children: [PageNumber.CURRENT]})],
  });
  return {
    properties: {
      // A title page has no header or footer and is not counted.
      titlePage: isBook,
      page: {
        size: {
          width: convertToTwips(pageLayout.pageWidth),
          height: convertToTwips(pageLayout.pageHeight),
        },
        margin: {top: margin, right: margin, bottom: margin, left: margin},
        pageNumbers: {start: isBook ? 0 : 1},
      },
    },
    headers: isBook ? {default: new Header({children: [runningTitle]})} : {},
    footers: {default: new Footer({children: [pageNumber]})},
    children: [],
  };
}

/**
 * Builds a Word file with an empty body and an empty numbering part. Returns
 * `parts`, the bytes of each part by name, and `fontTails`, the base64 data that
 * completes each font part.
 */
export function createParts(context) {
  const {font} = context.typography;
  const faces = splitFaces(font);
  const fontHeads = Object.fromEntries(
    faces.map(face => [face.optionName, face.head]),
  );
  const document = new Document({
    title: context.manuscript.title,
    creator: '',
    lastModifiedBy: '',
    // Word would stretch a justified line that ends in a line break.
    compatibility: {doNotExpandShiftReturn: true},
    styles: createStyles(context),
    fonts: faces.length > 0 ? [{name: font.family, ...fontHeads}] : [],
    sections: [createSection(context)],
  });
  // The public methods always compress, which takes longer than building the
  // parts. The version of docx is pinned because compiler is not public API.
  const parts = Object.fromEntries(Packer.compiler.compile(document));
  return {
    parts: mapValues(parts, data =>
      typeof data === 'string' ? encodeUtf8(data) : data,
    ),
    fontTails: new Map(faces.map(face => [face.partName, face.tailBase64])),
  };
}
