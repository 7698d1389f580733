import { captureScreen, confirmPicker, expect, openFromMore, test } from '../support';

test('approvals', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openFromMore(page, 'Leave');
  await expect(page.getByText('Family visit')).toBeVisible();
  await captureScreen(page, 'leave/approvals', { isMainScreen: true });

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText("My sister's wedding")).toBeVisible();
  await captureScreen(page, 'leave/decided');

  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByRole('button', { name: 'Reject leave for Jonas Weber' }).click();
  await captureScreen(page, 'leave/rejection');
});

test("a guard's requests", async ({ openPhone }) => {
  const { page } = await openPhone('Jonas Weber');
  await page.getByRole('tab', { name: 'Leave' }).click();
  await expect(page.getByText('Family visit')).toBeVisible();
  await captureScreen(page, 'leave/requests', { isMainScreen: true });
});

test('a first request', async ({ openPhone, company, setTime }) => {
  await setTime('2027-06-01T10:00Z');
  const { page } = await openPhone(await company.addUser('guard', 'Mia Torres'));
  await page.getByRole('tab', { name: 'Leave' }).click();
  await expect(page.getByText('No leave yet')).toBeVisible();
  await captureScreen(page, 'leave/requests-empty');

  await page.getByRole('button', { name: 'Request leave' }).click();
  await page.getByRole('button', { name: 'First day' }).click();
  await confirmPicker(page, '2027-07-06');
  await captureScreen(page, 'leave/form');
});
