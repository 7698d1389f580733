"""What was planned and done at a site in a period. The portal and the reports share these."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from watchpost.accounts.models import User
from watchpost.core.database import get_session
from watchpost.core.rows import list_rows
from watchpost.coverage.figures import Interval, clip_interval
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from watchpost.timekeeping.models import CHECK_OUT_OVERDUE_DELAY, TimeEntry, TimeEntryFlag
from watchpost.timekeeping.queries import select_entries_open_after_end
from watchpost.tours.models import TourRun

IS_SHIFT_PLANNED = Shift.status.not_in([ShiftStatus.DRAFT, ShiftStatus.CANCELLED])
# Bounds the index range. It leaves room for an early check-in and a late check-out.
_MAX_DUTY_DURATION = MAX_SHIFT_DURATION + timedelta(hours=8)


@dataclass(frozen=True)
class Duty:
    guard_id: UUID
    guard_name: str
    interval: Interval
    is_check_out_missing: bool


def select_overdue_entry_ids(current_time: datetime) -> Select[UUID]:
    entries = select_entries_open_after_end(current_time - CHECK_OUT_OVERDUE_DELAY)
    return entries.with_only_columns(TimeEntry.id).correlate(None)


def build_shift_overlap(period: Interval) -> ColumnElement[bool]:
    start_at, end_at = period
    starts_in_reach = Shift.start_at.between(start_at - MAX_SHIFT_DURATION, end_at)
    return IS_SHIFT_PLANNED & starts_in_reach & (Shift.end_at > start_at)


def list_planned_intervals(site_id: UUID, period: Interval) -> list[Interval]:
    statement = select(Shift.start_at, Shift.end_at).where(
        Shift.site_id == site_id, build_shift_overlap(period)
    )
    intervals = [
        clip_interval((start_at, end_at), period)
        for start_at, end_at in get_session().execute(statement)
    ]
    return [(start_at, end_at) for start_at, end_at in intervals if start_at < end_at]


def list_duties(site_id: UUID, period: Interval, current_time: datetime) -> list[Duty]:
    """Returns the time entries, clipped to `period`. An overdue one ends with its shift."""
    overdue_ids = set(list_rows(select_overdue_entry_ids(current_time)))
    statement = (
        select(TimeEntry, User.full_name)
        .join(User, User.id == TimeEntry.guard_id)
        .where(
            TimeEntry.site_id == site_id,
            TimeEntry.check_in_at.between(period[0] - _MAX_DUTY_DURATION, period[1]),
        )
        .order_by(TimeEntry.check_in_at, TimeEntry.id)
    )
    duties = []
    for entry, guard_name in get_session().execute(statement):
        is_overdue = entry.id in overdue_ids or _has_unverified_check_out(entry)
        end_at = entry.planned_end_at if is_overdue else entry.check_out_at or current_time
        interval = clip_interval((entry.check_in_at, end_at), period)
        if interval[0] < interval[1]:
            is_check_out_missing = is_overdue and end_at < period[1]
            duties.append(Duty(entry.guard_id, guard_name, interval, is_check_out_missing))
    return duties


def select_tours(site_id: UUID, period: Interval) -> Select[TourRun]:
    """Selects the tours that started in `period`, the earliest first."""
    return (
        select(TourRun)
        .where(TourRun.site_id == site_id)
        .where(TourRun.started_at >= period[0], TourRun.started_at < period[1])
        .order_by(TourRun.started_at, TourRun.id)
    )


def _has_unverified_check_out(entry: TimeEntry) -> bool:
    was_late = entry.check_out_at is not None and TimeEntryFlag.CHECK_OUT_OVERDUE in entry.flags
    return was_late and entry.edited_by is None
