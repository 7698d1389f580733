from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference

MAX_PHOTO_COUNT = 6


class IncidentCategory(StrEnum):
    THEFT = "theft"
    DAMAGE = "damage"
    INTRUSION = "intrusion"
    FIRE = "fire"
    MEDICAL = "medical"
    OTHER = "other"


class IncidentStatus(StrEnum):
    OPEN = "open"
    IN_REVIEW = "in_review"
    CLOSED = "closed"


class Incident(CompanyRow, Base):
    __tablename__ = "incidents"
    __table_args__ = (
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "occurred_at", "number"),
        Index(None, "status", "company_id", "occurred_at"),
        Index(None, "site_id", "occurred_at", "number"),
        Index(None, "guard_id", "occurred_at"),
        # For the foreign key, whose check otherwise reads all incidents when a shift is deleted.
        Index(None, "shift_id", "company_id"),
    )

    number: Mapped[int]
    site_id: Mapped[UUID] = reference("sites")
    shift_id: Mapped[UUID | None] = reference("shifts")
    guard_id: Mapped[UUID] = reference("users")
    category: Mapped[IncidentCategory]
    severity: Mapped[int]
    description: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    occurred_at: Mapped[datetime]
    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.OPEN)
    admin_note: Mapped[str | None]
    released_at: Mapped[datetime | None]
    released_by: Mapped[UUID | None] = reference("users")
    changed_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    """When what the client sees last changed. A report made earlier needs a new revision."""


class IncidentPhoto(CompanyRow, Base):
    """Both files are upright JPEGs without metadata."""

    __tablename__ = "incident_photos"
    __table_args__ = (UniqueConstraint("incident_id", "photo_index"),)

    incident_id: Mapped[UUID] = reference("incidents")
    photo_index: Mapped[int]
    stored_name: Mapped[str]
    thumbnail_stored_name: Mapped[str]

    @property
    def path(self) -> str:
        return f"/incidents/{self.incident_id}/photos/{self.id}"

    @property
    def thumbnail_path(self) -> str:
        return f"{self.path}/thumbnail"
