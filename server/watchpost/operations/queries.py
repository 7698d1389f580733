"""Live ops. Each query selects columns, because 200 guards would be slow as ORM objects."""

from collections import defaultdict
from datetime import datetime
from operator import attrgetter
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, select

from watchpost.accounts.models import PLANNER_ROLES, User
from watchpost.accounts.queries import select_user_ids_with_access
from watchpost.alerts.models import Alert, AlertStatus, AlertType
from watchpost.alerts.queries import IS_OPEN_ALARM, IS_UNCLOSED, count_open_alerts, serialize_alerts
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.rows import find_row, get_rows_by_id, list_rows
from watchpost.operations.models import LivePosition
from watchpost.operations.schemas import (
    GuardPosition,
    LiveGuard,
    LiveOps,
    LiveScan,
    LiveTour,
    UnattendedShift,
)
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from watchpost.sites.models import Checkpoint, Route, RouteRevision, Site
from watchpost.timekeeping.models import Break, TimeEntry
from watchpost.tours.models import CheckpointSkip, Scan, TourRun, TourStatus

Schema = TypeVar("Schema", bound=BaseModel)

_MAX_SCAN_COUNT = 10
_MAX_ALERT_COUNT = 25
_IS_ENTRY_OPEN = TimeEntry.check_out_at.is_(None)

_ON_DUTY_GUARD_IDS = select(TimeEntry.guard_id).where(_IS_ENTRY_OPEN)
_OWN_OPEN_ALARMS = select(Alert.id).where(Alert.guard_id == LivePosition.guard_id, IS_OPEN_ALARM)
IS_POSITION_SHARED = LivePosition.guard_id.in_(_ON_DUTY_GUARD_IDS) | _OWN_OPEN_ALARMS.exists()


def get_live_ops() -> LiveOps:
    current_time = get_current_time()
    return LiveOps(
        guards=_list_guards(),
        positions=_list_positions(),
        tours=_list_tours(),
        scans=_list_scans(),
        unattended_shifts=_list_unattended_shifts(current_time),
        alerts=serialize_alerts(_list_alerts()),
        open_alert_count=count_open_alerts(),
        is_supervisor_connected=_is_supervisor_connected(current_time),
    )


def _list_as(schema: type[Schema], statement: Select[*tuple[Any, ...]]) -> list[Schema]:
    result = get_session().execute(statement)
    names = tuple(result.keys())
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


def _list_guards() -> list[LiveGuard]:
    breaks = select(Break.id).where(Break.time_entry_id == TimeEntry.id, Break.end_at.is_(None))
    statement = (
        select(
            *(User.id, User.full_name, User.phone, TimeEntry.check_in_at),
            Site.name.label("site_name"),
            Site.lat.label("site_lat"),
            Site.lng.label("site_lng"),
            Shift.end_at.label("shift_end_at"),
            breaks.exists().label("is_on_break"),
        )
        .select_from(TimeEntry)
        .join(User, User.id == TimeEntry.guard_id)
        .join(Site, Site.id == TimeEntry.site_id)
        .join(Shift, Shift.id == TimeEntry.shift_id)
        .where(_IS_ENTRY_OPEN)
    )
    # With ORDER BY, SQLite would walk each site's whole history to avoid a sort.
    return sorted(_list_as(LiveGuard, statement), key=attrgetter("site_name", "full_name"))


def _list_positions() -> list[GuardPosition]:
    columns = [getattr(LivePosition, name) for name in GuardPosition.model_fields]
    return _list_as(GuardPosition, select(*columns).where(IS_POSITION_SHARED))


