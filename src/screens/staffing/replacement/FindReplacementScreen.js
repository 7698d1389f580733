import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ListCard,
  QueryState,
  Screen,
  Stack,
  Text,
  VirtualList,
} from '../../../components';
import { getReplacementGroup } from '../../../lib/staffing';
import { ShiftRow } from '../ShiftRow';

import { ReplacementCard } from './ReplacementCard';
import { useFindReplacement } from './useFindReplacement';

function ShiftSummary({ ranking }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <ListCard>
        <ShiftRow shift={ranking.shift}>
          <Text variant="caption" color="muted">
            {ranking.guard_name
              ? t('staffing.replacement.currentGuard', { name: ranking.guard_name })
              : t('staffing.replacement.noGuard')}
          </Text>
        </ShiftRow>
      </ListCard>
      {!ranking.is_reassignable && (
        <Banner tone="warning" message={t('staffing.replacement.notReassignable')} />
      )}
    </Stack>
  );
}

export function FindReplacementScreen({ route }) {
  const { t } = useTranslation();
  const { query, assignGuard, callGuard } = useFindReplacement(route.params.shiftId);

  return (
    <Screen
      title={t('staffing.replacement.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.data)}
    >
      <QueryState query={query}>
        {(ranking) => (
          <VirtualList
            variant="plain"
            items={ranking.items}
            getKey={(replacement) => replacement.guard_id}
            getSectionTitle={(replacement) =>
              t(`staffing.replacement.groups.${getReplacementGroup(replacement)}`)
            }
            header={<ShiftSummary ranking={ranking} />}
            renderItem={(replacement) => (
              <ReplacementCard
                key={replacement.guard_id}
                replacement={replacement}
                ranking={ranking}
                onCall={() => callGuard(replacement)}
                onAssign={() => assignGuard(replacement)}
              />
            )}
            empty={
              <EmptyState
                icon="people-outline"
                title={t('staffing.replacement.emptyTitle')}
                message={t('staffing.replacement.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
