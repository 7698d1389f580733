import { expect, SITE_POSITION, test } from '../support';
import { getCenter, openSchedule, startDrag } from '../support/schedule';

const SHIFT_HOURS = 8;

test('2. The guard learns of a shift that the admin drags 2 h later', async ({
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
  await expect(page.getByRole('button', { name: /10:00 – 18:00/ })).toBeVisible();
  await expect
    .poll(() => server.listPushes(guard.id))
    .toContainEqual(expect.objectContaining({ type: 'shift_changed' }));
});

test('holding a shift at the edge scrolls to a day and site that were out of view', async ({
  company,
  openPhone,
  setTime,
}) => {
  await setTime('2027-02-08T06:00+01:00');
  const { client, site } = await company.addSite({ name: 'Site A' });
  let lastSite;
  for (const letter of 'BCDEFGHIJKLM') {
    const fields = { client_id: client.id, name: `Site ${letter}`, address: 'Hamburg' };
    lastSite = await company.api.post('/sites', { ...fields, ...SITE_POSITION });
  }
  await company.api.post('/shifts', {
    site_id: site.id,
    start_at: '2027-02-08T08:00+01:00',
    end_at: '2027-02-08T16:00+01:00',
  });
  const { page } = await openPhone(company.admin);
  await openSchedule(page);
  const { width, height } = page.viewportSize();

  await startDrag(page, await getCenter(page.getByRole('button', { name: /08:00 – 16:00/ })), {
    x: width - 1,
    y: height - 1,
  });
  await expect(page.getByTestId('drag-ghost')).toContainText('Sun 14');
  await expect(page.getByRole('heading', { name: lastSite.name })).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect
    .poll(() => company.api.list('/shifts'))
    .toMatchObject([{ site_id: lastSite.id, start_at: '2027-02-14T07:00:00Z' }]);
});
