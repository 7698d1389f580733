"""Reads and writes of rows in the open transaction."""

from collections.abc import Iterable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select

from watchpost.core.database import get_session
from watchpost.core.errors import NotFoundError
from watchpost.core.models import Base

Model = TypeVar("Model", bound=Base)
Value = TypeVar("Value")


def list_rows(statement: Select[Value]) -> list[Value]:
    return list(get_session().scalars(statement))


def find_row(statement: Select[Value]) -> Value | None:
    return get_session().scalar(statement.limit(1))


def get_row(model: type[Model], row_id: UUID, within: Select[Model] | None = None) -> Model:
    """Raises `NotFoundError` unless the row exists and, if given, `within` selects it."""
    if within is None:
        row = get_session().get(model, row_id)
    else:
        row = get_session().scalar(within.where(model.id == row_id))
    if row is None:
        raise NotFoundError(f"No {model.__name__} with id={row_id} is visible to the caller")
    return row


def lock_row(model: type[Model], row_id: UUID) -> Model:
    """Reloads the row and, on PostgreSQL, blocks its other writers until the commit."""
    statement = select(model).with_for_update(key_share=True)
    return get_row(model, row_id, statement.execution_options(populate_existing=True))


def get_rows_by_id(model: type[Model], row_ids: Iterable[UUID | None]) -> dict[UUID, Model]:
    unique_ids = {row_id for row_id in row_ids if row_id}
    return {row.id: row for row in list_rows(select(model).where(model.id.in_(unique_ids)))}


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
