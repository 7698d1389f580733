from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES, Role
from watchpost.core.clock import get_current_time
from watchpost.core.field_items import create_direct_item
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.tours import service
from watchpost.tours.models import TourRun
from watchpost.tours.queries import (
    filter_tour_runs,
    select_visible_tour_runs,
    serialize_tour_detail,
    serialize_tour_runs,
)
from watchpost.tours.schemas import (
    TourEndPayload,
    TourRunCreate,
    TourRunDetail,
    TourRunPage,
    TourRunQuery,
    TourRunUpdate,
    TourStartPayload,
)

blueprint = create_blueprint("tour-runs")


@blueprint.get("/tour-runs")
@require_roles(*STAFF_ROLES)
@blueprint.input(TourRunQuery, location="query", arg_name="query")
@blueprint.output(TourRunPage)
@transactional
def list_tour_runs(query: TourRunQuery) -> Response:
    """Lists tours, newest first. A guard sees their own."""
    statement = filter_tour_runs(select_visible_tour_runs(get_actor()), query)
    page = paginate(statement, query, [TourRun.started_at, TourRun.id], descending=True)
    items = serialize_tour_runs(page.items)
    return create_json_response(TourRunPage(items=items, next_cursor=page.next_cursor))


@blueprint.post("/tour-runs")
@require_roles(Role.GUARD)
@blueprint.input(TourRunCreate, arg_name="body")
@blueprint.output(TourRunDetail, 201)
@transactional
def create_tour_run(body: TourStartPayload) -> TourRunDetail:
    """Starts a tour and ends the caller's active one, like the sync item `tour_start`."""
    return serialize_tour_detail(service.start_tour(create_direct_item(get_actor().id, body)))


@blueprint.get("/tour-runs/<uuid:tour_run_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output(TourRunDetail)
@transactional
def get_tour_run(tour_run_id: UUID) -> TourRunDetail:
    """Returns a tour with the scan or skip of each checkpoint."""
    tour = get_row(TourRun, tour_run_id, select_visible_tour_runs(get_actor()))
    return serialize_tour_detail(tour)


@blueprint.patch("/tour-runs/<uuid:tour_run_id>")
@require_roles(*STAFF_ROLES)
@blueprint.input(TourRunUpdate, arg_name="body")
@blueprint.output(TourRunDetail)
@transactional
def update_tour_run(tour_run_id: UUID, body: TourRunUpdate) -> TourRunDetail:
    """Ends a tour, like the sync item `tour_end`. A planner can end a guard's tour."""
    tour = get_row(TourRun, tour_run_id, select_visible_tour_runs(get_actor()))
    payload = TourEndPayload(tour_run_id=tour.id, occurred_at=get_current_time())
    return serialize_tour_detail(service.end_tour(create_direct_item(tour.guard_id, payload)))
