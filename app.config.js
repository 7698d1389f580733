const { ios: permissionTexts } = require('./assets/locales/en.json');
const { findFirebaseFiles } = require('./firebase.config');
const { version } = require('./package.json');

const BRAND_COLOR = '#1C3270';
const LANGUAGES = ['en', 'de', 'es'];
const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

/** Expo sets NODE_ENV to production whenever it bundles for a release. */
function getApiUrl() {
  const apiUrl = process.env.API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// address in API_URL, but API_URL=${apiUrl}`);
  }
  return (apiUrl || DEVELOPMENT_API_URL).replace(/\/$/, '');
}

function listPlugins(googleMapsApiKey) {
  return [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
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
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'default',
        sounds: ['./assets/alarm.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'react-native-nfc-manager',
      { nfcPermission: permissionTexts.NFCReaderUsageDescription, includeNdefEntitlement: false },
    ],
  ];
}

const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = () => {
  const applicationId = process.env.APPLICATION_ID || 'com.watchpost.app';
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const firebaseFiles = findFirebaseFiles();
  const hasFirebase = { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) };

  return {
    name: 'Watchpost',
    slug: 'watchpost',
    scheme: 'watchpost',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./assets/locales/${code}.json`])),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      googleServicesFile: firebaseFiles.ios,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
      googleServicesFile: firebaseFiles.android,
      // A backup would copy the outbox and the cached company data off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android can delay a welfare reminder past the check's deadline.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The system pickers need no storage permission.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ...listPlugins(googleMapsApiKey),
      ...(hasFirebase.android || hasFirebase.ios ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl: getApiUrl(), hasFirebase, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  };
};
