"""Loads the hours of a date range, and totals them by guard, by site and by day."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import TypeVar
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.core.errors import RuleError
from watchpost.core.local_time import get_week_start
from watchpost.core.rows import get_row, get_rows_by_id, list_rows
from watchpost.leave.models import LeaveStatus, LeaveType
from watchpost.leave.queries import select_leave_in_range
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.sites.models import Client, Site
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets import hours
from watchpost.timesheets.entry_queries import (
    EntryBatch,
    get_entry_end,
    load_entry_batch,
    select_entries_near,
)
from watchpost.timesheets.entry_schemas import EntryState
from watchpost.timesheets.hours import DaySegment
from watchpost.timesheets.pay_calendar import Interval, PayCalendar, list_dates
from watchpost.timesheets.period_queries import (
    list_approved_leave_days,
    list_approved_segments,
    load_pay_calendar,
)
from watchpost.timesheets.schemas import (
    GuardTotals,
    SiteTotals,
    TimesheetFilters,
    TimesheetRange,
)

MAX_RANGE_DAYS = 366
_PLANNED_STATUSES = [ShiftStatus.PUBLISHED, ShiftStatus.IN_PROGRESS, ShiftStatus.COMPLETED]

Key = TypeVar("Key")


@dataclass(frozen=True)
class Timesheet:
    """`segments` and `leave_types` end at the range's boundaries. Shifts and entries are whole."""

    interval: Interval
    is_locked: bool
    shifts: list[Shift]
    batch: EntryBatch
    segments: list[DaySegment]
    leave_types: dict[tuple[UUID, date], LeaveType]
    """By guard id and date."""

    @property
    def unresolved_entries(self) -> list[TimeEntry]:
        states = self.batch.states
        return [entry for entry in self.batch.entries if states[entry.id] != EntryState.COUNTED]


def check_date_range(dates: TimesheetRange) -> None:
    if not 0 <= (dates.to_date - dates.from_date).days < MAX_RANGE_DAYS:
        raise RuleError(
            "invalid_date_range",
            _("Choose a period of 1 to %(limit)s days.", limit=MAX_RANGE_DAYS),
            f"from_date={dates.from_date} to to_date={dates.to_date} is reversed or too long",
            field="to_date",
        )


def load_timesheet(dates: TimesheetRange, filters: TimesheetFilters) -> Timesheet:
    """Locked dates have the figures that were approved. The others are computed."""
    calendar = load_pay_calendar(dates.from_date, dates.to_date)
    range_start, range_end = calendar.get_day_range(dates.from_date, dates.to_date)
    guard_filter = {"guard_id": get_row(User, filters.guard_id).id} if filters.guard_id else {}
    site_ids = _get_site_ids(filters)

    # Overtime depends on all of a guard's work since the week's start, at every site.
    week_start = calendar.get_day_start(
        get_week_start(dates.from_date, get_company().first_weekday)
    )
    batch = load_entry_batch(select_entries_near(week_start, range_end).filter_by(**guard_filter))
    counted = [entry for entry in batch.entries if batch.states[entry.id] == EntryState.COUNTED]
    shift_statement = select_shifts_in_range(range_start, range_end).filter_by(**guard_filter)
    shifts = list_rows(
        shift_statement.where(Shift.status.in_(_PLANNED_STATUSES), Shift.site_id.in_(site_ids))
    )
    computed = hours.split_shifts(shifts, calendar)
    computed += hours.split_entries(counted, batch.breaks_by_entry, calendar)
    all_segments = [segment for segment in computed if not calendar.is_date_locked(segment.date)]
    all_segments += list_approved_segments(calendar, dates, guard_filter)

    segments = [
        segment
        for segment in all_segments
        if dates.from_date <= segment.date <= dates.to_date and segment.site_id in site_ids
    ]
    entries = [
        entry
        for entry in batch.entries
        if get_entry_end(entry, batch.states[entry.id]) > range_start and entry.site_id in site_ids
    ]
    leave_types = _get_leave_types(calendar, dates, guard_filter)
    if filters.client_id or filters.site_id:
        guard_ids = {segment.guard_id for segment in segments}
        leave_types = {key: value for key, value in leave_types.items() if key[0] in guard_ids}
    return Timesheet(
        interval=(range_start, range_end),
        is_locked=all(map(calendar.is_date_locked, list_dates(dates.from_date, dates.to_date))),
        shifts=shifts,
        batch=replace(batch, entries=entries),
        segments=segments,
        leave_types=leave_types,
    )


