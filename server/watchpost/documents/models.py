from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from watchpost.core.clock import get_current_time
from watchpost.core.models import Base, CompanyRow, reference


class ClientDocument(CompanyRow, Base):
    __tablename__ = "client_documents"
    __table_args__ = (
        Index(None, "company_id", "uploaded_at", "id"),
        Index(None, "client_id", "uploaded_at", "id"),
    )

    client_id: Mapped[UUID] = reference("clients")
    title: Mapped[str]
    stored_name: Mapped[str]
    content_type: Mapped[str]
    extension: Mapped[str]
    """Of the recognized content, without the dot."""
    size_bytes: Mapped[int]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def file_path(self) -> str:
        return f"/documents/{self.id}/file"

    @property
    def file_name(self) -> str:
        """The title with an extension, by which a phone chooses the app that opens the file."""
        suffix = f".{self.extension}"
        return self.title if self.title.lower().endswith(suffix) else self.title + suffix
