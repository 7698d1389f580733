from collections.abc import Sequence
from dataclasses import fields
from datetime import date, datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import BindParameter, Select, bindparam, select

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.core.local_time import get_day_range
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.timesheets.hours import DaySegment
from watchpost.timesheets.models import ApprovedLeaveDay, ApprovedSegment, PayPeriod
from watchpost.timesheets.pay_calendar import PayCalendar
from watchpost.timesheets.schemas import PayPeriodOut, TimesheetRange

# Reaches the start of the week, and an entry or a change of time zone beyond it.
_CALENDAR_MARGIN = timedelta(days=9)


def select_locked_periods(
    range_start: datetime | BindParameter[datetime], range_end: datetime | BindParameter[datetime]
) -> Select[PayPeriod]:
    """Selects the approved periods that overlap the half-open range and were not reopened."""
    return select(PayPeriod).where(
        PayPeriod.end_at > range_start,
        PayPeriod.start_at < range_end,
        PayPeriod.reopened_at.is_(None),
    )


_SELECT_LOCKED_PERIODS = select_locked_periods(bindparam("range_start"), bindparam("range_end"))


def is_period_locked(start_at: datetime, end_at: datetime | None = None) -> bool:
    """Tells whether an approved period contains `start_at`, or any time from it until `end_at`."""
    range_end = max(end_at or start_at, start_at + timedelta(microseconds=1))
    return bool(list_rows(_SELECT_LOCKED_PERIODS, range_start=start_at, range_end=range_end))


def check_period_unlocked(start_at: datetime, end_at: datetime | None = None) -> None:
    if is_period_locked(start_at, end_at):
        raise RuleError(
            "period_locked",
            _("These hours are already approved. An administrator must reopen the period first."),
            f"start_at={start_at} to end_at={end_at} overlaps an approved period",
        )


def load_pay_calendar(from_date: date, to_date: date) -> PayCalendar:
    company = get_company()
    range_start, range_end = get_day_range(from_date, to_date, company.zone)
    statement = select_locked_periods(range_start - _CALENDAR_MARGIN, range_end + _CALENDAR_MARGIN)
    return PayCalendar(company, list_rows(statement.order_by(PayPeriod.created_at)))


def list_approved_segments(
    calendar: PayCalendar, dates: TimesheetRange, guard_filter: dict[str, UUID]
) -> list[DaySegment]:
    columns = [getattr(ApprovedSegment, field.name) for field in fields(DaySegment)]
    statement = select(*columns).where(
        ApprovedSegment.pay_period_id.in_([period.id for period in calendar.locked_periods]),
        ApprovedSegment.date.between(dates.from_date, dates.to_date),
    )
    return [DaySegment(*row) for row in get_session().execute(statement.filter_by(**guard_filter))]


def list_approved_leave_days(
    calendar: PayCalendar, dates: TimesheetRange, guard_filter: dict[str, UUID]
) -> list[ApprovedLeaveDay]:
    statement = select(ApprovedLeaveDay).where(
        ApprovedLeaveDay.pay_period_id.in_([period.id for period in calendar.locked_periods]),
        ApprovedLeaveDay.date.between(dates.from_date, dates.to_date),
    )
    return list_rows(statement.filter_by(**guard_filter))


def serialize_periods(periods: Sequence[PayPeriod]) -> list[PayPeriodOut]:
    users = get_rows_by_id(
        User, [user_id for row in periods for user_id in (row.approved_by, row.reopened_by)]
    )
    return [
        PayPeriodOut(
            id=period.id,
            from_date=period.from_date,
            to_date=period.to_date,
            approved_by_name=users[period.approved_by].full_name,
            approved_at=period.created_at,
            reopened_by_name=users[period.reopened_by].full_name if period.reopened_by else None,
            reopened_at=period.reopened_at,
            reopen_reason=period.reopen_reason,
        )
        for period in periods
    ]
