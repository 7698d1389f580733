from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, STAFF_ROLES, Role
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.leave import queries, service
from watchpost.leave.models import LeaveRequest, LeaveStatus
from watchpost.leave.schemas import (
    LeaveDecision,
    LeaveRequestCreate,
    LeaveRequestOut,
    LeaveRequestPage,
    LeaveRequestQuery,
    LeaveRequestSummary,
    LeaveRevocation,
    PendingLeaveCount,
    VisibleLeaveRequest,
)
from watchpost.workflows.decide_leave import decide_leave

blueprint = create_blueprint("leave-requests")


@blueprint.get("/leave-requests")
@require_roles(*STAFF_ROLES)
@blueprint.input(LeaveRequestQuery, location="query", arg_name="query")
@blueprint.output(LeaveRequestPage)
@transactional
def list_leave_requests(query: LeaveRequestQuery) -> Response:
    page = paginate(
        queries.select_matching_leave_requests(get_actor(), query),
        query,
        [LeaveRequest.created_at, LeaveRequest.id],
        descending=query.status != LeaveStatus.PENDING,
    )
    items = queries.serialize_leave_requests(get_actor(), page.items)
    return create_json_response(LeaveRequestPage(items=items, next_cursor=page.next_cursor))


@blueprint.get("/leave-requests/pending-count")
@require_roles(*PLANNER_ROLES)
@blueprint.output(PendingLeaveCount)
@transactional
def get_pending_leave_count() -> PendingLeaveCount:
    return PendingLeaveCount(count=queries.count_pending_requests())


@blueprint.post("/leave-requests")
@require_roles(Role.GUARD)
@blueprint.input(LeaveRequestCreate, arg_name="body")
@blueprint.output(LeaveRequestSummary, 201)
@transactional
def create_leave_request(body: LeaveRequestCreate) -> LeaveRequestSummary:
    """Requests whole local days, both dates included."""
    return _serialize_request(service.create_leave_request(get_actor().id, body))


@blueprint.get("/leave-requests/<uuid:leave_request_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output(VisibleLeaveRequest)
@transactional
def get_leave_request(leave_request_id: UUID) -> LeaveRequestSummary:
    return _serialize_request(_get_visible_request(leave_request_id))


@blueprint.patch("/leave-requests/<uuid:leave_request_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(LeaveDecision, arg_name="body")
@blueprint.output(LeaveRequestOut)
@transactional
def decide_leave_request(leave_request_id: UUID, body: LeaveDecision) -> LeaveRequestSummary:
    """Decides a pending request. Approval unassigns the guard's shifts that have not started."""
    request = _get_visible_request(leave_request_id)
    return _serialize_request(decide_leave(get_actor(), request, body))


@blueprint.post("/leave-requests/<uuid:leave_request_id>/withdraw")
@require_roles(Role.GUARD)
@blueprint.output(LeaveRequestSummary)
@transactional
def withdraw_leave_request(leave_request_id: UUID) -> LeaveRequestSummary:
    request = _get_visible_request(leave_request_id)
    return _serialize_request(service.withdraw_leave_request(request.id))


@blueprint.post("/leave-requests/<uuid:leave_request_id>/revoke")
@require_roles(*PLANNER_ROLES)
@blueprint.input(LeaveRevocation, arg_name="body")
@blueprint.output(LeaveRequestOut)
@transactional
def revoke_leave_approval(leave_request_id: UUID, body: LeaveRevocation) -> LeaveRequestSummary:
    """Rejects an approved request. The shifts that the approval unassigned stay open."""
    request = service.revoke_leave_approval(get_actor().id, leave_request_id, body.decision_reason)
    return _serialize_request(request)


def _get_visible_request(request_id: UUID) -> LeaveRequest:
    return get_row(LeaveRequest, request_id, queries.select_visible_leave_requests(get_actor()))


def _serialize_request(request: LeaveRequest) -> LeaveRequestSummary:
    return queries.serialize_leave_requests(get_actor(), [request])[0]
