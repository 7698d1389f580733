"""Works off report tasks: claim in one transaction, render outside, publish in another."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select

from watchpost.accounts.queries import get_company, list_client_user_ids
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session, read_transaction, write_transaction
from watchpost.core.events import emit_after_commit
from watchpost.core.files import delete_file_after_commit, store_file
from watchpost.core.languages import format_day
from watchpost.core.local_time import get_day_range
from watchpost.core.rows import add_row, get_row, list_rows, lock_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.reports.drafts import Draft, create_draft
from watchpost.reports.formats import join_details
from watchpost.reports.models import PatrolReport, ReportTask
from watchpost.reports.queries import find_current_revision
from watchpost.reports.record_queries import load_site_records
from watchpost.reports.renderer import render_pdf
from watchpost.reports.retries import get_retry_delay
from watchpost.sites.models import Site
from watchpost.sites.queries import list_site_viewer_ids

_MIN_REVISION_INTERVAL = timedelta(hours=1)


@dataclass(frozen=True)
class ReportKey:
    company_id: UUID
    site_id: UUID
    date: date


def update_nightly_report(key: ReportKey) -> None:
    """Makes the first or the next revision. If this raises, the tasks fall due again."""
    with write_transaction(key.company_id):
        task_ids = _claim_tasks(key, get_current_time())
    if not task_ids:
        return
    with read_transaction(key.company_id):
        draft = create_nightly_draft(key.site_id, key.date)
    if draft is None:
        with write_transaction(key.company_id):
            _delete_tasks(task_ids)
        return
    pdf = render_pdf(draft.content)
    with store_file(draft.report.file_name, pdf) as stored_name, write_transaction(key.company_id):
        draft.report.stored_name = stored_name
        if _publish_revision(draft.report):
            _delete_tasks(task_ids)
        else:
            delete_file_after_commit(stored_name)


def create_nightly_draft(site_id: UUID, report_date: date) -> Draft | None:
    """Returns None if the date had no tour, or if its current revision says the same."""
    day = get_day_range(report_date, report_date, get_company().zone)
    records = load_site_records(get_row(Site, site_id), day)
    if not records.tours:
        return None
    current = find_current_revision(site_id, report_date)
    draft = create_draft(records, _get_next_revision(current))
    is_unchanged = current is not None and current.content_digest == draft.report.content_digest
    return None if is_unchanged else draft


def _get_next_revision(current: PatrolReport | None) -> int:
    return current.revision + 1 if current and current.revision else 1


def _claim_tasks(key: ReportKey, current_time: datetime) -> list[UUID]:
    """Postpones the due tasks, which hides them from other processes, and returns their ids."""
    lock_row(Site, key.site_id)
    statement = select(ReportTask).filter_by(site_id=key.site_id, date=key.date)
    tasks = list_rows(statement.where(ReportTask.due_at <= current_time))
    current = find_current_revision(key.site_id, key.date)
    if current and current_time < current.generated_at + _MIN_REVISION_INTERVAL:
        for task in tasks:
            task.due_at = current.generated_at + _MIN_REVISION_INTERVAL
        return []
    for task in tasks:
        task.due_at = current_time + get_retry_delay(task.attempt_count)
        task.attempt_count += 1
    return [task.id for task in tasks]


def _delete_tasks(task_ids: list[UUID]) -> None:
    get_session().execute(delete(ReportTask).where(ReportTask.id.in_(task_ids)))


def _publish_revision(report: PatrolReport) -> bool:
    """Returns False if another process has published this revision meanwhile."""
    site = lock_row(Site, report.site_id)
    current = find_current_revision(report.site_id, report.date)
    if report.revision != _get_next_revision(current):
        return False
    report.email_due_at = get_current_time()
    add_row(report)
    if current:
        current.superseded_at, current.email_due_at = report.generated_at, None
    else:
        _notify_client_users(report, site)
    emit_after_commit("report:changed", {}, list_site_viewer_ids(site.id))
    return True


def _notify_client_users(report: PatrolReport, site: Site) -> None:
    notify_users(
        list_client_user_ids(report.client_id),
        type="report_ready",
        category=Category.REPORTS,
        build_text=lambda: (
            _("Your patrol report is ready"),
            join_details(site.name, format_day(report.date)),
        ),
        subject={"report_id": report.id},
    )
