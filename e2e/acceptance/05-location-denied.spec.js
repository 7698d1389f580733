import { expect, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';

test('5. A denied location blocks check-in and offers Settings', async ({
  company,
  server,
  openPhone,
}) => {
  const { guard } = await addGuardShift(company, server);
  const { page, simulator } = await openPhone(guard, { permissions: { location: 'denied' } });

  await pressButton(page, 'Check in');
  await expect(page.getByText('Turn on location to check in')).toBeVisible();
  await pressButton(page, 'Open Settings');

  expect((await simulator.getState()).openedSettings).toHaveLength(1);
  expect(await company.api.list('/time-entries')).toEqual([]);
});
