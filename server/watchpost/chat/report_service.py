from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role, User
from watchpost.accounts.queries import list_user_ids
from watchpost.chat import queries
from watchpost.chat.models import Message, MessageReport, MessageReportStatus
from watchpost.chat.schemas import MessageReportCreate
from watchpost.chat.service import emit_message
from watchpost.core.clock import get_current_time
from watchpost.core.errors import RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import add_row, find_row, get_row, list_rows, lock_row
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users


def report_message(actor: Actor, body: MessageReportCreate) -> MessageReport:
    """A user's second report of one message returns their first."""
    message = lock_row(Message, queries.get_visible_message(actor, body.message_id).id)
    report_key = {"message_id": message.id, "reporter_id": actor.id}
    if earlier_report := find_row(select(MessageReport).filter_by(**report_key)):
        return earlier_report

    report = add_row(MessageReport(reason=body.reason, **report_key))
    reporter_name = get_row(User, actor.id).full_name
    admin_ids = list_user_ids(Role.ADMIN)
    notify_users(
        set(admin_ids) - {actor.id},
        type="message_reported",
        category=Category.STAFF,
        build_text=lambda: (
            _("Message reported"),
            _("%(name)s reported a chat message.", name=reporter_name),
        ),
        subject={"message_report_id": report.id},
    )
    emit_after_commit("message_report:changed", {"id": report.id}, admin_ids)
    return report


def decide_report(actor: Actor, report_id: UUID, status: MessageReportStatus) -> MessageReport:
    """Decides every open report of the same message."""
    message = lock_row(Message, get_row(MessageReport, report_id).message_id)
    report = lock_row(MessageReport, report_id)
    if report.status != MessageReportStatus.OPEN:
        raise RuleError(
            "report_decided",
            _("This report has already been decided."),
            f"message_report_id={report.id} has status={report.status}",
        )

    open_reports = select(MessageReport).filter_by(message_id=message.id, status=report.status)
    for open_report in list_rows(open_reports):
        open_report.status = status
        open_report.decided_by = actor.id
        open_report.decided_at = get_current_time()
    if status == MessageReportStatus.REMOVED:
        message.ciphertext = None
        emit_message("message:changed", message, queries.list_member_ids(message.conversation_id))
    emit_after_commit("message_report:changed", {"id": report.id}, list_user_ids(Role.ADMIN))
    return report
