import { readTokens } from '../../src/api/tokenStorage';
import {
  createDeferred,
  createNetworkError,
  createStatusError,
  failRequests,
  withExpiredAccessToken,
  withExpiredTokens,
} from '../support/faults';
import { startPhone } from '../support/phone';
import { createCompany } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let company;
let admin;

beforeEach(async () => {
  company = await createCompany();
  admin = company.admin;
});

describe('token refresh', () => {
  it('refreshes once for five requests that get 401 together', async () => {
    const phone = await startPhone({ tokens: withExpiredAccessToken(admin.tokens) });

    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => phone.runtime.client.get('/me')));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200, 200]);
    expect(phone.getRequests('/auth/refresh')).toHaveLength(1);
  });

  it('signs out when the refresh is answered with 401', async () => {
    const phone = await startPhone({ tokens: withExpiredTokens(admin.tokens) });

    await phone.query('getMe');

    expect(phone.runtime.store.getState().session).toMatchObject({
      userId: null,
      hasExpired: true,
    });
  });

  it.each([
    ['a network error', createNetworkError],
    ['503', (config) => createStatusError(config, 503)],
    ['403', (config) => createStatusError(config, 403)],
  ])('stays signed in when the refresh fails with %s', async (_name, createError) => {
    const phone = await startPhone({
      tokens: withExpiredAccessToken(admin.tokens),
      intercept: failRequests(/refresh/, createError),
    });

    await expect(phone.runtime.client.get('/me')).rejects.toThrow();

    expect(phone.getUserId()).toBe(admin.id);
  });

  it('recovers after the response to a refresh is lost', async () => {
    let isLost = true;
    const phone = await startPhone({
      tokens: withExpiredAccessToken(admin.tokens),
      async intercept(config, send) {
        const response = await send(config);
        if (isLost) throw createNetworkError(config);
        return response;
      },
    });
    await expect(phone.runtime.client.get('/me')).rejects.toThrow();
    isLost = false;

    const response = await phone.runtime.client.get('/me');

    expect(response.data.id).toBe(admin.id);
  });

  it('stores no tokens from a refresh that ends after a sign-out', async () => {
    const refreshGate = createDeferred();
    const phone = await startPhone({
      tokens: withExpiredAccessToken(admin.tokens),
      async intercept(config, send) {
        if (config.url === '/auth/logout') throw createNetworkError(config);
        if (config.url === '/auth/refresh') await refreshGate.promise;
        return send(config);
      },
    });
    const request = phone.runtime.client.get('/me');
    await waitUntil(() => phone.getRequests('/auth/refresh').length > 0);

    await phone.runtime.signOut();
    refreshGate.resolve();

    await expect(request).rejects.toThrow('signed out');
    expect(await readTokens(phone.services.secureStore)).toBeNull();
  });
});

describe('secure store', () => {
  function failFirstRead({ services }) {
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  }

  it('keeps the user signed in when a read throws', async () => {
    const firstLaunch = await startPhone({ tokens: admin.tokens });

    const phone = await firstLaunch.restart({ prepare: failFirstRead });

    expect(phone.getUserId()).toBe(admin.id);
    expect((await phone.query('getMe')).data.id).toBe(admin.id);
  });

  it('keeps the stored refresh token valid when writes throw', async () => {
    const phone = await startPhone({ tokens: withExpiredAccessToken(admin.tokens) });
    const { tokenManager } = phone.runtime;
    jest.spyOn(phone.services.secureStore, 'setItem').mockRejectedValue(new Error('Full'));
    await tokenManager.refreshTokens(tokenManager.getAccessToken());
    await tokenManager.refreshTokens(tokenManager.getAccessToken());

    const nextLaunch = await phone.restart();

    expect((await nextLaunch.query('getMe')).data.id).toBe(admin.id);
  });
});

describe('errors', () => {
  it('reports an unreachable server as network_error', async () => {
    const phone = await startPhone({ tokens: admin.tokens });
    phone.simulator.setOnline(false);

    const { error } = await phone.query('updateMe', { body: { full_name: 'Mia Torres' } });

    expect(error).toMatchObject({ status: 0, code: 'network_error' });
    expect(error.message).toMatch(/needs a connection/);
  });

  it('passes on the field errors of a 422', async () => {
    const phone = await startPhone({ tokens: admin.tokens });

    const { error } = await phone.query('updateMe', { body: { full_name: '' } });

    expect(error).toMatchObject({ status: 422, fieldErrors: { full_name: expect.any(String) } });
  });

  it('retries a GET after a 503', async () => {
    const intercept = failRequests(/me/, (config) => createStatusError(config, 503), 1);
    const phone = await startPhone({ tokens: admin.tokens, intercept });

    const { data } = await phone.query('getMe');

    expect(data.id).toBe(admin.id);
  });

  it('does not retry a write', async () => {
    const intercept = failRequests(/me/, createNetworkError);
    const phone = await startPhone({ tokens: admin.tokens, intercept });

    await phone.query('updateMe', { body: { full_name: 'Mia Torres' } });

    expect(phone.getRequests('/me')).toHaveLength(1);
  });

  it('does not retry a 403', async () => {
    const guard = await company.addUser('guard');
    const phone = await startPhone({ tokens: guard.tokens });

    await phone.query('listUsers');

    expect(phone.getRequests('/users')).toHaveLength(1);
  });
});
