import { captureScreen, expect, test } from '../support';
import { getCenter, openSchedule, startDrag } from '../support/schedule';

const getFirstButton = (page, name) => page.getByRole('button', { name }).first();

test('the schedule of the sample company', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openSchedule(page);
  await expect(getFirstButton(page, /^Jonas W\., /)).toBeAttached();
  await captureScreen(page, 'schedule/week', { isMainScreen: true });

  await getFirstButton(page, 'More actions').click();
  await captureScreen(page, 'schedule/menu');
  await getFirstButton(page, /Unconfirmed changes/).click();
  await captureScreen(page, 'schedule/unconfirmed');
  await getFirstButton(page, 'Close').dispatchEvent('click');

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await captureScreen(page, 'schedule/day', { isMainScreen: true });
  await getFirstButton(page, 'Filters').click();
  await captureScreen(page, 'schedule/filters');

  await getFirstButton(page, /On duty/).click();
  await expect(getFirstButton(page, 'Hand over')).toBeAttached();
  await captureScreen(page, 'schedule/form-started');
});

test('an empty schedule', async ({ company, openPhone }) => {
  const { page } = await openPhone(company.admin);
  await openSchedule(page);
  await expect(page.getByText('Add a site first')).toBeVisible();
  await captureScreen(page, 'schedule/no-sites');

  await company.addSite();
  await company.addSite({ name: 'Linden Clinic' });
  await expect(page.getByText('No shifts this week — drag to add')).toBeVisible();
  await captureScreen(page, 'schedule/empty', { isMainScreen: true });

  await getFirstButton(page, 'New shift').click();
  await expect(getFirstButton(page, /^Site:/)).toBeVisible();
  await captureScreen(page, 'schedule/form-new', { isMainScreen: true });
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await getFirstButton(page, /^Until:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule/form-repeat');
});

test.describe('a week with conflicts', () => {
  test.beforeEach(async ({ server, company, setTime }) => {
    await setTime('2027-02-08T05:00+01:00');
    const { site: mall } = await company.addSite({ name: 'Northgate Mall' });
    const { site: clinic } = await company.addSite({ name: 'Linden Clinic' });
    const mia = await company.addUser('guard', 'Mia Torres');
    const priya = await company.addUser('guard', 'Priya Shah');
    const addShift = (site, guard, start, end) =>
      company.api.post('/shifts', {
        site_id: site.id,
        guard_id: guard?.id,
        start_at: `2027-02-${start}+01:00`,
        end_at: `2027-02-${end}+01:00`,
        status: 'published',
      });
    const leo = await server.signIn(await company.addUser('guard', 'Leo Martin'));
    const leave = await leo.post('/leave-requests', {
      type: 'vacation',
      from_date: '2027-02-08',
      to_date: '2027-02-11',
    });
    await company.api.patch(`/leave-requests/${leave.id}`, { status: 'approved' });
    await addShift(mall, mia, '08T08:00', '08T16:00');
    await addShift(clinic, null, '08T12:00', '08T20:00');
    await addShift(mall, priya, '08T14:00', '08T22:00');
    await addShift(clinic, mia, '15T12:00', '15T20:00');
    const shift = await addShift(clinic, priya, '09T10:00', '09T14:00');
    await company.api.patch(`/shifts/${shift.id}`, { start_at: '2027-02-09T06:00+01:00' });
  });

  test('drags', async ({ company, openPhone }) => {
    const { page } = await openPhone(company.admin);
    await openSchedule(page);
    const weekCenter = await getCenter(getFirstButton(page, /^Mia T\., /));
    await startDrag(page, weekCenter, { ...weekCenter, x: weekCenter.x + 170 });
    await captureScreen(page, 'schedule/week-drag');
    await page.mouse.up();
    await captureScreen(page, 'schedule/week-dropped');
    await getFirstButton(page, 'Undo').click();

    await page.getByRole('radio', { name: 'Day', exact: true }).click();
    await captureScreen(page, 'schedule/day-leave');
    const from = await getCenter(getFirstButton(page, /12:00 – 20:00, Open/));
    const { y } = await getCenter(getFirstButton(page, /08:00 – 16:00/));
    await startDrag(page, from, { x: from.x, y });
    await expect(page.getByText("Overlaps Mia's shift, 08:00 – 16:00")).toBeVisible();
    await captureScreen(page, 'schedule/day-conflict');
  });

  test('a copy and a warning', async ({ company, openPhone }) => {
    const { page } = await openPhone(company.admin);
    await openSchedule(page);
    await getFirstButton(page, 'More actions').click();
    await getFirstButton(page, /Copy to next week/).click();
    await expect(page.getByText('1 shift needs attention')).toBeVisible();
    await captureScreen(page, 'schedule/bulk-result');
    await getFirstButton(page, 'Done').click();

    await getFirstButton(page, 'Previous week').click();
    await getFirstButton(page, /Not confirmed/).click();
    await page.getByText(/would rest only 8 h/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'schedule/form-warning', { isMainScreen: true });
    await page.getByText('Changed: start').scrollIntoViewIfNeeded();
    await captureScreen(page, 'schedule/form-history');
  });
});
