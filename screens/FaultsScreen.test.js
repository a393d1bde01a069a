import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeError } from '../dev/server.fake';
import { createChangedFault, createFault, PRINTER } from '../test/faultFixtures';
import { createFloor } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
import { createServer, renderApp } from '../test/renderApp';

const PATCH_ROUTE = 'PATCH /faults/fault-1';

function createFaultServer(role = 'housekeeper', faults = [createFault()]) {
  const server = createServer({ role });
  server.setRoute('GET /faults', { items: faults, nextCursor: null });
  server.setRoute('GET /faults/{id}', faults[0]);
  server.setRoute('GET /faults/counts', { open: 7, inProgress: 1, resolved: 0, rejected: 0 });
  server.setRoute(PATCH_ROUTE, ({ body }) => createChangedFault(body.status, body.note));
  server.setRoute('PATCH /resources/{id}/status', ({ body }) => ({ ...PRINTER, ...body }));
  return server;
}

function refuseChanges(server, status, code, details) {
  server.setRoute(PATCH_ROUTE, () => {
    throw new FakeError(status, code, details);
  });
}

describe('Faults', () => {
  const openFaults = (server = createFaultServer()) => renderApp({ server, path: 'faults' });

  test('is denied to an employee', async () => {
    await openFaults(createFaultServer('employee'));

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  });

  test('has one heading per status, with the count from the server', async () => {
    const faults = ['open', 'open', 'inProgress'].map((status, id) => createFault({ id, status }));

    await openFaults(createFaultServer('admin', faults));

    await screen.findByText('7');
    expect(screen.getAllByRole('heading', { name: /^(Open|In progress)$/ })).toHaveLength(2);
  });

  test('filters by floor', async () => {
    const server = createFaultServer();
    const floors = [createFloor(), createFloor({ id: 'floor-5', name: 'Floor 5' })];
    server.setRoute('GET /buildings', [{ id: 'building-1', name: 'Harbour House', floors }]);
    await openFaults(server);

    fireEvent.press(await screen.findByRole('radio', { name: 'Floor 5' }));

    await waitFor(() =>
      expect(server.findRequests('GET /faults').at(-1).query.floorId).toBe('floor-5'),
    );
  });

  test('sends the new status with the note and the status that was on screen', async () => {
    const { server } = await openFaults();
    await pressButton('Resolved');
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), ' New roller ');

    await pressButton('Mark as resolved');

    await screen.findByText('Printer 4A: fault resolved');
    expect(server.findRequests(PATCH_ROUTE)[0].body).toEqual({
      status: 'resolved',
      expectedStatus: 'open',
      note: 'New roller',
    });
  });

  test('a rejection needs a reason', async () => {
    const { server } = await openFaults();
    await pressButton('Rejected');

    await pressButton('Reject report');

    expect(await screen.findByText('Tell the reporter why.')).toBeOnTheScreen();
    expect(server.findRequests(PATCH_ROUTE)).toEqual([]);
  });

  test('a failed change keeps the note', async () => {
    const { server } = await openFaults();
    refuseChanges(server, 503, 'service_unavailable');
    await pressButton('In progress');
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Part ordered');

    await pressButton('Mark as in progress');

    await screen.findByText(/briefly unavailable/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Part ordered');
  });

  test("shows a colleague's earlier change", async () => {
    const { server } = await openFaults();
    refuseChanges(server, 409, 'fault_changed', { fault: createChangedFault('rejected', 'Works') });
    await pressButton('Resolved');

    await pressButton('Mark as resolved');

    expect(
      await screen.findByText('Henrik Falk has already marked this as rejected: “Works”'),
    ).toBeOnTheScreen();
  });

  test('resolving the last fault offers to put the resource back in service', async () => {
    const { server } = await openFaults();
    const resource = { ...PRINTER, status: 'outOfService' };
    server.setRoute(
      PATCH_ROUTE,
      createChangedFault('resolved', null, { resource, unresolvedCount: 0 }),
    );
    await pressButton('Resolved');
    await pressButton('Mark as resolved');

    await pressButton('Back in service');

    expect(await screen.findByText('Printer 4A is back in service.')).toBeOnTheScreen();
  });

  test('status changes are disabled offline', async () => {
    const { server } = await openFaults();
    const button = await screen.findByRole('button', { name: 'Resolved' });

    act(() => server.setReachable(false));

    expect(button).toBeDisabled();
  });
});

describe('Fault detail', () => {
  const openFault = (role, fault = createFault()) =>
    renderApp({ server: createFaultServer(role, [fault]), path: 'faults/fault-1' });

  test('lists the history, newest first', async () => {
    await openFault('housekeeper', createChangedFault('inProgress', 'Part ordered'));

    expect(await screen.findByTestId('fault-history')).toHaveTextContent(
      /In progress.*Henrik Falk.*Part ordered.*Reported.*07:48 · Mina Kim/,
    );
  });

  test('gives an employee no staff actions', async () => {
    await openFault('employee');

    await screen.findByRole('button', { name: 'Show on map' });
    expect(screen.queryByRole('button', { name: /Resolved|out of service/ })).toBeNull();
  });

  test('setting the resource out of service asks first', async () => {
    await openFault('housekeeper');
    await pressButton('Set out of service');
    await screen.findByText(/Existing bookings stay/);

    await pressButton('Set out of service');

    expect(await screen.findByText('Printer 4A is out of service.')).toBeOnTheScreen();
  });

  test('opens the photo at full size', async () => {
    await openFault('employee', createFault({ photoUrl: '/files/photo' }));

    await pressButton('Show full-size photo');

    expect(await screen.findByRole('img', { name: 'Photo of the fault' })).toBeOnTheScreen();
  });
});
