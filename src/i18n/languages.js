import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

export const DEFAULT_LANGUAGE = 'en';

/** Each name is in its own language, so that it is recognizable whatever the current language. */
export const LANGUAGES = {
  en: { name: 'English', dateLocale: enGB },
  de: { name: 'Deutsch', dateLocale: de },
  es: { name: 'Español', dateLocale: es },
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({
  value,
  label: name,
}));

/** Maps a BCP 47 tag such as `de-AT` to a supported language code. */
export function resolveLanguage(languageTag) {
  const language = languageTag?.split('-')[0].toLowerCase();
  return language in LANGUAGES ? language : DEFAULT_LANGUAGE;
}
