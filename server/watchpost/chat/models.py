from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference


class Conversation(CompanyRow, Base):
    """A site's group, or a one-to-one conversation whose two user ids are in ascending order.

    A group's members are not stored. They follow from roles, supervisors and shifts.
    """

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        Index(None, "company_id", "active_at", "id"),
    )

    site_id: Mapped[UUID | None] = reference("sites", unique=True)
    first_user_id: Mapped[UUID | None] = reference("users")
    second_user_id: Mapped[UUID | None] = reference("users", index=True)
    last_sequence: Mapped[int] = mapped_column(default=0)
    active_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_peer_id(self, user_id: UUID) -> UUID | None:
        """Returns None for a group."""
        return self.second_user_id if self.first_user_id == user_id else self.first_user_id


class ConversationState(CompanyRow, Base):
    """What one user has read, and whether they block the other user. A missing row is neither."""

    __tablename__ = "conversation_states"
    __table_args__ = (UniqueConstraint("conversation_id", "user_id"),)

    conversation_id: Mapped[UUID] = reference("conversations")
    user_id: Mapped[UUID] = reference("users")
    read_sequence: Mapped[int] = mapped_column(default=0)
    is_blocking: Mapped[bool] = mapped_column(default=False)


class Message(CompanyRow, Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "sender_id", "conversation_id", "sequence"),
    )

    conversation_id: Mapped[UUID] = reference("conversations")
    sequence: Mapped[int]
    """Counts from 1 without gaps, so the app can tell that it has missed a message."""
    sender_id: Mapped[UUID] = reference("users")
    ciphertext: Mapped[str | None]
    """A Fernet token. Null once an admin has removed the message."""


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    OTHER = "other"


class MessageReportStatus(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    REMOVED = "removed"


class MessageReport(CompanyRow, Base):
    __tablename__ = "message_reports"
    __table_args__ = (
        UniqueConstraint("message_id", "reporter_id"),
        Index(None, "company_id", "created_at", "id"),
    )

    message_id: Mapped[UUID] = reference("messages")
    reporter_id: Mapped[UUID] = reference("users")
    reason: Mapped[ReportReason]
    status: Mapped[MessageReportStatus] = mapped_column(default=MessageReportStatus.OPEN)
    decided_by: Mapped[UUID | None] = reference("users")
    decided_at: Mapped[datetime | None]
