import { COLORS } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_TOKENS = ['text', 'textMuted', 'primaryText', 'success', 'warning', 'error', 'download', 'upload'];

const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, 'background'],
    [token, 'card'],
  ]),
  ['textMuted', 'raised'],
  ['primaryText', 'raised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onSelected', 'selected'],
  ['qrCaption', 'qrBackground'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_themeName, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
