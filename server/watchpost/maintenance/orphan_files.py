"""Files without a row, left by a process that was killed between writing one and committing."""

import fcntl
import time
from pathlib import Path

from sqlalchemy import select

from watchpost.core.database import cross_company_transaction
from watchpost.core.dependencies import get_config
from watchpost.core.models import Base
from watchpost.core.rows import list_rows

# Covers the instant between a file's creation and its writer's lock.
_MIN_AGE_SECONDS = 24 * 3600


def list_orphan_files() -> list[Path]:
    """Reads the rows last. A file that was released before that has its row, or never will."""
    paths = [path for path in get_config().files_directory.iterdir() if _is_released(path)]
    stored_names = _get_stored_names()
    return sorted(path for path in paths if path.name not in stored_names)


def _is_released(path: Path) -> bool:
    try:
        if not path.is_file() or time.time() - path.stat().st_mtime < _MIN_AGE_SECONDS:
            return False
        with path.open("rb") as file:
            fcntl.flock(file, fcntl.LOCK_SH | fcntl.LOCK_NB)
    except (BlockingIOError, FileNotFoundError):
        return False
    return True


def _get_stored_names() -> set[str]:
    """Finds the columns by name, so that a new table with files needs no registration."""
    columns = [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.name.endswith("stored_name")
    ]
    with cross_company_transaction():
        return {name for column in columns for name in list_rows(select(column))}
