import { darkColors, lightColors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = [
  'text',
  'textSecondary',
  'textMuted',
  'primary',
  'success',
  'warning',
  'danger',
];

const textAndGroundPairs = [
  ...textColors.flatMap(text => [
    [text, 'page'],
    [text, 'surface'],
    ['onPrimary', text],
  ]),
  ...Object.values(tones).flatMap(({ text, fill }) => [
    [text, fill],
    ['text', fill],
    ['textSecondary', fill],
  ]),
  ['textSecondary', 'border'],
  ['onViewfinder', 'viewfinder'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_, colors) => {
  test.each(textAndGroundPairs)(
    '%s on %s has enough contrast',
    (text, ground) => {
      expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
