import sqlite3
from contextlib import closing
from pathlib import Path
from uuid import UUID

import pytest
from sqlalchemy import NullPool, create_engine

from tests.support.databases import create_test_database
from tests.support.production import create_environment, run_module
from watchpost.core.models import Base

FIXTURE_PATHS = sorted(Path(__file__).parents[1].glob("fixtures/database-*.sql"))


def test_migrations_produce_schema_of_models(app, tmp_path):
    with create_test_database(tmp_path) as url:
        environment = create_environment(app.extensions["dependencies"].config, database_url=url)

        run_module(environment, "flask", "db", "upgrade")
        result = run_module(environment, "flask", "db", "check")

    assert result.returncode == 0, result.stderr


def list_stored_ids(connection, table_name):
    return {UUID(row_id) for (row_id,) in connection.execute(f"SELECT id FROM {table_name}")}


@pytest.mark.parametrize("fixture_path", FIXTURE_PATHS, ids=lambda path: path.stem)
def test_database_of_released_version_opens_whole(app, tmp_path, fixture_path):
    url = f"sqlite:///{tmp_path}/released.db"
    with closing(sqlite3.connect(tmp_path / "released.db")) as connection:
        connection.executescript(fixture_path.read_text(encoding="utf-8"))
        table_names = {name for (name,) in connection.execute("SELECT name FROM sqlite_master")}
        tables = [table for table in Base.metadata.sorted_tables if table.name in table_names]
        expected_ids = {table.name: list_stored_ids(connection, table.name) for table in tables}
    environment = create_environment(app.extensions["dependencies"].config, database_url=url)

    run_module(environment, "flask", "db", "upgrade")

    with create_engine(url, poolclass=NullPool).connect() as connection:
        loaded_ids = {
            table.name: {row.id for row in connection.execute(table.select())} for table in tables
        }
    assert loaded_ids == expected_ids
