import {EditorEvent} from '../../protocol';
import {postIfChanged} from '../bridge';
import {revealSelection} from '../document';
import {isCaret} from '../model/selection';
import {reportGeometry} from '../report_state';
import {state} from '../state';
import {content, isContentFocused, scroller} from '../view/elements';
import {alignImagesToLines} from '../view/images';

function handleImageLoad() {
  alignImagesToLines();
  reportGeometry();
}

/** The keyboard shrinks the WebView after the tap that placed the caret. */
function handleResize() {
  alignImagesToLines();
  if (isContentFocused() && isCaret(state.selection) && !state.areViewsStale) {
    revealSelection();
  }
  reportGeometry();
}

export function listenForViewportChanges() {
  scroller.addEventListener('scroll', reportGeometry, {passive: true});
  window.addEventListener('resize', handleResize);
  content.addEventListener('load', handleImageLoad, true);
  content.addEventListener('error', handleImageLoad, true);
}

export function listenForFocusChanges() {
  let isFocused = false;
  function handleFocusChange(event) {
    isFocused = event.type === 'focus';
    // Committing a composition blurs and refocuses at once, which is no change.
    queueMicrotask(() => postIfChanged(EditorEvent.FOCUS_CHANGED, {isFocused}));
  }
  content.addEventListener('focus', handleFocusChange);
  content.addEventListener('blur', handleFocusChange);
}
