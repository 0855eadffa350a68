import {COLORS_BY_SCHEME} from '../../src/theme/tokens';

const TEXT_TOKENS = ['text', 'secondaryText', 'accent', 'danger'];
const SURFACE_TOKENS = ['background', 'card', 'sidebar', 'field', 'selection'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap(text =>
    SURFACE_TOKENS.map(surface => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(COLORS_BY_SCHEME))(
  'gives all text a contrast of 4.5:1 in the %s scheme',
  (_scheme, colors) => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, surface]) =>
        getContrastRatio(colors[text], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
