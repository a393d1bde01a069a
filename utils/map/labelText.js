/** Sizes in points. `padding` is horizontal. */
export const LABEL_METRICS = {
  highlight: { fontSize: 12, height: 22, padding: 8, letterSpacing: 0, maxWidth: 280 },
  name: { fontSize: 11, height: 17, padding: 4, letterSpacing: 0, maxWidth: 130 },
  desk: { fontSize: 10, height: 14, padding: 2, letterSpacing: 0, maxWidth: 90 },
  zone: { fontSize: 10, height: 13, padding: 2, letterSpacing: 0.8, maxWidth: 180 },
  count: { fontSize: 11.5, height: 22, padding: 6, letterSpacing: 0, maxWidth: 90 },
};

/** Upper bounds of Montserrat SemiBold's advance widths, in em. */
const CHARACTER_WIDTHS = [
  [/[ .,:;'!|ijlI·]/, 0.32],
  [/[1frt()/-]/, 0.42],
  [/[mwMW@%æÆ]/, 1.14],
  [/[aceksvxyzJLT23567]/, 0.64],
  [/[a-zß-ÿ0-9EFSXYZ]/, 0.69],
  [/[ABCGKPRUV]/, 0.79],
  [/[A-ZÀ-Þ]/, 0.84],
];
const FALLBACK_WIDTH = 1.1;

function getCharacterWidth(character) {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
}

/**
 * Estimates a label's size, since native text cannot be measured synchronously. The label is drawn
 * in a box of this size and is ellipsised when it is longer.
 */
export function measureLabel(text, kind) {
  const { fontSize, height, padding, letterSpacing, maxWidth } = LABEL_METRICS[kind];
  let width = 2 * padding;
  for (const character of text) width += getCharacterWidth(character) * fontSize + letterSpacing;
  return { width: Math.min(Math.ceil(width), maxWidth), height };
}

/** Drops the leading word of a numbered desk's name: "Desk 4.12" becomes "4.12". */
export function shortenDeskName(name) {
  return name.match(/^\D+\s(\S*\d\S*)$/)?.[1] ?? name;
}
