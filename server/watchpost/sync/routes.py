from watchpost.accounts.auth import get_actor, require_roles
from watchpost.accounts.models import STAFF_ROLES
from watchpost.core.http import create_blueprint
from watchpost.sync import service
from watchpost.sync.schemas import SyncBatch, SyncResults

blueprint = create_blueprint("sync")


@blueprint.post("/sync")
@require_roles(*STAFF_ROLES)
@blueprint.input(SyncBatch, arg_name="body")
@blueprint.output(SyncResults)
def sync_items(body: SyncBatch) -> SyncResults:
    """Applies outbox items in order. Sending an item again has no further effect."""
    return SyncResults(results=service.apply_batch(get_actor(), body))
