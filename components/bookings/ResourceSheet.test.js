import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeError } from '../../dev/server.fake';
import { useClockStore } from '../../stores/clockStore';
import { useMapStore } from '../../stores/mapStore';
import { createOffice, desk, getBerlinRange, otherDesk, room } from '../../test/bookingOffice';
import { TOMORROW, getBerlinTime } from '../../test/fixtures';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { parseInstant, parseRange } from '../../utils/time';

const findButton = (name) => screen.findByRole('button', { name, busy: false });

async function openSheet(server, resource, range) {
  await renderApp({ server });
  await screen.findByRole('button', { name: /\d+ free · Change floor/ });
  await act(() => useMapStore.getState().focusResource(resource, { shouldOpenSheet: true, range }));
}

function setServerTime(server, time, date) {
  server.now = getBerlinTime(time, date);
  act(() => useClockStore.getState().synchroniseClock(parseInstant(server.now)));
}

test("booking from now leaves the start to the server's clock and checks in", async () => {
  const { server } = createOffice({ time: '09:07' });
  await openSheet(server, desk);

  await pressButton('Book till 17:00 and check in');

  expect(await screen.findByText('Desk 4.12 is yours')).toBeOnTheScreen();
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
  expect(server.findRequests('POST /bookings')[0].body).toEqual({
    resourceId: desk.id,
    end: getBerlinTime('17:00'),
  });
});

test("at 23:50 the default ends at tomorrow's first booking", async () => {
  const { server, addOtherBooking } = createOffice({ time: '23:50' });
  addOtherBooking(room, '00:15', '01:00', TOMORROW);

  await openSheet(server, room);

  expect(await findButton('Book till 00:15 and check in')).toBeEnabled();
});

