from enum import StrEnum
from typing import Any

from pydantic import Field

from watchpost.core.schemas import InputSchema, Name, OutputSchema, Timestamp


class SyncItem(InputSchema):
    """Its content is validated when it is applied, so that a bad item rejects only itself."""

    id: Name = Field(description="A UUID")
    type: Name
    payload: Any = None


class SyncBatch(InputSchema):
    sent_at: Timestamp = Field(description="The device's clock at this attempt")
    items: list[SyncItem] = Field(max_length=200)


class SyncStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class SyncResult(OutputSchema):
    id: str
    status: SyncStatus
    code: str | None
    message: str | None


class SyncResults(OutputSchema):
    results: list[SyncResult]
