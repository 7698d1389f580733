import { createFakeCrypto } from './crypto';
import { createFakeFiles, createFakeSecureStore } from './files';
import { FakeMapView } from './map/FakeMapView';
import { createFakeDocuments, createFakePhotos } from './media';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeOutputs } from './outputs';
import { createFakeCamera, createFakeLocation, createFakeNfc } from './sensors';
import { createSimulator } from './simulator';
import { createMemoryStorage } from './storage';
import { FakeDateTimePicker } from './views/FakeDateTimePicker';

export { createMemoryStorage };

/**
 * Creates one simulated phone. A second call with the same `storage` is a restart of that phone.
 *
 * @param {{ apiUrl: string, storage?: import('./storage').KeyValueStorage }} options
 * @returns {{
 *   services: import('../../src/hooks/useServices').Services,
 *   simulator: ReturnType<typeof createSimulator>,
 * }}
 */
export function createFakeServices({ apiUrl, storage = createMemoryStorage() }) {
  const simulator = createSimulator({ apiUrl, storage });
  const network = createFakeNetwork(simulator);

  const services = {
    config: { apiUrl, appVersion: '1.0.0' },
    clock: { getTime: simulator.getTime },
    crypto: createFakeCrypto(),
    localization: {
      getLanguageTag: () => simulator.getState().languageTag,
      getTimeZone: () => simulator.getState().timeZone,
      subscribe: (listener) => simulator.subscribeToKey('languageTag', listener),
    },
    secureStore: createFakeSecureStore(storage),
    files: createFakeFiles(storage, network.httpAdapter),
    network,
    location: createFakeLocation(simulator),
    nfc: createFakeNfc(simulator),
    camera: createFakeCamera(simulator),
    photos: createFakePhotos(),
    documents: createFakeDocuments(simulator),
    maps: {
      get isAvailable() {
        return simulator.getState().isMapAvailable;
      },
      MapView: FakeMapView,
    },
    DateTimePicker: FakeDateTimePicker,
    notifications: createFakeNotifications(simulator),
    createPushGateway: () => ({
      register: async (token) => simulator.append('registeredPushTokens', token),
    }),
    billing: { getEntitlements: async () => ({ plan: 'complete', features: ['all'] }) },
    ...createFakeOutputs(simulator),
  };

  return { services, simulator };
}
