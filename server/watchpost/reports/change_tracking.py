"""Adds a `ReportTask` in the transaction of each write that can alter a nightly report.

The job then reads only what has changed, however old the date and however long the downtime.
The listener sees ORM objects, and misses bulk `insert()` and `update()` statements.
"""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import get_history

from watchpost.accounts.queries import get_company
from watchpost.core.clock import get_current_time
from watchpost.core.local_time import get_local_date, resolve_local_time
from watchpost.incidents.models import Incident
from watchpost.reports.models import ReportTask
from watchpost.sites.models import Client, Site
from watchpost.timekeeping.models import TimeEntry
from watchpost.tours.models import TourRun

_REPORT_TIME = time(2)
# A report is made at least this long after its date has ended, so it holds nothing more recent.
_MIN_REPORTED_AGE = timedelta(hours=1)

_SiteInstant = tuple[UUID, datetime]


def get_report_due_time(report_date: date, zone: ZoneInfo) -> datetime:
    return resolve_local_time(report_date + timedelta(days=1), _REPORT_TIME, zone)


def add_report_tasks(session: Session, *_flush_arguments: object) -> None:
    """Listens to `before_flush`."""
    new_tours = [(row.site_id, row.started_at) for row in session.new if isinstance(row, TourRun)]
    reported_until = get_current_time() - _MIN_REPORTED_AGE
    late_changes = [
        (site_id, instant)
        for row in (*session.new, *session.dirty)
        for site_id, instant in _list_affected_instants(session, row)
        if instant < reported_until
    ]
    if not (new_tours or late_changes):
        return
    zone = get_company().zone
    site_dates = {
        (site_id, get_local_date(instant, zone)) for site_id, instant in new_tours + late_changes
    }
    session.add_all(
        ReportTask(site_id=site_id, date=local_date, due_at=get_report_due_time(local_date, zone))
        for site_id, local_date in site_dates
    )


def _list_affected_instants(session: Session, row: object) -> list[_SiteInstant]:
    # Each scan and skip also changes its tour, and each visible photo its incident.
    if isinstance(row, TourRun):
        return [(row.site_id, row.started_at)]
    if isinstance(row, Incident):
        return [(row.site_id, row.occurred_at)]
    if isinstance(row, TimeEntry):
        # The history also has the values from before an edit.
        histories = [get_history(row, name) for name in ("check_in_at", "check_out_at")]
        return [(row.site_id, value) for history in histories for value in history.sum() if value]
    if isinstance(row, Client) and get_history(row, "auto_release_incidents").deleted:
        unreleased_incidents = (
            select(Incident.site_id, Incident.occurred_at)
            .join(Site, Site.id == Incident.site_id)
            .where(Site.client_id == row.id, Incident.released_at.is_(None))
        )
        return [(site_id, instant) for site_id, instant in session.execute(unreleased_incidents)]
    return []
