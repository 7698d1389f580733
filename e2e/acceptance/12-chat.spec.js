import { expect, test } from '../support';

test('12. A guard receives an admin’s message in real time', async ({ company, openPhone }) => {
  const guard = await company.addUser('guard', 'Jonas Weber');
  const { page: adminPage } = await openPhone(company.admin);
  const { page: guardPage } = await openPhone(guard);
  await guardPage.getByRole('tab', { name: 'Chat' }).click();
  await expect(guardPage.getByText('No conversations yet')).toBeVisible();

  await adminPage.getByRole('tab', { name: 'Chat' }).click();
  await adminPage.getByRole('button', { name: 'New conversation' }).first().click();
  await adminPage.getByRole('button', { name: 'Jonas Weber' }).click();
  await adminPage.getByRole('textbox', { name: 'Message' }).fill('Please check Gate B.');
  await adminPage.getByRole('button', { name: 'Send', exact: true }).click();

  // Polling takes 15 s, so a message within 5 s came over the socket.
  const conversationRow = guardPage.getByRole('button', { name: 'Please check Gate B.' });
  await expect(conversationRow).toBeVisible({ timeout: 5000 });
  await conversationRow.click();
  await expect(adminPage.getByText('· Read')).toBeVisible();
});
