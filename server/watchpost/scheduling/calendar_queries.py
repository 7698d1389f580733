"""Loads the input of the eligibility rules, with one query per table."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.queries import get_company
from watchpost.core.database import get_session
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import list_rows
from watchpost.leave.models import LeaveRequest, LeaveStatus
from watchpost.scheduling.availability import parse_window
from watchpost.scheduling.eligibility import (
    GuardCalendar,
    Interval,
    LeavePeriod,
    Slot,
    WorkRules,
    list_weeks,
)
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from watchpost.scheduling.queries import select_shifts_in_range
from watchpost.sites.models import Site
from watchpost.staffing.models import AvailabilityDay, Licence


def get_work_rules() -> WorkRules:
    company = get_company()
    sites = get_session().execute(select(Site.id, Site.required_licence_types))
    return WorkRules(
        zone=company.zone,
        first_weekday=company.first_weekday,
        weekly_limit=timedelta(hours=company.weekly_hour_limit),
        minimum_rest=timedelta(hours=company.minimum_rest_hours),
        licence_types_by_site={site_id: types for site_id, types in sites if types},
    )


def get_context_interval(interval: Interval, rules: WorkRules) -> Interval:
    """Widens `interval` to all the time that can raise a warning for a shift inside it."""
    weeks = list_weeks(interval, rules)
    margin = MAX_SHIFT_DURATION + rules.minimum_rest
    return min(weeks[0][0], interval[0] - margin), max(weeks[-1][1], interval[1] + margin)


def select_approved_leave(interval: Interval, rules: WorkRules) -> Select[LeaveRequest]:
    return select(LeaveRequest).where(
        LeaveRequest.status == LeaveStatus.APPROVED,
        LeaveRequest.to_date >= get_local_date(interval[0], rules.zone),
        LeaveRequest.from_date <= get_local_date(interval[1], rules.zone),
    )


def load_calendars(
    guard_ids: Collection[UUID],
    interval: Interval,
    rules: WorkRules,
    excluded_shift_ids: Collection[UUID] = (),
) -> dict[UUID, GuardCalendar]:
    """Returns each guard's calendar, complete enough to judge any shift inside `interval`."""
    calendars: dict[UUID, GuardCalendar] = defaultdict(GuardCalendar)
    shifts = (
        select_shifts_in_range(*get_context_interval(interval, rules))
        .with_only_columns(Shift.guard_id, Shift.id, Shift.site_id, Shift.start_at, Shift.end_at)
        .where(Shift.guard_id.in_(guard_ids), Shift.status != ShiftStatus.CANCELLED)
    )
    for guard_id, shift_id, site_id, start_at, end_at in get_session().execute(shifts):
        if guard_id and shift_id not in excluded_shift_ids:
            calendars[guard_id].add_slot(Slot(shift_id, site_id, start_at, end_at))
    leave = select_approved_leave(interval, rules).where(LeaveRequest.guard_id.in_(guard_ids))
    for request in list_rows(leave):
        period = LeavePeriod(request.from_date, request.to_date)
        calendars[request.guard_id].leave_periods.append(period)
    add_availability_and_licences(calendars, guard_ids, interval, rules)
    return calendars


def add_availability_and_licences(
    calendars: dict[UUID, GuardCalendar],
    guard_ids: Collection[UUID],
    interval: Interval,
    rules: WorkRules,
) -> None:
    # A window of the previous date can reach past midnight.
    first_date = get_local_date(interval[0], rules.zone) - timedelta(days=1)
    last_date = get_local_date(interval[1], rules.zone)
    days = select(*AvailabilityDay.__table__.c).where(
        AvailabilityDay.guard_id.in_(guard_ids),
        AvailabilityDay.date.is_(None) | AvailabilityDay.date.between(first_date, last_date),
    )
    for day in get_session().execute(days):
        availability = calendars[day.guard_id].availability
        window = parse_window(day.start_time, day.end_time) if day.is_available else None
        if day.date:
            availability.windows_by_date[day.date] = window
        else:
            availability.windows_by_weekday[day.weekday] = window
    licences = select(Licence.guard_id, Licence.type, Licence.expiry_date).where(
        Licence.guard_id.in_(guard_ids)
    )
    for guard_id, licence_type, expiry_date in get_session().execute(licences):
        calendars[guard_id].add_licence(licence_type, expiry_date)
