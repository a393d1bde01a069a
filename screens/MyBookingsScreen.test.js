import { screen, waitFor } from '@testing-library/react-native';
import { createOffice, desk, getBerlinRange, room } from '../test/bookingOffice';
import { TOMORROW, getBerlinTime } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
import { renderApp } from '../test/renderApp';
import { parseRange } from '../utils/time';

const path = 'bookings';

function createOfficeWithDesk(time) {
  const office = createOffice({ time });
  office.addOwnBooking(desk, '09:00', '17:00');
  return office;
}

test('in Los Angeles at 23:30, a booking at 09:00 is listed under Tomorrow', async () => {
  const { server, bookings } = createOffice({ organisation: { timezone: 'America/Los_Angeles' } });
  server.now = '2027-01-11T23:30-08:00';
  const range = parseRange({ start: '2027-01-12T09:00-08:00', end: '2027-01-12T10:00-08:00' });
  bookings.addBooking({ resource: desk, range });

  await renderApp({ server, path });

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByText(/^09:00 – 10:00/)).toBeOnTheScreen();
});

test('in Chicago at 11:53, a booking that ends at 13:00 is still upcoming', async () => {
  const { server, bookings } = createOffice({ organisation: { timezone: 'America/Chicago' } });
  server.now = '2027-01-11T11:53-06:00';
  const range = parseRange({ start: '2027-01-11T09:00-06:00', end: '2027-01-11T13:00-06:00' });
  bookings.addBooking({ resource: desk, range });

  await renderApp({ server, path });

  expect(await screen.findByText(/^09:00 – 13:00/)).toBeOnTheScreen();
});

test('Check in states its deadline and checks in', async () => {
  await renderApp({ server: createOfficeWithDesk('08:50').server, path });

  await pressButton('Check in by 09:15');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('Extend says when the next 30 minutes are taken', async () => {
  const { server, addOtherBooking } = createOfficeWithDesk();
  addOtherBooking(desk, '17:15', '18:00');
  await renderApp({ server, path });

  await pressButton('Extend 30 min');

  expect(await screen.findByText("Desk 4.12 isn't free for another 30 minutes.")).toBeOnTheScreen();
});

test('Add to calendar passes the booking to the calendar', async () => {
  const addEvent = jest.fn(async () => 'saved');
  await renderApp({
    server: createOfficeWithDesk().server,
    path,
    services: { calendar: { addEvent } },
  });

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(addEvent).toHaveBeenCalledWith({
    title: 'Desk 4.12',
    location: 'Floor 4, Harbour House',
    timezone: 'Europe/Berlin',
    ...getBerlinRange('09:00', '17:00'),
  });
});

test('Add to calendar is hidden once access is denied', async () => {
  let isDenied = false;
  const calendar = {
    isAccessDenied: async () => isDenied,
    async addEvent() {
      isDenied = true;
      return 'denied';
    },
  };
  await renderApp({ server: createOfficeWithDesk().server, path, services: { calendar } });

  await pressButton('Add to calendar');

  await waitFor(() => expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen());
});

test('Book again opens the sheet at the same time on the next day that works', async () => {
  const { server, addOwnBooking } = createOffice();
  addOwnBooking(room, '09:00', '10:30');
  server.now = getBerlinTime('12:00');
  await renderApp({ server, path: `${path}?scope=past` });

  await pressButton('Book again');
  await screen.findByRole('button', { name: 'Book tomorrow, 09:00 – 10:30', busy: false });
  await pressButton(/^Book tomorrow/);

  await screen.findByText('Birch is yours');
  expect(server.findRequests('POST /bookings')[0].body.start).toBe(
    getBerlinTime('09:00', TOMORROW),
  );
});
