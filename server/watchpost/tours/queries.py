from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.core.rows import find_unique_row, get_row, get_rows_by_id, list_rows
from watchpost.sites.models import Checkpoint, Route, RouteRevision, Site
from watchpost.tours.models import CheckpointSkip, Scan, TourRun, TourStatus
from watchpost.tours.schemas import (
    CheckpointSkipOut,
    ScanOut,
    ScanQuery,
    StepState,
    TourRunDetail,
    TourRunFields,
    TourRunOut,
    TourRunQuery,
    TourStep,
)

_SELECT_ACTIVE_TOUR = select(TourRun).where(
    TourRun.guard_id == bindparam("guard_id"), TourRun.status == TourStatus.ACTIVE
)
_LOCK_ACTIVE_TOUR = _SELECT_ACTIVE_TOUR.with_for_update(key_share=True)
_SELECT_LAST_TOUR = (
    select(TourRun)
    .where(TourRun.guard_id == bindparam("guard_id"))
    .order_by(TourRun.started_at.desc())
    .limit(1)
)
_SELECT_SCANS = select(Scan).filter_by(tour_run_id=bindparam("tour_run_id"))
_SELECT_SKIPS = select(CheckpointSkip).filter_by(tour_run_id=bindparam("tour_run_id"))


def select_visible_tour_runs(actor: Actor) -> Select[TourRun]:
    statement = select(TourRun)
    return statement if actor.is_planner else statement.where(TourRun.guard_id == actor.id)


def select_visible_scans(actor: Actor) -> Select[Scan]:
    if actor.is_planner:
        return select(Scan)
    own_tour_ids = select(TourRun.id).where(TourRun.guard_id == actor.id)
    return select(Scan).where(Scan.tour_run_id.in_(own_tour_ids))


def filter_tour_runs(statement: Select[TourRun], query: TourRunQuery) -> Select[TourRun]:
    filters = query.get_filters("site_id", "shift_id", "route_id", "guard_id", "status")
    if query.range_start:
        statement = statement.where(TourRun.started_at >= query.range_start)
    if query.range_end:
        statement = statement.where(TourRun.started_at < query.range_end)
    return statement.filter_by(**filters)


def filter_scans(statement: Select[Scan], query: ScanQuery) -> Select[Scan]:
    if query.range_start:
        statement = statement.where(Scan.scanned_at >= query.range_start)
    if query.range_end:
        statement = statement.where(Scan.scanned_at < query.range_end)
    return statement.filter_by(**query.get_filters("tour_run_id", "checkpoint_id"))


def lock_active_tour(guard_id: UUID) -> TourRun | None:
    return find_unique_row(_LOCK_ACTIVE_TOUR, guard_id=guard_id)


def find_latest_tour(guard_id: UUID) -> TourRun | None:
    """Returns the guard's active tour, or else the one that started last."""
    active_tour = find_unique_row(_SELECT_ACTIVE_TOUR, guard_id=guard_id)
    return active_tour or find_unique_row(_SELECT_LAST_TOUR, guard_id=guard_id)


def get_last_scan(tour_run_id: UUID) -> Scan:
    statement = select(Scan).where(Scan.tour_run_id == tour_run_id)
    return list_rows(statement.order_by(Scan.checkpoint_index.desc()).limit(1))[0]


def serialize_tour_runs(tours: Sequence[TourRun]) -> list[TourRunOut]:
    sites = get_rows_by_id(Site, [tour.site_id for tour in tours])
    routes = get_rows_by_id(Route, [tour.route_id for tour in tours])
    guards = get_rows_by_id(User, [tour.guard_id for tour in tours])
    return [
        TourRunOut(
            **dict(TourRunFields.model_validate(tour)),
            site_name=sites[tour.site_id].name,
            route_name=routes[tour.route_id].name,
            guard_name=guards[tour.guard_id].full_name,
        )
        for tour in tours
    ]


def serialize_tour_detail(tour: TourRun) -> TourRunDetail:
    revision = get_row(RouteRevision, tour.route_revision_id)
    [summary] = serialize_tour_runs([tour])
    return TourRunDetail(
        **dict(summary), max_gap_min=revision.max_gap_min, steps=_list_steps(tour, revision)
    )


def _list_steps(tour: TourRun, revision: RouteRevision) -> list[TourStep]:
    checkpoints = get_rows_by_id(Checkpoint, revision.checkpoint_ids)
    scans = {
        scan.checkpoint_index: ScanOut.model_validate(scan)
        for scan in list_rows(_SELECT_SCANS, tour_run_id=tour.id)
    }
    skips = {
        skip.checkpoint_index: CheckpointSkipOut.model_validate(skip)
        for skip in list_rows(_SELECT_SKIPS, tour_run_id=tour.id)
    }
    states = dict.fromkeys(skips, StepState.SKIPPED) | dict.fromkeys(scans, StepState.DONE)
    return [
        TourStep(
            checkpoint_index=index,
            checkpoint_id=checkpoint_id,
            checkpoint_name=checkpoints[checkpoint_id].name,
            state=states.get(index, StepState.PENDING),
            scan=scans.get(index),
            skip=skips.get(index),
        )
        for index, checkpoint_id in enumerate(revision.checkpoint_ids)
    ]
