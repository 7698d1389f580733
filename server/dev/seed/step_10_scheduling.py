"""Three past and two future weeks of a rota that repeats every seven days.

The rota is anchored to the clock, so that the first crew is a few hours into its shift.
"""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from pydantic_core import to_jsonable_python

from dev.seed.company import Sample
from watchpost.core.rows import add_row, add_rows
from watchpost.scheduling.models import Shift, ShiftRevision, ShiftStatus
from watchpost.scheduling.values import get_field_values, read_values

_DAY_OFFSETS = range(-21, 15)
_FIRST_DRAFT_OFFSET = 11
_SHIFT_DURATION = timedelta(hours=8)

# The index of the day's shift, the site, and the guard of each day from today. `-` is open.
_ROTA = [
    (0, "park", "jonas jonas jonas amara amara jonas jonas"),
    (0, "clinic", "priya priya priya priya priya amara amara"),
    (0, "mall", "leo amara - leo leo leo leo"),
    (1, "park", "sam tomas tomas sam sam sam sam"),
    (1, "clinic", "elif elif elif tomas tomas elif elif"),
    (1, "mall", "lukasz lukasz lukasz lukasz lukasz - tomas"),
    (2, "park", "omar omar omar omar nina nina omar"),
    (2, "clinic", "greta nina nina greta greta greta greta"),
]
_NOTES = {
    "park": "Deliveries use Gate B. Collect the master key at the gatehouse.",
    "clinic": "Visitors sign in at the emergency entrance.",
}


def seed(sample: Sample) -> None:
    shifts = [*_build_rota_shifts(sample), *_build_office_shifts(sample)]
    add_rows(shifts)
    jonas_id = sample.users["jonas"].id
    upcoming_shifts = [
        shift
        for shift in shifts
        if shift.guard_id == jonas_id and shift.start_at > sample.current_time
    ]
    _add_unconfirmed_change(sample, upcoming_shifts[1])


def _build_rota_shifts(sample: Sample) -> Iterator[Shift]:
    local_time = sample.current_time.astimezone(sample.company.zone)
    full_hour = local_time.replace(minute=0, second=0, microsecond=0)
    first_start = full_hour - timedelta(hours=2 + full_hour.hour % 2)
    for shift_index, site_key, guard_keys in _ROTA:
        series_id = uuid4()
        for day_offset in _DAY_OFFSETS:
            guard_key = guard_keys.split()[day_offset % 7]
            start_at = first_start + timedelta(days=day_offset) + shift_index * _SHIFT_DURATION
            if guard_key != "-" or day_offset > 0:
                shift = _build_shift(sample, site_key, guard_key, start_at, day_offset)
                shift.series_id = series_id
                yield shift


def _build_office_shifts(sample: Sample) -> Iterator[Shift]:
    """Today's starts within 15 minutes, so that mia@example.com can check in at once."""
    local_time = sample.current_time.astimezone(sample.company.zone)
    first_start = local_time.replace(second=0, microsecond=0) + timedelta(
        minutes=15 - local_time.minute % 15
    )
    for day_offset in _DAY_OFFSETS:
        start_at = first_start + timedelta(days=day_offset)
        if day_offset % 7 not in (3, 4):
            yield _build_shift(sample, "office", "mia", start_at, day_offset)
        elif day_offset > 0:
            open_draft = _build_shift(sample, "office", "-", start_at, day_offset)
            open_draft.status = ShiftStatus.DRAFT
            yield open_draft


def _build_shift(
    sample: Sample, site_key: str, guard_key: str, local_start: datetime, day_offset: int
) -> Shift:
    start_at, end_at = local_start.astimezone(UTC), (local_start + _SHIFT_DURATION).astimezone(UTC)
    if end_at <= sample.current_time:
        status = ShiftStatus.COMPLETED
    elif start_at <= sample.current_time:
        status = ShiftStatus.IN_PROGRESS
    else:
        status = ShiftStatus.PUBLISHED if day_offset < _FIRST_DRAFT_OFFSET else ShiftStatus.DRAFT
    planned_at = min(start_at, sample.current_time) - timedelta(days=7)
    return Shift(
        id=uuid4(),
        site_id=sample.sites[site_key].id,
        route_id=sample.routes[site_key].id,
        guard_id=None if guard_key == "-" else sample.users[guard_key].id,
        start_at=start_at,
        end_at=end_at,
        status=status,
        notes=_NOTES.get(site_key),
        created_at=planned_at,
        updated_at=planned_at,
    )


def _add_unconfirmed_change(sample: Sample, shift: Shift) -> None:
    old_times = {
        "start_at": shift.start_at - timedelta(hours=2),
        "end_at": shift.end_at - timedelta(hours=2),
    }
    changed_at = sample.current_time - timedelta(hours=1)
    add_row(
        ShiftRevision(
            shift_id=shift.id,
            changed_by=sample.users["admin"].id,
            changed_fields=list(old_times),
            created_at=changed_at,
            updated_at=shift.updated_at,
            **get_field_values(read_values(shift)) | old_times,
        )
    )
    shift.previous_values = to_jsonable_python(old_times)
    shift.updated_at = changed_at
