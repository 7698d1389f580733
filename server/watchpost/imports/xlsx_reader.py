"""Reads the cell values of an XLSX workbook as text.

openpyxl builds several objects for each string, and so needs most of a preview's time budget for
10,000 rows. This module streams the XML instead, and leaves number formats to openpyxl.
"""

import posixpath
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from io import BytesIO, StringIO
from xml.etree.ElementTree import Element, ParseError, iterparse
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from flask_babel import gettext as _
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from watchpost.core.errors import RuleError, TooLargeError
from watchpost.core.files import MEGABYTE
from watchpost.imports.rows import MAX_COLUMN_COUNT, Record
from watchpost.imports.text import shorten_text, trim_text

MAX_UNCOMPRESSED_SIZE = 20 * MEGABYTE
_MINUTES_PER_DAY = 24 * 60
_MAIN = "{http://schemas.openxmlformats.org/spreadsheetml/2006/main}"
_RELATIONSHIP = "{http://schemas.openxmlformats.org/package/2006/relationships}Relationship"
_RELATIONSHIP_ID = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}id"
_ESCAPED_CARRIAGE_RETURN = "_x000D_"
_WORKBOOK_PATH = "xl/workbook.xml"
_DAMAGED_FILE_ERRORS = (
    ArithmeticError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    ValueError,
    zlib.error,
)


def is_workbook(content: bytes) -> bool:
    return content.startswith(b"PK\x03\x04")


def format_serial_date(day_count: float, epoch: datetime = WINDOWS_EPOCH) -> str:
    """Returns `2027-01-31 22:00`, or only a time, such as `24:00`, if `day_count` has no date."""
    minute_count = round(day_count * _MINUTES_PER_DAY)
    if minute_count < 2 * _MINUTES_PER_DAY:
        return f"{minute_count // 60:02}:{minute_count % 60:02}"
    return (epoch + timedelta(minutes=minute_count)).isoformat(" ", "minutes")


class XlsxReader:
    def __init__(self, content: bytes) -> None:
        self._shared_text_size = 0
        with _convert_damaged_file_errors():
            self._archive = ZipFile(BytesIO(content))
            _check_archive(self._archive)
            self._paths = set(self._archive.namelist())
            self.sheet_names = self._read_sheet_names()
            """The names of the visible worksheets, by their path in the archive."""
            self._epoch = self._read_epoch()
            self._date_style_ids = self._read_date_style_ids()
            strings = self._read_elements("xl/sharedStrings.xml", f"{_MAIN}si")
            self._shared_strings = [_read_string(element) for element in strings]

    def read_records(self, sheet_path: str) -> Iterator[Record]:
        """Skips empty rows. A formula gives its saved result."""
        line_number = 0
        with _convert_damaged_file_errors():
            for row in self._read_elements(sheet_path, f"{_MAIN}row"):
                line_number = int(row.get("r", line_number + 1))
                if any(cells := self._read_cells(row)):
                    yield Record(line_number, cells)

    def _read_cells(self, row: Element) -> list[str]:
        cells = [""] * MAX_COLUMN_COUNT
        column_number = 0
        for cell in row:
            letters = cell.get("r", "").rstrip("0123456789")
            column_number = column_index_from_string(letters) if letters else column_number + 1
            if column_number <= MAX_COLUMN_COUNT:
                cells[column_number - 1] = self._read_cell(cell)
        return cells

    def _read_cell(self, cell: Element) -> str:
        cell_type, value = cell.get("t", "n"), cell.findtext(f"{_MAIN}v")
        if cell_type == "inlineStr" and (string := cell.find(f"{_MAIN}is")) is not None:
            return _read_string(string)
        if not value:
            return ""
        if cell_type == "s":
            return self._read_shared_string(int(value))
        if cell_type != "n":
            return trim_text(value)
        if cell.get("s") in self._date_style_ids:
            return format_serial_date(float(value), self._epoch)
        return str(float(value)).removesuffix(".0")

    def _read_shared_string(self, index: int) -> str:
        # References to one long string are a second form of compression.
        self._shared_text_size += len(self._shared_strings[index])
        _check_uncompressed_size(self._shared_text_size)
        return self._shared_strings[index]

    def _read_sheet_names(self) -> dict[str, str]:
        paths = {
            element.get("Id"): posixpath.join("xl", element.attrib["Target"]).lstrip("/")
            for element in self._read_elements("xl/_rels/workbook.xml.rels", _RELATIONSHIP)
        }
        names = {
            paths[sheet.get(_RELATIONSHIP_ID)]: sheet.attrib["name"]
            for sheet in self._read_elements(_WORKBOOK_PATH, f"{_MAIN}sheet")
            if sheet.get("state", "visible") == "visible"
        }
        if not names:
            raise ValueError(f"{_WORKBOOK_PATH} lists no visible sheet")
        return names

    def _read_epoch(self) -> datetime:
        properties = self._read_elements(_WORKBOOK_PATH, f"{_MAIN}workbookPr")
        is_1904 = any(element.get("date1904") in ("1", "true") for element in properties)
        return MAC_EPOCH if is_1904 else WINDOWS_EPOCH

    def _read_date_style_ids(self) -> set[str]:
        formats = BUILTIN_FORMATS | {
            int(element.attrib["numFmtId"]): element.attrib["formatCode"]
            for elements in self._read_elements("xl/styles.xml", f"{_MAIN}numFmts")
            for element in elements
        }
        date_format_ids = {key for key, code in formats.items() if is_date_format(code)}
        return {
            str(index)
            for styles in self._read_elements("xl/styles.xml", f"{_MAIN}cellXfs")
            for index, style in enumerate(styles)
            if int(style.get("numFmtId", 0)) in date_format_ids
        }

    def _read_elements(self, path: str, tag: str) -> Iterator[Element]:
        """Each element is valid until the next is requested. A missing part has no elements."""
        if path not in self._paths:
            return
        with self._archive.open(path) as part:
            # Without a size, `read` inflates the whole entry before it applies the declared size.
            text = part.read(MAX_UNCOMPRESSED_SIZE).decode("utf-8-sig")
        # The entities of a DTD expand past any size limit, and UTF-16 would conceal one.
        if "<!DOCTYPE" in text or "\0" in text:
            raise ValueError(f"{path} has a DTD or is not UTF-8")
        for _event, element in iterparse(StringIO(text)):
            if element.tag == tag:
                yield element
                element.clear()


def _read_string(element: Element) -> str:
    """Joins the runs of formatted text."""
    runs = [element, *element.findall(f"{_MAIN}r")]
    text = "".join(run.findtext(f"{_MAIN}t", "") for run in runs)
    return trim_text(text.replace(_ESCAPED_CARRIAGE_RETURN, ""))


def _check_archive(archive: ZipFile) -> None:
    # zipfile bounds its output only for these methods, which are those that XLSX allows.
    if any(entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for entry in archive.infolist()):
        raise ValueError("An entry is neither stored nor deflated")
    _check_uncompressed_size(sum(entry.file_size for entry in archive.infolist()))


def _check_uncompressed_size(size: int) -> None:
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
def _convert_damaged_file_errors() -> Iterator[None]:
    try:
        yield
    except _DAMAGED_FILE_ERRORS as error:
        raise RuleError(
            "unsupported_file",
            _("This file cannot be read. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”."),
            f"file is not a valid XLSX workbook: {shorten_text(repr(error))}",
            field="file",
        ) from error
