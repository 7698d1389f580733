from datetime import datetime, time, timedelta
from uuid import UUID

from flask_babel import gettext as _

from watchpost.accounts.actor import Actor
from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session, read_transaction, write_transaction
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.files import delete_file_after_commit, store_file
from watchpost.core.local_time import get_local_date, resolve_local_time
from watchpost.core.rows import add_row, get_row
from watchpost.coverage.figures import Interval
from watchpost.reports.drafts import create_draft
from watchpost.reports.models import PatrolReport
from watchpost.reports.queries import serialize_reports
from watchpost.reports.record_queries import load_site_records
from watchpost.reports.renderer import render_pdf
from watchpost.reports.schemas import ReportCreate, ReportOut
from watchpost.sites.models import Site
from watchpost.sites.queries import select_visible_sites

_MAX_PERIOD = timedelta(days=31)
_REQUESTED_REPORT_LIFETIME = timedelta(days=7)
_NIGHT_START, _NIGHT_END = time(18), time(8)


def create_requested_report(actor: Actor, body: ReportCreate) -> ReportOut:
    """Opens its own transactions, and renders between them."""
    with read_transaction(actor.company_id):
        site = get_row(Site, body.site_id, select_visible_sites(actor))
        records = load_site_records(site, _resolve_period(body))
    draft = create_draft(records, revision=None)
    report, pdf = draft.report, render_pdf(draft.content)
    with store_file(report.file_name, pdf) as stored_name, write_transaction(actor.company_id):
        report.stored_name = stored_name
        report.requested_by = actor.id
        report.expires_at = get_current_time() + _REQUESTED_REPORT_LIFETIME
        add_row(report)
        emit_after_commit("report:changed", {}, [actor.id])
        return serialize_reports([report])[0]


def delete_expired_report(report_id: UUID) -> None:
    session = get_session()
    if report := session.get(PatrolReport, report_id, with_for_update=True):
        session.delete(report)
        delete_file_after_commit(report.stored_name)
        emit_after_commit("report:changed", {}, [report.requested_by])


def _resolve_period(body: ReportCreate) -> Interval:
    current_time, zone = get_current_time(), get_company().zone
    today = get_local_date(current_time, zone)
    start_at = body.range_start or resolve_local_time(today - timedelta(days=1), _NIGHT_START, zone)
    end_at = body.range_end or resolve_local_time(today, _NIGHT_END, zone)
    if start_at >= current_time:
        message = _("Choose a start in the past.")
        raise _create_period_error(message, "range_start", start_at, end_at)
    if end_at <= start_at:
        message = _("The end must be after the start.")
        raise _create_period_error(message, "range_end", start_at, end_at)
    # Python subtracts wall-clock times within one zone, so all of October counts as 31 days.
    if end_at.astimezone(zone) - start_at.astimezone(zone) > _MAX_PERIOD:
        message = _("A report covers at most %(limit)s days.", limit=_MAX_PERIOD.days)
        raise _create_period_error(message, "range_end", start_at, end_at)
    return start_at, min(end_at, current_time)


def _create_period_error(
    message: str, field: str, start_at: datetime, end_at: datetime
) -> RuleError:
    detail = (
        f"range_start={start_at.isoformat()} must be in the past, and range_end="
        f"{end_at.isoformat()} at most {_MAX_PERIOD.days} days after it"
    )
    return RuleError("invalid_period", message, detail, field=field)
