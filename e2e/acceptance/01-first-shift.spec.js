import { confirmPicker, createEmail, expect, test } from '../support';

const SITE_NAME = 'Harbour Logistics Park';
const CHECKPOINT_NAMES = ['Main gate', 'Fuel store', 'East fence'];
const DAY_MS = 24 * 60 * 60 * 1000;

// Screens lower in the stack stay mounted, so the last match is the one in front.
const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const fillField = (page, name, text) => page.getByRole('textbox', { name }).last().fill(text);

async function chooseOption(page, fieldLabel, optionName) {
  await pressButton(page, `${fieldLabel}:`);
  await page.getByRole('radio', { name: optionName }).click();
}

async function setUpCompany(page) {
  await fillField(page, 'Company name', 'Nordwacht Security');
  await pressButton(page, 'Continue');
}

async function addClient(page) {
  await pressButton(page, 'Add client');
  await fillField(page, 'Client name', 'Harbour Logistics');
  await fillField(page, 'Contact e-mail', 'security@example.com');
  await pressButton(page, 'Save client');
}

async function addSite(page) {
  await pressButton(page, 'Add site');
  await fillField(page, 'Site name', SITE_NAME);
  await fillField(page, 'Address', '14 Dock Road');
  await page.getByTestId('map').last().click();
  await pressButton(page, 'Save site');
}

async function addCheckpoint({ page, simulator }, name, tagUid) {
  await pressButton(page, 'Add checkpoint');
  await fillField(page, 'Checkpoint name', name);
  await pressButton(page, 'Save checkpoint');
  await pressButton(page, 'Bind NFC tag');
  await simulator.presentNfcTag(tagUid);
  await expect(page.getByText(tagUid)).toBeVisible();
  await pressButton(page, 'Back');
}

async function addRoute(page) {
  await pressButton(page, 'Add route');
  await fillField(page, 'Route name', 'Perimeter round');
  await pressButton(page, 'Add checkpoints');
  for (const name of CHECKPOINT_NAMES) await pressButton(page, name);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save route');
  await expect(page.getByRole('button', { name: 'Perimeter round 3 checkpoints' })).toBeVisible();
}

async function returnToTabs(page) {
  for (const title of [SITE_NAME, 'Client', 'Clients and sites']) {
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await pressButton(page, 'Back');
  }
}

async function inviteGuard(page, email) {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Staff');
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Full name', 'Jonas Weber');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  await pressButton(page, 'Back');
}

async function acceptInvitation({ page, simulator }, code) {
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await simulator.openUrl(`watchpost://invite?code=${code}`);
  await page.getByLabel('Choose a password').fill('correct-horse-battery');
  await pressButton(page, 'Accept invitation');
  await expect(page.getByText('No shifts planned')).toBeVisible();
}

async function publishShift(page, date) {
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await pressButton(page, /^New shift$/);
  await chooseOption(page, 'Site', SITE_NAME);
  await chooseOption(page, 'Route', 'Perimeter round');
  await pressButton(page, 'Date:');
  await confirmPicker(page, date);
  await chooseOption(page, 'Guard', 'Jonas Weber');
  await pressButton(page, /^Publish$/);
}

test('1. An empty company publishes its first shift', async ({ server, openPhone }) => {
  const adminPhone = await openPhone(await server.post('/dev/companies'));
  const guardPhone = await openPhone();
  const guardEmail = createEmail('Jonas Weber');
  const shiftDate = new Date((await server.getTime()) + 2 * DAY_MS).toISOString().slice(0, 10);

  await setUpCompany(adminPhone.page);
  await addClient(adminPhone.page);
  await addSite(adminPhone.page);
  for (const [index, name] of CHECKPOINT_NAMES.entries()) {
    await addCheckpoint(adminPhone, name, `04:A1:B2:C3:D4:E5:0${index}`);
  }
  await addRoute(adminPhone.page);
  await returnToTabs(adminPhone.page);
  await inviteGuard(adminPhone.page, guardEmail);
  await acceptInvitation(guardPhone, await server.findMailCode(guardEmail));
  await publishShift(adminPhone.page, shiftDate);

  await expect(guardPhone.page.getByText(SITE_NAME)).toBeVisible();
  await expect
    .poll(async () => (await guardPhone.simulator.getState()).notifications)
    .toEqual([expect.objectContaining({ body: expect.stringContaining(SITE_NAME) })]);
});
