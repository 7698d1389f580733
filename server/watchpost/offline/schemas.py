from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.alerts.schemas import GuardAlertState
from watchpost.core.schemas import OutputSchema
from watchpost.instructions.schemas import SiteBriefing
from watchpost.scheduling.schemas import GuardShiftOut
from watchpost.sites.schemas import SiteSummary
from watchpost.timekeeping.schemas import TimeEntryOut
from watchpost.tours.schemas import TourRunDetail


class OfflineSite(SiteSummary):
    welfare_interval_min: int | None


class OfflineRoute(OutputSchema):
    """The current revision of a route."""

    id: UUID
    site_id: UUID
    name: str
    revision_id: UUID
    checkpoint_ids: list[UUID]
    max_gap_min: int
    tour_interval_min: int | None


class OfflineCheckpoint(OutputSchema):
    id: UUID
    site_id: UUID
    name: str
    lat: float
    lng: float
    instruction: str | None
    nfc_digest: str | None = Field(description="SHA-256 of the normalized UID, in hexadecimal")
    qr_digest: str = Field(description="SHA-256 of the QR code's value, in hexadecimal")


class Relief(OutputSchema):
    """The shift that takes over from `shift_id` at its site."""

    shift_id: UUID
    has_checked_in: bool


class OfflineSnapshot(OutputSchema):
    range_end: datetime = Field(description="Shifts that start from this time are not included")
    shifts: list[GuardShiftOut]
    sites: list[OfflineSite]
    routes: list[OfflineRoute]
    checkpoints: list[OfflineCheckpoint]
    time_entries: list[TimeEntryOut] = Field(description="Those of `shifts`, and the open one")
    tour_run: TourRunDetail | None = Field(description="The active tour, or else the last one")
    reliefs: list[Relief]
    site_briefings: list[SiteBriefing]
    alerts: GuardAlertState
