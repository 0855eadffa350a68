import {decodeUtf8, encodeUtf8} from '../../../utils/bytes';
import {visitBlocks} from '../visit_blocks';
import {addImageEntries} from '../zip/add_image_entries';
import {createZipWriter} from '../zip/zip_writer';
import {createParts} from './create_parts';
import {NUMBERING_PART, createNumbering} from './numbering';
import {createRelationships} from './relationships';
import {renderBlock} from './render_block';

const CONTENT_TYPES_PART = '[Content_Types].xml';
const DOCUMENT_PART = 'word/document.xml';
const RELATIONSHIPS_PART = 'word/_rels/document.xml.rels';

/** docx declares the other image types. */
const WEBP_CONTENT_TYPE =
  '<Default ContentType="image/webp" Extension="webp"/>';

function appendToRootElement(partBytes, childrenXml) {
  const xml = decodeUtf8(partBytes);
  const endTagIndex = xml.lastIndexOf('</');
  return xml.slice(0, endTagIndex) + childrenXml + xml.slice(endTagIndex);
}

async function writeDocumentPart(entry, emptyDocumentXml, body, context) {
  const bodyEndIndex = emptyDocumentXml.indexOf('<w:sectPr');
  await entry.writeText(emptyDocumentXml.slice(0, bodyEndIndex));
  for (const section of context.manuscript.sections) {
    await visitBlocks(section, context, block =>
      entry.writeText(renderBlock(block, body)),
    );
  }
  await entry.writeText(emptyDocumentXml.slice(bodyEndIndex));
}

/**
 * docx packs a file in one synchronous call, which takes seconds for a novel or
 * a few photos. So it builds the file without a body, and whatever grows with
 * the manuscript is streamed into that file's parts.
 */
export async function writeDocx(output, context) {
  const {parts, fontTails} = createParts(context);
  const {
    [CONTENT_TYPES_PART]: contentTypesBytes,
    [DOCUMENT_PART]: documentBytes,
    ...otherParts
  } = parts;
  const relationships = createRelationships();
  const numbering = createNumbering();
  const body = {relationships, numbering, pageLayout: context.pageLayout};
  const zip = createZipWriter(output, context);

  await zip.addTextEntry(
    CONTENT_TYPES_PART,
    appendToRootElement(contentTypesBytes, WEBP_CONTENT_TYPE),
  );
  await zip.addEntry(DOCUMENT_PART, entry =>
    writeDocumentPart(entry, decodeUtf8(documentBytes), body, context),
  );
  otherParts[NUMBERING_PART] = encodeUtf8(numbering.renderPart());
  otherParts[RELATIONSHIPS_PART] = encodeUtf8(
    appendToRootElement(
      parts[RELATIONSHIPS_PART],
      relationships.renderElements(),
    ),
  );
  for (const [name, bytes] of Object.entries(otherParts)) {
    await zip.addEntry(name, async entry => {
      await entry.writeBytes(bytes);
      await entry.writeBase64(fontTails.get(name) ?? '');
    });
  }
  await addImageEntries(zip, 'word/media', context);
  await zip.closeArchive();
}
