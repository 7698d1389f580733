from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from watchpost.accounts.models import Company
from watchpost.accounts.queries import get_company
from watchpost.alerts import lifecycle_service, service, timer_service
from watchpost.alerts.models import Alert, AlertTimer, AlertType
from watchpost.core.database import cross_company_transaction
from watchpost.core.jobs import DEADLINE_INTERVAL_SECONDS, Job, process_due_rows
from watchpost.core.rows import list_rows, lock_row
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from watchpost.sites.models import Route, Site
from watchpost.timekeeping.models import TimeEntry


def raise_late_check_ins(current_time: datetime) -> None:
    def check_shift(shift_id: UUID) -> None:
        shift = lock_row(Shift, shift_id)
        deadline_at = shift.start_at + timedelta(minutes=get_company().late_check_in_minutes)
        if shift.status == ShiftStatus.PUBLISHED and deadline_at <= current_time:
            service.raise_late_check_in(shift, deadline_at)

    with cross_company_transaction():
        grace_minute_counts = list_rows(select(Company.late_check_in_minutes).distinct())
    for minute_count in grace_minute_counts:
        company_ids = select(Company.id).where(Company.late_check_in_minutes == minute_count)
        statement = select(Shift.company_id, Shift.id).where(
            Shift.company_id.in_(company_ids),
            Shift.start_at <= current_time - timedelta(minutes=minute_count),
            _is_unreported_absence(current_time),
        )
        process_due_rows(statement, check_shift)


def _is_unreported_absence(current_time: datetime) -> ColumnElement[bool]:
    own_alerts = select(Alert.id).where(
        Alert.shift_id == Shift.id,
        Alert.type == AlertType.LATE_CHECK_IN,
        Alert.due_at == Shift.start_at,
    )
    return (
        (Shift.status == ShiftStatus.PUBLISHED)
        & (Shift.start_at > current_time - MAX_SHIFT_DURATION)
        & (Shift.end_at > current_time)
        & ~own_alerts.exists()
    )


def expire_timers(current_time: datetime) -> None:
    def check_timer(timer_id: UUID) -> None:
        timer = lock_row(AlertTimer, timer_id)
        if timer.check_at and timer.check_at <= current_time:
            timer_service.expire_timer(timer)

    timer_ids = select(AlertTimer.company_id, AlertTimer.id)
    process_due_rows(timer_ids.where(AlertTimer.check_at <= current_time), check_timer)


def escalate_alerts(current_time: datetime) -> None:
    def check_alert(alert_id: UUID) -> None:
        alert = lock_row(Alert, alert_id)
        if alert.escalate_at and alert.escalate_at <= current_time:
            lifecycle_service.escalate_alert(alert, current_time)

    alert_ids = select(Alert.company_id, Alert.id)
    process_due_rows(alert_ids.where(Alert.escalate_at <= current_time), check_alert)


def start_missing_timers(current_time: datetime) -> None:
    """Covers an interval that was set or changed mid-shift, and entries that an admin created."""
    is_open = TimeEntry.check_out_at.is_(None)
    welfare_timers = select(AlertTimer.id).where(
        AlertTimer.time_entry_id == TimeEntry.id,
        AlertTimer.interval_min == Site.welfare_interval_min,
    )
    process_due_rows(
        select(TimeEntry.company_id, TimeEntry.id)
        .join(Site, Site.id == TimeEntry.site_id)
        .where(is_open, Site.welfare_interval_min.is_not(None), ~welfare_timers.exists()),
        lambda entry_id: timer_service.start_welfare_timer(
            lock_row(TimeEntry, entry_id), current_time
        ),
    )

    tour_timers = select(AlertTimer.id).where(
        AlertTimer.route_id == Route.id, AlertTimer.interval_min == Route.tour_interval_min
    )
    process_due_rows(
        select(Route.company_id, Route.id).where(
            Route.site_id.in_(select(TimeEntry.site_id).where(is_open)),
            Route.tour_interval_min.is_not(None),
            ~Route.archived,
            ~tour_timers.exists(),
        ),
        lambda route_id: timer_service.start_tour_timer(route_id, current_time),
    )


JOBS = [
    Job(raise_late_check_ins, DEADLINE_INTERVAL_SECONDS),
    Job(start_missing_timers, interval_seconds=30),
    Job(expire_timers, DEADLINE_INTERVAL_SECONDS),
    Job(escalate_alerts, DEADLINE_INTERVAL_SECONDS),
]
