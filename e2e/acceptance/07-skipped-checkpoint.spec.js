import { expect, test } from '../support';
import { addGuardShift, pressButton, scanNfcTag } from '../support/guard';

const SIX_MINUTES_MS = 6 * 60_000;

test('7. A supervisor is alerted when the next checkpoint is overdue', async ({
  company,
  server,
  openPhone,
  setTime,
}) => {
  const { guard, site, checkpoints } = await addGuardShift(company, server, { maxGapMin: 5 });
  const supervisor = await company.addUser('supervisor', 'Daniel Reyes');
  await company.api.patch(`/sites/${site.id}`, { supervisor_ids: [supervisor.id] });
  const { page } = await openPhone(supervisor);
  const phone = await openPhone(guard);
  await pressButton(phone.page, 'Check in');
  await pressButton(phone.page, 'Start tour');
  await scanNfcTag(phone, checkpoints[0].nfc_uid);
  await expect(page.getByText('Loading dock by')).toBeVisible();

  await setTime((await server.getTime()) + SIX_MINUTES_MS);

  await expect(page.getByText('Loading dock overdue', { exact: true })).toBeVisible();
  await expect
    .poll(() => server.listPushes(supervisor.id))
    .toMatchObject([{ type: 'skipped_checkpoint', title: 'Loading dock is overdue' }]);
});
