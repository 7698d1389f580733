import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { openDirectChat } from '../../support/chat';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let guard;
let adminChat;

beforeEach(async () => {
  const company = await createCompany();
  guard = await company.addUser('guard');
  adminChat = await openDirectChat(company.admin, guard);
});

async function getUnreadCount() {
  return (await guard.api.get('/notifications/unread-count')).unread_count;
}

/** Resolves once the socket is connected, with the events that the app emits from then on. */
async function renderConnectedApp() {
  let socket;
  const phone = await renderApp({
    account: guard,
    prepare({ services: { network } }) {
      const { createSocket } = network;
      network.createSocket = (...args) => (socket = createSocket(...args));
    },
  });
  await waitUntil(() => socket.connected);
  return { ...phone, emit: jest.spyOn(socket, 'emit') };
}

it('asks for permission and registers the device token after sign-in', async () => {
  const { simulator } = await renderApp({
    account: guard,
    prepare: (phone) => phone.simulator.setPermission('notifications', 'undetermined'),
  });

  await waitUntil(() => simulator.getState().registeredPushTokens.length > 0);

  expect(simulator.getState().permissions.notifications).toBe('granted');
});

it('confirms receipt of a notification that it has shown', async () => {
  const { simulator, emit } = await renderConnectedApp();

  await adminChat.send('Call me');

  const { data } = await waitUntil(() => simulator.getState().notifications[0]);
  await waitFor(() => expect(emit).toHaveBeenCalledWith('notification:received', { id: data.id }));
});

it('opens the subject of a tapped notification', async () => {
  const { simulator } = await renderConnectedApp();
  await adminChat.send('Call me');
  const notification = await waitUntil(() => simulator.getState().notifications[0]);

  act(() => simulator.tapNotification(notification.id));

  expect(await screen.findByText('Call me')).toBeOnTheScreen();
});

it('opens the subject of the notification that launched the app', async () => {
  await adminChat.send('Call me');

  await renderApp({
    account: guard,
    prepare({ services }) {
      services.notifications.subscribeToTaps = (listener) => {
        listener({ conversation_id: adminChat.conversationId });
        return () => {};
      };
    },
  });

  expect(await screen.findByText('Call me')).toBeOnTheScreen();
});

it('marks the whole inbox as read', async () => {
  await adminChat.send('Call me');
  await renderApp({ account: guard, route: 'Inbox' });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(async () => expect(await getUnreadCount()).toBe(0));
});

it('leads to the system settings while notifications are blocked', async () => {
  const { simulator } = await renderApp({
    account: guard,
    route: 'Inbox',
    prepare: (phone) => phone.simulator.setPermission('notifications', 'denied'),
  });

  fireEvent.press(await screen.findByText('Notifications are turned off'));

  expect(simulator.getState().openedSettings).toEqual(['app']);
});

it('mutes a category', async () => {
  await renderApp({ account: guard, route: 'NotificationPreferences' });

  fireEvent.press(await screen.findByRole('switch', { name: 'Time records' }));

  await waitFor(async () =>
    expect((await guard.api.get('/me')).muted_categories).toEqual(['time_records']),
  );
});

it('leads from My shifts to the system settings while notifications are blocked', async () => {
  const { simulator } = await renderApp({
    account: guard,
    prepare: (phone) => phone.simulator.setPermission('notifications', 'denied'),
  });

  fireEvent.press(await screen.findByText('Notifications are turned off'));

  await waitUntil(() => simulator.getState().openedSettings.length === 1);
});

it.each([
  { routeName: 'Leave', payload: { leave_request_id: 'request' } },
  { routeName: 'MyTimesheet', payload: { category: 'time_records' } },
])('opens $routeName for the tap that launched the app', async ({ routeName, payload }) => {
  function reportLaunchTap(listener) {
    listener(payload);
    return () => {};
  }

  await renderApp({
    account: guard,
    prepare: ({ services }) =>
      Object.assign(services.notifications, { subscribeToTaps: reportLaunchTap }),
  });

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(routeName));
});
