import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { createFakeCalendar } from '../dev/calendar.fake';
import { createFakePushGateway } from '../dev/push.fake';
import { createFakeServer } from '../dev/server.fake';
import { useClockStore } from '../stores/clockStore';
import { persistedStores } from '../stores/createPersistedStore';
import { useOverlayStore } from '../stores/overlayStore';
import { NOW, createMembership } from './fixtures';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Timers then fire only while a test waits, inside `act`, and a delay takes no real time.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  [...persistedStores, useOverlayStore].forEach((store) => store.setState(store.getInitialState()));
});

/** Returns a fake server with one membership; `fields` override those of `createMembership`. */
export function createServer(fields) {
  return createFakeServer({ now: NOW, memberships: [createMembership(fields)] });
}

function createServices({ server, token }) {
  let idCount = 0;
  return {
    calendar: createFakeCalendar(),
    dateTimePicker: { openDialog: jest.fn() },
    device: {
      platform: 'ios',
      appVersion: '1.0.0',
      languageCodes: ['en'],
      createId: () => `id-${++idCount}`,
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    files: { downloadFile: jest.fn(async () => 'file:///image'), clearDownloads: jest.fn() },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn(), signalSelection: jest.fn() },
    imagePicker: {
      pickImage: jest.fn(async () => null),
      openImage: jest.fn(async () => new Blob()),
    },
    network: server.network,
    photoStorage: {
      savePhoto: jest.fn(),
      getPhotoUri: jest.fn(async (name) => `file:///${name}`),
      deletePhoto: jest.fn(),
    },
    pushGateway: createFakePushGateway(),
    screenReader: { announceMessage: jest.fn(), moveFocus: jest.fn() },
    tokenStorage: { loadToken: async () => token, saveToken: jest.fn(), clearToken: jest.fn() },
  };
}

/**
 * Renders the whole app at the deep link `path`, signed in to `server` unless `token` is null.
 * `services` adds to or replaces members of the default services. Returns `{server, services}`.
 */
export async function renderApp({
  server = createServer(),
  path = '',
  token = 'token-1',
  services: overrides = {},
} = {}) {
  const services = createServices({ server, token });
  for (const [name, members] of Object.entries(overrides)) {
    services[name] = { ...services[name], ...members };
  }
  if (token) {
    const account = {
      userId: 'user-1',
      email: 'nora@example.com',
      memberships: server.memberships,
    };
    const session = { state: { account, orgId: null }, version: 1 };
    await AsyncStorage.setItem('floorspot.session', JSON.stringify(session));
  }
  useClockStore.getState().synchroniseClock(new Date(server.now).getTime());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`floorspot://${path}`);

  render(<App services={services} />);
  await waitFor(() => expect(services.device.hideSplashScreen).toHaveBeenCalled());
  return { server, services };
}
