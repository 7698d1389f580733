"""Actions on a week or a series. Each saves what it can, and lists the rest with the reason."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import Select, select

from watchpost.accounts.queries import get_company
from watchpost.core.errors import RuleError
from watchpost.core.local_time import get_day_range, get_local_date, resolve_local_time
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.scheduling.locks import lock_guards, lock_shifts
from watchpost.scheduling.models import UNSTARTED_STATUSES, Shift, ShiftStatus
from watchpost.scheduling.queries import filter_shifts
from watchpost.scheduling.review import review_changes
from watchpost.scheduling.schemas import (
    Repetition,
    SeriesCreate,
    ShiftUpdate,
    WeekCopy,
    WeekSelection,
)
from watchpost.scheduling.service import build_change, check_not_stale, create_shifts, save_changes
from watchpost.scheduling.values import BulkResult, ShiftChange, ShiftValues, read_values
from watchpost.sites.models import Route

_MAX_SERIES_DAYS = 366


def publish_week(actor_id: UUID, selection: WeekSelection) -> BulkResult:
    statement = filter_shifts(_select_week(selection.week_start), selection)
    drafts = list_rows(statement.where(Shift.status == ShiftStatus.DRAFT))
    lock_shifts(drafts)
    changes = [
        build_change(shift, {"status": ShiftStatus.PUBLISHED})
        for shift in drafts
        if shift.status == ShiftStatus.DRAFT
    ]
    return save_changes(actor_id, changes, drafts, is_atomic=False)


def copy_week(actor_id: UUID, body: WeekCopy) -> BulkResult:
    """Creates drafts. A shift that the target week already has is not copied again."""
    sources = list_rows(filter_shifts(_select_week(body.week_start), body))
    lock_guards(shift.guard_id for shift in sources)
    day_count, zone = (body.target_week_start - body.week_start).days, get_company().zone
    copies = [
        replace(_move_values(values, day_count, zone), status=ShiftStatus.DRAFT)
        for values in _read_templates(sources)
    ]
    existing_shifts = list_rows(_select_week(body.target_week_start))
    return create_shifts(actor_id, _exclude_existing(copies, existing_shifts), is_atomic=False)


def create_series(actor_id: UUID, body: SeriesCreate) -> BulkResult:
    first_values = read_values(body)
    lock_guards([first_values.guard_id])
    _check_first_change(ShiftChange(uuid4(), None, first_values))
    new_shifts = [first_values, *_list_repetitions(first_values, body)]
    result = create_shifts(actor_id, new_shifts, is_atomic=False)
    _link_series(result.shifts, uuid4())
    return result


def repeat_shift(actor_id: UUID, shift: Shift, repetition: Repetition) -> BulkResult:
    lock_shifts([shift])
    status = ShiftStatus.DRAFT if shift.status == ShiftStatus.DRAFT else ShiftStatus.PUBLISHED
    [template] = _read_templates([shift])
    repetitions = _list_repetitions(replace(template, status=status), repetition)
    new_shifts = _exclude_existing(repetitions, _list_following_shifts(shift))
    result = create_shifts(actor_id, new_shifts, is_atomic=False)
    _link_series([shift, *result.shifts], shift.series_id or uuid4())
    return result


def update_series(actor_id: UUID, shift: Shift, body: ShiftUpdate) -> BulkResult:
    """Applies what changes in `shift` to the later shifts of its series that have not started."""
    fields, following_shifts = (
        body.get_changes("expected_updated_at"),
        _list_following_shifts(shift),
    )
    lock_shifts([shift, *following_shifts], [fields.get("guard_id")])
    check_not_stale(shift, body.expected_updated_at)
    first_change = build_change(shift, fields)
    changed_fields = {
        name: value for name, value in fields.items() if value != getattr(shift, name)
    }

    zone = get_company().zone
    changes = [first_change]
    for following in following_shifts:
        if following.status in UNSTARTED_STATUSES:
            offset = get_local_date(following.start_at, zone) - get_local_date(shift.start_at, zone)
            changes.append(build_change(following, _move_fields(changed_fields, offset.days, zone)))
    _check_first_change(*changes)
    return save_changes(actor_id, changes, [shift, *following_shifts], is_atomic=False)


def _check_first_change(*changes: ShiftChange) -> None:
    """The shift in the planner's form must be valid, as it must without a series."""
    for refusal in review_changes(changes).refusals:
        if refusal.change is changes[0]:
            raise refusal.error


