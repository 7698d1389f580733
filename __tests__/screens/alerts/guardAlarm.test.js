import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let company;
let guard;

beforeEach(async () => {
  company = await createCompany();
  guard = await company.addUser('guard');
});

const listAlerts = async () => (await company.admin.api.get('/alerts')).items;
const findAlarmButton = () => screen.findByRole('button', { name: 'Alarm' });

async function raiseAlarmWithScreenReader() {
  fireEvent(await findAlarmButton(), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Raise alarm' }));
}

it('sends no alarm when the button is released early', async () => {
  await renderApp({ account: guard });
  const button = await findAlarmButton();
  fireEvent(button, 'pressIn');

  fireEvent(button, 'pressOut');
  fireEvent.press(button);

  expect(await screen.findByText(/No alarm sent/)).toBeOnTheScreen();
  expect(screen.queryByText('Keep holding')).not.toBeOnTheScreen();
});

it('offers to call the control room after an early release', async () => {
  await company.admin.api.patch('/company', { control_room_phone: '+49 40 100' });
  await renderApp({ account: guard });

  fireEvent.press(await findAlarmButton());

  expect(await screen.findByRole('button', { name: 'Call the control room' })).toBeOnTheScreen();
});

it('says during the hold that the phone is offline', async () => {
  const { simulator } = await renderApp({ account: guard });
  const button = await findAlarmButton();
  await act(async () => simulator.setOnline(false));

  fireEvent(button, 'pressIn');

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});

it("asks for confirmation on VoiceOver's double tap", async () => {
  await renderApp({ account: guard });

  fireEvent(await findAlarmButton(), 'accessibilityTap');

  expect(await screen.findByRole('button', { name: 'Raise alarm' })).toBeOnTheScreen();
});

it('sends an alarm while the position request never resolves', async () => {
  await renderApp({
    account: guard,
    prepare: ({ simulator }) => simulator.setPosition(null),
  });

  await raiseAlarmWithScreenReader();

  expect(await screen.findByText('Alarm sent')).toBeOnTheScreen();
  expect(await listAlerts()).toMatchObject([{ type: 'alarm', lat: null }]);
});

it('stays awake and says "Not sent yet" until the server is back', async () => {
  const { simulator } = await renderApp({ account: guard });
  await act(async () => simulator.setOnline(false));
  await raiseAlarmWithScreenReader();
  await screen.findByText('Not sent yet');
  expect(simulator.getState().keepAwakeTags).toHaveLength(1);

  await act(async () => simulator.setOnline(true));

  expect(await screen.findByText('Alarm sent')).toBeOnTheScreen();
  expect(simulator.getState().keepAwakeTags).toEqual([]);
});

it('asks the guard to call after 30 s without an acknowledgement', async () => {
  await company.admin.api.patch('/company', { control_room_phone: '+49 40 100' });
  const { simulator } = await renderApp({ account: guard });
  await raiseAlarmWithScreenReader();
  await screen.findByText('Alarm sent');

  await act(async () => simulator.setState({ clockSkewMs: 30_000 }));

  expect(await screen.findByText('Nobody has answered yet. Call now.')).toBeOnTheScreen();
});

it('shares the position of an off-duty guard while the alarm is open', async () => {
  await renderApp({ account: guard });

  await raiseAlarmWithScreenReader();

  await waitUntil(async () => (await company.admin.api.get('/live-ops')).positions.length === 1);
});

it('delivers a false alarm report that was queued behind its alarm', async () => {
  const { simulator } = await renderApp({ account: guard });
  await act(async () => simulator.setOnline(false));
  await raiseAlarmWithScreenReader();
  fireEvent.press(await screen.findByRole('button', { name: 'It was a false alarm' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Report false alarm' }));
  await screen.findByText('Your false alarm report is not sent yet.');

  await act(async () => simulator.setOnline(true));

  await waitUntil(async () => (await listAlerts())[0]?.false_alarm_at);
});
