const { withEntitlementsPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#201925';
const permissionTexts = require('./locales/native/en.json').ios;

/** All notifications are local, and a free Apple account cannot sign an app with push. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

module.exports = {
  name: 'Floorspot',
  slug: 'floorspot',
  scheme: 'floorspot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: '#B524D6',
  icon: './assets/icon.png',
  locales: { en: './locales/native/en.json', de: './locales/native/de.json' },
  ios: {
    bundleIdentifier: 'app.floorspot',
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: 'app.floorspot',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Lets a reminder fire at its exact time instead of in the system's next batch.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it below Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // A plugin's changes are applied after those of the plugins that follow it.
    withoutPushEntitlement,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // A right-to-left layout would mirror the plan's labels but not its pins.
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#B524D6' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    '@react-native-community/datetimepicker',
  ],
};
