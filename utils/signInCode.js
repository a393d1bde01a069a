export const CODE_LENGTH = 6;

const DELIMITED_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?:\\D|$)`);

/** Returns the digits of typed or pasted `text`, which may be a whole sentence of the e-mail. */
export function parseSignInCode(text) {
  const normalizedText = text.normalize('NFKC');
  const [, code] = normalizedText.match(DELIMITED_CODE) ?? [];
  return code ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Returns the code after the input changed from `previousCode` to `text`. A pasted code replaces
 * the digits before it, and a digit typed after a complete code starts a new one.
 */
export function updateSignInCode(previousCode, text) {
  const isAppended = text.startsWith(previousCode);
  const addedDigits = isAppended ? parseSignInCode(text.slice(previousCode.length)) : '';
  const isReplacement =
    addedDigits.length === CODE_LENGTH || (previousCode.length === CODE_LENGTH && addedDigits);
  return isReplacement ? addedDigits : parseSignInCode(text);
}
