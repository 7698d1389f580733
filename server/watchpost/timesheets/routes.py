from uuid import UUID

from apiflask import FileSchema
from flask import Response
from sqlalchemy import select

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, STAFF_ROLES
from watchpost.core.database import read_transaction
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.schemas import PageQuery
from watchpost.core.spreadsheets import send_spreadsheet
from watchpost.timesheets import export_queries, period_service, summary_queries
from watchpost.timesheets.models import PayPeriod
from watchpost.timesheets.period_queries import serialize_periods
from watchpost.timesheets.queries import check_date_range
from watchpost.timesheets.schemas import (
    GuardTimesheet,
    PayPeriodOut,
    PayPeriodPage,
    PayPeriodReopening,
    TimesheetExportQuery,
    TimesheetOverview,
    TimesheetQuery,
    TimesheetRange,
)
from watchpost.workflows.approve_period import approve_period

blueprint = create_blueprint("timesheets")


@blueprint.get("/timesheets")
@require_roles(*PLANNER_ROLES)
@blueprint.input(TimesheetQuery, location="query", arg_name="query")
@blueprint.output(TimesheetOverview)
@transactional
def get_timesheet_overview(query: TimesheetQuery) -> Response:
    """Totals a date range by guard and by site."""
    check_date_range(query)
    return create_json_response(summary_queries.build_overview(query))


@blueprint.get("/timesheets/<uuid:guard_id>")
@require_roles(*STAFF_ROLES)
@blueprint.input(TimesheetRange, location="query", arg_name="query")
@blueprint.output(GuardTimesheet)
@transactional
def get_guard_timesheet(guard_id: UUID, query: TimesheetRange) -> Response:
    """Returns one guard's entries and daily totals."""
    check_date_range(query)
    summary_queries.check_timesheet_visible(get_actor(), guard_id)
    return create_json_response(summary_queries.build_guard_timesheet(guard_id, query))


@blueprint.get("/timesheets/export")
@require_roles(*STAFF_ROLES)
@blueprint.input(TimesheetExportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="application/octet-stream")
def export_timesheets(query: TimesheetExportQuery) -> Response:
    """Returns a CSV or XLSX file. A guard gets their own records."""
    actor = get_actor()
    if not actor.is_planner:
        query.guard_id = query.guard_id or actor.id
        summary_queries.check_timesheet_visible(actor, query.guard_id)
    with read_transaction(actor.company_id):
        dates = export_queries.resolve_date_range(query)
        tables = export_queries.build_tables(dates, query)
    return send_spreadsheet(tables, query.format, f"timesheets_{dates.from_date}_{dates.to_date}")


@blueprint.get("/pay-periods")
@require_roles(*PLANNER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PayPeriodPage)
@transactional
def list_pay_periods(query: PageQuery) -> PayPeriodPage:
    """Lists every approval, reopened ones too, latest period first."""
    sort_columns = [PayPeriod.end_at, PayPeriod.created_at, PayPeriod.id]
    page = paginate(select(PayPeriod), query, sort_columns, descending=True)
    return PayPeriodPage(items=serialize_periods(page.items), next_cursor=page.next_cursor)


@blueprint.post("/pay-periods")
@require_roles(*PLANNER_ROLES)
@blueprint.input(TimesheetRange, arg_name="body")
@blueprint.output(PayPeriodOut, 201)
@transactional
def approve_pay_period(body: TimesheetRange) -> PayPeriodOut:
    """Approves a date range, which locks its time entries."""
    return serialize_periods([approve_period(get_actor().id, body)])[0]


@blueprint.post("/pay-periods/<uuid:pay_period_id>/reopen")
@require_roles(*PLANNER_ROLES)
@blueprint.input(PayPeriodReopening, arg_name="body")
@blueprint.output(PayPeriodOut)
@transactional
def reopen_pay_period(pay_period_id: UUID, body: PayPeriodReopening) -> PayPeriodOut:
    period = period_service.reopen_period(get_actor().id, pay_period_id, body.reason)
    return serialize_periods([period])[0]
