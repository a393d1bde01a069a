import { avatarColors, colors, gradients, tones } from './colors';

const MIN_CONTRAST = 4.5;
const SURFACES = [
  colors.background,
  colors.mapBackground,
  colors.card,
  colors.control,
  colors.selected,
];
const TEXT_COLORS = [colors.text, ...Object.values(tones).map((tone) => tone.color)];
const FILLS = [...gradients.primary, ...gradients.panic, ...avatarColors];

/** Returns the relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor) {
  return (getLuminance(textColor) + 0.05) / (getLuminance(backgroundColor) + 0.05);
}

test.each(TEXT_COLORS)('text in %s meets WCAG AA on every surface', (textColor) => {
  const contrasts = SURFACES.map((surface) => getContrast(textColor, surface));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(FILLS)('white text meets WCAG AA on %s', (fill) => {
  expect(getContrast(colors.text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
