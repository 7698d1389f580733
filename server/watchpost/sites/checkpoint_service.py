from collections.abc import Sequence

from sqlalchemy import delete, select

from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.rows import (
    add_row,
    add_rows,
    get_row,
    get_rows_by_id,
    list_rows,
    lock_row,
    update_row,
)
from watchpost.sites.events import emit_site_changed
from watchpost.sites.models import (
    Checkpoint,
    RetiredTag,
    Route,
    RouteRevision,
    ScanMethod,
    Site,
    create_qr_code,
)
from watchpost.sites.route_service import lock_routes, revise_routes_with_checkpoint
from watchpost.sites.schemas import CheckpointCreate, CheckpointUpdate
from watchpost.sites.validation import NfcUidChecker


def create_checkpoint(body: CheckpointCreate) -> Checkpoint:
    return create_checkpoints([body])[0]


def create_checkpoints(bodies: Sequence[CheckpointCreate]) -> list[Checkpoint]:
    # One query loads the sites, so that `get_row` needs none.
    get_rows_by_id(Site, (body.site_id for body in bodies))
    checker = NfcUidChecker(body.nfc_uid for body in bodies)
    for body in bodies:
        checker.accept_uid(body.nfc_uid, body.name, get_row(Site, body.site_id).name)
    checkpoints = [Checkpoint(**body.model_dump()) for body in bodies]
    add_rows(checkpoints)
    emit_site_changed()
    return checkpoints


def update_checkpoint(checkpoint: Checkpoint, body: CheckpointUpdate) -> Checkpoint:
    lock_routes(checkpoint.site_id)
    checkpoint = lock_row(Checkpoint, checkpoint.id)
    changes = body.get_changes()
    if changes.get("nfc_uid", checkpoint.nfc_uid) != checkpoint.nfc_uid:
        NfcUidChecker([body.nfc_uid]).check_uid(body.nfc_uid)
        _retire_tag(checkpoint, ScanMethod.NFC, checkpoint.nfc_uid)
    was_active = checkpoint.active
    update_row(checkpoint, changes)
    if checkpoint.active != was_active:
        revise_routes_with_checkpoint(checkpoint)
    emit_site_changed()
    return checkpoint


def replace_qr_code(checkpoint: Checkpoint) -> Checkpoint:
    _retire_tag(checkpoint, ScanMethod.QR, checkpoint.qr_code)
    checkpoint.qr_code = create_qr_code()
    emit_site_changed()
    return checkpoint


def delete_checkpoint(checkpoint: Checkpoint) -> None:
    """Deactivates the checkpoint instead if a route uses it, or once did."""
    lock_routes(checkpoint.site_id)
    if _is_on_any_route(checkpoint):
        update_checkpoint(checkpoint, CheckpointUpdate(active=False))
        return
    get_session().execute(delete(RetiredTag).where(RetiredTag.checkpoint_id == checkpoint.id))
    get_session().delete(checkpoint)
    emit_site_changed()


def _is_on_any_route(checkpoint: Checkpoint) -> bool:
    is_at_site = Route.site_id == checkpoint.site_id
    revisions = select(RouteRevision.checkpoint_ids).join(Route, Route.id == RouteRevision.route_id)
    id_lists = [
        *list_rows(select(Route.checkpoint_ids).where(is_at_site)),
        *list_rows(revisions.where(is_at_site)),
    ]
    return any(checkpoint.id in checkpoint_ids for checkpoint_ids in id_lists)


def _retire_tag(checkpoint: Checkpoint, method: ScanMethod, value: str | None) -> None:
    if value:
        retired_at = get_current_time()
        add_row(
            RetiredTag(
                checkpoint_id=checkpoint.id, method=method, value=value, retired_at=retired_at
            )
        )
