import { pagedApi } from '../../src/api/pagedApi';
import { openDirectChat } from '../support/chat';
import { withExpiredAccessToken } from '../support/faults';
import { startPhone } from '../support/phone';
import { createCompany } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let company;

beforeEach(async () => {
  company = await createCompany();
});

afterEach(() => jest.useRealTimers());

async function connectPhone(account) {
  const phone = await startPhone({ tokens: account.tokens });
  const session = await phone.startSession();
  await waitUntil(() => session.socket.connected);
  return { ...phone, ...session };
}

const getCompanyName = (phone) => phone.runtime.store.getState().workingData.company?.name;

it('reconnects with a new token, and delivers a message sent meanwhile once', async () => {
  const guard = await company.addUser('guard');
  const adminChat = await openDirectChat(company.admin, guard);
  const phone = await connectPhone(guard);
  phone.simulator.setOnline(false);
  await phone.runtime.tokenManager.storeTokens(withExpiredAccessToken(guard.tokens));
  const payload = { conversation_id: adminChat.conversationId, text: 'Still here' };
  await phone.outbox.append({ type: 'chat_message', payload });

  phone.simulator.setOnline(true);

  await waitUntil(() => phone.outbox.getItems().length === 0);
  expect(await adminChat.listMessages()).toMatchObject([{ text: 'Still here' }]);
});

it('signs out a guard who is deactivated while connected', async () => {
  const guard = await company.addUser('guard');
  const phone = await connectPhone(guard);

  await company.admin.api.patch(`/users/${guard.id}`, { active: false });

  await waitUntil(() => phone.getUserId() === null);
  expect(phone.socket.connected).toBe(false);
});

it('refetches the data that an event names', async () => {
  const phone = await connectPhone(company.admin);
  await phone.query('getCompany');

  await company.admin.api.patch('/company', { name: 'Renamed' });

  await waitUntil(() => getCompanyName(phone) === 'Renamed');
});

it('refetches after a reconnect', async () => {
  const phone = await connectPhone(company.admin);
  await phone.query('getCompany');
  phone.simulator.setOnline(false);
  await company.admin.api.patch('/company', { name: 'Renamed' });

  phone.simulator.setOnline(true);

  await waitUntil(() => getCompanyName(phone) === 'Renamed');
});

it('polls every 15 s while the socket is down', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const phone = await startPhone({ tokens: company.admin.tokens });
  (await phone.startSession()).socket.disconnect();
  await phone.query('getCompany');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(phone.getRequests('/company')).toHaveLength(2);
});

it('keeps a paged list free of gaps and repeats after an insertion', async () => {
  for (const name of ['B', 'C', 'D', 'E']) await company.addClient({ name });
  const { store } = (await connectPhone(company.admin)).runtime;
  const { initiate, select } = pagedApi.endpoints.listPages;
  const list = { endpointName: 'listClients', args: { limit: 2 } };
  await store.dispatch(initiate(list));
  await store.dispatch(initiate(list, { direction: 'forward' }));

  await company.addClient({ name: 'A' });

  const getNames = () =>
    select(list)(store.getState()).data.pages.flatMap(({ items }) => items.map(({ name }) => name));
  await waitUntil(() => getNames()[0] === 'A');
  expect(getNames()).toEqual(['A', 'B', 'C', 'D']);
});