def _list_tours() -> list[LiveTour]:
    statement = (
        select(
            *(TourRun.id, TourRun.guard_id, TourRun.started_at, TourRun.deadline_at),
            *(TourRun.next_index, TourRun.checkpoint_count, TourRun.route_revision_id),
            User.full_name.label("guard_name"),
            Site.name.label("site_name"),
            Route.name.label("route_name"),
        )
        .join(User, User.id == TourRun.guard_id)
        .join(Site, Site.id == TourRun.site_id)
        .join(Route, Route.id == TourRun.route_id)
        .where(TourRun.status == TourStatus.ACTIVE)
        .order_by(TourRun.deadline_at)
    )
    tours = _list_as(LiveTour, statement)
    revisions = get_rows_by_id(RouteRevision, [tour.route_revision_id for tour in tours])
    next_checkpoint_ids = {
        tour.id: revisions[tour.route_revision_id].checkpoint_ids[tour.next_index] for tour in tours
    }
    checkpoint_names = _get_checkpoint_names(set(next_checkpoint_ids.values()))
    skipped_indexes = _get_skipped_indexes_by_tour([tour.id for tour in tours])
    for tour in tours:
        tour.next_checkpoint_name = checkpoint_names[next_checkpoint_ids[tour.id]]
        tour.skipped_indexes = skipped_indexes[tour.id]
    return tours


def _get_checkpoint_names(checkpoint_ids: set[UUID]) -> dict[UUID, str]:
    statement = select(Checkpoint.id, Checkpoint.name).where(Checkpoint.id.in_(checkpoint_ids))
    return {row.id: row.name for row in get_session().execute(statement)}


def _get_skipped_indexes_by_tour(tour_ids: list[UUID]) -> dict[UUID, list[int]]:
    statement = select(CheckpointSkip.tour_run_id, CheckpointSkip.checkpoint_index).where(
        CheckpointSkip.tour_run_id.in_(tour_ids)
    )
    skipped_indexes = defaultdict(list)
    for tour_id, checkpoint_index in get_session().execute(statement):
        skipped_indexes[tour_id].append(checkpoint_index)
    return skipped_indexes


def _list_scans() -> list[LiveScan]:
    statement = (
        select(
            *(Scan.id, Scan.tour_run_id, Scan.checkpoint_id),
            *(Scan.method, Scan.scanned_at, Scan.flags, Checkpoint.lat, Checkpoint.lng),
            Checkpoint.name.label("checkpoint_name"),
            User.full_name.label("guard_name"),
            Site.name.label("site_name"),
        )
        .join(Checkpoint, Checkpoint.id == Scan.checkpoint_id)
        .join(TourRun, TourRun.id == Scan.tour_run_id)
        .join(User, User.id == TourRun.guard_id)
        .join(Site, Site.id == TourRun.site_id)
        # A scan from a phone with a wrong date would otherwise stay first for years.
        .where(Scan.scanned_at <= get_current_time() + MAX_SHIFT_DURATION)
        .order_by(Scan.scanned_at.desc())
        .limit(_MAX_SCAN_COUNT)
    )
    return _list_as(LiveScan, statement)


def _list_unattended_shifts(current_time: datetime) -> list[UnattendedShift]:
    statement = (
        select(
            *(Shift.id, Shift.start_at, Shift.end_at),
            Site.name.label("site_name"),
            User.full_name.label("guard_name"),
            User.phone.label("guard_phone"),
        )
        .join(Site, Site.id == Shift.site_id)
        .outerjoin(User, User.id == Shift.guard_id)
        .where(
            Shift.status == ShiftStatus.PUBLISHED,
            Shift.start_at.between(current_time - MAX_SHIFT_DURATION, current_time),
            Shift.end_at > current_time,
        )
        .order_by(Shift.start_at)
    )
    return _list_as(UnattendedShift, statement)


def _list_alerts() -> list[Alert]:
    is_urgent = Alert.type.in_([AlertType.ALARM, AlertType.WELFARE_CHECK])
    urgent_alerts = list_rows(select(Alert).where(IS_UNCLOSED, is_urgent))
    other_alerts = select(Alert).where(Alert.status == AlertStatus.OPEN, ~is_urgent)
    return [
        *sorted(urgent_alerts, key=attrgetter("created_at"), reverse=True),
        *list_rows(other_alerts.order_by(Alert.created_at.desc()).limit(_MAX_ALERT_COUNT)),
    ]


def _is_supervisor_connected(current_time: datetime) -> bool:
    statement = select_user_ids_with_access().where(
        User.role.in_(PLANNER_ROLES), User.on_duty, User.connected_until > current_time
    )
    return find_row(statement) is not None
