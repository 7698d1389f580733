import { darkColors, lightColors } from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'accent', 'neutral'];
const TEXT_PAIRS = [
  ...['text', 'muted', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Soft`]),
  ['neutral', 'border'],
  ['onPrimary', 'primary'],
  ['onHeroMuted', 'hero'],
  ['onHero', 'toast'],
  ['onAlarm', 'alarm'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text of the %s theme enough contrast', (_, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});
