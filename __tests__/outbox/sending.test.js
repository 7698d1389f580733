import { randomUUID } from 'node:crypto';

import { isDelivered, isPending } from '../../src/outbox/items';
import {
  createDeferred,
  createNetworkError,
  createStatusError,
  failRequests,
  withExpiredTokens,
} from '../support/faults';
import { arrangeShift } from '../support/fieldWork';
import { startPhone } from '../support/phone';
import { anonymousApi, getTimestamp } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let company;
let guard;
let items;
let listRows;

beforeEach(async () => {
  ({ company, guard, items, listRows } = await arrangeShift());
});

const goOffline = ({ simulator }) => simulator.setOnline(false);
const goOnline = ({ simulator }) => simulator.setOnline(true);
const getStates = (outbox) => outbox.getItems().map(({ state }) => state);
const waitUntilSent = (outbox) => waitUntil(() => !outbox.getItems().some(isPending));

async function startGuardPhone(options) {
  const phone = await startPhone({ tokens: guard.tokens, ...options });
  return { ...phone, session: await phone.startSession() };
}

/** Queues `queuedItems` on a phone that is offline. */
async function queueOffline(queuedItems, options) {
  const phone = await startGuardPhone({ ...options, prepare: goOffline });
  for (const item of queuedItems) await phone.session.outbox.append(item);
  return { ...phone, outbox: phone.session.outbox };
}

describe('field items', () => {
  it('stores a check-in with the time at which it was queued', async () => {
    const occurredAt = getTimestamp(-60);
    const phone = await queueOffline([items.checkIn({ occurred_at: occurredAt })]);

    goOnline(phone);

    const entry = await waitUntil(async () => (await listRows('/time-entries'))[0]);
    expect(Date.parse(entry.check_in_at)).toBe(Date.parse(occurredAt));
  });

  it.each([503, 429, 413, 403])('retries a check-in after a %i for its batch', async (status) => {
    const intercept = failRequests(/sync/, (config) => createStatusError(config, status), 1);
    const { outbox } = (await startGuardPhone({ intercept })).session;

    await outbox.append(items.checkIn());

    await waitUntilSent(outbox);
    expect(getStates(outbox)).toEqual(['applied']);
  });

  it("keeps an item when a captive portal answers 200 in the server's place", async () => {
    const phone = await startGuardPhone({
      intercept: async (config) => ({ config, data: '<html>' }),
    });

    await phone.session.outbox.append(items.checkIn());

    await waitUntil(() => phone.getRequests('/sync').length >= 2);
    expect(getStates(phone.session.outbox)).toEqual(['pending']);
  });

  it('keeps an invalid item as rejected and stores those around it', async () => {
    const invalidScan = items.scan({ id: randomUUID() }, 0);
    const phone = await queueOffline([items.checkIn(), invalidScan, items.tourStart()]);

    goOnline(phone);

    await waitUntilSent(phone.outbox);
    expect(getStates(phone.outbox)).toEqual(['applied', 'rejected', 'applied']);
  });

  it('does not confirm an item that could not be written', async () => {
    const phone = await queueOffline([]);
    await phone.runtime.flushState('workingData');
    jest.spyOn(phone.services.files, 'writeText').mockRejectedValueOnce(new Error('Disk full'));

    await expect(phone.outbox.append(items.checkIn())).rejects.toThrow('Disk full');

    expect(phone.outbox.getItems()).toEqual([]);
  });
});

