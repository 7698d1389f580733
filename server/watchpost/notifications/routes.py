from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import ALL_ROLES
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.schemas import PageQuery
from watchpost.notifications import queries, service
from watchpost.notifications.models import Notification
from watchpost.notifications.schemas import NotificationPage, ReadReceipt, UnreadCount

blueprint = create_blueprint("notifications")


@blueprint.get("/notifications")
@require_roles(*ALL_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(NotificationPage)
@transactional
def list_notifications(query: PageQuery) -> RowPage[Notification]:
    statement = queries.select_own_notifications(get_actor().id)
    return paginate(statement, query, [Notification.created_at, Notification.id], descending=True)


@blueprint.get("/notifications/unread-count")
@require_roles(*ALL_ROLES)
@blueprint.output(UnreadCount)
@transactional
def get_unread_notification_count() -> UnreadCount:
    return UnreadCount(unread_count=queries.count_unread_notifications(get_actor().id))


@blueprint.post("/notifications/read")
@require_roles(*ALL_ROLES)
@blueprint.input(ReadReceipt, arg_name="body")
@blueprint.output({}, 204)
@transactional
def mark_notifications_read(body: ReadReceipt) -> str:
    service.mark_read(get_actor().id, body.ids)
    return ""
