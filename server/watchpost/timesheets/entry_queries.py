"""Time entries as timesheets see them: with their breaks, their state and their names."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.models import User
from watchpost.core.clock import get_current_time
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.sites.models import Site
from watchpost.timekeeping.models import Break, TimeEntry, TimeEntryFlag
from watchpost.timesheets.entry_schemas import BreakTimes, EntryState, EntryTimes, TimesheetEntry
from watchpost.timesheets.hours import convert_to_minutes, get_worked_time, sum_breaks
from watchpost.timesheets.models import CorrectionRequest, CorrectionStatus
from watchpost.timesheets.pay_calendar import PayCalendar
from watchpost.timesheets.period_queries import check_period_unlocked, load_pay_calendar

MAX_ENTRY_DURATION = timedelta(hours=24)
"""A longer entry is a forgotten check-out: it is never counted, and no edit can produce one."""


@dataclass(frozen=True)
class EntryBatch:
    entries: Sequence[TimeEntry]
    breaks_by_entry: dict[UUID, list[Break]]
    states: dict[UUID, EntryState]


def select_entries_near(range_start: datetime, range_end: datetime) -> Select[TimeEntry]:
    """Selects the entries whose check-in is early enough, and late enough, to overlap the range."""
    return select(TimeEntry).where(
        TimeEntry.check_in_at > range_start - MAX_ENTRY_DURATION, TimeEntry.check_in_at < range_end
    )


def get_entry_end(entry: TimeEntry, state: EntryState) -> datetime:
    """The check-out of an unresolved entry is unreliable, so its shift's end stands in for it."""
    if entry.check_out_at and state == EntryState.COUNTED:
        return entry.check_out_at
    return max(entry.planned_end_at, entry.check_in_at + timedelta(microseconds=1))


def load_entry_batch(statement: Select[TimeEntry]) -> EntryBatch:
    entries = list_rows(statement.order_by(TimeEntry.check_in_at, TimeEntry.id))
    # A subquery, because a year's ids would exceed the database's limit on parameters.
    return _build_batch(entries, statement.with_only_columns(TimeEntry.id))


def build_entry_batch(entries: Sequence[TimeEntry]) -> EntryBatch:
    return _build_batch(entries, [entry.id for entry in entries])


def get_entry_state(entry: TimeEntry) -> EntryState:
    return build_entry_batch([entry]).states[entry.id]


def check_entry_unlocked(entry: TimeEntry) -> None:
    check_period_unlocked(entry.check_in_at, get_entry_end(entry, get_entry_state(entry)))


def get_entry_times(entry: TimeEntry) -> EntryTimes:
    breaks = list_rows(_select_breaks([entry.id]))
    return EntryTimes(
        check_in_at=entry.check_in_at,
        check_out_at=entry.check_out_at,
        breaks=[BreakTimes.model_validate(row) for row in breaks],
    )


def serialize_entries(batch: EntryBatch) -> list[TimesheetEntry]:
    if not batch.entries:
        return []
    dates = [entry.check_in_at.date() for entry in batch.entries]
    calendar = load_pay_calendar(min(dates), max(dates))
    users = get_rows_by_id(User, [entry.guard_id for entry in batch.entries])
    sites = get_rows_by_id(Site, [entry.site_id for entry in batch.entries])
    return [
        _serialize_entry(entry, batch, users[entry.guard_id], sites[entry.site_id], calendar)
        for entry in batch.entries
    ]


def _select_breaks(entry_ids: Collection[UUID] | Select[UUID]) -> Select[Break]:
    return select(Break).where(Break.time_entry_id.in_(entry_ids)).order_by(Break.start_at)


def _build_batch(
    entries: Sequence[TimeEntry], entry_ids: Collection[UUID] | Select[UUID]
) -> EntryBatch:
    breaks_by_entry = defaultdict(list)
    for row in list_rows(_select_breaks(entry_ids)):
        breaks_by_entry[row.time_entry_id].append(row)
    disputed_ids = set(
        list_rows(
            select(CorrectionRequest.time_entry_id).where(
                CorrectionRequest.status == CorrectionStatus.PENDING
            )
        )
    )
    states = {entry.id: _get_state(entry, entry.id in disputed_ids) for entry in entries}
    return EntryBatch(entries, breaks_by_entry, states)


def _get_state(entry: TimeEntry, has_pending_correction: bool) -> EntryState:
    if has_pending_correction:
        return EntryState.CORRECTION_PENDING
    if entry.check_out_at is None:
        return EntryState.OPEN
    is_overdue = entry.needs_review and TimeEntryFlag.CHECK_OUT_OVERDUE in entry.flags
    if is_overdue or entry.check_out_at - entry.check_in_at > MAX_ENTRY_DURATION:
        return EntryState.CHECK_OUT_UNCONFIRMED
    return EntryState.COUNTED


def _serialize_entry(
    entry: TimeEntry, batch: EntryBatch, guard: User, site: Site, calendar: PayCalendar
) -> TimesheetEntry:
    breaks, state = batch.breaks_by_entry[entry.id], batch.states[entry.id]
    interval = entry.check_in_at, entry.check_out_at or get_current_time()
    worked_time = get_worked_time(interval, breaks, breaks_paid=calendar.has_paid_breaks(entry))
    return TimesheetEntry(
        id=entry.id,
        shift_id=entry.shift_id,
        guard_id=guard.id,
        guard_name=guard.full_name,
        site_id=site.id,
        site_name=site.name,
        planned_start_at=entry.planned_start_at,
        planned_end_at=entry.planned_end_at,
        check_in_at=entry.check_in_at,
        check_out_at=entry.check_out_at,
        breaks=[BreakTimes.model_validate(row) for row in breaks],
        state=state,
        worked_minutes=convert_to_minutes(worked_time) if state == EntryState.COUNTED else None,
        break_minutes=convert_to_minutes(sum_breaks(breaks, interval)),
        flags=entry.flags,
        needs_review=entry.needs_review,
        edited_by=entry.edited_by,
        edit_reason=entry.edit_reason,
    )
