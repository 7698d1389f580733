from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import AliasChoices, Field

from watchpost.core.clock import get_current_time
from watchpost.core.field_items import FieldPayload, PositionPayload
from watchpost.core.schemas import (
    InputSchema,
    MessageText,
    Name,
    OutputSchema,
    Page,
    PageQuery,
    Timestamp,
)
from watchpost.sites.models import ScanMethod
from watchpost.tours.models import ScanFlag, TourStatus


class TourStartPayload(FieldPayload):
    shift_id: UUID
    route_id: UUID | None = Field(default=None, description="By default, the shift's route")
    route_revision_id: UUID | None = Field(
        default=None, description="By default, the route's current revision"
    )


class ScanPayload(PositionPayload):
    tour_run_id: UUID
    method: ScanMethod
    tag_value: Name


class CheckpointSkipPayload(FieldPayload):
    tour_run_id: UUID
    reason: MessageText
    checkpoint_index: int | None = Field(
        default=None, ge=0, description="By default, the tour's next_index"
    )


class TourEndPayload(FieldPayload):
    tour_run_id: UUID


class TourRunCreate(TourStartPayload):
    occurred_at: Timestamp = Field(
        default_factory=get_current_time, validation_alias=AliasChoices("started_at", "occurred_at")
    )


class TourRunUpdate(InputSchema):
    status: Literal["completed", "incomplete"] = Field(
        description="Either value ends the tour. Only scanning every checkpoint completes it"
    )


class ScanCreate(ScanPayload):
    occurred_at: Timestamp = Field(
        default_factory=get_current_time, validation_alias=AliasChoices("scanned_at", "occurred_at")
    )


class TourRunQuery(PageQuery):
    site_id: UUID | None = None
    shift_id: UUID | None = None
    route_id: UUID | None = None
    guard_id: UUID | None = None
    status: TourStatus | None = None
    range_start: Timestamp | None = Field(default=None, description="The earliest started_at")
    range_end: Timestamp | None = Field(default=None, description="Exclusive")


class ScanQuery(PageQuery):
    tour_run_id: UUID | None = None
    checkpoint_id: UUID | None = None
    range_start: Timestamp | None = Field(default=None, description="The earliest scanned_at")
    range_end: Timestamp | None = Field(default=None, description="Exclusive")


class ScanOut(OutputSchema):
    id: UUID
    tour_run_id: UUID
    checkpoint_id: UUID
    checkpoint_index: int
    method: ScanMethod
    scanned_at: datetime
    synced_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    flags: list[ScanFlag]


class ScanPage(Page[ScanOut]):
    pass


class TourRunFields(OutputSchema):
    id: UUID
    shift_id: UUID
    site_id: UUID
    guard_id: UUID
    route_id: UUID
    route_revision_id: UUID
    started_at: datetime
    ended_at: datetime | None
    status: TourStatus
    next_index: int
    checkpoint_count: int
    scan_count: int
    deadline_at: datetime | None


class TourRunOut(TourRunFields):
    site_name: str
    route_name: str
    guard_name: str


class TourRunPage(Page[TourRunOut]):
    pass


class StepState(StrEnum):
    DONE = "done"
    SKIPPED = "skipped"
    PENDING = "pending"


class CheckpointSkipOut(OutputSchema):
    id: UUID
    skipped_at: datetime
    reason: str | None


class TourStep(OutputSchema):
    """One occurrence of a checkpoint in a tour."""

    checkpoint_index: int
    checkpoint_id: UUID
    checkpoint_name: str
    state: StepState
    scan: ScanOut | None
    skip: CheckpointSkipOut | None


class TourRunDetail(TourRunOut):
    max_gap_min: int
    steps: list[TourStep]
