import {parsePastedContent} from '../../../src/stores/media/parse_pasted_content';
import {encodeBase64} from '../../../src/utils/bytes';
import {BodyTooLargeError} from '../../../src/utils/errors';
import {MAX_BODY_BYTES} from '../../../src/utils/limits';
import {PNG_BYTES} from '../../support/editor_builders';

const IMAGE_FILE = {mime: 'image/png', dataBase64: encodeBase64(PNG_BYTES)};

const parseContent = content =>
  parsePastedContent({html: '', text: '', images: [], ...content});

it('keeps markup in plain text as text', () => {
  expect(parseContent({text: '<b>a</b>\nb'}).html).toBe(
    '<p>&lt;b&gt;a&lt;/b&gt;</p><p>b</p>',
  );
});

it('uses the plain text when the HTML displays nothing', () => {
  expect(parseContent({html: '<meta charset="utf-8">', text: 'a'}).html).toBe(
    '<p>a</p>',
  );
});

it('ignores the picture that a word processor adds to copied text', () => {
  const content = parseContent({
    html: '<b>a</b>',
    text: 'a',
    images: [IMAGE_FILE],
  });

  expect(content).toMatchObject({html: '<p><b>a</b></p>', images: []});
});

it('prefers the image file to the HTML that refers to a remote image', () => {
  const html = '<img src="https://example.com/a.png">';

  expect(parseContent({html, images: [IMAGE_FILE]}).images).toHaveLength(1);
});

it('counts an oversized image file as omitted', () => {
  const content = parseContent({images: [{...IMAGE_FILE, dataBase64: null}]});

  expect(content).toEqual({html: '', images: [], omittedImageCount: 1});
});

it('refuses text above the body limit', () => {
  const text = 'a'.repeat(MAX_BODY_BYTES + 1);

  expect(() => parseContent({text})).toThrow(BodyTooLargeError);
});
