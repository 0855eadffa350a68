/**
 * The app needs time to convert a paste. In the meantime the user may type or
 * select, so each paste remembers the selection that it replaces.
 */
import {editText} from './actions';
import {replaceSelection} from './model/replace_selection';
import {
  clampPosition,
  comparePositions,
  createSelection,
  getEndPosition,
} from './model/selection';
import {replaceRange} from './model/splice';
import {state} from './state';
import {parseBody} from './view/parse_body';

/** The body, {paragraphs, selection}, at the time of each unanswered paste. */
const bodiesByPasteId = new Map();
let lastPasteId = 0;

/** Returns the pasteId of a paste at the current selection. */
export function registerPaste() {
  const {paragraphs, selection} = state;
  bodiesByPasteId.set(++lastPasteId, {paragraphs, selection});
  return lastPasteId;
}

/** After an edit, the old selection may cover other text, so nothing is replaced. */
function getTargetSelection({paragraphs, selection}) {
  if (paragraphs === state.paragraphs) {
    return selection;
  }
  const position = clampPosition(state.paragraphs, selection.start);
  return createSelection(position, position);
}

/** Returns a function that maps a selection to the body after edit replaces target. */
function createSelectionMapper(paragraphs, target, edit) {
  const newParagraphs = replaceRange(
    paragraphs,
    edit.index,
    edit.deleteCount,
    edit.paragraphs,
  );

  function mapPosition(position) {
    if (comparePositions(position, target.start) < 0) {
      return position;
    }
    if (comparePositions(position, target.end) <= 0) {
      return edit.selection.end;
    }
    const tailLength =
      getEndPosition(paragraphs, position.index).offset - position.offset;
    const {index, offset} = getEndPosition(
      newParagraphs,
      position.index + newParagraphs.length - paragraphs.length,
    );
    return {index, offset: offset - tailLength};
  }

  return ({start, end}) =>
    createSelection(mapPosition(start), mapPosition(end));
}

/** Without a pasteId, html replaces the current selection. */
export function insertHtml({html, pasteId}) {
  const pasteBody = bodiesByPasteId.get(pasteId) ?? state;
  bodiesByPasteId.delete(pasteId);
  if (html === '') {
    return;
  }
  editText(({paragraphs, selection}) => {
    const target = getTargetSelection(pasteBody);
    const edit = replaceSelection(
      {paragraphs, selection: target},
      parseBody(html),
    );
    const mapSelection = createSelectionMapper(paragraphs, target, edit);
    for (const laterBody of bodiesByPasteId.values()) {
      laterBody.selection = mapSelection(getTargetSelection(laterBody));
      // The size limit may refuse edit, so this selection must be clamped too.
      laterBody.paragraphs = null;
    }
    return {...edit, selection: mapSelection(selection)};
  });
}