test('a booking from 22:00 to 02:00 is on the timeline of both days', async () => {
  const { server, bookings } = createOffice();
  const range = parseRange({
    start: getBerlinTime('22:00'),
    end: getBerlinTime('02:00', TOMORROW),
  });
  bookings.addBooking({ resource: room, range, userId: 'user-2' });
  await openSheet(server, room);
  expect(await screen.findByLabelText('Timeline: booked 22:00 – 02:00')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  await findButton('Book tomorrow, 09:00 – 10:00');
  expect(await screen.findByLabelText('Timeline: booked 22:00 – 02:00')).toBeOnTheScreen();
});

test('a start that passes while the sheet is open becomes now, and the end stays', async () => {
  const { server, addOtherBooking } = createOffice({ time: '08:55' });
  addOtherBooking(room, '08:00', '09:00');
  await openSheet(server, room);
  await findButton('Book 09:00 – 10:00');

  setServerTime(server, '09:20');

  expect(await findButton('Book till 10:00 and check in')).toBeEnabled();
});

test('a sheet that was left open overnight offers the default again', async () => {
  const { server } = createOffice({ time: '16:30' });
  await openSheet(server, desk);
  await findButton('Book till 17:30 and check in');

  setServerTime(server, '08:50', TOMORROW);

  expect(await findButton('Book till 17:00 and check in')).toBeEnabled();
});

test('a chosen range is kept while another screen covers the sheet', async () => {
  await openSheet(createOffice().server, room);
  fireEvent.press(await screen.findByRole('radio', { name: 'Tomorrow' }));
  await findButton('Book tomorrow, 09:00 – 10:00');
  fireEvent.press(screen.getByRole('radio', { name: '30 min' }));

  await pressButton('Report fault');
  await pressButton('Back');

  expect(await findButton('Book tomorrow, 09:00 – 09:30')).toBeEnabled();
});

test('another resource opens with its own default range', async () => {
  await openSheet(createOffice().server, room);
  await findButton('Book till 09:00 and check in');

  await act(() => useMapStore.getState().selectResource(desk.id));

  expect(await findButton('Book till 17:00 and check in')).toBeEnabled();
});

test('another time after "Just taken" is the next free one of the same duration', async () => {
  const { server, addOtherBooking } = createOffice();
  await openSheet(server, room, getBerlinRange('15:00', '15:30'));
  await findButton('Book 15:00 – 15:30');
  addOtherBooking(room, '15:00', '15:30');
  await pressButton('Book 15:00 – 15:30');
  await screen.findByText('Just taken');

  await pressButton('Choose another time');

  expect(await findButton('Book 15:30 – 16:00')).toBeEnabled();
});

test('Retry after an unanswered request reuses the idempotency key', async () => {
  const { server } = createOffice();
  server.setRoute('POST /bookings', () => {
    throw new FakeError(503, 'service_unavailable');
  });
  await openSheet(server, desk);
  await pressButton(/^Book till/);

  await pressButton('Retry');
  await findButton('Retry');

  const keys = server.findIdempotencyKeys('POST /bookings');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('booking again after releasing an unanswered booking sends a new idempotency key', async () => {
  const { server, addOwnBooking } = createOffice();
  server.setRoute('POST /bookings', () => {
    addOwnBooking(desk, '08:00', '17:00');
    throw new FakeError(503, 'service_unavailable');
  });
  await openSheet(server, desk);
  await pressButton(/^Book till/);
  await pressButton('Release');
  await screen.findByText('Release Desk 4.12?');
  await pressButton('Release');
  await findButton(/^Book till/);

  await pressButton(/^Book till/);

  expect(new Set(server.findIdempotencyKeys('POST /bookings')).size).toBe(2);
});

test('a refusal that arrives after the sheet has closed is still shown', async () => {
  const { server } = createOffice();
  let rejectRequest;
  server.setRoute(
    'POST /bookings',
    () =>
      new Promise((resolve, reject) => {
        rejectRequest = reject;
      }),
  );
  await openSheet(server, desk);
  await pressButton(/^Book till/);
  await act(() => useMapStore.getState().selectResource(null));

  await act(async () => rejectRequest(new FakeError(409, 'resource_conflict')));

  expect(await screen.findByText('Someone else has just booked this.')).toBeOnTheScreen();
});

test('a desk that is booked now leads to one that is free now', async () => {
  const { server, addOtherBooking } = createOffice();
  addOtherBooking(desk, '08:00', '16:00');
  await openSheet(server, desk);

  await pressButton(/Need one now/);
  await pressButton('Book Desk 4.11');

  expect(await screen.findByText('Desk 4.11 is yours')).toBeOnTheScreen();
});

test('keeping the own desk after a desk conflict changes nothing', async () => {
  const { server, bookings, addOwnBooking } = createOffice();
  addOwnBooking(otherDesk, '09:00', '17:00');
  await openSheet(server, desk);
  await pressButton(/^Book till/);

  await pressButton('Keep Desk 4.11');

  expect(await findButton(/^Book till/)).toBeEnabled();
  expect(bookings.listOwnBookings()).toMatchObject([{ resourceId: otherDesk.id, state: 'booked' }]);
});

test('releasing offers the freed time at once', async () => {
  const { server, addOwnBooking } = createOffice();
  addOwnBooking(desk, '08:00', '17:00');
  await openSheet(server, desk);
  await pressButton('Release');

  await screen.findByText('Release Desk 4.12?');
  await pressButton('Release');

  expect(await findButton('Book till 17:00 and check in')).toBeEnabled();
});

test('a desk that is out of service offers alternatives instead of its form', async () => {
  const brokenDesk = { ...desk, status: 'outOfService' };
  const { server } = createOffice({ resources: [brokenDesk, otherDesk] });

  await openSheet(server, brokenDesk);

  expect(await findButton('Book Desk 4.11')).toBeEnabled();
  expect(screen.queryByTestId('book-button')).toBeNull();
});

test('a resource that is not bookable says so', async () => {
  const fixedDesk = { ...desk, bookable: false };

  await openSheet(createOffice({ resources: [fixedDesk] }).server, fixedDesk);

  expect(await screen.findByText('Not bookable')).toBeOnTheScreen();
  expect(screen.queryByTestId('book-button')).toBeNull();
});
