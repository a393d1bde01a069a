import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../dev/push.fake';
import { FakeError } from '../dev/server.fake';
import { usePreferencesStore } from '../stores/preferencesStore';
import { createServer, renderApp } from '../test/renderApp';

const UPDATE_ROUTE = 'PATCH /me/membership';

function renderScreen(path, { membership, services } = {}) {
  const server = createServer(membership);
  server.setRoute(UPDATE_ROUTE, ({ body }) => {
    server.memberships = [{ ...server.memberships[0], ...body }];
    return server.memberships[0];
  });
  return renderApp({ server, path, services });
}

function rejectUpdates(server, ...errorArguments) {
  server.setRoute(UPDATE_ROUTE, () => {
    throw new FakeError(...errorArguments);
  });
}

function expectUpdate(server, expectedBody) {
  const listBodies = () => server.findRequests(UPDATE_ROUTE).map(({ body }) => body);
  return waitFor(() => expect(listBodies()).toEqual([expectedBody]));
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('More', () => {
  test.each([
    ['employee', []],
    ['housekeeper', ['Faults']],
    ['admin', ['Faults', 'Admin']],
  ])('the restricted entries of the role %s are %j', async (role, expectedEntries) => {
    await renderScreen('more', { membership: { role } });
    await screen.findByText('My reports');

    const entries = ['Faults', 'Admin'].filter((title) => screen.queryByText(title));

    expect(entries).toEqual(expectedEntries);
  });

  test('one membership has no organisation switcher', async () => {
    await renderScreen('more');
    await screen.findByText('My reports');

    expect(screen.queryByText('Switch organisation')).toBeNull();
  });
});

describe('Profile', () => {
  test('saving sends only the edited field and updates More', async () => {
    const { server } = await renderScreen('more');
    await pressControl('button', /Edit profile/);

    fireEvent.changeText(screen.getByLabelText('Team'), 'Research');
    await pressControl('button', 'Save');

    await expectUpdate(server, { team: 'Research' });
    expect(await screen.findByText('Research · Employee')).toBeOnTheScreen();
  });

  test('a refused phone number is explained and kept', async () => {
    const { server } = await renderScreen('profile');
    rejectUpdates(server, 422, 'validation_failed', { fields: { phone: 'invalid_phone' } });

    fireEvent.changeText(await screen.findByLabelText('Phone'), 'ask me');
    await pressControl('button', 'Save');

    await screen.findByText(/Enter one number in digits/);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('ask me');
  });

  test('leaving with unsaved text asks first', async () => {
    await renderScreen('profile');

    fireEvent.changeText(await screen.findByLabelText('Team'), 'Research');
    await pressControl('button', 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  const SHARING_SWITCH = { name: /Share my location/ };

  test('the sharing switch is saved at once', async () => {
    const { server } = await renderScreen('settings');

    await pressControl('switch', SHARING_SWITCH.name);

    await expectUpdate(server, { shareLocation: true });
    expect(screen.getByRole('switch', SHARING_SWITCH)).toBeChecked();
  });

  test('the sharing switch returns to on when turning it off fails', async () => {
    const { server } = await renderScreen('settings', { membership: { shareLocation: true } });
    rejectUpdates(server, 503, 'service_unavailable');

    await pressControl('switch', SHARING_SWITCH.name);

    await screen.findByText(/briefly unavailable/);
    await waitFor(() => expect(screen.getByRole('switch', SHARING_SWITCH)).toBeChecked());
  });

  test('the sharing switch is disabled offline', async () => {
    const { server } = await renderScreen('settings');
    await screen.findByRole('switch', SHARING_SWITCH);

    act(() => server.setReachable(false));

    expect(screen.getByRole('switch', SHARING_SWITCH)).toBeDisabled();
  });

  test('the notification switch is stored on the phone', async () => {
    await renderScreen('settings');

    await pressControl('switch', /Notifications/);

    expect(usePreferencesStore.getState().areNotificationsEnabled).toBe(false);
  });

  test("a denied permission links to the phone's settings", async () => {
    const pushGateway = createFakePushGateway({ permission: 'denied' });
    const { services } = await renderScreen('settings', { services: { pushGateway } });

    await pressControl('button', /Turned off on this phone/);

    expect(services.device.openSettings).toHaveBeenCalled();
  });

  test('Android explains the permission for punctual reminders', async () => {
    await renderScreen('settings', { services: { device: { platform: 'android' } } });

    expect(await screen.findByText(/Alarms & reminders/)).toBeOnTheScreen();
  });

  test('a chosen home zone is saved', async () => {
    const { server } = await renderScreen('settings');
    const floor = { floorId: 'floor-4', floorName: 'Floor 4', buildingName: 'Harbour House' };
    server.setRoute('GET /zones', [{ id: 'zone-1', name: 'Quiet zone', ...floor }]);

    await pressControl('button', /Home zone/);
    await pressControl('radio', 'Quiet zone');

    await expectUpdate(server, { homeZoneId: 'zone-1' });
  });

  test("a chosen language replaces the phone's", async () => {
    await renderScreen('settings', { services: { device: { languageCodes: ['fr', 'de'] } } });

    await pressControl('button', /Sprache/);
    await pressControl('radio', 'English');

    expect(await screen.findByText('Share my location')).toBeOnTheScreen();
  });
});
