"""Migrations only go forward. To go back, restore a backup."""

from alembic import context
from flask import current_app
from sqlalchemy import Connection, Interval, TypeDecorator

from watchpost.core.database import db
from watchpost.core.models import Base


def render_item(kind: str, item: object, _context: object) -> str | bool:
    """Writes a custom type as its SQL type, so that a migration imports no application code."""
    # Interval decorates DateTime for SQLite only. PostgreSQL has a type of its own for it.
    if kind == "type" and isinstance(item, TypeDecorator) and not isinstance(item, Interval):
        return f"sa.{item.impl!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_item,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()


def run_sqlite_migrations(connection: Connection) -> None:
    # A batch migration drops and recreates a table, which foreign keys would refuse or cascade.
    connection.exec_driver_sql("PRAGMA foreign_keys=OFF")
    connection.exec_driver_sql("BEGIN IMMEDIATE")
    run_migrations(connection)
    if violations := connection.exec_driver_sql("PRAGMA foreign_key_check").all():
        raise RuntimeError(f"The migration violates foreign keys: {violations[:10]}")


try:
    with db.engine.begin() as connection:
        if connection.dialect.name == "sqlite":
            run_sqlite_migrations(connection)
        else:
            run_migrations(connection)
finally:
    # No connection with foreign keys off may return to use.
    db.engine.dispose()
