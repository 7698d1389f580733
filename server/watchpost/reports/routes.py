from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.files import SignedUrl, create_signed_url, describe_download, send_download
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.reports import queries, service
from watchpost.reports.models import PatrolReport
from watchpost.reports.schemas import ReportCreate, ReportOut, ReportPage, ReportQuery

_READER_ROLES = (*PLANNER_ROLES, Role.CLIENT)

blueprint = create_blueprint("reports")


@blueprint.get("/reports")
@require_roles(*_READER_ROLES)
@blueprint.input(ReportQuery, location="query", arg_name="query")
@blueprint.output(ReportPage)
@transactional
def list_reports(query: ReportQuery) -> Response:
    """Lists the nightly reports and those that the caller requested, the latest date first."""
    statement = queries.select_matching_reports(get_actor(), query)
    sort_columns = (PatrolReport.date, PatrolReport.generated_at, PatrolReport.id)
    page = paginate(statement, query, sort_columns, descending=True)
    items = queries.serialize_reports(page.items)
    return create_json_response(ReportPage(items=items, next_cursor=page.next_cursor))


@blueprint.post("/reports")
@require_roles(*_READER_ROLES)
@blueprint.input(ReportCreate, arg_name="body")
@blueprint.output(ReportOut, 201)
def create_report(body: ReportCreate) -> ReportOut:
    """Generates a report for up to 31 days, by default last night. It is kept for 7 days."""
    return service.create_requested_report(get_actor(), body)


@blueprint.get("/reports/<uuid:report_id>/file")
@require_roles(*_READER_ROLES)
@blueprint.doc(responses=describe_download(queries.PDF_CONTENT_TYPE))
@transactional
def download_report(report_id: UUID) -> Response:
    return send_download(queries.get_report_download(get_actor(), report_id))


@blueprint.post("/reports/<uuid:report_id>/signed-url")
@require_roles(*_READER_ROLES)
@blueprint.output(SignedUrl, 201)
@transactional
def create_report_url(report_id: UUID) -> SignedUrl:
    """Returns a URL of the PDF that works for 60 seconds without a token."""
    return create_signed_url(queries.get_report_download(get_actor(), report_id))
