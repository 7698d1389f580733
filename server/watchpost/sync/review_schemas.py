from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from watchpost.core.schemas import InputSchema, Note, OutputSchema, Page, Timestamp


class PayloadPreview(InputSchema):
    """What the review queue shows of a payload, whatever its type."""

    occurred_at: Timestamp | None = None
    text: Note | None = Field(
        default=None, validation_alias=AliasChoices("description", "reason", "text")
    )


class RejectedItem(OutputSchema):
    id: UUID
    user_id: UUID
    user_name: str
    type: str
    occurred_at: datetime | None
    text: str | None = Field(description="What the guard wrote, if the item has any text")
    received_at: datetime
    code: str | None
    message: str | None


class RejectedItemPage(Page[RejectedItem]):
    pass


class RejectedItemIds(InputSchema):
    ids: list[UUID] = Field(min_length=1, max_length=500)


class ReapplyFailure(OutputSchema):
    id: UUID
    code: str
    message: str


class ReapplyResult(OutputSchema):
    applied_count: int
    failures: list[ReapplyFailure] = Field(description="These items stay in the queue")
