import {applyEdit, setSelection} from './document';
import {prepareForEdit} from './input/browser_changes';
import {replaceMatches} from './model/matches';
import {createCaret} from './model/selection';
import {
  getCurrentMatchIndex,
  getMatches,
  setQuery,
  showMatches,
} from './search';
import {state} from './state';
import {scroller} from './view/elements';
import {revealPosition} from './view/scrolling';

/** Puts the caret before the match that is step matches from the current one. */
export function moveToMatch(step) {
  prepareForEdit();
  const matches = getMatches();
  if (matches.length === 0) {
    showMatches();
    return;
  }
  const {index, start} =
    matches[(getCurrentMatchIndex() + step + matches.length) % matches.length];
  revealPosition({index, offset: start}, scroller.clientHeight / 3);
  setSelection(createCaret(index, start));
}

export function findQuery(query) {
  setQuery(query);
  moveToMatch(0);
}

export function replaceCurrentMatch(replacement) {
  prepareForEdit();
  const match = getMatches()[getCurrentMatchIndex()];
  if (match) {
    applyEdit(replaceMatches(state, [match], replacement));
    moveToMatch(0);
  }
}

export function replaceAllMatches(replacement) {
  prepareForEdit();
  applyEdit(replaceMatches(state, getMatches(), replacement));
}
