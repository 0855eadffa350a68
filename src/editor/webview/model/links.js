import {getParagraphText} from '../../../formats/html/paragraph';
import {getRunLength} from '../../../formats/html/runs';
import {parseLinkUrl} from '../../../utils/link_url';
import {changeSelectionMarks, getSelectionMarks} from './inline_formats';
import {insertRuns} from './replace_selection';
import {
  createSelection,
  isCaret,
  selectOffsets,
  sliceSelection,
  spansParagraphs,
} from './selection';

function listLinks(runs) {
  const links = [];
  let offset = 0;
  for (const run of runs) {
    const url = run.marks.a;
    const previous = links[links.length - 1];
    const endOffset = offset + getRunLength(run);
    if (previous?.endOffset === offset && previous.url === url) {
      previous.endOffset = endOffset;
    } else if (url) {
      links.push({url, startOffset: offset, endOffset});
    }
    offset = endOffset;
  }
  return links;
}

/** Returns the body with the link that contains its selection selected, and its url. */
function selectLink({paragraphs, selection}) {
  const {start, end} = selection;
  const link = listLinks(paragraphs[start.index].runs).find(
    ({startOffset, endOffset}) =>
      startOffset <= start.offset && end.offset <= endOffset,
  );
  if (!link || spansParagraphs(selection)) {
    return {paragraphs, selection, url: null};
  }
  return {
    paragraphs,
    selection: selectOffsets(start.index, link.startOffset, link.endOffset),
    url: link.url,
  };
}

/** The text is one trimmed line, as the link dialog shows it. */
export function readLink(body) {
  const target = selectLink(body);
  const text = sliceSelection(target).map(getParagraphText).join('\n');
  return {text: text.replaceAll('\n', ' ').trim(), url: target.url};
}

export function setLink(body, {text, url}) {
  const href = parseLinkUrl(url);
  if (href === null) {
    return null;
  }
  const target = selectLink(body);
  if (!isCaret(target.selection) && text.trim() === readLink(body).text) {
    const {end} = target.selection;
    return {
      ...changeSelectionMarks(target, {a: href}),
      selection: createSelection(end, end),
    };
  }
  const marks = {...getSelectionMarks(target), a: href};
  return insertRuns(target, [{marks, text: text.trim() === '' ? href : text}]);
}

export function removeLink(body) {
  return {
    ...changeSelectionMarks(selectLink(body), {a: null}),
    selection: body.selection,
  };
}
