"""Recognizes a document by its content. Its name and declared type are not trusted."""

from dataclasses import dataclass
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from flask_babel import gettext as _

from watchpost.core.errors import RuleError


@dataclass(frozen=True)
class FileType:
    extension: str
    content_type: str


_OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
_TYPES_BY_SIGNATURE = {
    b"%PDF-": FileType("pdf", "application/pdf"),
    b"\xff\xd8\xff": FileType("jpg", "image/jpeg"),
    b"\x89PNG\r\n\x1a\n": FileType("png", "image/png"),
}
_TYPES_BY_ZIP_ENTRY = {
    "word/document.xml": FileType("docx", f"{_OFFICE_PREFIX}.wordprocessingml.document"),
    "xl/workbook.xml": FileType("xlsx", f"{_OFFICE_PREFIX}.spreadsheetml.sheet"),
}


def detect_file_type(content: bytes) -> FileType:
    for signature, file_type in _TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            return file_type
    for entry_name in _list_zip_entries(content):
        if entry_name in _TYPES_BY_ZIP_ENTRY:
            return _TYPES_BY_ZIP_ENTRY[entry_name]
    raise RuleError(
        "unsupported_file",
        _("Choose a PDF, Word, Excel, JPEG or PNG file."),
        "The content of file is none of PDF, DOCX, XLSX, JPEG and PNG",
        field="file",
    )


def _list_zip_entries(content: bytes) -> list[str]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            return archive.namelist()
    except (BadZipFile, NotImplementedError, ValueError):
        return []
