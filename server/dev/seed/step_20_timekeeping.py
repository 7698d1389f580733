"""A time entry for each started shift, with breaks, and a few that need review."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.company import Sample
from watchpost.core.rows import add_rows, get_row, list_rows
from watchpost.scheduling.models import STARTED_STATUSES, Shift, ShiftStatus
from watchpost.sites.models import Site
from watchpost.timekeeping.flags import add_flags
from watchpost.timekeeping.models import Break, TimeEntry, TimeEntryFlag

_BREAK_DURATION = timedelta(minutes=30)


def seed(sample: Sample) -> None:
    started_shifts = select(Shift).where(Shift.status.in_(STARTED_STATUSES))
    sites = {site.id: site for site in sample.sites.values()}
    entries = [
        _build_entry(sample, shift, sites[shift.site_id])
        for shift in list_rows(started_shifts.order_by(Shift.start_at, Shift.site_id))
    ]
    closed_entries = [entry for entry in entries if entry.check_out_at]
    _move_far_from_site(closed_entries[-4])
    _remove_position(closed_entries[-11])
    add_rows(entries)
    add_rows(_build_break(sample, entry) for entry in closed_entries)


def _build_entry(sample: Sample, shift: Shift, site: Site) -> TimeEntry:
    random = sample.random
    check_in_at = shift.start_at + timedelta(minutes=random.randint(-10, 3))
    entry = TimeEntry(
        id=uuid4(),
        shift_id=shift.id,
        site_id=shift.site_id,
        guard_id=shift.guard_id,
        planned_start_at=shift.start_at,
        planned_end_at=shift.end_at,
        check_in_at=check_in_at,
        check_in_received_at=check_in_at,
        check_in_lat=site.lat + random.uniform(-0.0003, 0.0003),
        check_in_lng=site.lng + random.uniform(-0.0003, 0.0003),
        check_in_accuracy_m=random.randint(5, 20),
        flags=[],
        created_at=check_in_at,
    )
    if shift.status == ShiftStatus.COMPLETED:
        check_out_at = shift.end_at + timedelta(minutes=random.randint(0, 8))
        entry.check_out_at = entry.check_out_received_at = min(check_out_at, sample.current_time)
        entry.check_out_lat, entry.check_out_lng = site.lat, site.lng
    return entry


def _move_far_from_site(entry: TimeEntry) -> None:
    entry.check_in_lat = get_row(Site, entry.site_id).lat + 0.006
    add_flags(entry, [TimeEntryFlag.FAR])


def _remove_position(entry: TimeEntry) -> None:
    entry.check_in_lat = entry.check_in_lng = entry.check_in_accuracy_m = None
    add_flags(entry, [TimeEntryFlag.NO_GPS_FIX])


def _build_break(sample: Sample, entry: TimeEntry) -> Break:
    start_at = entry.planned_start_at + timedelta(minutes=sample.random.randint(210, 270))
    return Break(time_entry_id=entry.id, start_at=start_at, end_at=start_at + _BREAK_DURATION)
