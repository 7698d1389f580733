"""Who is on duty at each site now, and what has happened there today."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.local_time import get_day_range, get_local_date
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.coverage.figures import Interval, get_scan_percent
from watchpost.coverage.period_queries import (
    IS_SHIFT_PLANNED,
    build_shift_overlap,
    select_overdue_entry_ids,
)
from watchpost.coverage.schemas import CoverageGuard, CoverageState, CoverageTour, SiteCoverage
from watchpost.incidents.models import Incident
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift
from watchpost.sites.models import Route, Site
from watchpost.sites.queries import IS_SITE_ARCHIVED, select_visible_sites
from watchpost.timekeeping.models import TimeEntry
from watchpost.tours.models import CheckpointSkip, TourRun, TourStatus


def select_coverage_sites(actor: Actor) -> Select[Site]:
    return select_visible_sites(actor).where(~IS_SITE_ARCHIVED)


def list_site_coverage(sites: Sequence[Site]) -> list[SiteCoverage]:
    current_time, zone = get_current_time(), get_company().zone
    current_date = get_local_date(current_time, zone)
    today = get_day_range(current_date, current_date, zone)
    site_ids = [site.id for site in sites]
    guards = _get_guards_by_site(site_ids, current_time)
    recent_tours = _get_recent_tours_by_site(site_ids, today, current_time)
    current_tours = {site_id: _pick_current_tours(recent_tours[site_id]) for site_id in site_ids}
    shown_tours = serialize_tours([tour for tours in current_tours.values() for tour in tours])
    shown_tours_by_id = {tour.id: tour for tour in shown_tours}
    total_rows = get_session().execute(_select_totals(site_ids, today, current_time))
    totals = {row.id: row for row in total_rows}

    def serialize_site(site: Site) -> SiteCoverage:
        _site_id, planned_count, incident_count, next_shift_start_at = totals[site.id]
        tours = recent_tours[site.id]
        tours_today = [tour for tour in tours if tour.started_at >= today[0]]
        return SiteCoverage(
            id=site.id,
            client_id=site.client_id,
            name=site.name,
            address=site.address,
            state=_get_state(len(guards[site.id]), planned_count),
            planned_guard_count=planned_count,
            guards=guards[site.id],
            current_tours=[shown_tours_by_id[tour.id] for tour in current_tours[site.id]],
            tour_count=len(tours_today),
            scan_percent=get_scan_percent(tours_today),
            incident_count=incident_count,
            last_scanned_at=max(
                (tour.last_scanned_at for tour in tours if tour.last_scanned_at), default=None
            ),
            next_shift_start_at=next_shift_start_at,
        )

    return [serialize_site(site) for site in sites]


def serialize_tours(tours: Sequence[TourRun]) -> list[CoverageTour]:
    routes = get_rows_by_id(Route, [tour.route_id for tour in tours])
    skips = select(CheckpointSkip).where(
        CheckpointSkip.tour_run_id.in_([tour.id for tour in tours])
    )
    skipped_indexes = defaultdict(list)
    for skip in list_rows(skips.order_by(CheckpointSkip.checkpoint_index)):
        skipped_indexes[skip.tour_run_id].append(skip.checkpoint_index)
    return [
        CoverageTour(
            id=tour.id,
            route_name=routes[tour.route_id].name,
            status=tour.status,
            started_at=tour.started_at,
            ended_at=tour.ended_at,
            next_index=tour.next_index,
            checkpoint_count=tour.checkpoint_count,
            scan_count=tour.scan_count,
            skipped_indexes=skipped_indexes[tour.id],
        )
        for tour in tours
    ]


def _get_state(guard_count: int, planned_count: int) -> CoverageState:
    if guard_count == 0:
        return CoverageState.UNCOVERED if planned_count else CoverageState.NO_SHIFT
    return CoverageState.SHORT if guard_count < planned_count else CoverageState.COVERED


def _get_guards_by_site(
    site_ids: Collection[UUID], current_time: datetime
) -> dict[UUID, list[CoverageGuard]]:
    # Without a site in the statement, the database reads the small index of open entries.
    statement = (
        select(TimeEntry.site_id, User.full_name, TimeEntry.check_in_at)
        .join(User, User.id == TimeEntry.guard_id)
        .where(TimeEntry.check_out_at.is_(None))
        .where(TimeEntry.id.not_in(select_overdue_entry_ids(current_time)))
    )
    guards: dict[UUID, list[CoverageGuard]] = {site_id: [] for site_id in site_ids}
    entries = sorted(get_session().execute(statement), key=lambda entry: entry.check_in_at)
    for site_id, full_name, check_in_at in reversed(entries):
        if site_id in guards:
            guards[site_id].append(CoverageGuard(full_name=full_name, on_duty_since=check_in_at))
    return guards


def _get_recent_tours_by_site(
    site_ids: Collection[UUID], today: Interval, current_time: datetime
) -> dict[UUID, list[TourRun]]:
    """Returns today's tours, and those that have run on since before midnight."""
    earliest_start = min(today[0], current_time - MAX_SHIFT_DURATION)
    statement = select(TourRun).where(
        TourRun.site_id.in_(site_ids),
        TourRun.started_at >= earliest_start,
        TourRun.started_at < today[1],
        (TourRun.started_at >= today[0]) | TourRun.ended_at.is_(None),
    )
    tours = defaultdict(list)
    for tour in list_rows(statement.order_by(TourRun.started_at)):
        tours[tour.site_id].append(tour)
    return tours


def _pick_current_tours(tours: list[TourRun]) -> list[TourRun]:
    return [tour for tour in tours if tour.status == TourStatus.ACTIVE] or tours[-1:]


def _select_totals(
    site_ids: Collection[UUID], today: Interval, current_time: datetime
) -> Select[UUID, int, int, datetime]:
    running_shifts = select(func.count(Shift.id)).where(
        Shift.site_id == Site.id, build_shift_overlap((current_time, current_time))
    )
    incidents = select(func.count(Incident.id)).where(
        Incident.site_id == Site.id,
        Incident.occurred_at >= today[0],
        Incident.occurred_at < today[1],
    )
    upcoming_starts = select(Shift.start_at).where(
        Shift.site_id == Site.id, Shift.start_at > current_time, IS_SHIFT_PLANNED
    )
    return select(
        Site.id,
        running_shifts.scalar_subquery(),
        incidents.scalar_subquery(),
        upcoming_starts.order_by(Shift.start_at).limit(1).scalar_subquery(),
    ).where(Site.id.in_(site_ids))
