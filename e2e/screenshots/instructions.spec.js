import { captureScreen, expect, getButton, openFromMore, test } from '../support';

async function openInstructions(page, siteName) {
  await openFromMore(page, 'Clients and sites');
  await getButton(page, siteName).click();
  await getButton(page, 'Site instructions').click();
}

test("the planner's instructions", async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openInstructions(page, 'Harbour Logistics Park');
  await expect(page.getByText('Emergency contacts').last()).toBeVisible();
  await captureScreen(page, 'instructions/planner', { isMainScreen: true });

  await getButton(page, 'Edit instructions').click();
  await captureScreen(page, 'instructions/form', { isMainScreen: true });
});

test('a site without instructions', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openInstructions(page, 'Harbour Head Office');
  await expect(page.getByText('No instructions yet')).toBeVisible();
  await captureScreen(page, 'instructions/empty');

  await getButton(page, 'Handover notes').click();
  await expect(page.getByText('No handover notes')).toBeVisible();
  await captureScreen(page, 'instructions/handover-empty');
});

test("the guard's instructions and handover notes", async ({ openPhone }) => {
  const { page } = await openPhone('jonas@example.com');
  await page.getByText('Harbour Logistics Park').first().click();
  await getButton(page, 'Site instructions').click();
  await expect(getButton(page, 'I have read this')).toBeVisible();
  await captureScreen(page, 'instructions/guard', { isMainScreen: true });

  await getButton(page, 'Back').click();
  await getButton(page, 'Handover notes').click();
  await captureScreen(page, 'instructions/handover', { isMainScreen: true });

  await getButton(page, 'Write a note').click();
  await captureScreen(page, 'instructions/handover-form');
});
