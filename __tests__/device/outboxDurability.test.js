import './mocks';

import { crypto } from '../../src/device/crypto';
import { files } from '../../src/device/files';
import { createOutbox } from '../../src/outbox/createOutbox';

import { File, Paths, resetFileSystem } from './mocks/fileSystem';

const CHECK_IN = { id: 'check-in', type: 'check_in', payload: { shift_id: 'shift' } };
const SCAN = { id: 'scan', type: 'scan', payload: { value: '04A1B2C3' } };
const MUTATING_METHODS = ['create', 'write', 'moveSync', 'delete'];
/** Replacing a file takes these calls: create, write, two moves, and the second move's delete. */
const CALL_COUNTS = [0, 1, 2, 3, 4, 5];

async function launchOutbox() {
  const crashReporter = { recordError: jest.fn() };
  const outbox = createOutbox(
    { clock: { getTime: () => 0 }, crypto, files, crashReporter },
    'user',
  );
  await outbox.load();
  return { outbox, crashReporter };
}

/** Runs `action` in a process that ends after `callCount` native calls. A cut write is truncated. */
async function killDuring(action, callCount) {
  let remainingCallCount = callCount;
  const spies = MUTATING_METHODS.map((name) => {
    const method = File.prototype[name];
    return jest.spyOn(File.prototype, name).mockImplementation(function (...args) {
      remainingCallCount -= 1;
      if (remainingCallCount >= 0) return method.apply(this, args);
      if (name === 'write') method.call(this, args[0].slice(0, 10));
      throw new Error(`The process was killed in ${name}`);
    });
  });
  await action().catch(() => {});
  spies.forEach((spy) => spy.mockRestore());
}

beforeEach(resetFileSystem);

it.each(CALL_COUNTS)('keeps an item when its update is killed after %i calls', async (count) => {
  const { outbox } = await launchOutbox();
  await outbox.append(CHECK_IN);
  const outcomes = [{ id: CHECK_IN.id, outcome: { state: 'applied' } }];

  await killDuring(() => outbox.recordOutcomes(outcomes), count);

  expect((await launchOutbox()).outbox.getItems()).toMatchObject([CHECK_IN]);
});

it.each(CALL_COUNTS)(
  'finds no broken file when an append is killed after %i calls',
  async (count) => {
    const { outbox } = await launchOutbox();

    await killDuring(() => outbox.append(SCAN), count);

    expect((await launchOutbox()).crashReporter.recordError).not.toHaveBeenCalled();
  },
);

it('stores no file URI, which iOS changes when the app is updated', async () => {
  const photoFile = new File(Paths.cache, 'photo.jpg');
  photoFile.create();
  const { outbox } = await launchOutbox();

  await outbox.append({ id: 'incident', type: 'incident', files: [{ uri: photoFile.uri }] });

  expect(await files.readText('outbox/user/items/incident.json')).not.toContain('file://');
});
