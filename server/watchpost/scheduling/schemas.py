from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, RootModel

from watchpost.core.schemas import (
    InputSchema,
    LocalDate,
    Note,
    OutputSchema,
    Page,
    PageQuery,
    Timestamp,
)
from watchpost.leave.models import LeaveType
from watchpost.scheduling.eligibility import FindingCode
from watchpost.scheduling.models import ShiftStatus

NewStatus = Annotated[Literal["draft", "published"], AfterValidator(ShiftStatus)]
EditableStatus = Annotated[Literal["draft", "published", "cancelled"], AfterValidator(ShiftStatus)]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Monday")]


class ShiftCreate(InputSchema):
    site_id: UUID
    route_id: UUID | None = None
    guard_id: UUID | None = None
    start_at: Timestamp
    end_at: Timestamp
    status: NewStatus = Field(default="draft", validate_default=True)
    notes: Note | None = None


class ShiftVersion(InputSchema):
    expected_updated_at: Timestamp | None = Field(
        default=None, description="The `updated_at` of the caller's copy. See `stale_shift`"
    )


class ShiftUpdate(ShiftVersion):
    site_id: UUID | MISSING = MISSING
    route_id: UUID | None = Field(default=None, description="If omitted, a new site clears it")
    guard_id: UUID | None = None
    start_at: Timestamp | MISSING = MISSING
    end_at: Timestamp | MISSING = MISSING
    status: EditableStatus | MISSING = MISSING
    notes: Note | None = None


class ShiftFilters(InputSchema):
    client_id: UUID | None = None
    site_id: UUID | None = None
    guard_id: UUID | None = None


class ShiftQuery(PageQuery, ShiftFilters):
    range_start: Timestamp | None = Field(default=None, description="Shifts that end after it")
    range_end: Timestamp | None = Field(default=None, description="Shifts that start before it")
    status: ShiftStatus | None = None


class ShiftSummary(OutputSchema):
    """What a client user sees."""

    id: UUID
    site_id: UUID
    route_id: UUID | None
    guard_id: UUID | None
    start_at: datetime
    end_at: datetime
    status: ShiftStatus
    updated_at: datetime


class ShiftOut(ShiftSummary):
    notes: str | None
    series_id: UUID | None
    needs_confirmation: bool
    confirmed_at: datetime | None


class PreviousShiftValues(OutputSchema):
    """The values before the unconfirmed changes. Only those in `changed_fields` are set."""

    start_at: datetime | None = None
    end_at: datetime | None = None
    site_name: str | None = None
    route_name: str | None = None
    notes: str | None = None


class GuardShiftOut(ShiftOut):
    site_name: str
    site_address: str
    route_name: str | None
    changed_fields: list[str] = Field(description="`guard_id` means new to this guard")
    previous: PreviousShiftValues | None


class VisibleShift(RootModel[GuardShiftOut | ShiftOut | ShiftSummary]):
    pass


class ShiftPage(Page[GuardShiftOut | ShiftOut | ShiftSummary]):
    pass


class ShiftCheck(InputSchema):
    shift_id: UUID | None = Field(default=None, description="The shift that is being edited")
    site_id: UUID
    guard_id: UUID
    start_at: Timestamp
    end_at: Timestamp


class FindingOut(OutputSchema):
    code: FindingCode
    message: str


class ShiftCheckOut(OutputSchema):
    conflict: FindingOut | None
    warnings: list[FindingOut]


class ShiftRevisionOut(OutputSchema):
    id: UUID
    created_at: datetime
    changed_by: UUID
    changed_by_name: str
    changed_fields: list[str]
    site_id: UUID
    route_id: UUID | None
    guard_id: UUID | None
    start_at: datetime
    end_at: datetime
    status: ShiftStatus
    notes: str | None


class WarningOverrideOut(OutputSchema):
    id: UUID
    created_at: datetime
    overridden_by: UUID
    overridden_by_name: str
    guard_id: UUID
    code: FindingCode


class ShiftHistory(OutputSchema):
    revisions: list[ShiftRevisionOut] = Field(description="Earlier states, the newest first")
    overrides: list[WarningOverrideOut]


class Repetition(InputSchema):
    weekdays: list[Weekday] = Field(min_length=1, max_length=7)
    until_date: LocalDate


class SeriesCreate(ShiftCreate, Repetition):
    pass


class WeekQuery(InputSchema):
    week_start: LocalDate = Field(description="The first of seven company-local dates")


class WeekSelection(WeekQuery, ShiftFilters):
    pass


class WeekCopy(WeekSelection):
    target_week_start: LocalDate


class ShiftProblemOut(OutputSchema):
    shift_id: UUID | None
    site_id: UUID
    site_name: str
    guard_id: UUID | None
    start_at: datetime
    end_at: datetime
    outcome: Literal["unassigned", "skipped"]
    code: str
    message: str


class BulkResultOut(OutputSchema):
    shift_count: int = Field(description="How many shifts were created or changed")
    problems: list[ShiftProblemOut]


class ScheduleShift(ShiftSummary):
    needs_confirmation: bool
    warnings: list[FindingCode] = Field(default_factory=list)


class ScheduleSite(OutputSchema):
    id: UUID
    name: str
    client_id: UUID
    client_name: str
    archived: bool


class ScheduleGuard(OutputSchema):
    id: UUID
    full_name: str
    active: bool


class ScheduleLeave(OutputSchema):
    id: UUID
    guard_id: UUID
    from_date: date
    to_date: date
    type: LeaveType


class ScheduleOut(OutputSchema):
    shifts: list[ScheduleShift] = Field(description="Includes the shifts around the week")
    leave: list[ScheduleLeave]
    sites: list[ScheduleSite]
    guards: list[ScheduleGuard]
