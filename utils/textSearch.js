function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/['‘’ʼ´′]/g, '')
    .replace(/[/_]|\.(?!\d)/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toLowerCase();
}

/** True if `text` has every word of `query` in any order, ignoring case, accents and typography. */
export function containsQuery(text, query) {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
