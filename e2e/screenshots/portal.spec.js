import { captureScreen, expect, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';
import { addClientUser, connectGuard } from '../support/patrol';

test("a client user's coverage", async ({ openPhone }) => {
  const { page } = await openPhone('client@example.com');
  await expect(page.getByText('Jonas Weber')).toBeVisible();
  await captureScreen(page, 'portal/coverage', { isMainScreen: true });

  await pressButton(page, /^Harbour Logistics Park/);
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'portal/site', { isMainScreen: true });

  await page.getByText("Today's tours").scrollIntoViewIfNeeded();
  await captureScreen(page, 'portal/site-incidents');

  await pressButton(page, /^Intrusion/);
  await expect(page.getByText(/side door was open/)).toBeVisible();
  await captureScreen(page, 'portal/incident');
});

test("a client user's reports", async ({ openPhone }) => {
  const { page } = await openPhone('client@example.com');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText(/% scanned/).first()).toBeVisible();
  await captureScreen(page, 'portal/reports', { isMainScreen: true });

  await pressButton(page, 'Report for a period');
  await page.getByRole('radio', { name: 'Other period' }).click();
  await captureScreen(page, 'portal/report-request');
});

test('sites that lack guards, before the first report', async ({ company, server, openPhone }) => {
  const { guard, site, shift } = await addGuardShift(company, server, { startsInMinutes: -20 });
  const { start_at: startAt, end_at: endAt } = shift;
  const openShift = { start_at: startAt, end_at: endAt, status: 'published' };
  const office = await company.api.post('/sites', { ...site, name: 'Harbour Head Office' });
  await company.api.post('/shifts', { ...openShift, site_id: site.id });
  await company.api.post('/shifts', { ...openShift, site_id: office.id });
  const { syncItem } = await connectGuard(server, guard);
  await syncItem('check_in', { shift_id: shift.id });

  const { page } = await openPhone(await addClientUser(company, site));
  await expect(page.getByText('1 of 2 on duty')).toBeVisible();
  await captureScreen(page, 'portal/coverage-short', { isMainScreen: true });

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('No patrols yet')).toBeVisible();
  await captureScreen(page, 'portal/reports-empty');
});

test("a planner's revisions", async ({ company, server, openPhone, setTime }) => {
  await setTime('2026-06-08T21:30:00+02:00');
  const { guard, shift, checkpoints } = await addGuardShift(company, server);
  const { walkTour } = await connectGuard(server, guard);
  for (const reportTime of ['2026-06-09T02:00:00+02:00', '2026-06-09T06:10:00+02:00']) {
    await walkTour(shift, checkpoints, { occurred_at: shift.start_at });
    await setTime(reportTime);
    await server.runJobs();
  }

  const { page } = await openPhone(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Patrol reports');
  await pressButton(page, /^Revisions of/);
  await expect(page.getByText('Revision 1')).toBeVisible();
  await captureScreen(page, 'portal/revisions');
});
