from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference


class AlertType(StrEnum):
    ALARM = "alarm"
    WELFARE_CHECK = "welfare_check"
    SKIPPED_CHECKPOINT = "skipped_checkpoint"
    LATE_CHECK_IN = "late_check_in"
    MISSED_TOUR = "missed_tour"


class AlertStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    CLOSED = "closed"


class SkipCause(StrEnum):
    OVERDUE = "overdue"
    LATER_SCAN = "later_scan"
    CANNOT_SCAN = "cannot_scan"
    TOUR_ENDED = "tour_ended"


class Resolution(StrEnum):
    """What a late sync showed."""

    SCANNED_ON_TIME = "scanned_on_time"
    CHECKED_IN_ON_TIME = "checked_in_on_time"
    CONFIRMED_ON_TIME = "confirmed_on_time"
    TOUR_STARTED_ON_TIME = "tour_started_on_time"
    CHECKED_OUT_BEFORE_DEADLINE = "checked_out_before_deadline"


GRACE_PERIODS = {
    AlertType.WELFARE_CHECK: timedelta(minutes=5),
    AlertType.MISSED_TOUR: timedelta(minutes=15),
}


class Alert(CompanyRow, Base):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("cause_key"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "status", "company_id", "created_at"),
        Index(None, "type", "status", "company_id"),
        Index(None, "site_id", "created_at"),
        Index(None, "guard_id", "type", "status"),
        Index(None, "timer_id", "occurred_at"),
    )

    type: Mapped[AlertType]
    status: Mapped[AlertStatus] = mapped_column(default=AlertStatus.OPEN)
    cause_key: Mapped[str]
    """Identifies what was missed, so that it raises one alert only."""
    occurred_at: Mapped[datetime]
    """When the alarm was held, the checkpoint was skipped or the deadline passed."""
    due_at: Mapped[datetime | None]
    """When the check-in, tour or confirmation was due. Its deadline is a grace period later."""
    site_id: Mapped[UUID | None] = reference("sites")
    shift_id: Mapped[UUID | None] = reference("shifts", index=True)
    guard_id: Mapped[UUID | None] = reference("users")
    route_id: Mapped[UUID | None] = reference("routes")
    timer_id: Mapped[UUID | None] = reference("alert_timers")
    tour_run_id: Mapped[UUID | None] = reference("tour_runs", index=True)
    checkpoint_id: Mapped[UUID | None] = reference("checkpoints", index=True)
    checkpoint_index: Mapped[int | None]
    skip_cause: Mapped[SkipCause | None]
    skip_reason: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]

    escalate_at: Mapped[datetime | None] = mapped_column(index=True)
    first_escalated_at: Mapped[datetime | None]
    escalation_count: Mapped[int] = mapped_column(default=0)
    false_alarm_at: Mapped[datetime | None]
    done_late_at: Mapped[datetime | None]
    """When the guard did what was missed, after the deadline. The alert stands."""
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[Resolution | None]
    acknowledged_by: Mapped[UUID | None] = reference("users")
    acknowledged_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None] = reference("users")
    closed_at: Mapped[datetime | None]
    note: Mapped[str | None]

    @property
    def is_emergency(self) -> bool:
        """A guard may be in danger, so the alert cannot be muted and escalates."""
        is_unanswered_check = self.type == AlertType.WELFARE_CHECK and self.done_late_at is None
        return self.type == AlertType.ALARM or is_unanswered_check


class AlertTimer(CompanyRow, Base):
    """A recurring duty: the welfare check of a time entry, or the tour of a route."""

    __tablename__ = "alert_timers"

    type: Mapped[AlertType]
    site_id: Mapped[UUID] = reference("sites")
    time_entry_id: Mapped[UUID | None] = reference("time_entries", unique=True)
    route_id: Mapped[UUID | None] = reference("routes", unique=True)
    interval_min: Mapped[int]
    started_at: Mapped[datetime]
    """The latest confirmation or tour start, else the check-in, in the server's time."""
    check_at: Mapped[datetime | None] = mapped_column(index=True)
    """When the job looks at the deadline. Null once it has."""

    @property
    def due_at(self) -> datetime:
        return self.started_at + timedelta(minutes=self.interval_min)

    @property
    def deadline_at(self) -> datetime:
        return self.due_at + GRACE_PERIODS[self.type]
