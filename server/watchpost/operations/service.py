from uuid import UUID

from sqlalchemy import delete

from watchpost.core.database import get_session
from watchpost.operations.models import LivePosition


def delete_position(guard_id: UUID) -> None:
    get_session().execute(delete(LivePosition).where(LivePosition.guard_id == guard_id))