def group_segments(
    segments: Iterable[DaySegment], get_key: Callable[[DaySegment], Key]
) -> dict[Key, list[DaySegment]]:
    """An unknown key gives an empty list."""
    groups = defaultdict(list)
    for segment in segments:
        groups[get_key(segment)].append(segment)
    return groups


def sum_segments(segments: Sequence[DaySegment]) -> dict[str, float]:
    """Returns the fields of `HourTotals`."""

    def sum_minutes(durations: Iterable[timedelta]) -> float:
        return hours.convert_to_minutes(sum(durations, timedelta()))

    return {
        "planned_minutes": sum_minutes(segment.planned for segment in segments),
        "worked_minutes": sum_minutes(segment.worked for segment in segments),
        "break_minutes": sum_minutes(segment.breaks for segment in segments),
        "overtime_minutes": sum_minutes(segment.overtime for segment in segments),
    }


def list_guard_totals(timesheet: Timesheet, guard_id: UUID | None = None) -> list[GuardTotals]:
    """Lists the guards who have a shift, an entry or leave, and `guard_id` in any case."""
    segments = group_segments(timesheet.segments, lambda segment: segment.guard_id)
    unresolved_counts = Counter(entry.guard_id for entry in timesheet.unresolved_entries)
    leave_day_counts = Counter(key[0] for key in timesheet.leave_types)
    guards = get_rows_by_id(User, [guard_id, *segments, *unresolved_counts, *leave_day_counts])
    return [
        GuardTotals(
            guard_id=guard.id,
            guard_name=guard.full_name,
            employee_number=guard.employee_number,
            leave_day_count=leave_day_counts[guard.id],
            unresolved_count=unresolved_counts[guard.id],
            **sum_segments(segments[guard.id]),
        )
        for guard in sorted(guards.values(), key=lambda guard: guard.full_name.casefold())
    ]


def list_site_totals(timesheet: Timesheet) -> list[SiteTotals]:
    segments = group_segments(timesheet.segments, lambda segment: segment.site_id)
    unresolved_counts = Counter(entry.site_id for entry in timesheet.unresolved_entries)
    sites = get_rows_by_id(Site, [*segments, *unresolved_counts]).values()
    clients = get_rows_by_id(Client, [site.client_id for site in sites])
    totals = [
        SiteTotals(
            site_id=site.id,
            site_name=site.name,
            client_name=clients[site.client_id].name,
            unresolved_count=unresolved_counts[site.id],
            **sum_segments(segments[site.id]),
        )
        for site in sites
    ]
    return sorted(totals, key=lambda row: (row.client_name.casefold(), row.site_name.casefold()))


def _get_site_ids(filters: TimesheetFilters) -> set[UUID]:
    statement = select(Site.id)
    if filters.client_id:
        statement = statement.where(Site.client_id == get_row(Client, filters.client_id).id)
    if filters.site_id:
        statement = statement.where(Site.id == get_row(Site, filters.site_id).id)
    return set(list_rows(statement))


def _get_leave_types(
    calendar: PayCalendar, dates: TimesheetRange, guard_filter: dict[str, UUID]
) -> dict[tuple[UUID, date], LeaveType]:
    statement = select_leave_in_range(dates.from_date, dates.to_date, LeaveStatus.APPROVED)
    approved_days = list_approved_leave_days(calendar, dates, guard_filter)
    return {(day.guard_id, day.date): day.type for day in approved_days} | {
        (request.guard_id, local_date): request.type
        for request in list_rows(statement.filter_by(**guard_filter))
        for local_date in list_dates(
            max(request.from_date, dates.from_date), min(request.to_date, dates.to_date)
        )
        if not calendar.is_date_locked(local_date)
    }
