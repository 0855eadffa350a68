import {listImages} from '../../../src/formats/html/body_images';
import {extractDataImages} from '../../../src/formats/html/data_images';
import {ImageCollector} from '../../../src/formats/html/image_collector';
import {decodeBase64} from '../../../src/utils/bytes';
import {MAX_IMAGE_BYTES} from '../../../src/utils/limits';
import {
  createExifImageFile,
  IMAGE_FILES,
  PORTRAIT_TIFF_HEX,
} from '../../support/export_fixtures';

const {dataBase64} = IMAGE_FILES.png;
const PNG_URL = `data:image/png;base64,${dataBase64}`;

it('replaces a data URL by the id of an image to store', async () => {
  const {html, images} = await extractDataImages(`<img src="${PNG_URL}">`);

  expect(images).toEqual([
    {
      id: expect.any(String),
      mime: 'image/png',
      dataBase64,
      sizeBytes: 91,
      width: 16,
      height: 12,
    },
  ]);
  expect(listImages(html)).toEqual([
    {mediaId: images[0].id, width: 16, height: 12},
  ]);
});

it.each([
  ['a wrong type', PNG_URL.replace('png', 'jpeg')],
  ['line breaks', PNG_URL.replace('AAAA', 'AA\r\n AA')],
  ['percent escapes', PNG_URL.replace('==', '%3D%3D')],
  ['no padding', PNG_URL.replace('==', '')],
])('reads a data URL with %s', async (description, url) => {
  const {images} = await extractDataImages(`<img src="${url}">`);

  expect(images).toMatchObject([{mime: 'image/png', dataBase64}]);
});

it.each([
  ['', {width: 12, height: 16}],
  ['width="30" height="40"', {width: 30, height: 40}],
  ['width="40" height="30"', {width: 30, height: 40}],
])(
  'sizes an Exif-rotated photo with %j upright',
  async (attributes, expectedSize) => {
    const file = createExifImageFile(PORTRAIT_TIFF_HEX);

    const {images} = await extractDataImages(
      `<img src="data:image/jpeg;base64,${file.dataBase64}" ${attributes}>`,
    );

    expect(images).toMatchObject([expectedSize]);
  },
);

it('derives the height from a stated width', async () => {
  const {images} = await extractDataImages(`<img src="${PNG_URL}" width="32">`);

  expect(images).toMatchObject([{width: 32, height: 24}]);
});

it.each([
  'data:image/png;base64,!',
  'data:image/svg+xml,<svg/>',
  'file:///a.png',
])('counts %s as omitted', async src => {
  expect(await extractDataImages(`a<img src="${src}">`)).toEqual({
    html: '<p>a</p>',
    images: [],
    omittedImageCount: 1,
  });
});

it('stores neither media images nor the images of emoji and checkboxes', async () => {
  const rawHtml = `<img src="${PNG_URL}" aria-roledescription="checkbox"><img src="${PNG_URL}" alt="😀"><img src="media:a">`;

  expect(await extractDataImages(rawHtml)).toEqual({
    html: '<ul><li data-checked="false">😀<img src="media:a" /></li></ul>',
    images: [],
    omittedImageCount: 0,
  });
});

it('keeps the lists and quotes of a long text whole', async () => {
  const items = '<li>The mill cannot grind</li>'.repeat(500);
  const expectedHtml = `<ol>${items}</ol><p>a</p><blockquote><ol>${items}</ol><p>b</p></blockquote>`;

  const {html} = await extractDataImages(expectedHtml);

  expect(html).toBe(expectedHtml);
});

it('omits an image above the size limit', () => {
  const bytes = new Uint8Array(MAX_IMAGE_BYTES + 1);
  bytes.set(decodeBase64(dataBase64));

  expect(new ImageCollector().addImage({}, bytes)).toBeNull();
});
