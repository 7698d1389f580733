import { expect, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';

const DESCRIPTION = 'Fence cut near the east corner';

test("8. An incident filed offline reaches the admin's list with its photos", async ({
  company,
  server,
  openPhone,
}) => {
  const { guard } = await addGuardShift(company, server);
  const office = await openPhone(company.admin);
  await office.page.getByRole('tab', { name: 'Incidents' }).click();
  const { page, simulator } = await openPhone(guard);
  await pressButton(page, 'Check in');
  await pressButton(page, 'Start tour');
  await simulator.setOnline(false);

  await pressButton(page, 'Report incident');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('Description').fill(DESCRIPTION);
  await pressButton(page, 'Choose from library');
  await expect(page.getByText('Photos · 2 of 6')).toBeVisible();
  await pressButton(page, 'Send report');
  await expect(page.getByText('It is sent when you are back online.')).toBeVisible();
  await expect(office.page.getByText('No incidents')).toBeVisible();
  await simulator.setOnline(true);

  await office.page.getByRole('button', { name: 'Damage · #1' }).click();
  await expect(office.page.getByText(DESCRIPTION)).toBeVisible();
  const photo = office.page.getByRole('button', { name: 'Photo 2 of 2' }).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
