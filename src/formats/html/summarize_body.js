import {truncateText} from '../../utils/truncate_text';
import {listImages} from './body_images';
import {countCharacters, countWords} from './count_words';
import {getPlainText} from './plain_text';

const MAX_PREVIEW_LENGTH = 100;

function createPreviewText(text) {
  const firstWords = text.trim().split(/\s+/, MAX_PREVIEW_LENGTH);
  const line = firstWords.join(' ');
  const isComplete = truncateText(line, MAX_PREVIEW_LENGTH) === line;
  return isComplete ? line : `${truncateText(line, MAX_PREVIEW_LENGTH - 1)}…`;
}

/** Returns the fields that a record keeps so that lists never read its body. */
export function summarizeBody(canonicalHtml) {
  const text = getPlainText(canonicalHtml);
  const mediaIds = listImages(canonicalHtml).map(image => image.mediaId);
  return {
    previewText: createPreviewText(text),
    wordCount: countWords(text),
    characterCount: countCharacters(text),
    mediaIds: Array.from(new Set(mediaIds)),
  };
}
