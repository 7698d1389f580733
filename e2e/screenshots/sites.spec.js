import { captureScreen, expect, getButton, openFromMore, test } from '../support';

async function openClients(page) {
  await openFromMore(page, 'Clients and sites');
}

async function openSite(page, siteName) {
  await openClients(page);
  await getButton(page, siteName).click();
  await expect(page.getByText('Staff and safety')).toBeAttached();
}

test('clients', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openClients(page);
  await expect(getButton(page, 'Harbour Logistics Park')).toBeVisible();
  await captureScreen(page, 'sites/clients', { isMainScreen: true });

  await getButton(page, 'Harbour Logistics 2 sites').click();
  await expect(page.getByText('Client portal')).toBeVisible();
  await captureScreen(page, 'sites/client', { isMainScreen: true });

  await getButton(page, 'Archive client').click();
  await expect(page.getByText('lose access')).toBeVisible();
  await captureScreen(page, 'sites/client-archive-warning');
});

test('an empty company', async ({ openPhone, company }) => {
  const { page } = await openPhone(company.admin);
  await openClients(page);
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureScreen(page, 'sites/clients-empty');

  await getButton(page, 'Add client').click();
  await page.getByLabel('Client name').fill('Elbe Cold Storage');
  await getButton(page, 'Save client').click();
  await captureScreen(page, 'sites/client-form');

  await page.getByLabel('Contact e-mail').fill('facilities@example.com');
  await getButton(page, 'Save client').click();
  await getButton(page, 'Add site').click();
  await page.getByTestId('map').last().click();
  await captureScreen(page, 'sites/site-form', { isMainScreen: true });

  await page.getByLabel('Add a licence type').fill('First aid');
  await page.getByLabel('Add a licence type').press('Enter');
  await page.getByText('shows a warning').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sites/site-form-end');
});

test('the setup checklist', async ({ openPhone, company }) => {
  await company.addSite();
  const { page } = await openPhone(company.admin);
  await expect(page.getByText('4 of 6 steps done')).toBeVisible();
  await captureScreen(page, 'sites/setup-checklist', { isMainScreen: true });
});

test('an archived client', async ({ openPhone, company }) => {
  const { client } = await company.addSite();
  await company.api.delete(`/clients/${client.id}`);
  const { page } = await openPhone(company.admin);
  await openClients(page);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, client.name).click();
  await expect(getButton(page, 'Restore client')).toBeVisible();
  await captureScreen(page, 'sites/client-archived');
});

test('a site and its checkpoints', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('admin');
  await openSite(page, 'Harbour Logistics Park');
  await captureScreen(page, 'sites/site', { isMainScreen: true });
  await getButton(page, 'Archive site').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sites/site-end');

  await getButton(page, 'Main gate').click();
  await expect(getButton(page, 'Replace tag')).toBeVisible();
  await captureScreen(page, 'sites/checkpoint', { isMainScreen: true });

  await getButton(page, 'Replace tag').click();
  await captureScreen(page, 'sites/checkpoint-reading');

  await simulator.presentNfcTag('08A1B2C3');
  await expect(page.getByText('changes its number')).toBeVisible();
  await captureScreen(page, 'sites/checkpoint-tag-refused');

  await getButton(page, 'Edit checkpoint').click();
  await captureScreen(page, 'sites/checkpoint-form');
});

test('a route', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openSite(page, 'Harbour Logistics Park');
  await getButton(page, 'Perimeter round').click();
  await expect(page.getByLabel('Route name')).toBeVisible();
  await captureScreen(page, 'sites/route-form', { isMainScreen: true });

  await page.getByTestId('drag-handle').first().hover();
  const { x, y } = await page.getByTestId('drag-handle').first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 120, { steps: 5 });
  await captureScreen(page, 'sites/route-dragging');
  await page.mouse.up();

  await getButton(page, 'Stop 3: Main gate').click();
  await captureScreen(page, 'sites/route-stop-actions');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add checkpoints').click();
  await captureScreen(page, 'sites/route-add-checkpoints');
});

test('a site form without maps or the location permission', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('admin', { isMapAvailable: false });
  await simulator.setPermission('location', 'denied');
  await openSite(page, 'Harbour Logistics Park');
  await getButton(page, 'Edit site').click();
  await captureScreen(page, 'sites/site-form-no-map');

  await getButton(page, 'Use my position').click();
  await captureScreen(page, 'sites/site-form-location-denied');
});

test('the printed sheet of QR codes', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('admin');
  await openSite(page, 'Harbour Logistics Park');
  await getButton(page, 'Print QR codes').click();

  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 703, height: 1032 });
  await sheetPage.setContent((await simulator.getState()).printedDocuments[0]);
  await sheetPage.screenshot({ path: 'screenshots/sites/qr-sheet.png' });
});
