import {EditorEvent} from '../protocol';
import {postIfChanged} from './bridge';
import {createMatchFinder} from './model/matches';
import {comparePositions} from './model/selection';
import {state} from './state';
import {drawHighlights, removeHighlights} from './view/match_highlights';

let findMatches = null;
let lastResult = null;

/** An empty query ends the search. */
export function setQuery(query) {
  findMatches = query === '' ? null : createMatchFinder(query);
  lastResult = null;
  if (!findMatches) {
    removeHighlights();
    postIfChanged(EditorEvent.MATCHES_CHANGED, {matchCount: 0, matchIndex: -1});
  }
}

export function getMatches() {
  const {paragraphs} = state;
  if (lastResult?.paragraphs !== paragraphs) {
    lastResult = {paragraphs, matches: findMatches?.(paragraphs) ?? []};
  }
  return lastResult.matches;
}

/** The current match is the first from the selection, wrapping to the start. */
export function getCurrentMatchIndex() {
  const matches = getMatches();
  const matchIndex = matches.findIndex(
    ({index, start}) =>
      comparePositions({index, offset: start}, state.selection.start) >= 0,
  );
  return matchIndex === -1 && matches.length > 0 ? 0 : matchIndex;
}

export function showMatches() {
  if (findMatches) {
    const matches = getMatches();
    const matchIndex = getCurrentMatchIndex();
    drawHighlights(matches, matches[matchIndex]);
    postIfChanged(EditorEvent.MATCHES_CHANGED, {
      matchCount: matches.length,
      matchIndex,
    });
  }
}
