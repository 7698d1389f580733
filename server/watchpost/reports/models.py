import datetime as dt
from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference


class PatrolReport(CompanyRow, Base):
    """One revision of a nightly report, or a report that a user requested for a period."""

    __tablename__ = "patrol_reports"
    __table_args__ = (
        UniqueConstraint("site_id", "date", "revision"),
        Index(None, "company_id", "date", "generated_at", "id"),
        Index(None, "client_id", "date", "generated_at", "id"),
    )

    client_id: Mapped[UUID] = reference("clients")
    site_id: Mapped[UUID] = reference("sites")
    date: Mapped[dt.date]
    """For a requested report, the last local date of its period."""
    range_start: Mapped[datetime]
    range_end: Mapped[datetime]
    stored_name: Mapped[str]
    file_name: Mapped[str]
    generated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    tour_count: Mapped[int]
    scan_percent: Mapped[int | None]
    incident_count: Mapped[int]
    content_digest: Mapped[str]
    """Tells whether a later change alters what the report says."""

    revision: Mapped[int | None]
    """Counts from 1. Null for a requested report."""
    superseded_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None] = mapped_column(index=True)
    email_attempt_count: Mapped[int] = mapped_column(default=0)

    requested_by: Mapped[UUID | None] = reference("users")
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def pdf_path(self) -> str:
        return f"/reports/{self.id}/file"


class ReportTask(CompanyRow, Base):
    """Says that the nightly report of a site and date may be missing or out of date.

    A site and date can have many, so that writers never wait for each other.
    """

    __tablename__ = "report_tasks"
    __table_args__ = (Index(None, "site_id", "date"),)

    site_id: Mapped[UUID] = reference("sites")
    date: Mapped[dt.date]
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
