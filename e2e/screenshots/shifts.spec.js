import { captureScreen, expect, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';

const HOUR_MS = 3_600_000;

test('a guard on duty', async ({ openPhone }) => {
  const { page } = await openPhone('jonas@example.com');
  await expect(page.getByText('Changed')).toBeVisible();
  await captureScreen(page, 'shifts/my-shifts', { isMainScreen: true });

  await pressButton(page, /Changed/);
  await expect(page.getByText('This shift has changed')).toBeVisible();
  await captureScreen(page, 'shifts/shift-changed');

  await pressButton(page, 'Back');
  await pressButton(page, /On duty/);
  await expect(page.getByText('Your time')).toBeAttached();
  await captureScreen(page, 'shifts/shift-on-duty', { isMainScreen: true });

  await pressButton(page, 'Check out');
  await expect(page.getByText('Your relief has not checked in')).toBeVisible();
  await captureScreen(page, 'shifts/check-out-warning');
});

test('a guard before check-in', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('mia@example.com');
  await expect(page.getByText(/Starts in/)).toBeVisible();
  await captureScreen(page, 'shifts/my-shifts-check-in');

  await pressButton(page, /Starts in/);
  await expect(page.getByText('You are at the site')).toBeVisible();
  await captureScreen(page, 'shifts/shift-check-in', { isMainScreen: true });

  await pressButton(page, /between scans/);
  await captureScreen(page, 'shifts/route');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await simulator.setPermission('location', 'denied');
  await pressButton(page, 'Check in');
  await expect(page.getByText('Turn on location to check in')).toBeVisible();
  await captureScreen(page, 'shifts/location-denied');
});

test('a break without signal', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('jonas@example.com');
  await pressButton(page, /On duty/);
  await simulator.setOnline(false);
  await pressButton(page, 'Start break');
  await expect(page.getByText('Your tour is still running')).toBeVisible();
  await captureScreen(page, 'shifts/break-warning');

  await pressButton(page, 'Start break anyway');
  await pressButton(page, 'Back');
  await expect(page.getByText(/On break/).first()).toBeVisible();
  await captureScreen(page, 'shifts/my-shifts-break-offline', { isMainScreen: true });
});

test('a guard without shifts', async ({ openPhone, company }) => {
  const { page } = await openPhone(await company.addUser('guard', 'Priya Shah'));
  await expect(page.getByText('No shifts planned')).toBeVisible();
  await captureScreen(page, 'shifts/my-shifts-empty');
});

test('a forgotten check-out', async ({ openPhone, company, server, setTime }) => {
  const { guard } = await addGuardShift(company, server);
  const { page } = await openPhone(guard);
  await pressButton(page, 'Check in');
  await expect.poll(() => company.api.list('/time-entries')).toHaveLength(1);
  await setTime((await server.getTime()) + 12 * HOUR_MS);

  await pressButton(page, 'Check out');
  await expect(page.getByText('When did you finish?')).toBeVisible();
  await captureScreen(page, 'shifts/late-check-out');

  await pressButton(page, 'Check out and send');
  await pressButton(page, /Worked/);
  await expect(page.getByText('Your time')).toBeAttached();
  await captureScreen(page, 'shifts/shift-worked');
});
