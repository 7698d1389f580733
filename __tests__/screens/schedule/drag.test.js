import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDeferred } from '../../support/faults';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import {
  dragAndDrop,
  findBlockPosition,
  getRowY,
  getShiftTimes,
  startDrag,
} from '../../support/schedule';
import { createCompany } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const OPEN_LANE = 0;
const GUARD_LANE = 1;
const MONDAY = 0;

let company;
let site;
let guard;
let shift;

beforeEach(async () => {
  company = await createCompany();
  site = await company.addSite();
  guard = await company.addUser('guard');
  shift = await addShift('08:00', '16:00', guard.id);
});

function addShift(startTime, endTime, guardId) {
  const times = getShiftTimes(MONDAY, startTime, endTime);
  return company.addShift({ site_id: site.id, guard_id: guardId, ...times });
}

function openWeek(options) {
  return renderApp({ account: company.admin, route: 'Schedule', ...options });
}

async function openMonday(options) {
  await openWeek(options);
  fireEvent.press(await screen.findByLabelText(/^Monday/));
}

/** Resolves to the stored shift once it differs from `earlierShift`. */
function waitForChange(earlierShift) {
  return waitUntil(async () => {
    const storedShift = await company.admin.api.get(`/shifts/${earlierShift.id}`);
    return storedShift.updated_at !== earlierShift.updated_at && storedShift;
  });
}

function listDrafts() {
  return company.admin.api.get('/shifts', { status: 'draft' }).then(({ items }) => items);
}

describe('in the week view', () => {
  it('moves a shift to another day and site', async () => {
    const otherSite = await company.addSite({ name: 'Linden Clinic' });
    await openWeek();
    const block = await findBlockPosition(/08:00 – 16:00/);

    await dragAndDrop(block, { x: block.x + 2 * block.width, y: getRowY(1) });

    expect(await waitForChange(shift)).toMatchObject({
      site_id: otherSite.id,
      ...getShiftTimes(MONDAY + 2, '08:00', '16:00'),
    });
  });

  it('adds a draft on each empty day that a drag covers', async () => {
    await openWeek();
    const block = await findBlockPosition(/08:00 – 16:00/);

    await dragAndDrop({ ...block, x: block.x + block.width }, { x: block.x + 2 * block.width });

    await screen.findByText('2 drafts added');
    expect(await listDrafts()).toMatchObject(
      [1, 2].map((dayIndex) => getShiftTimes(dayIndex, '08:00', '16:00')),
    );
  });

  it('deletes an added draft on Undo', async () => {
    await openWeek();
    const block = await findBlockPosition(/08:00 – 16:00/);
    await dragAndDrop({ ...block, x: block.x + block.width });

    await pressControl('Undo');

    await waitUntil(async () => (await listDrafts()).length === 0);
  });

  it("shows another planner's change without a refresh", async () => {
    await openWeek();
    await screen.findByLabelText(/08:00 – 16:00/);

    await company.admin.api.patch(`/shifts/${shift.id}`, getShiftTimes(MONDAY, '09:00', '17:00'));

    expect(await screen.findByLabelText(/09:00 – 17:00/)).toBeOnTheScreen();
  });
});

describe('in the day view', () => {
  /** Moves the 8-hour block by `hours`, and leaves it lifted. */
  async function startMoving(hours) {
    const block = await findBlockPosition(/08:00 – 16:00/);
    return startDrag(block, { x: block.x + (hours * block.width) / 8 });
  }

  it('shows the new time in 15-minute steps during the drag', async () => {
    await openMonday();

    await startMoving(1.3);

    expect(within(screen.getByTestId('drag-ghost')).getByText('09:15 – 17:15')).toBeOnTheScreen();
  });

  it('shows a drop before the server answers', async () => {
    const response = createDeferred();
    await openMonday({
      prepare({ services: { network } }) {
        const send = network.httpAdapter;
        network.httpAdapter = (config) =>
          config.method === 'patch' ? response.promise.then(() => send(config)) : send(config);
      },
    });

    await (await startMoving(2)).drop();

    expect(screen.getByLabelText(/10:00 – 18:00/)).toBeOnTheScreen();
    response.resolve();
    await screen.findByText('Shift moved');
  });

  it('moves a shift back on Undo', async () => {
    await openMonday();
    await (await startMoving(2)).drop();
    const movedShift = await waitForChange(shift);

    await pressControl('Undo');

    expect((await waitForChange(movedShift)).start_at).toBe(shift.start_at);
  });

  it('leaves the shift alone when the system cancels the drag', async () => {
    await openMonday();

    await (await startMoving(2)).cancel();

    expect(screen.queryByTestId('drag-ghost')).toBeNull();
    expect(screen.getByLabelText(/08:00 – 16:00/)).toBeOnTheScreen();
  });

  it('unassigns a shift that is dropped on the Open lane', async () => {
    await openMonday();

    await dragAndDrop(await findBlockPosition(/08:00 – 16:00/), { y: getRowY(OPEN_LANE) });

    expect((await waitForChange(shift)).guard_id).toBeNull();
  });

  it("assigns a shift that is dropped on a guard's lane", async () => {
    const openShift = await addShift('16:00', '20:00', null);
    await openMonday();

    await dragAndDrop(await findBlockPosition(/16:00 – 20:00/), { y: getRowY(GUARD_LANE) });

    expect((await waitForChange(openShift)).guard_id).toBe(guard.id);
  });

  it('names a conflict during the drag', async () => {
    await addShift('12:00', '20:00', null);
    await openMonday();

    await startDrag(await findBlockPosition(/12:00 – 20:00/), { y: getRowY(GUARD_LANE) });

    expect(screen.getByText("Overlaps Jonas's shift, 08:00 – 16:00")).toBeOnTheScreen();
  });

  it("returns a refused drop with the server's message", async () => {
    await addShift('12:00', '20:00', null);
    await openMonday();

    await dragAndDrop(await findBlockPosition(/12:00 – 20:00/), { y: getRowY(GUARD_LANE) });

    await screen.findByText(/^This overlaps another shift of Jonas Weber/);
    expect(await screen.findByLabelText(/12:00 – 20:00, Open/)).toBeOnTheScreen();
  });
});
