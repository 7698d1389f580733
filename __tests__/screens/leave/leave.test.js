import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';

let company;
let guard;

beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard');
  const request = { from_date: '2099-07-06', to_date: '2099-07-09', type: 'vacation' };
  await guard.api.post('/leave-requests', request);
});

it('names the shift that an approval would unassign', async () => {
  const site = await company.addSite();
  const times = { start_at: '2099-07-07T06:00Z', end_at: '2099-07-07T14:00Z' };
  await company.addShift({ site_id: site.id, guard_id: guard.id, ...times });

  await renderApp({ account: company.admin, route: 'LeaveApprovals' });

  expect(await screen.findByText(/7 Jul, 08:00 · Harbour Park/)).toBeOnTheScreen();
});

it('sends the reason for a rejection to the guard', async () => {
  await renderApp({ account: company.admin, route: 'LeaveApprovals' });

  await pressControl('Reject leave for Jonas Weber');
  await fillField('Reason (optional)', 'Trade fair week');
  await pressControl('Reject request');

  await screen.findByText('No requests waiting');
  expect((await guard.api.get('/leave-requests')).items).toMatchObject([
    { status: 'rejected', decision_reason: 'Trade fair week' },
  ]);
});

it('shows a withdrawn request in the history', async () => {
  await renderApp({ account: guard, route: 'Leave' });

  await pressControl(/^Withdraw /);
  await screen.findByText('Withdraw this request?');
  await pressControl('Withdraw request');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});
