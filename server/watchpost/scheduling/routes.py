from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES, PLANNER_ROLES, Role
from watchpost.core.http import create_blueprint, create_page_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.scheduling import planner_queries, queries, service
from watchpost.scheduling.models import Shift
from watchpost.scheduling.schemas import (
    GuardShiftOut,
    ShiftCheck,
    ShiftCheckOut,
    ShiftCreate,
    ShiftHistory,
    ShiftOut,
    ShiftPage,
    ShiftQuery,
    ShiftSummary,
    ShiftUpdate,
    ShiftVersion,
    VisibleShift,
)

blueprint = create_blueprint("shifts")


@blueprint.get("/shifts")
@require_roles(*ALL_ROLES)
@blueprint.input(ShiftQuery, location="query", arg_name="query")
@blueprint.output(ShiftPage)
@transactional
def list_shifts(query: ShiftQuery) -> Response:
    actor = get_actor()
    page = paginate(queries.select_listed_shifts(actor, query), query, [Shift.start_at, Shift.id])
    return create_page_response(queries.serialize_shifts(actor, page.items), page.next_cursor)


@blueprint.post("/shifts")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ShiftCreate, arg_name="body")
@blueprint.output(ShiftOut, 201)
@transactional
def create_shift(body: ShiftCreate) -> ShiftOut:
    """Creates a shift. A warning does not block it, and is recorded as overridden."""
    return ShiftOut.model_validate(service.create_shift(get_actor().id, body))


@blueprint.get("/shifts/check")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ShiftCheck, location="query", arg_name="query")
@blueprint.output(ShiftCheckOut)
@transactional
def check_shift(query: ShiftCheck) -> ShiftCheckOut:
    """Lists the conflict or the warnings that saving this assignment would meet."""
    return planner_queries.check_assignment(query)


@blueprint.get("/shifts/<uuid:shift_id>")
@require_roles(*ALL_ROLES)
@blueprint.output(VisibleShift)
@transactional
def get_shift(shift_id: UUID) -> ShiftSummary:
    return queries.serialize_shifts(get_actor(), [_get_visible_shift(shift_id)])[0]


@blueprint.patch("/shifts/<uuid:shift_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ShiftUpdate, arg_name="body")
@blueprint.output(ShiftOut)
@transactional
def update_shift(shift_id: UUID, body: ShiftUpdate) -> ShiftOut:
    """Changes a shift. `status` publishes, unpublishes, cancels or restores it."""
    shift = service.update_shift(get_actor().id, get_row(Shift, shift_id), body)
    return ShiftOut.model_validate(shift)


@blueprint.delete("/shifts/<uuid:shift_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def delete_shift(shift_id: UUID) -> str:
    """Deletes a draft that was never published."""
    service.delete_draft(get_row(Shift, shift_id))
    return ""


@blueprint.post("/shifts/<uuid:shift_id>/hand-over")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ShiftOut, 201)
@transactional
def hand_over_shift(shift_id: UUID) -> ShiftOut:
    """Ends a started shift now, and answers the open shift created for the remainder."""
    remainder = service.hand_over_shift(get_actor().id, get_row(Shift, shift_id))
    return ShiftOut.model_validate(remainder)


@blueprint.post("/shifts/<uuid:shift_id>/confirm")
@require_roles(Role.GUARD)
@blueprint.input(ShiftVersion, arg_name="body")
@blueprint.output(GuardShiftOut)
@transactional
def confirm_shift(shift_id: UUID, body: ShiftVersion) -> GuardShiftOut:
    """Confirms that the guard has seen what changed."""
    shift = _get_visible_shift(shift_id)
    service.confirm_shift(shift, body.expected_updated_at)
    return queries.serialize_guard_shifts([shift])[0]


@blueprint.get("/shifts/<uuid:shift_id>/history")
@require_roles(*PLANNER_ROLES)
@blueprint.output(ShiftHistory)
@transactional
def get_shift_history(shift_id: UUID) -> ShiftHistory:
    return planner_queries.get_history(get_row(Shift, shift_id))


def _get_visible_shift(shift_id: UUID) -> Shift:
    return get_row(Shift, shift_id, queries.select_visible_shifts(get_actor()))
