export const FAULT_CATEGORIES = ['broken', 'missing', 'dirty', 'other'];
export const UNRESOLVED_STATUSES = ['open', 'inProgress'];

/** The server's limit for a description or a note. */
export const MAX_TEXT_LENGTH = 500;

const TARGET_STATUSES = ['inProgress', 'resolved', 'rejected'];
const MAX_EXCERPT_LENGTH = 70;

/** Counts as the server does: Unicode code points, without surrounding white space. */
export function countCharacters(text) {
  return [...text.trim().replaceAll('\r\n', '\n')].length;
}

export function isTextTooLong(text) {
  return countCharacters(text) > MAX_TEXT_LENGTH;
}

/** Returns the start of `text` as one line, without a final full stop. */
export function createExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ').replace(/\.$/, '')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

export function isUnresolved(fault) {
  return UNRESOLVED_STATUSES.includes(fault.status);
}

/** Returns the statuses that staff can move `fault` to. */
export function getTargetStatuses(fault) {
  if (fault.resource.isDeleted) return [];
  return TARGET_STATUSES.filter((status) => status !== fault.status);
}

/** True when no unresolved fault is left on the out-of-service resource of a fault detail. */
export function canReturnToService({ resource, unresolvedCount }) {
  return resource.status === 'outOfService' && unresolvedCount === 0;
}
