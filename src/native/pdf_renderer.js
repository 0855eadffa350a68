import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {getUtf8ByteLength} from '../utils/bytes';
import {FileTooLargeError, TimeoutError} from '../utils/errors';
import {MEGABYTE} from '../utils/limits';
import {createTaskQueue} from '../utils/task_queue';
import {assertFileWritten} from './assert_file_written';
import {detectFullDisk} from './detect_full_disk';
import {extractDataUris} from './extract_data_uris';
import {fileSystem} from './file_system';
import {convertPathToUri} from './file_uri';

/** iOS has no timeout and never settles after a load failure. */
const TIMEOUT_MS = 120000;

/** Android's WebView drops a document above 20 MiB as base64, or 15 MiB as text. */
const MAX_ANDROID_HTML_MEGABYTES = 14;

/**
 * The Android module logs its options, and logcat keeps 4 KB of an entry.
 * HTML ignores leading white space, which keeps the user's text out of the log.
 */
const LOG_PADDING = ' '.repeat(4096);

const RESOURCE_DIRECTORY = `${fileSystem.temporaryDirectory}/pdf_resources`;

// The library renders one document at a time and loses a concurrent request.
const enqueueTask = createTaskQueue();

async function generateFile(nativeOptions) {
  const {filePath} = await generatePDF(nativeOptions);
  await assertFileWritten(filePath);
  return filePath;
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
    const pathPromise = detectFullDisk(() => generateFile(nativeOptions));
    return await Promise.race([pathPromise, timeoutPromise]);
  } catch (error) {
    // On a nearly full disk, detectFullDisk wraps every error.
    if ((error.cause ?? error).code === 'PDF_CONVERSION_TIMEOUT') {
      throw new TimeoutError("generatePDF exceeded Android's 30 s limit", {
        cause: error,
      });
    }
    throw error;
  } finally {
    clearTimeout(timerId);
  }
}

function isWithinAndroidLimit(html) {
  const maxBytes = MAX_ANDROID_HTML_MEGABYTES * MEGABYTE;
  return html.length <= maxBytes && getUtf8ByteLength(html) <= maxBytes;
}

/** Android's WebView reads files beside a document whose base URL is a file: URL. */
async function generateWithResourceFiles(nativeOptions) {
  await fileSystem.makeDirectory(RESOURCE_DIRECTORY);
  try {
    const html = await extractDataUris(nativeOptions.html, (fileName, base64) =>
      fileSystem.writeBase64(`${RESOURCE_DIRECTORY}/${fileName}`, base64),
    );
    if (!isWithinAndroidLimit(html)) {
      throw new FileTooLargeError(
        `html exceeds ${MAX_ANDROID_HTML_MEGABYTES} MiB without its data: URIs`,
        {details: {limitMegabytes: MAX_ANDROID_HTML_MEGABYTES}},
      );
    }
    const baseURL = convertPathToUri(`${RESOURCE_DIRECTORY}/`);
    return await generateWithTimeout({...nativeOptions, html, baseURL});
  } finally {
    await fileSystem.removePath(RESOURCE_DIRECTORY);
  }
}

function renderOnAndroid({html, margin, ...pageSize}) {
  const marginStyle = `<style>@page {margin: ${margin}pt}</style>`;
  const nativeOptions = {...pageSize, html: LOG_PADDING + html + marginStyle};
  return isWithinAndroidLimit(nativeOptions.html)
    ? generateWithTimeout(nativeOptions)
    : generateWithResourceFiles(nativeOptions);
}

function renderOnIos({margin, ...options}) {
  return generateWithTimeout({
    ...options,
    padding: margin,
    // The default page colour is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
}

export const pdfRenderer = {
  /** Takes lengths in points. Resolves with the path of a temporary file. */
  renderPdf({html, pageWidth, pageHeight, margin}) {
    const render = Platform.OS === 'android' ? renderOnAndroid : renderOnIos;
    // Android reads both dimensions as integers.
    const width = Math.round(pageWidth);
    const height = Math.round(pageHeight);
    return enqueueTask(() => render({html, width, height, margin}));
  },
};
