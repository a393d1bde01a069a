import { formatMetres, getFloorSize } from './floorSize';
import { LEVEL_RANGE, WIDTH_RANGE, isInRange, parseMetres } from './validation';

const FIRST_LEVEL = 1;

function suggestLevel(name, floors) {
  const namedLevel = Number(name?.match(/(?:^|\s)(-?\d+)/)?.[1]);
  if (isInRange(namedLevel, LEVEL_RANGE)) return namedLevel;
  if (floors.length === 0) return FIRST_LEVEL;
  return Math.min(Math.max(...floors.map((floor) => floor.level)) + 1, LEVEL_RANGE.max);
}

/**
 * Fills in the `name` and `level` that the admin has not entered. Each follows the other, and
 * without either the floor is the one above `floors`.
 */
export function suggestNameAndLevel({ name, level }, floors, t) {
  const suggestedLevel = level ?? suggestLevel(name, floors);
  const suggestedName =
    suggestedLevel === 0
      ? t('admin.floor.groundName')
      : t('admin.floor.defaultName', { level: suggestedLevel });
  return { name: name ?? suggestedName, level: suggestedLevel };
}

/** Returns the size of `plan` at the width in `widthText`, or null if either is unusable. */
export function parseFloorSize(widthText, plan) {
  const widthM = parseMetres(widthText);
  return plan && isInRange(widthM, WIDTH_RANGE) ? getFloorSize(widthM, plan.aspectRatio) : null;
}

export function formatWidthInput(widthM, language) {
  return formatMetres(widthM, language, 2);
}

/** Returns the text of the preview's dimension line. `size` can be null. */
export function formatWidthLabel(size, language) {
  return `${size ? formatWidthInput(size.widthM, language) : '?'} m`;
}
