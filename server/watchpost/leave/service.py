from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company, list_planner_ids
from watchpost.core.clock import get_current_time
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.languages import format_day
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import add_row, find_row, lock_row
from watchpost.leave.models import LeaveRequest, LeaveStatus
from watchpost.leave.queries import select_leave_in_range
from watchpost.leave.schemas import LeaveRequestCreate
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users


def create_leave_request(guard_id: UUID, body: LeaveRequestCreate) -> LeaveRequest:
    guard = lock_row(User, guard_id)
    _check_dates(body)
    _check_overlap(guard_id, body)
    request = add_row(LeaveRequest(guard_id=guard_id, **body.model_dump()))
    notify_users(
        list_planner_ids(),
        type="leave_requested",
        category=Category.LEAVE,
        build_text=lambda: (
            _("%(name)s requests leave", name=guard.full_name),
            _format_dates(request),
        ),
        subject={"leave_request_id": request.id},
    )
    _emit_leave_changed(request)
    return request


def withdraw_leave_request(request_id: UUID) -> LeaveRequest:
    request = _lock_request(request_id, LeaveStatus.PENDING)
    request.status = LeaveStatus.WITHDRAWN
    _emit_leave_changed(request)
    return request


def decide_leave_request(
    actor_id: UUID, request_id: UUID, status: LeaveStatus, reason: str | None
) -> LeaveRequest:
    request = _lock_request(request_id, LeaveStatus.PENDING)
    _record_decision(actor_id, request, status, reason)
    return request


def revoke_leave_approval(actor_id: UUID, request_id: UUID, reason: str | None) -> LeaveRequest:
    request = _lock_request(request_id, LeaveStatus.APPROVED)
    _record_decision(actor_id, request, LeaveStatus.REJECTED, reason)
    return request


def _check_dates(body: LeaveRequestCreate) -> None:
    if body.from_date > body.to_date:
        raise RuleError(
            "leave_dates_reversed",
            _("The last day cannot be before the first day."),
            f"from_date={body.from_date} is after to_date={body.to_date}",
            field="to_date",
        )
    today = get_local_date(get_current_time(), get_company().zone)
    if body.from_date < today:
        raise RuleError(
            "leave_in_past",
            _("Leave cannot start in the past."),
            f"from_date={body.from_date} is before the company's current date {today}",
            field="from_date",
        )


def _check_overlap(guard_id: UUID, body: LeaveRequestCreate) -> None:
    active_requests = select_leave_in_range(
        body.from_date, body.to_date, LeaveStatus.PENDING, LeaveStatus.APPROVED
    )
    if other := find_row(active_requests.where(LeaveRequest.guard_id == guard_id)):
        raise RuleError(
            "leave_overlap",
            _("You already have a request for %(dates)s.", dates=_format_dates(other)),
            f"from_date={body.from_date} to to_date={body.to_date} overlaps request id={other.id}",
        )


def _lock_request(request_id: UUID, expected_status: LeaveStatus) -> LeaveRequest:
    request = lock_row(LeaveRequest, request_id)
    if request.status != expected_status:
        raise RuleError(
            "leave_status_changed",
            _("This request has been decided or withdrawn in the meantime."),
            f"Request id={request_id} has status={request.status}, expected {expected_status}",
        )
    return request


def _record_decision(
    actor_id: UUID, request: LeaveRequest, status: LeaveStatus, reason: str | None
) -> None:
    request.status = status
    request.decided_by = actor_id
    request.decided_at = get_current_time()
    request.decision_reason = reason or None
    notify_users(
        [request.guard_id],
        type=f"leave_{status}",
        category=Category.LEAVE,
        build_text=lambda: (
            _("Leave approved") if status == LeaveStatus.APPROVED else _("Leave rejected"),
            _format_dates(request),
        ),
        subject={"leave_request_id": request.id},
    )
    _emit_leave_changed(request)


def _format_dates(request: LeaveRequest) -> str:
    if request.from_date == request.to_date:
        return format_day(request.from_date)
    return f"{format_day(request.from_date)} – {format_day(request.to_date)}"


def _emit_leave_changed(request: LeaveRequest) -> None:
    emit_after_commit("leave:changed", {"id": request.id}, [request.guard_id, *list_planner_ids()])
