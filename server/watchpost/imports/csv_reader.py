import csv
from collections.abc import Iterator
from io import StringIO

from flask_babel import gettext as _

from watchpost.core.errors import RuleError
from watchpost.core.spreadsheets import unescape_csv_text
from watchpost.imports.rows import Record
from watchpost.imports.text import trim_text

CSV_DELIMITERS = ",;\t|"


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
            cells = [unescape_csv_text(trim_text(value)) for value in values]
            if any(cells):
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
