"""The timers of welfare checks and of tour frequencies. Every time here is the server's."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from watchpost.alerts.lifecycle_service import mark_done_late, raise_alert, resolve_alert
from watchpost.alerts.models import Alert, AlertTimer, AlertType, Resolution
from watchpost.core.clock import get_current_time
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_row, find_row, get_row, list_rows, lock_row
from watchpost.scheduling.models import MAX_SHIFT_DURATION
from watchpost.sites.models import Route, Site
from watchpost.timekeeping.models import TimeEntry

# Later items of the same backlog may still meet a deadline that has already passed.
_BACKLOG_DELAY = timedelta(seconds=10)
# An older entry that is still open is a forgotten check-out.
_MAX_ENTRY_AGE = MAX_SHIFT_DURATION + timedelta(hours=2)


def select_locked_timers(condition: ColumnElement[bool]) -> Select[AlertTimer]:
    statement = select(AlertTimer).where(condition).order_by(AlertTimer.id).with_for_update()
    return statement.execution_options(populate_existing=True)


def lock_timers(condition: ColumnElement[bool]) -> list[AlertTimer]:
    return list_rows(select_locked_timers(condition))


def start_welfare_timer(entry: TimeEntry, start_at: datetime) -> None:
    if interval_min := get_row(Site, entry.site_id).welfare_interval_min:
        timers = lock_timers(AlertTimer.time_entry_id == entry.id)
        new_timer = AlertTimer(
            type=AlertType.WELFARE_CHECK, site_id=entry.site_id, time_entry_id=entry.id
        )
        _start_timer(timers[0] if timers else new_timer, interval_min, start_at)
        emit_after_commit("timer:changed", {}, [entry.guard_id])


def start_tour_timer(route_id: UUID, start_at: datetime) -> None:
    """Leaves a running timer alone, so that a handover does not postpone the next tour."""
    route = lock_row(Route, route_id)
    if route.tour_interval_min is None:
        return
    timers = lock_timers(AlertTimer.route_id == route.id)
    new_timer = AlertTimer(type=AlertType.MISSED_TOUR, site_id=route.site_id, route_id=route.id)
    if not timers or not _is_running(timers[0], route.tour_interval_min, start_at):
        _start_timer(timers[0] if timers else new_timer, route.tour_interval_min, start_at)


def reset_timer(timer: AlertTimer, done_at: datetime, resolution: Resolution) -> None:
    """Records that the duty was done, and corrects the alerts that its late arrival caused."""
    period = timer.deadline_at - timer.started_at
    for alert in _lock_alerts_since(timer, done_at):
        if alert.occurred_at < done_at + period:
            resolve_alert(alert, resolution)
    if done_at <= timer.started_at:
        return
    if done_at > timer.deadline_at and (late_alert := _build_alert(timer)):
        late_alert.done_late_at = done_at
        mark_done_late(raise_alert(late_alert), done_at)
    _start_timer(timer, timer.interval_min, done_at)


def resolve_off_duty_alerts(timer: AlertTimer, check_out_at: datetime) -> None:
    for alert in _lock_alerts_since(timer, check_out_at):
        if _find_responsible_entry(timer, alert.occurred_at) is None:
            resolve_alert(alert, Resolution.CHECKED_OUT_BEFORE_DEADLINE)


def expire_timer(timer: AlertTimer) -> None:
    timer.check_at = None
    if alert := _build_alert(timer):
        raise_alert(alert)


def _start_timer(timer: AlertTimer, interval_min: int, start_at: datetime) -> None:
    timer.interval_min, timer.started_at = interval_min, start_at
    timer.check_at = max(timer.deadline_at, get_current_time() + _BACKLOG_DELAY)
    add_row(timer)
    if timer.route_id:
        guard_ids = select(TimeEntry.guard_id).where(
            TimeEntry.site_id == timer.site_id, TimeEntry.check_out_at.is_(None)
        )
        emit_after_commit("timer:changed", {}, list_rows(guard_ids))


def _is_running(timer: AlertTimer, interval_min: int, instant: datetime) -> bool:
    if timer.interval_min != interval_min:
        return False
    if instant < timer.due_at:
        return True
    return instant < timer.deadline_at and _find_responsible_entry(timer, timer.due_at) is not None


def _lock_alerts_since(timer: AlertTimer, instant: datetime) -> list[Alert]:
    statement = select(Alert).where(Alert.timer_id == timer.id, Alert.occurred_at >= instant)
    return list_rows(statement.with_for_update())


def _find_responsible_entry(timer: AlertTimer, instant: datetime) -> TimeEntry | None:
    """Returns the entry of a guard who had the timer's duty at `instant`."""
    statement = select(TimeEntry).where(
        TimeEntry.check_out_at.is_(None) | (TimeEntry.check_out_at > instant)
    )
    if timer.time_entry_id:
        return find_row(statement.where(TimeEntry.id == timer.time_entry_id))
    return find_row(
        statement.where(
            TimeEntry.site_id == timer.site_id,
            TimeEntry.check_in_at.between(instant - _MAX_ENTRY_AGE, instant),
        ).order_by(TimeEntry.check_in_at)
    )


def _is_duty_required(timer: AlertTimer) -> bool:
    if timer.route_id is None:
        return get_row(Site, timer.site_id).welfare_interval_min is not None
    route = get_row(Route, timer.route_id)
    return route.tour_interval_min is not None and not route.archived


def _build_alert(timer: AlertTimer) -> Alert | None:
    """Returns None if the duty was switched off, or no guard had it at the deadline."""
    entry = _find_responsible_entry(timer, timer.deadline_at)
    if entry is None or not _is_duty_required(timer):
        return None
    return Alert(
        type=timer.type,
        cause_key=f"{timer.type}:{timer.id}:{timer.due_at.timestamp()}",
        occurred_at=timer.deadline_at,
        due_at=timer.due_at,
        timer_id=timer.id,
        site_id=timer.site_id,
        route_id=timer.route_id,
        shift_id=entry.shift_id,
        guard_id=entry.guard_id,
    )
