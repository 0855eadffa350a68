import times from 'lodash/times';
import {splitDocumentXml} from '../../../src/formats/import/docx/split_document_xml';
import {
  DamagedFileError,
  EmptyFileError,
  EncryptedFileError,
  LegacyWordFileError,
  UnpackedSizeError,
} from '../../../src/formats/import/errors';
import {MAX_UNPACKED_BYTES} from '../../../src/formats/import/limits';
import {decodeBase64} from '../../../src/utils/bytes';
import {
  createDocx,
  createParagraphXml,
  createPartXml,
  createRunXml,
} from '../../support/docx_builder';
import {IMAGE_FILES} from '../../support/export_fixtures';
import {readDocxBody, readFileAsHtml} from '../../support/read_file_as_html';

const [RUN_A, RUN_B] = [createRunXml('a'), createRunXml('b')];
const TEXT_BOX_XML = `<w:txbxContent>${createParagraphXml(
  'b',
)}</w:txbxContent>`;

describe('text', () => {
  it.each([
    [
      'escaped characters',
      createRunXml(' &lt;b&gt; {0} &amp;amp; &#x4e2d;'),
      '<p> &lt;b&gt; {0} &amp;amp; 中</p>',
    ],
    [
      'adjacent runs',
      RUN_A + RUN_B + createRunXml('c', '<w:dstrike/>') + RUN_A,
      '<p>ab<s>c</s>a</p>',
    ],
    [
      'a simple field',
      `<w:fldSimple w:instr="REF x">${RUN_A}</w:fldSimple>`,
      '<p>a</p>',
    ],
    ['a direction override', `<w:dir w:val="rtl">${RUN_A}</w:dir>`, '<p>a</p>'],
    [
      'the base of a phonetic guide',
      `<w:r><w:ruby><w:rt>${RUN_B}</w:rt><w:rubyBase>${RUN_A}</w:rubyBase></w:ruby></w:r>`,
      '<p>a</p>',
    ],
    ['a tracked insertion', `<w:ins>${RUN_A}</w:ins>`, '<p>a</p>'],
    [
      'a carriage return',
      `${RUN_A}<w:r><w:cr/></w:r>${RUN_B}`,
      '<p>a<br />b</p>',
    ],
    [
      'a page break',
      `${RUN_A}<w:r><w:br w:type="page"/></w:r>${RUN_B}`,
      '<p>a</p><p>b</p>',
    ],
    [
      'a text box in an oval',
      `<w:r><w:pict><v:oval>${TEXT_BOX_XML}</v:oval></w:pict></w:r>${RUN_A}`,
      '<p>a</p><p>b</p>',
    ],
    [
      'a text box with a fallback',
      `${RUN_A}<w:r><mc:AlternateContent><mc:Choice>${TEXT_BOX_XML}</mc:Choice>
        <mc:Fallback>${TEXT_BOX_XML}</mc:Fallback></mc:AlternateContent></w:r>`,
      '<p>a</p><p>b</p>',
    ],
  ])('keeps %s', async (description, contentXml, expectedHtml) => {
    const {html} = await readDocxBody(`<w:p>${contentXml}</w:p>`);

    expect(html).toBe(expectedHtml);
  });

  it('keeps a table row as one paragraph', async () => {
    const {html} =
      await readDocxBody(`<w:tbl><w:tblPr><w:tblStyle w:val="Grid"/></w:tblPr><w:tr>
      <w:tc><w:p>${RUN_A}</w:p></w:tc><w:tc><w:p>${RUN_B}</w:p></w:tc></w:tr></w:tbl>`);

    expect(html).toBe('<p>a\tb</p>');
  });

  it('puts a footnote before the next heading', async () => {
    const footnotesXml = createPartXml(
      'footnotes',
      `<w:footnote w:id="7"><w:p>${RUN_B}</w:p></w:footnote>`,
    );
    const bodyXml =
      `<w:p>${RUN_A}<w:r><w:footnoteReference w:id="7"/></w:r></w:p>` +
      createParagraphXml('c', 'Heading1');

    const {html} = await readDocxBody(bodyXml, {
      entries: {'word/footnotes.xml': footnotesXml},
    });

    expect(html).toBe('<p>a<sup>[1]</sup></p><p>[1] b</p><p><b>c</b></p>');
  });
});

describe('joined paragraphs', () => {
  const DELETED_MARK_XML = '<w:rPr><w:del w:id="1"/></w:rPr>';

  it.each([
    ['a drop cap', '<w:framePr w:dropCap="drop"/>'],
    ['a paragraph whose end was deleted', DELETED_MARK_XML],
  ])('joins %s to the next paragraph', async (description, propertiesXml) => {
    const {html} = await readDocxBody(
      `<w:p><w:pPr>${propertiesXml}</w:pPr>${RUN_A}</w:p><w:p>${RUN_B}</w:p>`,
    );

    expect(html).toBe('<p>ab</p>');
  });

  it('keeps a last paragraph whose end was deleted', async () => {
    const {html} = await readDocxBody(
      `<w:p><w:pPr>${DELETED_MARK_XML}</w:pPr>${RUN_A}</w:p>`,
    );

    expect(html).toBe('<p>a</p>');
  });
});

