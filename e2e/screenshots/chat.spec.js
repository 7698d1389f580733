import { captureScreen, expect, test } from '../support';

async function openChat(openPhone, account) {
  const phone = await openPhone(account);
  await phone.page.getByRole('tab', { name: 'Chat' }).click();
  return phone;
}

async function openConversation(page, title) {
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('conversation list and site group', async ({ openPhone }) => {
  const { page } = await openChat(openPhone, 'Daniel Reyes');
  await expect(page.getByText('A lorry is blocking')).toBeVisible();
  await captureScreen(page, 'chat/list', { isMainScreen: true });

  await page.getByRole('button', { name: 'New conversation' }).click();
  await expect(page.getByText('Amara Okafor').last()).toBeVisible();
  await captureScreen(page, 'chat/new-conversation');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await openConversation(page, 'Harbour Logistics Park');
  await captureScreen(page, 'chat/group', { isMainScreen: true });

  await page.getByRole('button', { name: 'Members' }).click();
  await expect(page.getByText('Helena Brandt').last()).toBeVisible();
  await captureScreen(page, 'chat/members');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Gate B lock is stiff' }).click();
  await captureScreen(page, 'chat/report');
});

test('one-to-one states', async ({ company, openPhone, server }) => {
  const guard = await company.addUser('guard', 'Jonas Weber');
  const { page, simulator } = await openChat(openPhone, company.admin);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'chat/list-empty');

  await page.getByRole('button', { name: 'New conversation' }).first().click();
  await page.getByRole('button', { name: 'Jonas Weber' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat/conversation-empty');

  await sendMessage(page, 'Can you cover Saturday night?');
  await expect(page.getByText('· Sent')).toBeVisible();
  await simulator.setOnline(false);
  await sendMessage(page, 'It would be 22:00 to 06:00 at the harbour.');
  await captureScreen(page, 'chat/conversation-offline');

  const admin = await company.api.get('/me');
  await (await server.signIn(guard)).put(`/blocked-users/${admin.id}`);
  await simulator.setOnline(true);
  await expect(page.getByText('You can’t send messages')).toBeVisible();
  await captureScreen(page, 'chat/conversation-failed');

  await page.getByRole('button', { name: '1 item was not accepted' }).last().click();
  await captureScreen(page, 'outbox/rejected');
});

test('reported messages', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Reported messages' }).click();
  await expect(page.getByText('Reported by')).toBeVisible();
  await captureScreen(page, 'chat/reports');

  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await captureScreen(page, 'chat/reports-empty');
});
