from uuid import UUID

from sqlalchemy import delete, select

from watchpost.accounts.queries import list_planner_ids
from watchpost.alerts.alarm_service import fill_alarm_position
from watchpost.alerts.queries import find_open_alarm, select_open_entries
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_row, find_row, update_row
from watchpost.operations.models import LivePosition
from watchpost.operations.schemas import GuardPosition, PositionUpdate


def update_position(guard_id: UUID, body: PositionUpdate) -> None:
    """Discards the position of a guard who is neither checked in nor has an open alarm."""
    if alarm := find_open_alarm(guard_id):
        fill_alarm_position(alarm, body.lat, body.lng, body.accuracy_m)
    elif find_row(select_open_entries(guard_id)) is None:
        return

    stored_position = find_row(select(LivePosition).where(LivePosition.guard_id == guard_id))
    position = stored_position or LivePosition(guard_id=guard_id)
    update_row(position, body.model_dump() | {"recorded_at": get_current_time()})
    add_row(position)
    payload = GuardPosition.model_validate(position).model_dump()
    emit_after_commit("position:changed", payload, list_planner_ids())


def delete_position(guard_id: UUID) -> None:
    get_session().execute(delete(LivePosition).where(LivePosition.guard_id == guard_id))
