from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.databases import record_queries
from tests.support.field import check_in, scan_checkpoint


def get_live_ops(company):
    return company.admin.get_row("/live-ops")


def start_patrol(company, guard):
    shift = company.create_shift(guard_id=guard.id)
    check_in(guard, shift)
    tour_id = guard.apply_item("tour_start", shift_id=shift["id"])
    scan_checkpoint(guard, tour_id, company.checkpoints[1])


def test_checked_in_guard_is_listed_with_the_site(company, guard):
    check_in(guard, company.shift)

    [live_guard] = get_live_ops(company)["guards"]

    assert (live_guard["full_name"], live_guard["site_name"]) == ("Jonas Weber", "Harbour Park")


def test_active_tour_shows_its_progress(company, guard):
    start_patrol(company, guard)

    [tour] = get_live_ops(company)["tours"]

    assert (tour["skipped_indexes"], tour["next_checkpoint_name"]) == ([0], "East fence")


def test_latest_scan_is_listed(company, guard):
    start_patrol(company, guard)

    [scan] = get_live_ops(company)["scans"]

    assert (scan["checkpoint_name"], scan["guard_name"]) == ("Fuel store", "Jonas Weber")


def test_only_started_shifts_without_a_check_in_are_unattended(company, guard):
    check_in(guard, company.shift)
    company.create_shift(guard_id=None, status="draft")
    company.create_shift(guard_id=None, start_at=START_TIME + timedelta(minutes=1))
    expected_shift = company.create_shift(guard_id=company.create_guard().id)

    shifts = get_live_ops(company)["unattended_shifts"]

    assert [shift["id"] for shift in shifts] == [expected_shift["id"]]


@pytest.mark.parametrize(("status", "expected_count"), [("acknowledged", 1), ("closed", 0)])
def test_alarm_stays_in_the_feed_until_it_is_closed(company, guard, status, expected_count):
    company.admin.update_row(f"/alerts/{guard.apply_item('alarm')}", status=status)

    assert len(get_live_ops(company)["alerts"]) == expected_count


@pytest.mark.parametrize(
    ("is_on_duty", "is_connected", "expected"),
    [(True, True, True), (True, False, False), (False, True, False)],
)
def test_supervisor_counts_as_connected_only_on_duty(company, is_on_duty, is_connected, expected):
    supervisor = company.create_user("supervisor", on_duty=is_on_duty)
    if is_connected:
        supervisor.connect_socket()

    assert get_live_ops(company)["is_supervisor_connected"] is expected


def test_query_count_does_not_grow_with_the_guards(app, company):
    def count_queries():
        with record_queries(app) as queries:
            get_live_ops(company)
        return len(queries)

    start_patrol(company, company.guard)
    expected_count = count_queries()
    for _ in range(3):
        start_patrol(company, company.create_guard())

    assert count_queries() == expected_count
