import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FakeError } from '../dev/server.fake';
import {
  createBooking,
  createFloor,
  createResource,
  getBerlinTime,
  TODAY,
  TOMORROW,
} from '../test/fixtures';
import { createServer, renderApp } from '../test/renderApp';

const FLOORS = [createFloor(), createFloor({ id: 'floor-5', name: 'Floor 5', level: 5 })];
const DESK = createResource({ id: 'desk-9', name: 'Desk 9' });
const ROOM = createResource({ id: 'birch', type: 'room', name: 'Birch', capacity: 6 });
const UPPER_DESK = createResource({
  id: 'desk-50',
  name: 'Desk 50',
  floorId: 'floor-5',
  floorName: 'Floor 5',
});
const RESOURCES = [createResource({ id: 'desk-10', name: 'Desk 10' }), DESK, ROOM, UPPER_DESK];

const createInterval = (resource, date = TODAY) => ({
  resourceId: resource.id,
  start: getBerlinTime('08:00', date),
  end: getBerlinTime('12:00', date),
});

/** `days` maps a date to fields of its availability. */
function createOfficeServer(days = {}) {
  const server = createServer();
  server.setRoute('GET /buildings', [{ id: 'building-1', name: 'Harbour House', floors: FLOORS }]);
  server.setRoute('GET /floors/{id}', ({ params }) => FLOORS.find(({ id }) => id === params.id));
  server.setRoute('GET /floors/{id}/resources', ({ params }) =>
    RESOURCES.filter(({ floorId }) => floorId === params.id),
  );
  server.setRoute('GET /floors/{id}/availability', ({ query: { date } }) => ({
    date,
    dayStart: getBerlinTime('00:00', date),
    dayEnd: getBerlinTime('24:00', date),
    busy: [],
    colleagues: [],
    faults: [],
    ...days[date],
  }));
  return server;
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function renderList(server) {
  await renderApp({ server });
  await pressControl('button', 'Show as list');
}

const findRow = (name) => screen.findByRole('button', { name });
const findTitle = (name) =>
  screen.findByRole('button', { name: new RegExp(`^${name}.*Change floor`) });

test.each([
  ['employee', 0],
  ['admin', 1],
])('without floors, an %s sees %d "Add floor" buttons', async (role, buttonCount) => {
  await renderApp({ server: createServer({ role }) });

  await screen.findByText('No floors yet');

  expect(screen.queryAllByRole('button', { name: 'Add floor' })).toHaveLength(buttonCount);
});

test("the Map opens on the floor of today's desk", async () => {
  const server = createOfficeServer();
  server.setRoute('GET /bookings', { items: [createBooking({ resource: UPPER_DESK })] });

  await renderApp({ server });

  expect(await findTitle('Floor 5')).toBeOnTheScreen();
});

test('the Map moves to another floor when its floor is deleted', async () => {
  const { server } = await renderApp({ server: createOfficeServer() });
  await findTitle('Floor 4');

  server.setRoute('GET /buildings', [{ id: 'building-1', name: 'Harbour', floors: [FLOORS[1]] }]);
  act(() => server.sendEvent({ type: 'layout', floorId: 'floor-4' }));

  expect(await findTitle('Floor 5')).toBeOnTheScreen();
});

test("the floor picker shows each floor's free count", async () => {
  const server = createOfficeServer();
  server.setRoute('GET /availability/free-counts', [{ floorId: 'floor-5', freeCount: 7 }]);
  await renderApp({ server });

  fireEvent.press(await findTitle('Floor 4'));

  const option = await screen.findByRole('radio', { name: /Floor 5/ });
  expect(await within(option).findByText('7 free')).toBeOnTheScreen();
});

test("the free count follows another member's booking", async () => {
  const { server } = await renderApp({ server: createOfficeServer() });
  await screen.findByText('3 free');

  const event = { type: 'booking', floorId: 'floor-4', isBusy: true, ...createInterval(DESK) };
  act(() => server.sendEvent(event));

  expect(await screen.findByText('2 free')).toBeOnTheScreen();
});

test('a search result on another floor opens that floor and its sheet', async () => {
  const server = createOfficeServer();
  server.setRoute('GET /resources', ({ query }) => ({
    items: query.q === '50' ? [UPPER_DESK] : [],
  }));
  await renderApp({ server });
  await pressControl('button', 'Search the office');

  fireEvent.changeText(await screen.findByRole('searchbox'), ' 50 ');
  await pressControl('button', /Desk 50/);

  expect(await findTitle('Floor 5')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Desk 50' })).toBeOnTheScreen();
});

describe('list view', () => {
  test('a row states the state, the fault and the colleague', async () => {
    const colleague = { ...createInterval(DESK), membershipId: 'mia', displayName: 'Mia Klein' };
    const faults = [{ id: 'fault-1', resourceId: DESK.id }];

    await renderList(
      createOfficeServer({ [TODAY]: { busy: [colleague], colleagues: [colleague], faults } }),
    );

    expect(await findRow('Desk 9 · Booked · Fault reported · Mia Klein')).toBeOnTheScreen();
  });

  test('desks are in numerical order', async () => {
    await renderList(createOfficeServer());

    const names = await screen.findAllByText(/^Desk \d+$/);

    expect(names.map((name) => name.props.children)).toEqual(['Desk 9', 'Desk 10']);
  });

  test('a row opens the Resource sheet', async () => {
    await renderList(createOfficeServer());

    await pressControl('button', /^Birch/);

    expect(await screen.findByRole('heading', { name: 'Birch' })).toBeOnTheScreen();
  });

  test('turning Desks off leaves the rooms', async () => {
    await renderList(createOfficeServer());
    await findRow(/^Desk 9/);

    await pressControl('checkbox', 'Desks');

    expect(screen.queryByText('Desk 9')).toBeNull();
    expect(screen.getByText('Birch')).toBeOnTheScreen();
  });

  test('states follow the chosen day', async () => {
    await renderList(
      createOfficeServer({ [TOMORROW]: { busy: [createInterval(DESK, TOMORROW)] } }),
    );
    await findRow('Desk 9 · Free');

    await pressControl('button', /Change time/);
    await pressControl('radio', 'Tomorrow');
    await pressControl('button', 'Show 2 free');

    expect(await findRow('Desk 9 · Booked')).toBeOnTheScreen();
  });

  test('without availability nothing is called free, until Retry succeeds', async () => {
    const server = createOfficeServer();
    server.setRoute('GET /floors/{id}/availability', () => {
      throw new FakeError(404, 'not_found');
    });
    await renderList(server);
    await screen.findByText(/couldn't check/);
    expect(screen.queryByText('Free')).toBeNull();

    server.setRoute('GET /floors/{id}/availability', { busy: [], colleagues: [], faults: [] });
    await pressControl('button', /Retry/);

    await waitFor(() => expect(screen.getAllByText('Free')).toHaveLength(3));
  });
});
