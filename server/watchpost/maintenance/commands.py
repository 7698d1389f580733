import subprocess
import tarfile
from pathlib import Path

import click
from flask.cli import with_appcontext

from watchpost.maintenance.backups import BackupError, create_backup, restore_backup
from watchpost.maintenance.orphan_files import list_orphan_files

_EXPECTED_ERRORS = (BackupError, OSError, subprocess.CalledProcessError, tarfile.TarError)


@click.command("backup")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
@with_appcontext
def run_backup(output_path: Path) -> None:
    """Write the database and the stored files to one archive. The server may keep running."""
    try:
        create_backup(output_path)
    except _EXPECTED_ERRORS as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Wrote {output_path}. Keep a copy of CHAT_KEYS too: it is not in the archive.")


@click.command("restore")
@click.argument("input_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@with_appcontext
def run_restore(input_path: Path) -> None:
    """Fill an empty database and data directory from a backup."""
    try:
        restore_backup(input_path)
    except _EXPECTED_ERRORS as error:
        raise click.ClickException(str(error)) from error
    click.echo("Restored. Run `flask db upgrade`, then start the server.")


@click.command("orphan-files")
@click.option("--delete", "should_delete", is_flag=True, help="Also delete the listed files.")
@with_appcontext
def report_orphan_files(should_delete: bool) -> None:
    """List the stored files that no row refers to. The server may keep running."""
    # Not a job: with a wrong DATABASE_URL every file looks orphaned, which an operator notices.
    for path in list_orphan_files():
        click.echo(path)
        if should_delete:
            path.unlink(missing_ok=True)
