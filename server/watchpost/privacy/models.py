from uuid import UUID

from sqlalchemy.orm import Mapped

from watchpost.core.models import Base, CompanyRow, reference


class DeletionRequest(CompanyRow, Base):
    """A pending request. Completing or withdrawing it deletes the row."""

    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = reference("users", unique=True)
