from watchpost.alerts import service as alerts_service
from watchpost.core.errors import NotFoundError
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import lock_row
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import get_field_shift
from watchpost.timekeeping import service as timekeeping_service
from watchpost.timekeeping.events import emit_time_entry_changed
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.plan_queries import (
    ShiftPlan,
    find_current_plan,
    is_entry_on_current_plan,
    list_shift_plans,
)
from watchpost.timekeeping.schemas import CheckInPayload


def check_in(item: FieldItem[CheckInPayload]) -> TimeEntry:
    scheduling_service.lock_guard(item.user_id)
    shift = lock_row(Shift, get_field_shift(item.user_id, item.payload.shift_id).id)
    plan, current_plan = _choose_plan(item, shift), find_current_plan(item.user_id, shift)
    entry = timekeeping_service.open_entry(item, plan, has_shift_changed=plan != current_plan)
    if is_entry_on_current_plan(entry, shift):
        scheduling_service.mark_shift_started(shift)
    alerts_service.record_check_in(entry, item.convert_to_server_time(entry.check_in_at))
    emit_time_entry_changed(entry)
    return entry


def _choose_plan(item: FieldItem[CheckInPayload], shift: Shift) -> ShiftPlan:
    """Prefers the plan in force at the check-in, then the latest one that allows it."""
    plans = list_shift_plans(item.user_id, shift)
    if not plans:
        raise NotFoundError(f"shift_id={shift.id} was never published to the caller")
    allowing_plans = [plan for plan in plans if plan.allows_check_in(item.payload.occurred_at)]
    server_time = item.convert_to_server_time(item.payload.occurred_at)
    for plan in allowing_plans:
        if plan.replaced_at is None or plan.replaced_at > server_time:
            return plan
    return (allowing_plans or plans)[-1]
