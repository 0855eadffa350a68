import {getImageInfo} from '../src/formats/image_info';
import {chooseFiles} from './chooseFiles';
import {downloadFile} from './downloadFile';
import {isFakePdf} from './fakePdfRenderer';
import {printHtml} from './printHtml';

/** Connects the fakes that exchange files with other apps to the browser. */
export function createPreviewFileServices(fakes) {
  return {
    imagePicker: {
      async pickImage() {
        if (await fakes.permissions.requestPhotoAccess()) {
          for (const file of await chooseFiles({accept: 'image/*'})) {
            fakes.imagePicker.queueImage({
              ...file,
              ...getImageInfo(file.bytes),
            });
          }
        }
        return fakes.imagePicker.pickImage();
      },
    },

    documentPicker: {
      copyToTemporaryFile: fakes.documentPicker.copyToTemporaryFile,

      async pickFiles(options) {
        fakes.documentPicker.queueFiles(await chooseFiles(options));
        return fakes.documentPicker.pickFiles(options);
      },

      async saveFile(file) {
        await fakes.documentPicker.saveFile(file);
        downloadFile(fakes.documentPicker.savedFiles.pop());
        return true;
      },
    },

    shareSheet: {
      async shareFile(file) {
        await fakes.shareSheet.shareFile(file);
        const sharedFile = fakes.shareSheet.sharedFiles.pop();
        // The print dialog has already produced the real PDF.
        if (!isFakePdf(sharedFile.bytes)) {
          downloadFile(sharedFile);
        }
        return true;
      },
    },

    fileViewer: {
      async viewFile(file) {
        await fakes.fileViewer.viewFile(file);
        downloadFile(fakes.fileViewer.viewedFiles.pop());
      },
    },

    pdfRenderer: {
      renderedDocuments: fakes.pdfRenderer.renderedDocuments,

      async renderPdf(options) {
        const path = await fakes.pdfRenderer.renderPdf(options);
        await printHtml(options);
        return path;
      },
    },
  };
}
