"""The declarative base, and the company scoping of every table and query."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4
from weakref import WeakKeyDictionary

from pydantic import TypeAdapter
from sqlalchemy import (
    JSON,
    DateTime,
    Dialect,
    Double,
    Enum,
    Executable,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Text,
    TypeDecorator,
    UniqueConstraint,
    Uuid,
    bindparam,
    event,
)
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.orm import (
    DeclarativeBase,
    Mapped,
    MappedColumn,
    Mapper,
    ORMExecuteState,
    mapped_column,
    registry,
    with_loader_criteria,
)
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import FunctionElement

from watchpost.core.clock import get_current_time
from watchpost.core.database import db, get_company_id, get_transaction

# Pydantic parses UUIDs several times faster than the standard library.
_UUID_LIST = TypeAdapter(list[UUID])


class UtcDateTime(TypeDecorator[datetime]):
    impl = DateTime(timezone=True)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value={value} has no UTC offset")
        # SQLite drops the UTC offset, so normalize before storing.
        return value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


class UuidList(TypeDecorator[list[UUID]]):
    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: list[UUID] | None, dialect: Dialect) -> list[str] | None:
        return None if value is None else [str(item) for item in value]

    def process_result_value(self, value: list[str] | None, dialect: Dialect) -> list[UUID] | None:
        return None if value is None else _UUID_LIST.validate_python(value)


class Base(DeclarativeBase):
    """A change inside a JSON value is not tracked: assign a new list or dictionary."""

    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: UtcDateTime,
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
            list[UUID]: UuidList,
            list[str]: JSON,
            list[int]: JSON,
            dict[str, Any]: JSON,
        },
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


class CompanyRow:
    """Mixin of every table that belongs to a company: `class Site(CompanyRow, Base)`."""

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), default=get_company_id, sort_order=-2
    )


def reference(table_name: str, **column_options: Any) -> MappedColumn[Any]:
    """Declares the id of a row of `table_name` that belongs to the same company."""
    return mapped_column(info={"referenced_table": table_name}, **column_options)


@event.listens_for(CompanyRow, "after_mapper_constructed", propagate=True)
def _add_company_constraints(mapper: Mapper[Any], model: Any) -> None:
    table = model.__table__
    table.append_constraint(UniqueConstraint("id", "company_id"))
    for column in table.columns:
        if table_name := column.info.get("referenced_table"):
            table.append_constraint(
                ForeignKeyConstraint(
                    [column.name, "company_id"], [f"{table_name}.id", f"{table_name}.company_id"]
                )
            )


class _Likely(FunctionElement[bool]):
    """Marks a condition that holds for most rows.

    SQLite otherwise rates an index on `company_id` as highly as one on a guard or a site.
    """

    inherit_cache = True


@compiles(_Likely)
def _compile_likely(element: _Likely, compiler: SQLCompiler, **options: Any) -> str:
    condition = compiler.process(element.clauses, **options)
    return f"likely({condition})" if compiler.dialect.name == "sqlite" else condition


_COMPANY_ID = bindparam("scope_company_id", type_=Uuid, callable_=get_company_id)
_COMPANY_CRITERIA = with_loader_criteria(
    CompanyRow,
    lambda model: _Likely(model.company_id == _COMPANY_ID),
    include_aliases=True,
    propagate_to_loaders=False,
    track_closure_variables=False,
)
# SQLAlchemy memoizes a cache key per statement object, so a module-level statement is scoped once.
_scoped_statements: WeakKeyDictionary[Executable, Executable] = WeakKeyDictionary()


@event.listens_for(db.session, "do_orm_execute")
def _scope_statement_to_company(state: ORMExecuteState) -> None:
    if get_transaction().company_id is None or state.is_insert:
        return
    if state.statement not in _scoped_statements:
        _scoped_statements[state.statement] = state.statement.options(_COMPANY_CRITERIA)
    state.statement = _scoped_statements[state.statement]
