import {decodeUtf8} from '../../../src/utils/bytes';
import {FORMATTED_BOOK} from '../../support/export_fixtures';
import {createStoreWithFont, exportInput} from '../../support/export_helpers';
import {
  listAttributes,
  listZipEntries,
  readMarkup,
  readZipText,
} from '../../support/export_readers';

function listPackageAttributes({bytes}, tagName) {
  return listAttributes(readZipText(bytes, 'EPUB/package.opf'), tagName);
}

describe('a book with every format', () => {
  let file;

  beforeAll(async () => {
    file = await exportInput(
      FORMATTED_BOOK,
      'epub',
      await createStoreWithFont('Lora'),
    );
  });

  it('starts with the uncompressed mimetype entry', () => {
    expect(decodeUtf8(file.bytes.subarray(30, 58))).toBe(
      'mimetypeapplication/epub+zip',
    );
  });

  it('lists every resource in the manifest', () => {
    const paths = listPackageAttributes(file, 'item').map(
      ({href}) => `EPUB/${href}`,
    );

    expect(listZipEntries(file.bytes).sort()).toEqual(
      [
        'mimetype',
        'META-INF/container.xml',
        'EPUB/package.opf',
        ...paths,
      ].sort(),
    );
  });

  it('links to each chapter and titled page from the navigation document', () => {
    const xhtml = readZipText(file.bytes, 'EPUB/nav.xhtml');

    expect(listAttributes(xhtml, 'a').map(({href}) => href)).toEqual([
      'section-1.xhtml',
      'section-2.xhtml',
      'section-3.xhtml',
      'section-3.xhtml#page-1',
      'section-3.xhtml#page-2',
    ]);
  });

  it('gives only a WebP image a fallback', () => {
    const items = listPackageAttributes(file, 'item');

    expect(items.filter(item => item.fallback)).toMatchObject([
      {'media-type': 'image/webp'},
    ]);
  });

  it('refers to each embedded face from the style sheet', () => {
    const css = readZipText(file.bytes, 'EPUB/style.css');

    expect(css.match(/fonts\/\w+\.ttf/g).map(path => `EPUB/${path}`)).toEqual(
      listZipEntries(file.bytes).filter(name => name.endsWith('.ttf')),
    );
  });
});

it.each([
  ['שלום abc!', 'rtl'],
  ['abc שלום!', 'ltr'],
])('turns the pages of %s in the direction %s', async (html, direction) => {
  const file = await exportInput({html}, 'epub');

  expect(listPackageAttributes(file, 'spine')).toEqual([
    {'page-progression-direction': direction},
  ]);
});

it("indents only a book's paragraphs that continue prose", async () => {
  const html = '<p>a</p><p>b</p><p style="text-align:center">*</p><p>c</p>';
  const book = {title: 'Book', chapters: [{pages: [{html}]}]};

  const xhtml = readMarkup(await exportInput(book, 'epub'));

  expect(
    listAttributes(xhtml, 'p').map(attributes => attributes.class),
  ).toEqual([undefined, 'indented', 'center', undefined]);
});
