"""What tours and time records report, so that alerts are raised and resolved.

Every time parameter is in the server's time (`FieldItem.convert_to_server_time`).
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from watchpost.alerts import timer_service
from watchpost.alerts.lifecycle_service import (
    emit_alert_changed,
    find_alert,
    mark_done_late,
    raise_alert,
    resolve_alert,
)
from watchpost.alerts.models import Alert, AlertTimer, AlertType, Resolution, SkipCause
from watchpost.core.rows import list_rows
from watchpost.scheduling.models import Shift
from watchpost.sites.models import Route
from watchpost.timekeeping.models import TimeEntry
from watchpost.tours.models import Scan, TourRun

_LOCK_LATE_CHECK_IN_ALERTS = (
    select(Alert)
    .where(Alert.shift_id == bindparam("shift_id"), Alert.type == AlertType.LATE_CHECK_IN)
    .with_for_update()
)
_SELECT_TIMED_ROUTE_IDS = (
    select(Route.id)
    .where(Route.site_id == bindparam("site_id"))
    .where(Route.tour_interval_min.is_not(None), ~Route.archived)
    .order_by(Route.id)
)
_SELECT_OPEN_ENTRY_IDS = select(TimeEntry.id).where(
    TimeEntry.guard_id == bindparam("guard_id"), TimeEntry.check_out_at.is_(None)
)
_LOCK_WELFARE_TIMERS = timer_service.select_locked_timers(
    AlertTimer.time_entry_id.in_(_SELECT_OPEN_ENTRY_IDS)
)


def record_check_in(entry: TimeEntry, checked_in_at: datetime) -> None:
    for alert in list_rows(_LOCK_LATE_CHECK_IN_ALERTS, shift_id=entry.shift_id):
        if checked_in_at <= alert.occurred_at:
            resolve_alert(alert, Resolution.CHECKED_IN_ON_TIME)
        else:
            mark_done_late(alert, checked_in_at)

    timer_service.start_welfare_timer(entry, checked_in_at)
    for route_id in list_rows(_SELECT_TIMED_ROUTE_IDS, site_id=entry.site_id):
        timer_service.start_tour_timer(route_id, checked_in_at)


def record_check_out(entry: TimeEntry, checked_out_at: datetime) -> None:
    """Expects `entry.check_out_at` to be set."""
    route_ids = select(Route.id).where(Route.site_id == entry.site_id)
    condition = (AlertTimer.time_entry_id == entry.id) | AlertTimer.route_id.in_(route_ids)
    for timer in timer_service.lock_timers(condition):
        timer_service.resolve_off_duty_alerts(timer, checked_out_at)
        if timer.type == AlertType.WELFARE_CHECK:
            timer_service.reset_timer(timer, checked_out_at, Resolution.CONFIRMED_ON_TIME)


def record_tour_start(tour: TourRun, started_at: datetime) -> None:
    for timer in timer_service.lock_timers(AlertTimer.route_id == tour.route_id):
        timer_service.reset_timer(timer, started_at, Resolution.TOUR_STARTED_ON_TIME)


def record_scan(tour: TourRun, scan: Scan, scanned_at: datetime, *, is_on_time: bool) -> None:
    """`is_on_time` says that the gap before `scan` was within the route's maximum."""
    if not is_on_time:
        alert = build_skip_alert(tour, scan.checkpoint_index, scan.checkpoint_id, scanned_at)
        alert.skip_cause, alert.done_late_at = SkipCause.OVERDUE, scanned_at
        mark_done_late(raise_alert(alert), scanned_at)
    elif early_alert := find_alert(_get_skip_key(tour, scan.checkpoint_index)):
        resolve_alert(early_alert, Resolution.SCANNED_ON_TIME)
    record_welfare_confirmation(tour.guard_id, scanned_at)


def record_welfare_confirmation(guard_id: UUID, confirmed_at: datetime) -> None:
    for timer in list_rows(_LOCK_WELFARE_TIMERS, guard_id=guard_id):
        timer_service.reset_timer(timer, confirmed_at, Resolution.CONFIRMED_ON_TIME)


def raise_skipped_checkpoint(
    tour: TourRun,
    checkpoint_index: int,
    checkpoint_id: UUID,
    *,
    cause: SkipCause,
    occurred_at: datetime,
    reason: str | None = None,
) -> None:
    """If the checkpoint is already overdue, its alert takes `cause` and `reason` instead."""
    new_alert = build_skip_alert(tour, checkpoint_index, checkpoint_id, occurred_at)
    new_alert.skip_cause, new_alert.skip_reason = cause, reason
    alert = raise_alert(new_alert)
    if alert is not new_alert and cause != SkipCause.OVERDUE:
        alert.skip_cause, alert.skip_reason = cause, reason
        emit_alert_changed(alert)


def raise_late_check_in(shift: Shift, deadline_at: datetime) -> None:
    raise_alert(
        Alert(
            type=AlertType.LATE_CHECK_IN,
            # A shift that is moved can be late again.
            cause_key=f"{AlertType.LATE_CHECK_IN}:{shift.id}:{shift.start_at.timestamp()}",
            occurred_at=deadline_at,
            due_at=shift.start_at,
            site_id=shift.site_id,
            shift_id=shift.id,
            guard_id=shift.guard_id,
        )
    )


def _get_skip_key(tour: TourRun, checkpoint_index: int) -> str:
    return f"{AlertType.SKIPPED_CHECKPOINT}:{tour.id}:{checkpoint_index}"


def build_skip_alert(
    tour: TourRun, checkpoint_index: int, checkpoint_id: UUID, occurred_at: datetime
) -> Alert:
    return Alert(
        type=AlertType.SKIPPED_CHECKPOINT,
        cause_key=_get_skip_key(tour, checkpoint_index),
        occurred_at=occurred_at,
        site_id=tour.site_id,
        shift_id=tour.shift_id,
        guard_id=tour.guard_id,
        route_id=tour.route_id,
        tour_run_id=tour.id,
        checkpoint_id=checkpoint_id,
        checkpoint_index=checkpoint_index,
    )
