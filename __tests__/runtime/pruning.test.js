import { waitForRunningQueries } from '../../src/api/liveUpdates';
import { createDeferred } from '../support/faults';
import { arrangeShift } from '../support/fieldWork';
import { startPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

const SNAPSHOT_URL = '/me/offline-snapshot';

async function startGuardPhone(intercept) {
  const { guard, items } = await arrangeShift();
  const phone = await startPhone({ tokens: guard.tokens, intercept });
  const { outbox } = await phone.startSession();

  async function deliverCheckIn() {
    const checkIn = await outbox.append(items.checkIn());
    await waitUntil(() => outbox.getItems()[0].state === 'applied');
    return checkIn;
  }

  return { ...phone, outbox, deliverCheckIn };
}

it('removes an applied item only when a stored snapshot contains it', async () => {
  const phone = await startGuardPhone();
  const checkIn = await phone.deliverCheckIn();

  phone.query('getOfflineSnapshot');

  await waitUntil(() => phone.outbox.getItems().length === 0);
  expect(await phone.services.files.readText('store/workingData.json')).toContain(checkIn.id);
});

it('keeps an applied item across a restart until a snapshot arrives', async () => {
  const firstLaunch = await startGuardPhone();
  await firstLaunch.deliverCheckIn();

  const phone = await firstLaunch.restart();

  expect((await phone.startSession()).outbox.getItems()).toMatchObject([{ state: 'applied' }]);
});

it('keeps an applied item when the snapshot was requested before its delivery', async () => {
  const firstResponseGate = createDeferred();
  const gates = [firstResponseGate.promise];
  const phone = await startGuardPhone(async (config, send) => {
    const response = await send(config);
    if (config.url === SNAPSHOT_URL) await (gates.shift() ?? createDeferred().promise);
    return response;
  });
  const staleRequest = phone.query('getOfflineSnapshot');
  await waitUntil(() => gates.length === 0);
  await phone.deliverCheckIn();

  firstResponseGate.resolve();
  await staleRequest;

  await waitUntil(() => phone.getRequests(SNAPSHOT_URL).length === 2);
  expect(phone.outbox.getItems()).toHaveLength(1);
});

it('keeps an applied item when the snapshot cannot be written', async () => {
  const phone = await startGuardPhone();
  await phone.deliverCheckIn();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(phone.services.files, 'writeText').mockRejectedValue(new Error('Disk full'));

  await phone.query('getOfflineSnapshot');

  await waitForRunningQueries(phone.runtime.store);
  await waitUntil(() => phone.simulator.getState().recordedErrors.length > 0);
  expect(phone.outbox.getItems()).toHaveLength(1);
});
