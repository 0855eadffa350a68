import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdfRenderer} from '../../src/native/pdf_renderer';
import {
  FileTooLargeError,
  StorageFullError,
  TimeoutError,
} from '../../src/utils/errors';
import {createNativeError, mockDisk, nativeFs} from '../support/native_fs_mock';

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

it("maps the library's own timeout to TimeoutError, also on a full disk", async () => {
  mockDisk({freeSpace: 0});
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

it('refuses 15 MiB of text on Android only', async () => {
  const result = await renderA4Page('a'.repeat(15 * 2 ** 20)).catch(
    error => error,
  );

  expect(result).toEqual(
    Platform.select({ios: PDF_PATH, android: expect.any(FileTooLargeError)}),
  );
});

if (Platform.OS === 'android') {
  describe('a document whose data: URIs exceed 15 MiB', () => {
    const directory = '/app/tmp/pdf_resources';
    const photoBase64 = 'AAAA'.repeat(4 * 2 ** 20);
    const text = '<p>src=&quot;data:image/png;base64,AQID&quot;</p>';
    const html = `<style>url("data:font/ttf;base64,AQID")</style><img src="data:image/jpeg;base64,${photoBase64}">${text}`;

    it('has its fonts and images written to files', async () => {
      await renderA4Page(html);

      expect(nativeFs.writeFile.mock.calls).toEqual([
        [`${directory}/resource-1`, 'AQID', 'base64'],
        [`${directory}/resource-2`, photoBase64, 'base64'],
      ]);
    });

    it('refers to those files and keeps its text', async () => {
      await renderA4Page(html);

      expect(generatePDF.mock.lastCall[0]).toMatchObject({
        baseURL: `file://${directory}/`,
        html: expect.stringContaining(
          `<style>url("resource-1")</style><img src="resource-2">${text}`,
        ),
      });
    });

    it('has those files removed after a failure', async () => {
      mockDisk({sizesByPath: {[directory]: 0}});
      generatePDF.mockRejectedValue(createNativeError('PDF_WRITE_FAILED'));

      await expect(renderA4Page(html)).rejects.toThrow();

      expect(nativeFs.unlink).toHaveBeenCalledWith(directory);
    });
  });
}
