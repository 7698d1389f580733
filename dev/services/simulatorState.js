const STORAGE_KEY = 'simulator';

/** The part of the state that survives a restart. */
const DEFAULT_SETTINGS = {
  isOnline: true,
  /** Null means that the phone gets no GPS fix. */
  position: { lat: 53.5438, lng: 9.9912, accuracy_m: 8, mock_location: false },
  permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
  nfcStatus: 'ready',
  isMapAvailable: true,
  languageTag: 'en-GB',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  /** The server's clock minus real time. */
  serverClockOffsetMs: 0,
  /** The phone's clock minus the server's. */
  clockSkewMs: 0,
};

const INITIAL_SESSION_STATE = {
  // Inputs that wait for the app to consume them.
  presentedNfcUid: null,
  presentedQrCode: null,
  nextDocument: null,
  initialUrl: null,

  // What the app is doing now.
  launchCount: 0,
  isNfcReading: false,
  isQrScannerOpen: false,
  isSirenOn: false,
  isSplashScreenVisible: true,
  keepAwakeTags: [],
  notifications: [],
  scheduledNotifications: [],

  // What the app has done, oldest first.
  vibrations: [],
  printedDocuments: [],
  sharedFiles: [],
  openedUrls: [],
  calledPhoneNumbers: [],
  openedSettings: [],
  registeredPushTokens: [],
  recordedErrors: [],
};

export function createSimulatorState(storage) {
  const listeners = new Set();
  const storedSettings = JSON.parse(storage.getItem(STORAGE_KEY));
  let state = { ...DEFAULT_SETTINGS, ...storedSettings, ...INITIAL_SESSION_STATE };

  function saveSettings() {
    const entries = Object.keys(DEFAULT_SETTINGS).map((key) => [key, state[key]]);
    storage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  }

  function setState(changes) {
    state = { ...state, ...changes };
    if (Object.keys(changes).some((key) => key in DEFAULT_SETTINGS)) saveSettings();
    [...listeners].forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Calls `listener` with the new value each time `state[key]` changes. */
  function subscribeToKey(key, listener) {
    let previousValue = state[key];
    return subscribe(() => {
      if (state[key] === previousValue) return;
      previousValue = state[key];
      listener(previousValue);
    });
  }

  return {
    getState: () => state,
    setState,
    append: (key, item) => setState({ [key]: [...state[key], item] }),
    subscribe,
    subscribeToKey,
  };
}
