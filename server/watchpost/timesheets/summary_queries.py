"""The bodies of the two timesheet screens."""

from uuid import UUID

from watchpost.accounts.actor import Actor
from watchpost.core.clock import get_current_time
from watchpost.core.errors import NotFoundError
from watchpost.core.rows import get_rows_by_id, list_rows
from watchpost.scheduling.models import ShiftStatus
from watchpost.sites.models import Site
from watchpost.timesheets import queries
from watchpost.timesheets.correction_queries import (
    select_missing_entry_requests,
    serialize_corrections,
)
from watchpost.timesheets.entry_queries import serialize_entries
from watchpost.timesheets.models import CorrectionRequest
from watchpost.timesheets.pay_calendar import list_dates
from watchpost.timesheets.schemas import (
    DayTotals,
    GuardTimesheet,
    MissedShift,
    TimesheetFilters,
    TimesheetOverview,
    TimesheetQuery,
    TimesheetRange,
)


def check_timesheet_visible(actor: Actor, guard_id: UUID) -> None:
    if not actor.is_planner and guard_id != actor.id:
        raise NotFoundError(f"No timesheet of guard_id={guard_id} is visible to the caller")


def build_overview(query: TimesheetQuery) -> TimesheetOverview:
    timesheet = queries.load_timesheet(query, query)
    return TimesheetOverview(
        guards=queries.list_guard_totals(timesheet),
        sites=queries.list_site_totals(timesheet),
        unresolved_count=len(timesheet.unresolved_entries),
        is_locked=timesheet.is_locked,
        **queries.sum_segments(timesheet.segments),
    )


def build_guard_timesheet(guard_id: UUID, dates: TimesheetRange) -> GuardTimesheet:
    timesheet = queries.load_timesheet(dates, TimesheetFilters(guard_id=guard_id))
    [totals] = queries.list_guard_totals(timesheet, guard_id)
    segments = queries.group_segments(timesheet.segments, lambda segment: segment.date)
    requests = select_missing_entry_requests(*timesheet.interval).filter_by(guard_id=guard_id)
    return GuardTimesheet(
        **totals.model_dump(),
        days=[
            DayTotals(
                date=local_date,
                leave_type=timesheet.leave_types.get((guard_id, local_date)),
                **queries.sum_segments(segments[local_date]),
            )
            for local_date in list_dates(dates.from_date, dates.to_date)
        ],
        entries=serialize_entries(timesheet.batch),
        missed_shifts=_list_missed_shifts(timesheet),
        corrections=serialize_corrections(
            list_rows(requests.order_by(CorrectionRequest.created_at))
        ),
        is_locked=timesheet.is_locked,
    )


def _list_missed_shifts(timesheet: queries.Timesheet) -> list[MissedShift]:
    current_time = get_current_time()
    shifts = [
        shift
        for shift in timesheet.shifts
        if shift.status == ShiftStatus.PUBLISHED and shift.end_at <= current_time
    ]
    sites = get_rows_by_id(Site, [shift.site_id for shift in shifts])
    return [
        MissedShift(
            id=shift.id,
            site_name=sites[shift.site_id].name,
            start_at=shift.start_at,
            end_at=shift.end_at,
        )
        for shift in sorted(shifts, key=lambda shift: shift.start_at)
    ]
