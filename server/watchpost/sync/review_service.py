"""An admin's decisions on rejected outbox items."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from watchpost.accounts.actor import Actor
from watchpost.accounts.queries import list_planner_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.error_handlers import STORAGE_ERRORS, convert_exception
from watchpost.core.errors import ApiError
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import lock_row
from watchpost.sync.models import ReviewStatus, SyncReceipt
from watchpost.sync.review_queries import sort_receipt_ids
from watchpost.sync.review_schemas import ReapplyFailure, ReapplyResult
from watchpost.sync.service import IdConflictError, apply_receipt


def reapply_items(actor: Actor, receipt_ids: Collection[UUID]) -> ReapplyResult:
    """Opens one transaction per item, so an item that fails again rolls back only itself."""
    result = ReapplyResult(applied_count=0, failures=[])
    with read_transaction(actor.company_id):
        sorted_ids = sort_receipt_ids(receipt_ids)
    for receipt_id in sorted_ids:
        try:
            result.applied_count += _reapply_item(actor, receipt_id)
        except STORAGE_ERRORS:
            raise
        except IntegrityError:
            result.failures.append(_build_failure(receipt_id, IdConflictError(str(receipt_id))))
        except Exception as error:
            result.failures.append(_build_failure(receipt_id, convert_exception(error)))
    return result


def dismiss_items(actor: Actor, receipt_ids: Collection[UUID]) -> None:
    for receipt_id in sort_receipt_ids(receipt_ids):
        _close_review(actor, lock_row(SyncReceipt, receipt_id), ReviewStatus.DISMISSED)
    emit_after_commit("review:changed", {}, list_planner_ids())


def _reapply_item(actor: Actor, receipt_id: UUID) -> bool:
    with write_transaction(actor.company_id):
        receipt = lock_row(SyncReceipt, receipt_id)
        was_open = _close_review(actor, receipt, ReviewStatus.APPLIED)
        if was_open:
            apply_receipt(receipt)
            emit_after_commit("review:changed", {}, list_planner_ids())
    return was_open


def _close_review(actor: Actor, receipt: SyncReceipt, status: ReviewStatus) -> bool:
    """Returns false, and changes nothing, if another admin has already decided the item."""
    if receipt.review_status != ReviewStatus.OPEN:
        return False
    receipt.review_status = status
    receipt.reviewed_by = actor.id
    receipt.reviewed_at = get_current_time()
    return True


def _build_failure(receipt_id: UUID, error: ApiError) -> ReapplyFailure:
    return ReapplyFailure(id=receipt_id, code=error.code, message=error.message)
