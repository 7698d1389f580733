import { captureScreen, expect, getButton, openFromMore, test } from '../support';

async function showLastWeek(page) {
  await getButton(page, 'Previous week').click();
  await expect(page.getByText('Worked').last()).toBeVisible();
}

test('timesheets, export and periods', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openFromMore(page, 'Timesheets');
  await showLastWeek(page);
  await captureScreen(page, 'timesheets/overview', { isMainScreen: true });

  await getButton(page, 'Export hours').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await captureScreen(page, 'timesheets/export');

  await getButton(page, 'Share file').click();
  await page.getByRole('radio', { name: 'By site' }).first().click();
  await captureScreen(page, 'timesheets/overview-by-site');

  await getButton(page, 'Approved periods').click();
  await expect(page.getByText('Reopened by')).toBeVisible();
  await captureScreen(page, 'timesheets/periods');

  await getButton(page, 'Approve a period').click();
  await captureScreen(page, 'timesheets/period-approval');
});

test('the review queue', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openFromMore(page, /review/i);
  await expect(page.getByText('I forgot to check out')).toBeVisible();
  await captureScreen(page, 'timesheets/review-corrections', { isMainScreen: true });

  await page.getByRole('radio', { name: 'Refused' }).click();
  await expect(getButton(page, 'Apply again')).toBeVisible();
  await captureScreen(page, 'timesheets/review-rejected');

  await page.getByRole('radio', { name: 'Flagged' }).click();
  await expect(page.getByText('Far from the site')).toBeVisible();
  await captureScreen(page, 'timesheets/review-flagged');

  await getButton(page, / – /).click();
  await expect(page.getByText('Flagged for review')).toBeVisible();
  await captureScreen(page, 'timesheets/entry-flagged');

  await getButton(page, 'Edit entry').click();
  await getButton(page, 'Save entry').click();
  await captureScreen(page, 'timesheets/entry-form');
});

test("a guard's own hours", async ({ openPhone }) => {
  const { page } = await openPhone('Jonas Weber');
  await openFromMore(page, 'My timesheet');
  await expect(page.getByText('Entries', { exact: true })).toBeVisible();
  if (!(await getButton(page, 'Edited').isVisible())) await showLastWeek(page);
  await captureScreen(page, 'timesheets/own-week', { isMainScreen: true });

  await getButton(page, 'Edited').click();
  await expect(page.getByText('Times edited')).toBeVisible();
  await captureScreen(page, 'timesheets/entry-edited');

  await getButton(page, 'Request a correction').click();
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'timesheets/correction-form');
});
