from collections.abc import Sequence
from datetime import datetime, timedelta

from flask_babel import gettext as _
from sqlalchemy import Select, select

from watchpost.accounts.models import User
from watchpost.core.errors import RuleError
from watchpost.core.local_time import get_overlap
from watchpost.core.rows import find_row, get_rows_by_id, list_rows
from watchpost.timesheets.models import PayPeriod
from watchpost.timesheets.schemas import PayPeriodOut


def select_locked_periods(range_start: datetime, range_end: datetime) -> Select[PayPeriod]:
    """Selects the approved periods that overlap the half-open range and were not reopened."""
    return select(PayPeriod).where(
        PayPeriod.end_at > range_start,
        PayPeriod.start_at < range_end,
        PayPeriod.reopened_at.is_(None),
    )


def is_period_locked(start_at: datetime, end_at: datetime | None = None) -> bool:
    """Tells whether an approved period contains `start_at`, or any time from it until `end_at`."""
    range_end = max(end_at or start_at, start_at + timedelta(microseconds=1))
    return find_row(select_locked_periods(start_at, range_end)) is not None


def check_period_unlocked(start_at: datetime, end_at: datetime | None = None) -> None:
    if is_period_locked(start_at, end_at):
        raise RuleError(
            "period_locked",
            _("These hours are already approved. An administrator must reopen the period first."),
            f"start_at={start_at} to end_at={end_at} overlaps an approved period",
        )


def is_range_fully_locked(range_start: datetime, range_end: datetime) -> bool:
    overlaps = [
        get_overlap((period.start_at, period.end_at), (range_start, range_end))
        for period in list_rows(select_locked_periods(range_start, range_end))
    ]
    return sum(overlaps, timedelta()) == range_end - range_start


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
