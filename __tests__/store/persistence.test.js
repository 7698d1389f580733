import { endpointsApi } from '../../src/api/generated/endpoints';
import { setTheme } from '../../src/store/preferencesSlice';
import { openDirectChat } from '../support/chat';
import { startPhone } from '../support/phone';
import { createCompany } from '../support/server';

let company;
let phone;

beforeEach(async () => {
  company = await createCompany();
  await company.addClient({ name: 'Harbour Logistics' });
  phone = await startPhone({ tokens: company.admin.tokens });
});

async function readStoreFiles({ files }) {
  const fileNames = await files.listFileNames('store');
  return (await Promise.all(fileNames.map((name) => files.readText(`store/${name}`)))).join();
}

it('restores a query whose last refetch failed', async () => {
  const query = phone.query('listClients');
  await query;
  phone.simulator.setOnline(false);
  await query.refetch();

  const { store } = (await phone.restart()).runtime;

  const { data } = endpointsApi.endpoints.listClients.select()(store.getState());
  expect(data.items).toMatchObject([{ name: 'Harbour Logistics' }]);
});

it('leaves no server data on disk after a sign-out', async () => {
  const chat = await openDirectChat(company.admin, await company.addUser('guard'));
  await chat.send('Gate B is locked');
  await phone.query('listMessages', { conversationId: chat.conversationId });
  await Promise.all([phone.query('listClients'), phone.query('getCompany')]);
  await phone.runtime.flushState('workingData');

  await phone.runtime.signOut();

  expect(await readStoreFiles(phone.services)).not.toMatch(/Harbour|Nordwacht|Gate B/);
});

it('clears the system notifications at sign-out', async () => {
  await phone.services.notifications.show({ title: 'Shift changed', body: 'Harbour Park' });

  await phone.runtime.signOut();

  expect(phone.simulator.getState().notifications).toEqual([]);
});

it("shows none of a user's data to another whose tokens are stored at launch", async () => {
  await phone.query('getMe');
  const guard = await company.addUser('guard');

  const { store } = (await phone.restart({ tokens: guard.tokens })).runtime;

  expect(store.getState().workingData.user).toBeNull();
});

it("evicts an earlier role's data when a new token names another role", async () => {
  const supervisor = await company.addUser('supervisor');
  const { runtime, query } = await startPhone({ tokens: supervisor.tokens });
  const clients = query('listClients');
  await clients;
  clients.unsubscribe();
  await company.admin.api.patch(`/users/${supervisor.id}`, { role: 'guard' });

  await runtime.tokenManager.refreshTokens(supervisor.tokens.access_token);

  expect(
    endpointsApi.endpoints.listClients.select()(runtime.store.getState()).data,
  ).toBeUndefined();
});

it('keeps the preferences across a sign-out and a restart', async () => {
  phone.runtime.store.dispatch(setTheme('dark'));
  await phone.runtime.signOut();

  const { store } = (await phone.restart()).runtime;

  expect(store.getState().preferences.theme).toBe('dark');
});

it('writes no token to a file', async () => {
  await phone.query('getMe');

  await phone.runtime.flushState('workingData');

  const content = await readStoreFiles(phone.services);
  Object.values(company.admin.tokens).forEach((token) => expect(content).not.toContain(token));
});
