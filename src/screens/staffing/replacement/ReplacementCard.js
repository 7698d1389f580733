import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, CardHeading, Pill, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { listMerits } from '../../../lib/staffing';
import { FindingList } from '../FindingList';

export function ReplacementCard({ replacement, ranking, onCall, onAssign }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { full_name: name, phone, findings, weekly_minutes } = replacement;
  const merits = listMerits(replacement, ranking.requires_licence);
  const planned = weekly_minutes
    ? t('staffing.replacement.planned', { duration: formatDuration(weekly_minutes) })
    : t('staffing.replacement.nothingPlanned');

  return (
    <Card>
      <CardHeading
        leading={<Avatar name={name} />}
        title={name}
        subtitle={planned}
        trailing={
          !replacement.has_joined && <Pill tone="warning" label={t('staff.statuses.invited')} />
        }
      />
      {merits.length > 0 && (
        <Row wrap gap="xs">
          {merits.map((merit) => (
            <Pill
              key={merit}
              icon={merit === 'knowsSite' ? 'location' : 'checkmark'}
              tone={merit === 'knowsSite' ? 'primary' : 'success'}
              label={t(`staffing.merits.${merit}`)}
            />
          ))}
        </Row>
      )}
      <FindingList findings={findings} />
      {!replacement.has_conflict && (
        <Row>
          {phone && (
            <Button
              flex
              size="small"
              variant="secondary"
              icon="call-outline"
              label={t('staffing.replacement.call')}
              accessibilityLabel={`${t('staffing.replacement.call')}: ${name}`}
              onPress={onCall}
            />
          )}
          {ranking.is_reassignable && (
            <Button
              flex
              size="small"
              variant={findings.length > 0 ? 'secondary' : 'primary'}
              label={t('staffing.replacement.assign')}
              accessibilityLabel={`${t('staffing.replacement.assign')}: ${name}`}
              onPress={onAssign}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
