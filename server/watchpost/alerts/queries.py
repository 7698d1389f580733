from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select

from watchpost.accounts.models import PLANNER_ROLES, Role, User
from watchpost.accounts.queries import get_company, select_users_with_access
from watchpost.alerts.models import Alert, AlertStatus, AlertTimer, AlertType
from watchpost.alerts.schemas import (
    AlarmOut,
    AlertOut,
    AlertOverview,
    AlertQuery,
    EmergencyContact,
    GuardAlertState,
    TimerOut,
)
from watchpost.core.local_time import get_day_range
from watchpost.core.rows import find_row, get_row, get_rows_by_id, list_rows
from watchpost.sites.models import Checkpoint, Route, Site
from watchpost.timekeeping.models import TimeEntry
from watchpost.timekeeping.queries import find_open_entry

IS_UNCLOSED = Alert.status.in_([AlertStatus.OPEN, AlertStatus.ACKNOWLEDGED])
IS_OPEN_ALARM = (Alert.type == AlertType.ALARM) & IS_UNCLOSED


def select_own_alarms(guard_id: UUID) -> Select[Alert]:
    return select(Alert).where(Alert.guard_id == guard_id, Alert.type == AlertType.ALARM)


def find_open_alarm(guard_id: UUID) -> Alert | None:
    """Returns the guard's latest alarm that is not closed."""
    statement = select_own_alarms(guard_id).where(IS_UNCLOSED)
    return find_row(statement.order_by(Alert.created_at.desc()))


def select_matching_alerts(query: AlertQuery) -> Select[Alert]:
    statement = select(Alert).filter_by(
        **query.get_filters("type", "status", "site_id", "tour_run_id")
    )
    if query.client_id:
        site_ids = select(Site.id).where(Site.client_id == query.client_id)
        statement = statement.where(Alert.site_id.in_(site_ids))
    if query.from_date:
        range_start, _ = get_day_range(query.from_date, query.from_date, get_company().zone)
        statement = statement.where(Alert.created_at >= range_start)
    if query.to_date:
        _, range_end = get_day_range(query.to_date, query.to_date, get_company().zone)
        statement = statement.where(Alert.created_at < range_end)
    return statement


def count_open_alerts() -> int:
    return find_row(select(func.count(Alert.id)).where(Alert.status == AlertStatus.OPEN)) or 0


def get_alert_overview() -> AlertOverview:
    escalating = select(Alert).where(
        Alert.status == AlertStatus.OPEN, Alert.escalate_at.is_not(None)
    )
    return AlertOverview(
        open_count=count_open_alerts(),
        emergencies=serialize_alerts(list_rows(escalating.order_by(Alert.created_at))),
    )


def serialize_alerts(alerts: Sequence[Alert]) -> list[AlertOut]:
    if not alerts:
        return []
    user_ids = [user_id for alert in alerts for user_id in (alert.guard_id, alert.acknowledged_by)]
    users = get_rows_by_id(User, user_ids)
    sites = get_rows_by_id(Site, [alert.site_id for alert in alerts])
    routes = get_rows_by_id(Route, [alert.route_id for alert in alerts])
    checkpoints = get_rows_by_id(Checkpoint, [alert.checkpoint_id for alert in alerts])

    def serialize_alert(alert: Alert) -> AlertOut:
        output = AlertOut.model_validate(alert)
        if alert.guard_id:
            guard = users[alert.guard_id]
            output.guard_name, output.guard_phone = guard.full_name, guard.phone
        if alert.acknowledged_by:
            output.acknowledged_by_name = users[alert.acknowledged_by].full_name
        if alert.site_id:
            output.site_name = sites[alert.site_id].name
        if alert.route_id:
            output.route_name = routes[alert.route_id].name
        if alert.checkpoint_id:
            output.checkpoint_name = checkpoints[alert.checkpoint_id].name
        return output

    return [serialize_alert(alert) for alert in alerts]


def serialize_alarm(alarm: Alert) -> AlarmOut:
    output = AlarmOut.model_validate(alarm)
    if alarm.acknowledged_by:
        output.acknowledged_by_name = get_row(User, alarm.acknowledged_by).full_name
    return output


def get_guard_alert_state(guard_id: UUID) -> GuardAlertState:
    alarm = find_open_alarm(guard_id)
    return GuardAlertState(
        emergency_contact=_find_emergency_contact(),
        open_alarm=serialize_alarm(alarm) if alarm else None,
        timers=[TimerOut.model_validate(timer) for timer in _list_timers(guard_id)],
    )


def select_open_entries(guard_id: UUID) -> Select[TimeEntry]:
    return select(TimeEntry).where(TimeEntry.guard_id == guard_id, TimeEntry.check_out_at.is_(None))


def _list_timers(guard_id: UUID) -> list[AlertTimer]:
    entry = find_open_entry(guard_id)
    if entry is None:
        return []
    route_ids = select(Route.id).where(Route.site_id == entry.site_id)
    return list_rows(
        select(AlertTimer).where(
            (AlertTimer.time_entry_id == entry.id) | AlertTimer.route_id.in_(route_ids)
        )
    )


def _find_emergency_contact() -> EmergencyContact | None:
    if phone := get_company().control_room_phone:
        return EmergencyContact(phone=phone, full_name=None)
    planner = find_row(
        select_users_with_access()
        .where(User.role.in_(PLANNER_ROLES), User.phone.is_not(None))
        .order_by(User.on_duty.desc(), User.role == Role.ADMIN, User.full_name)
    )
    return EmergencyContact.model_validate(planner) if planner else None
