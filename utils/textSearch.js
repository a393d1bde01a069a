function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[/_]/g, ' ')
    .replace('−', '-')
    .toLowerCase();
}

/** True if `text` contains every word of `query`, ignoring case, accents and word order. */
export function containsQuery(text, query) {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
