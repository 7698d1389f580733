import { expect, test } from '../support';
import { raiseAlarm } from '../support/alarm';

test('An alarm goes from the guard’s hold to a supervisor’s acknowledgement', async ({
  company,
  openPhone,
}) => {
  const guard = await openPhone(await company.addUser('guard', 'Amara Okafor'));
  const supervisor = await openPhone(await company.addUser('supervisor', 'Daniel Reyes'));
  const isSirenOn = async () => (await supervisor.simulator.getState()).isSirenOn;
  await supervisor.page.getByRole('tab', { name: 'Chat' }).click();

  await raiseAlarm(guard.page);

  await expect(guard.page.getByText('Alarm sent')).toBeVisible();
  const overlay = supervisor.page.getByRole('dialog', { name: 'Alarm' });
  // Polling takes 15 s, so an alarm within 5 s came over the socket.
  await expect(overlay.getByText('Amara Okafor', { exact: true })).toBeVisible({ timeout: 5000 });
  await expect.poll(isSirenOn).toBe(true);

  await overlay.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(guard.page.getByText('Acknowledged by Daniel Reyes')).toBeVisible();
  await expect.poll(isSirenOn).toBe(false);

  await supervisor.page.getByRole('button', { name: 'Close alert' }).click();
  await supervisor.page.getByRole('textbox', { name: 'What happened?' }).fill('Police attended.');
  await supervisor.page.getByRole('button', { name: 'Save and close' }).click();

  await expect(guard.page.getByText('Alarm closed')).toBeVisible();
});
