import re
from uuid import UUID

from sqlalchemy import delete, select

from watchpost.core.database import get_session
from watchpost.core.rows import list_rows
from watchpost.notifications.models import Notification


def delete_user_notifications(user_id: UUID) -> None:
    """Deletes the user's inbox, and the notifications whose subject is the user."""
    get_session().execute(
        delete(Notification).where(
            (Notification.user_id == user_id) | (Notification.subject_id == user_id)
        )
    )


def replace_name(former_name: str, replacement: str) -> None:
    """Notifications store rendered text, so other users' inboxes hold a deleted user's name."""
    statement = select(Notification).where(
        Notification.title.contains(former_name, autoescape=True)
        | Notification.body.contains(former_name, autoescape=True)
    )
    name_pattern = re.compile(rf"(?<!\w){re.escape(former_name)}(?!\w)")
    for notification in list_rows(statement):
        notification.title = replacement.join(name_pattern.split(notification.title))
        notification.body = replacement.join(name_pattern.split(notification.body))
