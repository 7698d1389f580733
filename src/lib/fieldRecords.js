/**
 * Applies outbox items on top of the offline snapshot. An item can be in both, so each function
 * leaves unchanged what already contains it.
 */
import { toEpochMs } from './time';
import { advanceTour, endTour } from './tourProgress';

const isAtOrBefore = (instant, otherInstant) => toEpochMs(instant) <= toEpochMs(otherInstant);

export function findById(rows, id) {
  return rows.find((row) => row.id === id) ?? null;
}

function updateEntry(records, entryId, getChanges) {
  const entries = records.entries.map((entry) =>
    entry.id === entryId ? { ...entry, ...getChanges(entry) } : entry,
  );
  return { ...records, entries };
}

function updateActiveTour(records, tourId, getTour) {
  const { tour } = records;
  const isTarget = tour?.id === tourId && tour.status === 'active';
  return isTarget ? { ...records, tour: getTour(tour) } : records;
}

function applyCheckIn(records, { id, payload }, snapshot) {
  if (findById(records.entries, id)) return records;
  const shift = findById(snapshot.shifts, payload.shift_id);
  if (!shift) return records;
  const entry = {
    id,
    shift_id: shift.id,
    site_id: shift.site_id,
    planned_start_at: shift.start_at,
    planned_end_at: shift.end_at,
    check_in_at: payload.occurred_at,
    check_out_at: null,
    breaks: [],
  };
  return { ...records, entries: [...records.entries, entry] };
}

function applyBreakStart(records, { id, payload }) {
  return updateEntry(records, payload.time_entry_id, ({ breaks }) => ({
    breaks: findById(breaks, id)
      ? breaks
      : [...breaks, { id, start_at: payload.occurred_at, end_at: null }],
  }));
}

function applyBreakEnd(records, { payload }) {
  const endAt = payload.occurred_at;
  return updateEntry(records, payload.time_entry_id, ({ breaks }) => ({
    breaks: breaks.map((row) =>
      !row.end_at && isAtOrBefore(row.start_at, endAt) ? { ...row, end_at: endAt } : row,
    ),
  }));
}

function applyCheckOut(records, item) {
  const { time_entry_id: entryId, occurred_at: checkOutAt } = item.payload;
  const entry = findById(records.entries, entryId);
  if (!entry || entry.check_out_at) return records;
  const closedRecords = updateEntry(applyBreakEnd(records, item), entryId, () => ({
    check_out_at: checkOutAt,
  }));
  if (records.tour?.shift_id !== entry.shift_id) return closedRecords;
  return updateActiveTour(closedRecords, records.tour.id, (tour) => endTour(tour, checkOutAt));
}

function applyTourStart(records, { id, payload }, snapshot) {
  if (snapshot.tour_run?.id === id) return { ...records, tour: snapshot.tour_run };
  const route = findById(snapshot.routes, payload.route_id);
  if (!route) return records;
  const steps = route.checkpoint_ids.map((checkpointId, index) => ({
    checkpoint_index: index,
    checkpoint_id: checkpointId,
    checkpoint_name: findById(snapshot.checkpoints, checkpointId).name,
    state: 'pending',
    scan: null,
    skip: null,
  }));
  const tour = {
    id,
    shift_id: payload.shift_id,
    site_id: route.site_id,
    route_id: route.id,
    route_name: route.name,
    max_gap_min: route.max_gap_min,
    started_at: payload.occurred_at,
    ended_at: null,
    status: 'active',
    next_index: 0,
    steps,
  };
  return { ...records, tour };
}

function applyStep(records, payload, changes) {
  return updateActiveTour(records, payload.tour_run_id, (tour) =>
    advanceTour(tour, payload.checkpoint_index, changes, payload.occurred_at),
  );
}

function applyScan(records, { id, payload }) {
  const scan = { id, method: payload.method, scanned_at: payload.occurred_at };
  return applyStep(records, payload, { state: 'done', scan });
}

function applyCheckpointSkip(records, { id, payload }) {
  const skip = { id, reason: payload.reason, skipped_at: payload.occurred_at };
  return applyStep(records, payload, { state: 'skipped', skip });
}

function applyTourEnd(records, { payload }) {
  return updateActiveTour(records, payload.tour_run_id, (tour) =>
    endTour(tour, payload.occurred_at),
  );
}

const APPLY_BY_ITEM_TYPE = {
  check_in: applyCheckIn,
  check_out: applyCheckOut,
  break_start: applyBreakStart,
  break_end: applyBreakEnd,
  tour_start: applyTourStart,
  scan: applyScan,
  checkpoint_skip: applyCheckpointSkip,
  tour_end: applyTourEnd,
};

/** @returns {{ entries: object[], tour: object | null }} The time entries and the latest tour. */
export function applyOutboxItems(snapshot, items) {
  return items
    .filter((item) => item.state !== 'rejected' && item.type in APPLY_BY_ITEM_TYPE)
    .reduce((records, item) => APPLY_BY_ITEM_TYPE[item.type](records, item, snapshot), {
      entries: snapshot.time_entries,
      tour: snapshot.tour_run,
    });
}
