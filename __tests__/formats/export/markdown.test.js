import {decodeUtf8} from '../../../src/utils/bytes';
import {IMAGE_FILES} from '../../support/export_fixtures';
import {exportInput} from '../../support/export_helpers';
import {listZipEntries, readZipText} from '../../support/export_readers';

async function exportMarkdown(input) {
  return decodeUtf8((await exportInput(input, 'markdown')).bytes);
}

it.each([
  ['marks', '<b>a</b> <i>b</i> <s>c</s> <code>d</code>', '**a** *b* ~~c~~ `d`'],
  ['marks without a syntax', '<u>a</u><sub>b</sub>', '<u>a</u><sub>b</sub>'],
  ['a mark that delimiters cannot close', '<b>注意：</b>水', '<b>注意：</b>水'],
  ['text that looks like syntax', '# *a* &lt;b&gt;', '\\# \\*a\\* \\<b>'],
  [
    'a link',
    '<a href="https://example.com/">a</a>',
    '[a](https://example.com/)',
  ],
  ['a line break', '<p>a<br>b</p>', 'a<br>b'],
  ['a blank line', '<p>a</p><p><br></p><p>b</p>', 'a\n\n<p><br></p>\n\nb'],
  [
    'an alignment',
    '<p style="text-align:center">a</p>',
    '<div align="center">\n\na\n\n</div>',
  ],
  ['a nested list', '<ol><li>a<ul><li>b</li></ul></li></ol>', '1. a\n   - b'],
  ['adjacent lists', '<ol><li>a</li></ol><ol><li>b</li></ol>', '1. a\n\n1) b'],
  [
    'tasks',
    '<ul><li data-checked="true">a</li><li data-checked="false">b</li></ul>',
    '- [x] a\n- [ ] b',
  ],
  ['a quote', '<blockquote><p>a</p><p>b</p></blockquote>', '> a\n>\n> b'],
  ['code with a fence', '<pre><code>```</code></pre>', '````\n```\n````'],
  ['right-to-left text', 'שלום abc!', 'שלום abc!'],
])('writes %s', async (description, html, expected) => {
  expect(await exportMarkdown({html})).toBe(`# Note\n\n${expected}\n`);
});

it("writes a heading for each level of a book's outline", async () => {
  const pages = [{title: 'Page', html: 'a'}, {html: 'b'}];
  const book = {title: 'Book', chapters: [{title: 'Chapter', pages}]};

  expect(await exportMarkdown(book)).toBe(
    '# Book\n\n## Chapter\n\n### Page\n\na\n\n<!-- page -->\n\nb\n',
  );
});

it('writes a ZIP archive when there are images', async () => {
  const note = {html: '<img src="media:gif" alt="Mill">', files: IMAGE_FILES};

  const {bytes, path} = await exportInput(note, 'markdown');

  expect(path).toMatch(/\/Note\.zip$/);
  expect(listZipEntries(bytes)).toEqual(['Note.md', 'images/image-1.gif']);
  expect(readZipText(bytes, 'Note.md')).toContain(
    '![Mill](images/image-1.gif)',
  );
});
