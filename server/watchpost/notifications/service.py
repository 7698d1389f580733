from collections.abc import Callable, Collection, Iterable, Mapping
from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from sqlalchemy import ColumnElement, bindparam, delete, update

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company, get_user_language, select_users_with_access
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session, run_after_commit
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_rows, list_rows
from watchpost.core.tasks import run_in_background
from watchpost.notifications.delivery import PUSH_RETRY_DELAY, push_notifications
from watchpost.notifications.models import Category, Notification

ALARM_EMAIL_DELAY = timedelta(seconds=15)
UNCONFIRMED_EMAIL_DELAY = timedelta(minutes=2)

_SELECT_RECIPIENTS = select_users_with_access().where(User.id.in_(bindparam("user_ids")))
_DELETE_SUBJECT_NOTIFICATIONS = (
    delete(Notification)
    .where(
        Notification.subject_id == bindparam("subject_id"),
        Notification.user_id.in_(bindparam("user_ids")),
    )
    .execution_options(synchronize_session=False)
)


def notify_users(
    user_ids: Iterable[UUID | None],
    *,
    type: str,
    category: Category,
    build_text: Callable[[], tuple[str, str]],
    subject: Mapping[str, UUID] | None = None,
    email_delay: timedelta | None = None,
) -> None:
    """Stores one notification per user with access, and pushes them after the commit.

    `build_text` returns the title and body, and is called in each recipient's language.
    With `email_delay`, a notification that no device has confirmed by then is mailed. That of an
    alarm is mailed even if confirmed, unless `cancel_fallback_emails` was called.
    """
    unique_ids = {user_id for user_id in user_ids if user_id}
    if not unique_ids:
        return
    company, current_time, subject = get_company(), get_current_time(), subject or {}
    notifications = []
    for user in list_rows(_SELECT_RECIPIENTS, user_ids=list(unique_ids)):
        with force_locale(get_user_language(user, company)):
            title, body = build_text()
        notification = Notification(
            user_id=user.id,
            type=type,
            category=category,
            title=title,
            body=body,
            subject={name: str(row_id) for name, row_id in subject.items()},
            subject_id=next(iter(subject.values()), None),
        )
        if category not in user.muted_categories:
            # The first attempt follows the commit. The job repeats it if this process dies.
            notification.push_attempt_count = 1
            notification.push_due_at = current_time + PUSH_RETRY_DELAY
            notification.email_due_at = current_time + email_delay if email_delay else None
        notifications.append(notification)
    add_rows(notifications)

    unmuted = [notification for notification in notifications if notification.push_due_at]
    if unmuted:
        run_after_commit(lambda: run_in_background(lambda: push_notifications(unmuted)))


def cancel_fallback_emails(subject_id: UUID) -> None:
    get_session().execute(
        update(Notification).where(Notification.subject_id == subject_id).values(email_due_at=None)
    )


def delete_subject_notifications(user_ids: Collection[UUID], subject_id: UUID) -> None:
    parameters = {"subject_id": subject_id, "user_ids": list(user_ids)}
    get_session().execute(_DELETE_SUBJECT_NOTIFICATIONS, parameters)


def mark_received(user_id: UUID, notification_id: UUID) -> None:
    _record_receipt((Notification.user_id == user_id) & (Notification.id == notification_id))


def mark_read(user_id: UUID, notification_ids: Collection[UUID] | None) -> None:
    """Marks all of the user's notifications if `notification_ids` is None."""
    condition = Notification.user_id == user_id
    if notification_ids is not None:
        condition &= Notification.id.in_(notification_ids)
    _record_reading(user_id, condition)


def mark_subject_read(user_id: UUID, subject_id: UUID) -> None:
    _record_reading(
        user_id, (Notification.user_id == user_id) & (Notification.subject_id == subject_id)
    )


def _record_reading(user_id: UUID, condition: ColumnElement[bool]) -> None:
    condition &= Notification.read_at.is_(None)
    _record_receipt(condition)
    get_session().execute(update(Notification).where(condition).values(read_at=get_current_time()))
    emit_after_commit("notification:changed", {}, [user_id])


def _record_receipt(condition: ColumnElement[bool]) -> None:
    unconfirmed = update(Notification).where(condition, Notification.received_at.is_(None))
    session = get_session()
    session.execute(
        unconfirmed.where(Notification.category != Category.ALARMS).values(email_due_at=None)
    )
    session.execute(unconfirmed.values(received_at=get_current_time()))
