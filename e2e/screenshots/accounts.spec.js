import { captureScreen, expect, test } from '../support';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function openMoreLink(page, name) {
  await page.getByRole('tab', { name: /More/ }).click();
  await pressButton(page, name);
}

test('sign-in', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByLabel('E-mail', { exact: true }).fill('jonas@example.com');
  await page.getByLabel('Password').fill('wrong password');
  await pressButton(page, /^Sign in$/);
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
  await captureScreen(page, 'auth/sign-in', { isMainScreen: true });

  await pressButton(page, 'E-mail me a sign-in link');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-code');

  await pressButton(page, 'Back');
  await pressButton(page, 'Enter an invitation code');
  await pressButton(page, 'Accept invitation');
  await captureScreen(page, 'auth/accept-invite-errors');
});

test('new password after a sign-in link', async ({ openPhone, server, company }) => {
  const { email } = await company.addUser('guard', 'Mia Torres');
  const invitationCode = await server.findMailCode(email);
  await server.post('/auth/magic-link', { email });
  await expect.poll(() => server.findMailCode(email)).not.toBe(invitationCode);
  const { page, simulator } = await openPhone();
  await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();

  await simulator.openUrl(`watchpost://sign-in?code=${await server.findMailCode(email)}`);

  await expect(page.getByText('Set a new password?')).toBeVisible();
  await captureScreen(page, 'auth/new-password');
});

test('company setup', async ({ openPhone, server }) => {
  const { page } = await openPhone(await server.post('/dev/companies'));
  await page.getByLabel('Company name').fill('Nordwacht Security');
  await captureScreen(page, 'company/setup');

  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('spain');
  await expect(page.getByText('Madrid', { exact: true })).toBeVisible();
  await captureScreen(page, 'company/time-zone');
});

test('company settings', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await page.getByRole('tab', { name: /More/ }).click();
  await captureScreen(page, 'settings/more-admin', { isMainScreen: true });

  await pressButton(page, 'Company settings');
  await page.getByLabel('Company name').fill('Nordlicht Security GmbH');
  await captureScreen(page, 'company/settings');

  await page.getByText('Approve taken shifts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'company/settings-planning');

  await pressButton(page, 'Back');
  await captureScreen(page, 'company/discard-prompt');
});

test('staff', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openMoreLink(page, 'Staff');
  await expect(page.getByText('Felix Hartmann')).toBeVisible();
  await captureScreen(page, 'staff/list', { isMainScreen: true });

  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'staff/invite');
  await pressButton(page, 'Close');

  await pressButton(page, 'Felix Hartmann');
  await pressButton(page, 'Resend invitation');
  await expect(page.getByText('Invitation sent to felix@example.com')).toBeVisible();
  await captureScreen(page, 'staff/invited');
  await pressButton(page, 'Back');

  await pressButton(page, 'Amara Okafor');
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'staff/edit');
  await pressButton(page, 'Close');
  await captureScreen(page, 'staff/detail');

  await pressButton(page, 'Deactivate account');
  await expect(page.getByText('Deactivate Amara Okafor?')).toBeVisible();
  await captureScreen(page, 'staff/deactivate');
});

test('deletion requests', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openMoreLink(page, 'Deletion requests');
  await expect(page.getByText('Viktor Lang')).toBeVisible();
  await captureScreen(page, 'staff/deletion-requests');

  await pressButton(page, 'Viktor Lang');
  await captureScreen(page, 'staff/delete-user');
});

test('settings', async ({ openPhone }) => {
  const { page } = await openPhone('guard');
  await page.getByRole('tab', { name: /More/ }).click();
  await captureScreen(page, 'settings/more-guard');

  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings/settings', { isMainScreen: true });

  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings/password');
  await pressButton(page, 'Close');

  await pressButton(page, 'Privacy');
  await captureScreen(page, 'settings/privacy');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete my account');
  await expect(page.getByText('What stays')).toBeVisible();
  await captureScreen(page, 'settings/delete-account');
});

test('public deletion page', async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${server.url}/account-deletion`);
  await captureScreen(page, 'settings/public-deletion-page');
});
