import {encodeBase64, encodeUtf8} from '../src/utils/bytes';
import {createId} from '../src/utils/create_id';

const EMPTY_PDF_BASE64 = encodeBase64(encodeUtf8('%PDF-1.4\n%%EOF\n'));

export function createFakePdfRenderer({fileSystem}) {
  const renderedDocuments = [];

  return {
    /** {html, pageWidth, pageHeight, margin, path} of each renderPdf call. */
    renderedDocuments,

    async renderPdf(options) {
      const path = `${fileSystem.temporaryDirectory}/${createId()}.pdf`;
      await fileSystem.writeBase64(path, EMPTY_PDF_BASE64);
      renderedDocuments.push({...options, path});
      return path;
    },
  };
}
