from abc import ABC, abstractmethod
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from watchpost.accounts.actor import Actor
from watchpost.imports.rows import ImportRow
from watchpost.imports.schemas import DateOrder


@dataclass(frozen=True)
class ImportContext:
    actor: Actor
    zone: ZoneInfo
    date_order: DateOrder | None


class Importer(ABC):
    """Imports one kind of file, and records what it finds on the rows.

    A preview calls `parse_rows`, `match_rows` and `check_rows`. A confirmation replaces the last
    with `save_rows`, whose services apply the same checks.
    """

    def __init__(self, context: ImportContext) -> None:
        self.context = context

    @abstractmethod
    def parse_rows(self, rows: list[ImportRow]) -> None:
        """Does the work that needs no database. It runs outside a transaction."""

    @abstractmethod
    def match_rows(self) -> None:
        """Resolves names to stored records, and separates new rows from existing ones."""

    @abstractmethod
    def check_rows(self) -> None:
        """Applies the domain's rules to the new rows, without writing."""

    @abstractmethod
    def save_rows(self) -> list[UUID]:
        """Creates the new rows and returns their ids."""
