import { isActive } from '../utils/bookings/bookingState';
import {
  MINUTE,
  floorToStep,
  getDayRange,
  parseInstant,
  serializeInstant,
  serializeRange,
} from '../utils/time';
import { createFakeBookings } from './bookings.fake';
import { FakeError } from './server.fake';

const PANIC_DURATION = 30 * MINUTE;

/**
 * Gives the fake `server` one `floor` with `resources`, and the routes that search and book them.
 * Returns the in-memory bookings. Search results keep the order of `resources`.
 */
export function addBookingRoutes(server, { floor, resources }) {
  const getNow = () => parseInstant(server.now);
  const bookings = createFakeBookings(getNow);
  const findResource = (resourceId) => resources.find(({ id }) => id === resourceId);
  const parseRequestRange = ({ start, end }) => ({
    start: start ? parseInstant(start) : floorToStep(getNow()),
    end: parseInstant(end),
  });

  function listBusy(range) {
    return bookings
      .listOverlapping(range)
      .map(({ resourceId, start, end }) => ({ resourceId, start, end }));
  }

  function listResults(type, range) {
    return resources
      .filter((resource) => resource.type === type)
      .map((resource) => {
        const busy = listBusy(range).filter(({ resourceId }) => resourceId === resource.id);
        const isFree = busy.length === 0 && resource.bookable && resource.status === 'active';
        return { resource, isFree, busy, matchedAttributes: [], distanceM: null };
      });
  }

  const listFreeResults = (type, range) => listResults(type, range).filter(({ isFree }) => isFree);

  function getAvailability({ query: { date } }) {
    const day = getDayRange(date, server.memberships[0].organisation.timezone);
    const { start: dayStart, end: dayEnd } = serializeRange(day);
    return { date, dayStart, dayEnd, busy: listBusy(day), colleagues: [], faults: [] };
  }

  function searchResources({ query }) {
    const results = listResults(query.type, parseRequestRange(query));
    const freeResults = results.filter(({ isFree }) => isFree);
    const items = query.includeBusy ? results : freeResults;
    return {
      items,
      nextCursor: null,
      totalCount: items.length,
      freeCount: freeResults.length,
      suggestedStart: null,
      equipmentTypes: [...new Set(results.flatMap(({ resource }) => resource.equipmentType ?? []))],
    };
  }

  function listAlternatives({ params, query }) {
    return listFreeResults(findResource(params.id).type, parseRequestRange(query))
      .filter(({ resource }) => resource.id !== params.id)
      .slice(0, 3);
  }

  function listBookings({ query }) {
    const isUpcoming = query.scope === 'upcoming';
    const items = bookings
      .listOwnBookings()
      .filter((booking) => isActive(booking, getNow()) === isUpcoming)
      .sort((first, second) => first.start.localeCompare(second.start));
    return { items: isUpcoming ? items : items.reverse(), nextCursor: null };
  }

  function bookAnyRoom() {
    const range = { start: getNow(), end: getNow() + PANIC_DURATION };
    const [freeRoom] = listFreeResults('room', range);
    if (freeRoom)
      return bookings.addBooking({ resource: freeRoom.resource, range, source: 'panic' });

    const [busyRoom] = listResults('room', range);
    if (!busyRoom) throw new FakeError(409, 'no_rooms');
    const start = parseInstant(busyRoom.busy.at(-1).end);
    throw new FakeError(409, 'no_room_available', {
      resource: busyRoom.resource,
      nextAvailableAt: serializeInstant(start),
      offer: serializeRange({ start, end: start + PANIC_DURATION }),
      isOtherBuilding: false,
    });
  }

  const findBooking = ({ params }) => bookings.findBooking(params.id);
  const routes = {
    'GET /buildings': [{ id: floor.buildingId, name: floor.buildingName, floors: [floor] }],
    'GET /floors/{id}': floor,
    'GET /floors/{id}/resources': resources,
    'GET /floors/{id}/availability': getAvailability,
    'GET /resources/search': searchResources,
    'GET /resources/{id}/alternatives': listAlternatives,
    'GET /bookings': listBookings,
    'POST /bookings': ({ body }) =>
      bookings.addBooking({
        resource: findResource(body.resourceId),
        range: parseRequestRange(body),
      }),
    'POST /bookings/panic': bookAnyRoom,
    'POST /bookings/{id}/checkin': (request) => bookings.checkIn(findBooking(request)),
    'POST /bookings/{id}/extend': (request) => bookings.extendBooking(findBooking(request)),
    'POST /bookings/{id}/release': (request) => bookings.releaseBooking(findBooking(request)),
    'POST /bookings/{id}/switch': (request) =>
      bookings.switchDesk(findBooking(request), findResource(request.body.resourceId)),
  };
  Object.entries(routes).forEach(([route, handler]) => server.setRoute(route, handler));
  return bookings;
}
