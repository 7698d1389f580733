from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from watchpost.core.models import Base, CompanyRow, reference


class ReviewStatus(StrEnum):
    OPEN = "open"
    APPLIED = "applied"
    DISMISSED = "dismissed"


class SyncReceipt(CompanyRow, Base):
    """The first result of an outbox item. `created_at` is when the server received it."""

    __tablename__ = "sync_receipts"
    __table_args__ = (
        UniqueConstraint("user_id", "item_id", "content_digest"),
        Index(None, "user_id", "created_at"),
        Index(None, "review_status", "company_id", "created_at"),
    )

    user_id: Mapped[UUID] = reference("users")
    item_id: Mapped[str]
    content_digest: Mapped[str]
    """Of the type and payload. An item that reuses an id with other content has its own receipt."""
    type: Mapped[str]
    payload_json: Mapped[str]
    """Text, because PostgreSQL's JSON type refuses values that a rejected payload can hold."""
    clock_offset_seconds: Mapped[float]
    code: Mapped[str | None]
    message: Mapped[str | None]
    review_status: Mapped[ReviewStatus | None]
    """Null if the item was applied when it arrived."""
    reviewed_by: Mapped[UUID | None] = reference("users")
    reviewed_at: Mapped[datetime | None]
