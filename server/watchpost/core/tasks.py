import logging
import time
from collections.abc import Callable
from typing import TypeVar

import gevent
from flask import current_app

from watchpost.core.dependencies import get_dependencies

Result = TypeVar("Result")

# With zero, gevent resumes up to 50 times before it polls the sockets.
_YIELD_SECONDS = 1e-6

logger = logging.getLogger(__name__)


def run_in_background(task: Callable[[], object]) -> None:
    """Runs `task` in its own application context, and logs its failure."""
    app_context = current_app.app_context()

    def run_task() -> None:
        with app_context:
            try:
                task()
            except Exception:
                logger.exception("Background task failed")

    get_dependencies().start_task(run_task)


def run_in_thread(task: Callable[[], Result]) -> Result:
    """Waits for CPU-bound `task` in gevent's thread pool, so that sockets are served meanwhile.

    `task` has no application context. Call this outside a transaction.
    """
    return gevent.get_hub().threadpool.apply(task)


def yield_to_other_requests() -> None:
    """SQLite never yields to gevent, so a long loop calls this between its transactions."""
    time.sleep(_YIELD_SECONDS)
