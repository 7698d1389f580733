import re

from flask_babel import gettext as _
from sqlalchemy import delete, select

from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.rows import add_row, find_row, get_row, list_rows, update_row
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
from watchpost.sites.route_service import revise_routes_with_checkpoint
from watchpost.sites.schemas import CheckpointCreate, CheckpointUpdate
from watchpost.sites.tags import is_random_uid


def create_checkpoint(body: CheckpointCreate) -> Checkpoint:
    get_row(Site, body.site_id)
    _validate_nfc_uid(body.nfc_uid)
    emit_site_changed()
    return add_row(Checkpoint(**body.model_dump()))


def update_checkpoint(checkpoint: Checkpoint, body: CheckpointUpdate) -> Checkpoint:
    changes = body.get_changes()
    if changes.get("nfc_uid", checkpoint.nfc_uid) != checkpoint.nfc_uid:
        _validate_nfc_uid(body.nfc_uid)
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


def _validate_nfc_uid(uid: str | None) -> None:
    if uid is None:
        return
    if not re.fullmatch(r"([0-9A-F]{2}){4,10}", uid):
        raise RuleError(
            "invalid_nfc_uid",
            _("This is not the number of an NFC tag."),
            f"nfc_uid={uid!r} is not 4 to 10 hexadecimal bytes",
            field="nfc_uid",
        )
    if is_random_uid(uid):
        raise RuleError(
            "random_nfc_uid",
            _("This tag changes its number on every read. Use another tag or a QR code."),
            f"nfc_uid={uid} is a random UID",
            field="nfc_uid",
        )
    if owner := find_row(select(Checkpoint).where(Checkpoint.nfc_uid == uid)):
        site_name = get_row(Site, owner.site_id).name
        raise RuleError(
            "nfc_uid_taken",
            _("This tag already belongs to %(name)s at %(site)s.", name=owner.name, site=site_name),
            f"nfc_uid={uid} belongs to checkpoint_id={owner.id}",
            field="nfc_uid",
        )
