from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference
from watchpost.sites.models import ScanMethod


class TourStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    INCOMPLETE = "incomplete"


class ScanFlag(StrEnum):
    FAR = "far"
    NO_GPS_FIX = "no_gps_fix"
    MOCK_LOCATION = "mock_location"
    CLOCK_SKEW = "clock_skew"


class TourRun(CompanyRow, Base):
    __tablename__ = "tour_runs"
    __table_args__ = (
        Index(None, "company_id", "started_at", "id"),
        Index(None, "status", "company_id", "started_at"),
        Index(None, "site_id", "started_at"),
        Index(None, "route_id", "started_at"),
        Index(None, "guard_id", "status"),
        Index(None, "guard_id", "started_at"),
    )

    shift_id: Mapped[UUID] = reference("shifts", index=True)
    site_id: Mapped[UUID] = reference("sites")
    guard_id: Mapped[UUID] = reference("users")
    route_id: Mapped[UUID] = reference("routes")
    route_revision_id: Mapped[UUID] = reference("route_revisions")
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    status: Mapped[TourStatus] = mapped_column(default=TourStatus.ACTIVE)
    next_index: Mapped[int] = mapped_column(default=0)
    checkpoint_count: Mapped[int]
    scan_count: Mapped[int] = mapped_column(default=0)
    last_scanned_at: Mapped[datetime | None]
    last_scanned_checkpoint_id: Mapped[UUID | None] = reference("checkpoints", index=True)
    deadline_at: Mapped[datetime | None]
    """When the checkpoint at `next_index` is overdue, in the server's time."""
    deadline_check_at: Mapped[datetime | None] = mapped_column(index=True)
    """When the job looks at the deadline. Null once it has, and after the tour's end."""


class Scan(CompanyRow, Base):
    __tablename__ = "scans"
    __table_args__ = (
        UniqueConstraint("tour_run_id", "checkpoint_index"),
        Index(None, "company_id", "scanned_at", "id"),
        Index(None, "checkpoint_id", "company_id", "scanned_at"),
    )

    tour_run_id: Mapped[UUID] = reference("tour_runs")
    checkpoint_id: Mapped[UUID] = reference("checkpoints")
    checkpoint_index: Mapped[int]
    method: Mapped[ScanMethod]
    scanned_at: Mapped[datetime]
    synced_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    flags: Mapped[list[str]] = mapped_column(default=list)


class CheckpointSkip(CompanyRow, Base):
    __tablename__ = "checkpoint_skips"
    __table_args__ = (UniqueConstraint("tour_run_id", "checkpoint_index"),)

    tour_run_id: Mapped[UUID] = reference("tour_runs")
    checkpoint_id: Mapped[UUID] = reference("checkpoints", index=True)
    checkpoint_index: Mapped[int]
    skipped_at: Mapped[datetime]
    reason: Mapped[str | None]
    """Null if the guard skipped it by scanning a later checkpoint."""
