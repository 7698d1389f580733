"""Reads a pickled `Problem`. Writes pickled progress values from 0 to 1, then the outcomes."""

import pickle
import sys
import time

from watchpost.staffing.solver.search import solve_problem

_REPORT_INTERVAL_SECONDS = 0.4


class ProgressReporter:
    def __init__(self) -> None:
        self._next_report_time = 0.0

    def report_progress(self, progress: float) -> None:
        if time.monotonic() >= self._next_report_time:
            self._next_report_time = time.monotonic() + _REPORT_INTERVAL_SECONDS
            send_message(float(progress))


def send_message(message: object) -> None:
    sys.stdout.buffer.write(pickle.dumps(message))
    sys.stdout.buffer.flush()


send_message(solve_problem(pickle.load(sys.stdin.buffer), ProgressReporter().report_progress))
