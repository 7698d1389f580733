import { baseApi } from './baseApi';
import { TAGS_BY_EVENT } from './eventTags';

const POLLING_INTERVAL_MS = 15_000;
const COALESCING_WINDOW_MS = 250;
// RTK Query copies new subscriptions into the state up to 500 ms late.
const REFETCH_DELAY_MS = 600;

export function waitForRunningQueries(store) {
  return Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
}

/**
 * Refetches what the mounted screens use. Invalidating every tag, like `refetchOnReconnect`, would
 * also evict the data of unmounted screens, which they show when the phone is offline.
 */
function refetchSubscribedQueries(store) {
  const { queries, subscriptions } = store.getState()[baseApi.reducerPath];
  for (const [cacheKey, subscribers] of Object.entries(subscriptions)) {
    const query = queries[cacheKey];
    if (!query || Object.keys(subscribers).length === 0) continue;
    const options = { forceRefetch: true, subscribe: false };
    store.dispatch(baseApi.endpoints[query.endpointName].initiate(query.originalArgs, options));
  }
}

/**
 * Keeps the cache current: by events while the socket is up, and by polling while it is down or
 * requests are failing.
 */
export function startLiveUpdates({ store, socket, getIsServerReachable }) {
  const staleTags = new Set();
  let invalidationTimer = null;
  let refetchTimer;
  let isStopped = false;

  function invalidateStaleTags() {
    invalidationTimer = null;
    store.dispatch(baseApi.util.invalidateTags([...staleTags]));
    staleTags.clear();
  }

  function invalidateTags(tags) {
    tags.forEach((tag) => staleTags.add(tag));
    invalidationTimer ??= setTimeout(invalidateStaleTags, COALESCING_WINDOW_MS);
  }

  function scheduleRefetch() {
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(async () => {
      // A running query cannot be refetched, and its response may predate a missed event.
      await waitForRunningQueries(store);
      if (!isStopped) refetchSubscribedQueries(store);
    }, REFETCH_DELAY_MS);
  }

  const pollingTimer = setInterval(() => {
    if (!socket.connected || !getIsServerReachable()) refetchSubscribedQueries(store);
  }, POLLING_INTERVAL_MS);

  socket.on('connect', scheduleRefetch);
  for (const [event, tags] of Object.entries(TAGS_BY_EVENT)) {
    socket.on(event, () => invalidateTags(tags));
  }

  return {
    invalidateTags,
    scheduleRefetch,
    stop() {
      isStopped = true;
      clearInterval(pollingTimer);
      clearTimeout(invalidationTimer);
      clearTimeout(refetchTimer);
    },
  };
}
