import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {getUtf8ByteLength} from '../utils/bytes';
import {FileTooLargeError, TimeoutError} from '../utils/errors';
import {MEGABYTE} from '../utils/limits';
import {createTaskQueue} from '../utils/task_queue';
import {assertFileWritten} from './assert_file_written';
import {detectFullDisk} from './detect_full_disk';

/** iOS has no timeout and never settles after a load failure. */
const TIMEOUT_MS = 120000;

/** Android's WebView drops a document above 20 MiB as base64, or 15 MiB as text. */
const MAX_ANDROID_HTML_MEGABYTES = 14;

/**
 * The Android module logs its options, and logcat keeps 4 KB of an entry.
 * HTML ignores leading white space, which keeps the user's text out of the log.
 */
const LOG_PADDING = ' '.repeat(4096);

// The library renders one document at a time and loses a concurrent request.
const enqueueTask = createTaskQueue();

function assertLoadable(html) {
  if (
    Platform.OS === 'android' &&
    getUtf8ByteLength(html) > MAX_ANDROID_HTML_MEGABYTES * MEGABYTE
  ) {
    throw new FileTooLargeError(
      `html exceeds ${MAX_ANDROID_HTML_MEGABYTES} MiB`,
      {details: {limitMegabytes: MAX_ANDROID_HTML_MEGABYTES}},
    );
  }
}

function createNativeOptions({html, pageWidth, pageHeight, margin}) {
  // Android reads both dimensions as integers.
  const size = {width: Math.round(pageWidth), height: Math.round(pageHeight)};
  if (Platform.OS === 'android') {
    const marginStyle = `<style>@page {margin: ${margin}pt}</style>`;
    return {...size, html: LOG_PADDING + html + marginStyle};
  }
  return {
    ...size,
    html,
    padding: margin,
    // The default page colour is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

async function generateWithTimeout(nativeOptions) {
  let timerId;
  const timeoutPromise = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new TimeoutError(`generatePDF exceeded ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([generatePDF(nativeOptions), timeoutPromise]);
  } catch (error) {
    if (error.code === 'PDF_CONVERSION_TIMEOUT') {
      throw new TimeoutError("generatePDF exceeded Android's 30 s limit", {
        cause: error,
      });
    }
    throw error;
  } finally {
    clearTimeout(timerId);
  }
}

async function generatePdfFile(options) {
  const {filePath} = await generateWithTimeout(createNativeOptions(options));
  await assertFileWritten(filePath);
  return filePath;
}

export const pdfRenderer = {
  /** Takes lengths in points. Resolves with the path of a temporary file. */
  async renderPdf(options) {
    assertLoadable(options.html);
    return enqueueTask(() => detectFullDisk(() => generatePdfFile(options)));
  },
};
