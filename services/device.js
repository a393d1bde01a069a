import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

export function createDevice() {
  SplashScreen.preventAutoHideAsync();
  return {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    languageCodes: getLocales().map((locale) => locale.languageCode),
    createId: randomUUID,
    /** Rejects when no app on the phone handles `url`. */
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
