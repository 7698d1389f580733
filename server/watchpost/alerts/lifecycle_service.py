"""The states of an alert, from raised to closed, with their notifications and events."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, select

from watchpost.accounts.queries import list_planner_ids
from watchpost.alerts.messages import build_alert_text
from watchpost.alerts.models import Alert, AlertStatus, AlertType, Resolution
from watchpost.alerts.recipients import list_recipient_ids
from watchpost.core.clock import get_current_time
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_row, find_unique_row, list_rows
from watchpost.notifications import service as notifications
from watchpost.notifications.models import Category, Notification

ESCALATION_INTERVAL = timedelta(seconds=60)

_LOCK_ALERT = select(Alert).where(Alert.cause_key == bindparam("cause_key")).with_for_update()


def find_alert(cause_key: str) -> Alert | None:
    """Locks the alert, so that a concurrent acknowledgement is not overwritten."""
    return find_unique_row(_LOCK_ALERT, cause_key=cause_key)


def raise_alert(alert: Alert) -> Alert:
    """Stores `alert`, unless its `cause_key` has one already, and returns the stored alert.

    The caller holds the lock of the tour, shift or timer that the key names.
    """
    if earlier_alert := find_alert(alert.cause_key):
        return earlier_alert
    if alert.is_emergency:
        alert.escalate_at = get_current_time() + ESCALATION_INTERVAL
    add_row(alert)
    _emit_alert_event("alert:new", alert)
    email_delay = (
        notifications.ALARM_EMAIL_DELAY
        if alert.is_emergency
        else notifications.UNCONFIRMED_EMAIL_DELAY
    )
    _notify_users(list_recipient_ids(alert), alert, email_delay)
    return alert


def escalate_alert(alert: Alert, current_time: datetime) -> None:
    alert.escalate_at = current_time + ESCALATION_INTERVAL
    alert.first_escalated_at = alert.first_escalated_at or current_time
    alert.escalation_count += 1
    planner_ids = set(list_planner_ids())
    notified_ids = set(
        list_rows(select(Notification.user_id).where(Notification.subject_id == alert.id))
    )
    # Each person gets one e-mail, however often the push is repeated.
    _notify_users(planner_ids & notified_ids, alert, email_delay=None)
    _notify_users(planner_ids - notified_ids, alert, notifications.ALARM_EMAIL_DELAY)
    emit_alert_changed(alert)


def resolve_alert(alert: Alert, resolution: Resolution) -> None:
    """Closes an alert that a late sync has shown to be unfounded."""
    if alert.resolved_at is None:
        alert.resolved_at, alert.resolution = get_current_time(), resolution
        alert.status = AlertStatus.CLOSED
        _stop_reminders(alert)
        emit_alert_changed(alert)


def mark_done_late(alert: Alert, done_at: datetime) -> None:
    if alert.done_late_at is None and alert.resolved_at is None:
        alert.done_late_at = done_at
        _stop_reminders(alert)
        emit_alert_changed(alert)


def change_alert(
    actor_id: UUID, alert: Alert, status: AlertStatus | None, note: str | None
) -> None:
    """The first acknowledgement and the first closing stand; a repeated one changes nothing."""
    if status == AlertStatus.OPEN and alert.status != AlertStatus.OPEN:
        raise RuleError(
            "alert_not_reopenable",
            _("An alert cannot be opened again."),
            f"status=open cannot follow status={alert.status}",
            field="status",
        )
    if note is not None:
        alert.note = note or None
    if status in (AlertStatus.ACKNOWLEDGED, AlertStatus.CLOSED):
        _acknowledge_alert(actor_id, alert)
    if status == AlertStatus.CLOSED and alert.status != AlertStatus.CLOSED:
        alert.status = AlertStatus.CLOSED
        alert.closed_by, alert.closed_at = actor_id, get_current_time()
    emit_alert_changed(alert)


def emit_alert_changed(alert: Alert) -> None:
    _emit_alert_event("alert:changed", alert)


def _acknowledge_alert(actor_id: UUID, alert: Alert) -> None:
    if alert.status == AlertStatus.OPEN:
        alert.status = AlertStatus.ACKNOWLEDGED
        alert.acknowledged_by, alert.acknowledged_at = actor_id, get_current_time()
        _stop_reminders(alert)


def _stop_reminders(alert: Alert) -> None:
    alert.escalate_at = None
    notifications.cancel_fallback_emails(alert.id)


def _notify_users(user_ids: Iterable[UUID], alert: Alert, email_delay: timedelta | None) -> None:
    notifications.notify_users(
        user_ids,
        type=alert.type,
        category=Category.ALARMS if alert.is_emergency else Category.ALERTS,
        build_text=lambda: build_alert_text(alert),
        subject={"alert_id": alert.id},
        email_delay=email_delay,
    )


def _emit_alert_event(name: str, alert: Alert) -> None:
    payload = {"id": alert.id, "type": alert.type, "status": alert.status, "site_id": alert.site_id}
    sender_id = alert.guard_id if alert.type == AlertType.ALARM else None
    emit_after_commit(name, payload, [*list_planner_ids(), sender_id])
