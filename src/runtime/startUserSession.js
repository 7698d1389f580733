import { AppState } from 'react-native';

import { OUTBOX_TAGS } from '../api/eventTags';
import { startLiveUpdates } from '../api/liveUpdates';
import { openSocket } from '../api/socket';
import { createOutbox } from '../outbox/createOutbox';
import { startSending } from '../outbox/startSending';
import { receiveMessage, replaceMessage } from '../store/chatSlice';
import { updateConnection } from '../store/connectionSlice';

import { startPruning } from './startPruning';

/**
 * Starts what runs while one user is signed in: the socket, live updates and the outbox.
 *
 * @param {import('./createRuntime').Runtime} runtime
 * @param {string} userId
 */
export function startUserSession(runtime, userId) {
  const { services, store } = runtime;
  const connection = openSocket(runtime);
  const { socket } = connection;
  const getIsServerReachable = () => store.getState().connection.isServerReachable;
  const liveUpdates = startLiveUpdates({ store, socket, getIsServerReachable });
  const outbox = createOutbox(services, userId);
  const onConfirm = () => liveUpdates.invalidateTags(OUTBOX_TAGS);
  const sending = startSending({ runtime, outbox, socket, onConfirm });
  const stopPruning = startPruning(runtime, outbox);

  function setHasNetwork(hasNetwork) {
    store.dispatch(updateConnection({ hasNetwork }));
  }

  function resumeRequests() {
    sending.retryNow();
    liveUpdates.scheduleRefetch();
  }

  socket.on('connect', () => {
    store.dispatch(updateConnection({ isSocketConnected: true, isServerReachable: true }));
    sending.retryNow();
  });
  socket.on('disconnect', () => store.dispatch(updateConnection({ isSocketConnected: false })));
  socket.on('message:new', (message) => store.dispatch(receiveMessage(message)));
  socket.on('message:changed', (message) => store.dispatch(replaceMessage(message)));

  const unsubscribeFromNetwork = services.network.subscribe((hasNetwork) => {
    setHasNetwork(hasNetwork);
    connection.reconnect();
    if (hasNetwork) resumeRequests();
  });
  services.network.getIsOnline().then(setHasNetwork, services.crashReporter.recordError);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    if (!socket.connected) connection.reconnect();
    resumeRequests();
  });

  return {
    userId,
    socket,
    outbox,
    retryNow: sending.retryNow,
    /** Resolves once the stored outbox has been read. */
    loading: outbox.load().catch(services.crashReporter.recordError),
    stop() {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      stopPruning();
      sending.stop();
      liveUpdates.stop();
      connection.close();
    },
  };
}
