import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { createDevice } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de' }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test("reports the app's version and the phone's languages", () => {
  expect(createDevice()).toMatchObject({ appVersion: '1.2.3', languageCodes: ['de', 'en'] });
});

test('keeps the splash screen until the app hides it', () => {
  createDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No handler'));
  Linking.canOpenURL.mockResolvedValue(false);
  await expect(createDevice().openUrl('tel:123')).rejects.toThrow('No handler');
});

test('openUrl resolves when the member cancels a call', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);
  await expect(createDevice().openUrl('tel:123')).resolves.toBeUndefined();
});
