import { act, fireEvent, screen } from '@testing-library/react-native';

import { addGuardOnDuty } from '../../support/alerts';
import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const TWENTY_MINUTES_MS = 20 * 60_000;

function getReminderTime(simulator) {
  return simulator.getState().scheduledNotifications.find(({ id }) => id === 'welfare-due')?.time;
}

it('postpones the local reminder after a confirmation made offline', async () => {
  const { guard } = await addGuardOnDuty(await createCompany(), { welfare_interval_min: 30 });
  const { simulator } = await renderApp({ account: guard });
  await waitUntil(() => getReminderTime(simulator));
  const firstTime = getReminderTime(simulator);
  await act(async () => {
    simulator.setOnline(false);
    simulator.setState({ clockSkewMs: TWENTY_MINUTES_MS });
  });

  fireEvent.press(screen.getByRole('button', { name: "I'm safe" }));

  await waitUntil(() => getReminderTime(simulator) >= firstTime + TWENTY_MINUTES_MS);
});
