"""Takes, call-offs, offers and swaps. Each step locks the shifts before it checks them."""

from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.core.errors import NotFoundError, RuleError
from watchpost.core.rows import find_row, get_row, list_rows
from watchpost.scheduling import service as scheduling_service
from watchpost.scheduling.locks import lock_shifts
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import select_future_shifts, select_visible_shifts
from watchpost.staffing import request_service, shift_queries
from watchpost.staffing.models import UNDECIDED_STATUSES, RequestKind, RequestStatus, ShiftRequest
from watchpost.staffing.request_queries import select_undecided_requests
from watchpost.staffing.roster_queries import Roster
from watchpost.staffing.schemas import ShiftRequestCreate


def take_open_shift(guard_id: UUID, shift_id: UUID) -> ShiftRequest:
    lock_shifts([get_row(Shift, shift_id)], [guard_id])
    shift = get_row(Shift, shift_id, shift_queries.select_published_open_shifts())
    if not Roster([guard_id], [shift]).is_eligible(guard_id, shift):
        raise NotFoundError(f"guard_id={guard_id} is not eligible for shift_id={shift_id}")
    needs_approval = get_company().open_shifts_need_approval
    if not needs_approval:
        scheduling_service.assign_guard(guard_id, shift, guard_id)
    return request_service.record_take(guard_id, shift, needs_approval=needs_approval)


def create_request(actor: Actor, body: ShiftRequestCreate) -> ShiftRequest:
    shift_ids = [body.shift_id, body.swap_shift_id]
    lock_shifts([get_row(Shift, shift_id) for shift_id in shift_ids if shift_id])
    guard = get_row(User, actor.id)
    shift = get_row(Shift, body.shift_id, select_visible_shifts(actor))
    _check_upcoming(shift)
    if body.kind == "call_off":
        _end_exchange_requests(shift, guard.id)
    _check_unrequested(shift)
    if body.swap_shift_id:
        swap_shift = _get_swap_shift(shift, body.swap_shift_id)
        return request_service.create_swap(guard, shift, swap_shift, body.note)
    if body.kind == "offer":
        return request_service.create_offer(guard, shift, body.note)
    return request_service.create_call_off(guard, shift, body.note)


def accept_request(colleague_id: UUID, request: ShiftRequest) -> None:
    _check_addressee(request, colleague_id, (None, colleague_id))
    shifts = _lock_request(request, RequestStatus.AWAITING_COLLEAGUE)
    if request.kind == RequestKind.SWAP and not _can_swap(*shifts):
        raise RuleError(
            "swap_not_possible",
            _("This swap no longer fits both schedules."),
            f"A guard of request id={request.id} is not eligible for the other's shift",
        )
    request_service.accept_request(request, colleague_id)


def decline_swap(colleague_id: UUID, request: ShiftRequest) -> None:
    _check_addressee(request, colleague_id, (colleague_id,))
    _lock_request(request, RequestStatus.AWAITING_COLLEAGUE)
    request_service.decline_swap(request, colleague_id)


def withdraw_request(request: ShiftRequest) -> None:
    _lock_request(request, *UNDECIDED_STATUSES)
    request_service.withdraw_request(request)


def decide_request(planner_id: UUID, request: ShiftRequest, status: RequestStatus) -> None:
    if status == RequestStatus.APPROVED:
        shifts = _lock_request(request, RequestStatus.AWAITING_APPROVAL)
        guard_ids = {shift: request.new_guard_ids[shift.id] for shift in shifts}
        scheduling_service.assign_guards(planner_id, guard_ids)
    else:
        _lock_request(request, *UNDECIDED_STATUSES)
    request_service.decide_request(request, planner_id, status)


def _lock_request(request: ShiftRequest, *expected_statuses: RequestStatus) -> list[Shift]:
    """Reloads `request`, checks its status and returns its shifts."""
    shifts = [get_row(Shift, shift_id) for shift_id in request.shift_ids]
    lock_shifts(shifts, [request.guard_id, request.colleague_id])
    request_service.lock_undecided_request(request.id, *expected_statuses)
    return shifts


def _check_addressee(
    request: ShiftRequest, guard_id: UUID, colleague_ids: tuple[UUID | None, ...]
) -> None:
    if request.guard_id == guard_id or request.colleague_id not in colleague_ids:
        raise NotFoundError(f"Request id={request.id} is not addressed to guard_id={guard_id}")


def _check_upcoming(shift: Shift) -> None:
    if not find_row(select_future_shifts().where(Shift.id == shift.id)):
        raise RuleError(
            "shift_not_upcoming",
            _("This shift has started, ended or been cancelled."),
            f"shift_id={shift.id} has status={shift.status} and end_at={shift.end_at}",
        )


def _check_unrequested(shift: Shift) -> None:
    if not find_row(shift_queries.select_unrequested_shifts().where(Shift.id == shift.id)):
        raise RuleError(
            "request_exists",
            _("There is already a request for this shift."),
            f"shift_id={shift.id} is named by an undecided request",
        )


def _end_exchange_requests(shift: Shift, guard_id: UUID) -> None:
    """A call-off is urgent, so no offer or swap may block it."""
    statement = select_undecided_requests().where(
        (ShiftRequest.shift_id == shift.id) | (ShiftRequest.swap_shift_id == shift.id),
        ShiftRequest.kind != RequestKind.CALL_OFF,
    )
    for request in list_rows(statement):
        if request.guard_id == guard_id:
            request_service.withdraw_request(request)
        else:
            request_service.decline_swap(request, guard_id)


def _get_swap_shift(shift: Shift, swap_shift_id: UUID) -> Shift:
    swap_shift = get_row(Shift, swap_shift_id, shift_queries.select_colleague_shifts(shift))
    if not _can_swap(shift, swap_shift):
        raise NotFoundError(f"swap_shift_id={swap_shift_id} is no option for shift_id={shift.id}")
    return swap_shift


def _can_swap(*shifts: Shift) -> bool:
    guard_ids = [shift.guard_id for shift in shifts if shift.guard_id]
    return Roster(guard_ids, shifts).can_swap(*shifts)
