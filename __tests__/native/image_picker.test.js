import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {imagePicker} from '../../src/native/image_picker';
import {permissions} from '../../src/native/permissions';
import {
  FileUnreadableError,
  PermissionDeniedError,
  StorageFullError,
} from '../../src/utils/errors';
import {mockDisk, nativeFs} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const ASSET = {
  uri: 'file:///app/tmp/a%20b.jpg',
  fileName: 'a b.jpg',
  width: 4,
  height: 3,
};
const ASSET_PATH = '/app/tmp/a b.jpg';

beforeEach(() => {
  jest.restoreAllMocks();
  mockDisk({sizesByPath: {[ASSET_PATH]: 100}});
  request.mockReset().mockResolvedValue('granted');
  launchImageLibrary.mockReset().mockResolvedValue({assets: [ASSET]});
});

describe('pickImage', () => {
  it('returns the name and dimensions of the image', async () => {
    await expect(imagePicker.pickImage()).resolves.toEqual({
      path: expect.stringMatching('^/app/tmp/picked/'),
      fileName: 'a b.jpg',
      width: 4,
      height: 3,
    });
  });

  it('moves the image from its percent-decoded path', async () => {
    const {path} = await imagePicker.pickImage();

    expect(nativeFs.moveFile).toHaveBeenCalledWith(ASSET_PATH, path);
  });

  it('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await expect(imagePicker.pickImage()).resolves.toBeNull();
  });

  it('opens one picker on a double tap', async () => {
    await Promise.all([imagePicker.pickImage(), imagePicker.pickImage()]);

    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  it('throws PermissionDeniedError when photo access is refused', async () => {
    jest.spyOn(permissions, 'requestPhotoAccess').mockResolvedValue(false);

    await expect(imagePicker.pickImage()).rejects.toThrow(
      PermissionDeniedError,
    );
  });

  it.each([
    ['permission', PermissionDeniedError],
    ['others', FileUnreadableError],
  ])('maps errorCode %s to a typed error', async (errorCode, expectedError) => {
    launchImageLibrary.mockResolvedValue({errorCode});

    await expect(imagePicker.pickImage()).rejects.toThrow(expectedError);
  });

  it('rejects an empty file', async () => {
    mockDisk({sizesByPath: {[ASSET_PATH]: 0}});

    await expect(imagePicker.pickImage()).rejects.toThrow(FileUnreadableError);
  });

  it('attributes a missing file to a full disk', async () => {
    mockDisk({freeSpace: 0});

    await expect(imagePicker.pickImage()).rejects.toThrow(StorageFullError);
  });
});

describe('requestPhotoAccess', () => {
  it('requests a permission on iOS only', async () => {
    await permissions.requestPhotoAccess();

    expect(request.mock.calls).toEqual(
      Platform.select({ios: [['ios.permission.PHOTO_LIBRARY']], android: []}),
    );
  });

  it.each([
    ['granted', {ios: true, android: true}],
    ['limited', {ios: true, android: true}],
    ['blocked', {ios: false, android: true}],
    ['unavailable', {ios: false, android: true}],
  ])('maps the status %s to %j', async (status, expected) => {
    request.mockResolvedValue(status);

    await expect(permissions.requestPhotoAccess()).resolves.toBe(
      Platform.select(expected),
    );
  });
});
