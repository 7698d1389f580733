import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { WELFARE_GRACE_MS } from '../../lib/alertTimers';
import { MINUTE_MS } from '../../lib/time';

import { useDutyTimers } from './useDutyTimers';

const LAST_REMINDER_DELAY_MS = WELFARE_GRACE_MS - 2 * MINUTE_MS;

/** Keeps one local notification scheduled for `time`. A null `time` cancels it. */
function useReminder({ id, time, title, body, channel = 'default' }) {
  const { notifications, clock, crashReporter } = useServices();

  useEffect(() => {
    async function updateReminder() {
      await notifications.cancel(id);
      if (time === null || time <= clock.getTime()) return;
      await notifications.schedule({ id, title, body, channel, data: { category: 'alerts' } }, time);
    }
    updateReminder().catch(crashReporter.recordError);
  }, [notifications, clock, crashReporter, id, time, title, body, channel]);
}

/** The system shows these reminders offline too, and while the app is closed. */
export function useDutyReminders() {
  const { t } = useTranslation();
  const { welfareDueTime, dueTours } = useDutyTimers();
  const [nextTour] = dueTours;

  useReminder({
    id: 'welfare-due',
    time: welfareDueTime,
    title: t('alerts.welfare.dueTitle'),
    body: t('alerts.welfare.reminder'),
  });
  useReminder({
    id: 'welfare-overdue',
    time: welfareDueTime && welfareDueTime + LAST_REMINDER_DELAY_MS,
    title: t('alerts.welfare.dueTitle'),
    body: t('alerts.welfare.lastReminder'),
    channel: 'alarm',
  });
  useReminder({
    id: 'tour-due',
    time: nextTour?.dueTime ?? null,
    title: t('alerts.nextTour.dueTitle'),
    body: nextTour?.route.name,
  });
}
