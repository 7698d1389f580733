import { captureScreen, expect, test } from '../support';

test('pending items', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('Jonas Weber');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: /^Helena Brandt,/ }).click();
  await simulator.setOnline(false);
  for (const text of ['I am in the basement.', 'The pump room door was open. I locked it.']) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  }

  await page.getByRole('button', { name: '2 items waiting to send' }).last().click();
  await captureScreen(page, 'outbox/pending', { isMainScreen: true });

  await simulator.setOnline(true);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'outbox/empty');
});
