import subprocess
import tarfile
from pathlib import Path

import click
from flask.cli import with_appcontext

from watchpost.maintenance.backups import BackupError, create_backup, restore_backup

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
