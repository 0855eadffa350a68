/** The Unicode blocks of right-to-left scripts, from Hebrew to Arabic Extended-A. */
const RTL_RANGES = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
const RTL_CHARACTER = new RegExp(`[${RTL_RANGES}]`);
const LETTER = /\p{L}/u;

/** Each captures a stretch of one direction with the spaces and punctuation inside it. */
const RTL_SEGMENT = new RegExp(
  `([${RTL_RANGES}](?:[${RTL_RANGES}\\P{L}]*[${RTL_RANGES}])?)`,
  'u',
);
const LTR_SEGMENT = new RegExp(
  `((?![${RTL_RANGES}])\\p{L}[^${RTL_RANGES}]*(?<=[\\p{L}\\p{M}\\p{N}]))`,
  'u',
);

/** As with dir="auto", the first letter of text decides. */
export function isRightToLeftText(text) {
  return RTL_CHARACTER.test(LETTER.exec(text)?.[0] ?? '');
}

/**
 * Splits text into {text, isRightToLeft} segments. Spaces and punctuation
 * between two directions take the direction of the paragraph.
 */
export function splitByDirection(text, isParagraphRightToLeft) {
  if (!isParagraphRightToLeft && !RTL_CHARACTER.test(text)) {
    return [{text, isRightToLeft: false}];
  }
  const oppositeSegment = isParagraphRightToLeft ? LTR_SEGMENT : RTL_SEGMENT;
  return text
    .split(oppositeSegment)
    .map((segmentText, index) => {
      const isOpposite = index % 2 === 1;
      return {
        text: segmentText,
        isRightToLeft: isOpposite !== isParagraphRightToLeft,
      };
    })
    .filter(segment => segment.text !== '');
}
