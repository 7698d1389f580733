import { expect, test } from '../support';
import { addGuardShift, pressButton, scanNfcTag } from '../support/guard';

const BREAK_DURATION_MS = 30 * 60_000;

async function walkTour(phone, checkpoints) {
  for (const [index, checkpoint] of checkpoints.entries()) {
    await expect(phone.page.getByText(`Next · ${index + 1} of 3`)).toBeVisible();
    await scanNfcTag(phone, checkpoint.nfc_uid);
  }
  await expect(phone.page.getByText('Tour completed')).toBeVisible();
}

test('A whole shift works from a cold start in flight mode', async ({
  company,
  server,
  openPhone,
  setTime,
}) => {
  const { guard, checkpoints } = await addGuardShift(company, server);
  const phone = await openPhone(guard);
  const { page, simulator } = phone;
  await expect(page.getByText('Harbour Logistics Park')).toBeVisible();
  await simulator.setOnline(false);
  await page.reload();

  await pressButton(page, 'Check in');
  await pressButton(page, 'Start tour');
  await walkTour(phone, checkpoints);
  await pressButton(page, 'Start Perimeter round');
  await walkTour(phone, checkpoints);
  await page.reload();
  await pressButton(page, /On duty/);
  await pressButton(page, 'Start break');
  await expect(page.getByText('Break started')).toBeVisible();
  await setTime((await server.getTime()) + BREAK_DURATION_MS);
  // The server has not heard of the check-in, so it raises an alert that the sync must close.
  await server.runJobs();
  await pressButton(page, 'End break');
  await pressButton(page, 'Check out');
  await pressButton(page, 'Check out now');
  await expect(page.getByText('12 items waiting to send').last()).toBeVisible();
  await simulator.setOnline(true);

  const time = expect.any(String);
  await expect
    .poll(() => company.api.list('/time-entries'))
    .toMatchObject([{ check_out_at: time, flags: [], breaks: [{ end_at: time }] }]);
  const tours = await company.api.list('/tour-runs');
  expect(tours.map(({ status }) => status)).toEqual(['completed', 'completed']);
  expect(await company.api.list('/alerts')).toMatchObject([
    { type: 'late_check_in', status: 'closed', resolution: 'checked_in_on_time' },
  ]);
});
