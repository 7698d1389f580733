from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from watchpost.core.schemas import InputSchema, LocalDate, OutputSchema, Page, RequiredNote
from watchpost.core.spreadsheets import SpreadsheetFormat
from watchpost.leave.models import LeaveType
from watchpost.timesheets.entry_schemas import CorrectionOut, TimesheetEntry


class TimesheetRange(InputSchema):
    from_date: LocalDate
    to_date: LocalDate = Field(description="Included. The range covers at most 366 days")


class TimesheetFilters(InputSchema):
    client_id: UUID | None = None
    site_id: UUID | None = None
    guard_id: UUID | None = None


class TimesheetQuery(TimesheetRange, TimesheetFilters):
    pass


class ExportTable(StrEnum):
    ENTRIES = "entries"
    GUARD_TOTALS = "guard_totals"
    SITE_TOTALS = "site_totals"


class TimesheetExportQuery(TimesheetFilters):
    from_date: LocalDate | None = Field(
        default=None, description="Omit both dates to export all records of `guard_id`"
    )
    to_date: LocalDate | None = None
    format: SpreadsheetFormat = SpreadsheetFormat.XLSX
    table: ExportTable = Field(
        default=ExportTable.ENTRIES, description="The table of a CSV file. XLSX has all of them"
    )


class HourTotals(OutputSchema):
    planned_minutes: float
    worked_minutes: float
    break_minutes: float
    overtime_minutes: float


class GuardTotals(HourTotals):
    guard_id: UUID
    guard_name: str
    employee_number: str | None
    leave_day_count: int
    unresolved_count: int


class SiteTotals(HourTotals):
    site_id: UUID
    site_name: str
    client_name: str
    unresolved_count: int


class TimesheetOverview(HourTotals):
    guards: list[GuardTotals]
    sites: list[SiteTotals]
    unresolved_count: int
    is_locked: bool = Field(description="Whether approved periods cover the whole range")


class DayTotals(HourTotals):
    date: date
    leave_type: LeaveType | None


class MissedShift(OutputSchema):
    """A shift that has ended without a time entry."""

    id: UUID
    site_name: str
    start_at: datetime
    end_at: datetime


class GuardTimesheet(GuardTotals):
    days: list[DayTotals]
    entries: list[TimesheetEntry]
    missed_shifts: list[MissedShift]
    corrections: list[CorrectionOut] = Field(description="Those that ask for a missing entry")
    is_locked: bool


class PayPeriodReopening(InputSchema):
    reason: RequiredNote


class PayPeriodOut(OutputSchema):
    id: UUID
    from_date: date
    to_date: date
    approved_by_name: str
    approved_at: datetime
    reopened_by_name: str | None
    reopened_at: datetime | None
    reopen_reason: str | None


class PayPeriodPage(Page[PayPeriodOut]):
    pass
