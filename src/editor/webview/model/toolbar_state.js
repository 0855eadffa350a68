import {BLOCK_FORMATS, INLINE_FORMATS} from '../../protocol';
import {getAlignment, hasBlockFormat} from './block_formats';
import {getSelectionMarks, TAGS_BY_FORMAT} from './inline_formats';
import {canIndent, canOutdent} from './list_depth';
import {getSelectedParagraphs} from './selection';

/** Returns the `state` of TOOLBAR_STATE_CHANGED. */
export function getToolbarState(body, history) {
  const marks = getSelectionMarks(body);
  const paragraphs = getSelectedParagraphs(body);
  const {kind, isChecked} = paragraphs[0].format;
  return {
    formats: [
      ...INLINE_FORMATS.filter(format => marks[TAGS_BY_FORMAT[format]]),
      ...BLOCK_FORMATS.filter(format => hasBlockFormat(paragraphs, format)),
    ],
    alignment: getAlignment(body),
    isChecked: kind === 'taskList' ? isChecked : null,
    canIndent: canIndent(body),
    canOutdent: canOutdent(body),
    canUndo: history.canUndo,
    canRedo: history.canRedo,
  };
}
