from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from watchpost.core.database import run_after_commit
from watchpost.core.jobs import DEADLINE_INTERVAL_SECONDS, Job, process_due_rows
from watchpost.core.rows import lock_row
from watchpost.core.tasks import run_in_background
from watchpost.notifications import delivery
from watchpost.notifications.models import Notification

_SELECT_IDS = select(Notification.company_id, Notification.id)


def retry_pushes(current_time: datetime) -> None:
    def retry_push(notification_id: UUID) -> None:
        notification = lock_row(Notification, notification_id)
        if notification.push_due_at and notification.push_due_at <= current_time:
            delivery.record_push_attempt(notification, current_time)
            run_after_commit(lambda: delivery.push_notifications([notification]))

    process_due_rows(_SELECT_IDS.where(Notification.push_due_at <= current_time), retry_push)


def send_fallback_emails(current_time: datetime) -> None:
    def send_email(notification_id: UUID) -> None:
        notification = lock_row(Notification, notification_id)
        if notification.email_due_at and notification.email_due_at <= current_time:
            delivery.record_email_attempt(notification, current_time)
            run_after_commit(
                lambda: run_in_background(lambda: delivery.mail_notification(notification))
            )

    process_due_rows(_SELECT_IDS.where(Notification.email_due_at <= current_time), send_email)


JOBS = [
    Job(retry_pushes, DEADLINE_INTERVAL_SECONDS),
    Job(send_fallback_emails, DEADLINE_INTERVAL_SECONDS),
]
