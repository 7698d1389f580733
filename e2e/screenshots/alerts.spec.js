import { captureScreen, expect, test } from '../support';
import { pressAlarmButton, raiseAlarm } from '../support/alarm';
import { addGuardShift, pressButton } from '../support/guard';
import { SCREENSHOT_DIRECTORY } from '../support/paths';

const MINUTE_MS = 60_000;

test('An alarm on both phones', async ({ server, company, openPhone }) => {
  await company.api.patch('/company', { control_room_phone: '+49 40 66969 100' });
  const { guard } = await addGuardShift(company, server);
  await company.api.patch(`/users/${guard.id}`, { phone: '+49 40 66969 107' });
  const { page, simulator } = await openPhone(guard);
  await pressButton(page, 'Check in');
  await expect(page.getByText('Sharing your location')).toBeVisible();

  await simulator.setOnline(false);
  await raiseAlarm(page);
  await captureScreen(page, 'alerts/alarm-unsent');
  await simulator.setOnline(true);
  await simulator.setState({ clockSkewMs: MINUTE_MS / 2 });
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
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/alerts/alarm-hold.png` });
});

test('An alarm hold that ends early', async ({ openPhone }) => {
  const { page } = await openPhone('jonas@example.com');
  await expect(page.getByText(/On duty/)).toBeVisible();
  await pressButton(page, 'Alarm');
  await expect(page.getByText('No alarm sent')).toBeVisible();
  await captureScreen(page, 'alerts/alarm-released-early');
});

test('Welfare checks and the next tour', async ({ server, company, openPhone }) => {
  const { guard, site, route } = await addGuardShift(company, server);
  await company.api.patch(`/sites/${site.id}`, { welfare_interval_min: 30 });
  await company.api.patch(`/routes/${route.id}`, { tour_interval_min: 30 });
  const { page, simulator } = await openPhone(guard);
  await pressButton(page, 'Check in');
  await expect(page.getByText('Welfare check')).toBeVisible();
  await captureScreen(page, 'alerts/welfare', { isMainScreen: true });

  // Moving the server's clock would make the seeded tours of other screenshots overdue.
  await simulator.setState({ clockSkewMs: 31 * MINUTE_MS });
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
