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

it('limits the preview to 100 characters', () => {
  const {previewText} = summarizeBody(`<p>${'😀'.repeat(101)}</p>`);

  expect(previewText).toBe('😀'.repeat(100));
});
