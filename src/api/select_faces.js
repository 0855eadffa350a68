import minBy from 'lodash/minBy';
import {FONT_FACES} from '../utils/font_faces';

const MIN_BOLD_WEIGHT = 600;

function findNearestWeight(variants, weight) {
  return minBy(variants, variant => Math.abs(variant.weight - weight));
}

/** Returns [regular, bold] among the variants of style; either may be undefined. */
function selectWeights(variants, style) {
  const candidates = variants.filter(variant => variant.style === style);
  const regular = findNearestWeight(candidates, FONT_FACES.regular.weight);
  const boldCandidates = candidates.filter(
    variant => variant !== regular && variant.weight >= MIN_BOLD_WEIGHT,
  );
  return [regular, findNearestWeight(boldCandidates, FONT_FACES.bold.weight)];
}

/**
 * Returns {face, weight, style} for each face that variants can supply. The
 * regular face of a family without an upright variant is its italic.
 */
export function selectFaces(variants) {
  const [regular, bold] = selectWeights(variants, 'normal');
  const [italic, boldItalic] = selectWeights(variants, 'italic');
  const variantsByFace = regular
    ? {regular, bold, italic, boldItalic}
    : {regular: italic, bold: boldItalic};
  return Object.entries(variantsByFace)
    .filter(([, variant]) => variant)
    .map(([face, variant]) => ({face, ...variant}));
}
