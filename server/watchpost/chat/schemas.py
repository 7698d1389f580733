from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, model_validator

from watchpost.accounts.models import Role
from watchpost.chat.models import MessageReportStatus, ReportReason
from watchpost.core.schemas import InputSchema, MessageText, OutputSchema, Page, PageQuery


class ChatContact(OutputSchema):
    id: UUID
    full_name: str
    role: Role


class ChatContactPage(Page[ChatContact]):
    pass


class MessageOut(OutputSchema):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str
    text: str | None = Field(description="Null if the message was removed")
    created_at: datetime


class MessagePage(Page[MessageOut]):
    pass


class MessageQuery(PageQuery):
    after: UUID | None = Field(default=None, description="Lists later messages, oldest first")
    before: UUID | None = Field(default=None, description="Lists earlier messages, newest first")


class ConversationOut(OutputSchema):
    id: UUID
    title: str = Field(description="The name of the site, or of the other user")
    site_id: UUID | None
    peer: ChatContact | None = Field(description="Null in a site's group")
    last_message: MessageOut | None
    unread_count: int
    others_read_sequence: int = Field(description="The last message that anyone else has read")
    is_blocked: bool = Field(description="Whether the caller blocks the other user")
    can_send: bool


class ConversationPage(Page[ConversationOut]):
    pass


class ConversationCreate(InputSchema):
    user_id: UUID


class ConversationJoin(InputSchema):
    conversation_ids: list[UUID] = Field(max_length=500)

    @model_validator(mode="before")
    @classmethod
    def wrap_id_list(cls, payload: Any) -> Any:
        return {"conversation_ids": payload} if isinstance(payload, list) else payload


class ConversationReference(InputSchema):
    conversation_id: UUID


class MessageSend(ConversationReference):
    id: UUID
    text: MessageText


class MessageSendResult(OutputSchema):
    id: UUID
    status: Literal["applied", "duplicate"]


class MessageAcknowledgement(InputSchema):
    message_id: UUID


class MessageReportCreate(InputSchema):
    message_id: UUID
    reason: ReportReason


class MessageReportDecision(InputSchema):
    status: Literal["dismissed", "removed"]


class MessageReportQuery(PageQuery):
    is_open: bool | None = None


class MessageReportOut(OutputSchema):
    id: UUID
    reason: ReportReason
    status: MessageReportStatus
    reporter_name: str
    site_name: str | None = Field(description="Null for a one-to-one conversation")
    message: MessageOut
    created_at: datetime
    decided_at: datetime | None


class MessageReportPage(Page[MessageReportOut]):
    pass
