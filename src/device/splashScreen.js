import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** The splash screen stays until the app has loaded its fonts and stored state. */
export function createSplashScreen() {
  preventAutoHideAsync();
  return { hide: () => hide() };
}
