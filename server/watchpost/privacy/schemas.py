from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.accounts.schemas import UserOut
from watchpost.core.schemas import OutputSchema, Page


class OwnDeletionRequest(OutputSchema):
    requested_at: datetime | None = Field(description="Null unless a request is pending")


class DeletionRequestOut(OutputSchema):
    id: UUID
    user: UserOut
    created_at: datetime


class DeletionRequestPage(Page[DeletionRequestOut]):
    pass
