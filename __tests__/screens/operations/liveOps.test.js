import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addGuardOnDuty, syncItem } from '../../support/alerts';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';

let company;
let onDuty;

beforeEach(async () => {
  company = await createCompany();
  onDuty = await addGuardOnDuty(company);
});

async function skipFirstCheckpoint() {
  const tourRunId = await syncItem(onDuty.guard, 'tour_start', { shift_id: onDuty.shift.id });
  await syncItem(onDuty.guard, 'checkpoint_skip', { tour_run_id: tourRunId, reason: 'Blocked' });
  return tourRunId;
}

it('acknowledges an alert with one tap', async () => {
  await skipFirstCheckpoint();
  await renderApp({ account: company.admin });

  fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge: Main gate skipped' }));

  await waitFor(() => expect(screen.queryByText('Main gate skipped')).not.toBeOnTheScreen());
});

it('opens the list of alerts from their count', async () => {
  await renderApp({ account: company.admin });

  fireEvent.press(await screen.findByText('Open alerts'));

  expect(await screen.findByRole('radio', { name: 'Alarms' })).toBeChecked();
});

it('calls a guard from their card', async () => {
  const { simulator } = await renderApp({ account: company.admin });
  fireEvent.press(await screen.findByLabelText('Jonas Weber'));

  fireEvent.press(await screen.findByRole('button', { name: 'Call Jonas Weber' }));

  await waitFor(() => expect(simulator.getState().calledPhoneNumbers).toEqual(['+49 40 123456']));
});

it('warns until a connected supervisor goes on duty', async () => {
  await renderApp({ account: await company.addUser('supervisor') });
  fireEvent.press(await screen.findByText('No on-duty supervisor is connected'));

  fireEvent.press(await screen.findByRole('switch', { name: "I'm on duty" }));

  await waitFor(() =>
    expect(screen.queryByText('No on-duty supervisor is connected')).not.toBeOnTheScreen(),
  );
});

it('keeps the screen awake on duty if asked to', async () => {
  await company.admin.api.patch('/me', { on_duty: true });
  const { simulator } = await renderApp({ account: company.admin });
  fireEvent.press(await screen.findByRole('button', { name: 'Your duty: on duty' }));

  fireEvent.press(await screen.findByRole('switch', { name: 'Keep the screen on' }));

  await waitFor(() => expect(simulator.getState().keepAwakeTags).toHaveLength(1));
});

it('shows the flags of a scan in the tour’s detail', async () => {
  const tourRunId = await skipFirstCheckpoint();
  const tag = { method: 'qr', tag_value: onDuty.route.checkpoints[1].qr_code };
  await syncItem(onDuty.guard, 'scan', { tour_run_id: tourRunId, ...tag });

  await renderApp({ account: company.admin, route: 'TourDetail', params: { tourRunId } });

  await screen.findByText('Skipped · Blocked');
  expect(screen.getByText('No GPS')).toBeOnTheScreen();
});
