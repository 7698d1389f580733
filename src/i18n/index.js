import { createInstance } from 'i18next';

import { de } from '../locales/de';
import { en } from '../locales/en';
import { es } from '../locales/es';

import { DEFAULT_LANGUAGE, resolveLanguage } from './languages';

export { LANGUAGE_OPTIONS, resolveLanguage } from './languages';

// Hermes lacks Intl.PluralRules, which i18next needs to select plural forms.
function installPluralRules() {
  require('@formatjs/intl-pluralrules/polyfill-force.js');
  require('@formatjs/intl-pluralrules/locale-data/de.js');
  require('@formatjs/intl-pluralrules/locale-data/en.js');
  require('@formatjs/intl-pluralrules/locale-data/es.js');
}

/** Returns an initialized instance for `I18nextProvider`. */
export function createI18n(languageTag) {
  if (!Intl.PluralRules) {
    installPluralRules();
  }
  const i18n = createInstance();
  i18n.init({
    lng: resolveLanguage(languageTag),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: en }, de: { translation: de }, es: { translation: es } },
    initAsync: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
