import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { syncItem } from '../../support/alerts';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let alertId;

beforeEach(async () => {
  company = await createCompany();
  alertId = await syncItem(await company.addUser('guard'), 'alarm');
});

const acknowledgeAlarm = () =>
  company.admin.api.patch(`/alerts/${alertId}`, { status: 'acknowledged' });

async function openRingingPhone(account) {
  const { simulator } = await renderApp({ account, route: 'More' });
  await waitUntil(() => simulator.getState().isSirenOn);
  return simulator;
}

it('stops the siren when a colleague acknowledges', async () => {
  const simulator = await openRingingPhone(await company.addUser('supervisor'));

  await acknowledgeAlarm();

  await waitFor(() => expect(simulator.getState().isSirenOn).toBe(false));
});

it('can be silenced after the acknowledgement has failed', async () => {
  const simulator = await openRingingPhone(company.admin);
  await act(async () => simulator.setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Silence on this phone' }));

  await waitFor(() => expect(simulator.getState().isSirenOn).toBe(false));
});

it('does not close an alarm without a note', async () => {
  await acknowledgeAlarm();
  await renderApp({ account: company.admin, route: 'AlertDetail', params: { alertId } });
  fireEvent.press(await screen.findByRole('button', { name: 'Close alert' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save and close' }));

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});
