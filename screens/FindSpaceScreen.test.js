import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeError } from '../dev/server.fake';
import { useClockStore } from '../stores/clockStore';
import { createOffice, desk, projector, room } from '../test/bookingOffice';
import { TOMORROW, getBerlinTime } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
import { renderApp } from '../test/renderApp';
import { parseInstant } from '../utils/time';

const path = 'find';
const selectOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
const getLastSearch = (server) => server.findRequests('GET /resources/search').at(-1).query;

test('opened at 23:50, it searches the next hour', async () => {
  await renderApp({ server: createOffice({ time: '23:50' }).server, path });

  expect(await screen.findByText('2 desks free · 23:45 – 00:45')).toBeOnTheScreen();
});

test('the search follows day, type, people and mood', async () => {
  const { server } = createOffice({ time: '15:00' });
  await renderApp({ server, path });

  await selectOption('Tomorrow');
  await selectOption('Room');
  await selectOption('Call');
  await pressButton('People: Any size');
  await selectOption('4+ people');

  await waitFor(() =>
    expect(getLastSearch(server)).toEqual({
      type: 'room',
      mood: 'call',
      minCapacity: '4',
      floorId: 'floor-4',
      start: getBerlinTime('09:00', TOMORROW),
      end: getBerlinTime('10:00', TOMORROW),
    }),
  );
});

test('a duration that is chosen after the chosen start has passed counts from now', async () => {
  const { server } = createOffice({ time: '09:50' });
  const { services } = await renderApp({ server, path });
  await pressButton(/^Start time/);
  const [{ onChange }] = services.dateTimePicker.openDialog.mock.lastCall;
  act(() => onChange(parseInstant(getBerlinTime('10:00'))));
  server.now = getBerlinTime('10:16');
  act(() => useClockStore.getState().synchroniseClock(parseInstant(server.now)));

  await pressButton(/^Duration/);
  await selectOption('30 min');

  expect(await screen.findByText('2 desks free · 10:15 – 10:45')).toBeOnTheScreen();
});

test('a result that is taken during the confirmation leads to alternatives', async () => {
  const { server, addOtherBooking } = createOffice();
  await renderApp({ server, path });
  await pressButton('Book Desk 4.12');
  addOtherBooking(desk, '08:00', '12:00');

  await pressButton('Book till 17:00 and check in');

  expect(await screen.findByText('Just taken')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Book Desk 4.11' })).toBeEnabled();
});

test('booked equipment is listed with its status and without Book', async () => {
  const { server, addOtherBooking } = createOffice();
  addOtherBooking(projector, '08:00', '12:00');

  await renderApp({ server, path: 'equipment' });

  expect(await screen.findByText('Booked till 12:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book Projector 1' })).toBeNull();
});

test('the panic button offers a free room in another building without booking it', async () => {
  const { server } = createOffice();
  server.setRoute('POST /bookings/panic', () => {
    throw new FakeError(409, 'no_room_available', {
      resource: { ...room, floorName: 'Floor 1', buildingName: 'The Mill' },
      nextAvailableAt: server.now,
      offer: { start: server.now, end: getBerlinTime('08:30') },
      isOtherBuilding: true,
    });
  });
  await renderApp({ server, path });

  await pressButton(/Need a room now/);

  expect(await screen.findByText(/Birch \(Floor 1, The Mill\) is/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book till 08:30 and check in' })).toBeEnabled();
  expect(server.findRequests('POST /bookings')).toEqual([]);
});

test('the panic button says when the organisation has no rooms', async () => {
  await renderApp({ server: createOffice({ resources: [desk] }).server, path });

  await pressButton(/Need a room now/);

  expect(await screen.findByText('No rooms to book')).toBeOnTheScreen();
});
