"""Runs the solver in a child process, which keeps OR-Tools and its work out of the server's."""

import pickle
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path

import watchpost
from watchpost.staffing.solver.problem import Outcome, Problem

_COMMAND = [sys.executable, "-m", "watchpost.staffing.solver"]
_SERVER_DIRECTORY = Path(watchpost.__file__).parents[1]


def solve_in_subprocess(
    problem: Problem, report_progress: Callable[[float], bool]
) -> list[Outcome]:
    """Returns no outcomes if `report_progress` returns False. Raises if the child dies."""
    with subprocess.Popen(
        _COMMAND, cwd=_SERVER_DIRECTORY, stdin=subprocess.PIPE, stdout=subprocess.PIPE
    ) as process:
        assert process.stdin is not None
        assert process.stdout is not None
        try:
            process.stdin.write(pickle.dumps(problem))
            process.stdin.close()
            while isinstance(message := pickle.load(process.stdout), float):
                if not report_progress(message):
                    return []
            return list(message)
        finally:
            process.kill()
