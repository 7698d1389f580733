import Constants from 'expo-constants';

import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { documents, printing, sharing } from './documents';
import { createSiren, haptics, keepAwake } from './feedback';
import { files } from './files';
import { linking } from './linking';
import { localization } from './localization';
import { location } from './location';
import { createMaps } from './maps';
import { network } from './network';
import { createNfc } from './nfc';
import { createNotifications, createPushGateway } from './notifications';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { createSplashScreen } from './splashScreen';

/** Every company has every feature, so there is no vendor to ask. */
const billing = { getEntitlements: async () => ({ plan: 'complete', features: ['all'] }) };

/** @returns {import('../hooks/useServices').Services} */
export function createDeviceServices() {
  const { version, extra } = Constants.expoConfig;

  return {
    config: { apiUrl: extra.apiUrl, appVersion: version },
    clock: { getTime: () => Date.now() },
    billing,
    camera,
    crashReporter: createCrashReporter({ hasFirebase: extra.hasFirebase }),
    createPushGateway,
    crypto,
    DateTimePicker,
    documents,
    files,
    haptics,
    keepAwake,
    linking,
    localization,
    location,
    maps: createMaps({ hasGoogleMapsKey: extra.hasGoogleMapsKey }),
    network,
    nfc: createNfc(),
    notifications: createNotifications({ hasFirebase: extra.hasFirebase }),
    photos,
    printing,
    secureStore,
    sharing,
    siren: createSiren(),
    splashScreen: createSplashScreen(),
  };
}
