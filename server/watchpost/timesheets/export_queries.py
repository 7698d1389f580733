"""The tables of a payroll export, with headers in the current language."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import func, select

from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import find_row
from watchpost.core.spreadsheets import CellValue, SpreadsheetFormat, Table
from watchpost.core.validation import validate_payload
from watchpost.timekeeping.models import TimeEntry
from watchpost.timesheets import queries
from watchpost.timesheets.entry_queries import serialize_entries
from watchpost.timesheets.entry_schemas import EntryState, TimesheetEntry
from watchpost.timesheets.schemas import (
    ExportTable,
    GuardTotals,
    HourTotals,
    SiteTotals,
    TimesheetExportQuery,
    TimesheetRange,
)

_MINUTES_PER_HOUR = 60


def resolve_date_range(query: TimesheetExportQuery) -> TimesheetRange:
    if query.guard_id and not query.from_date and not query.to_date:
        return _get_recorded_range(query.guard_id)
    dates = validate_payload(TimesheetRange, query.model_dump(exclude_none=True))
    queries.check_date_range(dates)
    return dates


def build_tables(dates: TimesheetRange, query: TimesheetExportQuery) -> list[Table]:
    """A CSV file holds the chosen table, followed by the unresolved entries if there are any."""
    timesheet = queries.load_timesheet(dates, query)
    guards, sites = queries.list_guard_totals(timesheet), queries.list_site_totals(timesheet)
    entries = serialize_entries(timesheet.batch)
    entry_cells = _build_entry_cells(entries, guards, sites)
    tables = {
        ExportTable.ENTRIES: _build_entry_table(timesheet, entries, entry_cells),
        ExportTable.GUARD_TOTALS: _build_guard_table(guards),
        ExportTable.SITE_TOTALS: _build_site_table(sites),
    }
    unresolved_table = _build_unresolved_table(entries, entry_cells)
    if query.format == SpreadsheetFormat.XLSX:
        return [*tables.values(), unresolved_table]
    return (
        [tables[query.table], unresolved_table] if unresolved_table.rows else [tables[query.table]]
    )


def _get_recorded_range(guard_id: UUID) -> TimesheetRange:
    zone, current_time = get_company().zone, get_current_time()
    first_check_in_at = find_row(
        select(func.min(TimeEntry.check_in_at)).where(TimeEntry.guard_id == guard_id)
    )
    return TimesheetRange(
        from_date=get_local_date(first_check_in_at or current_time, zone),
        to_date=get_local_date(current_time, zone),
    )


def _list_entry_headers() -> list[str]:
    return [
        *(_("Employee number"), _("Guard"), _("Client"), _("Site")),
        *(_("Planned start"), _("Planned end"), _("Start"), _("End")),
    ]


def _build_entry_cells(
    entries: Sequence[TimesheetEntry], guards: Sequence[GuardTotals], sites: Sequence[SiteTotals]
) -> dict[UUID, list[CellValue]]:
    """Returns, by entry id, the cells below `_list_entry_headers`."""
    zone = get_company().zone
    employee_numbers = {guard.guard_id: guard.employee_number for guard in guards}
    client_names = {site.site_id: site.client_name for site in sites}
    return {
        entry.id: [
            employee_numbers.get(entry.guard_id),
            entry.guard_name,
            client_names.get(entry.site_id),
            entry.site_name,
            _convert_to_local(entry.planned_start_at, zone),
            _convert_to_local(entry.planned_end_at, zone),
            _convert_to_local(entry.check_in_at, zone),
            _convert_to_local(entry.check_out_at, zone),
        ]
        for entry in entries
    }


def _convert_to_local(instant: datetime | None, zone: ZoneInfo) -> datetime | None:
    return instant.astimezone(zone) if instant else None


def _build_entry_table(
    timesheet: queries.Timesheet,
    entries: Sequence[TimesheetEntry],
    entry_cells: Mapping[UUID, list[CellValue]],
) -> Table:
    segments = queries.group_segments(timesheet.segments, lambda segment: segment.time_entry_id)
    headers = [
        *_list_entry_headers(),
        _("Breaks (min)"),
        _("Duration (h)"),
        _("Worked in period (h)"),
        _("Overtime in period (h)"),
        _("Flags"),
        _("Reason for edit"),
    ]
    rows = []
    for entry in entries:
        if entry.worked_minutes is None:
            continue
        in_period = HourTotals(**queries.sum_segments(segments[entry.id]))
        rows.append(
            [
                *entry_cells[entry.id],
                entry.break_minutes,
                entry.worked_minutes / _MINUTES_PER_HOUR,
                in_period.worked_minutes / _MINUTES_PER_HOUR,
                in_period.overtime_minutes / _MINUTES_PER_HOUR,
                " ".join(entry.flags),
                entry.edit_reason,
            ]
        )
    return Table(_("Entries"), headers, rows)


def _build_unresolved_table(
    entries: Sequence[TimesheetEntry], entry_cells: Mapping[UUID, list[CellValue]]
) -> Table:
    descriptions = {
        EntryState.OPEN: _("Not checked out"),
        EntryState.CORRECTION_PENDING: _("Correction request not decided"),
        EntryState.CHECK_OUT_UNCONFIRMED: _("Late check-out not reviewed"),
    }
    rows = [
        [*entry_cells[entry.id], descriptions[entry.state]]
        for entry in entries
        if entry.state != EntryState.COUNTED
    ]
    return Table(_("Unresolved"), [*_list_entry_headers(), _("Not counted because")], rows)


def _list_hour_headers() -> list[str]:
    return [_("Planned (h)"), _("Worked (h)"), _("Overtime (h)"), _("Breaks (h)")]


def _list_hours(totals: HourTotals) -> list[float]:
    minutes = [
        totals.planned_minutes,
        totals.worked_minutes,
        totals.overtime_minutes,
        totals.break_minutes,
    ]
    return [value / _MINUTES_PER_HOUR for value in minutes]


def _build_guard_table(guards: Sequence[GuardTotals]) -> Table:
    headers = [_("Employee number"), _("Guard"), *_list_hour_headers(), _("Leave days")]
    rows: list[list[CellValue]] = [
        [guard.employee_number, guard.guard_name, *_list_hours(guard), guard.leave_day_count]
        for guard in guards
    ]
    return Table(_("Totals by guard"), headers, rows)


def _build_site_table(sites: Sequence[SiteTotals]) -> Table:
    rows: list[list[CellValue]] = [
        [site.client_name, site.site_name, *_list_hours(site)] for site in sites
    ]
    return Table(_("Totals by site"), [_("Client"), _("Site"), *_list_hour_headers()], rows)
