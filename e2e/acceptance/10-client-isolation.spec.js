import { expect, test } from '../support';
import { addGuardShift } from '../support/guard';
import { addClientUser, connectGuard } from '../support/patrol';

test("10. Coverage shows only the client's own sites", async ({ company, openPhone }) => {
  const { site } = await company.addSite({ name: 'Harbour Logistics Park' });
  await company.addSite({ name: 'Linden Clinic' });

  const { page } = await openPhone(await addClientUser(company, site));

  await expect(page.getByText('Harbour Logistics Park', { exact: true })).toBeVisible();
  await expect(page.getByText('Linden Clinic')).toHaveCount(0);
});

test('Coverage follows a check-in and a scan live', async ({ company, server, openPhone }) => {
  const { guard, site, shift, checkpoints } = await addGuardShift(company, server, {
    startsInMinutes: -5,
  });
  const { page } = await openPhone(await addClientUser(company, site));
  await expect(page.getByText('1 site is not covered')).toBeVisible();

  const { syncItem, walkTour } = await connectGuard(server, guard);
  await syncItem('check_in', { shift_id: shift.id });
  await walkTour(shift, checkpoints.slice(0, 1));

  await expect(page.getByText('Site covered')).toBeVisible();
  await expect(page.getByText('1 of 3')).toBeVisible();
});
