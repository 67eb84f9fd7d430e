import { THEMES, TINTS } from './themes';

/** WCAG 2.2 relative luminance of a #rrggbb colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const tints = Object.values(TINTS);
const TEXT_PAIRS = [
  ...listPairs(['textMuted', ...tints.map(tint => tint.foreground)], ['background', 'card', 'bar']),
  ...listPairs(
    ['text', 'textMuted'],
    tints.map(tint => tint.background),
  ),
  ...tints.map(tint => [tint.foreground, tint.background]),
  ...listPairs(
    Object.keys(THEMES.light.colors).filter(token => token.startsWith('onSummary')),
    ['summaryCard', 'summaryTile'],
  ),
  ...listPairs(['onBrand', 'onBrandMuted'], ['brand', 'brandDark']),
  ...listPairs(['onFill'], ['dangerFill', 'neutralFill', 'viewfinder']),
  ['onAction', 'action'],
];

describe.each(Object.values(THEMES))('theme $name', ({ colors }) => {
  function findPairsBelow(pairs, minContrast) {
    return pairs.filter(
      ([foreground, background]) =>
        calculateContrast(colors[foreground], colors[background]) < minContrast,
    );
  }

  test('every text colour has a contrast of at least 4.5 on its backgrounds', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('the outline of a control has a contrast of at least 3', () => {
    expect(findPairsBelow(listPairs(['outline'], ['background', 'card']), 3)).toEqual([]);
  });
});
