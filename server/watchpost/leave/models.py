from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference


class LeaveType(StrEnum):
    VACATION = "vacation"
    SICK = "sick"
    OTHER = "other"


class LeaveStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class LeaveRequest(CompanyRow, Base):
    __tablename__ = "leave_requests"
    __table_args__ = (
        Index(None, "guard_id", "to_date"),
        Index(None, "status", "company_id", "to_date"),
        Index(None, "company_id", "created_at", "id"),
    )

    guard_id: Mapped[UUID] = reference("users")
    from_date: Mapped[date]
    to_date: Mapped[date]
    type: Mapped[LeaveType]
    reason: Mapped[str | None]
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.PENDING)
    decided_by: Mapped[UUID | None] = reference("users")
    decided_at: Mapped[datetime | None]
    decision_reason: Mapped[str | None]
