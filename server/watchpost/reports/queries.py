from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.actor import Actor
from watchpost.core.files import Download
from watchpost.core.rows import find_row, get_row, get_rows_by_id
from watchpost.reports.models import PatrolReport
from watchpost.reports.schemas import ReportFields, ReportOut, ReportQuery
from watchpost.sites.models import Site

PDF_CONTENT_TYPE = "application/pdf"
_IS_CURRENT = PatrolReport.superseded_at.is_(None)


def select_visible_reports(actor: Actor) -> Select[PatrolReport]:
    statement = select(PatrolReport).where(
        PatrolReport.requested_by.is_(None) | (PatrolReport.requested_by == actor.id)
    )
    if actor.is_planner:
        return statement
    # An earlier revision can hold an incident whose release was withdrawn.
    return statement.where(PatrolReport.client_id == actor.client_id, _IS_CURRENT)


def select_matching_reports(actor: Actor, query: ReportQuery) -> Select[PatrolReport]:
    filters = query.get_filters("client_id", "site_id", "date")
    statement = select_visible_reports(actor).filter_by(**filters)
    return statement if query.include_superseded else statement.where(_IS_CURRENT)


def find_current_revision(site_id: UUID, report_date: date) -> PatrolReport | None:
    statement = select(PatrolReport).filter_by(site_id=site_id, date=report_date)
    return find_row(statement.where(PatrolReport.revision.is_not(None), _IS_CURRENT))


def get_report_download(actor: Actor, report_id: UUID) -> Download:
    report = get_row(PatrolReport, report_id, select_visible_reports(actor))
    return Download(report.stored_name, PDF_CONTENT_TYPE, report.file_name)


def serialize_reports(reports: Sequence[PatrolReport]) -> list[ReportOut]:
    sites = get_rows_by_id(Site, [report.site_id for report in reports])
    return [
        ReportOut(**dict(ReportFields.model_validate(report)), site_name=sites[report.site_id].name)
        for report in reports
    ]
