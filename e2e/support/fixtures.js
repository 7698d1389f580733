import { test as baseTest, expect } from '@playwright/test';

import { createCompany } from './company';
import { ROOT_DIRECTORY } from './paths';
import { launchPhone } from './phone';
import { createServerClient } from './serverClient';

const SERVER_START_TIMEOUT_MS = 120_000;
const START_TIME = '2026-11-09T10:00+01:00';

export const test = baseTest.extend({
  /** Whether the project's server starts with the sample companies. */
  isSeeded: [false, { scope: 'worker', option: true }],

  serverUrl: [
    async ({ isSeeded }, use) => {
      const { startInMemoryServer } = await import('../../dev/scripts/inMemoryServer.mjs');
      const { url, stop } = await startInMemoryServer({ rootDirectory: ROOT_DIRECTORY, isSeeded });
      // The sample data is relative to the real time.
      if (!isSeeded) await createServerClient(url).put('/dev/clock', { current_time: START_TIME });
      await use(url);
      await stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** The worker's server. Its clock is put back after each test. */
  server: async ({ serverUrl }, use) => {
    const server = createServerClient(serverUrl);
    const clockOffsetMs = (await server.getTime()) - Date.now();
    await use(server);
    await server.put('/dev/clock', { current_time: new Date(Date.now() + clockOffsetMs) });
  },

  company: async ({ server }, use) => use(await createCompany(server)),

  phones: async ({}, use) => {
    const phones = [];
    await use(phones);
    const errors = await Promise.all(phones.map((phone) => phone.listErrors()));
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(errors.flat(), 'errors in the app').toEqual([]);
  },

  /**
   * `openPhone(account, options)` resolves to `{ page, simulator }`. Without an account the phone
   * is signed out. Options other than `viewport` are the simulator's initial settings.
   */
  openPhone: async ({ browser, server, phones }, use) => {
    await use(async (account, { viewport, ...settings } = {}) => {
      const tokens = account ? await server.createTokens(account) : null;
      const phone = await launchPhone(browser, { apiUrl: server.url, tokens, settings, viewport });
      phones.push(phone);
      return phone;
    });
  },

  /** Sets the clock of the server and of every open phone. Takes any argument of `new Date()`. */
  setTime: async ({ server, phones }, use) => {
    await use(async (time) => {
      await server.put('/dev/clock', { current_time: new Date(time) });
      await Promise.all(phones.map(({ simulator }) => simulator.syncClock()));
    });
  },
});
