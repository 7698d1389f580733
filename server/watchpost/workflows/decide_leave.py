from watchpost.accounts.actor import Actor
from watchpost.leave import service as leave_service
from watchpost.leave.models import LeaveRequest, LeaveStatus
from watchpost.leave.queries import get_affected_shifts
from watchpost.leave.schemas import LeaveDecision
from watchpost.scheduling import service as scheduling_service


def decide_leave(actor: Actor, request: LeaveRequest, body: LeaveDecision) -> LeaveRequest:
    # The lock keeps a concurrent assignment from placing a shift inside the approved leave.
    scheduling_service.lock_guard(request.guard_id)
    status = LeaveStatus(body.status)
    request = leave_service.decide_leave_request(actor.id, request.id, status, body.decision_reason)
    if status == LeaveStatus.APPROVED:
        scheduling_service.unassign_shifts(actor.id, get_affected_shifts([request])[request.id])
    return request
