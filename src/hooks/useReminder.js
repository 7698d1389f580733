import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/**
 * Keeps one local notification scheduled, which the system shows offline and with the app closed.
 *
 * @param {number | null | undefined} time Epoch milliseconds. Without one, it is cancelled.
 * @param {import('./useServices').SystemNotification & { id: string }} notification
 */
export function useReminder(time, notification) {
  const { notifications, clock, crashReporter } = useServices();

  const replaceReminder = useEffectEvent(async () => {
    await notifications.cancel(notification.id);
    if (time && time > clock.getTime()) await notifications.schedule(notification, time);
  });

  useEffect(() => {
    replaceReminder().catch(crashReporter.recordError);
  }, [time, notification.title, notification.body, crashReporter]);
}
