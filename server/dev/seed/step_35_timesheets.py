"""Approved periods, an audited edit, and something in each part of the review queue."""

import json
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select

from dev.seed.company import Sample
from watchpost.core.database import get_session
from watchpost.core.local_time import get_local_date, get_week_start
from watchpost.core.rows import add_row, get_row, list_rows
from watchpost.scheduling.models import Shift, ShiftStatus
from watchpost.sync.models import ReviewStatus, SyncReceipt
from watchpost.timekeeping.flags import add_flags
from watchpost.timekeeping.models import Break, TimeEntry, TimeEntryFlag
from watchpost.timesheets.entry_queries import get_entry_times
from watchpost.timesheets.models import CorrectionRequest, EditAction, PayPeriod, TimeEntryEdit
from watchpost.timesheets.period_service import add_period
from watchpost.timesheets.queries import load_timesheet
from watchpost.timesheets.schemas import TimesheetFilters, TimesheetRange


def seed(sample: Sample) -> None:
    edited_entry = _get_recent_entry(sample, "jonas")
    _close_by_edit(sample, edited_entry)
    _add_rejected_check_out(edited_entry)
    _add_late_check_out(_get_recent_entry(sample, "sam"))
    _replace_with_request(_get_recent_entry(sample, "greta"))

    _add_period(sample, weeks_ago=3)
    reopened = _add_period(sample, weeks_ago=2)
    reopened.reopened_by = sample.users["admin"].id
    reopened.reopened_at = reopened.created_at + timedelta(hours=2)
    reopened.reopen_reason = "Checking Omar's night shift against the gate log."
    _add_period(sample, weeks_ago=2).created_at += timedelta(hours=5)


def _get_recent_entry(sample: Sample, guard_key: str) -> TimeEntry:
    """Returns the guard's latest unflagged entry that ended at least 12 hours ago."""
    statement = select(TimeEntry).where(
        TimeEntry.guard_id == sample.users[guard_key].id,
        TimeEntry.check_out_at < sample.current_time - timedelta(hours=12),
        ~TimeEntry.needs_review,
    )
    return list_rows(statement.order_by(TimeEntry.check_in_at))[-1]


def _close_by_edit(sample: Sample, entry: TimeEntry) -> None:
    original_times = get_entry_times(entry).model_copy(update={"check_out_at": None})
    edited_at = entry.planned_end_at + timedelta(hours=3)
    entry.check_out_at, entry.check_out_received_at = entry.planned_end_at, edited_at
    entry.check_out_lat = entry.check_out_lng = None
    entry.flags = [TimeEntryFlag.CHECK_OUT_OVERDUE]
    entry.edited_by = sample.users["admin"].id
    entry.edit_reason = "No check-out arrived. The relief confirmed the handover."
    add_row(
        TimeEntryEdit(
            time_entry_id=entry.id,
            edited_by=entry.edited_by,
            action=EditAction.CHANGED,
            reason=entry.edit_reason,
            original_values=original_times.model_dump(mode="json"),
            new_values=get_entry_times(entry).model_dump(mode="json"),
            created_at=edited_at,
        )
    )


def _add_rejected_check_out(entry: TimeEntry) -> None:
    occurred_at = entry.planned_end_at + timedelta(minutes=4)
    payload = {"time_entry_id": str(entry.id), "occurred_at": occurred_at.isoformat()}
    add_row(
        SyncReceipt(
            user_id=entry.guard_id,
            item_id=str(uuid4()),
            content_digest=uuid4().hex,
            type="check_out",
            payload_json=json.dumps(payload),
            clock_offset_seconds=0,
            code="time_entry_edited",
            message="The office has already entered these hours and will review this record.",
            review_status=ReviewStatus.OPEN,
            created_at=entry.planned_end_at + timedelta(hours=9),
        )
    )


def _add_late_check_out(entry: TimeEntry) -> None:
    checked_out_at = entry.planned_end_at + timedelta(hours=6, minutes=42)
    entry.check_out_at = entry.check_out_received_at = checked_out_at
    add_flags(entry, [TimeEntryFlag.CHECK_OUT_OVERDUE])
    add_row(
        CorrectionRequest(
            guard_id=entry.guard_id,
            shift_id=entry.shift_id,
            time_entry_id=entry.id,
            check_out_at=entry.planned_end_at + timedelta(minutes=10),
            reason="I forgot to check out after the handover.",
            created_at=checked_out_at,
        )
    )


def _replace_with_request(entry: TimeEntry) -> None:
    add_row(
        CorrectionRequest(
            guard_id=entry.guard_id,
            shift_id=entry.shift_id,
            check_in_at=entry.planned_start_at,
            check_out_at=entry.planned_end_at,
            reason="My phone's battery was flat. I signed the paper log at reception.",
            created_at=entry.planned_end_at + timedelta(hours=1),
        )
    )
    get_row(Shift, entry.shift_id).status = ShiftStatus.PUBLISHED
    get_session().execute(delete(Break).where(Break.time_entry_id == entry.id))
    get_session().delete(entry)


def _add_period(sample: Sample, weeks_ago: int) -> PayPeriod:
    company = sample.company
    today = get_local_date(sample.current_time, company.zone)
    from_date = get_week_start(today, company.first_weekday) - timedelta(weeks=weeks_ago)
    dates = TimesheetRange(from_date=from_date, to_date=from_date + timedelta(days=6))
    period = add_period(sample.users["admin"].id, dates, load_timesheet(dates, TimesheetFilters()))
    period.created_at = period.end_at + timedelta(hours=33)
    return period
