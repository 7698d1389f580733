import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The state of a list whose search text matches nothing. */
export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    />
  );
}
