from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.rows import get_row
from watchpost.scheduling import bulk_service, week_queries
from watchpost.scheduling.models import Shift
from watchpost.scheduling.planner_queries import serialize_bulk_result
from watchpost.scheduling.schemas import (
    BulkResultOut,
    Repetition,
    ScheduleOut,
    SeriesCreate,
    ShiftUpdate,
    WeekCopy,
    WeekQuery,
    WeekSelection,
)

blueprint = create_blueprint("shifts", name="schedule")


@blueprint.get("/schedule")
@require_roles(*PLANNER_ROLES)
@blueprint.input(WeekQuery, location="query", arg_name="query")
@blueprint.output(ScheduleOut)
@transactional
def get_schedule(query: WeekQuery) -> Response:
    """Answers a whole week: its shifts with their warnings, approved leave, sites and guards."""
    return create_json_response(week_queries.get_schedule(query.week_start))


@blueprint.post("/schedule/publish")
@require_roles(*PLANNER_ROLES)
@blueprint.input(WeekSelection, arg_name="body")
@blueprint.output(BulkResultOut)
@transactional
def publish_week(body: WeekSelection) -> BulkResultOut:
    """Publishes the drafts that start in the week and match the filters."""
    return serialize_bulk_result(bulk_service.publish_week(get_actor().id, body))


@blueprint.post("/schedule/copy")
@require_roles(*PLANNER_ROLES)
@blueprint.input(WeekCopy, arg_name="body")
@blueprint.output(BulkResultOut)
@transactional
def copy_week(body: WeekCopy) -> BulkResultOut:
    """Copies the week's shifts that match the filters, as drafts."""
    return serialize_bulk_result(bulk_service.copy_week(get_actor().id, body))


@blueprint.post("/shifts/series")
@require_roles(*PLANNER_ROLES)
@blueprint.input(SeriesCreate, arg_name="body")
@blueprint.output(BulkResultOut, 201)
@transactional
def create_shift_series(body: SeriesCreate) -> BulkResultOut:
    """Creates a shift, and repeats it on `weekdays` up to and including `until_date`."""
    return serialize_bulk_result(bulk_service.create_series(get_actor().id, body))


@blueprint.post("/shifts/<uuid:shift_id>/series")
@require_roles(*PLANNER_ROLES)
@blueprint.input(Repetition, arg_name="body")
@blueprint.output(BulkResultOut, 201)
@transactional
def repeat_shift(shift_id: UUID, body: Repetition) -> BulkResultOut:
    """Repeats an existing shift on `weekdays` up to and including `until_date`."""
    result = bulk_service.repeat_shift(get_actor().id, get_row(Shift, shift_id), body)
    return serialize_bulk_result(result)


@blueprint.patch("/shifts/<uuid:shift_id>/series")
@require_roles(*PLANNER_ROLES)
@blueprint.input(ShiftUpdate, arg_name="body")
@blueprint.output(BulkResultOut)
@transactional
def update_shift_series(shift_id: UUID, body: ShiftUpdate) -> BulkResultOut:
    """Changes or cancels this shift and the following ones of its series."""
    result = bulk_service.update_series(get_actor().id, get_row(Shift, shift_id), body)
    return serialize_bulk_result(result)
