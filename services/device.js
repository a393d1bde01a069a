import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

/** Rejects when no app on the phone handles `url`. */
async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the member cancels its confirmation of a call.
    const isCancelledCall = url.startsWith('tel:') && (await Linking.canOpenURL(url));
    if (!isCancelledCall) throw error;
  }
}

export function createDevice() {
  SplashScreen.preventAutoHideAsync();
  return {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    languageCodes: getLocales().map((locale) => locale.languageCode),
    createId: randomUUID,
    openUrl,
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
