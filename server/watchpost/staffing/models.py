import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference

LICENCE_REMINDER_PERIOD = dt.timedelta(days=30)


class AvailabilityDay(CompanyRow, Base):
    """Has either a `weekday`, or a `date` that takes precedence over its weekday."""

    __tablename__ = "availability_days"
    __table_args__ = (UniqueConstraint("guard_id", "weekday"), UniqueConstraint("guard_id", "date"))

    guard_id: Mapped[UUID] = reference("users")
    weekday: Mapped[int | None]
    date: Mapped[dt.date | None]
    is_available: Mapped[bool]
    start_time: Mapped[str | None]
    """Company-local `HH:MM`. Null for the whole day."""
    end_time: Mapped[str | None]


class Licence(CompanyRow, Base):
    __tablename__ = "licences"
    __table_args__ = (Index(None, "reminded_at", "expiry_date"),)

    guard_id: Mapped[UUID] = reference("users", index=True)
    type: Mapped[str]
    number: Mapped[str]
    expiry_date: Mapped[dt.date]
    """The last company-local date on which the licence is valid."""
    reminded_at: Mapped[dt.datetime | None]


class RequestKind(StrEnum):
    TAKE = "take"
    OFFER = "offer"
    SWAP = "swap"
    CALL_OFF = "call_off"


class RequestStatus(StrEnum):
    AWAITING_COLLEAGUE = "awaiting_colleague"
    AWAITING_APPROVAL = "awaiting_approval"
    APPROVED = "approved"
    REJECTED = "rejected"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    OBSOLETE = "obsolete"
    """One of its shifts was reassigned, cancelled, started or has ended."""


UNDECIDED_STATUSES = (RequestStatus.AWAITING_COLLEAGUE, RequestStatus.AWAITING_APPROVAL)


class ShiftRequest(CompanyRow, Base):
    """A guard's request to change who works a shift."""

    __tablename__ = "shift_requests"
    __table_args__ = (Index(None, "company_id", "created_at", "id"),)

    kind: Mapped[RequestKind]
    status: Mapped[RequestStatus] = mapped_column(index=True)
    guard_id: Mapped[UUID] = reference("users", index=True)
    shift_id: Mapped[UUID] = reference("shifts", index=True)
    colleague_id: Mapped[UUID | None] = reference("users", index=True)
    """The owner of `swap_shift_id`, or the guard who accepted the offer."""
    swap_shift_id: Mapped[UUID | None] = reference("shifts", index=True)
    note: Mapped[str | None]
    decided_by: Mapped[UUID | None] = reference("users")
    decided_at: Mapped[dt.datetime | None]

    @property
    def shift_ids(self) -> list[UUID]:
        return [self.shift_id, self.swap_shift_id] if self.swap_shift_id else [self.shift_id]

    @property
    def new_guard_ids(self) -> dict[UUID, UUID | None]:
        """The guard whom approval gives each shift, by shift id."""
        if self.kind == RequestKind.TAKE:
            return {self.shift_id: self.guard_id}
        if self.swap_shift_id:
            return {self.shift_id: self.colleague_id, self.swap_shift_id: self.guard_id}
        return {self.shift_id: self.colleague_id}


class ProposalStatus(StrEnum):
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"
    ACCEPTED = "accepted"
    DISCARDED = "discarded"


class FillProposal(CompanyRow, Base):
    __tablename__ = "fill_proposals"

    range_start: Mapped[dt.datetime]
    range_end: Mapped[dt.datetime]
    status: Mapped[ProposalStatus] = mapped_column(default=ProposalStatus.RUNNING, index=True)
    progress: Mapped[float] = mapped_column(default=0)
    heartbeat_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    """When the solver last reported. It stops advancing if the server process dies."""
    entries: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    """Serialized `ProposalEntry` values. Not rows, so that a proposed draft can be deleted."""
