from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.core.local_time import get_day_range
from watchpost.core.rows import find_row, get_rows_by_id, list_rows
from watchpost.leave.models import LeaveRequest, LeaveStatus
from watchpost.leave.schemas import (
    AffectedShift,
    LeaveRequestOut,
    LeaveRequestQuery,
    LeaveRequestSummary,
)
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.sites.models import Site


def select_visible_leave_requests(actor: Actor) -> Select[LeaveRequest]:
    statement = select(LeaveRequest)
    return statement if actor.is_planner else statement.where(LeaveRequest.guard_id == actor.id)


def select_matching_leave_requests(actor: Actor, query: LeaveRequestQuery) -> Select[LeaveRequest]:
    statement = select_visible_leave_requests(actor)
    statement = statement.filter_by(**query.get_filters("guard_id", "status"))
    if query.decided:
        statement = statement.where(LeaveRequest.decided_at.is_not(None))
    if query.from_date:
        statement = statement.where(LeaveRequest.to_date >= query.from_date)
    if query.to_date:
        statement = statement.where(LeaveRequest.from_date <= query.to_date)
    return statement


def select_leave_in_range(
    from_date: date, to_date: date, *statuses: LeaveStatus
) -> Select[LeaveRequest]:
    return select(LeaveRequest).where(
        LeaveRequest.status.in_(statuses),
        LeaveRequest.to_date >= from_date,
        LeaveRequest.from_date <= to_date,
    )


def count_pending_requests() -> int:
    statement = select(func.count(LeaveRequest.id))
    return find_row(statement.where(LeaveRequest.status == LeaveStatus.PENDING)) or 0


def get_affected_shifts(requests: Sequence[LeaveRequest]) -> dict[UUID, list[Shift]]:
    """Returns, by request id, the guard's shifts that overlap the leave and have not started."""
    if not requests:
        return {}
    zone = get_company().zone
    first_date = min(request.from_date for request in requests)
    last_date = max(request.to_date for request in requests)
    statement = select_shifts_in_range(*get_day_range(first_date, last_date, zone)).where(
        Shift.guard_id.in_({request.guard_id for request in requests}),
        Shift.status.in_([ShiftStatus.DRAFT, ShiftStatus.PUBLISHED]),
    )
    shifts_by_guard = defaultdict(list)
    for shift in list_rows(statement.order_by(Shift.start_at)):
        shifts_by_guard[shift.guard_id].append(shift)

    affected_shifts = {}
    for request in requests:
        leave_start, leave_end = get_day_range(request.from_date, request.to_date, zone)
        affected_shifts[request.id] = [
            shift
            for shift in shifts_by_guard[request.guard_id]
            if shift.start_at < leave_end and shift.end_at > leave_start
        ]
    return affected_shifts


def serialize_leave_requests(
    actor: Actor, requests: Sequence[LeaveRequest]
) -> list[LeaveRequestOut | LeaveRequestSummary]:
    users = get_rows_by_id(
        User, [user_id for row in requests for user_id in (row.guard_id, row.decided_by)]
    )
    summaries = [LeaveRequestSummary.model_validate(request) for request in requests]
    for summary in summaries:
        summary.decided_by_name = (
            users[summary.decided_by].full_name if summary.decided_by else None
        )
    if not actor.is_planner:
        return summaries

    affected_shifts = _serialize_affected_shifts(requests)
    return [
        LeaveRequestOut(
            **summary.model_dump(),
            guard_name=users[summary.guard_id].full_name,
            affected_shifts=affected_shifts.get(summary.id, []),
        )
        for summary in summaries
    ]


def _serialize_affected_shifts(requests: Sequence[LeaveRequest]) -> dict[UUID, list[AffectedShift]]:
    pending_requests = [request for request in requests if request.status == LeaveStatus.PENDING]
    shifts_by_request = get_affected_shifts(pending_requests)
    sites = get_rows_by_id(
        Site, [shift.site_id for shifts in shifts_by_request.values() for shift in shifts]
    )
    return {
        request_id: [
            AffectedShift(
                id=shift.id,
                site_name=sites[shift.site_id].name,
                start_at=shift.start_at,
                end_at=shift.end_at,
            )
            for shift in shifts
        ]
        for request_id, shifts in shifts_by_request.items()
    }
