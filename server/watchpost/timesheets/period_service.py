from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.models import Company, Role
from watchpost.accounts.queries import get_company, list_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id
from watchpost.core.errors import RuleError
from watchpost.core.languages import format_day
from watchpost.core.rows import add_row, add_rows, find_row, list_rows, lock_row
from watchpost.timesheets.correction_queries import select_missing_entry_requests
from watchpost.timesheets.events import emit_review_changed
from watchpost.timesheets.models import (
    ApprovedLeaveDay,
    ApprovedSegment,
    CorrectionStatus,
    PayPeriod,
)
from watchpost.timesheets.period_queries import select_locked_periods
from watchpost.timesheets.queries import Timesheet, load_timesheet
from watchpost.timesheets.schemas import TimesheetFilters, TimesheetRange


def lock_time_records() -> None:
    """Serializes approvals, edits and correction requests, each of which checks the others."""
    lock_row(Company, get_company_id())


def approve_period(actor_id: UUID, dates: TimesheetRange) -> PayPeriod:
    """Expects the locks that `workflows/approve_period.py` takes."""
    timesheet = load_timesheet(dates, TimesheetFilters())
    start_at, end_at = timesheet.interval
    if end_at > get_current_time():
        raise RuleError(
            "period_not_ended",
            _("A period can be approved once its last day is over."),
            f"to_date={dates.to_date} has not ended",
            field="to_date",
        )
    if other := find_row(select_locked_periods(start_at, end_at)):
        raise RuleError(
            "period_overlap",
            _(
                "%(first_day)s to %(last_day)s is already approved.",
                first_day=format_day(other.from_date),
                last_day=format_day(other.to_date),
            ),
            f"The range overlaps the approved period id={other.id}",
        )
    _check_resolved(timesheet)
    emit_review_changed(*list_user_ids(Role.GUARD))
    return add_period(actor_id, dates, timesheet)


def add_period(actor_id: UUID, dates: TimesheetRange, timesheet: Timesheet) -> PayPeriod:
    """Stores the figures too, so that no later change of a setting, shift or leave moves them."""
    company = get_company()
    period = add_row(
        PayPeriod(
            **dates.model_dump(),
            start_at=timesheet.interval[0],
            end_at=timesheet.interval[1],
            timezone=company.timezone,
            breaks_paid=company.breaks_paid,
            approved_by=actor_id,
        )
    )
    add_rows(
        ApprovedSegment(pay_period_id=period.id, **vars(segment)) for segment in timesheet.segments
    )
    add_rows(
        ApprovedLeaveDay(pay_period_id=period.id, guard_id=guard_id, date=date, type=leave_type)
        for (guard_id, date), leave_type in timesheet.leave_types.items()
    )
    return period


def reopen_period(actor_id: UUID, period_id: UUID, reason: str) -> PayPeriod:
    period = lock_row(PayPeriod, period_id)
    if period.reopened_at:
        raise RuleError(
            "period_reopened",
            _("This period has already been reopened."),
            f"Period id={period_id} has reopened_at={period.reopened_at}",
        )
    period.reopened_by = actor_id
    period.reopened_at = get_current_time()
    period.reopen_reason = reason
    emit_review_changed(*list_user_ids(Role.GUARD))
    return period


def _check_resolved(timesheet: Timesheet) -> None:
    entries = timesheet.unresolved_entries
    requests = list_rows(
        select_missing_entry_requests(*timesheet.interval).filter_by(
            status=CorrectionStatus.PENDING
        )
    )
    if entries or requests:
        raise RuleError(
            "period_unresolved",
            _(
                "Settle the period's open entries and correction requests first (%(count)s).",
                count=len(entries) + len(requests),
            ),
            f"The period has {len(entries)} unresolved entries and {len(requests)} pending "
            "requests for a missing entry",
        )
