"""Writes tables as CSV or XLSX files, in which users' text is never evaluated as a formula."""

import csv
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from io import BytesIO, StringIO

from flask import Response, send_file
from flask_babel import get_locale
from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet

from watchpost.core.languages import Language

CellValue = str | int | float | Decimal | date | datetime | None
"""A `float` shows two decimals, and a `Decimal` all of its digits.

A `datetime` is written as its wall-clock time, so convert it to the company's zone first.
"""

_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
_TEXT_MARKER = "'"
_NUMBER_FORMATS = {str: "@", float: "0.00", date: "yyyy-mm-dd", datetime: "yyyy-mm-dd hh:mm:ss"}
_MAX_COLUMN_WIDTH = 50


class SpreadsheetFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


MIME_TYPES = {
    SpreadsheetFormat.CSV: "text/csv",
    SpreadsheetFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


@dataclass(frozen=True)
class Table:
    title: str
    """The worksheet's name: at most 31 characters."""
    headers: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def send_spreadsheet(
    tables: Sequence[Table], file_format: SpreadsheetFormat, file_stem: str
) -> Response:
    """Call it outside a transaction: a large workbook takes seconds."""
    content = write_csv(tables) if file_format == SpreadsheetFormat.CSV else write_xlsx(tables)
    return send_file(
        BytesIO(content),
        MIME_TYPES[file_format],
        as_attachment=True,
        download_name=f"{file_stem}.{file_format}",
    )


def write_csv(tables: Sequence[Table]) -> bytes:
    """Uses the separators that Excel expects in the current language.

    Each table after the first follows an empty line and its title.
    """
    delimiter, decimal_separator = (",", ".") if str(get_locale()) == Language.ENGLISH else ";,"
    output = StringIO()
    # Quoting every cell also keeps it whole in an Excel that splits on the other delimiter.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    for index, table in enumerate(tables):
        if index > 0:
            writer.writerows([[], [table.title]])
        for row in [table.headers, *table.rows]:
            writer.writerow([_format_csv_value(value, decimal_separator) for value in row])
    # Without the byte order mark, Excel decodes the file in the system's code page.
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(tables: Sequence[Table]) -> bytes:
    workbook = Workbook(write_only=True)
    for table in tables:
        sheet = workbook.create_sheet(table.title)
        sheet.freeze_panes = "A2"
        for index, column in enumerate(zip(table.headers, *table.rows, strict=True), start=1):
            width = max(len(_format_csv_value(value, ".")) for value in column) + 2
            sheet.column_dimensions[get_column_letter(index)].width = min(width, _MAX_COLUMN_WIDTH)
        header_cells = [_create_cell(sheet, header) for header in table.headers]
        for cell in header_cells:
            cell.font = Font(bold=True)
        sheet.append(header_cells)
        for row in table.rows:
            sheet.append([_create_cell(sheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def unescape_csv_text(text: str) -> str:
    """Removes the marker that `write_csv` puts before text that looks like a formula."""
    return text.removeprefix(_TEXT_MARKER) if _looks_like_formula(text) else text


def _looks_like_formula(text: str) -> bool:
    # Text that already starts with markers gets another, so that unescaping is unambiguous.
    return text.lstrip(_TEXT_MARKER).startswith(_FORMULA_PREFIXES)


def _format_csv_value(value: CellValue, decimal_separator: str) -> str:
    match value:
        case None:
            return ""
        case str():
            return _TEXT_MARKER + value if _looks_like_formula(value) else value
        case float():
            return f"{value:.2f}".replace(".", decimal_separator)
        case Decimal():
            return f"{value:f}".replace(".", decimal_separator)
        case datetime():
            return value.strftime("%Y-%m-%d %H:%M:%S")
        case _:
            return str(value)


def _create_cell(sheet: WriteOnlyWorksheet, value: CellValue) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
        # openpyxl infers a formula from a leading equals sign.
        cell.data_type = "s"
    else:
        cell.value = value.replace(tzinfo=None) if isinstance(value, datetime) else value
    cell.number_format = _NUMBER_FORMATS.get(type(value), "General")
    return cell
