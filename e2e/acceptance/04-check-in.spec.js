import { expect, SITE_POSITION, test } from '../support';
import { addGuardShift, pressButton } from '../support/guard';

test('4. A check-in at the site stores its position, unflagged', async ({
  company,
  server,
  openPhone,
}) => {
  const { guard } = await addGuardShift(company, server, { startsInMinutes: 10 });
  const { page } = await openPhone(guard);

  await pressButton(page, 'Check in');

  await expect(page.getByText('Sharing your location while on duty')).toBeVisible();
  await expect
    .poll(() => company.api.list('/time-entries'))
    .toMatchObject([
      { check_in_lat: SITE_POSITION.lat, check_in_lng: SITE_POSITION.lng, flags: [] },
    ]);
});
