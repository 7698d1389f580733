from uuid import UUID

from watchpost.accounts.models import PLANNER_ROLES, Role, User
from watchpost.accounts.queries import select_users_with_access
from watchpost.alerts.models import Alert, AlertType
from watchpost.core.rows import list_rows
from watchpost.sites.queries import get_supervisor_ids_by_site


def list_recipient_ids(alert: Alert) -> set[UUID]:
    """Returns who is notified first. Never empty, since a company always has an active admin."""
    planners = list_rows(select_users_with_access().where(User.role.in_(PLANNER_ROLES)))
    admin_ids = {user.id for user in planners if user.role == Role.ADMIN}
    on_duty_ids = {user.id for user in planners if user.on_duty}
    if alert.type == AlertType.ALARM or alert.site_id is None:
        return on_duty_ids | admin_ids

    site_supervisor_ids = set(get_supervisor_ids_by_site([alert.site_id])[alert.site_id])
    if site_supervisor_ids & on_duty_ids:
        return site_supervisor_ids
    return site_supervisor_ids | (on_duty_ids or admin_ids)
