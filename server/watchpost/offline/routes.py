from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import Role
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.offline.queries import build_snapshot
from watchpost.offline.schemas import OfflineSnapshot

blueprint = create_blueprint("offline-snapshot")


@blueprint.get("/me/offline-snapshot")
@require_roles(Role.GUARD)
@blueprint.output(OfflineSnapshot)
@transactional
def get_offline_snapshot() -> Response:
    """Returns all that a guard needs to work the next 14 days without a connection."""
    return create_json_response(build_snapshot(get_actor().id))
