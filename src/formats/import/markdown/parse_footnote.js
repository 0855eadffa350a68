const FOOTNOTE_DEFINITION = /^\[\^[^\]\s]+\]:/;

function startsFootnote({src, bMarks, tShift, eMarks}, lineIndex) {
  return FOOTNOTE_DEFINITION.test(
    src.slice(bMarks[lineIndex] + tShift[lineIndex], eMarks[lineIndex]),
  );
}

/** A block rule that keeps "[^1]: Ibid." as a paragraph; CommonMark hides it as a link definition. */
export function parseFootnote(state, startLine, endLine, isLookahead) {
  const isFootnote = startsFootnote(state, startLine);
  if (isFootnote && !isLookahead) {
    state.line = startLine + 1;
    while (
      state.line < endLine &&
      !state.isEmpty(state.line) &&
      state.sCount[state.line] > state.sCount[startLine]
    ) {
      state.line += 1;
    }
    state.push('paragraph_open', 'p', 1);
    Object.assign(state.push('inline', '', 0), {
      content: state.getLines(startLine, state.line, 0, false).trim(),
      children: [],
    });
    state.push('paragraph_close', 'p', -1);
  }
  return isFootnote;
}
