from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.models import Base, CompanyRow, reference


class SiteInstruction(CompanyRow, Base):
    """An immutable version of a site's instructions. The highest `version` is the current one."""

    __tablename__ = "site_instructions"
    __table_args__ = (UniqueConstraint("site_id", "version"),)

    site_id: Mapped[UUID] = reference("sites")
    version: Mapped[int]
    text: Mapped[str]
    emergency_contacts: Mapped[list[dict[str, str]]] = mapped_column(JSON)
    created_by: Mapped[UUID] = reference("users")


class InstructionAcknowledgement(CompanyRow, Base):
    __tablename__ = "instruction_acknowledgements"
    __table_args__ = (UniqueConstraint("instruction_id", "guard_id"),)

    instruction_id: Mapped[UUID] = reference("site_instructions")
    guard_id: Mapped[UUID] = reference("users")
    acknowledged_at: Mapped[datetime]


class HandoverNote(CompanyRow, Base):
    __tablename__ = "handover_notes"
    __table_args__ = (Index(None, "site_id", "occurred_at", "id"),)

    site_id: Mapped[UUID] = reference("sites")
    guard_id: Mapped[UUID] = reference("users")
    text: Mapped[str]
    occurred_at: Mapped[datetime]
