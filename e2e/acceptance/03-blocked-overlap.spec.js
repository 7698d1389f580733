import { confirmPicker, expect, test } from '../support';
import { openSchedule } from '../support/schedule';

test('3. A shift that overlaps another of its guard is not saved', async ({
  company,
  openPhone,
  setTime,
}) => {
  await setTime('2027-02-08T06:00+01:00');
  const { site } = await company.addSite();
  const guard = await company.addUser('guard', 'Jonas Weber');
  await company.api.post('/shifts', {
    site_id: site.id,
    guard_id: guard.id,
    start_at: '2027-02-08T08:00+01:00',
    end_at: '2027-02-08T16:00+01:00',
    status: 'published',
  });
  const { page } = await openPhone(company.admin);
  await openSchedule(page);

  await page.getByRole('button', { name: 'New shift' }).click();
  await page.getByRole('button', { name: /^Site:/ }).click();
  await page.getByRole('radio', { name: site.name }).click();
  await page.getByRole('button', { name: /^Start:/ }).click();
  await confirmPicker(page, '12:00');
  await page.getByRole('button', { name: /^End:/ }).click();
  await confirmPicker(page, '20:00');
  await page.getByRole('button', { name: /^Guard:/ }).click();
  await page.getByRole('radio', { name: 'Jonas Weber' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  const message = 'This overlaps another shift of Jonas Weber: Mon 8 Feb, 08:00 – 16:00.';
  await expect(page.getByRole('status').getByText(message)).toBeVisible();
  expect(await company.api.list('/shifts')).toHaveLength(1);
});
