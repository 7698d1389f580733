from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from watchpost.core.database import get_session
from watchpost.sites.models import Checkpoint, RetiredTag, ScanMethod
from watchpost.sites.tags import normalize_tag_value

_WAS_TAG_AT_SCAN = (
    (RetiredTag.checkpoint_id == Checkpoint.id)
    & (RetiredTag.method == bindparam("method"))
    & (RetiredTag.value == bindparam("value"))
    & (RetiredTag.retired_at > bindparam("scanned_at"))
)
_SELECT_TAG_OWNERS = {
    method: select(Checkpoint)
    .outerjoin(RetiredTag, _WAS_TAG_AT_SCAN)
    .where(Checkpoint.site_id == bindparam("site_id"))
    .where((tag_column == bindparam("value")) | RetiredTag.id.is_not(None))
    # A tag can move to another checkpoint, so its earlier owner takes precedence.
    .order_by(RetiredTag.retired_at.nulls_last())
    for method, tag_column in [
        (ScanMethod.NFC, Checkpoint.nfc_uid),
        (ScanMethod.QR, Checkpoint.qr_code),
    ]
}


def find_tag_owner(
    site_id: UUID,
    checkpoint_ids: Collection[UUID],
    method: ScanMethod,
    tag_value: str,
    scanned_at: datetime,
) -> Checkpoint | None:
    """Returns the checkpoint among `checkpoint_ids` that had the tag at `scanned_at`."""
    parameters = {
        "site_id": site_id,
        "method": method,
        "value": normalize_tag_value(method, tag_value),
        "scanned_at": scanned_at,
    }
    owners = get_session().scalars(_SELECT_TAG_OWNERS[method], parameters).all()
    return next((owner for owner in owners if owner.id in checkpoint_ids), None)
