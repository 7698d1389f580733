from flask import Response

from watchpost.accounts.auth import require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.operations import queries
from watchpost.operations.schemas import LiveOps

blueprint = create_blueprint("live-ops")


@blueprint.get("/live-ops")
@require_roles(*PLANNER_ROLES)
@blueprint.output(LiveOps)
@transactional
def get_live_ops() -> Response:
    """Returns what is happening now. The socket event `position:changed` updates `positions`."""
    return create_json_response(queries.get_live_ops())