describe('long documents', () => {
  it('keeps the paragraphs of all chunks in order', async () => {
    const texts = times(300, index => `${index} ${'word '.repeat(200)}`);

    const {html} = await readDocxBody(
      texts.map(text => createParagraphXml(text)).join(''),
    );

    expect(html).toBe(texts.map(text => `<p>${text}</p>`).join(''));
  });

  it('cuts only between top-level blocks', () => {
    const blocks = [
      '<w:tbl><w:p/><w:p></w:p></w:tbl>',
      '<w:p><w:del w:id="1"/></w:p>',
      '<w:sectPr/>',
    ];

    const chunks = splitDocumentXml(`<w:body>${blocks.join('')}</w:body>`, 1);

    expect(chunks).toEqual(blocks.map(xml => `<w:body>${xml}</w:body>`));
  });
});

describe('images and omissions', () => {
  const imageXml = `<w:p>${RUN_A}<w:r><w:pict><v:imagedata r:id="image"/></w:pict></w:r></w:p>`;
  const targetsByType = {image: 'media/a.png'};

  it('keeps an embedded image', async () => {
    const {dataBase64} = IMAGE_FILES.png;
    const entries = {'word/media/a.png': decodeBase64(dataBase64)};

    const {images} = await readDocxBody(imageXml, {targetsByType, entries});

    expect(images).toMatchObject([{dataBase64}]);
  });

  it.each([
    ['an unsupported', {'word/media/a.png': 'EMF'}],
    ['a missing', {}],
  ])('reports %s image', async (description, entries) => {
    const {omissions} = await readDocxBody(imageXml, {targetsByType, entries});

    expect(omissions).toEqual({images: 1});
  });

  it.each([
    ['comments', '<w:commentReference w:id="1"/>'],
    ['trackedDeletions', '<w:del><w:r><w:delText>b</w:delText></w:r></w:del>'],
    ['equations', '<m:oMathPara><m:oMath/></m:oMathPara>'],
    [
      'charts',
      '<a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/chart"/>',
    ],
    ['embeddedFiles', '<w:altChunk/>'],
  ])('reports %s', async (kind, xml) => {
    const {omissions} = await readDocxBody(`<w:p>${RUN_A}${xml}</w:p>`);

    expect(omissions).toEqual({[kind]: 1});
  });

  it.each([
    ['Austen', {headersAndFooters: 1}],
    ['12', {}],
  ])('reports the page header %j as %j', async (text, expectedOmissions) => {
    const {omissions} = await readDocxBody(createParagraphXml('a'), {
      targetsByType: {header: 'header1.xml'},
      entries: {
        'word/header1.xml': createPartXml('hdr', createParagraphXml(text)),
      },
    });

    expect(omissions).toEqual(expectedOmissions);
  });
});

describe('unreadable files', () => {
  const validBytes = createDocx(createParagraphXml('a'));

  function createCompoundFile(streamName) {
    const bytes = Buffer.alloc(1024);
    bytes.write('d0cf11e0a1b11ae1', 'hex');
    bytes.write(streamName, 640, 'utf16le');
    return bytes;
  }

  it.each([
    ['a truncated file', validBytes.subarray(0, -30), DamagedFileError],
    ['a text file', 'Only text', DamagedFileError],
    ['malformed XML', createDocx('<w:p><w:r a=></w:p>'), DamagedFileError],
    [
      'a package without a document',
      createDocx('', {entries: {'word/document.xml': ''}}),
      DamagedFileError,
    ],
    [
      'an encrypted file',
      createCompoundFile('EncryptedPackage'),
      EncryptedFileError,
    ],
    [
      'a renamed .doc file',
      createCompoundFile('WordDocument'),
      LegacyWordFileError,
    ],
    ['a document without text', createDocx('<w:p/>'), EmptyFileError],
  ])('rejects %s', async (description, content, expectedError) => {
    await expect(readFileAsHtml('a.docx', content)).rejects.toThrow(
      expectedError,
    );
  });

  it('rejects entries that declare more than the unpacked limit', async () => {
    const storedEntry = [new Uint8Array(1), {level: 0}];
    const bytes = Buffer.from(
      createDocx('', {entries: {'word/media/a': storedEntry}}),
    );
    const unpackedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(MAX_UNPACKED_BYTES, unpackedSizeOffset);

    await expect(readFileAsHtml('a.docx', bytes)).rejects.toThrow(
      UnpackedSizeError,
    );
  });
});
