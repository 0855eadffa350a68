const POINTS_PER_PIXEL = 0.75;
const MARGIN = 72;

/** Leaves room for a heading above a full-height image. */
const MAX_IMAGE_HEIGHT_RATIO = 0.75;

const LETTER = {paperName: 'letter', pageWidth: 612, pageHeight: 792};
const A4 = {paperName: 'a4', pageWidth: 595.3, pageHeight: 841.9};

/** The regions whose paperSize is US-Letter in Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns {paperName, pageWidth, pageHeight, margin}, in points. */
export function getPageLayout(regionCode) {
  const paper = LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
  return {...paper, margin: MARGIN};
}

/** Scales an image's size in pixels down to the text area, less indent points. */
export function fitImageToPage({width, height}, pageLayout, indent = 0) {
  const {pageWidth, pageHeight, margin} = pageLayout;
  const maxWidth = pageWidth - 2 * margin - indent;
  const maxHeight = (pageHeight - 2 * margin) * MAX_IMAGE_HEIGHT_RATIO;
  const scale = Math.min(
    1,
    maxWidth / (width * POINTS_PER_PIXEL),
    maxHeight / (height * POINTS_PER_PIXEL),
  );
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}
