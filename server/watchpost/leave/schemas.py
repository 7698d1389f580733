from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from watchpost.core.schemas import InputSchema, LocalDate, Note, OutputSchema, Page, PageQuery
from watchpost.leave.models import LeaveStatus, LeaveType


class LeaveRequestCreate(InputSchema):
    from_date: LocalDate
    to_date: LocalDate
    type: LeaveType
    reason: Note | None = None


class LeaveRevocation(InputSchema):
    decision_reason: Note | None = None


class LeaveDecision(LeaveRevocation):
    status: Literal["approved", "rejected"]


class LeaveRequestQuery(PageQuery):
    guard_id: UUID | None = None
    status: LeaveStatus | None = Field(
        default=None, description="Pending requests are listed oldest first, others newest first"
    )
    decided: bool = Field(default=False, description="Only approved and rejected requests")
    from_date: LocalDate | None = Field(default=None, description="Ending on or after this date")
    to_date: LocalDate | None = Field(default=None, description="Starting on or before this date")


class LeaveRequestSummary(OutputSchema):
    """A request as its guard sees it."""

    id: UUID
    guard_id: UUID
    from_date: date
    to_date: date
    type: LeaveType
    reason: str | None
    status: LeaveStatus
    decided_by: UUID | None
    decided_by_name: str | None = None
    decided_at: datetime | None
    decision_reason: str | None
    created_at: datetime


class AffectedShift(OutputSchema):
    id: UUID
    site_name: str
    start_at: datetime
    end_at: datetime


class LeaveRequestOut(LeaveRequestSummary):
    guard_name: str
    affected_shifts: list[AffectedShift] = Field(
        description="The shifts that approval would unassign. Empty unless the request is pending"
    )


class VisibleLeaveRequest(RootModel[LeaveRequestOut | LeaveRequestSummary]):
    pass


class LeaveRequestPage(Page[LeaveRequestOut | LeaveRequestSummary]):
    pass


class PendingLeaveCount(OutputSchema):
    count: int
