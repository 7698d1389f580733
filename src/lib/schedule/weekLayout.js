import { shortenName } from '../text';
import {
  addDaysInZone,
  DAYS_PER_WEEK,
  fromLocalDateTime,
  getMinutesBetween,
  toEpochMs,
} from '../time';

import { DEFAULT_TIMES, toInstants, toLocalTimes } from './formValues';
import { BLOCK_GAP, clamp, groupBy, stackRows } from './geometry';
import { startsInRange } from './shifts';

const PADDING = 8;
/** Fits `08:45–16:45`. */
const MIN_COLUMN_WIDTH = 84;
const MIN_VISIBLE_DAY_COUNT = 3;
const BLOCK_HEIGHT = 44;
const TITLE_HEIGHT = 36;

const clampDayIndex = (dayIndex) => clamp(dayIndex, 0, DAYS_PER_WEEK - 1);

function measureGrid(viewportWidth, fontScale) {
  const innerWidth = viewportWidth - 2 * PADDING + BLOCK_GAP;
  const fittingDayCount = Math.floor(innerWidth / (MIN_COLUMN_WIDTH * fontScale));
  const visibleDayCount = clamp(fittingDayCount, MIN_VISIBLE_DAY_COUNT, DAYS_PER_WEEK);
  const columnWidth = innerWidth / visibleDayCount;
  const blockHeight = Math.round(BLOCK_HEIGHT * fontScale);
  const titleHeight = Math.round(TITLE_HEIGHT * fontScale);
  return {
    columnWidth,
    titleHeight,
    visibleDayCount,
    getDayIndex: (x) => clampDayIndex(Math.floor((x - PADDING + BLOCK_GAP / 2) / columnWidth)),
    getFrame: (dayIndex, slotIndex, dayCount = 1) => ({
      x: PADDING + dayIndex * columnWidth,
      y: titleHeight + slotIndex * (blockHeight + BLOCK_GAP),
      width: dayCount * columnWidth - BLOCK_GAP,
      height: blockHeight,
    }),
  };
}

function createSiteRow(site, shifts, { grid, dayStarts, guardNames }) {
  const slotCounts = dayStarts.map(() => 0);
  const blocks = shifts.map((shift) => {
    const startMs = toEpochMs(shift.start_at);
    const dayIndex = dayStarts.filter((dayStart) => dayStart <= startMs).length - 1;
    const frame = grid.getFrame(dayIndex, slotCounts[dayIndex]);
    slotCounts[dayIndex] += 1;
    return { shift, dayIndex, frame, caption: guardNames.get(shift.guard_id) ?? null };
  });
  return {
    key: site.id,
    site,
    blocks,
    minutes: shifts.reduce(
      (sum, shift) => sum + getMinutesBetween(shift.start_at, shift.end_at),
      0,
    ),
    height: grid.getFrame(0, Math.max(...slotCounts, 1)).y + PADDING,
  };
}

/** The times of the site's nearest day, preferring a shift that the day in question lacks. */
function suggestTimes(row, dayIndex, timeZone) {
  const candidates = [...row.blocks]
    .sort((a, b) => Math.abs(a.dayIndex - dayIndex) - Math.abs(b.dayIndex - dayIndex))
    .map((block) => ({ ...block, times: toLocalTimes(block.shift, timeZone) }));
  const coveredStarts = candidates
    .filter((candidate) => candidate.dayIndex === dayIndex)
    .map((candidate) => candidate.times.start_time);
  const template =
    candidates.find(({ times }) => !coveredStarts.includes(times.start_time)) ?? candidates[0];
  return { times: template?.times ?? DEFAULT_TIMES, routeId: template?.shift.route_id ?? null };
}

/**
 * Lays out sites by days. A shift appears on the day on which it starts.
 *
 * @returns {import('./geometry').Layout}
 */
export function createWeekLayout({ schedule, week, today, timeZone, viewportWidth, fontScale }) {
  const grid = measureGrid(viewportWidth, fontScale);
  const context = {
    grid,
    dayStarts: week.dates.map((date) => toEpochMs(fromLocalDateTime(date, '00:00', timeZone))),
    guardNames: new Map(schedule.guards.map((guard) => [guard.id, shortenName(guard.full_name)])),
  };
  const weekShifts = schedule.shifts.filter((shift) => startsInRange(shift, week));
  const shiftsBySite = groupBy(weekShifts, (shift) => shift.site_id);
  const { rows, height } = stackRows(
    schedule.sites.map((site) => createSiteRow(site, shiftsBySite.get(site.id) ?? [], context)),
  );

  function getCellsFrame(row, dayIndex, dayCount) {
    const frame = grid.getFrame(dayIndex, 0, dayCount);
    return { ...frame, y: row.top + frame.y, height: row.height - frame.y - PADDING - BLOCK_GAP };
  }

  function proposeMove({ shift, dayIndex }, { rowIndex, stepCount }) {
    const newDayIndex = clampDayIndex(dayIndex + stepCount);
    const movedShift = {
      ...shift,
      site_id: rows[rowIndex].site.id,
      start_at: addDaysInZone(shift.start_at, newDayIndex - dayIndex, timeZone),
      end_at: addDaysInZone(shift.end_at, newDayIndex - dayIndex, timeZone),
    };
    return { shifts: [movedShift], frame: getCellsFrame(rows[rowIndex], newDayIndex, 1) };
  }

  /** One shift on each day that the drag covers. */
  function proposeNewShifts({ x, row }, { stepCount }) {
    const originIndex = grid.getDayIndex(x);
    const firstIndex = clampDayIndex(originIndex + Math.min(stepCount, 0));
    const dates = week.dates.slice(firstIndex, originIndex + Math.max(stepCount, 0) + 1);
    const { times, routeId } = suggestTimes(row, originIndex, timeZone);
    const shifts = dates.map((date) => ({
      site_id: row.site.id,
      route_id: routeId,
      guard_id: null,
      ...toInstants({ ...times, date }, timeZone),
    }));
    return { shifts, frame: getCellsFrame(row, firstIndex, dates.length) };
  }

  const hiddenDayCount = DAYS_PER_WEEK - grid.visibleDayCount;
  return {
    rows,
    height,
    width: viewportWidth + hiddenDayCount * grid.columnWidth,
    viewportWidth,
    stepWidth: grid.columnWidth,
    pinnedWidth: 0,
    titleHeight: grid.titleHeight,
    initialScrollX: clamp(week.dates.indexOf(today), 0, hiddenDayCount) * grid.columnWidth,
    columns: week.dates.map((date, dayIndex) => ({ date, frame: grid.getFrame(dayIndex, 0) })),
    proposeMove,
    proposeNewShifts,
  };
}
