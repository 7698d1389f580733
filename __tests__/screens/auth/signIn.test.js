import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { anonymousApi, createCompany, getMailCode } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let guard;

beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard');
});

async function submitCredentials(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function waitForMagicLinkCode(invitationCode) {
  await waitUntil(async () => (await getMailCode(guard.email)) !== invitationCode);
  return getMailCode(guard.email);
}

const findTabBar = () => screen.findByRole('tab', { name: 'More' });

it('signs in with a password', async () => {
  await renderApp();

  await submitCredentials(guard.email, guard.password);

  expect(await findTabBar()).toBeOnTheScreen();
});

it("shows the server's refusal of a wrong password", async () => {
  await renderApp();

  await submitCredentials(guard.email, 'not the password');

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
});

it('says that signing in needs a connection', async () => {
  await renderApp({ prepare: ({ simulator }) => simulator.setOnline(false) });

  await submitCredentials(guard.email, guard.password);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

it('signs in with a pasted link', async () => {
  const invitationCode = await getMailCode(guard.email);
  await renderApp();
  await fillField('E-mail', guard.email);
  await pressControl('E-mail me a sign-in link');
  const code = await waitForMagicLinkCode(invitationCode);

  await fillField('Sign-in code', `https://watchpost.test/sign-in?code=${code}`);
  await pressControl('Sign in');

  expect(await findTabBar()).toBeOnTheScreen();
});

it('signs in as soon as the link opens the app', async () => {
  const invitationCode = await getMailCode(guard.email);
  await anonymousApi.post('/auth/magic-link', { email: guard.email });
  const code = await waitForMagicLinkCode(invitationCode);
  const { simulator } = await renderApp();

  await act(async () => simulator.openUrl(`watchpost://sign-in?code=${code}`));

  expect(await findTabBar()).toBeOnTheScreen();
});

it('sets a new password after a sign-in by link, without the current one', async () => {
  const invitationCode = await getMailCode(guard.email);
  await anonymousApi.post('/auth/magic-link', { email: guard.email });
  const code = await waitForMagicLinkCode(invitationCode);
  await renderApp({ route: 'SignInCode', params: { code } });

  await fillField('New password', 'harbour night watch');
  await pressControl('Save');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('accepts an invitation with a chosen password', async () => {
  const email = `${randomUUID()}@example.com`;
  await company.admin.api.post('/users', { email, full_name: 'Mia Torres', role: 'guard' });
  await renderApp({ route: 'AcceptInvite', params: { code: await getMailCode(email) } });

  await fillField('Choose a password', 'harbour night watch');
  await pressControl('Accept invitation');

  expect(await findTabBar()).toBeOnTheScreen();
});
