import {zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import mammoth from 'mammoth';
import {decodeUtf8, encodeUtf8} from '../../../utils/bytes';
import {ParagraphTable} from './paragraph_table';
import {PropertyTable} from './property_table';
import {simplifyXml} from './simplify_xml';
import {splitDocumentXml} from './split_document_xml';
import {TextTable} from './text_table';

const MIN_CHUNK_LENGTH = 128 * 1024;

/** mammoth parses the shared entries again for each chunk; this bounds that overhead. */
const CHUNK_TO_SHARED_RATIO = 8;

/** Runs mammoth on a package of {path: text} and returns its document model. */
async function readDocumentModel(entries) {
  const {buffer} = zipSync(mapValues(pickBy(entries), encodeUtf8), {level: 0});
  let model;
  // mammoth takes `arrayBuffer` in React Native and `buffer` in Node.
  await mammoth.convertToHtml(
    {arrayBuffer: buffer, buffer},
    {
      includeDefaultStyleMap: false,
      transformDocument(document) {
        model = document;
        return {...document, children: []};
      },
    },
  );
  return model;
}

/**
 * Returns the entries that every chunk needs. The content of a media entry is
 * its own path, so that no image is unpacked or copied before it is needed.
 */
function createSharedEntries(parts, archivePaths) {
  const mediaPaths = [...archivePaths].filter(
    path => !/(\.xml|\.rels|\/)$/.test(path),
  );
  return {
    ...Object.fromEntries(mediaPaths.map(path => [path, path])),
    'word/_rels/document.xml.rels': parts.document.relationshipsXml,
    // Without this part, mammoth throws at a table that has a style.
    'word/styles.xml': '<styles/>',
  };
}

function createNoteEntries({footnotes, endnotes}, tables) {
  return {
    'word/footnotes.xml': simplifyXml(footnotes.xml, tables),
    'word/_rels/footnotes.xml.rels': footnotes.relationshipsXml,
    'word/endnotes.xml': simplifyXml(endnotes.xml, tables),
    'word/_rels/endnotes.xml.rels': endnotes.relationshipsXml,
  };
}

/** Returns the archive path of an image of the model, or '' if it is linked or missing. */
export async function readImagePath(image) {
  try {
    return decodeUtf8(new Uint8Array(await image.readAsArrayBuffer()));
  } catch {
    return '';
  }
}

/** Returns the top-level blocks and the notes of mammoth's model, and the tables that they refer to. */
export async function readDocument(parts, archivePaths, reportProgress) {
  const sharedEntries = createSharedEntries(parts, archivePaths);
  const sharedLength = sumBy(Object.values(sharedEntries), 'length');
  const chunks = splitDocumentXml(
    parts.document.xml,
    Math.max(MIN_CHUNK_LENGTH, CHUNK_TO_SHARED_RATIO * sharedLength),
  );

  const tables = {
    textTable: new TextTable(),
    propertyTable: new PropertyTable(),
    paragraphTable: new ParagraphTable(),
  };
  const models = [];
  for (const chunkXml of chunks) {
    await reportProgress(models.length / chunks.length);
    const model = await readDocumentModel({
      ...sharedEntries,
      ...(models.length === 0 && createNoteEntries(parts, tables)),
      'word/document.xml': simplifyXml(chunkXml, tables),
    });
    models.push(model);
  }
  const {textTable, propertyTable, paragraphTable} = tables;
  const restoreNote = memoize(
    note => note && paragraphTable.restoreParagraphs(note.body),
  );
  return {
    blocks: paragraphTable.restoreParagraphs(
      models.flatMap(model => model.children),
    ),
    getNoteBlocks: reference => restoreNote(models[0].notes.resolve(reference)),
    textTable,
    propertyTable,
  };
}
