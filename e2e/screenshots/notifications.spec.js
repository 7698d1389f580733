import { captureScreen, expect, openFromMore, test } from '../support';

const HOUR_MS = 3_600_000;

test('inbox and preferences', async ({ company, openPhone, server }) => {
  const guard = await company.addUser('guard', 'Jonas Weber');
  const { site } = await company.addSite();
  const { page } = await openPhone(guard);
  await openFromMore(page, 'Notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications/inbox-empty');

  const currentHour = Math.floor((await server.getTime()) / HOUR_MS);
  const getTime = (hoursFromNow) => new Date((currentHour + hoursFromNow) * HOUR_MS);
  const shift = await company.api.post('/shifts', {
    site_id: site.id,
    guard_id: guard.id,
    start_at: getTime(24),
    end_at: getTime(32),
    status: 'published',
  });
  await (await server.signIn(guard)).post('/notifications/read', {});
  await company.api.patch(`/shifts/${shift.id}`, { start_at: getTime(26) });
  await expect(page.getByText('1 unread')).toBeVisible();
  await captureScreen(page, 'notifications/inbox', { isMainScreen: true });
});

test('preferences while notifications are blocked', async ({ openPhone }) => {
  const permissions = { location: 'granted', camera: 'granted', notifications: 'denied' };
  const { page } = await openPhone('supervisor', { permissions });
  await openFromMore(page, 'Notifications');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await captureScreen(page, 'notifications/preferences');
});
