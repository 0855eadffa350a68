import {BLOCK_FORMATS, INLINE_FORMATS} from '../../protocol';
import {DEFAULT_ALIGNMENTS} from './alignment';
import {hasBlockFormat} from './block_formats';
import {getSelectionMarks, TAGS_BY_FORMAT} from './inline_formats';
import {canIndent, canOutdent} from './list_depth';
import {getSelectedParagraphs} from './selection';

/** Returns the `state` of TOOLBAR_STATE_CHANGED. direction is that of the selection's start. */
export function getToolbarState(body, history, direction) {
  const marks = getSelectionMarks(body);
  const paragraphs = getSelectedParagraphs(body);
  const {alignment, kind, isChecked} = paragraphs[0].format;
  return {
    formats: [
      ...INLINE_FORMATS.filter(format => marks[TAGS_BY_FORMAT[format]]),
      ...BLOCK_FORMATS.filter(format => hasBlockFormat(paragraphs, format)),
    ],
    alignment: alignment ?? DEFAULT_ALIGNMENTS[direction],
    isChecked: kind === 'taskList' ? isChecked : null,
    canIndent: canIndent(body),
    canOutdent: canOutdent(body),
    canUndo: history.canUndo,
    canRedo: history.canRedo,
  };
}
