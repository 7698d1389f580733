from collections.abc import Collection, Sequence
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, select

from watchpost.accounts.queries import get_company
from watchpost.alerts.queries import get_guard_alert_state
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.local_time import get_day_start, get_local_date
from watchpost.core.rows import get_row, get_rows_by_id, list_rows
from watchpost.instructions.queries import list_site_briefings
from watchpost.offline.schemas import (
    OfflineCheckpoint,
    OfflineRoute,
    OfflineSite,
    OfflineSnapshot,
    Relief,
)
from watchpost.scheduling.models import STARTED_STATUSES, Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range, serialize_guard_shifts
from watchpost.sites.models import Checkpoint, Route, RouteRevision, Site
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.queries import find_open_entry, serialize_time_entries
from watchpost.tours.models import TourStatus
from watchpost.tours.queries import find_latest_tour, serialize_tour_detail

SNAPSHOT_DAY_COUNT = 14
RECENT_SHIFT_AGE = timedelta(hours=24)
RELIEF_START_TOLERANCE = timedelta(minutes=30)

_PUBLISHED_STATUSES = (ShiftStatus.PUBLISHED, *STARTED_STATUSES)
_SELECT_CLOSED_ENTRIES = (
    select(TimeEntry)
    .where(TimeEntry.shift_id.in_(bindparam("shift_ids")))
    .where(TimeEntry.check_out_at.is_not(None))
    .order_by(TimeEntry.check_in_at)
)
_SELECT_ROUTES = (
    select(Route, RouteRevision.checkpoint_ids)
    .join(RouteRevision, RouteRevision.id == Route.revision_id)
    .where(Route.site_id.in_(bindparam("site_ids")), ~Route.archived)
    .order_by(Route.name)
)
_SELECT_CHECKPOINTS = select(Checkpoint).where(Checkpoint.site_id.in_(bindparam("site_ids")))


def build_snapshot(guard_id: UUID) -> OfflineSnapshot:
    current_time, zone = get_current_time(), get_company().zone
    last_date = get_local_date(current_time, zone) + timedelta(days=SNAPSHOT_DAY_COUNT)
    range_end = get_day_start(last_date + timedelta(days=1), zone)
    shifts = list_rows(
        select_shifts_in_range(current_time - RECENT_SHIFT_AGE, range_end)
        .where(Shift.guard_id == guard_id, Shift.status.in_(_PUBLISHED_STATUSES))
        .order_by(Shift.start_at)
    )
    entries = _list_entries(guard_id, shifts)
    shifts = _list_overdue_shifts(entries, shifts) + shifts
    tour = find_latest_tour(guard_id)

    site_ids = {shift.site_id for shift in shifts} | {entry.site_id for entry in entries}
    if tour and tour.status == TourStatus.ACTIVE:
        site_ids.add(tour.site_id)
    sites = get_rows_by_id(Site, site_ids).values()
    return OfflineSnapshot(
        range_end=range_end,
        shifts=serialize_guard_shifts(shifts),
        sites=[OfflineSite.model_validate(site) for site in sites],
        routes=_list_routes(site_ids),
        checkpoints=_list_checkpoints(site_ids),
        time_entries=serialize_time_entries(entries),
        tour_run=serialize_tour_detail(tour) if tour else None,
        reliefs=_list_reliefs(guard_id, shifts),
        site_briefings=list_site_briefings(guard_id, site_ids),
        alerts=get_guard_alert_state(guard_id),
    )


def _list_entries(guard_id: UUID, shifts: Sequence[Shift]) -> list[TimeEntry]:
    shift_ids = [shift.id for shift in shifts]
    # With `guard_id` in the statement, SQLite would read the guard's whole history.
    closed_entries = [
        entry
        for entry in list_rows(_SELECT_CLOSED_ENTRIES, shift_ids=shift_ids)
        if entry.guard_id == guard_id
    ]
    open_entry = find_open_entry(guard_id)
    return [*closed_entries, open_entry] if open_entry else closed_entries


def _list_overdue_shifts(entries: Sequence[TimeEntry], shifts: Sequence[Shift]) -> list[Shift]:
    """Returns the shift of an entry that has been open for longer than the snapshot reaches."""
    listed_ids = {shift.id for shift in shifts}
    return [
        shift
        for entry in entries
        if entry.shift_id not in listed_ids
        and (shift := get_row(Shift, entry.shift_id)).guard_id == entry.guard_id
        and shift.status == ShiftStatus.IN_PROGRESS
    ]


def _list_routes(site_ids: Collection[UUID]) -> list[OfflineRoute]:
    return [
        OfflineRoute.model_validate(route).model_copy(update={"checkpoint_ids": active_ids})
        for route, active_ids in get_session().execute(_SELECT_ROUTES, {"site_ids": list(site_ids)})
        if active_ids
    ]


def _list_checkpoints(site_ids: Collection[UUID]) -> list[OfflineCheckpoint]:
    """Includes inactive checkpoints, which the revision of a running tour can still hold."""
    return [
        OfflineCheckpoint(
            id=checkpoint.id,
            site_id=checkpoint.site_id,
            name=checkpoint.name,
            lat=checkpoint.lat,
            lng=checkpoint.lng,
            instruction=checkpoint.instruction,
            nfc_digest=_compute_digest(checkpoint.nfc_uid) if checkpoint.nfc_uid else None,
            qr_digest=_compute_digest(checkpoint.qr_code),
        )
        for checkpoint in list_rows(_SELECT_CHECKPOINTS, site_ids=list(site_ids))
    ]


def _compute_digest(tag_value: str) -> str:
    return sha256(tag_value.encode()).hexdigest()


def _list_reliefs(guard_id: UUID, shifts: Sequence[Shift]) -> list[Relief]:
    if not shifts:
        return []
    statement = select(Shift.site_id, Shift.start_at, Shift.status).where(
        Shift.site_id.in_({shift.site_id for shift in shifts}),
        Shift.start_at.between(
            shifts[0].end_at - RELIEF_START_TOLERANCE, shifts[-1].end_at + RELIEF_START_TOLERANCE
        ),
        Shift.guard_id.is_distinct_from(guard_id),
        Shift.status.in_(_PUBLISHED_STATUSES),
    )
    other_shifts = get_session().execute(statement).all()
    reliefs = []
    for shift in shifts:
        statuses = [
            status
            for site_id, start_at, status in other_shifts
            if site_id == shift.site_id and abs(start_at - shift.end_at) <= RELIEF_START_TOLERANCE
        ]
        if statuses:
            has_checked_in = any(status in STARTED_STATUSES for status in statuses)
            reliefs.append(Relief(shift_id=shift.id, has_checked_in=has_checked_in))
    return reliefs
