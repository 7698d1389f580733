"""The arithmetic of timesheets: pure functions of entries, breaks and company settings."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from watchpost.core.local_time import get_overlap, get_week_start
from watchpost.scheduling.models import Shift
from watchpost.timekeeping.models import Break, TimeEntry
from watchpost.timesheets.pay_calendar import Interval, PayCalendar

_ZERO = timedelta()


@dataclass(frozen=True)
class DaySegment:
    """The part of a shift or of a time entry that falls on one local date."""

    date: date
    guard_id: UUID | None
    site_id: UUID
    time_entry_id: UUID | None = None
    planned: timedelta = _ZERO
    worked: timedelta = _ZERO
    breaks: timedelta = _ZERO
    overtime: timedelta = _ZERO


def convert_to_minutes(duration: timedelta) -> float:
    return duration / timedelta(minutes=1)


def sum_breaks(breaks: Iterable[Break], interval: Interval) -> timedelta:
    """Counts only what lies inside `interval`. A break that was never ended lasts until its end."""
    return sum(
        (get_overlap((row.start_at, row.end_at or interval[1]), interval) for row in breaks), _ZERO
    )


def get_worked_time(interval: Interval, breaks: Iterable[Break], *, breaks_paid: bool) -> timedelta:
    elapsed = interval[1] - interval[0]
    return elapsed if breaks_paid else elapsed - sum_breaks(breaks, interval)


def split_shifts(shifts: Iterable[Shift], calendar: PayCalendar) -> list[DaySegment]:
    return [
        DaySegment(local_date, shift.guard_id, shift.site_id, planned=end_at - start_at)
        for shift in shifts
        for local_date, (start_at, end_at) in calendar.split_at_midnight(
            shift.start_at, shift.end_at
        )
    ]


def split_entries(
    entries: Iterable[TimeEntry],
    breaks_by_entry: Mapping[UUID, Sequence[Break]],
    calendar: PayCalendar,
) -> list[DaySegment]:
    """Splits closed entries. Overtime is the time worked after the weekly limit was reached.

    `entries` must hold every counted entry of each guard since the start of the week.
    """
    company = calendar.company
    weekly_limit = timedelta(hours=company.weekly_hour_limit)
    weekly_totals: dict[tuple[UUID, date], timedelta] = defaultdict(timedelta)
    segments = []
    for entry in sorted(entries, key=lambda entry: entry.check_in_at):
        breaks = breaks_by_entry.get(entry.id, [])
        breaks_paid = calendar.has_paid_breaks(entry)
        end_at = entry.check_out_at or entry.check_in_at
        for local_date, interval in calendar.split_at_midnight(entry.check_in_at, end_at):
            worked = get_worked_time(interval, breaks, breaks_paid=breaks_paid)
            week_key = entry.guard_id, get_week_start(local_date, company.first_weekday)
            weekly_totals[week_key] += worked
            excess = max(weekly_totals[week_key] - weekly_limit, _ZERO)
            segments.append(
                DaySegment(
                    local_date,
                    entry.guard_id,
                    entry.site_id,
                    entry.id,
                    worked=worked,
                    breaks=sum_breaks(breaks, interval),
                    overtime=min(worked, excess),
                )
            )
    return segments
