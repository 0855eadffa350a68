import {EditorCommand, EditorEvent} from '../protocol';
import {
  editParagraphs,
  editText,
  redoEdit,
  toggleFormat,
  undoEdit,
} from './actions';
import {postEvent} from './bridge';
import {loadDocument, revealSelection, setSelection} from './document';
import {
  blurContent,
  focusContent,
  prepareForEdit,
} from './input/browser_changes';
import {toggleAlignment} from './model/alignment';
import {toggleChecked} from './model/block_formats';
import {
  insertImage,
  removeSelectedImage,
  resizeSelectedImage,
  scaleToWidth,
} from './model/images';
import {readLink, removeLink, setLink} from './model/links';
import {indentItems, outdentItems} from './model/list_depth';
import {createSelection, selectAll} from './model/selection';
import {insertHtml} from './pending_pastes';
import {reportGeometry} from './report_state';
import {
  findQuery,
  moveToMatch,
  replaceAllMatches,
  replaceCurrentMatch,
} from './search_commands';
import {
  getColumnWidth,
  getResizedDimensions,
  previewImageWidth,
} from './selected_image';
import {state} from './state';
import {setAppearance, setFont} from './view/appearance';
import {setImageData} from './view/images';

function focusBody({position}) {
  prepareForEdit();
  if (position) {
    const edge = selectAll(state.paragraphs)[position];
    setSelection(createSelection(edge, edge));
  }
  focusContent();
  revealSelection();
}

function insertScaledImage({mediaId, width, height}) {
  editText(body =>
    insertImage(body, {
      mediaId,
      ...scaleToWidth({width, height}, Math.min(width, getColumnWidth())),
    }),
  );
}

function setImageWidth({width}) {
  // Also resets a preview when width is the stored one and nothing is rendered.
  previewImageWidth(width);
  const dimensions = getResizedDimensions(width);
  editParagraphs(body => dimensions && resizeSelectedImage(body, dimensions));
}

const DISPLAY_HANDLERS = {
  [EditorCommand.LOAD_DOCUMENT]: command => {
    prepareForEdit();
    loadDocument(command);
  },
  [EditorCommand.SET_APPEARANCE]: command => {
    setAppearance(command);
    reportGeometry();
  },
  [EditorCommand.SET_FONT]: ({font}) => setFont(font),
  [EditorCommand.SET_KEYBOARD_VISIBLE]: ({isVisible}) => {
    state.isKeyboardDismissed = !isVisible;
  },
  [EditorCommand.SET_IMAGE_DATA]: setImageData,
};

const EDITING_HANDLERS = {
  [EditorCommand.FOCUS]: focusBody,
  [EditorCommand.BLUR]: blurContent,
  [EditorCommand.UNDO]: undoEdit,
  [EditorCommand.REDO]: redoEdit,
  [EditorCommand.TOGGLE_FORMAT]: ({format}) => toggleFormat(format),
  [EditorCommand.TOGGLE_ALIGNMENT]: ({alignment}) =>
    editParagraphs(body => toggleAlignment(body, alignment)),
  [EditorCommand.TOGGLE_CHECKED]: () =>
    editParagraphs(body => toggleChecked(body, body.selection.start.index)),
  [EditorCommand.INDENT]: () => editParagraphs(indentItems),
  [EditorCommand.OUTDENT]: () => editParagraphs(outdentItems),
  [EditorCommand.INSERT_HTML]: insertHtml,
  [EditorCommand.READ_LINK]: () => {
    prepareForEdit();
    postEvent(EditorEvent.LINK_READ, readLink(state));
  },
  [EditorCommand.SET_LINK]: link => editText(body => setLink(body, link)),
  [EditorCommand.REMOVE_LINK]: () => editText(removeLink),
  [EditorCommand.INSERT_IMAGE]: insertScaledImage,
  [EditorCommand.PREVIEW_IMAGE_WIDTH]: ({width}) => {
    previewImageWidth(width);
    reportGeometry();
  },
  [EditorCommand.SET_IMAGE_WIDTH]: setImageWidth,
  [EditorCommand.REMOVE_IMAGE]: () => editText(removeSelectedImage),
  [EditorCommand.FIND]: ({query}) => findQuery(query),
  [EditorCommand.FIND_NEXT]: () => moveToMatch(1),
  [EditorCommand.FIND_PREVIOUS]: () => moveToMatch(-1),
  [EditorCommand.REPLACE_MATCH]: ({replacement}) =>
    replaceCurrentMatch(replacement),
  [EditorCommand.REPLACE_ALL_MATCHES]: ({replacement}) =>
    replaceAllMatches(replacement),
};

export function runCommand(command) {
  const {type, documentId = state.documentId} = command;
  if (type === EditorCommand.LOAD_DOCUMENT || documentId === state.documentId) {
    const handler =
      DISPLAY_HANDLERS[type] ??
      (state.isReadOnly ? null : EDITING_HANDLERS[type]);
    handler?.(command);
  }
}
