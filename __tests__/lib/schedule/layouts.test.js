import { createDayLayout } from '../../../src/lib/schedule/dayLayout';
import { getEdgeScrollSpeed } from '../../../src/lib/schedule/geometry';
import { createWeekLayout } from '../../../src/lib/schedule/weekLayout';
import { getWeekRange, toEpochMs } from '../../../src/lib/time';

const ZONE = 'Europe/Berlin';
const PHONE_WIDTH = 356;
const TABLET_WIDTH = 734;

function createShift(startAt, endAt, fields) {
  return { site_id: 'park', guard_id: 'jonas', start_at: startAt, end_at: endAt, ...fields };
}

function createOptions(shifts, viewportWidth = PHONE_WIDTH) {
  const schedule = {
    shifts,
    leave: [],
    sites: [{ id: 'park', name: 'Harbour Park' }],
    guards: [{ id: 'jonas', full_name: 'Jonas Weber' }],
  };
  return { schedule, timeZone: ZONE, viewportWidth, fontScale: 1 };
}

/** The clocks go forward on the last day of this week. */
function layOutWeek(shifts, viewportWidth) {
  const week = getWeekRange('2027-03-22', 0, ZONE);
  return createWeekLayout({ ...createOptions(shifts, viewportWidth), week, today: '2027-03-22' });
}

function layOutDay(shifts) {
  return createDayLayout({ ...createOptions(shifts), date: '2027-03-23', openedAt: 0 });
}

describe('the week layout', () => {
  it('fits all seven days on a tablet', () => {
    expect(layOutWeek([], TABLET_WIDTH).width).toBe(TABLET_WIDTH);
  });

  it('puts a shift on the day on which it starts in the company zone', () => {
    const layout = layOutWeek([createShift('2027-03-22T23:30Z', '2027-03-23T06:00Z')]);

    expect(layout.rows[0].blocks[0].dayIndex).toBe(1);
  });

  it('sums the elapsed time of a site', () => {
    const layout = layOutWeek([createShift('2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00')]);

    expect(layout.rows[0].minutes).toBe(420);
  });

  it('keeps the wall-clock time of a shift that moves across a clock change', () => {
    const layout = layOutWeek([createShift('2027-03-27T08:00+01:00', '2027-03-27T16:00+01:00')]);

    const { shifts } = layout.proposeMove(layout.rows[0].blocks[0], { rowIndex: 0, stepCount: 1 });

    expect(shifts[0].start_at).toBe('2027-03-28T06:00:00.000Z');
  });

  it('proposes the shift that the nearest day has and the dragged day lacks', () => {
    const layout = layOutWeek([
      createShift('2027-03-22T06:00+01:00', '2027-03-22T14:00+01:00'),
      createShift('2027-03-22T14:00+01:00', '2027-03-22T22:00+01:00'),
      createShift('2027-03-23T06:00+01:00', '2027-03-23T14:00+01:00'),
    ]);
    const origin = { x: layout.columns[1].frame.x, row: layout.rows[0] };

    const { shifts } = layout.proposeNewShifts(origin, { stepCount: 0 });

    expect(shifts.map((shift) => shift.start_at)).toEqual(['2027-03-23T13:00:00.000Z']);
  });
});

describe('the day layout', () => {
  it('shows the rest of a shift that began the evening before', () => {
    const layout = layOutDay([createShift('2027-03-22T22:00+01:00', '2027-03-23T06:00+01:00')]);

    const { frame } = layout.rows[1].blocks[0];
    expect(frame.x + frame.width).toBeCloseTo(layout.getX('2027-03-23T06:00+01:00') - 1);
  });

  it('stacks open shifts that overlap', () => {
    const shift = createShift('2027-03-23T08:00Z', '2027-03-23T16:00Z', { guard_id: null });

    const [first, second] = layOutDay([shift, shift]).rows[0].blocks;

    expect(second.frame.y).toBeGreaterThanOrEqual(first.frame.y + first.frame.height);
  });

  it('limits a new shift to 16 hours', () => {
    const layout = layOutDay([]);
    const origin = { x: layout.pinnedWidth, row: layout.rows[0] };

    const [shift] = layout.proposeNewShifts(origin, { stepCount: 100 }).shifts;

    expect(toEpochMs(shift.end_at)).toBe(toEpochMs('2027-03-23T16:00+01:00'));
  });
});

it.each([
  ['in the middle', 200, 150, 0],
  ['near the end', 390, 150, 1],
  ['near the start', 10, 150, -1],
  ['that was pressed near the end and has not moved', 390, 390, 0],
])('sets the edge scroll direction for a finger %s', (_name, position, startPosition, expected) => {
  const speed = getEdgeScrollSpeed({ position, startPosition, minimum: 0, maximum: 400 });

  expect(Math.sign(speed)).toBe(expected);
});
