from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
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


class Shift(CompanyRow, Base):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "company_id", "start_at", "id"),
        Index(None, "guard_id", "start_at"),
        Index(None, "site_id", "start_at"),
    )

    site_id: Mapped[UUID] = reference("sites")
    route_id: Mapped[UUID | None] = reference("routes")
    guard_id: Mapped[UUID | None] = reference("users")
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.DRAFT)
    notes: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
