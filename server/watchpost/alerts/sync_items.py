from watchpost.alerts import alarm_service, service
from watchpost.alerts.schemas import AlarmPayload, FalseAlarmPayload
from watchpost.core.field_items import FieldItem, FieldPayload, ItemType


def confirm_welfare(item: FieldItem[FieldPayload]) -> None:
    confirmed_at = item.convert_to_server_time(item.payload.occurred_at)
    service.record_welfare_confirmation(item.user_id, confirmed_at)


ITEM_TYPES = [
    ItemType("alarm", AlarmPayload, alarm_service.raise_alarm),
    ItemType("false_alarm", FalseAlarmPayload, alarm_service.report_false_alarm),
    ItemType("welfare_confirmation", FieldPayload, confirm_welfare),
]
