import { getBerlinRange, room } from '../../test/bookingOffice';
import { getResourceStatus } from './resourceStatus';

const busy = [getBerlinRange('10:00', '11:00'), getBerlinRange('11:00', '12:00')];

test('a free resource is free until its next booking', () => {
  const status = getResourceStatus(room, busy, getBerlinRange('09:00', '10:00'));

  expect(status).toEqual({ state: 'free', until: busy[0].start });
});

test('a booked resource is booked until the end of back-to-back bookings', () => {
  const status = getResourceStatus(room, busy, getBerlinRange('10:15', '10:30'));

  expect(status).toEqual({ state: 'booked', until: busy[1].end });
});

test('a resource with unknown bookings has no status', () => {
  expect(getResourceStatus(room, undefined, busy[0])).toBeNull();
});

test.each([
  ['outOfService', { status: 'outOfService' }],
  ['notBookable', { bookable: false }],
])('%s takes precedence over bookings', (state, fields) => {
  expect(getResourceStatus({ ...room, ...fields }, busy, busy[0])).toEqual({ state });
});
