import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany, getTimestamp } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

// 08:00 to 16:00 in the company's zone.
const SHIFT_TIMES = { start_at: '2025-01-06T07:00Z', end_at: '2025-01-06T15:00Z' };

let company;
let guard;
let timeEntryId;

function syncItem(type, payload, id = randomUUID()) {
  return guard.api.post('/sync', { sent_at: getTimestamp(), items: [{ id, type, payload }] });
}

async function pickTime(label, time) {
  await pressControl(new RegExp(label));
  await fillField('Picker value', time);
  await pressControl('OK');
}

// Each test starts with an entry that was checked out seven hours late.
beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard');
  const { id: siteId, lat, lng } = await company.addSite();
  const shift = await company.addShift({ site_id: siteId, guard_id: guard.id, ...SHIFT_TIMES });
  timeEntryId = randomUUID();
  const checkIn = { shift_id: shift.id, occurred_at: shift.start_at, lat, lng };
  await syncItem('check_in', checkIn, timeEntryId);
  await syncItem('check_out', { time_entry_id: timeEntryId, occurred_at: '2025-01-06T22:00Z' });
});

it('shows the hours of an entry once an admin has corrected it', async () => {
  await renderApp({ account: company.admin, route: 'TimeEntryDetail', params: { timeEntryId } });

  await pressControl('Edit entry');
  await pickTime('Check-out time', '16:30');
  await fillField('Reason', 'Gate log');
  await pressControl('Save entry');

  expect(await screen.findByText('8 h 30 min')).toBeOnTheScreen();
});

it('says why a break outside the entry is refused', async () => {
  await renderApp({ account: company.admin, route: 'TimeEntryDetail', params: { timeEntryId } });

  await pressControl('Edit entry');
  await pressControl('Add break');
  await pickTime('Break from', '06:00');
  await pickTime('Break until', '06:30');
  await fillField('Reason', 'Gate log');
  await pressControl('Save entry');

  expect(await screen.findByText(/^Breaks must lie between/)).toBeOnTheScreen();
});

it('delivers a correction request that was written offline', async () => {
  const params = { timeEntryId };
  const { simulator } = await renderApp({ account: guard, route: 'TimeEntryDetail', params });
  await screen.findByText('Not counted yet');
  await act(async () => simulator.setOnline(false));

  await pressControl('Request a correction');
  await pickTime('Check-out time', '16:30');
  await fillField('What happened?', 'I forgot');
  await pressControl('Send request');
  await screen.findByText('Correction requested');
  await act(async () => simulator.setOnline(true));

  const listRequests = async () => (await company.admin.api.get('/correction-requests')).items;
  await waitUntil(async () => (await listRequests()).length > 0);
  expect(await listRequests()).toMatchObject([
    { check_in_at: null, check_out_at: '2025-01-06T15:30:00Z', reason: 'I forgot' },
  ]);
});

it('asks before it counts a late check-out', async () => {
  await renderApp({ account: company.admin, route: 'ReviewQueue' });

  await pressControl('Accept entry of Jonas Weber');

  expect(await screen.findByText('Count 15 h?')).toBeOnTheScreen();
});

it('shares the export of the selected week', async () => {
  const params = { guardId: guard.id, date: '2025-01-08' };
  const { simulator } = await renderApp({
    account: company.admin,
    route: 'GuardTimesheet',
    params,
  });

  await pressControl('Export hours');
  await pressControl('Share file');

  await waitUntil(() => simulator.getState().sharedFiles.length > 0);
  expect(simulator.getState().sharedFiles[0].name).toBe('timesheets_2025-01-06_2025-01-12.xlsx');
});

it('leads to the review queue when a period has an unresolved entry', async () => {
  await renderApp({ account: company.admin, route: 'PayPeriods' });
  await pressControl('Approve a period');
  await pickTime('First day', '2025-01-06');
  await pickTime('Last day', '2025-01-12');
  await pressControl('Approve and lock');

  await pressControl('Open the review queue');

  expect(await screen.findByLabelText('Accept entry of Jonas Weber')).toBeOnTheScreen();
});

it('leads from an empty part of the review queue to one with work', async () => {
  await renderApp({
    account: company.admin,
    route: 'ReviewQueue',
    params: { segment: 'rejected' },
  });

  await pressControl('Next: Flagged');

  expect(await screen.findByLabelText('Accept entry of Jonas Weber')).toBeOnTheScreen();
});
