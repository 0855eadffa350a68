import {
  RTL_CHARACTER,
  RTL_RANGES,
  getTextDirection,
} from '../../utils/text_direction';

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
  return getTextDirection(text) === 'rtl';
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
