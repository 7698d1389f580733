from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.auth import require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.rows import get_row
from watchpost.sites import checkpoint_service
from watchpost.sites.models import Checkpoint
from watchpost.sites.schemas import (
    CheckpointCreate,
    CheckpointOut,
    CheckpointPage,
    CheckpointUpdate,
    SiteItemQuery,
)

blueprint = create_blueprint("checkpoints")


@blueprint.get("/checkpoints")
@require_roles(*PLANNER_ROLES)
@blueprint.input(SiteItemQuery, location="query", arg_name="query")
@blueprint.output(CheckpointPage)
@transactional
def list_checkpoints(query: SiteItemQuery) -> RowPage[Checkpoint]:
    statement = select(Checkpoint).filter_by(**query.get_filters("site_id"))
    return paginate(statement, query, [Checkpoint.name, Checkpoint.id])


@blueprint.post("/checkpoints")
@require_roles(*PLANNER_ROLES)
@blueprint.input(CheckpointCreate, arg_name="body")
@blueprint.output(CheckpointOut, 201)
@transactional
def create_checkpoint(body: CheckpointCreate) -> Checkpoint:
    return checkpoint_service.create_checkpoint(body)


@blueprint.get("/checkpoints/<uuid:checkpoint_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output(CheckpointOut)
@transactional
def get_checkpoint(checkpoint_id: UUID) -> Checkpoint:
    return get_row(Checkpoint, checkpoint_id)


@blueprint.patch("/checkpoints/<uuid:checkpoint_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(CheckpointUpdate, arg_name="body")
@blueprint.output(CheckpointOut)
@transactional
def update_checkpoint(checkpoint_id: UUID, body: CheckpointUpdate) -> Checkpoint:
    return checkpoint_service.update_checkpoint(get_row(Checkpoint, checkpoint_id), body)


@blueprint.post("/checkpoints/<uuid:checkpoint_id>/qr-code")
@require_roles(*PLANNER_ROLES)
@blueprint.output(CheckpointOut)
@transactional
def replace_qr_code(checkpoint_id: UUID) -> Checkpoint:
    """Generates a new QR code. The old one stays valid for scans dated before now."""
    return checkpoint_service.replace_qr_code(get_row(Checkpoint, checkpoint_id))


@blueprint.delete("/checkpoints/<uuid:checkpoint_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def delete_checkpoint(checkpoint_id: UUID) -> str:
    """Deletes a checkpoint, or deactivates it if a route has used it."""
    checkpoint_service.delete_checkpoint(get_row(Checkpoint, checkpoint_id))
    return ""
