from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.models import User
from watchpost.alerts.models import Alert, AlertStatus, AlertType
from watchpost.alerts.queries import serialize_alerts
from watchpost.alerts.schemas import AlertDetail, AlertEvent, AlertEventType, PositionOut
from watchpost.core.rows import find_row, get_rows_by_id
from watchpost.notifications.models import Notification
from watchpost.operations.models import LivePosition

# A longer delay between an alarm and its arrival is worth a line in the timeline.
_MAX_PROMPT_ARRIVAL = timedelta(seconds=30)

_Step = tuple[AlertEventType, datetime | None, UUID | None]


def serialize_alert_detail(alert: Alert) -> AlertDetail:
    [output] = serialize_alerts([alert])
    return AlertDetail(
        **dict(output), timeline=_build_timeline(alert), position=_find_position(alert)
    )


def _build_timeline(alert: Alert) -> list[AlertEvent]:
    steps: list[_Step] = [
        *_list_first_steps(alert),
        (AlertEventType.ESCALATED, alert.first_escalated_at, None),
        (AlertEventType.FALSE_ALARM, alert.false_alarm_at, alert.guard_id),
        (AlertEventType.DONE_LATE, alert.done_late_at, None),
        (AlertEventType.ACKNOWLEDGED, alert.acknowledged_at, alert.acknowledged_by),
        (AlertEventType.RESOLVED, alert.resolved_at, None),
        (AlertEventType.CLOSED, alert.closed_at, alert.closed_by),
    ]
    users = get_rows_by_id(User, [user_id for _, _, user_id in steps])
    events = [
        AlertEvent(
            type=event_type,
            occurred_at=occurred_at,
            user_name=users[user_id].full_name if user_id else None,
        )
        for event_type, occurred_at, user_id in steps
        if occurred_at
    ]
    return sorted(events, key=lambda event: event.occurred_at)


def _list_first_steps(alert: Alert) -> list[_Step]:
    steps: list[_Step] = [(AlertEventType.RAISED, alert.created_at, None)]
    if alert.type == AlertType.ALARM:
        steps = [(AlertEventType.RAISED, alert.occurred_at, alert.guard_id)]
        if alert.created_at - alert.occurred_at > _MAX_PROMPT_ARRIVAL:
            steps.append((AlertEventType.RECEIVED, alert.created_at, None))
    confirmed = select(Notification).where(
        Notification.subject_id == alert.id, Notification.received_at.is_not(None)
    )
    if first := find_row(confirmed.order_by(Notification.received_at)):
        steps.append((AlertEventType.DELIVERED, first.received_at, first.user_id))
    return steps


def _find_position(alert: Alert) -> PositionOut | None:
    if alert.is_emergency and alert.status != AlertStatus.CLOSED:
        latest = find_row(select(LivePosition).where(LivePosition.guard_id == alert.guard_id))
        if latest and (alert.lat is None or latest.recorded_at >= alert.occurred_at):
            return PositionOut.model_validate(latest)
    if alert.lat is None or alert.lng is None:
        return None
    return PositionOut(
        lat=alert.lat, lng=alert.lng, accuracy_m=alert.accuracy_m, recorded_at=alert.occurred_at
    )
