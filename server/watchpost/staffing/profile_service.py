"""Writes to a guard's availability and licences."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select

from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import list_planner_ids, list_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.languages import format_day
from watchpost.core.rows import add_row, find_row, get_row, lock_row, update_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.staffing.models import AvailabilityDay, Licence
from watchpost.staffing.profile_queries import get_licence_state, get_today
from watchpost.staffing.schemas import AvailabilityDayUpdate, LicenceCreate, LicenceUpdate


def set_availability(guard_id: UUID, body: AvailabilityDayUpdate) -> AvailabilityDay:
    if body.date and body.date < get_today():
        raise RuleError(
            "date_in_past",
            _("This date is in the past."),
            f"date={body.date} is before the company's current date",
            field="date",
        )
    lock_row(User, guard_id)
    key = {"guard_id": guard_id, "weekday": body.weekday, "date": body.date}
    day = find_row(select(AvailabilityDay).filter_by(**key)) or AvailabilityDay(**key)
    update_row(day, body.model_dump())
    _emit_profile_changed(guard_id)
    return add_row(day)


def create_licence(guard_id: UUID, body: LicenceCreate) -> Licence:
    _emit_profile_changed(guard_id)
    return add_row(Licence(guard_id=guard_id, **body.model_dump()))


def update_licence(licence: Licence, body: LicenceUpdate) -> Licence:
    former_expiry_date = licence.expiry_date
    update_row(licence, body.get_changes())
    if licence.expiry_date != former_expiry_date:
        licence.reminded_at = None
    _emit_profile_changed(licence.guard_id)
    return licence


def delete_profile_row(row: AvailabilityDay | Licence) -> None:
    get_session().delete(row)
    _emit_profile_changed(row.guard_id)


def delete_profile(guard_id: UUID) -> None:
    get_session().execute(delete(AvailabilityDay).filter_by(guard_id=guard_id))
    get_session().execute(delete(Licence).filter_by(guard_id=guard_id))


def send_licence_reminder(licence_id: UUID) -> None:
    licence = lock_row(Licence, licence_id)
    state = get_licence_state(licence)
    if licence.reminded_at or state == "valid":
        return
    licence.reminded_at = get_current_time()
    guard = get_row(User, licence.guard_id)

    def build_text() -> tuple[str, str]:
        title = _("Licence expired") if state == "expired" else _("Licence expires soon")
        return title, f"{guard.full_name} · {licence.type} · {format_day(licence.expiry_date)}"

    notify_users(
        [guard.id, *list_user_ids(Role.ADMIN)],
        type="licence_expiring",
        category=Category.STAFF,
        build_text=build_text,
        subject={"user_id": guard.id, "licence_id": licence.id},
    )


def _emit_profile_changed(guard_id: UUID) -> None:
    emit_after_commit("staffing:changed", {}, [guard_id, *list_planner_ids()])
