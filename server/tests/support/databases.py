import os
from contextlib import contextmanager
from secrets import token_hex

from sqlalchemy import NullPool, create_engine, event, make_url

from watchpost.core.database import db
from watchpost.core.models import Base

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL")


@contextmanager
def create_test_database(directory):
    """Yields the URL of a new database: on `TEST_DATABASE_URL`'s server, or else a SQLite file."""
    if not POSTGRESQL_URL:
        yield f"sqlite:///{directory / 'watchpost.db'}"
        return
    url = make_url(POSTGRESQL_URL).set(drivername="postgresql+psycopg")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    name = f"watchpost_test_{token_hex(6)}"
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@contextmanager
def record_queries(app):
    """Yields a list that collects the SQL statements run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
