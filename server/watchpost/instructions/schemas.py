from datetime import datetime
from uuid import UUID

from pydantic import Field

from watchpost.core.field_items import FieldPayload
from watchpost.core.schemas import (
    InputSchema,
    Name,
    OutputSchema,
    Page,
    PhoneNumber,
    RequiredNote,
)


class EmergencyContact(InputSchema):
    name: Name
    phone: PhoneNumber


class InstructionUpdate(InputSchema):
    text: RequiredNote
    emergency_contacts: list[EmergencyContact] = Field(default_factory=list, max_length=10)
    expected_version: int | None = Field(
        default=None, description="The version that was edited, or 0 for the first one"
    )


class InstructionOut(OutputSchema):
    id: UUID
    site_id: UUID
    version: int
    text: str
    emergency_contacts: list[EmergencyContact]
    created_at: datetime


class InstructionReader(OutputSchema):
    guard_id: UUID
    guard_name: str
    acknowledged_at: datetime | None


class InstructionOverview(OutputSchema):
    site_name: str
    instruction: InstructionOut | None
    readers: list[InstructionReader] = Field(
        description="The guards who acknowledged this version or have an upcoming shift at the site"
    )


class AcknowledgementCreate(FieldPayload):
    instruction_id: UUID


class HandoverNoteCreate(FieldPayload):
    site_id: UUID
    text: RequiredNote


class HandoverNoteOut(OutputSchema):
    id: UUID
    site_id: UUID
    guard_id: UUID
    guard_name: str
    text: str
    occurred_at: datetime


class HandoverNotePage(Page[HandoverNoteOut]):
    pass


class SiteBriefing(OutputSchema):
    """What a guard reads about a site, also offline."""

    site_id: UUID
    instruction: InstructionOut | None
    acknowledged_at: datetime | None = Field(description="When this guard acknowledged it")
    handover_notes: list[HandoverNoteOut] = Field(description="Of the last 7 days, latest first")
