"""Reads everything that one report tells, in a fixed number of statements."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.models import Company, User
from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.rows import get_row, get_rows_by_id, list_rows
from watchpost.coverage.figures import Interval
from watchpost.coverage.period_queries import (
    Duty,
    list_duties,
    list_planned_intervals,
    select_tours,
)
from watchpost.incidents.models import Incident, IncidentPhoto
from watchpost.incidents.queries import get_photos_by_incident
from watchpost.sites.models import Checkpoint, Client, Route, RouteRevision, ScanMethod, Site
from watchpost.tours.models import CheckpointSkip, Scan, TourRun


@dataclass(frozen=True)
class StepRecord:
    """A step with neither `scan_method` nor `occurred_at` was never reached."""

    checkpoint_name: str
    occurred_at: datetime | None = None
    scan_method: ScanMethod | None = None
    skip_reason: str | None = None


@dataclass(frozen=True)
class TourRecord:
    run: TourRun
    route_name: str
    guard_name: str
    steps: list[StepRecord]


@dataclass(frozen=True)
class SiteRecords:
    company: Company
    client: Client
    site: Site
    period: Interval
    planned_intervals: list[Interval]
    duties: list[Duty]
    tours: list[TourRecord]
    incidents: list[Incident]
    photos_by_incident: dict[UUID, list[IncidentPhoto]]

    @property
    def tour_runs(self) -> list[TourRun]:
        return [tour.run for tour in self.tours]


def load_site_records(site: Site, period: Interval) -> SiteRecords:
    incidents = list_rows(
        select(Incident)
        .where(Incident.site_id == site.id)
        .where(Incident.occurred_at >= period[0], Incident.occurred_at < period[1])
        .order_by(Incident.occurred_at, Incident.number)
    )
    return SiteRecords(
        company=get_company(),
        client=get_row(Client, site.client_id),
        site=site,
        period=period,
        planned_intervals=list_planned_intervals(site.id, period),
        duties=list_duties(site.id, period, get_current_time()),
        tours=_list_tours(site.id, period),
        incidents=incidents,
        photos_by_incident=get_photos_by_incident([incident.id for incident in incidents]),
    )


def _list_tours(site_id: UUID, period: Interval) -> list[TourRecord]:
    runs = list_rows(select_tours(site_id, period))
    routes = get_rows_by_id(Route, [run.route_id for run in runs])
    guards = get_rows_by_id(User, [run.guard_id for run in runs])
    revisions = get_rows_by_id(RouteRevision, [run.route_revision_id for run in runs])
    checkpoint_ids = [row_id for row in revisions.values() for row_id in row.checkpoint_ids]
    checkpoints = get_rows_by_id(Checkpoint, checkpoint_ids)
    passed_steps = _get_passed_steps([run.id for run in runs], checkpoints)

    def list_steps(run: TourRun) -> list[StepRecord]:
        return [
            passed_steps.get((run.id, index)) or StepRecord(checkpoints[checkpoint_id].name)
            for index, checkpoint_id in enumerate(revisions[run.route_revision_id].checkpoint_ids)
        ]

    return [
        TourRecord(run, routes[run.route_id].name, guards[run.guard_id].full_name, list_steps(run))
        for run in runs
    ]


def _get_passed_steps(
    tour_run_ids: list[UUID], checkpoints: dict[UUID, Checkpoint]
) -> dict[tuple[UUID, int], StepRecord]:
    """The key is `(tour_run_id, checkpoint_index)`."""
    steps = {}
    for skip in list_rows(
        select(CheckpointSkip).where(CheckpointSkip.tour_run_id.in_(tour_run_ids))
    ):
        steps[skip.tour_run_id, skip.checkpoint_index] = StepRecord(
            checkpoints[skip.checkpoint_id].name, skip.skipped_at, skip_reason=skip.reason
        )
    # A month has tens of thousands of scans, which would be slow as ORM objects.
    scans = select(
        Scan.tour_run_id, Scan.checkpoint_index, Scan.checkpoint_id, Scan.scanned_at, Scan.method
    ).where(Scan.tour_run_id.in_(tour_run_ids))
    for tour_run_id, index, checkpoint_id, scanned_at, method in get_session().execute(scans):
        steps[tour_run_id, index] = StepRecord(checkpoints[checkpoint_id].name, scanned_at, method)
    return steps
