const TILDE = '~';

function isSingleTilde(source, index) {
  return (
    source[index] === TILDE &&
    source[index - 1] !== TILDE &&
    source[index + 1] !== TILDE
  );
}

/**
 * An inline rule for what GitHub adds to markdown-it's ~~strikethrough~~: single
 * tildes around whole words strike them too, and three or more are text.
 */
export function parseTildes(state, isLookahead) {
  const {src: source, pos: index} = state;
  if (isLookahead || source[index] !== TILDE) {
    return false;
  }
  const run = state.scanDelims(index, false);
  if (run.length === 2) {
    return false;
  }
  state.push('text', '', 0).content = TILDE.repeat(run.length);
  if (run.length === 1) {
    const nextIndex = source.indexOf(TILDE, index + 1);
    const previousIndex = source.lastIndexOf(TILDE, index - 1);
    state.delimiters.push({
      marker: TILDE.charCodeAt(0),
      length: 0,
      token: state.tokens.length - 1,
      end: -1,
      open: run.can_open && isSingleTilde(source, nextIndex),
      close: run.can_close && isSingleTilde(source, previousIndex),
    });
  }
  state.pos += run.length;
  return true;
}
