"""The rules for times that a person types in: an admin's edit or a guard's correction."""

from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.errors import RuleError
from watchpost.core.languages import format_time_range
from watchpost.core.rows import find_row
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.entry_queries import MAX_ENTRY_DURATION, select_entries_near
from watchpost.timesheets.entry_schemas import BreakInput, EntryTimes


def check_duration(check_in_at: datetime, check_out_at: datetime | None) -> None:
    if check_out_at and not timedelta() < check_out_at - check_in_at <= MAX_ENTRY_DURATION:
        raise RuleError(
            "invalid_entry_duration",
            _(
                "The check-out must follow the check-in, by at most %(hours)s hours.",
                hours=MAX_ENTRY_DURATION // timedelta(hours=1),
            ),
            f"check_in_at={check_in_at} to check_out_at={check_out_at} is reversed or too long",
            field="check_out_at",
        )


def check_entry_times(guard_id: UUID, times: EntryTimes, entry_id: UUID | None = None) -> None:
    """`entry_id` is the entry that `times` will replace."""
    check_duration(times.check_in_at, times.check_out_at)
    current_time = get_current_time()
    if (times.check_out_at or times.check_in_at) > current_time:
        field_name = "check_out_at" if times.check_out_at else "check_in_at"
        raise RuleError(
            "entry_in_future",
            _("Recorded time cannot be in the future."),
            f"{field_name} is after the current time {current_time}",
            field=field_name,
        )
    statement = select_entries_near(times.check_in_at, times.check_out_at or current_time).where(
        TimeEntry.guard_id == guard_id,
        TimeEntry.id != entry_id,
        TimeEntry.check_out_at.is_(None) | (TimeEntry.check_out_at > times.check_in_at),
    )
    if other := find_row(statement):
        other_times = format_time_range(
            other.check_in_at, other.check_out_at or current_time, get_company().zone
        )
        raise RuleError(
            "time_entry_overlap",
            _("This overlaps the guard's entry of %(times)s.", times=other_times),
            f"The times overlap time entry id={other.id}",
        )


def check_breaks(times: EntryTimes, breaks: list[BreakInput]) -> None:
    earliest_start = times.check_in_at
    for row in sorted(breaks, key=lambda row: row.start_at):
        if not earliest_start <= row.start_at < row.end_at <= (times.check_out_at or row.start_at):
            raise RuleError(
                "invalid_break",
                _("Breaks must lie between check-in and check-out, and must not overlap."),
                f"The break from {row.start_at} to {row.end_at} is reversed, overlaps another or "
                "is not inside a closed entry",
                field="breaks",
            )
        earliest_start = row.end_at
