import fc from 'fast-check';
import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {getPlainText} from '../../../src/formats/html/plain_text';
import {splitBlocks} from '../../../src/formats/html/split_blocks';
import {
  documentArbitrary,
  editorBlockArbitrary,
  malformedHtmlArbitrary,
} from '../../support/html_arbitraries';
import {listWords} from '../../support/list_words';

const RUN_OPTIONS = {numRuns: 300};

const anyHtml = fc.oneof(
  documentArbitrary.map(({html}) => html),
  malformedHtmlArbitrary,
  editorBlockArbitrary,
);

it('is idempotent', () => {
  const property = fc.property(anyHtml, html => {
    const canonicalHtml = normalizeHtml(html);

    expect(normalizeHtml(canonicalHtml)).toBe(canonicalHtml);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('never drops, joins or reorders words', () => {
  const property = fc.property(documentArbitrary, ({html, text}) => {
    const plainText = getPlainText(normalizeHtml(html));

    expect(listWords(plainText)).toEqual(listWords(text));
  });
  fc.assert(property, RUN_OPTIONS);
});

it("gives the same result for the editor's blocks one by one as for the whole", () => {
  const property = fc.property(fc.array(editorBlockArbitrary), blocks => {
    const joinedHtml = blocks.map(normalizeHtml).join('');

    expect(joinedHtml).toBe(normalizeHtml(blocks.join('')));
  });
  fc.assert(property);
});

it('returns blocks that are each canonical', () => {
  const property = fc.property(anyHtml, html => {
    const canonicalHtml = normalizeHtml(html);
    const blocks = splitBlocks(canonicalHtml);

    expect(blocks.map(normalizeHtml).join('')).toBe(canonicalHtml);
  });
  fc.assert(property, RUN_OPTIONS);
});
