"""Client users receive these, so they hold no note, phone number, position or tag value."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from watchpost.core.schemas import OutputSchema, Page, PageQuery
from watchpost.tours.models import TourStatus


class CoverageQuery(PageQuery):
    client_id: UUID | None = None


class CoverageState(StrEnum):
    COVERED = "covered"
    SHORT = "short"
    UNCOVERED = "uncovered"
    NO_SHIFT = "no_shift"


class CoverageGuard(OutputSchema):
    full_name: str
    on_duty_since: datetime


class CoverageTour(OutputSchema):
    id: UUID
    route_name: str
    status: TourStatus
    started_at: datetime
    ended_at: datetime | None
    next_index: int
    checkpoint_count: int
    scan_count: int
    skipped_indexes: list[int]


class SiteCoverage(OutputSchema):
    id: UUID = Field(description="The site's id")
    client_id: UUID
    name: str
    address: str
    state: CoverageState
    planned_guard_count: int = Field(description="The published shifts that run now")
    guards: list[CoverageGuard] = Field(description="On duty now, without overdue entries")
    current_tours: list[CoverageTour] = Field(
        description="The tours under way, or else today's last one"
    )
    tour_count: int = Field(description="Started today")
    scan_percent: int | None = Field(description="Of the checkpoints due in today's tours")
    incident_count: int = Field(description="Occurred today")
    last_scanned_at: datetime | None
    next_shift_start_at: datetime | None


class CoveragePage(Page[SiteCoverage]):
    pass


class CoverageDay(OutputSchema):
    date: date
    planned_minutes: int = Field(description="For today, up to now")
    covered_minutes: int
    due_checkpoint_count: int
    scan_count: int


class SiteCoverageDetail(SiteCoverage):
    tours: list[CoverageTour] = Field(description="Today's, the latest first")
    days: list[CoverageDay] = Field(description="The last 30 days, ending with today")
