import {unwrapLines} from '../../../src/formats/import/unwrap_lines';

const LINES = [
  'The river rose in the night, and by morning the lower meadow was gone,',
  'together with the fence, the footbridge and most of the hay that Anna',
  'had stacked there in August. She counted the sacks twice before she',
  'woke her father.',
];
const [WRAPPED, UNWRAPPED] = [LINES.join('\n'), LINES.join(' ')];

it.each([
  ['blank lines', '\n\n'],
  ['an indent', '\n    '],
  ['short lines', '\nChapter 2\nThe Repairs\n'],
  ['list items', '\n- oak\n- '],
])('unwraps paragraphs that are separated by %s', (description, separator) => {
  const repeatParagraph = text =>
    `${text}\n\n`.repeat(3) + text + separator + text;

  expect(unwrapLines(repeatParagraph(WRAPPED))).toBe(
    repeatParagraph(UNWRAPPED),
  );
});

it.each([
  ['verse', 'The mill cannot grind with the water gone\n'.repeat(8)],
  ['one sentence per line', `${LINES[1]}.\n`.repeat(8)],
  ['a list of long items', `- ${LINES[1]}\n`.repeat(8)],
  ['lines of uneven length', `${LINES[1]}\nOak\nNails\n`.repeat(8)],
])('keeps the lines of %s', (description, text) => {
  expect(unwrapLines(text)).toBe(text);
});
