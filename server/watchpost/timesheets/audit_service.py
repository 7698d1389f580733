from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.queries import get_company
from watchpost.core.languages import format_time_range
from watchpost.core.rows import add_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.entry_queries import get_entry_times
from watchpost.timesheets.entry_schemas import EntryTimes
from watchpost.timesheets.models import EditAction, TimeEntryEdit


def record_edit(
    actor_id: UUID, entry: TimeEntry, action: EditAction, original_times: EntryTimes | None
) -> None:
    """Call it after the change, because it reads the new values and the reason from `entry`."""
    add_row(
        TimeEntryEdit(
            time_entry_id=entry.id,
            edited_by=actor_id,
            action=action,
            reason=None if action == EditAction.ACCEPTED else entry.edit_reason,
            original_values=original_times.model_dump(mode="json") if original_times else None,
            new_values=get_entry_times(entry).model_dump(mode="json"),
        )
    )


def notify_guard_of_edit(entry: TimeEntry) -> None:
    zone = get_company().zone
    notify_users(
        [entry.guard_id],
        type="time_entry_edited",
        category=Category.TIME_RECORDS,
        build_text=lambda: (
            _("Your hours were edited"),
            format_time_range(entry.planned_start_at, entry.planned_end_at, zone),
        ),
        subject={"time_entry_id": entry.id},
    )
