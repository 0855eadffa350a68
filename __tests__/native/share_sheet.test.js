import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {fileViewer} from '../../src/native/file_viewer';
import {shareSheet} from '../../src/native/share_sheet';
import {createNativeError} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  viewDocument: jest.fn(),
}));

const FILE = {path: '/app/tmp/100% é #1.pdf', mime: 'application/pdf'};
const FILE_URI = 'file:///app/tmp/100%25%20%C3%A9%20%231.pdf';

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({success: true});
});

describe('shareFile', () => {
  it('shares a percent-encoded URI', async () => {
    await expect(shareSheet.shareFile(FILE)).resolves.toBe(true);
    expect(Share.open).toHaveBeenCalledWith({
      url: FILE_URI,
      type: FILE.mime,
      failOnCancel: false,
    });
  });

  it('returns false when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});

    await expect(shareSheet.shareFile(FILE)).resolves.toBe(false);
  });

  it('refuses a file outside the temporary directory', async () => {
    const file = {...FILE, path: '/app/Documents/media/1'};

    await expect(shareSheet.shareFile(file)).rejects.toThrow('outside');
  });
});

describe('viewFile', () => {
  it('opens the system viewer', async () => {
    await fileViewer.viewFile(FILE);

    expect(viewDocument).toHaveBeenCalledWith({
      uri: FILE_URI,
      mimeType: FILE.mime,
    });
  });

  it('shares a file that has no viewer', async () => {
    viewDocument.mockRejectedValue(
      createNativeError('UNABLE_TO_OPEN_FILE_TYPE'),
    );

    await fileViewer.viewFile(FILE);

    expect(Share.open).toHaveBeenCalledTimes(1);
  });

  it('rejects with any other error', async () => {
    viewDocument.mockRejectedValue(createNativeError('NULL_PRESENTER', 'nil'));

    await expect(fileViewer.viewFile(FILE)).rejects.toThrow('nil');
  });
});
