"""An admin's changes to time entries. `workflows/edit_time_entry.py` checks and audits them."""

from uuid import UUID

from sqlalchemy import delete

from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.rows import add_row, add_rows, update_row
from watchpost.scheduling.models import Shift
from watchpost.timekeeping.events import emit_time_entry_changed
from watchpost.timekeeping.models import Break, TimeEntry
from watchpost.timesheets.entry_schemas import BreakInput, ManualEntryCreate, TimeEntryUpdate


def add_manual_entry(
    actor_id: UUID, guard_id: UUID, shift: Shift, body: ManualEntryCreate
) -> TimeEntry:
    current_time = get_current_time()
    entry = add_row(
        TimeEntry(
            **body.model_dump(exclude={"breaks"}),
            site_id=shift.site_id,
            guard_id=guard_id,
            planned_start_at=shift.start_at,
            planned_end_at=shift.end_at,
            check_in_received_at=current_time,
            check_out_received_at=current_time,
            edited_by=actor_id,
        )
    )
    _replace_breaks(entry, body.breaks)
    emit_time_entry_changed(entry)
    return entry


def change_entry(actor_id: UUID, entry: TimeEntry, body: TimeEntryUpdate) -> None:
    changes = body.get_changes()
    if "breaks" in changes:
        _replace_breaks(entry, changes.pop("breaks"))
    update_row(entry, changes | {"edited_by": actor_id})
    # An entry that stays open remains in the review queue.
    if entry.check_out_at:
        entry.check_out_received_at = entry.check_out_received_at or get_current_time()
        entry.needs_review = False
    emit_time_entry_changed(entry)


def mark_entry_reviewed(entry: TimeEntry) -> None:
    entry.needs_review = False
    emit_time_entry_changed(entry)


def _replace_breaks(entry: TimeEntry, breaks: list[BreakInput]) -> None:
    get_session().execute(delete(Break).where(Break.time_entry_id == entry.id))
    add_rows(Break(time_entry_id=entry.id, **row.model_dump()) for row in breaks)
