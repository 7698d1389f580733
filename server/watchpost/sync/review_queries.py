from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import Select, select

from watchpost.accounts.models import User
from watchpost.core.errors import NotFoundError
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.sync.models import ReviewStatus, SyncReceipt
from watchpost.sync.review_schemas import PayloadPreview, RejectedItem

RECEIVE_ORDER = [SyncReceipt.created_at, SyncReceipt.id]


def select_rejected_items() -> Select[SyncReceipt]:
    return select(SyncReceipt).where(SyncReceipt.review_status == ReviewStatus.OPEN)


def sort_receipt_ids(receipt_ids: Collection[UUID]) -> list[UUID]:
    """Returns the ids in the order in which the server received their items."""
    statement = select(SyncReceipt.id).where(SyncReceipt.id.in_(receipt_ids))
    sorted_ids = list_rows(statement.order_by(*RECEIVE_ORDER))
    if missing_ids := set(receipt_ids) - set(sorted_ids):
        raise NotFoundError(f"No SyncReceipt with id={min(missing_ids)} is visible to the caller")
    return sorted_ids


def serialize_rejected_items(receipts: Sequence[SyncReceipt]) -> list[RejectedItem]:
    users = get_rows_by_id(User, [receipt.user_id for receipt in receipts])
    return [
        RejectedItem(
            id=receipt.id,
            user_id=receipt.user_id,
            user_name=users[receipt.user_id].full_name,
            type=receipt.type,
            received_at=receipt.created_at,
            code=receipt.code,
            message=receipt.message,
            **_parse_preview(receipt).model_dump(),
        )
        for receipt in receipts
    ]


def _parse_preview(receipt: SyncReceipt) -> PayloadPreview:
    try:
        return PayloadPreview.model_validate_json(receipt.payload_json)
    except ValidationError:
        # A malformed payload is one of the reasons for a rejection.
        return PayloadPreview()
