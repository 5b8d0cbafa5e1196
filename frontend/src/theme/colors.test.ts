import { darkColors, lightColors, TONES } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['text', 'background'],
  ...Object.values(TONES).flatMap(({ foreground, container }) =>
    [container, 'card', 'background'].map((surface) => [foreground, surface]),
  ),
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a text contrast of 4.5 in the %s theme', (_name, colors) => {
  const actual = COLOR_PAIRS.filter(
    ([foreground, surface]) =>
      getContrastRatio(colors[foreground], colors[surface]) < 4.5,
  );
  expect(actual).toEqual([]);
});
