import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeError } from '../dev/server.fake';
import { useReportQueueStore } from '../stores/reportQueueStore';
import {
  createChangedFault,
  createFault,
  createQueuedReport,
  PRINTER,
} from '../test/faultFixtures';
import { createMembership, createResource } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
import { createServer, renderApp } from '../test/renderApp';

const createPage = (items) => ({ items, nextCursor: null });
const getQueuedReports = () => useReportQueueStore.getState().reports;

let server;

beforeEach(() => {
  server = createServer();
  server.setRoute('GET /resources/{id}', PRINTER);
  server.setRoute('GET /faults', createPage([]));
  server.setRoute('POST /faults', createFault());
});

function refuseReports(status, code) {
  server.setRoute('POST /faults', () => {
    throw new FakeError(status, code);
  });
}

describe('Report fault', () => {
  async function openForm({ description = 'Tray 2 jams.', services } = {}) {
    const app = await renderApp({ server, path: 'report/printer-1', services });
    fireEvent.changeText(await screen.findByLabelText('Description'), description);
    return app;
  }

  const rejectPicking = (code) => ({ imagePicker: { pickImage: () => Promise.reject({ code }) } });

  test('shows the faults that the resource already has', async () => {
    const faults = [createFault(), createFault({ id: 'fault-2', resource: createResource() })];
    server.setRoute('GET /floors/{id}/availability', { busy: [], colleagues: [], faults });

    await openForm();

    expect(await screen.findAllByText('Tray 2 jams · open')).toHaveLength(1);
  });

  test('a description above 500 characters is kept but cannot be sent', async () => {
    await openForm({ description: 'a'.repeat(501) });

    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('the report is sent without a photo when camera access is denied', async () => {
    await openForm({ services: rejectPicking('permission_denied') });
    await pressButton('Take photo');
    await screen.findByText(/Camera access is off/);

    await pressButton('Send report');

    expect(await screen.findByText('Thanks! Your report was sent.')).toBeOnTheScreen();
  });

  test('a file that is not an image gets a message and keeps the description', async () => {
    await openForm({ services: rejectPicking('unsupported_image') });

    await pressButton('Choose');

    expect(await screen.findByText(/That file isn't a photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tray 2 jams.');
  });

  test('a refused report stays in the form and not in the queue', async () => {
    refuseReports(422, 'corrupt_image');
    await openForm();

    await pressButton('Send report');

    expect(await screen.findByText(/The photo is damaged/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tray 2 jams.');
    expect(getQueuedReports()).toEqual([]);
  });

  test('a failed upload leaves the report waiting in My reports', async () => {
    refuseReports(503, 'service_unavailable');
    await openForm();

    await pressButton('Send report');

    expect(await screen.findByTestId('queued-report')).toHaveTextContent(/Tray 2 jams.*Waiting/);
  });

  test('the report goes to the resource and category that were chosen last', async () => {
    server.setRoute('GET /resources', createPage([createResource()]));
    await openForm();
    await pressButton('Printer 4A, choose something else');
    fireEvent.press(await screen.findByRole('radio', { name: /Desk 4.12/ }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Dirty' }));
    act(() => server.setReachable(false));

    await pressButton('Send when online');

    await screen.findByTestId('queued-report');
    expect(getQueuedReports()).toMatchObject([{ resource: { id: 'desk-12' }, category: 'dirty' }]);
  });

  test('leaving with a typed description asks first', async () => {
    await openForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('My reports', () => {
  async function openMyReports(queuedReports = [], path = 'reports') {
    const stored = { version: 1, state: { reports: queuedReports } };
    await AsyncStorage.setItem('floorspot.reportQueue', JSON.stringify(stored));
    return renderApp({ server, path });
  }

  test('shows a status change and its note live', async () => {
    server.setRoute('GET /faults', createPage([createFault()]));
    await openMyReports();
    await screen.findByText('Open');

    server.setRoute('GET /faults', createPage([createChangedFault('resolved', 'New roller')]));
    act(() => server.sendEvent({ type: 'fault' }));

    expect(await screen.findByText('New roller')).toBeOnTheScreen();
  });

  test('a waiting report is sent on opening the app', async () => {
    await openMyReports([createQueuedReport()]);

    await screen.findByText('Your report on Printer 4A was sent.');
    expect(server.findRequests('POST /faults')).toHaveLength(1);
  });

  test("another user's report is neither shown nor sent", async () => {
    await openMyReports([createQueuedReport({ userId: 'user-2' })]);

    await screen.findByText('No reports yet');
    expect(server.findRequests('POST /faults')).toEqual([]);
  });

  test('an expired session keeps the report', async () => {
    refuseReports(401, 'unauthenticated');

    const { services } = await openMyReports([createQueuedReport()]);

    await waitFor(() => expect(services.tokenStorage.clearToken).toHaveBeenCalled());
    expect(getQueuedReports()).toEqual([createQueuedReport()]);
  });

  test('a report that the server refuses says why', async () => {
    refuseReports(404, 'not_found');

    await openMyReports([createQueuedReport()]);

    expect(await screen.findByText(/no longer exists. Choose another one/)).toBeOnTheScreen();
  });

  test("View opens a refused report in the report's organisation", async () => {
    server.memberships.push(createMembership({ id: 'membership-2', orgId: 'org-2' }));
    refuseReports(404, 'not_found');
    await openMyReports([createQueuedReport({ orgId: 'org-2' })], 'bookings');

    await pressButton('View');

    expect(await screen.findByTestId('queued-report')).toHaveTextContent(/Tray 2 jams/);
  });

  test.each([
    ['one of several memberships', [createMembership()]],
    ['the last membership', []],
  ])('after losing %s, its report is discarded after a question', async (_, memberships) => {
    server.memberships = memberships;
    refuseReports(403, 'no_membership');
    await openMyReports([createQueuedReport({ orgId: 'org-2' })]);
    await screen.findByText(/report on Printer 4A can't be sent/);

    await pressButton('Discard');

    expect(getQueuedReports()).toEqual([]);
  });

  test('a refused report can be edited and sent again', async () => {
    await openMyReports([
      createQueuedReport({ photoName: 'a.jpeg', refusalCode: 'corrupt_image' }),
    ]);
    await pressButton('Edit');
    await pressButton('Remove photo');

    await pressButton('Send report');

    await screen.findByText('Thanks! Your report was sent.');
    expect(getQueuedReports()).toEqual([]);
  });

  test('a refused report can be discarded after a confirmation', async () => {
    await openMyReports([createQueuedReport({ refusalCode: 'not_found' })]);
    await pressButton('Discard');
    await screen.findByText('Discard this report?');

    await pressButton('Discard');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  test('signing out with an unsent report asks first, then deletes it', async () => {
    await openMyReports([createQueuedReport({ refusalCode: 'not_found' })], 'settings');
    await pressButton('Sign out');
    await screen.findByText("1 fault report hasn't been sent. Signing out deletes it.");

    await pressButton('Delete and sign out');

    await waitFor(() => expect(server.findRequests('POST /auth/logout')).toHaveLength(1));
    expect(getQueuedReports()).toEqual([]);
  });
});
