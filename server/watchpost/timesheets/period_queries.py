from datetime import datetime, timedelta

from flask_babel import gettext as _
from sqlalchemy import Select, select

from watchpost.core.errors import RuleError
from watchpost.core.rows import find_row
from watchpost.timesheets.models import PayPeriod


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
