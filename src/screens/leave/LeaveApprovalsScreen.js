import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryState,
  ReasonSheet,
  Screen,
  SegmentedControl,
  VirtualList,
} from '../../components';
import { joinDetails } from '../../lib/text';

import { ApprovalCard } from './ApprovalCard';
import { useDescribeLeaveDates } from './useDescribeLeaveDates';
import { useLeaveApprovals } from './useLeaveApprovals';

function RejectionSheet({ request, ...sheetProps }) {
  const { t } = useTranslation();
  const describeLeaveDates = useDescribeLeaveDates();
  const isRevocation = request.status === 'approved';
  const title = isRevocation ? t('leave.approvals.revoke') : t('leave.approvals.rejectRequest');
  return (
    <ReasonSheet
      title={title}
      subtitle={joinDetails(request.guard_name, describeLeaveDates(request))}
      label={t('leave.optionalReason')}
      hint={isRevocation ? t('leave.approvals.revokeHint') : t('leave.approvals.rejectHint')}
      submitLabel={title}
      {...sheetProps}
    />
  );
}

export function LeaveApprovalsScreen() {
  const { t } = useTranslation();
  const approvals = useLeaveApprovals();
  const { segment, query, pendingCount, requestToReject, setRequestToReject } = approvals;
  const segmentOptions = [
    { value: 'pending', label: joinDetails(t('leave.statuses.pending'), pendingCount) },
    { value: 'decided', label: t('leave.approvals.decided') },
  ];

  return (
    <Screen
      title={t('leave.title')}
      isScrollable={false}
      isRefreshing={query.isFetching && Boolean(query.data)}
      toolbar={
        <SegmentedControl
          label={t('leave.approvals.segments')}
          options={segmentOptions}
          value={segment}
          onChange={approvals.setSegment}
        />
      }
    >
      <QueryState query={query}>
        {({ items }) => (
          <VirtualList
            key={segment}
            variant="plain"
            items={items}
            renderItem={(request) => (
              <ApprovalCard
                key={request.id}
                request={request}
                onApprove={() => approvals.approveRequest(request)}
                onReject={() => setRequestToReject(request)}
              />
            )}
            empty={
              <EmptyState
                icon="sunny-outline"
                title={t(`leave.approvals.empty.${segment}.title`)}
                message={t(`leave.approvals.empty.${segment}.message`)}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryState>
      {requestToReject && (
        <RejectionSheet
          request={requestToReject}
          onSubmit={approvals.rejectRequest}
          onClose={() => setRequestToReject(null)}
        />
      )}
    </Screen>
  );
}
