import {parsePastedContent} from '../../../src/stores/media/parse_pasted_content';
import {encodeBase64} from '../../../src/utils/bytes';
import {BodyTooLargeError} from '../../../src/utils/errors';
import {MAX_BODY_BYTES} from '../../../src/utils/limits';
import {PNG_BYTES} from '../../support/editor_builders';

const IMAGE_FILE = {mime: 'image/png', dataBase64: encodeBase64(PNG_BYTES)};

const parseContent = content =>
  parsePastedContent({html: '', text: '', images: [], ...content});

it('keeps markup in plain text as text', async () => {
  const content = await parseContent({text: '<b>a</b>\nb'});

  expect(content.html).toBe('<p>&lt;b&gt;a&lt;/b&gt;</p><p>b</p>');
});

it('uses the plain text when the HTML displays nothing', async () => {
  const content = await parseContent({
    html: '<meta charset="utf-8">',
    text: 'a',
  });

  expect(content.html).toBe('<p>a</p>');
});

it('ignores the picture that a word processor adds to copied text', async () => {
  const content = await parseContent({
    html: '<b>a</b>',
    text: 'a',
    images: [IMAGE_FILE],
  });

  expect(content).toMatchObject({html: '<p><b>a</b></p>', images: []});
});

it('prefers the image file to the HTML that refers to a remote image', async () => {
  const html = '<img src="https://example.com/a.png">';

  const content = await parseContent({html, images: [IMAGE_FILE]});

  expect(content.images).toHaveLength(1);
});

it('counts an oversized image file as omitted', async () => {
  const content = await parseContent({
    images: [{...IMAGE_FILE, dataBase64: null}],
  });

  expect(content).toEqual({html: '', images: [], omittedImageCount: 1});
});

it('refuses text above the body limit', async () => {
  const text = 'a'.repeat(MAX_BODY_BYTES + 1);

  await expect(parseContent({text})).rejects.toThrow(BodyTooLargeError);
});
