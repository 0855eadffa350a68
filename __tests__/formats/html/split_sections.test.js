import {parseParagraphs} from '../../../src/formats/html/parser/paragraph_parser';
import {serializeParagraphs} from '../../../src/formats/html/serialize_paragraphs';
import {splitSections} from '../../../src/formats/html/split_sections';

const LONG_TEXT = 'a'.repeat(10000);

function getSectionHtmlList(html) {
  return splitSections(parseParagraphs(html)).map(serializeParagraphs);
}

it.each([
  ['paragraphs', `<p>${LONG_TEXT}</p>`],
  ['lists', `<ol><li>${LONG_TEXT}</li></ol>`],
])('splits between two long %s', (_blockName, html) => {
  expect(getSectionHtmlList(html + html)).toEqual([html, html]);
});

it.each([
  ['list', `<ol><li>${LONG_TEXT}</li><li>b</li></ol>`],
  [
    'nested list',
    `<ol><li>a<ul><li>${LONG_TEXT}</li></ul></li><li>b</li></ol>`,
  ],
  ['quote', `<blockquote><p>${LONG_TEXT}</p><p>b</p></blockquote>`],
])('keeps a long %s in one section', (_blockName, html) => {
  expect(getSectionHtmlList(html)).toEqual([html]);
});
