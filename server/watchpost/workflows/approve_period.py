from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.core.rows import list_rows
from watchpost.scheduling.locks import lock_guards
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets import period_service
from watchpost.timesheets.models import PayPeriod
from watchpost.timesheets.queries import check_date_range
from watchpost.timesheets.schemas import TimesheetRange


def approve_period(actor_id: UUID, dates: TimesheetRange) -> PayPeriod:
    check_date_range(dates)
    period_service.lock_time_records()
    _lock_field_items()
    return period_service.approve_period(actor_id, dates)


def _lock_field_items() -> None:
    """Makes a late item either part of the approved figures or rejected, never lost between.

    Before it looks for a locked period, a check-in locks its guard and a check-out its entry.
    """
    lock_guards(list_rows(select(User.id).where(User.role.in_(STAFF_ROLES))))
    open_entry_ids = select(TimeEntry.id).where(TimeEntry.check_out_at.is_(None))
    list_rows(open_entry_ids.with_for_update(key_share=True))
