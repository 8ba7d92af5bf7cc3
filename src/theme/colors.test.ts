import { darkColors, lightColors } from './colors';
import { TONES } from './tones';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...createPairs(
    ['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'warning', 'danger', 'info'],
    ['screenBackground', 'cardBackground', 'insetBackground', 'accentTint'],
  ),
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    createPairs([foreground, 'textSecondary'], [background]),
  ),
  ...createPairs(
    ['resultText', 'resultLabel', 'resultCaption', 'resultWarningLabel'],
    ['resultBackground'],
  ),
  ...createPairs(
    ['resultText', 'failedResultLabel', 'failedResultCaption'],
    ['failedResultBackground'],
  ),
  ...createPairs(['toastText', 'toastAction'], ['toastBackground']),
  ...createPairs(['onAccent'], ['accent', 'danger']),
  ['accent', 'selectedSegmentBackground'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('an input border has a contrast of at least 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.cardBackground)).toBeGreaterThanOrEqual(3);
  });
});
