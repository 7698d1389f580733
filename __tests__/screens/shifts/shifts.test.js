import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createCompany, getTimestamp } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let guard;
let site;

function addShift(startAt, endAt, fields) {
  const times = { start_at: startAt, end_at: endAt };
  return company.addShift({ site_id: site.id, guard_id: guard.id, ...times, ...fields });
}

async function addStartedShift(startAt, endAt) {
  const shift = await addShift(startAt, endAt);
  await guard.api.post('/time-entries', { shift_id: shift.id, check_in_at: startAt });
  return shift;
}

function waitForEntries(isExpected) {
  return waitUntil(async () => isExpected((await guard.api.get('/time-entries')).items));
}

function openShift(shift) {
  return renderApp({ account: guard, route: 'ShiftDetail', params: { shiftId: shift.id } });
}

beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard');
  site = await company.addSite();
});

it('disables check-in until 15 minutes before the start', async () => {
  await openShift(await addShift(getTimestamp(20), getTimestamp(500)));

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeDisabled();
});

it('opens a shift beyond the offline snapshot', async () => {
  const minutesInMonth = 30 * 24 * 60;
  const times = [getTimestamp(minutesInMonth), getTimestamp(minutesInMonth + 480)];

  await openShift(await addShift(...times, { notes: 'Bring the master key' }));

  expect(await screen.findByText('Bring the master key')).toBeOnTheScreen();
});

it('moves into an adjoining shift with one tap', async () => {
  const handoverAt = getTimestamp(5);
  await addStartedShift(getTimestamp(-240), handoverAt);
  const nextShift = await addShift(handoverAt, getTimestamp(240));
  await renderApp({ account: guard });

  await pressControl('Move to next shift');

  await waitForEntries(([entry]) => entry.shift_id === nextShift.id);
  const [entry, previousEntry] = (await guard.api.get('/time-entries')).items;
  expect(previousEntry.check_out_at).toBe(entry.check_in_at);
});

it('offers to check out of another shift first', async () => {
  await addStartedShift(getTimestamp(-240), getTimestamp(-30));
  await openShift(await addShift(getTimestamp(5), getTimestamp(240)));

  await pressControl('Check in');

  expect(await screen.findByText('You are still checked in at Harbour Park.')).toBeOnTheScreen();
});

it('warns at check-out that the relief has not arrived', async () => {
  const handoverAt = getTimestamp(-1);
  await addStartedShift(getTimestamp(-240), handoverAt);
  await addShift(handoverAt, getTimestamp(240), { guard_id: (await company.addUser('guard')).id });
  await renderApp({ account: guard });

  await pressControl('Check out');

  expect(await screen.findByText(/Your relief has not checked in yet/)).toBeOnTheScreen();
});

it('sends the real end of a forgotten check-out as a correction', async () => {
  const shift = await addStartedShift(getTimestamp(-600), getTimestamp(-180));
  await renderApp({ account: guard });

  await pressControl('Check out');
  await pressControl('Check out and send');

  const listRequests = async () => (await guard.api.get('/correction-requests')).items;
  await waitUntil(async () => (await listRequests()).length > 0);
  const [request] = await listRequests();
  expect(request.check_out_at.slice(0, 16)).toBe(shift.end_at.slice(0, 16));
});

it('confirms a changed shift', async () => {
  const shift = await addShift(getTimestamp(120), getTimestamp(480));
  await company.admin.api.patch(`/shifts/${shift.id}`, { start_at: getTimestamp(180) });
  await openShift(shift);

  await pressControl('Confirm');

  await screen.findByText('Confirmed. The office knows you have seen it.');
  expect((await guard.api.get(`/shifts/${shift.id}`)).needs_confirmation).toBe(false);
});

it('schedules a check-out reminder on the phone', async () => {
  const shift = await addStartedShift(getTimestamp(-60), getTimestamp(60));

  const { simulator } = await renderApp({ account: guard });

  await waitUntil(() => simulator.getState().scheduledNotifications.length > 0);
  expect(simulator.getState().scheduledNotifications).toMatchObject([
    { data: { shift_id: shift.id } },
  ]);
});

it('shares the position after check-in', async () => {
  await addShift(getTimestamp(5), getTimestamp(480));
  await renderApp({ account: guard });

  await pressControl('Check in');

  const listPositions = async () => (await company.admin.api.get('/live-ops')).positions;
  await waitUntil(async () => (await listPositions()).length > 0);
  expect(await listPositions()).toMatchObject([{ guard_id: guard.id, lat: site.lat }]);
});

it('says that the position is not shared while offline', async () => {
  await addStartedShift(getTimestamp(-60), getTimestamp(60));
  const { simulator } = await renderApp({ account: guard });
  await screen.findByText('Sharing your location while on duty');

  await act(async () => simulator.setOnline(false));

  expect(await screen.findByText('Your location is not shared while offline')).toBeOnTheScreen();
});

it('marks a stored time entry whose break has not been sent', async () => {
  const { simulator } = await openShift(await addStartedShift(getTimestamp(-60), getTimestamp(60)));
  await screen.findByText('No break');
  await act(async () => simulator.setOnline(false));

  await pressControl('Start break');

  expect(await screen.findByText(/^Breaks: .* · waiting to send$/)).toBeOnTheScreen();
});

it('warns that a break does not pause the tour', async () => {
  const route = await company.addRoute(site);
  const shift = await addStartedShift(getTimestamp(-60), getTimestamp(60));
  await guard.api.post('/tour-runs', { shift_id: shift.id, route_id: route.id });
  await openShift(shift);

  await pressControl('Start break');

  expect(await screen.findByText('Your tour is still running')).toBeOnTheScreen();
});
