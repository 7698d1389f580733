import { captureScreen, expect, getButton, openFromMore, test } from '../support';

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

const getSkeleton = (page) => page.getByRole('progressbar', { name: 'Loading' }).last();

/** Opens each of an admin's lists in turn, and captures it once `waitForState` has resolved. */
async function captureLists(page, stateName, waitForState) {
  async function captureList(name) {
    await waitForState();
    await captureScreen(page, `states/${name.toLowerCase().replaceAll(' ', '-')}-${stateName}`);
  }

  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await captureList(name);
  }
  for (const name of LINK_NAMES) {
    await openFromMore(page, name);
    await captureList(name);
    await getButton(page, 'Back').click();
  }
}

/** Opens an admin's phone on which `handleRequest` answers every request for a screen's data. */
async function openInterceptedPhone({ server, openPhone }, handleRequest) {
  const phone = await openPhone('admin');
  await phone.page.route(
    ({ origin, pathname }) => origin === server.url && !SESSION_PATH_PATTERN.test(pathname),
    handleRequest,
  );
  await expect(phone.page.getByRole('tab', { name: 'More' })).toBeVisible();
  return phone;
}

test.slow();

test("An admin's lists on the first load", async ({ server, openPhone }) => {
  const { page } = await openInterceptedPhone({ server, openPhone }, () => {});

  await captureLists(page, 'loading', () => expect(getSkeleton(page)).toBeVisible());
});

test("An admin's lists after a server error", async ({ server, openPhone }) => {
  const { page } = await openInterceptedPhone({ server, openPhone }, (route) =>
    route.fulfill(SERVER_ERROR),
  );

  await captureLists(page, 'error', () => expect(getButton(page, 'Retry')).toBeVisible());
});

test("An admin's lists offline", async ({ server, openPhone }) => {
  const { page, simulator } = await openInterceptedPhone({ server, openPhone }, (route) =>
    route.abort(),
  );
  await simulator.setOnline(false);

  await captureLists(page, 'offline', () => expect(getButton(page, 'Retry')).toBeVisible());
});

test("An admin's lists in an empty company", async ({ company, openPhone }) => {
  const { page } = await openPhone(company.admin);

  await captureLists(page, 'empty', () => expect(getSkeleton(page)).toBeHidden());
});
