import pytest

from dev.accounts import TEST_PASSWORD
from dev.seed import seed_database
from tests.support.clock import parse_local_time
from tests.support.http import ApiClient, get_body


@pytest.mark.parametrize(
    "local_time",
    [
        pytest.param("2027-02-01 00:01", id="first minute of a week and month"),
        pytest.param("2027-03-28 03:30", id="spring clock change"),
        pytest.param("2027-07-14 14:00", id="afternoon"),
        pytest.param("2028-12-31 23:59", id="last minute of a week and year"),
    ],
)
def test_sample_guard_is_on_duty_at_any_start_time(app, anonymous, clock, local_time):
    clock.set_time(parse_local_time(local_time))

    with app.app_context():
        seed_database()

    response = anonymous.post("/auth/login", email="jonas@example.com", password=TEST_PASSWORD)
    guard = ApiClient(app, get_body(response)["access_token"])
    assert guard.list_rows("/time-entries")[0]["check_out_at"] is None
