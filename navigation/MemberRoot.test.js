import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../dev/push.fake';
import { FakeError } from '../dev/server.fake';
import { createBooking } from '../test/fixtures';
import { pressButton } from '../test/pressButton';
import { createServer, renderApp } from '../test/renderApp';

const CACHE_KEY = 'floorspot.cache';

async function renderWithBooking() {
  const server = createServer();
  server.setRoute('GET /bookings', { items: [createBooking()], nextCursor: null });
  const pushGateway = createFakePushGateway({ permission: 'granted' });
  await renderApp({ server, path: 'bookings', services: { pushGateway } });
  await waitFor(() => expect(pushGateway.scheduled).not.toEqual([]));
  return { server, pushGateway };
}

async function removeMembership(server) {
  server.memberships = [];
  server.sendEvent({ type: 'people' });
  await screen.findByText('Ask your office admin for an invite');
}

test("a removed member's reminders are cancelled", async () => {
  const { server, pushGateway } = await renderWithBooking();
  await removeMembership(server);
  expect(pushGateway.scheduled).toEqual([]);
});

test("a removed member's offline copy is deleted", async () => {
  const { server } = await renderWithBooking();
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Desk 4.12'));
  await removeMembership(server);
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});

test('an open question does not outlast the session', async () => {
  const { server } = await renderWithBooking();
  await pressButton('Release');
  await screen.findByText('Release Desk 4.12?');

  server.setRoute('GET /me', () => {
    throw new FakeError(401, 'unauthenticated');
  });
  server.sendEvent({ type: 'people' });

  await screen.findByText('Sign in with e-mail', { includeHiddenElements: true });
  expect(screen.queryByText('Release Desk 4.12?')).toBeNull();
});
