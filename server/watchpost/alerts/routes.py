from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.alerts import alarm_service, lifecycle_service, queries
from watchpost.alerts.detail_queries import serialize_alert_detail
from watchpost.alerts.models import Alert
from watchpost.alerts.schemas import (
    AlarmOut,
    AlarmPayload,
    AlertCreate,
    AlertDetail,
    AlertOverview,
    AlertPage,
    AlertQuery,
    AlertUpdate,
)
from watchpost.core.field_items import FieldItem, create_direct_item
from watchpost.core.http import create_blueprint, create_json_response
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row, lock_row

blueprint = create_blueprint("alerts")


@blueprint.get("/alerts")
@require_roles(*PLANNER_ROLES)
@blueprint.input(AlertQuery, location="query", arg_name="query")
@blueprint.output(AlertPage)
@transactional
def list_alerts(query: AlertQuery) -> Response:
    """Lists alerts, newest first. The dates are company-local and both are included."""
    statement = queries.select_matching_alerts(query)
    page = paginate(statement, query, [Alert.created_at, Alert.id], descending=True)
    items = queries.serialize_alerts(page.items)
    return create_json_response(AlertPage(items=items, next_cursor=page.next_cursor))


@blueprint.post("/alerts")
@require_roles(Role.GUARD)
@blueprint.input(AlertCreate, arg_name="body")
@blueprint.output(AlarmOut, 201)
@transactional
def create_alarm(body: AlertCreate) -> AlarmOut:
    """Raises an alarm. The server raises every other type of alert itself."""
    item: FieldItem[AlarmPayload] = create_direct_item(get_actor().id, body)
    return queries.serialize_alarm(alarm_service.raise_alarm(item))


@blueprint.get("/alerts/overview")
@require_roles(*PLANNER_ROLES)
@blueprint.output(AlertOverview)
@transactional
def get_alert_overview() -> AlertOverview:
    return queries.get_alert_overview()


@blueprint.get("/alerts/<uuid:alert_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output(AlertDetail)
@transactional
def get_alert(alert_id: UUID) -> AlertDetail:
    return serialize_alert_detail(get_row(Alert, alert_id))


@blueprint.patch("/alerts/<uuid:alert_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(AlertUpdate, arg_name="body")
@blueprint.output(AlertDetail)
@transactional
def update_alert(alert_id: UUID, body: AlertUpdate) -> AlertDetail:
    """Acknowledges or closes an alert, or changes its note. The first acknowledgement wins."""
    alert = lock_row(Alert, alert_id)
    lifecycle_service.change_alert(get_actor().id, alert, body.status, body.note)
    return serialize_alert_detail(alert)


@blueprint.get("/me/alarms/<uuid:alert_id>")
@require_roles(Role.GUARD)
@blueprint.output(AlarmOut)
@transactional
def get_own_alarm(alert_id: UUID) -> AlarmOut:
    alarm = get_row(Alert, alert_id, queries.select_own_alarms(get_actor().id))
    return queries.serialize_alarm(alarm)
