import datetime as dt
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference
from watchpost.leave.models import LeaveType


class CorrectionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class CorrectionRequest(CompanyRow, Base):
    """A guard's request to change a time entry or, without `time_entry_id`, to create one."""

    __tablename__ = "correction_requests"
    __table_args__ = (
        Index(None, "company_id", "created_at", "id"),
        Index(None, "status", "company_id", "created_at"),
        Index(None, "guard_id", "created_at"),
    )

    guard_id: Mapped[UUID] = reference("users")
    shift_id: Mapped[UUID] = reference("shifts", index=True)
    time_entry_id: Mapped[UUID | None] = reference("time_entries", index=True)
    check_in_at: Mapped[datetime | None]
    """Null keeps the entry's value, as does a null `check_out_at`."""
    check_out_at: Mapped[datetime | None]
    reason: Mapped[str | None]
    status: Mapped[CorrectionStatus] = mapped_column(default=CorrectionStatus.PENDING)
    decided_by: Mapped[UUID | None] = reference("users")
    decided_at: Mapped[datetime | None]
    decision_reason: Mapped[str | None]


class EditAction(StrEnum):
    CREATED = "created"
    CHANGED = "changed"
    ACCEPTED = "accepted"


class TimeEntryEdit(CompanyRow, Base):
    """The audit table of time entries. Its rows are never changed or deleted."""

    __tablename__ = "time_entry_edits"

    time_entry_id: Mapped[UUID] = reference("time_entries", index=True)
    edited_by: Mapped[UUID] = reference("users")
    action: Mapped[EditAction]
    reason: Mapped[str | None]
    """Null only if the flags were accepted and no value changed."""
    original_values: Mapped[dict[str, Any] | None]
    """An `EntryTimes` object, like `new_values`. Null if the admin created the entry."""
    new_values: Mapped[dict[str, Any]]


class PayPeriod(CompanyRow, Base):
    """One approval of a date range. It stays after reopening, as the audit record of both."""

    __tablename__ = "pay_periods"
    __table_args__ = (Index(None, "company_id", "end_at"),)

    from_date: Mapped[date]
    to_date: Mapped[date]
    start_at: Mapped[datetime]
    """With `end_at`, the locked interval. A change of the company's time zone does not move it."""
    end_at: Mapped[datetime]
    timezone: Mapped[str]
    """The company's setting at the approval, as is `breaks_paid`."""
    breaks_paid: Mapped[bool]
    approved_by: Mapped[UUID] = reference("users")
    reopened_by: Mapped[UUID | None] = reference("users")
    reopened_at: Mapped[datetime | None]
    reopen_reason: Mapped[str | None]


class ApprovedSegment(CompanyRow, Base):
    """A `DaySegment` as it was at its period's approval."""

    __tablename__ = "approved_segments"
    __table_args__ = (Index(None, "pay_period_id", "guard_id"),)

    pay_period_id: Mapped[UUID] = reference("pay_periods")
    date: Mapped[dt.date]
    guard_id: Mapped[UUID | None] = reference("users")
    site_id: Mapped[UUID] = reference("sites")
    time_entry_id: Mapped[UUID | None] = reference("time_entries")
    planned: Mapped[timedelta]
    worked: Mapped[timedelta]
    breaks: Mapped[timedelta]
    overtime: Mapped[timedelta]


class ApprovedLeaveDay(CompanyRow, Base):
    """A day of leave as it was at its period's approval."""

    __tablename__ = "approved_leave_days"
    __table_args__ = (Index(None, "pay_period_id", "guard_id"),)

    pay_period_id: Mapped[UUID] = reference("pay_periods")
    date: Mapped[dt.date]
    guard_id: Mapped[UUID] = reference("users")
    type: Mapped[LeaveType]
