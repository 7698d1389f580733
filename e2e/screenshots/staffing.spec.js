import { captureScreen, expect, getButton, openFromMore, test } from '../support';
import { openSchedule } from '../support/schedule';

test('open shifts and the actions of a shift', async ({ openPhone }) => {
  const { page } = await openPhone('jonas@example.com');
  await getButton(page, /^Take: /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'staffing/open-shifts');

  await page
    .getByRole('button', { name: /Harbour Logistics Park.*8 h/ })
    .first()
    .click();
  await getButton(page, /^I can't work/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'staffing/shift-actions');
  await getButton(page, /^I can't work/).click();
  await captureScreen(page, 'staffing/call-off');
  await getButton(page, 'Close').dispatchEvent('click');
  await getButton(page, /^Swap with a colleague/).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'staffing/swap');
});

test("a guard's requests, availability and licences", async ({ openPhone }) => {
  const { page } = await openPhone('jonas@example.com');
  await openFromMore(page, /^Shift requests/);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'staffing/requests-guard');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByText('No closed requests')).toBeVisible();
  await captureScreen(page, 'staffing/requests-empty');
  await getButton(page, 'Back').click();

  await getButton(page, /^Licences/).click();
  await expect(page.getByText('Expires soon')).toBeVisible();
  await captureScreen(page, 'staffing/licences');
  await getButton(page, /^First aid/).click();
  await captureScreen(page, 'staffing/licence-form');
  await getButton(page, 'Close').dispatchEvent('click');
  await getButton(page, 'Back').click();

  await getButton(page, /^Availability/).click();
  await expect(page.getByText('Every week')).toBeVisible();
  await captureScreen(page, 'staffing/availability');
  await getButton(page, /^Monday/).click();
  await page.getByRole('radio', { name: 'Some hours' }).click();
  await captureScreen(page, 'staffing/availability-form');
});

test('a call-off leads to the replacements', async ({ openPhone }) => {
  const { page } = await openPhone('supervisor');
  await openFromMore(page, /^Shift requests/);
  await expect(getButton(page, 'Approve')).toBeAttached();
  await captureScreen(page, 'staffing/requests-planner', { isMainScreen: true });

  await getButton(page, 'Find a replacement').click();
  await expect(page.getByText('Best matches')).toBeVisible();
  await captureScreen(page, 'staffing/replacements', { isMainScreen: true });
});

test('filling a week', async ({ company, openPhone, setTime }) => {
  await setTime('2027-02-08T05:00+01:00');
  const { site } = await company.addSite();
  await company.addUser('guard', 'Jonas Weber');
  await company.addUser('guard', 'Priya Shah');
  for (const day of ['08', '08', '08', '09', '10']) {
    const times = { start_at: `2027-02-${day}T08:00+01:00`, end_at: `2027-02-${day}T16:00+01:00` };
    await company.api.post('/shifts', { site_id: site.id, ...times });
  }
  const { page } = await openPhone(company.admin);
  await openSchedule(page);
  const heldRequests = [];
  await page.route('**/fill-proposals', (route) => heldRequests.push(route));

  await getButton(page, 'Fill open shifts').click();
  await captureScreen(page, 'staffing/fill-progress');
  await heldRequests[0].continue();

  await expect(page.getByText('2 guards already working')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'staffing/fill-proposal', { isMainScreen: true });
});
