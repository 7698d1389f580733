"""Reads CSV and XLSX files as records of text, so that both formats share every later step."""

import csv
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import ZipFile

from flask_babel import gettext as _
from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from watchpost.core.errors import ApiError, RuleError, TooLargeError
from watchpost.core.files import MEGABYTE
from watchpost.core.spreadsheets import unescape_csv_text
from watchpost.imports.text import shorten_text

CSV_DELIMITERS = ",;\t|"
MAX_UNCOMPRESSED_SIZE = 20 * MEGABYTE
_MAX_WORKSHEET_COLUMN_COUNT = 100
_MAX_WORKSHEET_ROW_COUNT = 2**20
_ZIP_SIGNATURE = b"PK\x03\x04"
_EXCEL_EPOCH_YEAR = 1900
# Text that is copied from a phone's contacts or a web page carries these.
_INVISIBLE_CHARACTERS = " \u200b\u200e\u200f\u202a\u202c\u202d\ufeff"


class Record(NamedTuple):
    line_number: int
    """The row number that a spreadsheet program shows."""
    cells: list[str]


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def decode_csv(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        lines = error.object[: error.end].splitlines()
        raise RuleError(
            "unreadable_encoding",
            _(
                "Line %(line)s is not UTF-8 text at “%(value)s”. "
                "Save the file as “CSV UTF-8” or as an Excel workbook (.xlsx).",
                line=len(lines),
                value=lines[-1][-30:].decode(errors="replace"),
            ),
            f"file is not UTF-8 at byte offset {error.start}",
            field="file",
        ) from error


def read_csv_records(text: str, delimiter: str, *, is_strict: bool = True) -> Iterator[Record]:
    """Skips empty records. Unless `is_strict`, an unclosed quote swallows the following lines."""
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 0
    try:
        for line_number, values in enumerate(reader, start=1):
            if any(values) and any(cells := [unescape_csv_text(_trim(cell)) for cell in values]):
                yield Record(line_number, cells)
    except csv.Error as error:
        raise RuleError(
            "malformed_csv",
            _(
                "Line %(line)s has a misplaced quotation mark or a value that is too long. "
                "Correct it, or save the file as an Excel workbook (.xlsx).",
                line=line_number + 1,
            ),
            f"Record {line_number + 1} is not valid CSV: {error}",
            field="file",
        ) from error


def list_worksheets(content: bytes) -> list[Worksheet]:
    """Returns the visible worksheets. Their cells are parsed on demand."""
    with _convert_workbook_errors():
        _check_uncompressed_size(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        return [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def read_worksheet_records(sheet: Worksheet) -> Iterator[Record]:
    """Skips empty records."""
    # Explicit bounds override the sheet's declared dimensions, which can be wrong.
    rows = sheet.iter_rows(
        max_row=_MAX_WORKSHEET_ROW_COUNT, max_col=_MAX_WORKSHEET_COLUMN_COUNT, values_only=True
    )
    with _convert_workbook_errors():
        for line_number, values in enumerate(rows, start=1):
            if not any(values):
                continue
            if any(cells := ["" if value is None else _format_cell(value) for value in values]):
                yield Record(line_number, cells)


def _check_uncompressed_size(content: bytes) -> None:
    # zipfile never inflates an entry beyond its declared size.
    with ZipFile(BytesIO(content)) as archive:
        size = sum(entry.file_size for entry in archive.infolist())
    if size > MAX_UNCOMPRESSED_SIZE:
        raise TooLargeError(
            "too_large",
            _(
                "This workbook unpacks to more than the limit of %(limit)s MB. "
                "Copy the rows into a new workbook, or save them as “CSV UTF-8”.",
                limit=MAX_UNCOMPRESSED_SIZE // MEGABYTE,
            ),
            f"The uncompressed size of {size} bytes exceeds {MAX_UNCOMPRESSED_SIZE}",
            field="file",
        )


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # openpyxl has no exception class of its own for a damaged file.
    except Exception as error:
        raise RuleError(
            "unsupported_file",
            _("This file cannot be read. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”."),
            f"file is not a valid XLSX workbook: {shorten_text(repr(error))}",
            field="file",
        ) from error


def _format_cell(value: object) -> str:
    match value:
        case str():
            return _trim(value)
        case float() if value.is_integer():
            return str(int(value))
        case timedelta():
            hours, minutes = divmod(round(value / timedelta(minutes=1)), 60)
            return f"{hours}:{minutes:02}"
        # Excel stores the time 24:00 as the first day of its calendar.
        case datetime() if value.year == _EXCEL_EPOCH_YEAR:
            return f"{24 * value.day + value.hour}:{value.minute:02}"
        case _:
            return str(value)


def _trim(text: str) -> str:
    return text.strip().strip(_INVISIBLE_CHARACTERS)
