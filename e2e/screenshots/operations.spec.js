import { captureScreen, expect, test } from '../support';

test('Live ops', async ({ openPhone }) => {
  const { page } = await openPhone('supervisor');
  await expect(page.getByText('Tours under way')).toBeVisible();
  await captureScreen(page, 'operations/live-ops', { isMainScreen: true });

  await page.getByRole('button', { name: 'Your duty' }).click();
  await captureScreen(page, 'operations/duty');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByText('Tours under way').hover();
  await page.mouse.wheel(0, 700);
  await captureScreen(page, 'operations/live-ops-feed');

  await page.getByRole('button', { name: 'Open the full-screen map' }).click();
  await captureScreen(page, 'operations/map');
  await page.getByRole('button', { name: 'Jonas Weber', exact: true }).last().click();
  await captureScreen(page, 'operations/guard-card');
});

test('Tour history', async ({ openPhone }) => {
  const { page } = await openPhone('supervisor');
  await page.getByRole('button', { name: 'Active tours' }).click();
  await expect(page.getByText('Completed').nth(1)).toBeVisible();
  await captureScreen(page, 'operations/tour-history', { isMainScreen: true });

  await page.getByRole('checkbox', { name: 'Incomplete' }).click();
  await page.getByRole('button', { name: 'Incomplete' }).first().click();
  await expect(page.getByText('Checkpoints', { exact: true })).toBeVisible();
  await captureScreen(page, 'operations/tour-detail');
});
