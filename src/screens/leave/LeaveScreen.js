import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardHeading,
  EmptyState,
  IconTile,
  Pill,
  QueryState,
  Screen,
  Text,
  VirtualList,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';

import { APPEARANCE_BY_TYPE, TONE_BY_STATUS } from './appearance';
import { DecisionNote } from './DecisionNote';
import { useDescribeLeaveDates } from './useDescribeLeaveDates';
import { useLeave } from './useLeave';

function OwnRequestCard({ request, onWithdraw }) {
  const { t } = useTranslation();
  const dates = useDescribeLeaveDates()(request);
  return (
    <Card>
      <CardHeading
        leading={<IconTile {...APPEARANCE_BY_TYPE[request.type]} />}
        title={t(`leave.types.${request.type}`)}
        subtitle={dates}
        trailing={
          <Pill
            tone={TONE_BY_STATUS[request.status]}
            label={t(`leave.statuses.${request.status}`)}
          />
        }
      />
      {request.reason ? <Text>{request.reason}</Text> : null}
      <DecisionNote request={request} />
      {request.status === 'pending' && (
        <Button
          variant="secondary"
          size="small"
          label={t('leave.withdraw.action')}
          accessibilityLabel={t('leave.withdraw.label', { dates })}
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}

export function LeaveScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { query, requests, nextLeave, getSectionTitle, withdraw } = useLeave();
  const openForm = () => navigation.navigate('LeaveForm');
  const hasRequests = requests.length > 0;

  return (
    <Screen
      title={t('leave.title')}
      eyebrow={
        nextLeave
          ? t('leave.next', { dates: formatDateRange(nextLeave.from_date, nextLeave.to_date) })
          : t('leave.eyebrow')
      }
      isScrollable={false}
      isRefreshing={query.isFetching && !query.isLoading}
      toolbar={hasRequests && <Button icon="add" label={t('leave.request')} onPress={openForm} />}
    >
      <QueryState query={query}>
        {() => (
          <VirtualList
            variant="plain"
            items={requests}
            getSectionTitle={getSectionTitle}
            renderItem={(request) => (
              <OwnRequestCard request={request} onWithdraw={() => withdraw(request)} />
            )}
            empty={
              <EmptyState
                icon="sunny-outline"
                title={t('leave.emptyTitle')}
                message={t('leave.emptyMessage')}
                actionLabel={t('leave.request')}
                onAction={openForm}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
