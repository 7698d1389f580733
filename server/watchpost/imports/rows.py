from collections.abc import Hashable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple

from flask_babel import gettext as _

from watchpost.core.errors import ForbiddenError, RuleError
from watchpost.imports.columns import Layout
from watchpost.imports.schemas import ImportProblem, ImportRowStatus
from watchpost.imports.text import shorten_text

MAX_COLUMN_COUNT = 100


class Record(NamedTuple):
    """A row of a CSV file or a worksheet as text, so that both share every later step."""

    line_number: int
    """The row number that a spreadsheet program shows."""
    cells: list[str]


@dataclass(eq=False)
class ImportRow:
    """One data row of a file, and what the import has found out about it."""

    layout: Layout
    line_number: int
    cells: dict[str, str]
    """The cells that are not empty, by column key."""
    title: str = ""
    details: list[str] = field(default_factory=list)
    start_at: datetime | None = None
    end_at: datetime | None = None
    is_existing: bool = False
    problems: list[ImportProblem] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)

    @property
    def status(self) -> ImportRowStatus:
        if self.problems:
            return ImportRowStatus.INVALID
        return ImportRowStatus.EXISTING if self.is_existing else ImportRowStatus.NEW

    def get_cells(self, *keys: str) -> dict[str, str]:
        return {key: self.cells[key] for key in keys if key in self.cells}

    def require_cell(self, key: str) -> str:
        if key not in self.cells:
            raise RuleError(
                "invalid_input", _("A required value is missing."), f"{key} is empty", field=key
            )
        return self.cells[key]

    def set_summary(self, title_key: str, *detail_keys: str) -> None:
        self.title = shorten_text(self.cells.get(title_key, ""))
        self.details = [shorten_text(text) for text in self.get_cells(*detail_keys).values()]

    def add_problem(self, code: str, message: str, key: str | None = None) -> None:
        """Keeps only the first problem of each column."""
        term = self.layout.columns.get(key or "")
        column = term.get_label() if term else None
        if all(problem.column != column for problem in self.problems):
            value = shorten_text(self.cells[key]) if key and key in self.cells else None
            problem = ImportProblem(code=code, message=message, column=column, value=value)
            self.problems.append(problem)

    def add_error(self, error: RuleError | ForbiddenError, key: str | None = None) -> None:
        """Reports `error` at the column `key`, which by default is each field that it names."""
        for name, messages in error.field_errors.items():
            self.add_problem(error.code, messages[0], key or name)
        if not error.field_errors:
            self.add_problem(error.code, error.message, key)

    @contextmanager
    def collect_problems(self, key: str | None = None) -> Iterator[None]:
        """Ends the block at a broken rule, and records it with `add_error`."""
        try:
            yield
        except (RuleError, ForbiddenError) as error:
            self.add_error(error, key)


class DuplicateChecker:
    """Refuses a row that describes the same record as an earlier row of the file."""

    def __init__(self, column_key: str) -> None:
        self._column_key = column_key
        self._line_numbers: dict[Hashable, int] = {}

    def check_row(self, row: ImportRow, identity: Hashable) -> None:
        first_line_number = self._line_numbers.setdefault(identity, row.line_number)
        if first_line_number != row.line_number:
            raise RuleError(
                "duplicate_row",
                _("This is already in line %(line)s. Remove one of them.", line=first_line_number),
                f"Line {row.line_number} duplicates line {first_line_number}",
                field=self._column_key,
            )
