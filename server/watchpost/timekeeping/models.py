from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference

CHECK_OUT_OVERDUE_DELAY = timedelta(hours=2)


class TimeEntryFlag(StrEnum):
    FAR = "far"
    LOW_ACCURACY = "low_accuracy"
    NO_GPS_FIX = "no_gps_fix"
    MOCK_LOCATION = "mock_location"
    CLOCK_SKEW = "clock_skew"
    CHECK_OUT_OVERDUE = "check_out_overdue"
    SHIFT_CHANGED = "shift_changed"


class TimeEntry(CompanyRow, Base):
    __tablename__ = "time_entries"
    __table_args__ = (
        Index(None, "company_id", "check_in_at", "id"),
        Index(None, "guard_id", "check_in_at"),
        Index(None, "site_id", "check_in_at"),
        Index(None, "check_out_at", "site_id"),
        Index(None, "needs_review", "company_id", "check_in_at"),
        Index(
            "uq_time_entries_open_guard_id",
            "company_id",
            "guard_id",
            unique=True,
            sqlite_where=text("check_out_at IS NULL"),
            postgresql_where=text("check_out_at IS NULL"),
        ),
    )

    shift_id: Mapped[UUID] = reference("shifts", index=True)
    site_id: Mapped[UUID] = reference("sites")
    guard_id: Mapped[UUID] = reference("users")
    planned_start_at: Mapped[datetime]
    planned_end_at: Mapped[datetime]
    check_in_at: Mapped[datetime]
    check_in_received_at: Mapped[datetime]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]
    check_out_at: Mapped[datetime | None]
    check_out_received_at: Mapped[datetime | None]
    check_out_lat: Mapped[float | None]
    check_out_lng: Mapped[float | None]
    flags: Mapped[list[str]] = mapped_column(default=list)
    needs_review: Mapped[bool] = mapped_column(default=False)
    """Set with each new flag, and cleared by an admin's review."""
    reminded_at: Mapped[datetime | None]
    """When the guard was reminded to check out."""
    overdue_flagged_at: Mapped[datetime | None]
    edited_by: Mapped[UUID | None] = reference("users")
    edit_reason: Mapped[str | None]


class Break(CompanyRow, Base):
    __tablename__ = "breaks"

    time_entry_id: Mapped[UUID] = reference("time_entries", index=True)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
