from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from flask_babel import gettext as _
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from watchpost.core.errors import RuleError
from watchpost.core.rows import list_rows
from watchpost.core.schemas import PageQuery

Row = TypeVar("Row")
SortColumns = Sequence[InstrumentedAttribute[Any]]


@dataclass(frozen=True)
class RowPage(Generic[Row]):
    items: list[Row]
    next_cursor: str | None


def paginate(
    statement: Select[Row], query: PageQuery, sort_columns: SortColumns, *, descending: bool = False
) -> RowPage[Row]:
    """Returns one page by keyset. `sort_columns` must be non-null and end with a unique column."""
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column for column in sort_columns]
    rows = list_rows(statement.order_by(*ordering).limit(query.limit + 1))
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    last_values = [getattr(rows[query.limit - 1], column.key) for column in sort_columns]
    return RowPage(rows[: query.limit], urlsafe_b64encode(to_json(last_values)).decode())


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> Any:
    try:
        values = [
            literal(TypeAdapter(column.type.python_type).validate_python(value), column.type)
            for column, value in zip(
                sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True
            )
        ]
    except (TypeError, ValueError) as error:
        raise RuleError(
            "invalid_cursor",
            _("The list has changed. Reload it."),
            "cursor is not a next_cursor of this list",
        ) from error
    return tuple_(*values)
