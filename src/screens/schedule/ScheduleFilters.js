import { useTranslation } from 'react-i18next';

import { FilterChipRow, FilterMenu } from '../../components';

export function ScheduleFilters({ schedule, filters, onChange }) {
  const { t } = useTranslation();
  const clientNames = new Map(schedule.sites.map((site) => [site.client_id, site.client_name]));
  const sites = schedule.sites.filter(
    (site) => filters.client_id === null || site.client_id === filters.client_id,
  );
  return (
    <FilterChipRow>
      <FilterMenu
        title={t('schedule.client')}
        options={[...clientNames].map(([value, label]) => ({ value, label }))}
        value={filters.client_id}
        onChange={(clientId) => onChange({ ...filters, client_id: clientId, site_id: null })}
      />
      <FilterMenu
        title={t('schedule.site')}
        options={sites.map((site) => ({ value: site.id, label: site.name }))}
        value={filters.site_id}
        onChange={(siteId) => onChange({ ...filters, site_id: siteId })}
      />
      <FilterMenu
        title={t('schedule.guard')}
        options={schedule.guards.map((guard) => ({ value: guard.id, label: guard.full_name }))}
        value={filters.guard_id}
        onChange={(guardId) => onChange({ ...filters, guard_id: guardId })}
      />
    </FilterChipRow>
  );
}
