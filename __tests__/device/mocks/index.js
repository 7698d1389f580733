// Import this file first. It replaces every native module that src/device/ uses.

jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-location', () => require('./location'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('react-native-nfc-manager', () => require('./nfcManager'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics-instance'),
  recordError: jest.fn(),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

jest.mock('expo-camera', () => {
  const { GRANTED_RESPONSE } = require('./permissions');
  return {
    CameraView: require('react-native').View,
    Camera: {
      getCameraPermissionsAsync: jest.fn(async () => GRANTED_RESPONSE),
      requestCameraPermissionsAsync: jest.fn(async () => GRANTED_RESPONSE),
    },
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }),
        release: jest.fn(),
      }),
    })),
  },
}));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('./fileSystem');
    const file = new File(Paths.cache, 'Print', 'generated.pdf');
    file.create({ intermediates: true, overwrite: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  function validateKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(validateKey(key)) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(validateKey(key), value)),
    deleteItemAsync: async (key) => void values.delete(validateKey(key)),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'cancel' })),
}));

afterEach(() => {
  jest.clearAllMocks();
});
