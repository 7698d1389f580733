import { act, render, screen } from '@testing-library/react-native';

import { createFakeServices, createMemoryStorage } from '../../dev/services';
import { saveTokens } from '../../src/api/tokenStorage';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';

import { API_URL } from './server';
import { waitUntil } from './waitUntil';

/**
 * Mounts the whole app on a fake phone, and resolves when its first screen is showing.
 *
 * @param {object} [options]
 * @param {object} [options.account] From `createCompany`. Without it, the stored user, if any.
 * @param {string} [options.route] A screen to open, with `params`.
 * @param {(phone: { services: object, simulator: object }) => void} [options.prepare] Runs before
 *   the mount.
 */
export async function renderApp({ account, route, params, prepare, storage } = {}) {
  const phoneStorage = storage ?? createMemoryStorage();
  const { services, simulator } = createFakeServices({ apiUrl: API_URL, storage: phoneStorage });
  if (account) await saveTokens(services.secureStore, account.tokens);
  await prepare?.({ services, simulator });

  render(<App services={services} />);
  await waitUntil(() => navigationRef.isReady());

  function navigate(name, routeParams) {
    const isStackRoute = navigationRef.getRootState().routeNames.includes(name);
    const args = isStackRoute
      ? [name, routeParams]
      : ['Tabs', { screen: name, params: routeParams }, { pop: true }];
    return act(async () => navigationRef.navigate(...args));
  }

  /** Unmounts the app and mounts it again on the same stored data. */
  function restart(options) {
    screen.unmount();
    return renderApp({ ...options, storage: phoneStorage });
  }

  if (route) await navigate(route, params);
  return { services, simulator, navigate, restart };
}
