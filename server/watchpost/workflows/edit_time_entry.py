"""An admin creates, changes or accepts a time entry. Each leaves a row in the audit table."""

from uuid import UUID

from flask_babel import gettext as _

from watchpost.core.errors import RuleError
from watchpost.core.rows import get_row, lock_row
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.timekeeping import edit_service
from watchpost.timekeeping.models import TimeEntry, TimeEntryFlag
from watchpost.timesheets.audit_service import notify_guard_of_edit, record_edit
from watchpost.timesheets.entry_queries import check_entry_unlocked, get_entry_times
from watchpost.timesheets.entry_rules import check_breaks, check_duration, check_entry_times
from watchpost.timesheets.entry_schemas import EntryTimes, ManualEntryCreate, TimeEntryUpdate
from watchpost.timesheets.models import EditAction
from watchpost.timesheets.period_queries import check_period_unlocked
from watchpost.timesheets.period_service import lock_time_records
from watchpost.workflows.check_out import finish_duty


def create_entry_and_notify(actor_id: UUID, body: ManualEntryCreate) -> TimeEntry:
    shift = get_row(Shift, body.shift_id)
    if shift.guard_id is None or shift.status == ShiftStatus.DRAFT:
        raise RuleError(
            "shift_not_assigned",
            _("Assign and publish the shift before you record time for it."),
            f"shift_id={shift.id} has guard_id={shift.guard_id} and status={shift.status}",
        )
    entry = create_entry(actor_id, shift.guard_id, body)
    notify_guard_of_edit(entry)
    return entry


def change_entry_and_notify(actor_id: UUID, entry_id: UUID, body: TimeEntryUpdate) -> TimeEntry:
    entry = change_entry(actor_id, entry_id, body)
    notify_guard_of_edit(entry)
    return entry


def create_entry(actor_id: UUID, guard_id: UUID, body: ManualEntryCreate) -> TimeEntry:
    lock_time_records()
    scheduling_service.lock_guard(guard_id)
    shift = lock_row(Shift, body.shift_id)
    times = EntryTimes(check_in_at=body.check_in_at, check_out_at=body.check_out_at, breaks=[])
    check_entry_times(guard_id, times)
    check_breaks(times, body.breaks)
    check_period_unlocked(times.check_in_at, times.check_out_at)

    entry = edit_service.add_manual_entry(actor_id, guard_id, shift, body)
    # A shift that is still running stays available for the guard's own check-in.
    is_over = shift.end_at <= entry.created_at
    if is_over and shift.guard_id == guard_id and shift.status == ShiftStatus.PUBLISHED:
        scheduling_service.mark_shift_completed(shift)
    record_edit(actor_id, entry, EditAction.CREATED, None)
    return entry


def change_entry(actor_id: UUID, entry_id: UUID, body: TimeEntryUpdate) -> TimeEntry:
    entry = _lock_entry(entry_id)
    check_entry_unlocked(entry)
    original_times = get_entry_times(entry)
    times = original_times.model_copy(update=body.get_changes("breaks", "edit_reason"))
    check_entry_times(entry.guard_id, times, entry.id)
    check_breaks(times, body.get_changes().get("breaks", []))
    check_period_unlocked(times.check_in_at, times.check_out_at)

    edit_service.change_entry(actor_id, entry, body)
    if times.check_out_at and not original_times.check_out_at:
        finish_duty(entry)
    record_edit(actor_id, entry, EditAction.CHANGED, original_times)
    return entry


def accept_entry(actor_id: UUID, entry_id: UUID) -> TimeEntry:
    """Ends the review of an entry's flags and keeps its times."""
    entry = _lock_entry(entry_id)
    if not entry.needs_review:
        return entry
    if TimeEntryFlag.CHECK_OUT_OVERDUE in entry.flags:
        _check_overdue_entry(entry)
    edit_service.mark_entry_reviewed(entry)
    record_edit(actor_id, entry, EditAction.ACCEPTED, get_entry_times(entry))
    return entry


def _lock_entry(entry_id: UUID) -> TimeEntry:
    lock_time_records()
    scheduling_service.lock_guard(get_row(TimeEntry, entry_id).guard_id)
    return lock_row(TimeEntry, entry_id)


def _check_overdue_entry(entry: TimeEntry) -> None:
    """Accepting an overdue check-out adds its hours to the totals, as an edit would."""
    if entry.check_out_at is None:
        raise RuleError(
            "check_out_missing",
            _("Enter a check-out time to close this entry."),
            f"Time entry id={entry.id} is overdue and has no check_out_at",
        )
    check_duration(entry.check_in_at, entry.check_out_at)
    check_period_unlocked(entry.check_in_at, entry.check_out_at)
