import os

import pytest

from tests.support.documents import create_document
from tests.support.incidents import create_incident, upload_photo
from watchpost.core.files import store_file


@pytest.fixture
def files_directory(app, tmp_path, monkeypatch):
    monkeypatch.setattr(app.extensions["dependencies"].config, "data_directory", tmp_path)
    (tmp_path / "files").mkdir()
    return tmp_path / "files"


@pytest.fixture
def orphan_path(files_directory):
    path = files_directory / "orphan.jpg"
    path.write_bytes(b"\xff\xd8")
    return path


def backdate_files(files_directory):
    for path in files_directory.iterdir():
        os.utime(path, (0, 0))


def run_command(app, *options):
    return app.test_cli_runner().invoke(args=["orphan-files", *options], catch_exceptions=False)


def test_command_only_lists_by_default(app, files_directory, orphan_path):
    backdate_files(files_directory)

    output = run_command(app).output

    assert (output, orphan_path.exists()) == (f"{orphan_path}\n", True)


def test_only_file_without_row_is_deleted(
    app, company, other_company, files_directory, orphan_path
):
    create_document(other_company)
    upload_photo(company.guard, create_incident(company))
    expected_paths = set(files_directory.iterdir()) - {orphan_path}
    backdate_files(files_directory)

    run_command(app, "--delete")

    assert set(files_directory.iterdir()) == expected_paths


def test_recent_file_is_kept(app, orphan_path):
    run_command(app, "--delete")

    assert orphan_path.exists()


def test_file_of_stalled_writer_is_kept(app, files_directory):
    with app.app_context(), store_file("photo.jpg", b"\xff\xd8") as stored_name:
        backdate_files(files_directory)

        run_command(app, "--delete")

    assert (files_directory / stored_name).exists()
