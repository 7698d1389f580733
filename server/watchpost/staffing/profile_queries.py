"""Reads of a guard's availability and licences."""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import get_row, list_rows
from watchpost.sites.models import Site
from watchpost.sites.queries import IS_SITE_ARCHIVED
from watchpost.staffing.models import LICENCE_REMINDER_PERIOD, AvailabilityDay, Licence
from watchpost.staffing.schemas import AvailabilityDayOut, AvailabilityOut, LicenceOut


def get_today() -> date:
    return get_local_date(get_current_time(), get_company().zone)


def get_visible_guard(actor: Actor, guard_id: UUID) -> User:
    statement = select(User).where(User.role == Role.GUARD, User.deleted_at.is_(None))
    return get_row(
        User, guard_id, statement if actor.is_planner else statement.filter_by(id=actor.id)
    )


def select_visible_days(actor: Actor) -> Select[AvailabilityDay]:
    statement = select(AvailabilityDay)
    return statement if actor.is_planner else statement.filter_by(guard_id=actor.id)


def select_visible_licences(actor: Actor) -> Select[Licence]:
    statement = select(Licence)
    return statement if actor.is_planner else statement.filter_by(guard_id=actor.id)


def get_availability(guard: User) -> AvailabilityOut:
    statement = select(AvailabilityDay).where(
        AvailabilityDay.guard_id == guard.id,
        AvailabilityDay.date.is_(None) | (AvailabilityDay.date >= get_today()),
    )
    rows = list_rows(statement.order_by(AvailabilityDay.date, AvailabilityDay.weekday))
    days = [AvailabilityDayOut.model_validate(row) for row in rows]
    return AvailabilityOut(
        guard_name=guard.full_name,
        weekdays=[day for day in days if not day.date],
        dates=[day for day in days if day.date],
    )


def list_required_licence_types() -> list[str]:
    type_lists = list_rows(select(Site.required_licence_types).where(~IS_SITE_ARCHIVED))
    return sorted({licence_type for types in type_lists for licence_type in types})


def get_licence_state(licence: Licence) -> Literal["valid", "expiring", "expired"]:
    today = get_today()
    if licence.expiry_date < today:
        return "expired"
    return "expiring" if licence.expiry_date <= today + LICENCE_REMINDER_PERIOD else "valid"


def serialize_licence(licence: Licence) -> LicenceOut:
    return LicenceOut(
        id=licence.id,
        guard_id=licence.guard_id,
        type=licence.type,
        number=licence.number,
        expiry_date=licence.expiry_date,
        state=get_licence_state(licence),
    )
