import { expect, test } from '../support';
import { getCenter, openSchedule, startDrag } from '../support/schedule';

const SHIFT_HOURS = 8;

test('the guard learns of a shift that the admin drags 2 h later', async ({
  company,
  server,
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
  const { page: guardPage } = await openPhone(guard);
  const { page } = await openPhone(company.admin);
  await expect(guardPage.getByText('08:00 – 16:00').first()).toBeVisible();
  await openSchedule(page);
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  const block = page.getByRole('button', { name: /08:00 – 16:00/ });
  const hourWidth = (await block.boundingBox()).width / SHIFT_HOURS;
  const center = await getCenter(block);

  await startDrag(page, center, { ...center, x: center.x + 2 * hourWidth });
  await expect(page.getByTestId('drag-ghost')).toContainText('10:00 – 18:00');
  await page.mouse.up();

  await expect(guardPage.getByText('10:00 – 18:00').first()).toBeVisible({ timeout: 5000 });
  await expect
    .poll(() => server.listPushes(guard.id))
    .toContainEqual(expect.objectContaining({ type: 'shift_changed' }));
});
