"""Locks that make a check and its write atomic on PostgreSQL. Lock guards before shifts."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects import postgresql

from watchpost.accounts.models import User
from watchpost.core.database import get_session
from watchpost.core.errors import NotFoundError
from watchpost.core.rows import list_rows
from watchpost.scheduling.models import GuardScheduleVersion, Shift

_SELECT_USER_IDS = select(User.id).where(User.id.in_(bindparam("ids")))
_INCREMENT_VERSION = postgresql.insert(GuardScheduleVersion).on_conflict_do_update(
    index_elements=["guard_id"], set_={"version": GuardScheduleVersion.version + 1}
)


def lock_guards(guard_ids: Iterable[UUID | None]) -> None:
    """Blocks other writers of the guards' shifts and leave until the commit."""
    session = get_session()
    requested_ids = [guard_id for guard_id in guard_ids if guard_id]
    # A write transaction on SQLite already excludes every other writer.
    if not requested_ids or session.get_bind().dialect.name == "sqlite":
        return
    # One order for all writers prevents deadlocks. An unknown id is left to the validation.
    if known_ids := sorted(list_rows(_SELECT_USER_IDS, ids=requested_ids)):
        session.execute(_INCREMENT_VERSION, [{"guard_id": guard_id} for guard_id in known_ids])


def lock_shifts(shifts: Sequence[Shift], new_guard_ids: Iterable[UUID | None] = ()) -> None:
    """Locks the shifts with their present and new guards, and reloads the shifts."""
    guard_ids = {*new_guard_ids, *(shift.guard_id for shift in shifts)}
    lock_guards(guard_ids)
    shift_ids = {shift.id for shift in shifts}
    statement = select(Shift).where(Shift.id.in_(shift_ids)).order_by(Shift.id)
    statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    if deleted_ids := shift_ids - {shift.id for shift in list_rows(statement)}:
        raise NotFoundError(f"The Shift with id={deleted_ids.pop()} was deleted")
    # Another writer can have reassigned a shift before the lock was granted.
    lock_guards({shift.guard_id for shift in shifts} - guard_ids)
