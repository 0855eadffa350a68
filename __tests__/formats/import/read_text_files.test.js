import {
  EmptyFileError,
  NestingTooDeepError,
  TooManyParagraphsError,
  UnsupportedContentError,
  UnsupportedEncodingError,
} from '../../../src/formats/import/errors';
import {MAX_PARAGRAPH_COUNT} from '../../../src/formats/import/limits';
import {IMAGE_FILES} from '../../support/export_fixtures';
import {readFileAsHtml} from '../../support/read_file_as_html';

const TEXT = '# Café\n\n中文 😀\n';

describe.each(['a.txt', 'a.md', 'a.html'])('%s', fileName => {
  it.each([
    ['a UTF-8 BOM', `\ufeff${TEXT}`],
    ['a UTF-16LE BOM', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['a UTF-16BE BOM', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['CR', TEXT.replaceAll('\n', '\r')],
  ])('reads a file with %s like a clean one', async (description, content) => {
    const {html: expectedHtml} = await readFileAsHtml(fileName, TEXT);

    const {html} = await readFileAsHtml(fileName.toUpperCase(), content);

    expect(html).toBe(expectedHtml);
  });

  it.each([
    ['Windows-1252', Buffer.from('Café au lait', 'latin1')],
    ['UTF-16 without a BOM', Buffer.from('text', 'utf16le')],
    ['ISO-2022-JP', '\x1b$B$3$s\x1b(B'],
  ])('rejects %s', async (description, content) => {
    await expect(readFileAsHtml(fileName, content)).rejects.toThrow(
      UnsupportedEncodingError,
    );
  });

  it.each(['', '\ufeff', ' \n\n'])('rejects %j as empty', async content => {
    await expect(readFileAsHtml(fileName, content)).rejects.toThrow(
      EmptyFileError,
    );
  });
});

describe('plain text', () => {
  it('keeps markup as text', async () => {
    const {html} = await readFileAsHtml('a.txt', '\t<b>*a*</b>');

    expect(html).toBe('<p>\t&lt;b&gt;*a*&lt;/b&gt;</p>');
  });

  it('rejects more lines than the limit', async () => {
    const text = 'a\n'.repeat(MAX_PARAGRAPH_COUNT + 1);

    await expect(readFileAsHtml('a.txt', text)).rejects.toThrow(
      TooManyParagraphsError,
    );
  });
});

describe('Markdown', () => {
  it.each([
    ['**a** *b* ~~c~~ <u>d</u>', '<p><b>a</b> <i>b</i> <s>c</s> <u>d</u></p>'],
    [
      '- [x] a\n  - [ ] b\n- \\[x] c',
      '<ul><li data-checked="true">a<ul><li data-checked="false">b</li></ul></li><li>[x] c</li></ul>',
    ],
    ['1. a\n\n   b\n2. c', '<ol><li>a<br />b</li><li>c</li></ol>'],
    ['a\n\n* * *\n\nb', '<p>a</p><p><br /></p><p>b</p>'],
    ['~a~ ~~~b~~~ ~~c ~5 d~~', '<p><s>a</s> ~~~b~~~ <s>c ~5 d</s></p>'],
    ['1~2 or 3~4', '<p>1~2 or 3~4</p>'],
    ['[a](javascript:run())', '<p>a</p>'],
    ['The <title> tag\n\nb', '<p>The &lt;title&gt; tag</p><p>b</p>'],
    ['---\ntags: a\n---\nb', '<pre><code>tags: a</code></pre><p>b</p>'],
    [
      '[a][1]\n\n[1]: https://a.example',
      '<p><a href="https://a.example">a</a></p>',
    ],
    [
      'a[^1]\n\n[^1]: Ibid.\n[^2]: *b*\n    c',
      '<p>a[^1]</p><p>[^1]: Ibid.</p><p>[^2]: <i>b</i> c</p>',
    ],
  ])('reads %j', async (markdown, expectedHtml) => {
    const {html} = await readFileAsHtml('a.md', markdown);

    expect(html).toBe(expectedHtml);
  });

  it.each(['A: B', '"A: B"'])(
    'reads the front matter title %s',
    async value => {
      const manuscript = await readFileAsHtml(
        'a.md',
        `--- \ntitle: ${value} \n--- \nc`,
      );

      expect(manuscript).toMatchObject({title: 'A: B', html: '<p>c</p>'});
    },
  );

  it('keeps an embedded image', async () => {
    const {images} = await readFileAsHtml(
      'a.md',
      `![](data:image/png;base64,${IMAGE_FILES.png.dataBase64})`,
    );

    expect(images).toMatchObject([{mime: 'image/png'}]);
  });

  it('rejects nesting whose text the parser would skip', async () => {
    await expect(
      readFileAsHtml('a.md', `a\n\n${'>'.repeat(10000)} b`),
    ).rejects.toThrow(NestingTooDeepError);
  });
});

describe('HTML', () => {
  it.each(['images/a.png', 'media:other-note'])(
    'reports the image %s as left out',
    async src => {
      const manuscript = await readFileAsHtml(
        'a.html',
        `<img src="${src}" alt="Map">`,
      );

      expect(manuscript).toMatchObject({
        html: '<p>Map</p>',
        omissions: {images: 1},
      });
    },
  );

  it('rejects a file whose only content is left out', async () => {
    await expect(readFileAsHtml('a.html', '<img src="a.png">')).rejects.toThrow(
      UnsupportedContentError,
    );
  });

  it('keeps entities and code points that span two chunks', async () => {
    const expectedHtml = `<p>${'&amp;😀'.repeat(20000)}</p>`;

    const {html} = await readFileAsHtml('a.html', expectedHtml);

    expect(html).toBe(expectedHtml);
  });
});
