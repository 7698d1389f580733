import gc

from flask import Flask

from watchpost.core.database import db
from watchpost.core.dependencies import get_config
from watchpost.core.jobs import get_job_runner
from watchpost.maintenance.schema import is_schema_current


def start_worker(app: Flask, worker_count: int) -> None:
    """Checks the set-up and starts the jobs, which the `flask` commands must not run."""
    with app.app_context():
        if worker_count > 1 and not (db.engine.name == "postgresql" and get_config().redis_url):
            raise RuntimeError(
                f"workers={worker_count} needs a PostgreSQL DATABASE_URL and a REDIS_URL"
            )
        if not is_schema_current():
            raise RuntimeError("The database schema is out of date. Run `flask db upgrade`.")
        get_job_runner().start()
    # Full collections would otherwise traverse every imported module while alarms wait.
    gc.freeze()
