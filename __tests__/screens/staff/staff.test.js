import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany, getTimestamp } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let guard;

beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard', { full_name: 'Jörg Müller' });
});

function openProfile(account, user) {
  return renderApp({ account, route: 'StaffDetail', params: { userId: user.id } });
}

async function submitInvitation(email) {
  await fillField('Full name', 'Mia Torres');
  await fillField('E-mail', email);
  await pressControl('Send invitation');
}

it('finds staff without typing accents', async () => {
  await company.addUser('guard', { full_name: 'Priya Shah' });
  await renderApp({ account: company.admin, route: 'Staff' });
  await screen.findByText('Priya Shah');

  await fillField('Search by name, e-mail or number', 'muller');

  expect(screen.getByText('Jörg Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Shah')).toBeNull();
});

it('lists an invited person at once', async () => {
  await renderApp({ account: company.admin, route: 'Staff' });
  await pressControl('Invite someone');

  await submitInvitation(`${randomUUID()}@example.com`);

  expect(await screen.findByText('Mia Torres')).toBeOnTheScreen();
});

it('shows that an address already has an account', async () => {
  await renderApp({ account: company.admin, route: 'StaffInvite' });

  await submitInvitation(guard.email);

  expect(await screen.findByText('This e-mail address already has an account.')).toBeOnTheScreen();
  expect(screen.queryByText('Check the marked fields.')).toBeNull();
});

it('points to a missing choice, which cannot take the focus', async () => {
  await renderApp({ account: company.admin, route: 'StaffInvite', params: { role: 'client' } });

  await submitInvitation(`${randomUUID()}@example.com`);

  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
});

it('warns that deactivation opens future shifts', async () => {
  const site = await company.addSite();
  const times = { start_at: getTimestamp(1440), end_at: getTimestamp(1920) };
  await company.addShift({ site_id: site.id, guard_id: guard.id, ...times });
  await openProfile(company.admin, guard);

  await pressControl('Deactivate account');

  expect(await screen.findByText(/1 future shift becomes open/)).toBeOnTheScreen();
});

it('changes a role after a confirmation', async () => {
  await openProfile(company.admin, guard);
  await pressControl('Edit details');

  await pressControl('Supervisor', 'radio');
  await pressControl('Save');
  await pressControl('Change role');

  await screen.findByText('Saved');
  expect((await guard.api.get('/me')).role).toBe('supervisor');
});

it('offers a supervisor no change to an admin', async () => {
  await openProfile(await company.addUser('supervisor'), company.admin);

  await screen.findByText(company.admin.email);

  expect(screen.queryByRole('button', { name: /Edit details|Deactivate/ })).toBeNull();
});

it('shares the timesheet before a deletion', async () => {
  await guard.api.post('/me/deletion-request');
  const { simulator } = await renderApp({ account: company.admin, route: 'DeletionRequests' });

  await pressControl(/Jörg Müller/);
  await pressControl('Export timesheet first');

  await waitUntil(() => simulator.getState().sharedFiles.length > 0);
  expect(simulator.getState().sharedFiles).toMatchObject([{ name: 'timesheets.xlsx' }]);
});

it('completes a deletion request', async () => {
  await guard.api.post('/me/deletion-request');
  await renderApp({ account: company.admin, route: 'DeletionRequests' });

  await pressControl(/Jörg Müller/);
  await pressControl('Delete personal data');
  await pressControl('Delete for good');

  expect(await screen.findByText('No deletion requests')).toBeOnTheScreen();
});
