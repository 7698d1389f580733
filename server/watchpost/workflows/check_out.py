from datetime import datetime

from watchpost.alerts import service as alerts_service
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import get_row, lock_row
from watchpost.operations import service as operations_service
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.models import Shift
from watchpost.timekeeping import break_service
from watchpost.timekeeping import service as timekeeping_service
from watchpost.timekeeping.events import emit_time_entry_changed
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.plan_queries import is_entry_on_current_plan
from watchpost.timekeeping.schemas import CheckOutPayload
from watchpost.tours import service as tours_service


def check_out(item: FieldItem[CheckOutPayload]) -> TimeEntry:
    occurred_at = item.payload.occurred_at
    entry = timekeeping_service.lock_open_entry(
        item.user_id, item.payload.time_entry_id, occurred_at
    )
    shift = get_row(Shift, entry.shift_id)
    # The end of a started shift can change.
    end_at = shift.end_at if is_entry_on_current_plan(entry, shift) else entry.planned_end_at
    timekeeping_service.close_entry(entry, item, end_at)
    finish_duty(entry, item.convert_to_server_time(occurred_at))
    return entry


def finish_duty(entry: TimeEntry, server_time: datetime | None = None) -> None:
    """Ends what runs during `entry`, whose `check_out_at` a guard or an admin has just set.

    `server_time` is the check-out in the server's time, where a device's clock may differ.
    """
    if entry.check_out_at is None:
        raise ValueError(f"time_entry_id={entry.id} has no check_out_at")
    break_service.end_open_break(entry, entry.check_out_at)
    tours_service.end_shift_tour(entry.guard_id, entry.shift_id, entry.check_out_at)
    shift = lock_row(Shift, entry.shift_id)
    if is_entry_on_current_plan(entry, shift):
        scheduling_service.mark_shift_completed(shift)
    alerts_service.record_check_out(entry, server_time or entry.check_out_at)
    operations_service.delete_position(entry.guard_id)
    emit_time_entry_changed(entry)
