"""Starts and ends tours, and keeps their deadlines."""

from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, select

from watchpost.accounts.models import User
from watchpost.alerts import service as alerts_service
from watchpost.alerts.models import SkipCause
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import add_row, get_row, lock_row, require_row
from watchpost.scheduling.queries import get_field_shift
from watchpost.sites.models import Route, RouteRevision
from watchpost.sites.queries import list_site_viewer_ids
from watchpost.timekeeping.plan_queries import list_shift_plans
from watchpost.tours.models import TourRun, TourStatus
from watchpost.tours.queries import lock_active_tour
from watchpost.tours.schemas import TourEndPayload, TourStartPayload

# The rest of a backlog arrives within this time, so the deadline job waits for it.
BACKLOG_GRACE_PERIOD = timedelta(seconds=10)

_LOCK_OWN_TOUR = (
    select(TourRun, RouteRevision)
    .join(RouteRevision, RouteRevision.id == TourRun.route_revision_id)
    .where(TourRun.id == bindparam("tour_run_id"), TourRun.guard_id == bindparam("guard_id"))
    .with_for_update(key_share=True, of=TourRun)
    .execution_options(populate_existing=True)
)


def start_tour(item: FieldItem[TourStartPayload]) -> TourRun:
    lock_row(User, item.user_id)
    started_at = item.payload.occurred_at
    server_time = item.convert_to_server_time(started_at)
    route, revision = _resolve_route(item)
    tour = TourRun(
        id=item.id,
        shift_id=item.payload.shift_id,
        site_id=route.site_id,
        guard_id=item.user_id,
        route_id=route.id,
        route_revision_id=revision.id,
        started_at=started_at,
        checkpoint_count=len(revision.checkpoint_ids),
    )
    active_tour = lock_active_tour(item.user_id)
    if active_tour and server_time < min(active_tour.started_at, active_tour.created_at):
        # The backlog of a guard's earlier phone must not end the tour that they are walking now.
        close_tour(tour, active_tour.started_at)
    else:
        if active_tour:
            _end_early(active_tour, started_at)
        set_deadline(tour, server_time + timedelta(minutes=revision.max_gap_min))
    add_row(tour)
    alerts_service.record_tour_start(tour, server_time)
    emit_tour_changed(tour)
    return tour


def end_tour(item: FieldItem[TourEndPayload]) -> TourRun:
    """Ending a tour that has already ended changes nothing."""
    tour, _revision = lock_own_tour(item.user_id, item.payload.tour_run_id)
    if tour.status == TourStatus.ACTIVE:
        _end_early(tour, item.payload.occurred_at)
    return tour


def end_shift_tour(guard_id: UUID, shift_id: UUID, ended_at: datetime) -> None:
    """Ends the guard's active tour, unless it belongs to another shift."""
    tour = lock_active_tour(guard_id)
    if tour and tour.shift_id == shift_id:
        _end_early(tour, ended_at)


def lock_own_tour(guard_id: UUID, tour_run_id: UUID) -> tuple[TourRun, RouteRevision]:
    parameters = {"guard_id": guard_id, "tour_run_id": tour_run_id}
    row = get_session().execute(_LOCK_OWN_TOUR, parameters).first()
    tour, revision = require_row(row, TourRun, tour_run_id)
    return tour, revision


def set_deadline(tour: TourRun, deadline_at: datetime) -> None:
    tour.deadline_at = deadline_at
    tour.deadline_check_at = max(deadline_at, get_current_time() + BACKLOG_GRACE_PERIOD)


def close_tour(tour: TourRun, ended_at: datetime) -> None:
    is_complete = tour.scan_count == tour.checkpoint_count
    tour.status = TourStatus.COMPLETED if is_complete else TourStatus.INCOMPLETE
    tour.ended_at = max(ended_at, tour.started_at)
    tour.deadline_at = tour.deadline_check_at = None


def emit_tour_changed(tour: TourRun) -> None:
    emit_after_commit("tour:changed", {}, [tour.guard_id, *list_site_viewer_ids(tour.site_id)])


def _end_early(tour: TourRun, ended_at: datetime) -> None:
    close_tour(tour, ended_at)
    checkpoint_ids = get_row(RouteRevision, tour.route_revision_id).checkpoint_ids
    alerts_service.raise_skipped_checkpoint(
        tour,
        tour.next_index,
        checkpoint_ids[tour.next_index],
        cause=SkipCause.TOUR_ENDED,
        occurred_at=min(ended_at, get_current_time()),
    )
    emit_tour_changed(tour)


def _resolve_route(item: FieldItem[TourStartPayload]) -> tuple[Route, RouteRevision]:
    payload = item.payload
    shift = get_field_shift(item.user_id, payload.shift_id)
    revision_id = payload.route_revision_id
    route_id = get_row(RouteRevision, revision_id).route_id if revision_id else payload.route_id
    route_id = route_id or shift.route_id
    if route_id is None:
        raise RuleError(
            "no_route",
            _("This shift has no route."),
            f"shift_id={shift.id} has no route_id, and the payload names no route",
        )
    # The shift may have moved to another site while the phone was offline.
    site_ids = {plan.site_id for plan in list_shift_plans(item.user_id, shift)}
    route = get_row(Route, route_id, select(Route).where(Route.site_id.in_(site_ids)))
    revision = get_row(RouteRevision, revision_id or route.revision_id)
    if not revision.checkpoint_ids:
        raise RuleError(
            "route_empty",
            _("This route has no active checkpoint."),
            f"route_revision_id={revision.id} has no checkpoint_ids",
        )
    return route, revision
