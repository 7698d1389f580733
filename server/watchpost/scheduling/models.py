from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference

MAX_SHIFT_DURATION = timedelta(hours=16)


class ShiftStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


STARTED_STATUSES = (ShiftStatus.IN_PROGRESS, ShiftStatus.COMPLETED)
UNSTARTED_STATUSES = (ShiftStatus.DRAFT, ShiftStatus.PUBLISHED)


class Shift(CompanyRow, Base):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "company_id", "start_at", "id"),
        Index(None, "guard_id", "start_at"),
        Index(None, "site_id", "start_at", "id"),
        Index(None, "site_id", "guard_id", "start_at"),
    )

    site_id: Mapped[UUID] = reference("sites")
    route_id: Mapped[UUID | None] = reference("routes")
    guard_id: Mapped[UUID | None] = reference("users")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.DRAFT)
    notes: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    """Shared by the shifts of one repetition."""
    previous_values: Mapped[dict[str, Any]] = mapped_column(default=dict)
    """For each field with an unconfirmed change, the value that the guard knew before it."""
    confirmed_at: Mapped[datetime | None]

    @property
    def needs_confirmation(self) -> bool:
        return bool(self.previous_values)


class ShiftRevision(CompanyRow, Base):
    """The state that a published shift had until `changed_by` changed it at `created_at`."""

    __tablename__ = "shift_revisions"

    shift_id: Mapped[UUID] = reference("shifts", index=True)
    changed_by: Mapped[UUID] = reference("users")
    changed_fields: Mapped[list[str]]
    updated_at: Mapped[datetime]
    """The shift's `updated_at` in that state. It orders the revisions of one shift."""
    site_id: Mapped[UUID] = reference("sites")
    route_id: Mapped[UUID | None] = reference("routes")
    guard_id: Mapped[UUID | None] = reference("users")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    status: Mapped[ShiftStatus]
    notes: Mapped[str | None]


class WarningOverride(CompanyRow, Base):
    """Records that a shift was saved despite a warning."""

    __tablename__ = "warning_overrides"

    shift_id: Mapped[UUID] = reference("shifts", index=True)
    guard_id: Mapped[UUID] = reference("users")
    overridden_by: Mapped[UUID] = reference("users")
    code: Mapped[str]


class GuardScheduleVersion(CompanyRow, Base):
    """On PostgreSQL, incremented before a check of a guard's calendar, to serialize its writers."""

    __tablename__ = "guard_schedule_versions"
    __table_args__ = (UniqueConstraint("guard_id"),)

    guard_id: Mapped[UUID] = reference("users")
    version: Mapped[int] = mapped_column(default=1)
