import { captureScreen, expect, getButton, test } from '../support';

const FENCE_POSITION = { lat: 53.53558, lng: 9.97105, accuracy_m: 6, mock_location: false };

async function openIncidents(openPhone, account, settings) {
  const phone = await openPhone(account, settings);
  await phone.page.getByRole('tab', { name: 'Incidents' }).click();
  return phone;
}

test('a report without a connection', async ({ openPhone }) => {
  const { page, simulator } = await openIncidents(openPhone, 'jonas@example.com', {
    position: FENCE_POSITION,
  });
  await expect(getButton(page, /Damage/)).toBeVisible();
  await simulator.setOnline(false);
  await getButton(page, 'Report incident').click();
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('Description').fill('Fence cut near the east corner. Nobody seen.');
  await getButton(page, 'Choose from library').click();
  await expect(page.getByText('Photos · 2 of 6')).toBeVisible();
  await captureScreen(page, 'incidents/form', { isMainScreen: true });

  await getButton(page, 'Send report').click();
  await expect(page.getByText('On this phone')).toBeVisible();
  await captureScreen(page, 'incidents/guard-list', { isMainScreen: true });

  await getButton(page, /Not sent yet/).click();
  await captureScreen(page, 'incidents/detail-pending');
});

test('a form with errors and denied permissions', async ({ openPhone }) => {
  const { page } = await openIncidents(openPhone, 'nina@example.com', {
    permissions: { camera: 'denied', location: 'denied', notifications: 'granted' },
  });
  await expect(page.getByText('No incidents')).toBeVisible();
  await captureScreen(page, 'incidents/guard-list-empty');

  await getButton(page, 'Report incident').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Send report').click();
  await page.getByText('Location is turned off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'incidents/form-denied');
});

test("the planner's list", async ({ openPhone }) => {
  const { page } = await openIncidents(openPhone, 'admin');
  await expect(getButton(page, /Damage/)).toBeVisible();
  await captureScreen(page, 'incidents/list', { isMainScreen: true });

  await getButton(page, 'Filters').click();
  await getButton(page, /^Client:/).click();
  await page.getByRole('radio', { name: 'Linden Properties' }).click();
  await captureScreen(page, 'incidents/filters');

  await getButton(page, 'Show results').click();
  await captureScreen(page, 'incidents/list-filtered');
});

test("the planner's detail", async ({ openPhone }) => {
  const { page } = await openIncidents(openPhone, 'admin');
  await getButton(page, /Damage/).click();
  await expect(getButton(page, 'Photo 1 of 2')).toBeVisible();
  await captureScreen(page, 'incidents/detail', { isMainScreen: true });

  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  await captureScreen(page, 'incidents/photo-viewer');

  await getButton(page, 'Close').click();
  await page.getByText('within 6 m').scrollIntoViewIfNeeded();
  await captureScreen(page, 'incidents/detail-review');

  await getButton(page, 'Release to client').click();
  await captureScreen(page, 'incidents/release-question');
});

test('a company without incidents', async ({ openPhone, company }) => {
  const { page } = await openIncidents(openPhone, company.admin);
  await expect(page.getByText('No incidents')).toBeVisible();
  await captureScreen(page, 'incidents/list-empty');
});
