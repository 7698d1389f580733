"""The week that the Schedule tab shows. It reads columns, since entities would double its time."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, select, type_coerce

from watchpost.accounts.models import Role, User
from watchpost.core.database import get_session
from watchpost.core.local_time import get_day_range
from watchpost.core.rows import list_rows
from watchpost.scheduling.calendar_queries import (
    add_availability_and_licences,
    get_context_interval,
    get_work_rules,
    select_approved_leave,
)
from watchpost.scheduling.eligibility import GuardCalendar, Interval, Slot, WorkRules, list_warnings
from watchpost.scheduling.models import UNSTARTED_STATUSES, Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.scheduling.schemas import (
    ScheduleGuard,
    ScheduleLeave,
    ScheduleOut,
    ScheduleShift,
    ScheduleSite,
)
from watchpost.sites.models import Client, Site

_ID_NAMES = ("id", "site_id", "route_id", "guard_id")
_SHIFT_COLUMNS = [
    # Pydantic parses the stored ids several times faster than SQLAlchemy's Uuid type does.
    *(type_coerce(getattr(Shift, name), Text).label(name) for name in _ID_NAMES),
    Shift.start_at,
    Shift.end_at,
    Shift.status,
    Shift.updated_at,
    (cast(Shift.previous_values, Text) != "{}").label("needs_confirmation"),
]
_SHIFT_LIST = TypeAdapter(list[ScheduleShift])


def get_schedule(week_start: date) -> ScheduleOut:
    rules = get_work_rules()
    week = get_day_range(week_start, week_start + timedelta(days=6), rules.zone)
    context_interval = get_context_interval(week, rules)
    statement = (
        select_shifts_in_range(*context_interval)
        .with_only_columns(*_SHIFT_COLUMNS)
        .where(Shift.status != ShiftStatus.CANCELLED)
        .order_by(Shift.start_at, Shift.id)
    )
    result = get_session().execute(statement)
    names = list(result.keys())
    shifts = _SHIFT_LIST.validate_python([dict(zip(names, row, strict=True)) for row in result])
    _add_warnings(shifts, week, rules)
    leave = list_rows(select_approved_leave(context_interval, rules))
    return ScheduleOut(
        shifts=shifts,
        leave=[ScheduleLeave.model_validate(request) for request in leave],
        sites=_list_sites({shift.site_id for shift in shifts}),
        guards=_list_guards({shift.guard_id for shift in shifts}),
    )


def _add_warnings(shifts: Sequence[ScheduleShift], week: Interval, rules: WorkRules) -> None:
    calendars: dict[UUID, GuardCalendar] = defaultdict(GuardCalendar)
    assignments = []
    for shift in shifts:
        if shift.guard_id:
            calendar = calendars[shift.guard_id]
            slot = Slot(shift.id, shift.site_id, shift.start_at, shift.end_at)
            calendar.add_slot(slot)
            assignments.append((shift, calendar, slot))
    add_availability_and_licences(
        calendars, list(calendars), get_context_interval(week, rules), rules
    )
    for shift, calendar, slot in assignments:
        if shift.status in UNSTARTED_STATUSES and slot.end_at > week[0] and slot.start_at < week[1]:
            shift.warnings.extend(finding.code for finding in list_warnings(calendar, slot, rules))


def _list_sites(used_ids: Collection[UUID]) -> list[ScheduleSite]:
    """Lists the active sites, and the archived ones among `used_ids`."""
    statement = (
        select(
            Site.id,
            Site.name,
            Site.client_id,
            Client.name.label("client_name"),
            (Site.archived | Client.archived).label("archived"),
        )
        .join(Client, Client.id == Site.client_id)
        .order_by(Site.name, Site.id)
    )
    rows = get_session().execute(statement)
    return [
        ScheduleSite.model_validate(row) for row in rows if not row.archived or row.id in used_ids
    ]


def _list_guards(used_ids: Collection[UUID | None]) -> list[ScheduleGuard]:
    """Lists the active guards, and the former ones among `used_ids`."""
    is_active_guard = (User.active & (User.role == Role.GUARD)).label("active")
    statement = select(User.id, User.full_name, is_active_guard).order_by(User.full_name, User.id)
    rows = get_session().execute(statement)
    return [ScheduleGuard.model_validate(row) for row in rows if row.active or row.id in used_ids]
