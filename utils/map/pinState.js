import { hasOverlap, parseRange } from '../time';

/**
 * @typedef {object} Pin
 * @property {import('../../api/client').Schemas['Resource']} resource
 * @property {'free' | 'booked' | 'outOfService' | 'neutral'} state
 * @property {{membershipId: string, displayName: string} | null} colleague
 * @property {boolean} isOwn
 * @property {boolean} hasFault
 */

export const MAP_FILTERS = ['desk', 'room', 'equipment', 'people', 'faults'];

/** Merges the availability responses of consecutive `days`, with times in epoch milliseconds. */
export function parseAvailability(days) {
  const parseInterval = (interval) => ({ ...interval, ...parseRange(interval) });
  return {
    busy: days.flatMap((day) => day.busy.map(parseInterval)),
    colleagues: days.flatMap((day) => day.colleagues.map(parseInterval)),
    faults: days[0].faults,
  };
}

function collectResourceIds(items) {
  return new Set(items.map((item) => item.resourceId));
}

function getPinState(resource, busyIds) {
  if (resource.status === 'outOfService') return 'outOfService';
  if (!resource.bookable || !busyIds) return 'neutral';
  return busyIds.has(resource.id) ? 'booked' : 'free';
}

/**
 * Derives each resource's pin for `range`. All times are epoch milliseconds. Without
 * `availability`, pins are neutral: an unknown state is never shown as free.
 *
 * @returns {Pin[]}
 */
export function createPins({ resources, availability, ownBookings = [], range }) {
  const selectInRange = (intervals) => intervals.filter((interval) => hasOverlap(interval, range));
  const busyIds = availability && collectResourceIds(selectInRange(availability.busy));
  const ownIds = collectResourceIds(selectInRange(ownBookings));
  const faultyIds = collectResourceIds(availability?.faults ?? []);
  const colleagues = new Map();
  for (const colleague of selectInRange(availability?.colleagues ?? [])) {
    const isEarliest = !(colleagues.get(colleague.resourceId)?.start < colleague.start);
    if (isEarliest) colleagues.set(colleague.resourceId, colleague);
  }

  return resources.map((resource) => {
    const isOwn = ownIds.has(resource.id);
    return {
      resource,
      state: getPinState(resource, busyIds),
      colleague: isOwn ? null : (colleagues.get(resource.id) ?? null),
      isOwn,
      hasFault: faultyIds.has(resource.id),
    };
  });
}

/**
 * A pin stays when its type is in `filters`, when it carries a colleague or fault that `filters`
 * includes, or when it is `selectedResourceId`.
 */
export function filterPins(pins, filters, selectedResourceId) {
  const showsPeople = filters.includes('people');
  const showsFaults = filters.includes('faults');
  const visiblePins = [];
  for (const pin of pins) {
    const colleague = showsPeople ? pin.colleague : null;
    const hasFault = showsFaults && pin.hasFault;
    if (pin.resource.id === selectedResourceId) {
      visiblePins.push(pin);
    } else if (colleague || hasFault || filters.includes(pin.resource.type)) {
      const isUnchanged = colleague === pin.colleague && hasFault === pin.hasFault;
      visiblePins.push(isUnchanged ? pin : { ...pin, colleague, hasFault });
    }
  }
  return visiblePins;
}

export function countFreePins(pins) {
  return pins.filter((pin) => pin.state === 'free').length;
}
