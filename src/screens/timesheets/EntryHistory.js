import { useTranslation } from 'react-i18next';

import { Card, CardHeading, IconTile, Section, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/text';

import { CorrectionActions } from './CorrectionActions';
import { RequestedChanges, TimeChanges } from './TimeChanges';

const ICON_BY_ACTION = { created: 'add', changed: 'create-outline', accepted: 'checkmark' };

export function CorrectionCard({ correction, canDecide = false }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isPending = correction.status === 'pending';
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon="hand-left-outline" tone={isPending ? 'warning' : 'danger'} />}
        title={t(`timesheets.correction.statuses.${correction.status}`)}
        subtitle={formatDateTime(correction.decided_at ?? correction.created_at)}
      />
      <RequestedChanges correction={correction} />
      {correction.reason ? <Text>{correction.reason}</Text> : null}
      {correction.decision_reason ? (
        <Text>{t('timesheets.correction.answer', { reason: correction.decision_reason })}</Text>
      ) : null}
      {isPending && canDecide && <CorrectionActions correction={correction} />}
    </Card>
  );
}

function EditCard({ edit }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={ICON_BY_ACTION[edit.action]} />}
        title={t(`timesheets.detail.actions.${edit.action}`)}
        subtitle={joinDetails(edit.edited_by_name, formatDateTime(edit.created_at))}
      />
      <TimeChanges times={edit.new_values} original={edit.original_values} />
      {edit.reason ? <Text>{edit.reason}</Text> : null}
    </Card>
  );
}

/** Every edit and rejected request, latest first. An approved request appears as its edit. */
export function EntryHistory({ record }) {
  const { t } = useTranslation();
  const events = [
    ...record.edits.map((edit) => ({ id: edit.id, time: edit.created_at, edit })),
    ...record.corrections
      .filter((correction) => correction.status === 'rejected')
      .map((correction) => ({ id: correction.id, time: correction.decided_at, correction })),
  ].sort((first, second) => second.time.localeCompare(first.time));

  if (events.length === 0) {
    return null;
  }
  return (
    <Section title={t('timesheets.detail.history')}>
      {events.map(({ id, edit, correction }) =>
        edit ? (
          <EditCard key={id} edit={edit} />
        ) : (
          <CorrectionCard key={id} correction={correction} />
        ),
      )}
    </Section>
  );
}
