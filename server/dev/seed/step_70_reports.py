"""The latest nightly reports of one client, rendered in this process to keep the start fast."""

from sqlalchemy import delete, select

from dev.seed.company import Sample
from watchpost.core.database import get_session
from watchpost.core.dependencies import get_config
from watchpost.core.files import store_file
from watchpost.core.rows import add_row, list_rows
from watchpost.reports.change_tracking import get_report_due_time
from watchpost.reports.models import ReportTask
from watchpost.reports.nightly_service import create_nightly_draft
from watchpost.reports.pdf.document import build_pdf

_REPORT_COUNTS = {"park": 2, "office": 1}


def seed(sample: Sample) -> None:
    is_due = ReportTask.due_at <= sample.current_time
    for site_key, report_count in _REPORT_COUNTS.items():
        site_id = sample.sites[site_key].id
        dates = select(ReportTask.date).where(ReportTask.site_id == site_id, is_due).distinct()
        for report_date in list_rows(dates.order_by(ReportTask.date.desc()).limit(report_count)):
            if draft := create_nightly_draft(site_id, report_date):
                report, pdf = draft.report, build_pdf(draft.content, get_config().files_directory)
                report.generated_at = get_report_due_time(report_date, sample.company.zone)
                with store_file(report.file_name, pdf) as report.stored_name:
                    add_row(report)
    # The job would otherwise make up, push and mail three weeks of reports.
    get_session().execute(delete(ReportTask).where(is_due))
