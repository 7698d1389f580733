import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCopyWeekMutation, usePublishWeekMutation } from '../../api/generated/endpoints';
import { useConfirm, useRunAction } from '../../components';
import { addDaysToDate, DAYS_PER_WEEK } from '../../lib/time';

import { useBulkResult } from './useBulkResult';

/** The commands on the shown week. Publishing and copying respect the filters. */
export function useWeekActions({ week, date, filters, visibleSchedule, summary, moveByWeeks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const bulkResult = useBulkResult();
  const [publishWeek] = usePublishWeekMutation();
  const [copyWeek] = useCopyWeekMutation();
  const getWeekStart = (weekOffset) => addDaysToDate(week.dates[0], weekOffset * DAYS_PER_WEEK);

  async function publishDrafts() {
    const isConfirmed = await confirm({
      title: t('schedule.publish.question', { count: summary.draftCount }),
      message: t('schedule.publish.message'),
      confirmLabel: t('schedule.form.publish'),
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      const body = { ...filters, week_start: getWeekStart(0) };
      const result = await publishWeek({ body }).unwrap();
      bulkResult.reportResult(
        t('schedule.bulk.published', { count: result.shift_count }),
        result.problems,
      );
    });
  }

  /** Copies the week at `sourceOffset` from the shown one to the week after it, and shows that. */
  function copyToFollowingWeek(sourceOffset) {
    return runAction(async () => {
      const body = {
        ...filters,
        week_start: getWeekStart(sourceOffset),
        target_week_start: getWeekStart(sourceOffset + 1),
      };
      const { shift_count: count, problems } = await copyWeek({ body }).unwrap();
      moveByWeeks(sourceOffset + 1);
      bulkResult.reportResult(
        count === 0 ? t('schedule.bulk.nothingCopied') : t('schedule.bulk.copied', { count }),
        problems,
      );
    });
  }

  function addShift() {
    const sites = visibleSchedule?.sites ?? [];
    const siteId = sites.length === 1 ? sites[0].id : '';
    const initialValues = { date, site_id: siteId, guard_id: filters.guard_id };
    navigation.navigate('ShiftForm', { initialValues });
  }

  return {
    bulkResult,
    addShift,
    publishDrafts,
    copyPreviousWeek: () => copyToFollowingWeek(-1),
    copyToNextWeek: () => copyToFollowingWeek(0),
    fillOpenShifts: () =>
      navigation.navigate('FillOpenShifts', { rangeStart: week.start, rangeEnd: week.end }),
  };
}
