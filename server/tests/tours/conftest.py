import pytest

from tests.support.field import start_tour


@pytest.fixture
def tour_id(company, guard):
    """An active tour of three checkpoints, with a maximum gap of 5 minutes."""
    return start_tour(guard, company.shift)


@pytest.fixture
def get_tour(guard, tour_id):
    return lambda: guard.get_row(f"/tour-runs/{tour_id}")


@pytest.fixture
def get_states(get_tour):
    return lambda: [step["state"] for step in get_tour()["steps"]]
