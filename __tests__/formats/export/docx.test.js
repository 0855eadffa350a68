import {Buffer} from 'node:buffer';
import {unzipSync} from 'fflate';
import uniq from 'lodash/uniq';
import {createTestStore} from '../../support/create_test_store';
import {
  FORMATTED_BOOK,
  IMAGE_FILES,
  PORTRAIT_TIFF_HEX,
  createExifImageFile,
} from '../../support/export_fixtures';
import {createStoreWithFont, exportInput} from '../../support/export_helpers';
import {
  listAttributes,
  listZipEntries,
  readMarkup,
  readZipText,
} from '../../support/export_readers';

const EMUS_PER_PIXEL = 9525;

async function exportBody(html, files) {
  return readMarkup(await exportInput({html, files}, 'docx'));
}

function listValues(xml, tagName, attributeName = 'w:val') {
  return listAttributes(xml, tagName).map(
    attributes => attributes[attributeName],
  );
}

function getDrawingSize(xml) {
  const [{cx, cy}] = listAttributes(xml, 'wp:extent');
  return {width: cx / EMUS_PER_PIXEL, height: cy / EMUS_PER_PIXEL};
}

/** Reverses the obfuscation of ECMA-376, 17.8.1. */
function decodeFont(bytes, fontKey) {
  const keyBytes = Buffer.from(fontKey.replace(/\W/g, ''), 'hex').reverse();
  const fontBytes = Buffer.from(bytes);
  for (let index = 0; index < 32; index++) {
    // eslint-disable-next-line no-bitwise
    fontBytes[index] ^= keyBytes[index % keyBytes.length];
  }
  return fontBytes.toString('base64');
}

describe('a book with every format', () => {
  let bytes;
  const readPart = name => readZipText(bytes, `word/${name}.xml`);

  beforeAll(async () => {
    ({bytes} = await exportInput(FORMATTED_BOOK, 'docx'));
  });

  it('uses the Title and Heading styles', () => {
    const styleIds = listValues(readPart('document'), 'w:pStyle');

    expect(styleIds.filter(id => /Title|Heading/.test(id))).toEqual([
      'Title',
      'Heading1',
      'Heading1',
      'Heading2',
      'Heading2',
    ]);
  });

  it('defines every style that it uses', () => {
    const usedIds = ['w:pStyle', 'w:rStyle'].flatMap(tagName =>
      listValues(readPart('document'), tagName),
    );

    expect(listValues(readPart('styles'), 'w:style', 'w:styleId')).toEqual(
      expect.arrayContaining(usedIds),
    );
  });

  it('declares a content type for every part', () => {
    const typesXml = readZipText(bytes, '[Content_Types].xml');
    const extensions = listZipEntries(bytes).map(name =>
      name.split('.').at(-1),
    );

    expect(listValues(typesXml, 'Default', 'Extension')).toEqual(
      expect.arrayContaining(extensions),
    );
  });

  it('contains the target of every internal relationship', () => {
    const xml = readZipText(bytes, 'word/_rels/document.xml.rels');
    const partNames = listAttributes(xml, 'Relationship')
      .filter(({TargetMode}) => TargetMode !== 'External')
      .map(({Target}) => `word/${Target}`);

    expect(listZipEntries(bytes)).toEqual(expect.arrayContaining(partNames));
  });

  it('links to an encoded URL', () => {
    const [linkId] = listValues(readPart('document'), 'w:hyperlink', 'r:id');
    const xml = readZipText(bytes, 'word/_rels/document.xml.rels');

    expect(listAttributes(xml, 'Relationship')).toContainEqual(
      expect.objectContaining({
        Id: linkId,
        Target: 'https://example.com/?a=1&b=%7B2%7D',
      }),
    );
  });

  it('gives each drawing its own id', () => {
    expect(
      uniq(listValues(readPart('document'), 'wp:docPr', 'id')),
    ).toHaveLength(4);
  });

  it('numbers the pages in the footer', () => {
    expect(readPart('footer1')).toContain('>PAGE</w:instrText>');
  });
});

it('orders run properties as the schema requires', async () => {
  const xml = await exportBody(
    '<p><sup><u><s><i><b><code>א</code></b></i></s></u></sup></p>',
  );

  expect(xml).toContain(
    '<w:rPr><w:rStyle w:val="InlineCode"/><w:b/><w:bCs/><w:i/><w:iCs/><w:strike/>' +
      '<w:u w:val="single"/><w:vertAlign w:val="superscript"/><w:rtl/></w:rPr>',
  );
});

it('orders paragraph properties as the schema requires', async () => {
  const xml = await exportBody(
    '<blockquote><ul><li style="text-align:center">א</li></ul></blockquote>',
  );

  expect(xml).toMatch(
    /"Quote"\/><w:numPr>.*<\/w:numPr><w:bidi\/><w:ind [^>]*><w:jc /,
  );
});