describe('ownership', () => {
  it('syncs queued scans after the user whose refresh token expired signs in again', async () => {
    const [firstTour, secondTour] = [items.tourStart(), items.tourStart()];
    const phone = await queueOffline(
      [
        ...[firstTour, ...[0, 1, 2].map((index) => items.scan(firstTour, index))],
        ...[secondTour, ...[0, 1].map((index) => items.scan(secondTour, index))],
      ],
      { tokens: withExpiredTokens(guard.tokens) },
    );
    goOnline(phone);
    await waitUntil(() => phone.getUserId() === null);
    phone.session.stop();

    const credentials = { email: guard.email, password: guard.password };
    await phone.runtime.signIn(await anonymousApi.post('/auth/login', credentials));

    await waitUntilSent((await phone.startSession()).outbox);
    expect(await listRows('/scans')).toHaveLength(5);
  });

  it("shows the next user none of the first user's items", async () => {
    const phone = await queueOffline([items.checkIn()]);
    await phone.runtime.signOut();

    await phone.runtime.signIn((await company.addUser('guard')).tokens);

    expect((await phone.startSession()).outbox.getItems()).toEqual([]);
  });

  it("never sends an item with the next user's token", async () => {
    const phone = await queueOffline([items.incident()]);
    await phone.runtime.signOut();
    await phone.runtime.signIn((await company.addUser('guard')).tokens);
    const earlierRequestCount = phone.getRequests('/sync').length;

    goOnline(phone);
    await phone.session.retryNow();

    expect(phone.getRequests('/sync')).toHaveLength(earlierRequestCount);
  });
});

describe('alarms', () => {
  it('sends an alarm while a batch hangs', async () => {
    const { session } = await startGuardPhone({
      intercept: (config, send) =>
        config.data?.includes('check_in') ? createDeferred().promise : send(config),
    });
    await session.outbox.append(items.checkIn());

    await session.outbox.append(items.alarm());

    await waitUntil(() => session.outbox.getItems()[1].state === 'applied');
    expect(getStates(session.outbox)).toEqual(['pending', 'applied']);
  });

  it('retries an alarm every 2 s without backoff', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const phone = await queueOffline([items.alarm()]);

    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();

    expect(phone.getRequests('/sync')).toHaveLength(6);
  });

  it('sends an alarm when the disk is full', async () => {
    const phone = await startGuardPhone();
    await phone.runtime.flushState('workingData');
    jest.spyOn(phone.services.files, 'writeText').mockRejectedValueOnce(new Error('Disk full'));

    await phone.session.outbox.append(items.alarm());

    await waitUntilSent(phone.session.outbox);
    expect(getStates(phone.session.outbox)).toEqual(['applied']);
  });
});

describe('photos', () => {
  async function appendIncident({ services, outbox }) {
    await outbox.append({ ...items.incident(), files: await services.photos.pickPhotos(2) });
  }

  const getPhotoStates = (outbox) => outbox.getItems()[0].files.map(({ state }) => state);

  it("uploads an offline incident's photos after a restart", async () => {
    const firstLaunch = await queueOffline([]);
    await appendIncident(firstLaunch);

    const phone = await firstLaunch.restart({ prepare: goOnline });

    await waitUntilSent((await phone.startSession()).outbox);
    expect((await listRows('/incidents'))[0].photos).toHaveLength(2);
  });

  it('sends later items and photos while one photo keeps failing', async () => {
    let failingId;
    const phone = await startGuardPhone({
      async intercept(config, send) {
        const photoId = config.url.endsWith('/photos') && config.data.get('id');
        failingId ||= photoId;
        if (photoId && photoId === failingId) throw createNetworkError(config);
        return send(config);
      },
    });
    const { outbox } = phone.session;
    await appendIncident({ ...phone, outbox });

    await outbox.append(items.checkIn());

    await waitUntil(
      () => isDelivered(outbox.getItems()[1]) && getPhotoStates(outbox)[1] === 'applied',
    );
    expect(getPhotoStates(outbox)).toEqual(['pending', 'applied']);
  });

  it('rejects only the photo that the server refuses', async () => {
    const { services, session } = await startGuardPhone();
    const photo = await services.photos.takePhoto();
    const textFile = { ...photo, uri: `data:image/jpeg;base64,${btoa('not an image')}` };

    await session.outbox.append({ ...items.incident(), files: [textFile, photo] });

    await waitUntilSent(session.outbox);
    expect(getPhotoStates(session.outbox)).toEqual(['rejected', 'applied']);
  });
});
