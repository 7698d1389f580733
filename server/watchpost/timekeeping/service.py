"""Opens and closes time entries. The workflows `check_in` and `check_out` call these."""

from datetime import datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, select

from watchpost.core.errors import RuleError
from watchpost.core.field_items import MAX_CLOCK_SKEW, FieldItem
from watchpost.core.rows import add_row, find_row, find_unique_row, get_row
from watchpost.sites.models import Site
from watchpost.timekeeping.flags import (
    add_flags,
    list_device_flags,
    list_position_flags,
    remove_flag,
)
from watchpost.timekeeping.models import CHECK_OUT_OVERDUE_DELAY, TimeEntry, TimeEntryFlag
from watchpost.timekeeping.plan_queries import ShiftPlan
from watchpost.timekeeping.queries import find_open_entry
from watchpost.timekeeping.schemas import CheckInPayload, CheckOutPayload
from watchpost.timesheets.entry_queries import select_entries_near
from watchpost.timesheets.period_queries import check_period_unlocked

_SELECT_LATER_ENTRY = (
    select(TimeEntry)
    .where(
        TimeEntry.shift_id == bindparam("shift_id"),
        TimeEntry.guard_id == bindparam("guard_id"),
        TimeEntry.check_out_at > bindparam("occurred_at"),
    )
    .limit(1)
)


def open_entry(
    item: FieldItem[CheckInPayload], plan: ShiftPlan, *, has_shift_changed: bool
) -> TimeEntry:
    """Expects the caller to have locked the guard."""
    payload = item.payload
    _check_window(plan, payload.occurred_at)
    _check_not_recorded(item)
    _check_not_entered_by_admin(item, plan)
    check_period_unlocked(payload.occurred_at)
    entry = TimeEntry(
        id=item.id,
        shift_id=payload.shift_id,
        site_id=plan.site_id,
        guard_id=item.user_id,
        planned_start_at=plan.start_at,
        planned_end_at=plan.end_at,
        check_in_at=payload.occurred_at,
        check_in_received_at=item.received_at,
        check_in_lat=payload.lat,
        check_in_lng=payload.lng,
        check_in_accuracy_m=payload.accuracy_m,
        flags=[],
    )
    add_flags(entry, list_position_flags(payload, get_row(Site, plan.site_id)))
    add_flags(entry, list_device_flags(item))
    if has_shift_changed:
        add_flags(entry, [TimeEntryFlag.SHIFT_CHANGED])
    return add_row(entry)


def lock_open_entry(guard_id: UUID, time_entry_id: UUID, occurred_at: datetime) -> TimeEntry:
    """Returns the guard's entry, unless it is closed or a change would enter a locked period."""
    own_entries = select(TimeEntry).where(TimeEntry.guard_id == guard_id)
    entry = get_row(TimeEntry, time_entry_id, own_entries.with_for_update(key_share=True))
    if entry.check_out_at is not None:
        raise _create_closed_entry_error(entry)
    check_period_unlocked(entry.check_in_at, occurred_at)
    return entry


def close_entry(
    entry: TimeEntry, item: FieldItem[CheckOutPayload], planned_end_at: datetime
) -> None:
    payload = item.payload
    add_flags(entry, list_device_flags(item))
    if payload.occurred_at < entry.check_in_at and TimeEntryFlag.CLOCK_SKEW not in entry.flags:
        raise RuleError(
            "check_out_before_check_in",
            _("The check-out is earlier than the check-in."),
            f"occurred_at={payload.occurred_at} is before check_in_at={entry.check_in_at}",
        )
    # A phone whose clock was corrected during the shift must still be able to check out.
    entry.check_out_at = max(payload.occurred_at, entry.check_in_at)
    entry.check_out_received_at = item.received_at
    entry.check_out_lat, entry.check_out_lng = payload.lat, payload.lng
    entry.planned_end_at = planned_end_at
    if payload.occurred_at > planned_end_at + CHECK_OUT_OVERDUE_DELAY:
        add_flags(entry, [TimeEntryFlag.CHECK_OUT_OVERDUE])
    else:
        # The job flags an entry whose timely check-out is still in the outbox.
        remove_flag(entry, TimeEntryFlag.CHECK_OUT_OVERDUE)


def _check_window(plan: ShiftPlan, occurred_at: datetime) -> None:
    if plan.allows_check_in(occurred_at):
        return
    if occurred_at < plan.start_at:
        raise RuleError(
            "check_in_too_early",
            _("You can check in from 15 minutes before the shift starts."),
            f"occurred_at={occurred_at} is over 15 minutes before start_at={plan.start_at}",
        )
    raise RuleError(
        "shift_ended",
        _("This shift has ended. Send a correction request for your hours."),
        f"occurred_at={occurred_at} is not before end_at={plan.end_at}",
    )


def _check_not_recorded(item: FieldItem[CheckInPayload]) -> None:
    if entry := find_open_entry(item.user_id):
        raise RuleError(
            "time_entry_open",
            _("You are still checked in. Check out first."),
            f"time_entry_id={entry.id} has no check_out_at",
        )
    if entry := find_unique_row(
        _SELECT_LATER_ENTRY,
        shift_id=item.payload.shift_id,
        guard_id=item.user_id,
        occurred_at=item.payload.occurred_at,
    ):
        raise _create_closed_entry_error(entry)


def _check_not_entered_by_admin(item: FieldItem[CheckInPayload], plan: ShiftPlan) -> None:
    """Before a late check-in arrives, an admin can have entered its hours on another shift."""
    checked_in_at = item.convert_to_server_time(item.payload.occurred_at)
    if item.received_at - checked_in_at <= MAX_CLOCK_SKEW:
        return
    overlapping_edits = select_entries_near(checked_in_at, plan.end_at).where(
        TimeEntry.guard_id == item.user_id,
        TimeEntry.edited_by.is_not(None),
        TimeEntry.check_out_at > max(checked_in_at, plan.start_at),
    )
    if entry := find_row(overlapping_edits):
        raise _create_closed_entry_error(entry)


def _create_closed_entry_error(entry: TimeEntry) -> RuleError:
    if entry.edited_by:
        return RuleError(
            "time_entry_edited",
            _("The office has already entered these hours and will review this record."),
            f"time_entry_id={entry.id} is closed and has edited_by={entry.edited_by}",
        )
    return RuleError(
        "time_entry_closed",
        _("You have already checked out of this shift."),
        f"time_entry_id={entry.id} has check_out_at={entry.check_out_at}",
    )
