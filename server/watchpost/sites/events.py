from uuid import UUID

from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.accounts.queries import select_user_ids_with_access
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import list_rows


def emit_site_changed(*client_ids: UUID) -> None:
    """Tells the staff and, if the change is visible in the portal, the users of `client_ids`."""
    is_recipient = User.role.in_(STAFF_ROLES) | User.client_id.in_(client_ids)
    recipient_ids = list_rows(select_user_ids_with_access().where(is_recipient))
    emit_after_commit("site:changed", {}, recipient_ids)
