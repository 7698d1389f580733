from datetime import datetime

from flask_babel import gettext as _

from watchpost.core.errors import RuleError
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import add_row
from watchpost.timekeeping.events import emit_time_entry_changed
from watchpost.timekeeping.models import Break, TimeEntry
from watchpost.timekeeping.queries import find_open_break
from watchpost.timekeeping.schemas import BreakPayload
from watchpost.timekeeping.service import lock_open_entry


def start_break(item: FieldItem[BreakPayload]) -> None:
    occurred_at = item.payload.occurred_at
    entry = lock_open_entry(item.user_id, item.payload.time_entry_id, occurred_at)
    if open_break := find_open_break(entry.id):
        raise RuleError(
            "break_open",
            _("You are already on a break."),
            f"break_id={open_break.id} has no end_at",
        )
    add_row(Break(id=item.id, time_entry_id=entry.id, start_at=max(occurred_at, entry.check_in_at)))
    emit_time_entry_changed(entry)


def end_break(item: FieldItem[BreakPayload]) -> None:
    occurred_at = item.payload.occurred_at
    entry = lock_open_entry(item.user_id, item.payload.time_entry_id, occurred_at)
    if not end_open_break(entry, occurred_at):
        raise RuleError(
            "no_open_break",
            _("You are not on a break."),
            f"time_entry_id={entry.id} has no break without end_at",
        )
    emit_time_entry_changed(entry)


def end_open_break(entry: TimeEntry, end_at: datetime) -> Break | None:
    open_break = find_open_break(entry.id)
    if open_break:
        open_break.end_at = max(end_at, open_break.start_at)
    return open_break
