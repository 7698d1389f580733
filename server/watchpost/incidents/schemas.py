from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import MISSING, Field, RootModel

from watchpost.core.clock import get_current_time
from watchpost.core.field_items import PositionPayload
from watchpost.core.schemas import (
    InputSchema,
    LocalDate,
    Note,
    OutputSchema,
    Page,
    PageQuery,
    RequiredNote,
    Timestamp,
)
from watchpost.incidents.models import IncidentCategory, IncidentStatus


class IncidentCreate(PositionPayload):
    site_id: UUID
    shift_id: UUID | None = None
    category: IncidentCategory
    severity: int = Field(ge=1, le=3)
    description: RequiredNote


class DirectIncidentCreate(IncidentCreate):
    occurred_at: Timestamp = Field(default_factory=get_current_time)


class IncidentUpdate(InputSchema):
    status: IncidentStatus | MISSING = MISSING
    admin_note: Note | None = None
    released: bool | MISSING = MISSING


class IncidentQuery(PageQuery):
    client_id: UUID | None = None
    site_id: UUID | None = None
    status: IncidentStatus | None = Field(default=None, description="Ignored for client users")
    from_date: LocalDate | None = None
    to_date: LocalDate | None = Field(default=None, description="Inclusive")


class IncidentSummary(OutputSchema):
    id: UUID
    number: int
    site_id: UUID
    category: IncidentCategory
    severity: int
    occurred_at: datetime
    site_name: str
    photos: list[str]
    thumbnails: list[str]


class ClientIncident(IncidentSummary):
    """An incident as a client user sees it. Until its release it has no description or photos."""

    description: str | None
    released: bool


class GuardIncident(IncidentSummary):
    """An incident as the guard who reported it sees it."""

    description: str
    shift_id: UUID | None
    guard_id: UUID
    guard_name: str
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    status: IncidentStatus
    created_at: datetime


class IncidentOut(GuardIncident):
    admin_note: str | None
    client_name: str
    released: bool = Field(description="Whether the client sees the details")
    released_at: datetime | None = Field(description="Null if the release is automatic")
    released_by: UUID | None


AnyIncident = IncidentOut | GuardIncident | ClientIncident


class VisibleIncident(RootModel[AnyIncident]):
    pass


class IncidentPage(Page[AnyIncident]):
    pass


class PhotoUpload(InputSchema):
    id: UUID
    file: UploadFile


class PhotoOut(OutputSchema):
    id: UUID
    incident_id: UUID
    path: str
    thumbnail_path: str
