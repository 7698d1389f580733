from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, null, select
from sqlalchemy.orm import aliased

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.core.clock import get_current_time
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.scheduling.schemas import FindingOut
from watchpost.staffing.models import UNDECIDED_STATUSES, RequestKind, RequestStatus, ShiftRequest
from watchpost.staffing.roster_queries import Roster, serialize_shifts
from watchpost.staffing.schemas import ShiftRequestOut

_RequestedShift = aliased(Shift)


def build_undecided_condition() -> ColumnElement[bool]:
    """A request counts only while its shifts are upcoming and still have the same guards."""
    owner_id = case((ShiftRequest.kind == RequestKind.TAKE, null()), else_=ShiftRequest.guard_id)
    return (
        ShiftRequest.status.in_(UNDECIDED_STATUSES)
        & _build_unchanged_condition(ShiftRequest.shift_id, owner_id)
        & (
            ShiftRequest.swap_shift_id.is_(None)
            | _build_unchanged_condition(ShiftRequest.swap_shift_id, ShiftRequest.colleague_id)
        )
    )


def _build_unchanged_condition(shift_id: Any, owner_id: Any) -> ColumnElement[bool]:
    shifts = select(_RequestedShift.id).where(
        _RequestedShift.id == shift_id,
        _RequestedShift.guard_id.is_not_distinct_from(owner_id),
        _RequestedShift.status == ShiftStatus.PUBLISHED,
        _RequestedShift.end_at > get_current_time(),
    )
    return shifts.exists()


def select_undecided_requests() -> Select[ShiftRequest]:
    return select(ShiftRequest).where(build_undecided_condition())


def select_visible_requests(actor: Actor) -> Select[ShiftRequest]:
    statement = select(ShiftRequest)
    if actor.is_planner:
        return statement
    # A request shows its shifts as they are now, and guards never see drafts.
    drafts = select(_RequestedShift.id).where(
        _RequestedShift.id.in_([ShiftRequest.shift_id, ShiftRequest.swap_shift_id]),
        _RequestedShift.status == ShiftStatus.DRAFT,
    )
    return statement.where(~drafts.exists()).where(
        (ShiftRequest.guard_id == actor.id)
        | (ShiftRequest.colleague_id == actor.id)
        | ShiftRequest.id.in_(_list_eligible_offer_ids(actor.id))
    )


def select_listed_requests(actor: Actor, is_undecided: bool | None) -> Select[ShiftRequest]:
    statement = select_visible_requests(actor)
    if is_undecided is None:
        return statement
    condition = build_undecided_condition()
    return statement.where(condition if is_undecided else ~condition)


def _list_eligible_offer_ids(guard_id: UUID) -> list[UUID]:
    offers = list_rows(
        select_undecided_requests().filter_by(
            kind=RequestKind.OFFER, status=RequestStatus.AWAITING_COLLEAGUE
        )
    )
    if not offers:
        return []
    shifts = get_rows_by_id(Shift, (offer.shift_id for offer in offers))
    roster = Roster([guard_id], shifts.values())
    return [offer.id for offer in offers if roster.is_eligible(guard_id, shifts[offer.shift_id])]


def serialize_requests(actor: Actor, requests: Sequence[ShiftRequest]) -> list[ShiftRequestOut]:
    shifts = get_rows_by_id(Shift, (shift_id for item in requests for shift_id in item.shift_ids))
    users = get_rows_by_id(
        User, (user_id for item in requests for user_id in (item.guard_id, item.colleague_id))
    )
    summaries = {summary.id: summary for summary in serialize_shifts(list(shifts.values()))}
    statement = select_undecided_requests().where(ShiftRequest.id.in_(item.id for item in requests))
    undecided_requests = list_rows(statement)
    findings = _get_findings(undecided_requests, shifts, users) if actor.is_planner else {}

    def get_status(request: ShiftRequest) -> RequestStatus:
        # The job that stores this status may not have run yet.
        is_obsolete = request.status in UNDECIDED_STATUSES and request not in undecided_requests
        return RequestStatus.OBSOLETE if is_obsolete else request.status

    return [
        ShiftRequestOut(
            id=request.id,
            created_at=request.created_at,
            kind=request.kind,
            status=get_status(request),
            guard_id=request.guard_id,
            guard_name=users[request.guard_id].full_name,
            colleague_id=request.colleague_id,
            colleague_name=users[request.colleague_id].full_name if request.colleague_id else None,
            shift=summaries[request.shift_id],
            swap_shift=summaries[request.swap_shift_id] if request.swap_shift_id else None,
            note=request.note,
            findings=findings.get(request.id, []),
        )
        for request in requests
    ]


def _get_findings(
    requests: Sequence[ShiftRequest], shifts: Mapping[UUID, Shift], users: Mapping[UUID, User]
) -> dict[UUID, list[FindingOut]]:
    if not requests:
        return {}
    roster = Roster(
        users.keys(), [shifts[shift_id] for request in requests for shift_id in request.shift_ids]
    )

    def list_findings(request: ShiftRequest) -> list[FindingOut]:
        released_ids = {shifts[shift_id].guard_id: shift_id for shift_id in request.shift_ids}
        return [
            finding
            for shift_id, guard_id in request.new_guard_ids.items()
            if guard_id
            for finding in roster.list_findings(
                users[guard_id], shifts[shift_id], released_ids.get(guard_id)
            )
        ]

    return {request.id: list_findings(request) for request in requests}
