"""Sends stored notifications by push and by e-mail, outside any transaction."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from typing import Any

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import update

from watchpost.accounts.models import User
from watchpost.accounts.queries import get_company, get_user_language, select_users_with_access
from watchpost.core.database import get_session, read_transaction, write_transaction
from watchpost.core.dependencies import MailError, MailMessage, PushError, get_dependencies
from watchpost.core.rows import find_row
from watchpost.core.tasks import run_in_background
from watchpost.notifications.models import Notification

PUSH_RETRY_DELAY = timedelta(seconds=10)
_MAX_PUSH_ATTEMPTS = 3
_MAX_EMAIL_RETRY_DELAY = timedelta(hours=1)
_MAX_EMAIL_ATTEMPTS = 30

logger = logging.getLogger(__name__)


def push_notifications(notifications: Sequence[Notification]) -> None:
    """Pushes concurrently, so that a slow relay delays no other recipient."""
    for notification in notifications:
        run_in_background(partial(_push_notification, notification))


def record_push_attempt(notification: Notification, current_time: datetime) -> None:
    notification.push_attempt_count += 1
    can_retry = notification.push_attempt_count < _MAX_PUSH_ATTEMPTS
    notification.push_due_at = current_time + PUSH_RETRY_DELAY if can_retry else None


def record_email_attempt(notification: Notification, current_time: datetime) -> None:
    delay = min(timedelta(minutes=2**notification.email_attempt_count), _MAX_EMAIL_RETRY_DELAY)
    notification.email_attempt_count += 1
    can_retry = notification.email_attempt_count < _MAX_EMAIL_ATTEMPTS
    notification.email_due_at = current_time + delay if can_retry else None


def mail_notification(notification: Notification) -> None:
    with read_transaction(notification.company_id):
        company = get_company()
        user = find_row(select_users_with_access().where(User.id == notification.user_id))
    if user and user.email:
        with force_locale(get_user_language(user, company)):
            text = "\n\n".join([notification.body, _("Open Watchpost for the details.")])
        try:
            get_dependencies().mailer.send(MailMessage(user.email, notification.title, text))
        except MailError as error:
            logger.warning("E-mail failed for notification_id=%s: %s", notification.id, error)
            return
    _update_notification(notification, email_due_at=None)


def _push_notification(notification: Notification) -> None:
    payload = {
        "id": str(notification.id),
        "type": notification.type,
        "category": notification.category,
        "title": notification.title,
        "body": notification.body,
        **notification.subject,
    }
    try:
        get_dependencies().push_gateway.send(notification.user_id, payload)
    except PushError as error:
        logger.warning("Push failed for notification_id=%s: %s", notification.id, error)
        return
    _update_notification(notification, push_due_at=None)


def _update_notification(notification: Notification, **values: Any) -> None:
    with write_transaction(notification.company_id):
        get_session().execute(
            update(Notification).where(Notification.id == notification.id).values(values)
        )
