"""The title and body of an alert's notification, in the current language."""

from flask_babel import gettext as _

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company
from watchpost.alerts.models import Alert, AlertType, SkipCause
from watchpost.core.languages import format_time
from watchpost.core.rows import get_row
from watchpost.sites.models import Checkpoint, Route, Site


def build_alert_text(alert: Alert) -> tuple[str, str]:
    site_name = get_row(Site, alert.site_id).name if alert.site_id else None
    guard_name = get_row(User, alert.guard_id).full_name if alert.guard_id else None
    title = _build_title(alert, guard_name)
    if alert.escalation_count:
        title = _("Not acknowledged yet: %(title)s", title=title)
    details = [site_name, _build_detail(alert, guard_name)]
    return title, " · ".join(detail for detail in details if detail)


def _build_title(alert: Alert, guard_name: str | None) -> str:
    if alert.type == AlertType.ALARM:
        return _("Alarm from %(guard)s", guard=guard_name)
    if alert.type == AlertType.WELFARE_CHECK:
        return _("%(guard)s missed a welfare check", guard=guard_name)
    if alert.type == AlertType.LATE_CHECK_IN:
        if guard_name is None:
            return _("Nobody has checked in")
        return _("%(guard)s has not checked in", guard=guard_name)
    if alert.checkpoint_id:
        checkpoint_name = get_row(Checkpoint, alert.checkpoint_id).name
        if alert.skip_cause == SkipCause.OVERDUE:
            return _("%(checkpoint)s is overdue", checkpoint=checkpoint_name)
        return _("%(checkpoint)s was skipped", checkpoint=checkpoint_name)
    route_name = get_row(Route, alert.route_id).name if alert.route_id else None
    return _("%(route)s was not started", route=route_name)


def _build_detail(alert: Alert, guard_name: str | None) -> str | None:
    zone = get_company().zone
    if alert.type == AlertType.ALARM:
        return _("Raised at %(time)s", time=format_time(alert.occurred_at, zone))
    if alert.due_at:
        return _("Due at %(time)s", time=format_time(alert.due_at, zone))
    return guard_name
