"""A backup is a tar archive of one database snapshot and the `files/` directory."""

import os
import shutil
import subprocess
import tarfile
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import inspect

from watchpost.core.database import db
from watchpost.core.dependencies import get_config


class BackupError(Exception):
    pass


def create_backup(output_path: Path) -> None:
    if output_path.exists():
        raise BackupError(f"output_path={output_path} already exists")
    # The archive gets its name only when it is complete.
    with TemporaryDirectory(dir=output_path.parent) as staging_directory:
        snapshot_path = Path(staging_directory, _get_snapshot_name())
        archive_path = Path(staging_directory, "backup.tar")
        archive_path.touch(mode=0o600)
        with tarfile.open(archive_path, "w") as archive:
            # Stored files never change. The first pass keeps those that are deleted during the
            # snapshot, and the second adds those that were created during it.
            _add_new_files(archive)
            _dump_database(snapshot_path)
            _add_new_files(archive)
            archive.add(snapshot_path, snapshot_path.name)
        archive_path.rename(output_path)


def restore_backup(input_path: Path) -> None:
    files_directory = get_config().files_directory
    if inspect(db.engine).get_table_names() or any(files_directory.iterdir()):
        raise BackupError("The database and the files directory must be empty")
    with TemporaryDirectory(dir=files_directory.parent) as staging_directory:
        with tarfile.open(input_path) as archive:
            archive.extractall(staging_directory, filter="data")
        snapshot_path = Path(staging_directory, _get_snapshot_name())
        if not snapshot_path.exists():
            raise BackupError(f"input_path={input_path} holds no {db.engine.name} database")
        for path in Path(staging_directory).glob("files/*"):
            shutil.move(path, files_directory)
        _load_database(snapshot_path)


def _get_snapshot_name() -> str:
    return f"database.{db.engine.name}"


def _add_new_files(archive: tarfile.TarFile) -> None:
    files_directory = get_config().files_directory
    archived_names = set(archive.getnames())
    for path in files_directory.rglob("*"):
        name = f"files/{path.relative_to(files_directory).as_posix()}"
        if name not in archived_names and path.is_file():
            archive.add(path, name)


def _dump_database(snapshot_path: Path) -> None:
    if db.engine.name == "postgresql":
        _run_postgresql_tool("pg_dump", "--format=custom", f"--file={snapshot_path}")
        return
    with db.engine.connect() as connection:
        connection.exec_driver_sql("VACUUM INTO ?", (str(snapshot_path),))


def _load_database(snapshot_path: Path) -> None:
    db.engine.dispose()
    if db.engine.name == "postgresql":
        options = ["--single-transaction", "--no-owner", "--no-privileges"]
        _run_postgresql_tool("pg_restore", *options, str(snapshot_path))
    else:
        shutil.move(snapshot_path, str(db.engine.url.database))


def _run_postgresql_tool(program: str, *arguments: str) -> None:
    url = db.engine.url
    # The password goes by environment variable, because other users can read the arguments.
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    public_url = url._replace(drivername="postgresql", password=None)
    subprocess.run([program, f"--dbname={public_url}", *arguments], env=environment, check=True)
