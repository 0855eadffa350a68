import {
  listImages,
  replaceMediaIds,
} from '../../../src/formats/html/body_images';

const BODY_HTML =
  '<p><img src="media:a" width="4" height="3" />src="media:a"<img src="media:b" /></p>';

it('lists images with their sizes', () => {
  expect(listImages(BODY_HTML)).toEqual([
    {mediaId: 'a', width: 4, height: 3},
    {mediaId: 'b', width: null, height: null},
  ]);
});

it('replaces only the image ids that have a new id', () => {
  const html = replaceMediaIds(BODY_HTML, id => (id === 'a' ? 'c' : null));

  expect(html).toBe(
    '<p><img src="media:c" width="4" height="3" />src="media:a"<img src="media:b" /></p>',
  );
});
