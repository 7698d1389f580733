import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

export const localization = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // Android keeps the app running while the user changes the language in the system settings.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
};
