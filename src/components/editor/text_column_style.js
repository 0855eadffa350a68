import {COLUMN_PADDING, MAX_COLUMN_WIDTH} from '../../editor/protocol';

/** Aligns a view with the text column inside the WebView. */
export const TEXT_COLUMN_STYLE = {
  alignSelf: 'center',
  maxWidth: MAX_COLUMN_WIDTH + 2 * COLUMN_PADDING,
  paddingHorizontal: COLUMN_PADDING,
  width: '100%',
};
