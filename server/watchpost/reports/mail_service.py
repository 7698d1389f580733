"""Mails each revision of a nightly report to the client's contact address."""

import logging
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _

from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.database import run_after_commit, write_transaction
from watchpost.core.dependencies import Attachment, MailError, MailMessage, get_dependencies
from watchpost.core.files import get_file_path
from watchpost.core.rows import get_row, lock_row
from watchpost.reports.formats import format_full_date
from watchpost.reports.models import PatrolReport
from watchpost.reports.queries import PDF_CONTENT_TYPE
from watchpost.reports.retries import get_retry_delay
from watchpost.sites.models import Client, Site

# About three days. The report stays in the portal.
_MAX_ATTEMPT_COUNT = 75

logger = logging.getLogger(__name__)


def attempt_report_email(report_id: UUID) -> None:
    """Schedules the next attempt, and sends after the commit. A success cancels that attempt."""
    report, current_time = lock_row(PatrolReport, report_id), get_current_time()
    if report.email_due_at is None or report.email_due_at > current_time:
        return
    client = get_row(Client, report.client_id)
    is_enabled = client.email_reports and not client.archived
    if not is_enabled or report.email_attempt_count >= _MAX_ATTEMPT_COUNT:
        report.email_due_at = None
        return
    report.email_due_at = current_time + get_retry_delay(report.email_attempt_count)
    report.email_attempt_count += 1
    company = get_company()
    with force_locale(company.language):
        subject, text = _build_text(report, get_row(Site, report.site_id).name, company.name)
    run_after_commit(lambda: _send_email(report, client.contact_email, subject, text))


def _build_text(report: PatrolReport, site_name: str, company_name: str) -> tuple[str, str]:
    names = {"site": site_name, "date": format_full_date(report.date)}
    if report.revision == 1:
        subject = _("Patrol report: %(site)s, %(date)s", **names)
        introduction = _("Attached is the patrol report for %(site)s on %(date)s.", **names)
    else:
        subject = _("Corrected patrol report: %(site)s, %(date)s", **names)
        introduction = _(
            "Attached is revision %(number)s of the patrol report for %(site)s on %(date)s. "
            "It replaces the earlier one.",
            number=report.revision,
            **names,
        )
    figures = [
        f"{_('Tours')}: {report.tour_count}",
        f"{_('Checkpoints scanned')}: {report.scan_percent or 0}%",
        f"{_('Incidents')}: {report.incident_count}",
    ]
    return subject, "\n\n".join([introduction, "\n".join(figures), company_name])


def _send_email(report: PatrolReport, address: str, subject: str, text: str) -> None:
    pdf = get_file_path(report.stored_name).read_bytes()
    attachment = Attachment(report.file_name, PDF_CONTENT_TYPE, pdf)
    try:
        get_dependencies().mailer.send(MailMessage(address, subject, text, [attachment]))
    except MailError as error:
        logger.warning("E-mail failed for report_id=%s: %s", report.id, error)
        return
    with write_transaction(report.company_id):
        get_row(PatrolReport, report.id).email_due_at = None
