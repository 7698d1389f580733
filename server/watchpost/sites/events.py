from uuid import UUID

from watchpost.accounts.models import STAFF_ROLES
from watchpost.accounts.queries import list_client_user_ids, list_user_ids
from watchpost.core.events import emit_after_commit


def emit_site_changed(client_id: UUID | None = None) -> None:
    """Tells the staff and, if the change is visible in the portal, the users of `client_id`."""
    client_user_ids = list_client_user_ids(client_id) if client_id else []
    emit_after_commit("site:changed", {}, [*list_user_ids(*STAFF_ROLES), *client_user_ids])
