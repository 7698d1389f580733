import {
  addDaysToDate,
  fromLocalDateTime,
  getDateRange,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
  toLocalDate,
  toTimestamp,
} from '../time';

import { BLOCK_GAP, clamp, groupBy, stackRows } from './geometry';

const STEP_MS = 15 * MINUTE_MS;
const DEFAULT_DURATION_MS = 8 * HOUR_MS;
const MAX_DURATION_MS = 16 * HOUR_MS;
/** The axis runs into the next morning, so that a night shift is one block. */
const NEXT_DAY_MS = 8 * HOUR_MS;
const TICK_TIMES = ['00:00', '03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];
const MORNING_TIME = '06:00';
const VISIBLE_PAST_MS = 2 * HOUR_MS;

const MIN_HOUR_WIDTH = 20;
const MIN_BLOCK_WIDTH = 24;
const LABEL_WIDTH = 68;
const BLOCK_HEIGHT = 48;
const LANE_PADDING = 8;

function measureAxis(date, timeZone, viewportWidth, fontScale) {
  const day = getDateRange(date, date, timeZone);
  const startMs = toEpochMs(day.start);
  const endMs = toEpochMs(day.end) + NEXT_DAY_MS;
  const labelWidth = Math.round(LABEL_WIDTH * fontScale);
  const blockHeight = Math.round(BLOCK_HEIGHT * fontScale);
  const pointsPerMs = Math.max(
    (MIN_HOUR_WIDTH * fontScale) / HOUR_MS,
    (viewportWidth - labelWidth) / (endMs - startMs),
  );
  const getX = (instant) =>
    labelWidth + (clamp(toEpochMs(instant), startMs, endMs) - startMs) * pointsPerMs;
  return {
    labelWidth,
    width: getX(endMs),
    stepWidth: STEP_MS * pointsPerMs,
    getX,
    getStepStart: (x) => startMs + Math.floor((x - labelWidth) / pointsPerMs / STEP_MS) * STEP_MS,
    overlapsInterval: (start, end) => toEpochMs(start) < endMs && toEpochMs(end) > startMs,
    getFrame: (start, end, trackIndex) => ({
      x: getX(start) + 1,
      y: LANE_PADDING + trackIndex * (blockHeight + BLOCK_GAP),
      width: Math.max(getX(end) - getX(start) - 2, MIN_BLOCK_WIDTH),
      height: blockHeight,
    }),
  };
}

function createLane(guard, shifts, leaveRequests, { axis, siteNames, timeZone }) {
  const trackEnds = [];
  /** Puts the interval on the first track that is free, since open shifts can overlap. */
  function allocateFrame(start, end) {
    const freeIndex = trackEnds.findIndex((trackEnd) => trackEnd <= axis.getX(start));
    const trackIndex = freeIndex === -1 ? trackEnds.length : freeIndex;
    const frame = axis.getFrame(start, end, trackIndex);
    trackEnds[trackIndex] = frame.x + frame.width;
    return frame;
  }

  const intervals = [
    ...shifts.map((shift) => ({ shift, start: shift.start_at, end: shift.end_at })),
    ...leaveRequests.map((leave) => ({
      leave,
      ...getDateRange(leave.from_date, leave.to_date, timeZone),
    })),
  ];
  const items = intervals
    .filter(({ start, end }) => axis.overlapsInterval(start, end))
    .sort((a, b) => toEpochMs(a.start) - toEpochMs(b.start))
    .map(({ shift, leave, start, end }) => ({ shift, leave, frame: allocateFrame(start, end) }));
  return {
    key: guard?.id ?? 'open',
    guard,
    blocks: items
      .filter(({ shift }) => shift)
      .map(({ shift, frame }) => ({ shift, frame, caption: siteNames.get(shift.site_id) })),
    leaveBlocks: items.filter(({ leave }) => leave),
    height: axis.getFrame(0, 0, Math.max(trackEnds.length, 1)).y - BLOCK_GAP + LANE_PADDING,
  };
}

function listTicks(date, axis, timeZone) {
  return [date, addDaysToDate(date, 1)]
    .flatMap((tickDate) => TICK_TIMES.map((time) => ({ date: tickDate, time })))
    .map((tick) => ({ ...tick, x: axis.getX(fromLocalDateTime(tick.date, tick.time, timeZone)) }))
    .filter((tick) => tick.x < axis.width);
}

/** Today opens shortly before `openedAt`, and any other day in the morning. */
function getFirstVisibleInstant(date, openedAt, timeZone) {
  return toLocalDate(openedAt, timeZone) === date
    ? openedAt - VISIBLE_PAST_MS
    : fromLocalDateTime(date, MORNING_TIME, timeZone);
}

/**
 * Lays out the Open lane and one lane per guard along the time of `date`.
 *
 * @returns {import('./geometry').Layout}
 */
export function createDayLayout({ schedule, date, openedAt, timeZone, viewportWidth, fontScale }) {
  const axis = measureAxis(date, timeZone, viewportWidth, fontScale);
  const siteNames = new Map(schedule.sites.map((site) => [site.id, site.name]));
  const shiftsByGuard = groupBy(schedule.shifts, (shift) => shift.guard_id);
  const leaveByGuard = groupBy(schedule.leave, (leave) => leave.guard_id);
  const { rows, height } = stackRows(
    [null, ...schedule.guards].map((guard) =>
      createLane(
        guard,
        shiftsByGuard.get(guard?.id ?? null) ?? [],
        leaveByGuard.get(guard?.id) ?? [],
        { axis, siteNames, timeZone },
      ),
    ),
  );

  function createProposal(row, fields, startMs, endMs) {
    const frame = axis.getFrame(startMs, endMs, 0);
    const times = { start_at: toTimestamp(startMs), end_at: toTimestamp(endMs) };
    return {
      shifts: [{ ...fields, ...times, guard_id: row.guard?.id ?? null }],
      frame: { ...frame, y: row.top + frame.y },
    };
  }

  function proposeMove({ shift }, { rowIndex, stepCount }) {
    const moveInstant = (instant) => toEpochMs(instant) + stepCount * STEP_MS;
    return createProposal(
      rows[rowIndex],
      shift,
      moveInstant(shift.start_at),
      moveInstant(shift.end_at),
    );
  }

  /** The drag spans the shift. Its site is known only if a single site is showing. */
  function proposeNewShifts({ x, row }, { stepCount }) {
    const originMs = axis.getStepStart(x);
    const draggedMs = stepCount === 0 ? DEFAULT_DURATION_MS : stepCount * STEP_MS;
    const otherMs = originMs + clamp(draggedMs, -MAX_DURATION_MS, MAX_DURATION_MS);
    const fields = { site_id: schedule.sites.length === 1 ? schedule.sites[0].id : null };
    return createProposal(row, fields, Math.min(originMs, otherMs), Math.max(originMs, otherMs));
  }

  const ticks = listTicks(date, axis, timeZone);
  const firstVisibleX = axis.getX(getFirstVisibleInstant(date, openedAt, timeZone));
  const initialX = ticks.filter((tick) => tick.x <= firstVisibleX).pop().x - axis.labelWidth;
  return {
    rows,
    height,
    width: axis.width,
    viewportWidth,
    stepWidth: axis.stepWidth,
    pinnedWidth: axis.labelWidth,
    initialScrollX: clamp(initialX, 0, axis.width - viewportWidth),
    ticks,
    getX: axis.getX,
    proposeMove,
    proposeNewShifts,
  };
}
