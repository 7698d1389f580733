import { act, screen } from '@testing-library/react-native';

import { SCREENS } from '../../../src/navigation/screens';
import { listMoreSections } from '../../../src/screens/settings/moreSections';
import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { anonymousApi, createCompany } from '../../support/server';

async function openAsGuard(route) {
  const company = await createCompany();
  const guard = await company.addUser('guard');
  return { guard, ...(await renderApp({ account: guard, route })) };
}

it.each(['admin', 'supervisor', 'guard'])(
  'links More only to screens open to the role %s',
  (role) => {
    const routes = listMoreSections(role).flatMap(({ links }) => links.map(({ route }) => route));

    expect(routes.filter((route) => !SCREENS[route]?.roles.includes(role))).toEqual([]);
  },
);

it('switches the language at once', async () => {
  await openAsGuard('Settings');

  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');

  expect(await screen.findByText('Passwort ändern')).toBeOnTheScreen();
});

it('changes the password', async () => {
  const { guard } = await openAsGuard('Settings');
  const password = 'harbour night watch';

  await pressControl('Change password');
  await fillField('Current password', guard.password);
  await fillField('New password', password);
  await pressControl('Save');

  await screen.findByText('Password changed');
  expect(await anonymousApi.post('/auth/login', { email: guard.email, password })).toHaveProperty(
    'access_token',
  );
});

it('signs out after a confirmation', async () => {
  await openAsGuard('Settings');

  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');

  expect(await screen.findByText('E-mail me a sign-in link')).toBeOnTheScreen();
});

it('warns before signing out with an unsent item', async () => {
  const company = await createCompany();
  const { simulator, navigate } = await renderApp({
    account: await company.addUser('guard'),
    route: 'Conversation',
    params: { userId: company.admin.id },
  });
  await fillField('Message', 'Gate B is stuck');
  await act(async () => simulator.setOnline(false));
  await pressControl(/^Send/);
  await navigate('Settings');

  await pressControl('Sign out');

  expect(await screen.findByText(/1 item has not been sent yet/)).toBeOnTheScreen();
});

it('shows a sent deletion request as pending', async () => {
  await openAsGuard('DeleteAccount');

  await pressControl('Request deletion');
  await pressControl('Send request');

  expect(await screen.findByText(/Waiting for an admin/)).toBeOnTheScreen();
});
