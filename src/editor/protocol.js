/**
 * Messages between the app and the editor in the WebView. Each message is a
 * JSON object: `type` is one of the constants below, and the other fields are
 * listed beside it. Lengths are CSS pixels, which equal React Native points.
 */

/**
 * App to WebView. A command that has a `documentId` other than the loaded one
 * is ignored, so add that field to any command sent after an `await`.
 *
 * Editing commands act on the last selection, which survives a loss of focus.
 * Each is one undo step, and none opens the keyboard.
 */
export const EditorCommand = Object.freeze({
  /**
   * `{documentId, blocks, isReadOnly?}`: shows canonical top-level blocks (`[]`
   * for an empty body), clears the undo stack and puts the caret at the start.
   * It posts no BLOCKS_CHANGED. A read-only body can be selected and copied,
   * and ignores taps and every command from FOCUS on except SET_IMAGE_DATA.
   */
  LOAD_DOCUMENT: 'loadDocument',

  /**
   * `{colors: {background, text, secondaryText, accent, rule, codeBackground},
   * colorScheme: 'light' | 'dark', fontSize, lineHeight, showLines,
   * placeholder, label, direction: 'ltr' | 'rtl'}`. `label` is the accessible
   * name. `direction` applies until the first letter of the body.
   */
  SET_APPEARANCE: 'setAppearance',

  /**
   * `{font: {category, faces: [{face, dataBase64}]} | null}`, where `face` is
   * 'regular', 'bold', 'italic' or 'boldItalic'. null is the system font.
   */
  SET_FONT: 'setFont',

  /** `{isVisible}`: send it when the on-screen keyboard opens or closes. */
  SET_KEYBOARD_VISIBLE: 'setKeyboardVisible',

  /** `{position?: 'start' | 'end'}`: opens the keyboard. */
  FOCUS: 'focus',
  BLUR: 'blur',

  UNDO: 'undo',
  REDO: 'redo',

  /** `{format}`: one of INLINE_FORMATS or BLOCK_FORMATS. */
  TOGGLE_FORMAT: 'toggleFormat',

  /** `{alignment}`: one of ALIGNMENTS. The active one resets to the default. */
  TOGGLE_ALIGNMENT: 'toggleAlignment',

  /** Ticks or unticks the task at the selection, as a tap on its box does. */
  TOGGLE_CHECKED: 'toggleChecked',

  INDENT: 'indent',
  OUTDENT: 'outdent',

  /**
   * `{html, pasteId?}`: replaces the selection with canonical HTML. It answers
   * PASTED, whose `pasteId` stands for the selection at the time of the paste.
   */
  INSERT_HTML: 'insertHtml',

  /** Answered by LINK_READ. */
  READ_LINK: 'readLink',

  /**
   * `{text, url}`: replaces the link at the selection, or else the selection.
   * Unchanged `text` keeps its formats; empty `text` becomes `url`.
   */
  SET_LINK: 'setLink',

  /** Unlinks the link at the selection and keeps its text. */
  REMOVE_LINK: 'removeLink',

  /** `{mediaId, width, height}`: the size is scaled down to the text column. */
  INSERT_IMAGE: 'insertImage',

  /** `{mediaId, mime, dataBase64}`: answers IMAGES_REQUESTED. */
  SET_IMAGE_DATA: 'setImageData',

  /**
   * `{width}`: shows the selected image at `width`, clamped between
   * MIN_IMAGE_WIDTH and the column width, without changing the body.
   */
  PREVIEW_IMAGE_WIDTH: 'previewImageWidth',

  /** `{width}`: as PREVIEW_IMAGE_WIDTH, and changes the body. */
  SET_IMAGE_WIDTH: 'setImageWidth',

  REMOVE_IMAGE: 'removeImage',

  /**
   * `{query}`: highlights every match and scrolls to the first one from the
   * caret. An empty `query` ends the search. Answered by MATCHES_CHANGED.
   */
  FIND: 'find',
  FIND_NEXT: 'findNext',
  FIND_PREVIOUS: 'findPrevious',

  /** `{replacement}`: replaces the current match and moves to the next. */
  REPLACE_MATCH: 'replaceMatch',

  /** `{replacement}` */
  REPLACE_ALL_MATCHES: 'replaceAllMatches',
});

/** WebView to app. Every event has `documentId`, null before the first load. */
export const EditorEvent = Object.freeze({
  /**
   * The WebView has started, or restarted, and holds nothing. Answer with
   * SET_APPEARANCE, SET_FONT and LOAD_DOCUMENT. Earlier commands were dropped.
   */
  READY: 'ready',

  /**
   * `{splice}`: posted on every change, during IME composition too. Pass it to
   * applyBlockSplice. The resulting blocks still need normalizeHtml.
   */
  BLOCKS_CHANGED: 'blocksChanged',

  /** An edit was reverted because the body would exceed MAX_BODY_BYTES. */
  BODY_LIMIT_REACHED: 'bodyLimitReached',

  /**
   * `{state: {formats, alignment, isChecked, canIndent, canOutdent, canUndo,
   * canRedo}}`. `formats` lists the active inline and block formats, and
   * `isChecked` is null outside a task.
   */
  TOOLBAR_STATE_CHANGED: 'toolbarStateChanged',

  /** `{counts: {wordCount, characterCount} | null}`: null if no text is selected. */
  SELECTION_COUNTS_CHANGED: 'selectionCountsChanged',

  /** `{isFocused}` */
  FOCUS_CHANGED: 'focusChanged',

  /**
   * `{pasteId, html, text, images: [{mime, sizeBytes, dataBase64}]}`: untrusted
   * content that was pasted or dropped and is not yet inserted. `html` and
   * `text` may be ''. `dataBase64` is null above MAX_IMAGE_BYTES. HTML copied
   * from this editor identifies its images by `media:ID`. Answer with INSERT_HTML.
   */
  PASTED: 'pasted',

  /** `{text, url}`: the link at the selection, or the selected text and null. */
  LINK_READ: 'linkRead',

  /** `{text, url}`: SET_LINK and REMOVE_LINK now act on this link. */
  LINK_TAPPED: 'linkTapped',

  /** `{mediaIds}`: once per id and load. Answer with SET_IMAGE_DATA. */
  IMAGES_REQUESTED: 'imagesRequested',

  /**
   * `{image: {mediaId, x, y, width, height, maxWidth} | null}`: the selected
   * image's rectangle from the WebView's top left corner, posted again whenever
   * it scrolls or resizes. `maxWidth` is the width of its column.
   */
  IMAGE_SELECTION_CHANGED: 'imageSelectionChanged',

  /** `{matchCount, matchIndex}`: `matchIndex` is -1 without a match. */
  MATCHES_CHANGED: 'matchesChanged',
});

export const INLINE_FORMATS = Object.freeze([
  'bold',
  'italic',
  'underline',
  'strikethrough',
  'subscript',
  'superscript',
]);

export const BLOCK_FORMATS = Object.freeze([
  'bulletList',
  'numberedList',
  'taskList',
  'blockquote',
  'codeBlock',
]);

/** The default is 'left', or 'right' in a right-to-left paragraph. */
export const ALIGNMENTS = Object.freeze(['left', 'center', 'right', 'justify']);

export const MIN_IMAGE_WIDTH = 48;

/** The text column is centred, with at least COLUMN_PADDING on each side. */
export const COLUMN_PADDING = 20;
export {MAX_COLUMN_WIDTH} from '../theme/tokens';
