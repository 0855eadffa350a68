import {countCharacters, countWords} from '../../formats/html/count_words';
import {getParagraphText} from '../../formats/html/paragraph';
import {EditorEvent} from '../protocol';
import {postEvent, postIfChanged} from './bridge';
import {isPlainFormat} from './model/paragraphs';
import {isCaret, sliceSelection} from './model/selection';
import {getToolbarState} from './model/toolbar_state';
import {showMatches} from './search';
import {describeSelectedImage} from './selected_image';
import {state} from './state';
import {scroller} from './view/elements';
import {takeMissingMediaIds} from './view/images';
import {getViews} from './view/paragraph_views';

function getSelectionCounts() {
  if (isCaret(state.selection)) {
    return null;
  }
  const text = sliceSelection(state).map(getParagraphText).join('\n');
  return text === ''
    ? null
    : {wordCount: countWords(text), characterCount: countCharacters(text)};
}

function getDisplayedDirection() {
  // Stale views can be fewer than the paragraphs.
  return getViews()[state.selection.start.index]?.element.dir || scroller.dir;
}

function isBodyEmpty() {
  const [{format, runs}] = state.paragraphs;
  return (
    state.paragraphs.length === 1 && runs.length === 0 && isPlainFormat(format)
  );
}

/** Updates what depends on where the text is on the screen. */
export function reportGeometry() {
  if (!state.isReadOnly && !state.areViewsStale) {
    postIfChanged(EditorEvent.IMAGE_SELECTION_CHANGED, {
      image: describeSelectedImage(),
    });
    showMatches();
  }
}

/** Updates what depends on the body or the selection. */
export function reportState() {
  scroller.toggleAttribute('data-empty', isBodyEmpty());
  const mediaIds = takeMissingMediaIds();
  if (mediaIds.length > 0) {
    postEvent(EditorEvent.IMAGES_REQUESTED, {mediaIds});
  }
  postIfChanged(EditorEvent.TOOLBAR_STATE_CHANGED, {
    state: getToolbarState(state, state.history, getDisplayedDirection()),
  });
  postIfChanged(EditorEvent.SELECTION_COUNTS_CHANGED, {
    counts: getSelectionCounts(),
  });
  reportGeometry();
}