def _select_week(week_start: date) -> Select[Shift]:
    """Selects the shifts that start in the week and are not cancelled."""
    start_at, end_at = get_day_range(week_start, week_start + timedelta(days=6), get_company().zone)
    return (
        select(Shift)
        .where(Shift.start_at >= start_at, Shift.start_at < end_at)
        .where(Shift.status != ShiftStatus.CANCELLED)
        .order_by(Shift.start_at, Shift.id)
    )


def _list_following_shifts(shift: Shift) -> list[Shift]:
    if shift.series_id is None:
        return []
    return list_rows(
        select(Shift)
        .where(Shift.series_id == shift.series_id, Shift.start_at > shift.start_at)
        .where(Shift.status != ShiftStatus.CANCELLED)
        .order_by(Shift.start_at)
    )


def _link_series(shifts: Sequence[Shift], series_id: UUID) -> None:
    for shift in shifts:
        shift.series_id = series_id


def _read_templates(shifts: Sequence[Shift]) -> list[ShiftValues]:
    """Returns the values to copy, without the routes that have since been archived."""
    routes = get_rows_by_id(Route, (shift.route_id for shift in shifts))
    return [
        replace(read_values(shift), route_id=None)
        if shift.route_id and routes[shift.route_id].archived
        else read_values(shift)
        for shift in shifts
    ]


def _exclude_existing(
    copies: Sequence[ShiftValues], existing_shifts: Sequence[Shift]
) -> list[ShiftValues]:
    """An open shift also matches, since an earlier copy can have lost its guard to a conflict."""
    unmatched_counts = Counter(
        (shift.site_id, shift.start_at, shift.end_at, shift.guard_id) for shift in existing_shifts
    )
    new_shifts = []
    for copy in copies:
        keys = [
            (copy.site_id, copy.start_at, copy.end_at, guard) for guard in (copy.guard_id, None)
        ]
        if matching_key := next((key for key in keys if unmatched_counts[key]), None):
            unmatched_counts[matching_key] -= 1
        else:
            new_shifts.append(copy)
    return new_shifts


def _list_repetitions(values: ShiftValues, repetition: Repetition) -> list[ShiftValues]:
    zone = get_company().zone
    first_date = get_local_date(values.start_at, zone)
    day_count = (repetition.until_date - first_date).days
    if not 0 < day_count <= _MAX_SERIES_DAYS:
        raise RuleError(
            "invalid_until_date",
            _("Choose a date after the first shift, and at most one year later."),
            f"until_date is {day_count} days after start_at; expected 1 to {_MAX_SERIES_DAYS}",
            field="until_date",
        )
    return [
        _move_values(values, offset, zone)
        for offset in range(1, day_count + 1)
        if (first_date + timedelta(days=offset)).weekday() in repetition.weekdays
    ]


def _move_values(values: ShiftValues, day_count: int, zone: ZoneInfo) -> ShiftValues:
    return replace(
        values,
        start_at=_move_instant(values.start_at, day_count, zone),
        end_at=_move_instant(values.end_at, day_count, zone),
    )


def _move_fields(fields: Mapping[str, Any], day_count: int, zone: ZoneInfo) -> dict[str, Any]:
    return {
        name: _move_instant(value, day_count, zone) if isinstance(value, datetime) else value
        for name, value in fields.items()
    }


def _move_instant(instant: datetime, day_count: int, zone: ZoneInfo) -> datetime:
    """Keeps the wall-clock time."""
    local_time = instant.astimezone(zone)
    return resolve_local_time(
        local_time.date() + timedelta(days=day_count), local_time.time(), zone
    )
