/** The server's limits, checked first so that each message appears beside its field. */

export const MAX_NAME_LENGTH = 100;
export const LEVEL_RANGE = { min: -20, max: 200 };
export const WIDTH_RANGE = { min: 1, max: 1000 };
const CAPACITY_RANGE = { min: 1, max: 1000 };
export const MAX_ATTRIBUTE_COUNT = 20;
export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 100;

// At most two decimals, so that a thousands separator ("1,000") is refused instead of misread.
const METRES_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*m?$/i;

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

/** Parses "26", "26.5" or "26,5 m". Returns null for any other text. */
export function parseMetres(text) {
  const match = METRES_PATTERN.exec(text.trim());
  return match && Number(match[1].replace(',', '.'));
}

export function hasErrors(errors) {
  return Object.values(errors).some(Boolean);
}

// Each validator returns the message for an invalid `text`, else null.

export function validateName(text, t) {
  const { length } = text.trim();
  if (length === 0) return t('admin.validation.nameRequired');
  return length > MAX_NAME_LENGTH ? t('admin.validation.tooLong', { max: MAX_NAME_LENGTH }) : null;
}

export function validateWidth(text, t) {
  const widthM = parseMetres(text);
  if (widthM === null) return t('admin.validation.widthFormat');
  return isInRange(widthM, WIDTH_RANGE) ? null : t('admin.validation.widthRange', WIDTH_RANGE);
}

export function validateCapacity(text, t) {
  const isValid = /^\d+$/.test(text.trim()) && isInRange(Number(text), CAPACITY_RANGE);
  return isValid ? null : t('admin.validation.capacityRange', CAPACITY_RANGE);
}
