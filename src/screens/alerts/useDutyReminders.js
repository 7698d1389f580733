import { useTranslation } from 'react-i18next';

import { useReminder } from '../../hooks/useReminder';
import { WELFARE_GRACE_MS } from '../../lib/alertTimers';
import { MINUTE_MS } from '../../lib/time';

import { useDutyTimers } from './useDutyTimers';

const LAST_REMINDER_DELAY_MS = WELFARE_GRACE_MS - 2 * MINUTE_MS;
const TAP_DATA = { category: 'alerts' };

export function useDutyReminders() {
  const { t } = useTranslation();
  const { welfareDueTime, dueTours } = useDutyTimers();
  const [nextTour] = dueTours;

  useReminder(welfareDueTime, {
    id: 'welfare-due',
    title: t('alerts.welfare.dueTitle'),
    body: t('alerts.welfare.reminder'),
    data: TAP_DATA,
  });
  useReminder(welfareDueTime && welfareDueTime + LAST_REMINDER_DELAY_MS, {
    id: 'welfare-overdue',
    title: t('alerts.welfare.dueTitle'),
    body: t('alerts.welfare.lastReminder'),
    data: TAP_DATA,
    channel: 'alarm',
  });
  useReminder(nextTour?.dueTime, {
    id: 'tour-due',
    title: t('alerts.nextTour.dueTitle'),
    body: nextTour?.route.name,
    data: TAP_DATA,
  });
}
