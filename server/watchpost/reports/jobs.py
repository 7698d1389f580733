import logging
from datetime import datetime
from threading import Lock

from sqlalchemy import event, select

from watchpost.core.database import cross_company_transaction, db, get_session
from watchpost.core.jobs import Job, process_due_rows
from watchpost.reports.change_tracking import add_report_tasks
from watchpost.reports.mail_service import attempt_report_email
from watchpost.reports.models import PatrolReport, ReportTask
from watchpost.reports.nightly_service import ReportKey, update_nightly_report
from watchpost.reports.service import delete_expired_report

REPORT_INTERVAL_SECONDS = 5

_SELECT_REPORT_IDS = select(PatrolReport.company_id, PatrolReport.id)
# A run on request waits for the scheduler's, and so returns only when no report is outstanding.
_generation_lock, _email_lock = Lock(), Lock()

logger = logging.getLogger(__name__)

event.listen(db.session, "before_flush", add_report_tasks)


def generate_nightly_reports(current_time: datetime) -> None:
    with _generation_lock:
        for key in _list_due_keys(current_time):
            try:
                update_nightly_report(key)
            except Exception:
                logger.exception("Report failed for site_id=%s and date=%s", key.site_id, key.date)


def send_report_emails(current_time: datetime) -> None:
    due_reports = _SELECT_REPORT_IDS.where(PatrolReport.email_due_at <= current_time)
    with _email_lock:
        process_due_rows(due_reports, attempt_report_email)


def delete_expired_reports(current_time: datetime) -> None:
    expired_reports = _SELECT_REPORT_IDS.where(PatrolReport.expires_at <= current_time)
    process_due_rows(expired_reports, delete_expired_report)


def _list_due_keys(current_time: datetime) -> list[ReportKey]:
    statement = select(ReportTask.company_id, ReportTask.site_id, ReportTask.date)
    with cross_company_transaction():
        rows = get_session().execute(statement.where(ReportTask.due_at <= current_time))
        return sorted({ReportKey(*row) for row in rows}, key=lambda key: key.date)


JOBS = [
    Job(generate_nightly_reports, REPORT_INTERVAL_SECONDS),
    Job(send_report_emails, REPORT_INTERVAL_SECONDS),
    Job(delete_expired_reports, interval_seconds=3600),
]
