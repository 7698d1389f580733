from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.core.schemas import InputSchema, OutputSchema, Page
from watchpost.notifications.models import Category


class NotificationOut(OutputSchema):
    id: UUID
    type: str
    category: Category
    title: str
    body: str
    subject: dict[str, str] = Field(description="The ids that a tap opens, such as shift_id")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationOut]):
    pass


class UnreadCount(OutputSchema):
    unread_count: int


class ReadReceipt(InputSchema):
    ids: list[UUID] | None = Field(default=None, max_length=500, description="By default all")


class DeliveryReceipt(InputSchema):
    id: UUID
