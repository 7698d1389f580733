from datetime import timedelta

import pytest

from tests.support.alerts import get_only_alert
from tests.support.clock import START_TIME
from tests.support.field import check_in, scan_checkpoint


@pytest.fixture(autouse=True)
def hourly_route(company):
    return company.admin.update_row(f"/routes/{company.route['id']}", tour_interval_min=60)


@pytest.fixture
def entry_id(guard, shift):
    return check_in(guard, shift)


@pytest.fixture
def second_guard_shift(company, push_log):
    guard = company.create_guard()
    shift = company.create_shift(guard_id=guard.id, start_at=START_TIME + timedelta(minutes=50))
    push_log.take_pushes()
    return guard, shift


def walk_tour(company, guard, shift, **payload):
    tour_id = guard.apply_item("tour_start", shift_id=shift["id"], **payload)
    for checkpoint in company.checkpoints:
        scan_checkpoint(guard, tour_id, checkpoint, **payload)


@pytest.mark.usefixtures("entry_id")
def test_alert_is_raised_once_15_minutes_after_the_due_time(supervisor, push_log, advance_time):
    advance_time(minutes=74, seconds=59)
    push_log.assert_nothing_pushed()

    advance_time(seconds=1)
    advance_time(minutes=30)

    push_log.assert_pushed("missed_tour", supervisor)


@pytest.mark.usefixtures("entry_id")
def test_tour_of_any_guard_restarts_the_interval(company, second_guard_shift, clock, advance_time):
    clock.advance(minutes=50)
    check_in(*second_guard_shift)

    walk_tour(company, *second_guard_shift)

    advance_time(minutes=74)
    [timer] = company.guard.get_row("/me/offline-snapshot")["alerts"]["timers"]
    assert timer["due_at"] == "2027-01-11T08:50:00Z"


def test_handover_does_not_postpone_the_tour(
    company, supervisor, entry_id, second_guard_shift, clock, push_log, advance_time
):
    clock.advance(minutes=50)
    company.guard.apply_item("check_out", time_entry_id=entry_id)
    check_in(*second_guard_shift)

    advance_time(minutes=25)

    push_log.assert_pushed("missed_tour", supervisor)


def test_site_with_no_guard_on_duty_raises_nothing(guard, entry_id, push_log, advance_time):
    guard.apply_item("check_out", time_entry_id=entry_id)

    advance_time(hours=3)

    push_log.assert_nothing_pushed()


@pytest.mark.usefixtures("entry_id")
@pytest.mark.parametrize(
    ("start_minute", "expected_resolution"), [(70, "tour_started_on_time"), (78, None)]
)
def test_late_sync_resolves_the_alert_only_if_the_tour_started_on_time(
    company, shift, push_log, advance_time, start_minute, expected_resolution
):
    advance_time(minutes=80)
    push_log.assert_pushed("missed_tour", company.supervisor)

    walk_tour(
        company, company.guard, shift, occurred_at=START_TIME + timedelta(minutes=start_minute)
    )

    assert get_only_alert(company)["resolution"] == expected_resolution
