import { captureScreen, expect, test } from '../support';
import { checkInGuard, pressAlarmButton, raiseAlarm } from '../support/alarm';

const MINUTE_MS = 60_000;

test('An alarm on both phones', async ({ server, company, openPhone, setTime }) => {
  await company.api.patch('/company', { control_room_phone: '+49 40 66969 100' });
  const guard = await company.addUser('guard', 'Amara Okafor', { phone: '+49 40 66969 107' });
  const { route } = await company.addSite({ name: 'Northgate Mall' });
  await checkInGuard({ server, company, guard, route });
  const { page, simulator } = await openPhone(guard);
  await expect(page.getByText('Northgate Mall').first()).toBeVisible();

  await simulator.setOnline(false);
  await raiseAlarm(page);
  await captureScreen(page, 'alerts/alarm-unsent');
  await simulator.setOnline(true);
  await setTime((await server.getTime()) + MINUTE_MS / 2);
  await expect(page.getByText('Alarm sent')).toBeVisible();
  await captureScreen(page, 'alerts/alarm-sent', { isMainScreen: true });

  const { page: plannerPage } = await openPhone(await company.addUser('admin', 'Daniel Reyes'));
  const overlay = plannerPage.getByRole('dialog', { name: 'Alarm' });
  await expect(overlay).toBeVisible();
  await captureScreen(plannerPage, 'alerts/overlay', { isMainScreen: true });
  await overlay.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(plannerPage.getByText('Timeline')).toBeVisible();
  await captureScreen(plannerPage, 'alerts/detail-alarm', { isMainScreen: true });
  await captureScreen(page, 'alerts/alarm-acknowledged');

  await plannerPage.getByRole('button', { name: 'Close alert' }).click();
  await captureScreen(plannerPage, 'alerts/closing-note');
  await plannerPage.getByRole('button', { name: 'Close', exact: true }).click();
  await plannerPage.getByRole('button', { name: 'Back' }).click();
  await captureScreen(plannerPage, 'operations/live-ops-alarm');
});

test('The alarm hold', async ({ company, openPhone }) => {
  const { page } = await openPhone(await company.addUser('guard', 'Amara Okafor'));
  await page.clock.install();
  await pressAlarmButton(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.screenshot({ path: 'screenshots/alerts/alarm-hold.png' });
});

test('Welfare checks and the next tour', async ({ server, company, openPhone, setTime }) => {
  const guard = await company.addUser('guard', 'Amara Okafor');
  const { site, route } = await company.addSite();
  await company.api.patch(`/sites/${site.id}`, { welfare_interval_min: 30 });
  await company.api.patch(`/routes/${route.id}`, { tour_interval_min: 30 });
  await checkInGuard({ server, company, guard, route });
  const { page } = await openPhone(guard);
  await expect(page.getByText('Welfare check')).toBeVisible();
  await captureScreen(page, 'alerts/welfare', { isMainScreen: true });

  await setTime((await server.getTime()) + 31 * MINUTE_MS);
  await expect(page.getByText('Are you safe?').first()).toBeVisible();
  await captureScreen(page, 'alerts/welfare-due');
});

test('The alert list', async ({ openPhone }) => {
  const { page } = await openPhone('supervisor');
  await page.getByRole('tab', { name: 'Incidents' }).click();
  await page.getByRole('radio', { name: 'Alarms' }).click();
  await expect(page.getByText('Resolved').first()).toBeVisible();
  await captureScreen(page, 'alerts/list', { isMainScreen: true });

  await page.getByRole('button', { name: /Fuel store skipped.*Open/ }).click();
  await expect(page.getByText('Timeline')).toBeVisible();
  await captureScreen(page, 'alerts/detail-skipped');
});
