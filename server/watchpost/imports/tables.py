"""Finds the header of a file, and turns the records below it into rows."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from flask_babel import format_decimal
from flask_babel import gettext as _
from openpyxl.cell.cell import ERROR_CODES

from watchpost.core.errors import RuleError, TooLargeError
from watchpost.imports.columns import Layout, index_terms
from watchpost.imports.csv_reader import CSV_DELIMITERS, decode_csv, read_csv_records
from watchpost.imports.rows import MAX_COLUMN_COUNT, ImportRow, Record
from watchpost.imports.text import join_lines, normalize_keyword, shorten_text
from watchpost.imports.xlsx_reader import XlsxReader, is_workbook

MAX_ROW_COUNT = 10_000
_MAX_RECORD_COUNT_BEFORE_HEADER = 30
_MULTILINE_KEYS = ("instruction", "notes")


@dataclass(frozen=True)
class ImportTable:
    rows: list[ImportRow]
    ignored_columns: list[str]
    sheet_name: str | None


@dataclass(frozen=True)
class _Header:
    record: Record
    keys: dict[int, str]
    """The key of each recognized column, by cell index."""
    missing_keys: list[str]


def read_table(content: bytes, layout: Layout) -> ImportTable:
    if is_workbook(content):
        return _read_workbook(content, layout)
    text = decode_csv(content)
    headers = {
        delimiter: _find_header(read_csv_records(text, delimiter, is_strict=False), layout)
        for delimiter in CSV_DELIMITERS
    }
    delimiter = max(headers, key=lambda delimiter: len(headers[delimiter].keys))
    return _build_table(read_csv_records(text, delimiter), headers[delimiter], layout)


def _read_workbook(content: bytes, layout: Layout) -> ImportTable:
    reader = XlsxReader(content)
    sheets = reader.sheet_names
    headers = {sheet: _find_header(reader.read_records(sheet), layout) for sheet in sheets}
    sheet = min(headers, key=lambda sheet: _rank_header(headers[sheet]))
    sheet_name = sheets[sheet] if len(sheets) > 1 else None
    records = reader.read_records(sheet)
    return _build_table(records, headers[sheet], layout, sheet_name)


def _find_header(records: Iterator[Record], layout: Layout) -> _Header:
    """Returns the record near the top that is most like a header, which skips any title."""
    keys_by_keyword = index_terms(layout.columns)
    candidates = [_Header(Record(0, []), {}, list(layout.required_keys))]
    for record in islice(records, _MAX_RECORD_COUNT_BEFORE_HEADER):
        keywords = [text and normalize_keyword(text) for text in record.cells[:MAX_COLUMN_COUNT]]
        keys = {
            index: keys_by_keyword[keyword]
            for index, keyword in enumerate(keywords)
            if keyword in keys_by_keyword
        }
        missing_keys = [key for key in layout.required_keys if key not in keys.values()]
        candidates.append(_Header(record, keys, missing_keys))
    return min(candidates, key=_rank_header)


def _rank_header(header: _Header) -> tuple[int, int]:
    return len(header.missing_keys), -len(header.keys)


def _build_table(
    records: Iterator[Record], header: _Header, layout: Layout, sheet_name: str | None = None
) -> ImportTable:
    _check_header(header, layout)
    header_cells = header.record.cells
    rows: list[ImportRow] = []
    for record in records:
        # A list that was printed or joined from several repeats its header.
        if record.line_number > header.record.line_number and record.cells != header_cells:
            rows.append(_build_row(record, header, layout))
            _check_row_count(len(rows))
    if not rows:
        raise RuleError(
            "no_rows",
            _("This file has no rows below the column names."),
            f"No record follows the header in line {header.record.line_number}",
            field="file",
        )
    ignored_columns = [
        shorten_text(text)
        for index, text in enumerate(header_cells[:MAX_COLUMN_COUNT])
        if text and index not in header.keys
    ]
    return ImportTable(rows, ignored_columns, sheet_name)


def _build_row(record: Record, header: _Header, layout: Layout) -> ImportRow:
    values = record.cells
    cells = {
        key: values[index] if key in _MULTILINE_KEYS else join_lines(values[index])
        for index, key in header.keys.items()
        if index < len(values) and values[index]
    }
    row = ImportRow(layout, record.line_number, cells)
    for key, text in cells.items():
        if text in ERROR_CODES:
            row.add_problem("formula_error", _("A formula has failed here. Enter the value."), key)
    # In a CSV file, an unquoted delimiter has moved every later value into the wrong column.
    if any(values[len(header.record.cells) :]):
        message = _(
            "This row has more values than there are columns. "
            "Put quotation marks around a value that contains a comma or a semicolon."
        )
        row.add_problem("too_many_values", message)
    return row


def _check_header(header: _Header, layout: Layout) -> None:
    if header.missing_keys:
        raise _create_missing_columns_error(header.missing_keys, layout)
    first_indexes: dict[str, int] = {}
    for index, key in header.keys.items():
        if first_indexes.setdefault(key, index) != index:
            raise RuleError(
                "duplicate_column",
                _(
                    "In line %(line)s, “%(first)s” and “%(second)s” name the same column. "
                    "Remove or rename one of them.",
                    line=header.record.line_number,
                    first=shorten_text(header.record.cells[first_indexes[key]]),
                    second=shorten_text(header.record.cells[index]),
                ),
                f"Two header cells map to key={key}",
                field="file",
            )


def _create_missing_columns_error(keys: list[str], layout: Layout) -> RuleError:
    return RuleError(
        "missing_columns",
        _(
            "These columns are missing: %(columns)s. "
            "Name them in the first row, as the template does.",
            columns=", ".join(layout.columns[key].get_label() for key in keys),
        ),
        f"The header has no column for {', '.join(keys)}",
        field="file",
    )


def _check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooLargeError(
            "too_many_rows",
            _(
                "This file has more than the limit of %(limit)s rows. Split it into several.",
                limit=format_decimal(MAX_ROW_COUNT),
            ),
            f"row_count exceeds {MAX_ROW_COUNT}",
            field="file",
        )
