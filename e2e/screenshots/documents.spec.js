import { captureScreen, expect, getButton, openFromMore, test } from '../support';

const PDF_FILE = { name: 'Fire plan.pdf', mimeType: 'application/pdf', base64: btoa('%PDF-1.7') };

test("a client user's documents", async ({ openPhone }) => {
  const { page } = await openPhone('client@example.com');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByText('Service agreement')).toBeVisible();
  await captureScreen(page, 'documents/client', { isMainScreen: true });
});

test("the planner's documents", async ({ openPhone }) => {
  const { page, simulator } = await openPhone('admin');
  await openFromMore(page, 'Documents');
  await getButton(page, 'Actions for Service agreement').click();
  await captureScreen(page, 'documents/menu');

  await getButton(page, 'Close').click();
  await simulator.setNextDocument(PDF_FILE);
  await getButton(page, 'Upload document').click();
  await getButton(page, /^Client:/).click();
  await page.getByRole('radio', { name: 'Harbour Logistics' }).click();
  await captureScreen(page, 'documents/upload');

  await simulator.setOnline(false);
  await getButton(page, /^Upload$/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'documents/upload-failed', { isMainScreen: true });
});

test('an upload in progress', async ({ openPhone }) => {
  const { page, simulator } = await openPhone('admin');
  await openFromMore(page, 'Documents');
  await simulator.setNextDocument(PDF_FILE);
  await getButton(page, 'Upload document').click();
  await getButton(page, /^Client:/).click();
  await page.getByRole('radio', { name: 'Harbour Logistics' }).click();
  await page.route('**/documents', () => {});

  await getButton(page, /^Upload$/).click();

  await expect(page.getByRole('progressbar', { name: 'Fire plan' })).toBeVisible();
  await captureScreen(page, 'documents/upload-progress');
});
