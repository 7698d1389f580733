import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, FilterChipRow, SelectSheet } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const STATUSES = ['incomplete', 'completed', 'active'];

/** @param {{ filters: { siteId?: string, status?: string }, onChange: Function }} props */
export function TourFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { items: sites } = usePagedQuery('listSites', {}, { loadAll: true });
  const [isSiteSheetOpen, setIsSiteSheetOpen] = useState(false);
  const allSitesLabel = t('operations.history.allSites');

  return (
    <>
      <FilterChipRow>
        <FilterChip
          hasMenu
          label={sites.find(({ id }) => id === filters.siteId)?.name ?? allSitesLabel}
          isSelected={Boolean(filters.siteId)}
          onPress={() => setIsSiteSheetOpen(true)}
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
      {isSiteSheetOpen && (
        <SelectSheet
          title={t('operations.history.site')}
          options={[
            { value: '', label: allSitesLabel },
            ...sites.map((site) => ({ value: site.id, label: site.name })),
          ]}
          value={filters.siteId ?? ''}
          onChange={(siteId) => onChange({ ...filters, siteId: siteId || undefined })}
          onClose={() => setIsSiteSheetOpen(false)}
        />
      )}
    </>
  );
}
