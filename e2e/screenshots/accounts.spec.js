import { captureScreen, expect, getButton, openFromMore, test } from '../support';

test('sign-in', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByLabel('E-mail', { exact: true }).fill('jonas@example.com');
  await page.getByLabel('Password').fill('wrong password');
  await getButton(page, /^Sign in$/).click();
  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
  await captureScreen(page, 'auth/sign-in', { isMainScreen: true });

  await getButton(page, 'E-mail me a sign-in link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-code');

  await getButton(page, 'Back').click();
  await getButton(page, 'Enter an invitation code').click();
  await getButton(page, 'Accept invitation').click();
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

  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('spain');
  await expect(page.getByText('Madrid', { exact: true })).toBeVisible();
  await captureScreen(page, 'company/time-zone');
});

test('company settings', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await page.getByRole('tab', { name: /More/ }).click();
  await captureScreen(page, 'settings/more-admin', { isMainScreen: true });

  await getButton(page, 'Company settings').click();
  await page.getByLabel('Company name').fill('Nordlicht Security GmbH');
  await captureScreen(page, 'company/settings');

  await page.getByText('Approve taken shifts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'company/settings-planning');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'company/discard-prompt');
});

test('staff', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openFromMore(page, 'Staff');
  await expect(page.getByText('Felix Hartmann')).toBeVisible();
  await captureScreen(page, 'staff/list', { isMainScreen: true });

  await getButton(page, 'Invite someone').click();
  await captureScreen(page, 'staff/invite');
  await getButton(page, 'Close').click();

  await getButton(page, 'Felix Hartmann').click();
  await getButton(page, 'Resend invitation').click();
  await expect(page.getByText('Invitation sent to felix@example.com')).toBeVisible();
  await captureScreen(page, 'staff/invited');
  await getButton(page, 'Back').click();

  await getButton(page, 'Amara Okafor').click();
  await getButton(page, 'Edit details').click();
  await captureScreen(page, 'staff/edit');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'staff/detail');

  await getButton(page, 'Deactivate account').click();
  await expect(page.getByText('Deactivate Amara Okafor?')).toBeVisible();
  await captureScreen(page, 'staff/deactivate');
});

test('deletion requests', async ({ openPhone }) => {
  const { page } = await openPhone('admin');
  await openFromMore(page, 'Deletion requests');
  await expect(page.getByText('Viktor Lang')).toBeVisible();
  await captureScreen(page, 'staff/deletion-requests');

  await getButton(page, 'Viktor Lang').click();
  await captureScreen(page, 'staff/delete-user');
});

test('settings', async ({ openPhone }) => {
  const { page } = await openPhone('guard');
  await page.getByRole('tab', { name: /More/ }).click();
  await captureScreen(page, 'settings/more-guard');

  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/settings', { isMainScreen: true });

  await getButton(page, 'Change password').click();
  await captureScreen(page, 'settings/password');
  await getButton(page, 'Close').click();

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'settings/privacy');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('What stays')).toBeVisible();
  await captureScreen(page, 'settings/delete-account');
});

test('public deletion page', async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${server.url}/account-deletion`);
  await captureScreen(page, 'settings/public-deletion-page');
});
