import {decodeBase64} from '../../../src/utils/bytes';
import {
  createParagraphXml,
  createPartXml,
  createRunXml,
} from '../../support/docx_builder';
import {IMAGE_FILES} from '../../support/export_fixtures';
import {readDocxBody} from '../../support/read_file_as_html';

const RUN_A = createRunXml('a');

describe('styles', () => {
  it('applies inherited formats, also if the styles form a cycle', async () => {
    const stylesXml = `
      <w:style w:styleId="A"><w:basedOn w:val="B"/><w:rPr><w:i/><w:b w:val="0"/></w:rPr></w:style>
      <w:style w:styleId="B"><w:basedOn w:val="A"/><w:pPr><w:jc w:val="center"/></w:pPr><w:rPr><w:b/></w:rPr></w:style>`;

    const {html} = await readDocxBody(createParagraphXml('a', 'A'), {
      stylesXml,
    });

    expect(html).toBe('<p style="text-align:center"><i>a</i></p>');
  });

  it('applies the default style to a paragraph without one', async () => {
    const stylesXml =
      '<w:style w:type="paragraph" w:default="1" w:styleId="A"><w:pPr><w:jc w:val="both"/></w:pPr></w:style>';

    const {html} = await readDocxBody(`<w:p>${RUN_A}</w:p>`, {stylesXml});

    expect(html).toBe('<p style="text-align:justify">a</p>');
  });

  it.each([
    ['a direct format', '<w:i w:val="0"/>'],
    ['an italic character style', '<w:rStyle w:val="A"/>'],
  ])("lets %s undo a paragraph's italics", async (description, xml) => {
    const stylesXml = '<w:style w:styleId="A"><w:rPr><w:i/></w:rPr></w:style>';
    const runsXml = RUN_A + createRunXml('b', xml);

    const {html} = await readDocxBody(
      `<w:p><w:pPr><w:pStyle w:val="A"/></w:pPr>${runsXml}</w:p>`,
      {stylesXml},
    );

    expect(html).toBe('<p><i>a</i>b</p>');
  });

  it.each([
    ['name', '<w:name w:val="heading 1"/>'],
    ['outline level', '<w:pPr><w:outlineLvl w:val="0"/></w:pPr>'],
    ['base style', '<w:basedOn w:val="Heading1"/>'],
  ])('recognizes a heading style by its %s', async (description, xml) => {
    const stylesXml = `<w:style w:styleId="A">${xml}</w:style>`;

    const {paragraphs} = await readDocxBody(createParagraphXml('a', 'A'), {
      stylesXml,
    });

    expect(paragraphs).toMatchObject([{headingLevel: 2}]);
  });
});

