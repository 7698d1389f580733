import { confirmPicker, expect, test } from '../support';

test('9. One tap approves leave and notifies the guard', async ({
  company,
  server,
  openPhone,
  setTime,
}) => {
  // The phones are still on 20 February in their own zone.
  await setTime('2027-02-21T00:30+01:00');
  const guard = await company.addUser('guard', 'Jonas Weber');
  const { page: guardPage } = await openPhone(guard);
  const { page: adminPage } = await openPhone(company.admin);
  await guardPage.getByRole('tab', { name: 'Leave' }).click();
  await guardPage.getByRole('button', { name: 'Request leave' }).click();
  await guardPage.getByRole('button', { name: 'First day' }).click();
  await confirmPicker(guardPage, '2027-02-21');
  await guardPage.getByRole('button', { name: 'Send request' }).click();
  await adminPage.getByRole('tab', { name: 'More' }).click();
  await adminPage.getByRole('button', { name: 'Leave' }).click();

  await adminPage.getByRole('button', { name: 'Approve leave for Jonas Weber' }).click();

  await expect(guardPage.getByText('Approved', { exact: true })).toBeVisible();
  expect(await company.api.list('/leave-requests')).toMatchObject([
    { status: 'approved', from_date: '2027-02-21', to_date: '2027-02-21' },
  ]);
  await expect
    .poll(() => server.listPushes(guard.id))
    .toContainEqual(expect.objectContaining({ type: 'leave_approved' }));
});
