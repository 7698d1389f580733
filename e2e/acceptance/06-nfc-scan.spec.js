import { expect, test } from '../support';
import { addGuardShift, pressButton, scanNfcTag } from '../support/guard';

test('6. An NFC scan marks the checkpoint and shows in Live ops', async ({
  company,
  server,
  openPhone,
}) => {
  const { guard, checkpoints } = await addGuardShift(company, server);
  const office = await openPhone(await company.addUser('supervisor', 'Daniel Reyes'));
  const phone = await openPhone(guard);
  await pressButton(phone.page, 'Check in');
  await pressButton(phone.page, 'Start tour');

  await scanNfcTag(phone, checkpoints[0].nfc_uid);

  await expect(phone.page.getByText('Main gate scanned')).toBeVisible();
  await expect(phone.page.getByText('Next · 2 of 3')).toBeVisible();
  await expect(office.page.getByText('Main gate').first()).toBeVisible();
});
