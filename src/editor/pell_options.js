/** The props of pell's RichEditor that shape its document. */
export const PELL_OPTIONS = Object.freeze({
  autoCapitalize: 'sentences',
  autoCorrect: true,
  defaultHttps: false,
  defaultParagraphSeparator: 'p',
  // The screen shows through until SET_APPEARANCE, so there is no white flash.
  editorStyle: {backgroundColor: 'transparent'},
  useContainer: false,
});
