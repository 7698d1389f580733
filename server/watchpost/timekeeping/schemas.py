from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from watchpost.core.clock import get_current_time
from watchpost.core.field_items import FieldPayload, PositionPayload
from watchpost.core.schemas import Latitude, Longitude, OutputSchema, Page, PageQuery, Timestamp
from watchpost.timekeeping.models import TimeEntryFlag


class CheckInPayload(PositionPayload):
    shift_id: UUID


class CheckOutPayload(PositionPayload):
    time_entry_id: UUID


class BreakPayload(FieldPayload):
    time_entry_id: UUID


class TimeEntryCreate(CheckInPayload):
    occurred_at: Timestamp = Field(
        default_factory=get_current_time,
        validation_alias=AliasChoices("check_in_at", "occurred_at"),
    )
    lat: Latitude | None = Field(default=None, validation_alias=AliasChoices("check_in_lat", "lat"))
    lng: Longitude | None = Field(
        default=None, validation_alias=AliasChoices("check_in_lng", "lng")
    )
    accuracy_m: float | None = Field(
        default=None,
        ge=0,
        allow_inf_nan=False,
        validation_alias=AliasChoices("check_in_accuracy_m", "accuracy_m"),
    )


class TimeEntryCheckOut(PositionPayload):
    occurred_at: Timestamp = Field(
        default_factory=get_current_time,
        validation_alias=AliasChoices("check_out_at", "occurred_at"),
    )
    lat: Latitude | None = Field(
        default=None, validation_alias=AliasChoices("check_out_lat", "lat")
    )
    lng: Longitude | None = Field(
        default=None, validation_alias=AliasChoices("check_out_lng", "lng")
    )


class TimeEntryQuery(PageQuery):
    guard_id: UUID | None = None
    shift_id: UUID | None = None
    site_id: UUID | None = None
    needs_review: bool | None = None
    range_start: Timestamp | None = Field(default=None, description="The earliest check_in_at")
    range_end: Timestamp | None = Field(default=None, description="Exclusive")


class BreakOut(OutputSchema):
    id: UUID
    start_at: datetime
    end_at: datetime | None


class TimeEntryOut(OutputSchema):
    id: UUID
    shift_id: UUID
    site_id: UUID
    guard_id: UUID
    planned_start_at: datetime
    planned_end_at: datetime
    check_in_at: datetime
    check_in_received_at: datetime
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_accuracy_m: float | None
    check_out_at: datetime | None
    check_out_received_at: datetime | None
    check_out_lat: float | None
    check_out_lng: float | None
    flags: list[TimeEntryFlag]
    needs_review: bool
    edited_by: UUID | None
    edit_reason: str | None
    breaks: list[BreakOut] = Field(default_factory=list)


class TimeEntryPage(Page[TimeEntryOut]):
    pass
