import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Keyboard } from 'react-native';
import { useConnectionStore } from './stores/connectionStore';
import { createMembership } from './test/fixtures';
import { createServer, renderApp } from './test/renderApp';

afterEach(() => jest.clearAllMocks());

async function openSignOutDialog() {
  const { services } = await renderApp({ path: 'more' });
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Cancel' });
  return services;
}

function setAppState(state) {
  AppState.currentState = state;
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

describe('a dialog', () => {
  test("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSignOutDialog();

    // Android calls the most recent listener first.
    const [, handleBack] = addListener.mock.lastCall;
    await act(async () => handleBack());

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await openSignOutDialog();

    await act(async () => fireEvent(screen.getByText('Cancel'), 'accessibilityEscape'));

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openSignOutDialog();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("takes the screen reader's focus", async () => {
    const { screenReader } = await openSignOutDialog();

    await waitFor(() => expect(screenReader.moveFocus).toHaveBeenCalled());
  });
});

test('the launch link does not reopen after an organisation switch', async () => {
  const server = createServer();
  const membership = createMembership({ id: 'membership-2', orgId: 'org-2' });
  server.memberships.push({
    ...membership,
    organisation: { ...membership.organisation, name: 'Other office' },
  });
  await renderApp({ server, path: 'more' });

  await userEvent.press(await screen.findByText('Switch organisation'));
  await userEvent.press(await screen.findByRole('radio', { name: /Other office/ }));

  expect(await screen.findByText('No floors yet')).toBeOnTheScreen();
});

test('going offline is announced', async () => {
  const { server, services } = await renderApp();
  await screen.findByText('No floors yet');

  await act(async () => server.setReachable(false));

  expect(services.screenReader.announceMessage).toHaveBeenCalledWith('Offline');
});

test('returning to the foreground while offline probes the server at once', async () => {
  const { server } = await renderApp();
  await screen.findByText('No floors yet');
  await setAppState('background');
  await act(async () => useConnectionStore.getState().markOffline());

  await setAppState('active');

  expect(server.findRequests('GET /health')).toHaveLength(1);
});
