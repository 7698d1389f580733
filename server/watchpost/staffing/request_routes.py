from uuid import UUID

from flask import Response
from sqlalchemy import select

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, STAFF_ROLES, Role
from watchpost.accounts.queries import get_company
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.scheduling.models import Shift
from watchpost.scheduling.queries import select_visible_shifts
from watchpost.staffing import request_queries, shift_queries
from watchpost.staffing.models import RequestStatus, ShiftRequest
from watchpost.staffing.roster_queries import serialize_shifts
from watchpost.staffing.schemas import (
    OpenShiftList,
    ReplacementRanking,
    ShiftRequestCreate,
    ShiftRequestDecision,
    ShiftRequestOut,
    ShiftRequestPage,
    ShiftRequestQuery,
    SwapOptionList,
)
from watchpost.workflows import request_shift_change

blueprint = create_blueprint("staffing", name="shift_requests")


@blueprint.get("/open-shifts")
@require_roles(Role.GUARD)
@blueprint.output(OpenShiftList)
@transactional
def list_open_shifts() -> OpenShiftList:
    """Lists the open shifts of the next 28 days that raise no conflict and no warning."""
    return OpenShiftList(
        items=serialize_shifts(shift_queries.list_eligible_open_shifts(get_actor().id)),
        next_cursor=None,
        needs_approval=get_company().open_shifts_need_approval,
    )


@blueprint.post("/open-shifts/<uuid:shift_id>/take")
@require_roles(Role.GUARD)
@blueprint.output(ShiftRequestOut, 201)
@transactional
def take_open_shift(shift_id: UUID) -> ShiftRequestOut:
    """Assigns the shift, or reserves it for approval. Every guard but the first gets a 404."""
    return _serialize_request(request_shift_change.take_open_shift(get_actor().id, shift_id))


@blueprint.get("/shifts/<uuid:shift_id>/swap-options")
@require_roles(Role.GUARD)
@blueprint.output(SwapOptionList)
@transactional
def list_swap_options(shift_id: UUID) -> SwapOptionList:
    shift = get_row(Shift, shift_id, select_visible_shifts(get_actor()))
    return SwapOptionList(items=shift_queries.list_swap_options(shift), next_cursor=None)


@blueprint.get("/shifts/<uuid:shift_id>/replacements")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ReplacementRanking)
@transactional
def list_replacements(shift_id: UUID) -> Response:
    """Ranks the other active guards, the best first. `PATCH /shifts/{id}` assigns one."""
    return create_json_response(shift_queries.rank_replacements(get_row(Shift, shift_id)))


@blueprint.get("/shift-requests")
@require_roles(*STAFF_ROLES)
@blueprint.input(ShiftRequestQuery, location="query", arg_name="query")
@blueprint.output(ShiftRequestPage)
@transactional
def list_shift_requests(query: ShiftRequestQuery) -> Response:
    statement = request_queries.select_listed_requests(get_actor(), query.is_undecided)
    page = paginate(statement, query, [ShiftRequest.created_at, ShiftRequest.id], descending=True)
    items = request_queries.serialize_requests(get_actor(), page.items)
    return create_json_response(ShiftRequestPage(items=items, next_cursor=page.next_cursor))


@blueprint.post("/shift-requests")
@require_roles(Role.GUARD)
@blueprint.input(ShiftRequestCreate, arg_name="body")
@blueprint.output(ShiftRequestOut, 201)
@transactional
def create_shift_request(body: ShiftRequestCreate) -> ShiftRequestOut:
    """Offers, swaps or calls off a shift. It stays the guard's until a planner changes it."""
    return _serialize_request(request_shift_change.create_request(get_actor(), body))


@blueprint.post("/shift-requests/<uuid:request_id>/accept")
@require_roles(Role.GUARD)
@blueprint.output(ShiftRequestOut)
@transactional
def accept_shift_request(request_id: UUID) -> ShiftRequestOut:
    """Accepts a colleague's offer or swap, which then awaits approval."""
    request = _get_visible_request(request_id)
    request_shift_change.accept_request(get_actor().id, request)
    return _serialize_request(request)


@blueprint.post("/shift-requests/<uuid:request_id>/decline")
@require_roles(Role.GUARD)
@blueprint.output(ShiftRequestOut)
@transactional
def decline_shift_request(request_id: UUID) -> ShiftRequestOut:
    """Declines a colleague's swap."""
    request = _get_visible_request(request_id)
    request_shift_change.decline_swap(get_actor().id, request)
    return _serialize_request(request)


@blueprint.post("/shift-requests/<uuid:request_id>/withdraw")
@require_roles(Role.GUARD)
@blueprint.output(ShiftRequestOut)
@transactional
def withdraw_shift_request(request_id: UUID) -> ShiftRequestOut:
    own_requests = select(ShiftRequest).filter_by(guard_id=get_actor().id)
    request = get_row(ShiftRequest, request_id, own_requests)
    request_shift_change.withdraw_request(request)
    return _serialize_request(request)


@blueprint.patch("/shift-requests/<uuid:request_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ShiftRequestDecision, arg_name="body")
@blueprint.output(ShiftRequestOut)
@transactional
def decide_shift_request(request_id: UUID, body: ShiftRequestDecision) -> ShiftRequestOut:
    """Approval checks the rules again and changes the schedule. A call-off's shift becomes open."""
    request = _get_visible_request(request_id)
    request_shift_change.decide_request(get_actor().id, request, RequestStatus(body.status))
    return _serialize_request(request)


def _get_visible_request(request_id: UUID) -> ShiftRequest:
    return get_row(ShiftRequest, request_id, request_queries.select_visible_requests(get_actor()))


def _serialize_request(request: ShiftRequest) -> ShiftRequestOut:
    return request_queries.serialize_requests(get_actor(), [request])[0]
