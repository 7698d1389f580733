from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, RootModel

from watchpost.core.schemas import (
    Email,
    InputSchema,
    Latitude,
    Longitude,
    Name,
    OutputSchema,
    Page,
    PageQuery,
    ShortText,
)
from watchpost.sites.tags import normalize_nfc_uid

NfcUid = Annotated[Name, AfterValidator(normalize_nfc_uid)]
CheckpointIds = Annotated[list[UUID], Field(min_length=1, max_length=200)]
MaxGapMinutes = Annotated[int, Field(ge=1, le=240)]
IntervalMinutes = Annotated[int, Field(ge=5, le=1440)]
SupervisorIds = Annotated[list[UUID], Field(max_length=200)]
LicenceTypes = Annotated[list[Name], Field(max_length=20)]


class ClientCreate(InputSchema):
    name: Name
    contact_email: Email
    auto_release_incidents: bool = False
    email_reports: bool = True


class ClientUpdate(InputSchema):
    name: Name | MISSING = MISSING
    contact_email: Email | MISSING = MISSING
    auto_release_incidents: bool | MISSING = MISSING
    email_reports: bool | MISSING = MISSING
    archived: bool | MISSING = MISSING


class ClientQuery(PageQuery):
    archived: bool = False


class ClientOut(OutputSchema):
    id: UUID
    company_id: UUID
    name: str
    contact_email: str
    archived: bool
    auto_release_incidents: bool
    email_reports: bool


class ClientPage(Page[ClientOut]):
    pass


class ArchiveImpact(OutputSchema):
    future_shift_count: int


class SiteCreate(InputSchema):
    client_id: UUID
    name: Name
    address: ShortText
    lat: Latitude
    lng: Longitude
    supervisor_ids: SupervisorIds = Field(default_factory=list)
    welfare_interval_min: IntervalMinutes | None = None
    required_licence_types: LicenceTypes = Field(default_factory=list)


class SiteUpdate(InputSchema):
    name: Name | MISSING = MISSING
    address: ShortText | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    supervisor_ids: SupervisorIds | MISSING = MISSING
    welfare_interval_min: IntervalMinutes | None = None
    required_licence_types: LicenceTypes | MISSING = MISSING
    archived: bool | MISSING = MISSING


class SiteQuery(PageQuery):
    client_id: UUID | None = None
    archived: bool = Field(default=False, description="Also true for an archived client's sites")


class SiteSummary(OutputSchema):
    """A site as guards and client users see it."""

    id: UUID
    client_id: UUID
    name: str
    address: str
    lat: float
    lng: float
    archived: bool


class SiteOut(SiteSummary):
    welfare_interval_min: int | None
    required_licence_types: list[str]
    supervisor_ids: list[UUID] = Field(default_factory=list)


class VisibleSite(RootModel[SiteOut | SiteSummary]):
    pass


class SitePage(Page[SiteOut | SiteSummary]):
    pass


class SiteItemQuery(PageQuery):
    site_id: UUID | None = None


class CheckpointCreate(InputSchema):
    site_id: UUID
    name: Name
    lat: Latitude
    lng: Longitude
    instruction: ShortText | None = None
    nfc_uid: NfcUid | None = None


class CheckpointUpdate(InputSchema):
    name: Name | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    instruction: ShortText | None = None
    nfc_uid: NfcUid | None = None
    active: bool | MISSING = MISSING


class CheckpointOut(OutputSchema):
    id: UUID
    site_id: UUID
    name: str
    lat: float
    lng: float
    instruction: str | None
    nfc_uid: str | None
    qr_code: str
    active: bool


class CheckpointPage(Page[CheckpointOut]):
    pass


class RouteCreate(InputSchema):
    site_id: UUID
    name: Name
    checkpoint_ids: CheckpointIds
    max_gap_min: MaxGapMinutes
    tour_interval_min: IntervalMinutes | None = None


class RouteUpdate(InputSchema):
    name: Name | MISSING = MISSING
    checkpoint_ids: CheckpointIds | MISSING = MISSING
    max_gap_min: MaxGapMinutes | MISSING = MISSING
    tour_interval_min: IntervalMinutes | None = None


class RouteOut(OutputSchema):
    id: UUID
    site_id: UUID
    name: str
    checkpoint_ids: list[UUID]
    max_gap_min: int
    tour_interval_min: int | None
    archived: bool
    revision_id: UUID


class RoutePage(Page[RouteOut]):
    pass
