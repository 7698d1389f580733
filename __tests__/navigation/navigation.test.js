import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createCompany } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let company;

beforeEach(async () => {
  company = await createCompany();
});

it('changes the tabs when the role changes', async () => {
  const guard = await company.addUser('guard');
  await renderApp({ account: guard });

  await company.admin.api.patch(`/users/${guard.id}`, { role: 'supervisor' });

  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});

it('opens the invitation link that launched the app', async () => {
  const initialUrl = 'watchpost://invite?code=abc';

  await renderApp({ prepare: ({ simulator }) => simulator.setState({ initialUrl }) });

  await waitUntil(() => navigationRef.getCurrentRoute().name === 'AcceptInvite');
  expect(navigationRef.getCurrentRoute().params).toEqual({ code: 'abc' });
});

it('explains a sign-in link to a user who is signed in', async () => {
  const { simulator } = await renderApp({ account: company.admin });

  act(() => simulator.openUrl('watchpost://sign-in?code=abc'));

  expect(await screen.findByText(/^You are already signed in/)).toBeOnTheScreen();
});

it('hides an open sheet when a notification opens another screen', async () => {
  const { navigate } = await renderApp({ account: company.admin, route: 'Settings' });
  await pressControl('Change password');
  await screen.findByLabelText('New password');

  await navigate('Inbox');

  expect(screen.queryByLabelText('New password', { includeHiddenElements: true })).toBeNull();
});
