from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from watchpost.core.database import get_session
from watchpost.notifications.models import Notification


def select_own_notifications(user_id: UUID) -> Select[Notification]:
    return select(Notification).where(Notification.user_id == user_id)


def count_unread_notifications(user_id: UUID) -> int:
    statement = select(func.count(Notification.id)).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    return get_session().execute(statement).scalar_one()


def find_first_receipt_time(subject_id: UUID) -> datetime | None:
    """Returns when a device first confirmed a notification about the subject."""
    return get_session().scalar(
        select(func.min(Notification.received_at)).where(Notification.subject_id == subject_id)
    )
