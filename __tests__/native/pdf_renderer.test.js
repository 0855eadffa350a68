import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdfRenderer} from '../../src/native/pdf_renderer';
import {
  FileTooLargeError,
  StorageFullError,
  TimeoutError,
} from '../../src/utils/errors';
import {createNativeError, mockDisk} from '../support/native_fs_mock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/native_fs_mock').nativeFs,
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.useFakeTimers();

const PDF_PATH = '/app/tmp/1.pdf';

const renderA4Page = (html = '<p>a</p>') =>
  pdfRenderer.renderPdf({
    html,
    pageWidth: 595.28,
    pageHeight: 841.89,
    margin: 72,
  });

const mockHangingCall = () =>
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

beforeEach(() => {
  mockDisk({sizesByPath: {[PDF_PATH]: 100}});
  generatePDF.mockReset().mockResolvedValue({filePath: PDF_PATH});
});

it('returns the path of the PDF', async () => {
  await expect(renderA4Page()).resolves.toBe(PDF_PATH);
});

it('passes the page setup in the form that the platform reads', async () => {
  await renderA4Page();

  expect(generatePDF).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: {
        html: '<p>a</p>',
        padding: 72,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      },
      android: {
        html: ' '.repeat(4096) + '<p>a</p><style>@page {margin: 72pt}</style>',
      },
    }),
  });
});

it('rejects when the library resolves without a file on a full disk', async () => {
  mockDisk({freeSpace: 0});

  await expect(renderA4Page()).rejects.toThrow(StorageFullError);
});

it("maps the library's own timeout to TimeoutError", async () => {
  generatePDF.mockRejectedValue(createNativeError('PDF_CONVERSION_TIMEOUT'));

  await expect(renderA4Page()).rejects.toThrow(TimeoutError);
});

it('times out when the library never settles', async () => {
  mockHangingCall();
  const errorPromise = renderA4Page().catch(error => error);

  await jest.runAllTimersAsync();

  expect(await errorPromise).toBeInstanceOf(TimeoutError);
});

it('renders one document at a time', async () => {
  mockHangingCall();
  Promise.allSettled([renderA4Page(), renderA4Page()]);

  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(generatePDF).toHaveBeenCalledTimes(2);
});

it('refuses 15 MiB of HTML on Android only', async () => {
  const result = await renderA4Page('a'.repeat(15 * 2 ** 20)).catch(
    error => error,
  );

  expect(result).toEqual(
    Platform.select({ios: PDF_PATH, android: expect.any(FileTooLargeError)}),
  );
});
