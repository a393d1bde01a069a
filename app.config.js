const { version } = require('./package.json');

const BACKGROUND_COLOR = '#201925';
const permissionTexts = require('./locales/native/en.json').ios;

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
  ios: { bundleIdentifier: 'app.floorspot', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.floorspot',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Lets a reminder fire at its exact time instead of in the system's next batch.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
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
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#B524D6' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    '@react-native-community/datetimepicker',
  ],
};
