import {getImageInfo} from '../../src/formats/image_info';
import {decodeBase64, encodeUtf8} from '../../src/utils/bytes';
import {IMAGE_FILES} from '../support/export_fixtures';

it.each(Object.values(IMAGE_FILES))(
  'reads the type and size of $fileName',
  ({mime, dataBase64}) => {
    expect(getImageInfo(decodeBase64(dataBase64))).toEqual({
      mime,
      width: 16,
      height: 12,
    });
  },
);

it.each(Object.values(IMAGE_FILES))(
  'returns null for a truncated $fileName',
  ({dataBase64}) => {
    expect(getImageInfo(decodeBase64(dataBase64).subarray(0, 9))).toBeNull();
  },
);

it('returns null for an unsupported type', () => {
  expect(getImageInfo(encodeUtf8('<svg width="1" height="1"/>'))).toBeNull();
});
