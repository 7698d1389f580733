"""Applies outbox items exactly once. Each item has its own transaction."""

import json
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from watchpost.accounts.actor import Actor
from watchpost.accounts.queries import list_planner_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session, write_transaction
from watchpost.core.error_handlers import STORAGE_ERRORS, convert_exception
from watchpost.core.errors import ApiError, RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.field_items import FieldItem, ResultCode
from watchpost.core.rows import add_row, list_rows
from watchpost.core.schemas import InputSchema
from watchpost.core.tasks import yield_to_other_requests
from watchpost.core.validation import validate_payload
from watchpost.sync.item_types import get_item_type
from watchpost.sync.models import ReviewStatus, SyncReceipt
from watchpost.sync.schemas import SyncBatch, SyncItem, SyncResult, SyncStatus

_SELECT_RECEIPTS = select(SyncReceipt).where(
    SyncReceipt.user_id == bindparam("user_id"), SyncReceipt.item_id == bindparam("item_id")
)


class _ItemId(InputSchema):
    id: UUID


class IdConflictError(RuleError):
    def __init__(self, item_id: str) -> None:
        super().__init__(
            "id_conflict",
            _("Another record already has this record's number."),
            f"id={item_id} belongs to another item or row",
        )


def apply_batch(actor: Actor, batch: SyncBatch) -> list[SyncResult]:
    clock_offset = get_current_time() - batch.sent_at
    results: list[SyncResult] = []
    for item in batch.items:
        if results:
            yield_to_other_requests()
        results.append(_apply_item(actor, item, clock_offset))
    return results


def apply_receipt(receipt: SyncReceipt) -> str | None:
    """Applies the item in the caller's transaction, and returns its result code.

    Raises `ApiError` to reject it. The review queue calls this to apply a rejected item again.
    """
    item_type = get_item_type(receipt.type)
    item = FieldItem(
        id=validate_payload(_ItemId, {"id": receipt.item_id}).id,
        user_id=receipt.user_id,
        payload=validate_payload(item_type.payload_schema, json.loads(receipt.payload_json)),
        received_at=receipt.created_at,
        clock_offset=timedelta(seconds=receipt.clock_offset_seconds),
    )
    result = item_type.apply(item)
    get_session().flush()
    return result.code if isinstance(result, ResultCode) else None


def _apply_item(actor: Actor, item: SyncItem, clock_offset: timedelta) -> SyncResult:
    try:
        with write_transaction(actor.company_id):
            receipt = _build_receipt(actor, item, clock_offset)
            earlier_receipts = _list_receipts(receipt)
            if result := _find_repeated_result(item, receipt, earlier_receipts):
                return result
            if earlier_receipts:
                raise IdConflictError(item.id)
            # Inserted first: its unique key makes a concurrent copy of the item wait here.
            add_row(receipt)
            if code := apply_receipt(receipt):
                receipt.code = code
        return SyncResult(id=item.id, status=SyncStatus.APPLIED, code=code, message=None)
    except STORAGE_ERRORS:
        # The batch ends with 503, and the phone sends it again.
        raise
    except IntegrityError:
        return _reject_item(actor, item, clock_offset, IdConflictError(item.id))
    except Exception as error:
        return _reject_item(actor, item, clock_offset, convert_exception(error))


def _reject_item(
    actor: Actor, item: SyncItem, clock_offset: timedelta, error: ApiError
) -> SyncResult:
    try:
        with write_transaction(actor.company_id):
            receipt = _build_receipt(actor, item, clock_offset)
            receipt.code, receipt.message = error.code, error.message
            receipt.review_status = ReviewStatus.OPEN
            add_row(receipt)
            emit_after_commit("review:changed", {}, list_planner_ids())
    except IntegrityError:
        # A concurrent copy of the item has stored its receipt, and that result stands.
        return _apply_item(actor, item, clock_offset)
    return SyncResult(
        id=item.id, status=SyncStatus.REJECTED, code=error.code, message=error.message
    )


def _build_receipt(actor: Actor, item: SyncItem, clock_offset: timedelta) -> SyncReceipt:
    payload_json = json.dumps(item.payload, sort_keys=True)
    return SyncReceipt(
        user_id=actor.id,
        item_id=item.id.lower(),
        content_digest=sha256(f"{item.type} {payload_json}".encode()).hexdigest(),
        type=item.type,
        payload_json=payload_json,
        clock_offset_seconds=clock_offset.total_seconds(),
    )


def _list_receipts(receipt: SyncReceipt) -> list[SyncReceipt]:
    return list_rows(_SELECT_RECEIPTS, user_id=receipt.user_id, item_id=receipt.item_id)


def _find_repeated_result(
    item: SyncItem, receipt: SyncReceipt, earlier_receipts: list[SyncReceipt]
) -> SyncResult | None:
    for earlier in earlier_receipts:
        if earlier.content_digest != receipt.content_digest:
            continue
        if earlier.review_status in (None, ReviewStatus.APPLIED):
            code = earlier.code if earlier.review_status is None else None
            return SyncResult(id=item.id, status=SyncStatus.DUPLICATE, code=code, message=None)
        return SyncResult(
            id=item.id, status=SyncStatus.REJECTED, code=earlier.code, message=earlier.message
        )
    return None
