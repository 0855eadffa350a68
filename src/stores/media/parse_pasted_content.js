import escape from 'lodash/escape';
import {extractDataImages} from '../../formats/html/data_images';
import {convertTextToHtml} from '../../formats/html/text_to_html';
import {assertBodySize} from '../../utils/assert_body_size';
import {getUtf8ByteLength} from '../../utils/bytes';

/** An image without data was too large, and counts as omitted. */
function convertImagesToHtml(images) {
  return images
    .map(
      ({mime, dataBase64}) =>
        `<p><img src="data:${escape(mime)};base64,${dataBase64 ?? ''}"></p>`,
    )
    .join('');
}

/**
 * Returns the clipboard's representations, best first. A word processor adds a
 * picture of the copied text, and a browser's Copy Image adds HTML that refers
 * to the remote file.
 */
function listRepresentations({html, text, images}) {
  const imagesHtml = convertImagesToHtml(images);
  const isImageOnly = text.trim() === '' && !html.includes('src="media:');
  return isImageOnly
    ? [imagesHtml, html, convertTextToHtml(text)]
    : [html, imagesHtml, convertTextToHtml(text)];
}

/** Resolves to the result of extractDataImages for the content of a PASTED event. */
export async function parsePastedContent(pastedContent) {
  // Each UTF-16 code unit takes at least one byte, so this refuses before parsing.
  assertBodySize(pastedContent.text.length);

  let omittedImageCount = 0;
  for (const rawHtml of listRepresentations(pastedContent)) {
    const content = await extractDataImages(rawHtml);
    omittedImageCount = Math.max(omittedImageCount, content.omittedImageCount);
    if (content.html !== '') {
      assertBodySize(getUtf8ByteLength(content.html));
      return {...content, omittedImageCount};
    }
  }
  return {html: '', images: [], omittedImageCount};
}
