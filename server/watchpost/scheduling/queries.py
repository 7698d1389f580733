from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role
from watchpost.core.clock import get_current_time
from watchpost.core.rows import find_unique_row, get_rows_by_id, require_row
from watchpost.scheduling.models import (
    MAX_SHIFT_DURATION,
    UNSTARTED_STATUSES,
    Shift,
    ShiftRevision,
    ShiftStatus,
)
from watchpost.scheduling.schemas import (
    GuardShiftOut,
    PreviousShiftValues,
    ShiftFilters,
    ShiftOut,
    ShiftQuery,
    ShiftSummary,
)
from watchpost.sites.models import Route, Site

_IS_PUBLISHED_TO_GUARD = (Shift.guard_id == bindparam("guard_id")) & (
    Shift.status != ShiftStatus.DRAFT
)
_WAS_PUBLISHED_TO_GUARD = (
    select(ShiftRevision.id)
    .where(ShiftRevision.shift_id == Shift.id, ShiftRevision.guard_id == bindparam("guard_id"))
    .exists()
)
_SELECT_FIELD_SHIFT = select(Shift).where(
    Shift.id == bindparam("shift_id"), _IS_PUBLISHED_TO_GUARD | _WAS_PUBLISHED_TO_GUARD
)


def select_visible_shifts(actor: Actor) -> Select[Shift]:
    statement = select(Shift)
    if actor.role == Role.GUARD:
        return statement.where(Shift.guard_id == actor.id, Shift.status != ShiftStatus.DRAFT)
    if actor.role == Role.CLIENT:
        return filter_shifts(statement, ShiftFilters(client_id=actor.client_id)).where(
            Shift.status.not_in([ShiftStatus.DRAFT, ShiftStatus.CANCELLED])
        )
    return statement


def select_listed_shifts(actor: Actor, query: ShiftQuery) -> Select[Shift]:
    statement = filter_shifts(select_visible_shifts(actor), query)
    if query.status:
        statement = statement.where(Shift.status == query.status)
    if query.range_start:
        statement = _filter_ending_after(statement, query.range_start)
    if query.range_end:
        statement = statement.where(Shift.start_at < query.range_end)
    return statement


def filter_shifts(statement: Select[Shift], filters: ShiftFilters) -> Select[Shift]:
    if filters.client_id:
        site_ids = select(Site.id).where(Site.client_id == filters.client_id)
        statement = statement.where(Shift.site_id.in_(site_ids))
    if filters.site_id:
        statement = statement.where(Shift.site_id == filters.site_id)
    if filters.guard_id:
        statement = statement.where(Shift.guard_id == filters.guard_id)
    return statement


def select_shifts_in_range(range_start: datetime, range_end: datetime) -> Select[Shift]:
    """Selects the shifts, of any status, that overlap the half-open range."""
    return _filter_ending_after(select(Shift), range_start).where(Shift.start_at < range_end)


def select_future_shifts() -> Select[Shift]:
    """Selects the shifts that have no check-in, are not cancelled and have not ended."""
    statement = select(Shift).where(Shift.status.in_(UNSTARTED_STATUSES))
    return _filter_ending_after(statement, get_current_time())


def _filter_ending_after(statement: Select[Shift], instant: datetime) -> Select[Shift]:
    # The lower bound on start_at keeps the index scan independent of the history's size.
    return statement.where(Shift.start_at > instant - MAX_SHIFT_DURATION, Shift.end_at > instant)


def get_field_shift(guard_id: UUID, shift_id: UUID) -> Shift:
    """Returns the shift if it is or was once published to the guard, or raises `NotFoundError`."""
    shift = find_unique_row(_SELECT_FIELD_SHIFT, guard_id=guard_id, shift_id=shift_id)
    return require_row(shift, Shift, shift_id)


def serialize_shifts(actor: Actor, shifts: Sequence[Shift]) -> Sequence[ShiftSummary]:
    if actor.role == Role.GUARD:
        return serialize_guard_shifts(shifts)
    schema = ShiftOut if actor.is_planner else ShiftSummary
    return [schema.model_validate(shift) for shift in shifts]


def serialize_guard_shifts(shifts: Sequence[Shift]) -> list[GuardShiftOut]:
    sites = get_rows_by_id(Site, _list_referenced_ids(shifts, "site_id"))
    routes = get_rows_by_id(Route, _list_referenced_ids(shifts, "route_id"))
    names = {str(site.id): site.name for site in sites.values()}
    names |= {str(route.id): route.name for route in routes.values()}
    return [
        GuardShiftOut(
            **{name: getattr(shift, name) for name in ShiftOut.model_fields},
            site_name=sites[shift.site_id].name,
            site_address=sites[shift.site_id].address,
            route_name=routes[shift.route_id].name if shift.route_id else None,
            changed_fields=list(shift.previous_values),
            previous=_serialize_previous_values(shift.previous_values, names),
        )
        for shift in shifts
    ]


def _list_referenced_ids(shifts: Sequence[Shift], field_name: str) -> list[UUID | None]:
    previous_ids = [shift.previous_values.get(field_name) for shift in shifts]
    current_ids = [getattr(shift, field_name) for shift in shifts]
    return current_ids + [UUID(row_id) for row_id in previous_ids if row_id]


def _serialize_previous_values(
    values: dict[str, Any], names: dict[str, str]
) -> PreviousShiftValues | None:
    if not values:
        return None
    return PreviousShiftValues(
        start_at=values.get("start_at"),
        end_at=values.get("end_at"),
        site_name=names.get(values.get("site_id", "")),
        route_name=names.get(values.get("route_id", "")),
        notes=values.get("notes"),
    )