describe('direct formats', () => {
  it.each([
    [
      'the newer format of a tracked change',
      createRunXml(
        'a',
        '<w:b/><w:rPrChange w:id="1"><w:rPr><w:i/></w:rPr></w:rPrChange>',
      ),
      '<p><b>a</b></p>',
    ],
    [
      'an underline colour as no underline',
      createRunXml('a', '<w:u w:color="000000"/>'),
      '<p>a</p>',
    ],
    [
      'the start of a right-to-left paragraph as its right edge',
      `<w:pPr><w:bidi/><w:jc w:val="left"/></w:pPr>${RUN_A}`,
      '<p style="text-align:right">a</p>',
    ],
    [
      'the end of a right-to-left paragraph as its left edge',
      `<w:pPr><w:bidi/><w:jc w:val="end"/></w:pPr>${createRunXml('א')}`,
      '<p style="text-align:left">א</p>',
    ],
    [
      'a link field with a fragment and a tooltip',
      `<w:fldSimple w:instr="HYPERLINK &quot;https://a.example/&quot; \\l &quot;b&quot; \\o &quot;c&quot;">${RUN_A}</w:fldSimple>`,
      '<p><a href="https://a.example/#b">a</a></p>',
    ],
    [
      'only a leading checkbox as a task',
      createRunXml('☒ yes ☐ no'),
      '<ul><li data-checked="true">yes ☐ no</li></ul>',
    ],
  ])('reads %s', async (description, contentXml, expectedHtml) => {
    const {html} = await readDocxBody(`<w:p>${contentXml}</w:p>`);

    expect(html).toBe(expectedHtml);
  });

  it('reads a document with another namespace prefix', async () => {
    const documentXml = createPartXml(
      'document',
      `<w:body><w:p>${createRunXml('a', '<w:i/>')}</w:p></w:body>`,
    ).replace(/\bw\b/g, 'ns0');

    const {html} = await readDocxBody('', {
      entries: {'word/document.xml': documentXml},
    });

    expect(html).toBe('<p><i>a</i></p>');
  });

  it('keeps the display size and description of an image', async () => {
    const drawingXml = `<wp:inline><wp:extent cx="762000" cy="571500"/><wp:docPr id="1" descr="A &amp; B"/>
      <a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="image"/>
      </pic:blipFill></pic:pic></a:graphicData></a:graphic></wp:inline>`;

    const {html} = await readDocxBody(
      `<w:p><w:r><w:drawing>${drawingXml}</w:drawing></w:r></w:p>`,
      {
        targetsByType: {image: 'a.png'},
        entries: {'word/a.png': decodeBase64(IMAGE_FILES.png.dataBase64)},
      },
    );

    expect(html).toContain('width="80" height="60" alt="A &amp; B"');
  });
});

describe('numbering', () => {
  const createDefinitionXml = (id, format, text, extraXml = '') =>
    `<w:abstractNum w:abstractNumId="${id}">${extraXml}<w:lvl w:ilvl="0">
      <w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl></w:abstractNum>
    <w:num w:numId="${id}"><w:abstractNumId w:val="${id}"/></w:num>`;
  const numberingXml = [
    createDefinitionXml('number', 'decimal', '%1.'),
    createDefinitionXml('task', 'bullet', '☒'),
    createDefinitionXml('blank', 'bullet', ' '),
    createDefinitionXml('chapter', 'decimal', 'Chapter %1'),
    createDefinitionXml('bullet', 'bullet', '•', '<w:styleLink w:val="L"/>'),
    createDefinitionXml('link', '', '', '<w:numStyleLink w:val="L"/>'),
    `<w:num w:numId="restart"><w:abstractNumId w:val="number"/>
      <w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`,
  ].join('');
  const entries = {
    'word/numbering.xml': createPartXml('numbering', numberingXml),
  };
  const createPropertiesXml = numId =>
    `<w:pPr><w:numPr><w:numId w:val="${numId}"/></w:numPr></w:pPr>`;

  it.each([
    [
      ['number', 'restart', 'number'],
      '<ol><li>a</li></ol><ol><li>a</li><li>a</li></ol>',
    ],
    [['task'], '<ul><li data-checked="true">a</li></ul>'],
    [['link'], '<ul><li>a</li></ul>'],
    [['blank', '0'], '<p>a</p><p>a</p>'],
  ])('reads paragraphs of the lists %j', async (numIds, expectedHtml) => {
    const bodyXml = numIds
      .map(numId => `<w:p>${createPropertiesXml(numId)}${RUN_A}</w:p>`)
      .join('');

    const {html} = await readDocxBody(bodyXml, {entries});

    expect(html).toBe(expectedHtml);
  });

  it('writes out the automatic label of a heading', async () => {
    const stylesXml = `<w:style w:styleId="Heading1">${createPropertiesXml(
      'chapter',
    )}</w:style>`;
    const bodyXml =
      createParagraphXml('', 'Heading1') +
      createParagraphXml('Rain', 'Heading1');

    const {html} = await readDocxBody(bodyXml, {stylesXml, entries});

    expect(html).toBe('<p><b>Chapter 1</b></p><p><b>Chapter 2 Rain</b></p>');
  });
});
