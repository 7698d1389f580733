import datetime as dt
from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.core.schemas import InputSchema, LocalDate, OutputSchema, Page, PageQuery, Timestamp


class ReportCreate(InputSchema):
    site_id: UUID
    range_start: Timestamp | None = Field(default=None, description="By default, yesterday 18:00")
    range_end: Timestamp | None = Field(
        default=None, description="Exclusive, and cut at the current time. By default, today 08:00"
    )


class ReportQuery(PageQuery):
    client_id: UUID | None = None
    site_id: UUID | None = None
    date: LocalDate | None = None
    include_superseded: bool = Field(
        default=False, description="Adds earlier revisions. Ignored for client users"
    )


class ReportFields(OutputSchema):
    id: UUID
    client_id: UUID
    site_id: UUID
    date: dt.date
    range_start: datetime
    range_end: datetime
    pdf_path: str
    file_name: str
    generated_at: datetime
    revision: int | None = Field(description="Null for a report that was requested for a period")
    superseded_at: datetime | None
    expires_at: datetime | None
    tour_count: int
    scan_percent: int | None
    incident_count: int


class ReportOut(ReportFields):
    site_name: str


class ReportPage(Page[ReportOut]):
    pass
