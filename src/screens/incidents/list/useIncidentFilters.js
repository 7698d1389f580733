import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { INCIDENT_STATUSES } from '../../../lib/incidents';

const STATUSES_BY_KIND = {
  incidents: INCIDENT_STATUSES,
  alarms: ['open', 'acknowledged', 'closed'],
};

/** The filters that the incident list and the alarm list share, named as their query arguments. */
export function useIncidentFilters() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const kind = useRoute().params?.kind ?? 'incidents';
  const [selectedFilters, setFilters] = useState({});
  const { status: selectedStatus, ...otherFilters } = selectedFilters;
  // The two lists have different statuses.
  const filters = STATUSES_BY_KIND[kind].includes(selectedStatus) ? selectedFilters : otherFilters;
  const { items: clients } = usePagedQuery('listClients', {}, { loadAll: true });
  const { items: sites } = usePagedQuery('listSites', {}, { loadAll: true });

  const clientName = clients.find(({ id }) => id === filters.clientId)?.name;
  const formatFilterDate = (date) => formatDate(date, 'dayMonthYear');
  const labelFormatters = {
    clientId: () => clientName ?? t('incidents.client'),
    siteId: (siteId) => sites.find(({ id }) => id === siteId)?.name ?? t('incidents.site'),
    status: (status) => t(`incidents.statuses.${status}`),
    fromDate: (date) => t('incidents.filters.fromChip', { date: formatFilterDate(date) }),
    toDate: (date) => t('incidents.filters.toChip', { date: formatFilterDate(date) }),
  };

  function applyFilters(values) {
    setFilters(Object.fromEntries(Object.entries(values).filter(([, value]) => value)));
  }

  const clearFilter = (name) => applyFilters({ ...filters, [name]: null });

  return {
    kind,
    selectKind: (nextKind) => navigation.setParams({ kind: nextKind }),
    filters,
    applyFilters,
    clearFilter,
    clientName,
    choices: { clients, sites, statuses: STATUSES_BY_KIND[kind] },
    activeFilters: Object.entries(filters).map(([name, value]) => ({
      name,
      label: labelFormatters[name](value),
    })),
  };
}
