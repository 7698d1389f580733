import logging
import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import cast
from uuid import UUID

from apscheduler.schedulers.gevent import GeventScheduler
from flask import Flask, current_app
from sqlalchemy import Select

from watchpost.core.clock import get_current_time
from watchpost.core.database import cross_company_transaction, get_session, write_transaction
from watchpost.core.discovery import import_domain_modules
from watchpost.core.tasks import yield_to_other_requests

DEADLINE_INTERVAL_SECONDS = 2
_STALL_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """Listed in a domain's `jobs.JOBS`. Every process runs every job, so `run` is idempotent."""

    run: Callable[[datetime], object]
    interval_seconds: int

    @property
    def name(self) -> str:
        return self.run.__name__


class JobRunner:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self.jobs: list[Job] = [
            job for module in import_domain_modules("jobs") for job in module.JOBS
        ]
        self._success_times = {job.name: time.monotonic() for job in self.jobs}

    def start(self) -> None:
        scheduler = GeventScheduler(job_defaults={"coalesce": True, "misfire_grace_time": None})
        for job in self.jobs:
            # A cron trigger would fire twice on the autumn clock change.
            scheduler.add_job(
                self.run_job, "interval", [job], name=job.name, seconds=job.interval_seconds
            )
        scheduler.start()

    def run_job(self, job: Job) -> None:
        with self._app.app_context():
            job.run(get_current_time())
        self._success_times[job.name] = time.monotonic()

    def run_all_jobs(self) -> None:
        for job in self.jobs:
            self.run_job(job)

    def list_stalled_job_names(self) -> list[str]:
        """Returns the deadline jobs that have not succeeded recently in this process."""
        return [
            job.name
            for job in self.jobs
            if job.interval_seconds <= DEADLINE_INTERVAL_SECONDS
            and time.monotonic() - self._success_times[job.name] > _STALL_TIMEOUT_SECONDS
        ]


def get_job_runner() -> JobRunner:
    return cast(JobRunner, current_app.extensions["job_runner"])


def list_due_rows(statement: Select[UUID, UUID]) -> list[tuple[UUID, UUID]]:
    """Runs a select of `(company_id, id)` over all companies."""
    with cross_company_transaction():
        return [(company_id, row_id) for company_id, row_id in get_session().execute(statement)]


def process_due_rows(statement: Select[UUID, UUID], process_row: Callable[[UUID], object]) -> None:
    """Calls `process_row(id)` for each selected `(company_id, id)`, in its own transaction.

    Another process may have handled the row meanwhile, so `process_row` locks and checks it again.
    A failure is logged and stops no other row.
    """
    for company_id, row_id in list_due_rows(statement):
        try:
            with write_transaction(company_id):
                process_row(row_id)
        except Exception:
            logger.exception("Job step failed for id=%s", row_id)
        yield_to_other_requests()
