import { useTranslation } from 'react-i18next';

import { Banner, Row, StatTile } from '../../components';

import { useTimesheetFormat } from './useTimesheetFormat';

/** The hours of a week, and whether they are final. */
export function WeekTotals({ totals, onOpenUnresolved, onOpenPeriods }) {
  const { t } = useTranslation();
  const { formatHours } = useTimesheetFormat();
  return (
    <>
      <Row align="stretch">
        <StatTile
          tone="success"
          value={formatHours(totals.worked_minutes)}
          label={t('timesheets.worked')}
        />
        <StatTile value={formatHours(totals.planned_minutes)} label={t('timesheets.planned')} />
        <StatTile
          tone={totals.overtime_minutes > 0 ? 'warning' : 'neutral'}
          value={formatHours(totals.overtime_minutes)}
          label={t('timesheets.overtime')}
        />
      </Row>
      {totals.unresolved_count > 0 && (
        <Banner
          tone="warning"
          message={t('timesheets.unresolved', { count: totals.unresolved_count })}
          detail={t('timesheets.unresolvedHint')}
          onPress={onOpenUnresolved}
        />
      )}
      {totals.is_locked && (
        <Banner
          tone="success"
          icon="lock-closed"
          message={t('timesheets.locked')}
          onPress={onOpenPeriods}
        />
      )}
    </>
  );
}
