import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Card,
  CardHeading,
  DecisionButtons,
  Pill,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { APPEARANCE_BY_TYPE, TONE_BY_STATUS } from './appearance';
import { DecisionNote } from './DecisionNote';
import { useDescribeLeaveDates } from './useDescribeLeaveDates';

const COLLAPSED_SHIFT_COUNT = 4;

function AffectedShiftsBanner({ shifts }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);
  const hiddenCount = shifts.length - listedShifts.length;
  const lines = listedShifts.map((shift) =>
    joinDetails(`${formatDate(shift.start_at)}, ${formatTime(shift.start_at)}`, shift.site_name),
  );
  if (hiddenCount > 0) lines.push(t('leave.approvals.showMore', { count: hiddenCount }));

  return (
    <Banner
      tone="warning"
      message={t('leave.approvals.unassigns', { count: shifts.length })}
      detail={lines.join('\n')}
      onPress={hiddenCount > 0 ? () => setIsExpanded(true) : undefined}
    />
  );
}

/** `onReject` also revokes an approval. */
export function ApprovalCard({ request, onApprove, onReject }) {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const dates = useDescribeLeaveDates()(request);
  const { guard_name: name, status, type } = request;
  const isPending = status === 'pending';
  const typeLabel = t(`leave.types.${type}`);

  return (
    <Card>
      <CardHeading
        leading={<Avatar name={name} />}
        title={name}
        subtitle={isPending ? dates : `${typeLabel}\n${dates}`}
        trailing={
          isPending ? (
            <Pill tone={APPEARANCE_BY_TYPE[type].tone} label={typeLabel} />
          ) : (
            <Pill tone={TONE_BY_STATUS[status]} label={t(`leave.statuses.${status}`)} />
          )
        }
      />
      {request.reason ? <Text>{request.reason}</Text> : null}
      {request.affected_shifts.length > 0 && (
        <AffectedShiftsBanner shifts={request.affected_shifts} />
      )}
      <DecisionNote request={request} />
      {isPending && (
        <DecisionButtons
          rejectLabel={t('leave.approvals.rejectLabel', { name })}
          approveLabel={t('leave.approvals.approveLabel', { name })}
          onReject={onReject}
          onApprove={onApprove}
        />
      )}
      {status === 'approved' && request.to_date >= today && (
        <Button
          size="small"
          variant="secondary"
          label={t('leave.approvals.revoke')}
          accessibilityLabel={t('leave.approvals.revokeLabel', { name })}
          onPress={onReject}
        />
      )}
    </Card>
  );
}
