import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import {AppError, FileTooLargeError, TimeoutError} from '../../../utils/errors';
import {MEGABYTE} from '../../../utils/limits';
import {createPrintHtml} from './create_print_html';

/** The renderer takes one string, of which a phone holds several copies at once. */
export const MAX_PDF_IMAGE_BYTES = 48 * MEGABYTE;

const POLL_INTERVAL_MS = 100;

/** The renderer reports no progress, so it is estimated to be half done at this time. */
const HALF_PROGRESS_MS = 4000;

export class PdfTooLargeError extends AppError {
  code = 'export.errors.pdfTooLarge';
}

function assertImagesFit(images) {
  const totalBytes = sumBy(images, 'sizeBytes');
  if (totalBytes > MAX_PDF_IMAGE_BYTES) {
    throw new PdfTooLargeError(
      `${totalBytes} bytes of images exceed ${MAX_PDF_IMAGE_BYTES}`,
    );
  }
}

async function renderPdf(html, {pdfRenderer, pageLayout}) {
  const {pageWidth, pageHeight, margin} = pageLayout;
  try {
    return await pdfRenderer.renderPdf({html, pageWidth, pageHeight, margin});
  } catch (error) {
    if (error instanceof TimeoutError || error instanceof FileTooLargeError) {
      throw new PdfTooLargeError(
        `renderPdf failed for ${html.length} characters of HTML`,
        {cause: error},
      );
    }
    throw error;
  }
}

function waitForPollInterval() {
  return new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** Polls reportProgress, so that a cancellation does not wait for the renderer. */
async function waitForRenderedPath(pathPromise, reportProgress) {
  const startTime = Date.now();
  let path;
  while (!path) {
    path = await Promise.race([pathPromise, waitForPollInterval()]);
    const elapsedMs = Date.now() - startTime;
    await reportProgress(elapsedMs / (elapsedMs + HALF_PROGRESS_MS));
  }
  return path;
}

/** Throws PdfTooLargeError if the manuscript exceeds the renderer's size or time limit. */
export async function writePdf(path, context) {
  const {manuscript, fileSystem, reportProgress} = context;
  assertImagesFit(manuscript.images);
  const html = await createPrintHtml({
    ...context,
    // Rendering takes nearly all of the time.
    advanceProgress: () => reportProgress(0),
  });
  const pathPromise = renderPdf(html, context);
  try {
    const renderedPath = await waitForRenderedPath(pathPromise, reportProgress);
    await fileSystem.moveFile(renderedPath, path);
  } catch (error) {
    // The renderer cannot be stopped, so its file is removed when it is done.
    pathPromise
      .then(renderedPath => fileSystem.removePath(renderedPath))
      .catch(noop);
    throw error;
  }
}
