import {createFakeServices} from '../../../dev/createFakeServices';
import {loadImages} from '../../../src/formats/export/load_images';
import {
  IMAGE_FILES,
  PORTRAIT_TIFF_HEX,
  createExifImageFile,
} from '../../support/export_fixtures';

const UPRIGHT = {isMirrored: false, rotationDegrees: 0};

async function loadImage({dataBase64}) {
  const {fileSystem} = createFakeServices();
  const path = `${fileSystem.documentsDirectory}/image`;
  await fileSystem.writeBase64(path, dataBase64);
  const media = {id: 'image', mime: 'image/png', width: 1, height: 1};
  const imagesById = await loadImages([media], {
    fileSystem,
    resolvePath: () => path,
  });
  return imagesById.get(media.id);
}

it('takes the type and size from the file, not from the record', async () => {
  expect(await loadImage(IMAGE_FILES.webp)).toMatchObject({
    mime: 'image/webp',
    width: 16,
    height: 12,
  });
});

it.each([
  ['an empty file', ''],
  ['a file that is not an image', 'AQID'.repeat(5000)],
])('omits %s', async (description, dataBase64) => {
  expect(await loadImage({dataBase64})).toBeUndefined();
});

it('swaps the size of a photo that is stored sideways behind a large thumbnail', async () => {
  const file = createExifImageFile(PORTRAIT_TIFF_HEX + '00'.repeat(60000));

  expect(await loadImage(file)).toMatchObject({width: 12, height: 16});
});

it.each([
  [
    'big-endian metadata',
    PORTRAIT_TIFF_HEX,
    {isMirrored: false, rotationDegrees: 90},
  ],
  [
    'the second entry of little-endian metadata',
    '49492a00 08000000 0200 0001 0300 01000000 10000000 1201 0300 01000000 05000000',
    {isMirrored: true, rotationDegrees: 270},
  ],
  ['metadata without the tag', '4d4d002a 00000008 0000', UPRIGHT],
  ['metadata with an invalid offset', '4d4d002a ffffffff', UPRIGHT],
])('reads the orientation of %s', async (description, tiffHex, expected) => {
  const {orientation} = await loadImage(createExifImageFile(tiffHex));

  expect(orientation).toEqual(expected);
});
