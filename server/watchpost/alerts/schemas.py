from datetime import datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
    model_validator,
)

from watchpost.alerts.models import AlertStatus, AlertType, Resolution, SkipCause
from watchpost.core.field_items import FieldPayload
from watchpost.core.schemas import (
    InputSchema,
    Latitude,
    LocalDate,
    Longitude,
    Note,
    OutputSchema,
    Page,
    PageQuery,
    Timestamp,
)


class AlarmPayload(InputSchema):
    """An alarm is never refused: a value that is not valid is read as missing."""

    shift_id: UUID | None = None
    occurred_at: Timestamp | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(default=None, ge=0, allow_inf_nan=False)

    @model_validator(mode="before")
    @classmethod
    def replace_non_object(cls, payload: Any) -> Any:
        return payload if isinstance(payload, dict) else {}

    @field_validator("shift_id", "occurred_at", "lat", "lng", "accuracy_m", mode="wrap")
    @classmethod
    def drop_invalid_value(cls, value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate(value)
        except ValidationError:
            return None


class AlertCreate(AlarmPayload):
    type: Literal["alarm"] = "alarm"


class FalseAlarmPayload(FieldPayload):
    alert_id: UUID


class AlertUpdate(InputSchema):
    status: AlertStatus | None = None
    note: Note | None = None


class AlertQuery(PageQuery):
    type: AlertType | None = None
    status: AlertStatus | None = None
    client_id: UUID | None = None
    site_id: UUID | None = None
    tour_run_id: UUID | None = None
    from_date: LocalDate | None = None
    to_date: LocalDate | None = None


class AlarmOut(OutputSchema):
    """What the sender of an alarm sees."""

    id: UUID
    type: AlertType
    status: AlertStatus
    site_id: UUID | None
    shift_id: UUID | None
    created_at: datetime
    occurred_at: datetime
    false_alarm_at: datetime | None
    acknowledged_by: UUID | None
    acknowledged_by_name: str | None = None
    acknowledged_at: datetime | None
    closed_at: datetime | None


class AlertOut(AlarmOut):
    company_id: UUID
    is_emergency: bool
    site_name: str | None = None
    guard_id: UUID | None
    guard_name: str | None = None
    guard_phone: str | None = None
    route_name: str | None = None
    tour_run_id: UUID | None
    checkpoint_id: UUID | None
    checkpoint_index: int | None
    checkpoint_name: str | None = None
    skip_cause: SkipCause | None
    skip_reason: str | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    due_at: datetime | None
    done_late_at: datetime | None
    resolved_at: datetime | None
    resolution: Resolution | None
    escalation_count: int
    note: str | None


class AlertPage(Page[AlertOut]):
    pass


class AlertEventType(StrEnum):
    RAISED = "raised"
    RECEIVED = "received"
    DELIVERED = "delivered"
    ESCALATED = "escalated"
    FALSE_ALARM = "false_alarm"
    DONE_LATE = "done_late"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CLOSED = "closed"


class AlertEvent(OutputSchema):
    type: AlertEventType
    occurred_at: datetime
    user_name: str | None


class PositionOut(OutputSchema):
    lat: float
    lng: float
    accuracy_m: float | None
    recorded_at: datetime


class AlertDetail(AlertOut):
    timeline: list[AlertEvent]
    position: PositionOut | None = Field(
        description="The guard's latest position until the alert is closed, else the alarm's own"
    )


class AlertOverview(OutputSchema):
    open_count: int
    emergencies: list[AlertOut] = Field(description="Unacknowledged, oldest first")


class TimerOut(OutputSchema):
    type: AlertType
    time_entry_id: UUID | None
    route_id: UUID | None
    interval_min: int
    started_at: datetime
    due_at: datetime


class EmergencyContact(OutputSchema):
    phone: str
    full_name: str | None = Field(description="Null for the control room")


class GuardAlertState(OutputSchema):
    emergency_contact: EmergencyContact | None
    open_alarm: AlarmOut | None
    timers: list[TimerOut] = Field(description="Those of the open time entry and of its site")
