from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from watchpost.core.field_items import FieldPayload
from watchpost.core.schemas import (
    InputSchema,
    Note,
    OutputSchema,
    Page,
    PageQuery,
    RequiredNote,
    Timestamp,
)
from watchpost.timesheets.models import CorrectionStatus, EditAction


class BreakInput(InputSchema):
    start_at: Timestamp
    end_at: Timestamp


BreakInputs = Annotated[list[BreakInput], Field(max_length=50)]


class ManualEntryCreate(InputSchema):
    shift_id: UUID
    check_in_at: Timestamp
    check_out_at: Timestamp
    breaks: BreakInputs = Field(default_factory=list)
    edit_reason: RequiredNote


class TimeEntryUpdate(InputSchema):
    check_in_at: Timestamp | MISSING = MISSING
    check_out_at: Timestamp | MISSING = MISSING
    breaks: BreakInputs | MISSING = MISSING
    edit_reason: RequiredNote


class BreakTimes(OutputSchema):
    start_at: datetime
    end_at: datetime | None


class EntryTimes(OutputSchema):
    """The values of a time entry that an admin can edit."""

    check_in_at: datetime
    check_out_at: datetime | None
    breaks: list[BreakTimes]


class TimeEntryEditOut(OutputSchema):
    id: UUID
    action: EditAction
    edited_by: UUID
    edited_by_name: str
    created_at: datetime
    reason: str | None
    original_values: EntryTimes | None
    new_values: EntryTimes


class EntryState(StrEnum):
    """Only a `counted` entry is part of a total."""

    COUNTED = "counted"
    OPEN = "open"
    CORRECTION_PENDING = "correction_pending"
    CHECK_OUT_UNCONFIRMED = "check_out_unconfirmed"


class TimesheetEntry(EntryTimes):
    id: UUID
    shift_id: UUID
    guard_id: UUID
    guard_name: str
    site_id: UUID
    site_name: str
    planned_start_at: datetime
    planned_end_at: datetime
    state: EntryState
    worked_minutes: float | None = Field(description="Null unless the state is `counted`")
    break_minutes: float
    flags: list[str]
    needs_review: bool
    edited_by: UUID | None
    edit_reason: str | None


class TimesheetEntryPage(Page[TimesheetEntry]):
    pass


class CorrectionPayload(FieldPayload):
    """Names the entry to correct or, if the guard could not check in, only the shift."""

    time_entry_id: UUID | None = None
    shift_id: UUID | None = None
    check_in_at: Timestamp | None = None
    check_out_at: Timestamp | None = None
    reason: Note | None = None


class CorrectionDecision(InputSchema):
    status: Literal["approved", "rejected"]
    decision_reason: Note | None = None


class CorrectionQuery(PageQuery):
    status: CorrectionStatus | None = None


class CorrectionOut(OutputSchema):
    id: UUID
    guard_id: UUID
    guard_name: str
    shift_id: UUID
    site_name: str
    time_entry_id: UUID | None
    planned_start_at: datetime
    planned_end_at: datetime
    recorded_check_in_at: datetime | None
    recorded_check_out_at: datetime | None
    check_in_at: datetime | None
    check_out_at: datetime | None
    reason: str | None
    status: CorrectionStatus
    decided_at: datetime | None
    decision_reason: str | None
    created_at: datetime


class CorrectionPage(Page[CorrectionOut]):
    pass


class RecordedPosition(OutputSchema):
    lat: float
    lng: float
    distance_m: float = Field(description="From the site")


class TimeRecord(TimesheetEntry):
    """A time entry with its evidence and its history."""

    check_in_received_at: datetime
    check_out_received_at: datetime | None
    check_in_accuracy_m: float | None
    check_in_position: RecordedPosition | None
    check_out_position: RecordedPosition | None
    site_lat: float
    site_lng: float
    is_locked: bool
    edits: list[TimeEntryEditOut]
    corrections: list[CorrectionOut]


class ReviewCounts(OutputSchema):
    entry_count: int
    correction_count: int
    rejected_item_count: int
