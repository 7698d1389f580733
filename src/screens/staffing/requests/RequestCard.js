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
import { listRequestActions } from '../../../lib/staffing';
import { FindingList } from '../FindingList';
import { useDescribeShift } from '../useDescribeShift';

import { KIND_APPEARANCE, STATUS_TONES } from './appearance';
import { useRequestActions } from './useRequestActions';

const PRIMARY_ACTIONS = ['approve', 'accept'];

function RequestedShift({ shift, newGuardName }) {
  const { t } = useTranslation();
  const { describeTimes } = useDescribeShift();
  const recipient = newGuardName && t('staffing.requests.goesTo', { name: newGuardName });
  return (
    <CardHeading
      leading={<DateTile date={shift.start_at} tone="neutral" />}
      title={shift.site_name}
      subtitle={[describeTimes(shift), recipient].filter(Boolean).join('\n')}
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
  const isOwn = request.guard_id === useCurrentUser().id;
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
      <RequestedShift shift={request.shift} newGuardName={request.colleague_name} />
      {request.swap_shift && <RequestedShift shift={request.swap_shift} newGuardName={name} />}
      {request.note ? <Text variant="subhead">{request.note}</Text> : null}
      <FindingList findings={request.findings} />
      <Row>
        <Pill label={t(`staffing.requests.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <RequestButtons request={request} />
    </Card>
  );
}
