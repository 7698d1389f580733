import time

import pytest

from tests.support.http import get_error


@pytest.fixture
def stalled_jobs(monkeypatch, run_jobs):
    run_jobs()
    later_time = time.monotonic() + 31
    monkeypatch.setattr(time, "monotonic", lambda: later_time)


@pytest.mark.usefixtures("stalled_jobs")
def test_health_fails_when_deadline_jobs_have_stopped(anonymous):
    assert get_error(anonymous.get("/health")) == (503, "jobs_stalled")


@pytest.mark.usefixtures("stalled_jobs")
def test_health_recovers_when_jobs_run_again(anonymous, run_jobs):
    run_jobs()

    assert anonymous.get_row("/health") == {"status": "ok"}
