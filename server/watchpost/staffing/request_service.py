"""The state changes of a shift request. The caller has locked the request's shifts."""

from collections.abc import Callable, Iterable
from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import update

from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.accounts.queries import get_company, list_planner_ids, list_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.languages import format_time_range
from watchpost.core.rows import add_row, find_row, get_row, lock_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import UNCONFIRMED_EMAIL_DELAY, notify_users
from watchpost.scheduling.models import Shift
from watchpost.sites.models import Site
from watchpost.staffing.models import UNDECIDED_STATUSES, RequestKind, RequestStatus, ShiftRequest
from watchpost.staffing.request_queries import select_undecided_requests
from watchpost.staffing.shift_queries import list_eligible_colleague_ids


def record_take(guard_id: UUID, shift: Shift, *, needs_approval: bool) -> ShiftRequest:
    status = RequestStatus.AWAITING_APPROVAL if needs_approval else RequestStatus.APPROVED
    request = _add_request(RequestKind.TAKE, status, guard_id, shift)
    name = get_row(User, guard_id).full_name
    if needs_approval:
        _notify(request, list_planner_ids(), lambda: _("%(name)s wants an open shift", name=name))
    else:
        _notify(request, list_planner_ids(), lambda: _("%(name)s took an open shift", name=name))
    return request


def create_call_off(guard: User, shift: Shift, note: str | None) -> ShiftRequest:
    status = RequestStatus.AWAITING_APPROVAL
    request = _add_request(RequestKind.CALL_OFF, status, guard.id, shift, note=note)
    _notify(
        request,
        list_planner_ids(),
        lambda: _("%(name)s can't work", name=guard.full_name),
        email_delay=UNCONFIRMED_EMAIL_DELAY,
    )
    return request


def create_offer(guard: User, shift: Shift, note: str | None) -> ShiftRequest:
    status = RequestStatus.AWAITING_COLLEAGUE
    request = _add_request(RequestKind.OFFER, status, guard.id, shift, note=note)
    colleague_ids = list_eligible_colleague_ids(shift)
    _notify(request, colleague_ids, lambda: _("%(name)s offers a shift", name=guard.full_name))
    return request


def create_swap(guard: User, shift: Shift, swap_shift: Shift, note: str | None) -> ShiftRequest:
    request = _add_request(
        RequestKind.SWAP,
        RequestStatus.AWAITING_COLLEAGUE,
        guard.id,
        shift,
        note=note,
        swap_shift_id=swap_shift.id,
        colleague_id=swap_shift.guard_id,
    )
    name = guard.full_name
    _notify(request, [swap_shift.guard_id], lambda: _("%(name)s wants to swap shifts", name=name))
    return request


def accept_request(request: ShiftRequest, colleague_id: UUID) -> None:
    request.colleague_id = colleague_id
    _set_status(request, RequestStatus.AWAITING_APPROVAL)
    name = get_row(User, colleague_id).full_name
    _notify(request, [request.guard_id], lambda: _("%(name)s accepted your request", name=name))
    _notify(request, list_planner_ids(), lambda: _("A shift change needs approval"))


def decline_swap(request: ShiftRequest, colleague_id: UUID) -> None:
    _set_status(request, RequestStatus.DECLINED)
    name = get_row(User, colleague_id).full_name
    _notify(request, [request.guard_id], lambda: _("%(name)s declined the swap", name=name))


def withdraw_request(request: ShiftRequest) -> None:
    _set_status(request, RequestStatus.WITHDRAWN)
    recipient_ids = list_planner_ids() if request.kind == RequestKind.CALL_OFF else []
    name = get_row(User, request.guard_id).full_name
    _notify(
        request,
        [*recipient_ids, request.colleague_id],
        lambda: _("%(name)s withdrew a request", name=name),
    )


def decide_request(request: ShiftRequest, planner_id: UUID, status: RequestStatus) -> None:
    request.decided_by, request.decided_at = planner_id, get_current_time()
    _set_status(request, status)
    # After an approval, the change of the schedule notifies the guards.
    if status == RequestStatus.REJECTED:
        _notify(request, [request.guard_id, request.colleague_id], lambda: _("Request rejected"))


def lock_undecided_request(request_id: UUID, *expected_statuses: RequestStatus) -> ShiftRequest:
    request = lock_row(ShiftRequest, request_id)
    if request.status not in expected_statuses or not _is_undecided(request):
        raise RuleError(
            "request_changed",
            _("This request or its shift has changed in the meantime."),
            f"Request id={request_id} has status={request.status}, or its shifts have changed",
        )
    return request


def close_obsolete_request(request_id: UUID) -> None:
    request = lock_row(ShiftRequest, request_id)
    if request.status in UNDECIDED_STATUSES and not _is_undecided(request):
        _set_status(request, RequestStatus.OBSOLETE)


def clear_notes(guard_id: UUID) -> None:
    """A note can hold personal data, such as the reason for a call-off."""
    get_session().execute(update(ShiftRequest).filter_by(guard_id=guard_id).values(note=None))


def _is_undecided(request: ShiftRequest) -> bool:
    return find_row(select_undecided_requests().filter_by(id=request.id)) is not None


def _add_request(
    kind: RequestKind, status: RequestStatus, guard_id: UUID, shift: Shift, **fields: object
) -> ShiftRequest:
    request = ShiftRequest(kind=kind, guard_id=guard_id, shift_id=shift.id, **fields)
    _set_status(request, status)
    return add_row(request)


def _set_status(request: ShiftRequest, status: RequestStatus) -> None:
    request.status = status
    # Any guard can be eligible for the offer, or for the open shift that a take reserves.
    emit_after_commit("staffing:changed", {}, list_user_ids(*STAFF_ROLES))


def _notify(
    request: ShiftRequest,
    user_ids: Iterable[UUID | None],
    build_title: Callable[[], str],
    email_delay: timedelta | None = None,
) -> None:
    shift = get_row(Shift, request.shift_id)
    site, zone = get_row(Site, shift.site_id), get_company().zone
    notify_users(
        user_ids,
        type=f"shift_{request.kind}_{request.status}",
        category=Category.SHIFTS,
        build_text=lambda: (
            build_title(),
            f"{site.name} · {format_time_range(shift.start_at, shift.end_at, zone)}",
        ),
        subject={"shift_request_id": request.id, "shift_id": shift.id},
        email_delay=email_delay,
    )
