from uuid import UUID

from sqlalchemy import select

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES, Role
from watchpost.chat import report_service
from watchpost.chat.models import MessageReport, MessageReportStatus
from watchpost.chat.response_queries import serialize_reports
from watchpost.chat.schemas import (
    MessageReportCreate,
    MessageReportDecision,
    MessageReportOut,
    MessageReportPage,
    MessageReportQuery,
)
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import paginate

blueprint = create_blueprint("message-reports")


@blueprint.post("/message-reports")
@require_roles(*STAFF_ROLES)
@blueprint.input(MessageReportCreate, arg_name="body")
@blueprint.output(MessageReportOut, 201)
@transactional
def report_message(body: MessageReportCreate) -> MessageReportOut:
    return serialize_reports([report_service.report_message(get_actor(), body)])[0]


@blueprint.get("/message-reports")
@require_roles(Role.ADMIN)
@blueprint.input(MessageReportQuery, location="query", arg_name="query")
@blueprint.output(MessageReportPage)
@transactional
def list_message_reports(query: MessageReportQuery) -> MessageReportPage:
    statement = select(MessageReport)
    if query.is_open is not None:
        is_open = MessageReport.status == MessageReportStatus.OPEN
        statement = statement.where(is_open if query.is_open else ~is_open)
    page = paginate(statement, query, [MessageReport.created_at, MessageReport.id], descending=True)
    return MessageReportPage(items=serialize_reports(page.items), next_cursor=page.next_cursor)


@blueprint.patch("/message-reports/<uuid:report_id>")
@require_roles(Role.ADMIN)
@blueprint.input(MessageReportDecision, arg_name="body")
@blueprint.output(MessageReportOut)
@transactional
def decide_message_report(report_id: UUID, body: MessageReportDecision) -> MessageReportOut:
    """The status `removed` deletes the message's text for everyone."""
    report = report_service.decide_report(get_actor(), report_id, MessageReportStatus(body.status))
    return serialize_reports([report])[0]
