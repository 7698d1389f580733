import { createFakePermission } from './permissions';

export function createFakeNotifications(simulator) {
  let notificationCount = 0;

  function remove(key, id) {
    simulator.setState({ [key]: simulator.getState()[key].filter((item) => item.id !== id) });
  }

  /** A notification replaces an earlier one with the same id, as on a phone. */
  function add(key, notification) {
    if (simulator.getState().permissions.notifications !== 'granted') return;
    notificationCount += 1;
    const id = notification.id ?? `notification-${notificationCount}`;
    remove(key, id);
    simulator.append(key, { ...notification, id });
  }

  async function cancel(id) {
    remove('notifications', id);
    remove('scheduledNotifications', id);
  }

  return {
    ...createFakePermission(simulator, 'notifications'),
    getDeviceToken: async () => 'simulated-device-token',
    show: async (notification) => add('notifications', notification),
    schedule: async (notification, time) =>
      add('scheduledNotifications', { ...notification, time }),
    cancel,
    clearAll: async () => simulator.setState({ notifications: [], scheduledNotifications: [] }),
    subscribeToTaps: simulator.subscribeToTaps,
  };
}