it.each([
  ['center', 'a', 'center'],
  ['justify', 'a', 'both'],
  ['right', 'a', 'right'],
  ['right', 'א', 'left'],
  ['left', 'א', 'right'],
])('writes the alignment %s of %s as %s', async (alignment, text, expected) => {
  const xml = await exportBody(
    `<p style="text-align:${alignment}">${text}</p>`,
  );

  expect(listValues(xml, 'w:jc')).toEqual([expected]);
});

it('splits mixed text into runs of one direction', async () => {
  const xml = await exportBody('<p>שלום abc!</p>');

  const rightToLeftTexts = xml.match(/(?<=<w:rtl\/><\/w:rPr><w:t[^>]*>)[^<]+/g);
  expect(rightToLeftTexts).toEqual(['שלום ', '!']);
});

it('restarts the numbering of each list, but not after a nested list', async () => {
  const html =
    '<ol><li>a<ol><li>b</li></ol></li><li>c</li></ol><p>d</p><ol><li>e</li></ol>';

  const file = await exportInput({html}, 'docx');

  const numberingXml = readZipText(file.bytes, 'word/numbering.xml');
  expect(listValues(readMarkup(file), 'w:numId').join()).toBe('1,2,1,3');
  expect(listValues(readMarkup(file), 'w:ilvl').join()).toBe('0,1,0,0');
  expect(listValues(numberingXml, 'w:startOverride').join()).toBe('1,1,1');
});

it('writes a checkbox control for each task', async () => {
  const xml = await exportBody(
    '<ul><li data-checked="true">a</li><li data-checked="false">b</li></ul>',
  );

  expect(listValues(xml, 'w14:checked', 'w14:val')).toEqual(['1', '0']);
});

it('keeps the tabs and lines of a code block', async () => {
  const xml = await exportBody('<pre><code>a\n\tb</code></pre>');

  expect(xml).toMatch(/"CodeBlock".*>a<.*<w:br\/>.*<w:tab\/>.*>b</);
});

it.each([
  ['at its display size', 200, {width: 200, height: 150}],
  ['within the margins', 2000, {width: 624, height: 468}],
])('embeds an image %s', async (description, width, expectedSize) => {
  const xml = await exportBody(
    `<img src="media:png" width="${width}">`,
    IMAGE_FILES,
  );

  expect(getDrawingSize(xml)).toEqual(expectedSize);
});

it('rotates a photo by its Exif orientation', async () => {
  const xml = await exportBody('<img src="media:photo" width="120">', {
    photo: createExifImageFile(PORTRAIT_TIFF_HEX),
  });

  expect(listAttributes(xml, 'a:xfrm')).toEqual([{rot: '5400000', flipH: '0'}]);
  expect(getDrawingSize(xml)).toEqual({width: 160, height: 120});
});

it('uses the font size and line height of the settings', async () => {
  const rootStore = await createTestStore();
  await rootStore.settingsStore.updateSettings({fontSize: 14, lineHeight: 2});

  const {bytes} = await exportInput({}, 'docx', rootStore);

  const stylesXml = readZipText(bytes, 'word/styles.xml');
  expect(listValues(stylesXml, 'w:sz')[0]).toBe('28');
  expect(listValues(stylesXml, 'w:spacing', 'w:line')[0]).toBe('480');
});

it("uses the paper size of the device's region", async () => {
  const rootStore = await createTestStore();
  rootStore.services.deviceLocale.setLocale({regionCode: 'DE'});

  const xml = readMarkup(await exportInput({}, 'docx', rootStore));

  expect(listAttributes(xml, 'w:pgSz')).toMatchObject([
    {'w:w': '11906', 'w:h': '16838'},
  ]);
});

it.each([
  ['Lora', 'italic', 'w:embedItalic'],
  ['Caveat', 'bold', 'w:embedBold'],
  ['Lalezar', 'regular', 'w:embedRegular'],
])('embeds the file of %s %s', async (family, faceName, tagName) => {
  const rootStore = await createStoreWithFont(family);
  const {faces} = await rootStore.fontStore.readActiveFaces();

  const {bytes} = await exportInput({}, 'docx', rootStore);

  const [embedding] = listAttributes(
    readZipText(bytes, 'word/fontTable.xml'),
    tagName,
  );
  const {Target} = listAttributes(
    readZipText(bytes, 'word/_rels/fontTable.xml.rels'),
    'Relationship',
  ).find(({Id}) => Id === embedding['r:id']);
  const partBytes = unzipSync(bytes)[`word/${Target}`];
  expect(decodeFont(partBytes, embedding['w:fontKey'])).toBe(
    faces.find(({face}) => face === faceName).dataBase64,
  );
});
