from datetime import datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import get_company, list_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.errors import RuleError
from watchpost.core.field_items import FieldItem
from watchpost.core.languages import format_time_range
from watchpost.core.rows import add_row, get_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import get_field_shift
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets.entry_queries import check_entry_unlocked
from watchpost.timesheets.entry_rules import check_duration
from watchpost.timesheets.entry_schemas import CorrectionDecision, CorrectionPayload
from watchpost.timesheets.events import emit_review_changed
from watchpost.timesheets.models import CorrectionRequest, CorrectionStatus
from watchpost.timesheets.period_queries import check_period_unlocked
from watchpost.timesheets.period_service import lock_time_records


def request_correction(item: FieldItem[CorrectionPayload]) -> CorrectionRequest:
    lock_time_records()
    payload = item.payload
    request = add_row(
        CorrectionRequest(
            id=item.id,
            guard_id=item.user_id,
            shift_id=_resolve_shift_id(item.user_id, payload),
            time_entry_id=payload.time_entry_id,
            check_in_at=payload.check_in_at,
            check_out_at=payload.check_out_at,
            reason=payload.reason or None,
        )
    )
    guard = get_row(User, item.user_id)
    notify_users(
        list_user_ids(Role.ADMIN),
        type="correction_requested",
        category=Category.TIME_RECORDS,
        build_text=lambda: (
            _("%(name)s requests a time correction", name=guard.full_name),
            _describe_shift(request),
        ),
        subject={"correction_request_id": request.id},
    )
    emit_review_changed(guard.id)
    return request


def check_correction_pending(request: CorrectionRequest) -> None:
    if request.status != CorrectionStatus.PENDING:
        raise RuleError(
            "correction_decided",
            _("This request has already been decided."),
            f"Correction request id={request.id} has status={request.status}",
        )


def record_decision(
    actor_id: UUID, request: CorrectionRequest, body: CorrectionDecision, entry_id: UUID | None
) -> None:
    request.status = CorrectionStatus(body.status)
    request.time_entry_id = entry_id
    request.decided_by = actor_id
    request.decided_at = get_current_time()
    request.decision_reason = body.decision_reason or None
    is_approved = request.status == CorrectionStatus.APPROVED
    notify_users(
        [request.guard_id],
        type=f"correction_{request.status}",
        category=Category.TIME_RECORDS,
        build_text=lambda: (
            _("Time correction approved") if is_approved else _("Time correction rejected"),
            _describe_shift(request),
        ),
        subject={"time_entry_id": entry_id} if entry_id else {"correction_request_id": request.id},
    )
    emit_review_changed(request.guard_id)


def _resolve_shift_id(guard_id: UUID, payload: CorrectionPayload) -> UUID:
    """Also checks the requested times against the entry that they would change or create."""
    if payload.time_entry_id and (payload.check_in_at or payload.check_out_at):
        own_entries = select(TimeEntry).filter_by(guard_id=guard_id)
        entry = get_row(TimeEntry, payload.time_entry_id, own_entries)
        check_entry_unlocked(entry)
        _check_times(
            payload.check_in_at or entry.check_in_at, payload.check_out_at or entry.check_out_at
        )
        return entry.shift_id
    if payload.shift_id and payload.check_in_at and payload.check_out_at:
        shift = get_field_shift(guard_id, payload.shift_id)
        _check_times(payload.check_in_at, payload.check_out_at)
        return shift.id
    raise RuleError(
        "correction_incomplete",
        _("Enter the times that you worked."),
        "Expected time_entry_id with a time, or shift_id with check_in_at and check_out_at",
    )


def _check_times(check_in_at: datetime, check_out_at: datetime | None) -> None:
    check_duration(check_in_at, check_out_at)
    check_period_unlocked(check_in_at, check_out_at)


def _describe_shift(request: CorrectionRequest) -> str:
    shift = get_row(Shift, request.shift_id)
    return format_time_range(shift.start_at, shift.end_at, get_company().zone)
