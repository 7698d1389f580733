from uuid import UUID

from sqlalchemy import func, select

from watchpost.accounts import service as accounts_service
from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role, User
from watchpost.accounts.schemas import DeactivationImpact, UserUpdate
from watchpost.core.rows import find_row, get_row, list_rows
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import select_future_shifts
from watchpost.sync.models import SyncReceipt
from watchpost.timekeeping.models import TimeEntry


def change_user(actor: Actor, user_id: UUID, body: UserUpdate) -> User:
    current_role = get_row(User, user_id).role
    new_role = body.get_changes().get("role", current_role)
    accounts_service.check_can_manage(actor, current_role, new_role)
    user = accounts_service.update_user(user_id, body)
    if not user.active or user.role != Role.GUARD:
        scheduling_service.lock_guard(user.id)
        scheduling_service.unassign_shifts(actor.id, _list_future_shifts(user))
    return user


def get_deactivation_impact(user: User) -> DeactivationImpact:
    return DeactivationImpact(
        future_shift_count=len(_list_future_shifts(user)),
        checked_in_at=find_row(
            select(TimeEntry.check_in_at).where(
                TimeEntry.guard_id == user.id, TimeEntry.check_out_at.is_(None)
            )
        ),
        last_sync_at=find_row(
            select(func.max(SyncReceipt.created_at)).where(SyncReceipt.user_id == user.id)
        ),
    )


def _list_future_shifts(user: User) -> list[Shift]:
    return list_rows(select_future_shifts().where(Shift.guard_id == user.id))
