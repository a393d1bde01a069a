import overlapCases from '../server/tests/bookings/overlap_cases.json';
import { createOffice, desk, getBerlinRange, otherDesk } from '../test/bookingOffice';
import { serializeRange } from '../utils/time';

async function postBooking({ network }, resource, times) {
  const request = new Request(`${network.apiUrl}/bookings`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ resourceId: resource.id, ...serializeRange(getBerlinRange(...times)) }),
  });
  return (await network.fetch(request)).json();
}

test.each(overlapCases)('a request that $name', async ({ existing, requested, isConflict }) => {
  const { server, bookings, addOtherBooking } = createOffice({ time: '07:00' });
  addOtherBooking(desk, ...existing);

  const response = await postBooking(server, desk, requested);

  expect(response.code).toBe(isConflict ? 'resource_conflict' : undefined);
  expect(bookings.listOwnBookings()).toHaveLength(isConflict ? 0 : 1);
});

test('a second desk at the same time is refused with the first booking', async () => {
  const { server, addOwnBooking } = createOffice();
  const booking = addOwnBooking(desk, '09:00', '17:00');

  const response = await postBooking(server, otherDesk, ['10:00', '11:00']);

  expect(response).toMatchObject({ code: 'desk_conflict', booking });
});
