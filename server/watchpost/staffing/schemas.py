import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import MISSING, Field, StringConstraints, model_validator

from watchpost.core.schemas import (
    InputSchema,
    LocalDate,
    Name,
    Note,
    OutputSchema,
    Page,
    PageQuery,
    Timestamp,
)
from watchpost.scheduling.eligibility import FindingCode
from watchpost.scheduling.schemas import FindingOut, Weekday
from watchpost.staffing.models import ProposalStatus, RequestKind, RequestStatus

WallClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
# A week with a clock change is an hour longer than seven days.
_MAX_FILL_RANGE = dt.timedelta(days=8)


class AvailabilityDayUpdate(InputSchema):
    weekday: Weekday | None = None
    date: LocalDate | None = None
    is_available: bool
    start_time: WallClockTime | None = Field(default=None, description="Null for the whole day")
    end_time: WallClockTime | None = Field(default=None, description="May lie on the next date")

    @model_validator(mode="after")
    def check_combination(self) -> Self:
        if (self.weekday is None) == (self.date is None):
            raise ValueError("Exactly one of weekday and date is required")
        if (self.start_time is None) != (self.end_time is None):
            raise ValueError("start_time and end_time must be given together")
        return self


class AvailabilityDayOut(OutputSchema):
    id: UUID
    weekday: int | None
    date: dt.date | None
    is_available: bool
    start_time: str | None
    end_time: str | None


class AvailabilityOut(OutputSchema):
    guard_name: str
    weekdays: list[AvailabilityDayOut] = Field(description="An unlisted weekday is available")
    dates: list[AvailabilityDayOut] = Field(description="From today on")


class LicenceCreate(InputSchema):
    type: Name
    number: Name
    expiry_date: LocalDate


class LicenceUpdate(InputSchema):
    type: Name | MISSING = MISSING
    number: Name | MISSING = MISSING
    expiry_date: LocalDate | MISSING = MISSING


class LicenceOut(OutputSchema):
    id: UUID
    guard_id: UUID
    type: str
    number: str
    expiry_date: dt.date
    state: Literal["valid", "expiring", "expired"]


class LicencePage(Page[LicenceOut]):
    guard_name: str
    required_types: list[str] = Field(description="The types that the company's sites require")


class StaffingShift(OutputSchema):
    """What a guard may know about a shift that is not theirs."""

    id: UUID
    site_name: str
    start_at: dt.datetime
    end_at: dt.datetime


class OpenShiftList(Page[StaffingShift]):
    needs_approval: bool


class SwapOption(StaffingShift):
    guard_name: str


class SwapOptionList(Page[SwapOption]):
    pass


class ShiftRequestCreate(InputSchema):
    kind: Literal["offer", "swap", "call_off"]
    shift_id: UUID
    swap_shift_id: UUID | None = Field(default=None, description="The colleague's shift")
    note: Note | None = None

    @model_validator(mode="after")
    def check_swap_shift(self) -> Self:
        if (self.kind == "swap") != (self.swap_shift_id is not None):
            raise ValueError("swap_shift_id is required for kind=swap, and only then")
        return self


class ShiftRequestDecision(InputSchema):
    status: Literal["approved", "rejected"]


class ShiftRequestQuery(PageQuery):
    is_undecided: bool | None = None


class ShiftRequestOut(OutputSchema):
    id: UUID
    created_at: dt.datetime
    kind: RequestKind
    status: RequestStatus
    guard_id: UUID
    guard_name: str
    colleague_id: UUID | None
    colleague_name: str | None
    shift: StaffingShift
    swap_shift: StaffingShift | None
    note: str | None
    findings: list[FindingOut] = Field(description="What approval would meet. For planners only")


class ShiftRequestPage(Page[ShiftRequestOut]):
    pass


class Replacement(OutputSchema):
    guard_id: UUID
    full_name: str
    phone: str | None
    has_joined: bool = Field(description="False until the guard's first sign-in")
    has_conflict: bool
    findings: list[FindingOut]
    weekly_minutes: int = Field(description="Planned in the shift's week, without the shift")
    site_shift_count: int = Field(description="Shifts worked at the site in the last 90 days")


class ReplacementRanking(Page[Replacement]):
    shift: StaffingShift
    shift_updated_at: dt.datetime
    is_reassignable: bool
    guard_name: str | None
    requires_licence: bool


class FillProposalCreate(InputSchema):
    range_start: Timestamp
    range_end: Timestamp

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not dt.timedelta() < self.range_end - self.range_start <= _MAX_FILL_RANGE:
            raise ValueError(
                f"range_end must be up to {_MAX_FILL_RANGE.days} days after range_start"
            )
        return self


class OpenReason(OutputSchema):
    code: FindingCode | Literal["long_stretch", "no_guards", "changed"]
    guard_count: int = Field(description="How many guards it rules out")


class ProposalEntry(OutputSchema):
    shift: StaffingShift
    guard_id: UUID | None
    knows_site: bool
    reasons: list[OpenReason] = Field(description="Why the shift stays open")


class ProposalEntryOut(ProposalEntry):
    guard_name: str | None


class FillProposalOut(OutputSchema):
    id: UUID
    range_start: dt.datetime
    range_end: dt.datetime
    status: ProposalStatus
    progress: float = Field(description="From 0 to 1")
    entries: list[ProposalEntryOut]
