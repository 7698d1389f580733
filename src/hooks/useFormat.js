import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../i18n/languages';
import { createFormatters } from '../lib/formatters';

import { useCompany } from './useCompany';
import { useServices } from './useServices';

/** Returns the formatters of `createFormatters` for the company's zone and the user's language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const timeZone = useCompany()?.timezone ?? 'UTC';
  const language = resolveLanguage(i18n.language);
  return useMemo(
    () => createFormatters({ t, language, timeZone, clock }),
    [t, language, timeZone, clock],
  );
}
