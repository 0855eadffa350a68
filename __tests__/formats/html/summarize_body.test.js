import {summarizeBody} from '../../../src/formats/html/summarize_body';

it('returns the preview, counts and distinct media ids', () => {
  const image = '<img src="media:a" />';

  expect(summarizeBody(`<p> one${image}</p><p>two${image}</p>`)).toEqual({
    previewText: 'one two',
    wordCount: 2,
    characterCount: 7,
    mediaIds: ['a'],
  });
});

it.each([
  [100, '😀'.repeat(100)],
  [101, `${'😀'.repeat(99)}…`],
])('previews %i characters in at most 100', (characterCount, expectedText) => {
  const {previewText} = summarizeBody(`<p>${'😀'.repeat(characterCount)}</p>`);

  expect(previewText).toBe(expectedText);
});
