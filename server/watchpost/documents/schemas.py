from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from watchpost.core.schemas import InputSchema, Name, OutputSchema, Page, PageQuery


class DocumentUpload(InputSchema):
    client_id: UUID
    title: Name | None = Field(default=None, description="By default, the file's name")
    file: UploadFile


class DocumentUpdate(InputSchema):
    title: Name


class DocumentQuery(PageQuery):
    client_id: UUID | None = None


class DocumentOut(OutputSchema):
    id: UUID
    client_id: UUID
    title: str
    file_path: str
    file_name: str
    extension: str
    content_type: str
    size_bytes: int
    uploaded_at: datetime


class DocumentPage(Page[DocumentOut]):
    pass
