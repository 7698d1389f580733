import { captureScreen, expect, test } from '../support';

const TAB_NAMES = ['Live ops', 'Schedule', 'Incidents'];
const LINK_NAMES = [
  'Leave',
  'Shift requests',
  'Timesheets',
  'Review queue',
  'Staff',
  'Clients and sites',
  'Tour history',
  'Documents',
  'Deletion requests',
];
/** The app shows no tab until these have loaded. */
const SESSION_PATH_PATTERN = /^\/(auth\/.*|dev\/.*|me|company)$/;
const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal_error', message: 'Something went wrong on our side.' },
};
const STATES = [
  { state: 'loading', handleRequest: () => {} },
  { state: 'error', handleRequest: (route) => route.fulfill(SERVER_ERROR), hasRetry: true },
  { state: 'offline', handleRequest: (route) => route.abort(), hasRetry: true },
];

/** Opens each of an admin's lists in turn, and calls `onScreen` with its file name. */
async function visitScreens(page, onScreen) {
  const getFileName = (name) => name.toLowerCase().replaceAll(' ', '-');
  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await onScreen(getFileName(name));
  }
  await page.getByRole('tab', { name: 'More' }).click();
  for (const name of LINK_NAMES) {
    await page.getByRole('button', { name }).click();
    await onScreen(getFileName(name));
    await page.getByRole('button', { name: 'Back' }).click();
  }
}

test.slow();

for (const { state, handleRequest, hasRetry } of STATES) {
  test(`An admin's lists: ${state}`, async ({ server, openPhone }) => {
    const { page } = await openPhone('admin');
    await page.route(
      ({ origin, pathname }) => origin === server.url && !SESSION_PATH_PATTERN.test(pathname),
      handleRequest,
    );

    await visitScreens(page, async (fileName) => {
      if (hasRetry) await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      await captureScreen(page, `states/${fileName}-${state}`);
    });
  });
}

test("An admin's lists: empty", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.admin);

  await visitScreens(page, (fileName) => captureScreen(page, `states/${fileName}-empty`));
});
