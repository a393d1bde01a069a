/** Returns the first letters of the first and last word of `name`: "Nora Berg" gives "NB". */
export function getInitials(name) {
  const words = name.normalize().split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(([letter]) => letter.toUpperCase()).join('');
}

/** Returns the same entry of `palette` for every call with the same `name`. */
export function pickAvatarColor(name, palette) {
  const checksum = [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return palette[checksum % palette.length];
}
