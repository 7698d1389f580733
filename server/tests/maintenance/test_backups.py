import pytest
from sqlalchemy import NullPool, create_engine, make_url

from tests.support.databases import create_test_database
from tests.support.production import create_environment, run_module
from watchpost.core.database import db
from watchpost.core.models import Base


def read_all_rows(url):
    with create_engine(url, poolclass=NullPool).connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(table.c.id)).all()
            for table in Base.metadata.sorted_tables
        }


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=[str(argument) for argument in arguments])


@pytest.fixture
def backup_path(app, company, tmp_path):
    company.guard.apply_item("check_in", shift_id=company.shift["id"])
    (app.extensions["dependencies"].config.files_directory / "photo.jpg").write_bytes(b"\xff\xd8")
    run_command(app, "backup", tmp_path / "backup.tar")
    return tmp_path / "backup.tar"


def test_restore_gives_same_rows_and_files(app, backup_path, tmp_path):
    config = app.extensions["dependencies"].config
    with create_test_database(tmp_path) as url, app.app_context():
        environment = create_environment(config, database_url=url, data_directory=tmp_path / "data")

        run_module(environment, "flask", "restore", backup_path)

        restored_url = make_url(url).set(drivername=db.engine.url.drivername)
        assert read_all_rows(restored_url) == read_all_rows(db.engine.url)
    assert (tmp_path / "data/files/photo.jpg").read_bytes() == b"\xff\xd8"


def test_restore_refuses_to_overwrite_data(app, backup_path):
    assert "must be empty" in run_command(app, "restore", backup_path).output


def test_backup_refuses_to_overwrite_archive(app, backup_path):
    assert "already exists" in run_command(app, "backup", backup_path).output


def test_backup_is_readable_only_by_owner(backup_path):
    assert backup_path.stat().st_mode & 0o077 == 0
