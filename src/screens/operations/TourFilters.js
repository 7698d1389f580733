import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow, FilterMenu } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const STATUSES = ['incomplete', 'completed', 'active'];

/** @param {{ filters: { siteId?: string, status?: string }, onChange: Function }} props */
export function TourFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { items: sites } = usePagedQuery('listSites', {}, { loadAll: true });

  return (
    <FilterChipRow>
      <FilterMenu
        icon="business-outline"
        title={t('operations.history.site')}
        options={sites.map((site) => ({ value: site.id, label: site.name }))}
        value={filters.siteId}
        onChange={(siteId) => onChange({ ...filters, siteId })}
      />
      {STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={t(`operations.tourStatuses.${status}`)}
          isSelected={filters.status === status}
          onPress={() =>
            onChange({ ...filters, status: filters.status === status ? undefined : status })
          }
        />
      ))}
    </FilterChipRow>
  );
}
