import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';

function WeekButtons({ summary: { openCount, draftCount }, actions }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        size="small"
        variant="secondary"
        icon="flash-outline"
        label={t('schedule.fillOpenShifts')}
        isDisabled={openCount === 0}
        onPress={actions.fillOpenShifts}
        flex
      />
      <Button
        size="small"
        label={
          draftCount === 0
            ? t('schedule.publish.none')
            : t('schedule.publish.action', { count: draftCount })
        }
        isDisabled={draftCount === 0}
        onPress={actions.publishDrafts}
        flex
      />
    </Row>
  );
}

function EmptyWeekButtons({ actions }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        size="small"
        variant="secondary"
        label={t('schedule.menu.copyPrevious')}
        onPress={actions.copyPreviousWeek}
        flex
      />
      <Button size="small" label={t('schedule.addShift')} onPress={actions.addShift} flex />
    </Row>
  );
}

export function ScheduleFooter({ summary, actions }) {
  return summary.shiftCount > 0 ? (
    <WeekButtons summary={summary} actions={actions} />
  ) : (
    <EmptyWeekButtons actions={actions} />
  );
}
