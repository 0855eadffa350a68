import isEqual from 'lodash/isEqual';
import {encodeBase64, encodeUtf8} from '../src/utils/bytes';
import {createId} from '../src/utils/create_id';

const FAKE_PDF_BYTES = encodeUtf8('%PDF-1.4\n%%EOF\n');

export function isFakePdf(bytes) {
  return isEqual(bytes, FAKE_PDF_BYTES);
}

export function createFakePdfRenderer({fileSystem}) {
  const renderedDocuments = [];

  return {
    /** {html, pageWidth, pageHeight, margin, path} of each renderPdf call. */
    renderedDocuments,

    async renderPdf(options) {
      const path = `${fileSystem.temporaryDirectory}/${createId()}.pdf`;
      await fileSystem.writeBase64(path, encodeBase64(FAKE_PDF_BYTES));
      renderedDocuments.push({...options, path});
      return path;
    },
  };
}
