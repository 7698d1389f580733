"""Reads and writes of rows in the open transaction.

Building a statement costs more than running it. A hot path therefore builds its statements once,
with `bindparam`, and passes their values as `parameters`.
"""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from watchpost.core.database import get_session
from watchpost.core.errors import NotFoundError
from watchpost.core.models import Base

Model = TypeVar("Model", bound=Base)
Value = TypeVar("Value")


def list_rows(statement: Select[Value], /, **parameters: Any) -> list[Value]:
    return list(get_session().scalars(statement, parameters).all())


def find_row(statement: Select[Value]) -> Value | None:
    return find_unique_row(statement.limit(1))


def find_unique_row(statement: Select[Value], /, **parameters: Any) -> Value | None:
    """For a `statement` that selects one row at most."""
    return get_session().scalar(statement, parameters)


def get_row(model: type[Model], row_id: UUID, within: Select[Model] | None = None) -> Model:
    """Raises `NotFoundError` unless the row exists and, if given, `within` selects it."""
    if within is None:
        row = _find_loaded_row(model, row_id) or find_unique_row(_select_row(model), id=row_id)
    else:
        row = find_unique_row(within.where(model.id == row_id))
    return require_row(row, model, row_id)


def lock_row(model: type[Model], row_id: UUID) -> Model:
    """Reloads the row and, on PostgreSQL, blocks its other writers until the commit."""
    row: Model | None = find_unique_row(_select_locked_row(model), id=row_id)
    return require_row(row, model, row_id)


def require_row(row: Value | None, model: type[Base], row_id: UUID) -> Value:
    if row is None:
        raise NotFoundError(f"No {model.__name__} with id={row_id} is visible to the caller")
    return row


def get_rows_by_id(model: type[Model], row_ids: Iterable[UUID | None]) -> dict[UUID, Model]:
    """Leaves out ids without a row. Reads only the rows that the transaction has not loaded."""
    rows = {row_id: _find_loaded_row(model, row_id) for row_id in dict.fromkeys(row_ids) if row_id}
    if missing_ids := [row_id for row_id, row in rows.items() if row is None]:
        rows |= {row.id: row for row in list_rows(_select_rows(model), ids=missing_ids)}
    return {row_id: row for row_id, row in rows.items() if row}


def add_row(row: Model) -> Model:
    """Inserts `row` at once, which fills its defaults and lets later rows refer to it."""
    add_rows([row])
    return row


def add_rows(rows: Iterable[Base]) -> None:
    session = get_session()
    session.add_all(rows)
    session.flush()


def update_row(row: Base, changes: Mapping[str, Any]) -> None:
    for name, value in changes.items():
        setattr(row, name, value)


def _find_loaded_row(model: type[Model], row_id: UUID) -> Model | None:
    session = get_session()
    return cast(Model | None, session.identity_map.get(session.identity_key(model, row_id)))


@cache
def _select_row(model: type[Model]) -> Select[Model]:
    return select(model).where(model.id == bindparam("id"))


@cache
def _select_locked_row(model: type[Model]) -> Select[Model]:
    statement = _select_row(model).with_for_update(key_share=True)
    return statement.execution_options(populate_existing=True)


@cache
def _select_rows(model: type[Model]) -> Select[Model]:
    return select(model).where(model.id.in_(bindparam("ids")))
