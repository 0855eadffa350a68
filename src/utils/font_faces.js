/** The faces that the app uses, with the CSS descriptors that select each. */
export const FONT_FACES = {
  regular: {weight: 400, style: 'normal'},
  bold: {weight: 700, style: 'normal'},
  italic: {weight: 400, style: 'italic'},
  boldItalic: {weight: 700, style: 'italic'},
};
