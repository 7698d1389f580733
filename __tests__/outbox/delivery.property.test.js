import fc from 'fast-check';

import { isPending } from '../../src/outbox/items';
import { createNetworkError, createStatusError, invalidateToken } from '../support/faults';
import { arrangeShift } from '../support/fieldWork';
import { startPhone } from '../support/phone';
import { getTimestamp } from '../support/server';

const SEED = 20270111;
const RUN_COUNT = 12;
const ITEM_COUNT = 10;
const FAULTS = ['none', 'lostRequest', 'lostResponse', 'unavailable', 'expiredToken', 'kill'];

const hang = () => new Promise(() => {});
const yieldToIo = () => new Promise((resolve) => setTimeout(resolve, 2));

/** A whole shift: a check-in, two tours of three scans, and a check-out, a minute apart. */
function buildShiftItems(items) {
  let minutesFromNow = -100;
  const at = () => ({ occurred_at: getTimestamp(minutesFromNow++) });
  function buildTour() {
    const tourStart = items.tourStart(at());
    return [tourStart, ...[0, 1, 2].map((index) => items.scan(tourStart, index, at()))];
  }
  const checkIn = items.checkIn(at());
  return [checkIn, ...buildTour(), ...buildTour(), items.checkOut(checkIn, at())];
}

/** Runs the app's data layer, and gives each of its requests the next of `faults`. */
function createFaultyPhone(tokens, faults) {
  const remainingFaults = [...faults];
  const serverRequests = [];
  const appliedIds = [];
  let launch;

  async function sendToServer(config, send) {
    const request = send(config);
    serverRequests.push(request);
    const response = await request;
    const results = config.url === '/sync' ? JSON.parse(response.data).results : [];
    appliedIds.push(...results.filter(({ status }) => status === 'applied').map(({ id }) => id));
    return response;
  }

  async function applyFault(fault, config, send, process) {
    if (fault === 'lostRequest') throw createNetworkError(config);
    if (fault === 'unavailable') throw createStatusError(config, 503);
    if (fault === 'expiredToken' && config.url !== '/auth/refresh') {
      config.headers.set('Authorization', invalidateToken(config.headers.get('Authorization')));
    }
    const response = await sendToServer(config, send);
    if (fault === 'lostResponse') throw createNetworkError(config);
    if (fault === 'kill') process.isKilled = true;
    return response;
  }

  async function start() {
    const process = { isKilled: false };
    const options = {
      async intercept(config, send) {
        if (process.isKilled) return hang();
        const outcome = applyFault(remainingFaults.shift(), config, send, process);
        await outcome.catch(() => {});
        return process.isKilled ? hang() : outcome;
      },
    };
    const phone = await (launch
      ? launch.phone.restart(options)
      : startPhone({ ...options, tokens }));
    launch = { phone, process, session: await phone.startSession() };
  }

  /** A killed process receives no response, but the server completes its requests. */
  async function restart() {
    launch.process.isKilled = true;
    await Promise.allSettled(serverRequests);
    await start();
  }

  async function sendEverything() {
    while (launch.session.outbox.getItems().some(isPending)) {
      if (launch.process.isKilled) await restart();
      launch.session.retryNow();
      await yieldToIo();
    }
  }

  return {
    appliedIds,
    start,
    restart,
    sendEverything,
    append: (item) => launch.session.outbox.append(item),
    stop: () => launch.phone.stop(),
  };
}

/** Maps each stored row's id to the time that the server holds for it. */
async function getStoredTimes(listRows, checkOutId) {
  const [entries, tours, scans] = await Promise.all(
    ['/time-entries', '/tour-runs', '/scans'].map(listRows),
  );
  const times = [
    ...entries.map((entry) => [entry.id, entry.check_in_at]),
    ...entries.map((entry) => [checkOutId, entry.check_out_at]),
    ...tours.map((tour) => [tour.id, tour.started_at]),
    ...scans.map((scan) => [scan.id, scan.scanned_at]),
  ];
  return Object.fromEntries(times.map(([id, time]) => [id, new Date(time).toISOString()]));
}

it('stores every record exactly once, in order, with its device time', async () => {
  const faultsArbitrary = fc.array(fc.constantFrom(...FAULTS), { minLength: 10, maxLength: 40 });
  const stepsArbitrary = fc.array(fc.constantFrom('continue', 'restart', 'sendEverything'), {
    minLength: ITEM_COUNT,
    maxLength: ITEM_COUNT,
  });

  async function checkDelivery(faults, steps) {
    const { guard, items, listRows } = await arrangeShift();
    const shiftItems = buildShiftItems(items);
    const phone = createFaultyPhone(guard.tokens, faults);

    await phone.start();
    for (const [index, item] of shiftItems.entries()) {
      await phone.append(item);
      if (steps[index] !== 'continue') await phone[steps[index]]();
    }
    await phone.sendEverything();
    phone.stop();

    expect(phone.appliedIds).toEqual(shiftItems.map(({ id }) => id));
    expect(await getStoredTimes(listRows, shiftItems.at(-1).id)).toEqual(
      Object.fromEntries(shiftItems.map(({ id, payload }) => [id, payload.occurred_at])),
    );
  }

  await fc.assert(fc.asyncProperty(faultsArbitrary, stepsArbitrary, checkDelivery), {
    seed: SEED,
    numRuns: RUN_COUNT,
    examples: [[FAULTS, Array(ITEM_COUNT).fill('restart')]],
  });
});
