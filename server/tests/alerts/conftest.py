import pytest

from tests.support.alerts import PushLog


@pytest.fixture
def push_log(pushes):
    """Fails the test if it leaves a push unaccounted for."""
    log = PushLog(pushes)
    yield log
    log.assert_nothing_pushed()


@pytest.fixture
def supervisor(company):
    company.supervisor.update_row("/me", on_duty=True)
    return company.supervisor


@pytest.fixture
def shift(company, supervisor, push_log):
    """A shift that starts now, with `supervisor` on duty."""
    published_shift = company.shift
    push_log.take_pushes()
    return published_shift


@pytest.fixture
def advance_time(clock, run_jobs):
    def advance_and_run_jobs(**duration):
        clock.advance(**duration)
        run_jobs()

    return advance_and_run_jobs
