from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import list_user_ids
from watchpost.core.database import get_session
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_row, lock_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.privacy.models import DeletionRequest
from watchpost.privacy.queries import find_deletion_request


def create_deletion_request(user_id: UUID) -> DeletionRequest:
    """Returns the pending request if there is one, without notifying the admins again."""
    user = lock_row(User, user_id)
    if pending_request := find_deletion_request(user_id):
        return pending_request
    notify_users(
        set(list_user_ids(Role.ADMIN)) - {user_id},
        type="deletion_requested",
        category=Category.STAFF,
        build_text=lambda: (
            _("Deletion request"),
            _("%(name)s asks for their account to be deleted.", name=user.full_name),
        ),
        subject={"user_id": user_id},
    )
    _emit_request_changed(user_id)
    return add_row(DeletionRequest(user_id=user_id))


def delete_deletion_request(user_id: UUID) -> None:
    get_session().execute(delete(DeletionRequest).where(DeletionRequest.user_id == user_id))
    _emit_request_changed(user_id)


def _emit_request_changed(user_id: UUID) -> None:
    emit_after_commit("user:changed", {"user_id": user_id}, [user_id, *list_user_ids(Role.ADMIN)])
