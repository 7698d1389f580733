import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterChip,
  FilterChipRow,
  IconButton,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { AlertList } from '../../alerts/AlertList';

import { FilterSheet } from './FilterSheet';
import { IncidentList } from './IncidentList';
import { useIncidentFilters } from './useIncidentFilters';

function NoIncidents({ isFiltered, onClearFilters }) {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title={t('common.noResults')}
      message={t('incidents.filters.emptyMessage')}
      actionLabel={t('incidents.filters.clear')}
      onAction={onClearFilters}
    />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t('incidents.list.emptyTitle')}
      message={t('incidents.list.emptyMessage')}
    />
  );
}

export function PlannerIncidents() {
  const { t } = useTranslation();
  const { kind, selectKind, filters, activeFilters, applyFilters, clearFilter, ...filtering } =
    useIncidentFilters();
  const query = usePagedQuery('listIncidents', filters, { skip: kind !== 'incidents' });
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isFiltered = activeFilters.length > 0;

  return (
    <Screen
      title={t('incidents.title')}
      eyebrow={filtering.clientName ?? t('incidents.allClients')}
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      actions={
        <IconButton
          icon="funnel-outline"
          label={t('incidents.filters.title')}
          variant={isFiltered ? 'filled' : 'outlined'}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      }
    >
      <SegmentedControl
        label={t('incidents.list.kind')}
        options={[
          { value: 'incidents', label: t('incidents.title') },
          { value: 'alarms', label: t('incidents.list.alarms') },
        ]}
        value={kind}
        onChange={selectKind}
      />
      {isFiltered && (
        <FilterChipRow>
          {activeFilters.map(({ name, label }) => (
            <FilterChip
              key={name}
              isSelected
              icon="close"
              label={label}
              onPress={() => clearFilter(name)}
            />
          ))}
        </FilterChipRow>
      )}
      {kind === 'alarms' ? (
        <AlertList filters={filters} />
      ) : (
        <QueryState query={query}>
          {({ items }) => (
            <IncidentList
              incidents={items}
              query={query}
              empty={
                <NoIncidents isFiltered={isFiltered} onClearFilters={() => applyFilters({})} />
              }
            />
          )}
        </QueryState>
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          choices={filtering.choices}
          onApply={applyFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
