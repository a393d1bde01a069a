/** An office on the fake server, for tests of the booking screens. */
import { addBookingRoutes } from '../dev/bookingRoutes.fake';
import { createFakeServer } from '../dev/server.fake';
import { parseRange } from '../utils/time';
import { createFloor, createMembership, createResource, getBerlinTime } from './fixtures';

export const desk = createResource({ attributes: ['standing'] });
export const otherDesk = createResource({ id: 'desk-11', name: 'Desk 4.11', x: 8.7 });
export const room = createResource({ id: 'birch', type: 'room', name: 'Birch', y: 3, capacity: 6 });
export const projector = createResource({
  id: 'projector',
  type: 'equipment',
  equipmentType: 'projector',
  name: 'Projector 1',
  y: 20,
});

export function getBerlinRange(startTime, endTime, date) {
  return parseRange({ start: getBerlinTime(startTime, date), end: getBerlinTime(endTime, date) });
}

/** Returns the `server`, at the Berlin time `time`, its `bookings`, and two ways to add one. */
export function createOffice({
  time = '08:00',
  resources = [desk, otherDesk, room, projector],
  organisation,
} = {}) {
  const memberships = [createMembership({ organisation })];
  const server = createFakeServer({ now: getBerlinTime(time), memberships });
  const bookings = addBookingRoutes(server, { floor: createFloor(), resources });
  return {
    server,
    bookings,
    addOwnBooking: (resource, ...times) =>
      bookings.addBooking({ resource, range: getBerlinRange(...times) }),
    addOtherBooking: (resource, ...times) =>
      bookings.addBooking({ resource, range: getBerlinRange(...times), userId: 'user-2' }),
  };
}
