import {NO_MARKS} from '../../../formats/html/paragraph';
import {getRunAt} from '../../../formats/html/runs';
import {createParagraph, PLAIN_FORMAT} from './paragraphs';
import {
  deleteSelection,
  insertRuns,
  replaceSelection,
} from './replace_selection';
import {spansParagraphs} from './selection';

const MEDIA_SCHEME = 'media:';

/** Returns the id in an image's src, or null if src is not `media:ID`. */
export function getMediaId(src) {
  return src.startsWith(MEDIA_SCHEME) ? src.slice(MEDIA_SCHEME.length) : null;
}

/** Returns the run of the image if it is all that is selected, or null. */
export function getSelectedImageRun({paragraphs, selection}) {
  const {start, end} = selection;
  if (spansParagraphs(selection) || end.offset !== start.offset + 1) {
    return null;
  }
  const run = getRunAt(paragraphs[start.index].runs, start.offset);
  return run.image ? run : null;
}

/** Returns whole-pixel dimensions that have newWidth and the same aspect ratio. */
export function scaleToWidth({width, height}, newWidth) {
  return {
    width: Math.round(newWidth),
    height: Math.max(Math.round((height * newWidth) / width), 1),
  };
}

/** Inserts the image as its own paragraph and puts the caret below it. */
export function insertImage(body, {mediaId, width, height}) {
  const image = {src: MEDIA_SCHEME + mediaId, width, height, alt: null};
  const paragraphs = [
    createParagraph(PLAIN_FORMAT, [{marks: NO_MARKS, image}]),
    createParagraph(),
  ];
  if (body.selection.start.offset > 0) {
    paragraphs.unshift(createParagraph());
  }
  return replaceSelection(body, paragraphs);
}

export function resizeSelectedImage(body, {width, height}) {
  const run = getSelectedImageRun(body);
  const image = {...run.image, width, height};
  return {...insertRuns(body, [{...run, image}]), selection: body.selection};
}

export function removeSelectedImage(body) {
  return getSelectedImageRun(body) ? deleteSelection(body) : null;
}
