from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.alerts.schemas import AlertOut
from watchpost.core.schemas import InputSchema, Latitude, Longitude, OutputSchema
from watchpost.sites.models import ScanMethod


class PositionUpdate(InputSchema):
    lat: Latitude
    lng: Longitude
    accuracy_m: float | None = Field(default=None, ge=0, allow_inf_nan=False)


class GuardPosition(OutputSchema):
    guard_id: UUID
    lat: float
    lng: float
    accuracy_m: float | None
    recorded_at: datetime


class LiveGuard(OutputSchema):
    id: UUID
    full_name: str
    phone: str | None
    site_name: str
    site_lat: float
    site_lng: float
    check_in_at: datetime
    shift_end_at: datetime
    is_on_break: bool


class LiveTour(OutputSchema):
    id: UUID
    guard_id: UUID
    guard_name: str
    site_name: str
    route_name: str
    route_revision_id: UUID
    started_at: datetime
    next_index: int
    checkpoint_count: int
    deadline_at: datetime | None
    next_checkpoint_name: str | None = None
    skipped_indexes: list[int] = Field(default_factory=list)


class LiveScan(OutputSchema):
    id: UUID
    tour_run_id: UUID
    checkpoint_id: UUID
    checkpoint_name: str
    guard_name: str
    site_name: str
    method: ScanMethod
    scanned_at: datetime
    flags: list[str]
    lat: float = Field(description="Of the checkpoint")
    lng: float


class UnattendedShift(OutputSchema):
    id: UUID
    site_name: str
    guard_name: str | None
    guard_phone: str | None
    start_at: datetime
    end_at: datetime


class LiveOps(OutputSchema):
    guards: list[LiveGuard] = Field(description="Those who are checked in")
    positions: list[GuardPosition] = Field(description="Also of off-duty guards with an open alarm")
    tours: list[LiveTour] = Field(description="The active tours, earliest deadline first")
    scans: list[LiveScan] = Field(description="The latest scans")
    unattended_shifts: list[UnattendedShift] = Field(description="Started, with no check-in")
    alerts: list[AlertOut] = Field(description="Unclosed emergencies, then the latest open alerts")
    open_alert_count: int
    is_supervisor_connected: bool = Field(description="An on-duty planner is connected")
