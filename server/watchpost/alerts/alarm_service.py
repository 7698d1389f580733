from contextlib import suppress
from uuid import UUID

from watchpost.alerts.lifecycle_service import emit_alert_changed, raise_alert
from watchpost.alerts.models import Alert, AlertType
from watchpost.alerts.queries import select_open_entries, select_own_alarms
from watchpost.alerts.schemas import AlarmPayload, FalseAlarmPayload
from watchpost.core.errors import NotFoundError
from watchpost.core.field_items import FieldItem
from watchpost.core.rows import find_row, get_row
from watchpost.scheduling.queries import get_field_shift


def raise_alarm(item: FieldItem[AlarmPayload]) -> Alert:
    payload = item.payload
    occurred_at = payload.occurred_at and item.convert_to_server_time(payload.occurred_at)
    alarm = Alert(
        id=item.id,
        type=AlertType.ALARM,
        cause_key=f"{AlertType.ALARM}:{item.user_id}:{item.id}",
        occurred_at=occurred_at or item.received_at,
        guard_id=item.user_id,
    )
    alarm.shift_id, alarm.site_id = _find_shift_and_site_ids(item.user_id, payload.shift_id)
    if payload.lat is not None and payload.lng is not None:
        alarm.lat, alarm.lng, alarm.accuracy_m = payload.lat, payload.lng, payload.accuracy_m
    return raise_alert(alarm)


def report_false_alarm(item: FieldItem[FalseAlarmPayload]) -> None:
    """The alarm keeps escalating, because a guard can be forced to report this."""
    alarm = get_row(Alert, item.payload.alert_id, select_own_alarms(item.user_id))
    if alarm.false_alarm_at is None:
        reported_at = item.convert_to_server_time(item.payload.occurred_at)
        alarm.false_alarm_at = max(reported_at, alarm.occurred_at)
        emit_alert_changed(alarm)


def fill_alarm_position(alarm: Alert, lat: float, lng: float, accuracy_m: float | None) -> None:
    """An alarm that left without a GPS fix keeps the first position that follows it."""
    if alarm.lat is None:
        alarm.lat, alarm.lng, alarm.accuracy_m = lat, lng, accuracy_m
        emit_alert_changed(alarm)


def _find_shift_and_site_ids(
    guard_id: UUID, shift_id: UUID | None
) -> tuple[UUID | None, UUID | None]:
    entry = find_row(select_open_entries(guard_id))
    # The shift may have moved to another site, while the guard is where they checked in.
    if shift_id and not (entry and entry.shift_id == shift_id):
        with suppress(NotFoundError):
            shift = get_field_shift(guard_id, shift_id)
            return shift.id, shift.site_id
    return (entry.shift_id, entry.site_id) if entry else (None, None)
