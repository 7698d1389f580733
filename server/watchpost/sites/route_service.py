from itertools import groupby, pairwise
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.core.errors import NotFoundError, RuleError
from watchpost.core.rows import add_row, get_rows_by_id, list_rows, lock_row, update_row
from watchpost.sites.events import emit_site_changed
from watchpost.sites.models import Checkpoint, Route, RouteRevision, Site
from watchpost.sites.schemas import RouteCreate, RouteUpdate


def lock_routes(site_id: UUID) -> None:
    """Serializes the changes to a site's routes with the removal of its checkpoints."""
    lock_row(Site, site_id)


def create_route(body: RouteCreate) -> Route:
    lock_routes(body.site_id)
    _validate_checkpoints(body.site_id, body.checkpoint_ids)
    route = add_row(Route(**body.model_dump(), revision_id=uuid4()))
    _add_revision(route)
    emit_site_changed()
    return route


def update_route(route: Route, body: RouteUpdate) -> Route:
    lock_routes(route.site_id)
    route = lock_row(Route, route.id)
    changes = body.get_changes()
    if "checkpoint_ids" in changes:
        _validate_checkpoints(route.site_id, changes["checkpoint_ids"])
    update_row(route, changes)
    if changes.keys() & {"checkpoint_ids", "max_gap_min"}:
        _add_revision(route)
    emit_site_changed()
    return route


def archive_route(route: Route) -> None:
    route.archived = True
    emit_site_changed()


def revise_routes_with_checkpoint(checkpoint: Checkpoint) -> None:
    for route in list_rows(select(Route).where(Route.site_id == checkpoint.site_id)):
        if checkpoint.id in route.checkpoint_ids:
            _add_revision(route)


def _add_revision(route: Route) -> None:
    checkpoints = get_rows_by_id(Checkpoint, route.checkpoint_ids)
    active_ids = [row_id for row_id in route.checkpoint_ids if checkpoints[row_id].active]
    # Without an inactive checkpoint, its two neighbours can be the same one.
    checkpoint_ids = [checkpoint_id for checkpoint_id, _repeats in groupby(active_ids)]
    revision = RouteRevision(
        route_id=route.id, checkpoint_ids=checkpoint_ids, max_gap_min=route.max_gap_min
    )
    route.revision_id = add_row(revision).id


def _validate_checkpoints(site_id: UUID, checkpoint_ids: list[UUID]) -> None:
    checkpoints = get_rows_by_id(Checkpoint, checkpoint_ids)
    if missing_ids := set(checkpoint_ids) - checkpoints.keys():
        raise NotFoundError(f"No Checkpoint with id={missing_ids.pop()} is visible to the caller")
    for checkpoint in checkpoints.values():
        if checkpoint.site_id != site_id:
            raise RuleError(
                "checkpoint_at_other_site",
                _("%(name)s belongs to another site.", name=checkpoint.name),
                f"checkpoint_id={checkpoint.id} does not belong to site_id={site_id}",
                field="checkpoint_ids",
            )
    for checkpoint_id, next_id in pairwise(checkpoint_ids):
        if checkpoint_id == next_id:
            raise RuleError(
                "checkpoint_repeated",
                _("%(name)s cannot come twice in a row.", name=checkpoints[next_id].name),
                f"checkpoint_ids has {next_id} at adjacent indexes",
                field="checkpoint_ids",
            )
