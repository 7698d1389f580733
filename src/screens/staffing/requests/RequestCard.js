import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardHeading,
  DateTile,
  Divider,
  IconTile,
  Pill,
  Row,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { listRequestActions, needsAnswer } from '../../../lib/staffing';
import { FindingList } from '../FindingList';
import { useDescribeShift } from '../useDescribeShift';

import { KIND_APPEARANCE, STATUS_TONES } from './appearance';
import { useRequestActions } from './useRequestActions';

const PRIMARY_ACTIONS = ['approve', 'accept'];

function RequestedShift({ shift, newGuardId, newGuardName }) {
  const { t } = useTranslation();
  const { describeTimes } = useDescribeShift();
  const recipient =
    newGuardId === useCurrentUser().id
      ? t('staffing.requests.goesToYou')
      : t('staffing.requests.goesTo', { name: newGuardName });
  return (
    <CardHeading
      leading={<DateTile date={shift.start_at} tone="neutral" />}
      title={shift.site_name}
      subtitle={newGuardId ? `${describeTimes(shift)}\n${recipient}` : describeTimes(shift)}
    />
  );
}

function RequestButtons({ request }) {
  const { t } = useTranslation();
  const handlers = useRequestActions(request);
  const actions = listRequestActions(request, useCurrentUser());
  const rowActions = actions.filter((action) => action !== 'replace');
  if (actions.length === 0) return null;

  return (
    <>
      {actions.includes('replace') && (
        <Button
          size="small"
          icon="search"
          label={t('staffing.requests.actions.replace')}
          onPress={handlers.replace}
        />
      )}
      <Row>
        {rowActions.map((action) => (
          <Button
            key={action}
            flex
            size="small"
            variant={PRIMARY_ACTIONS.includes(action) ? 'primary' : 'secondary'}
            icon={PRIMARY_ACTIONS.includes(action) ? 'checkmark' : undefined}
            label={t(`staffing.requests.actions.${action}`)}
            onPress={handlers[action]}
          />
        ))}
      </Row>
    </>
  );
}

export function RequestCard({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { kind, status, guard_name: name } = request;
  const user = useCurrentUser();
  const isOwn = request.guard_id === user.id;
  const title = isOwn
    ? t(`staffing.requests.ownTitles.${kind}`)
    : t(`staffing.requests.titles.${kind}`, { name });

  return (
    <Card>
      <CardHeading
        leading={<IconTile {...KIND_APPEARANCE[kind]} />}
        title={title}
        subtitle={formatDateTime(request.created_at)}
      />
      <Divider />
      <RequestedShift
        shift={request.shift}
        newGuardId={request.colleague_id}
        newGuardName={request.colleague_name}
      />
      {request.swap_shift && (
        <RequestedShift
          shift={request.swap_shift}
          newGuardId={request.guard_id}
          newGuardName={name}
        />
      )}
      {request.note ? <Text>{request.note}</Text> : null}
      <FindingList findings={request.findings} />
      {!needsAnswer(request, user) && (
        <Row>
          <Pill label={t(`staffing.requests.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
      )}
      <RequestButtons request={request} />
    </Card>
  );
}
