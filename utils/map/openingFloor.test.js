import { getBerlinTime, TODAY, TOMORROW } from '../../test/fixtures';
import { chooseOpeningFloorId } from './openingFloor';

const OPTIONS = {
  floors: ['first', 'home', 'viewed', 'desk'].map((id) => ({ id })),
  bookings: [],
  lastViewedFloorId: 'viewed',
  homeZone: { floorId: 'home' },
  today: TODAY,
  timezone: 'Europe/Berlin',
};

const createBookings = (type, date) => [
  { resource: { type, floorId: 'desk' }, start: getBerlinTime('14:00', date) },
];

test.each([
  ["today's desk comes first", { bookings: createBookings('desk', TODAY) }, 'desk'],
  ["tomorrow's desk is ignored", { bookings: createBookings('desk', TOMORROW) }, 'viewed'],
  ["today's room is ignored", { bookings: createBookings('room', TODAY) }, 'viewed'],
  ['the home zone follows the last viewed floor', { lastViewedFloorId: null }, 'home'],
  ['a deleted floor is skipped', { lastViewedFloorId: 'deleted' }, 'home'],
  ['the first floor is the default', { lastViewedFloorId: null, homeZone: null }, 'first'],
])('%s', (_, overrides, expected) => {
  expect(chooseOpeningFloorId({ ...OPTIONS, ...overrides })).toBe(expected);
});
