from datetime import datetime

from sqlalchemy import select

from watchpost.core.jobs import Job, process_due_rows
from watchpost.operations import service
from watchpost.operations.models import LivePosition
from watchpost.operations.queries import IS_POSITION_SHARED


def delete_unshared_positions(_current_time: datetime) -> None:
    """Deletes what a closed alarm, or a time entry that an admin closed, has left behind."""
    guard_ids = select(LivePosition.company_id, LivePosition.guard_id)
    process_due_rows(guard_ids.where(~IS_POSITION_SHARED), service.delete_position)


JOBS = [Job(delete_unshared_positions, interval_seconds=60)]
