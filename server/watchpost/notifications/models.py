from datetime import datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference


class Category(StrEnum):
    ALARMS = "alarms"
    ALERTS = "alerts"
    SHIFTS = "shifts"
    LEAVE = "leave"
    TIME_RECORDS = "time_records"
    INCIDENTS = "incidents"
    REPORTS = "reports"
    CHAT = "chat"
    STAFF = "staff"


MutableCategory = Literal[
    "alerts", "shifts", "leave", "time_records", "incidents", "reports", "chat", "staff"
]


class Notification(CompanyRow, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "read_at"),
    )

    user_id: Mapped[UUID] = reference("users")
    type: Mapped[str]
    category: Mapped[Category]
    title: Mapped[str]
    body: Mapped[str]
    subject: Mapped[dict[str, Any]]
    """The ids that a tap opens, such as `{"shift_id": ...}`."""
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    """The first id in `subject`."""
    received_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    push_due_at: Mapped[datetime | None] = mapped_column(index=True)
    email_attempt_count: Mapped[int] = mapped_column(default=0)
    email_due_at: Mapped[datetime | None] = mapped_column(index=True)
