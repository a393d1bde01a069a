import { serializeInstant } from '../time';

/** Omits a `start` that has passed, so that the server starts at its own current step. */
export function serializeRequestRange({ start, end }, now) {
  return { start: start > now ? serializeInstant(start) : undefined, end: serializeInstant(end) };
}
