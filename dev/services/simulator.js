import axios from 'axios';

import { saveTokens } from '../../src/api/tokenStorage';

import { createFakeSecureStore } from './files';
import { createSimulatorState } from './simulatorState';

const CLOCK_TOLERANCE_MS = 1000;

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The world around one phone. The simulator panel, Jest and Playwright all drive this object. */
export function createSimulator({ apiUrl, storage }) {
  const store = createSimulatorState(storage);
  const { getState, setState } = store;
  const urlEmitter = createEmitter();
  const tapEmitter = createEmitter();
  // This client does not use the fake network, so it works while the phone is offline.
  const serverClient = axios.create({ baseURL: apiUrl });

  function getTime() {
    return Date.now() + getState().serverClockOffsetMs + getState().clockSkewMs;
  }

  function showDueNotifications() {
    const { notifications, scheduledNotifications } = getState();
    const dueNotifications = scheduledNotifications.filter(({ time }) => time <= getTime());
    if (dueNotifications.length === 0) return;
    setState({
      notifications: [...notifications, ...dueNotifications],
      scheduledNotifications: scheduledNotifications.filter(
        (notification) => !dueNotifications.includes(notification),
      ),
    });
  }

  async function syncClock() {
    const requestTime = Date.now();
    const { data } = await serverClient.get('/dev/clock');
    const serverClockOffsetMs = Date.parse(data.current_time) - Date.now();
    // The measured offset varies with latency, which would make countdowns jump.
    const toleranceMs = CLOCK_TOLERANCE_MS + Date.now() - requestTime;
    if (Math.abs(serverClockOffsetMs - getState().serverClockOffsetMs) > toleranceMs) {
      setState({ serverClockOffsetMs });
    }
    showDueNotifications();
  }

  /** Sets the server's clock, and with it the phone's. `time` is any argument of `new Date()`. */
  async function setTime(time) {
    await serverClient.put('/dev/clock', { current_time: new Date(time).toISOString() });
    setState({ serverClockOffsetMs: new Date(time).getTime() - Date.now() });
    showDueNotifications();
  }

  function restartApp() {
    setState({ launchCount: getState().launchCount + 1 });
  }

  /** Restarts the app signed in as another user, without the sign-in screen. */
  async function switchAccount({ email, password }) {
    const { data: tokens } = await serverClient.post('/auth/login', { email, password });
    await saveTokens(createFakeSecureStore(storage), tokens);
    restartApp();
  }

  function tapNotification(id) {
    const { notifications } = getState();
    const tappedNotification = notifications.find((notification) => notification.id === id);
    setState({ notifications: notifications.filter((item) => item !== tappedNotification) });
    tapEmitter.emit(tappedNotification.data ?? {});
  }

  return {
    ...store,
    serverClient,
    getTime,
    syncClock,
    setTime,
    restartApp,
    switchAccount,
    setOnline: (isOnline) => setState({ isOnline }),
    /** Takes `{ lat, lng }` and optionally `accuracy_m` and `mock_location`, or null for no fix. */
    setPosition: (position) =>
      setState({ position: position && { accuracy_m: 8, mock_location: false, ...position } }),
    /** `name` is `location`, `camera` or `notifications`. A request grants an undetermined one. */
    setPermission: (name, status) =>
      setState({ permissions: { ...getState().permissions, [name]: status } }),
    /** The current or next NFC read returns `uid`. */
    presentNfcTag: (uid) => setState({ presentedNfcUid: uid }),
    /** The current or next scanner view reports `value`. */
    presentQrCode: (value) => setState({ presentedQrCode: value }),
    /** The next `pickDocument` returns `{ name, mimeType, base64 }` and opens no file dialog. */
    setNextDocument: (nextDocument) => setState({ nextDocument }),
    openUrl: urlEmitter.emit,
    subscribeToUrls: urlEmitter.subscribe,
    tapNotification,
    tapPush: tapEmitter.emit,
    subscribeToTaps: tapEmitter.subscribe,
  };
}
