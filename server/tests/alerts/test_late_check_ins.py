from datetime import timedelta

import pytest

from tests.support.alerts import get_only_alert
from tests.support.clock import START_TIME
from tests.support.field import check_in
from tests.support.http import run_concurrently


@pytest.mark.usefixtures("shift")
def test_alert_is_raised_once_after_ten_minutes(supervisor, push_log, advance_time):
    advance_time(minutes=9, seconds=59)
    push_log.assert_nothing_pushed()

    advance_time(seconds=1)
    advance_time(hours=1)

    push_log.assert_pushed("late_check_in", supervisor)


@pytest.mark.usefixtures("shift")
def test_two_processes_raise_one_alert(supervisor, clock, run_jobs, push_log):
    clock.advance(minutes=10)

    run_concurrently([run_jobs] * 4)

    push_log.assert_pushed("late_check_in", supervisor)


@pytest.mark.usefixtures("shift")
def test_delay_is_a_company_setting(admin, supervisor, push_log, advance_time):
    admin.update_row("/company", late_check_in_minutes=3)

    advance_time(minutes=3)

    push_log.assert_pushed("late_check_in", supervisor)


def test_check_in_prevents_the_alert(guard, shift, push_log, advance_time):
    check_in(guard, shift)

    advance_time(minutes=30)

    push_log.assert_nothing_pushed()


def test_draft_raises_nothing(company, advance_time):
    company.create_shift(status="draft")

    advance_time(minutes=30)

    assert company.admin.list_rows("/alerts") == []


@pytest.mark.usefixtures("shift")
def test_shift_that_has_ended_raises_nothing(push_log, advance_time):
    advance_time(hours=9)

    push_log.assert_nothing_pushed()


def test_open_shift_raises_an_alert_without_a_guard(company, advance_time):
    company.create_shift(guard_id=None)

    advance_time(minutes=10)

    assert get_only_alert(company)["guard_name"] is None


@pytest.mark.parametrize(
    ("check_in_minute", "expected_resolution"), [(4, "checked_in_on_time"), (15, None)]
)
def test_late_sync_resolves_the_alert_only_if_the_check_in_was_on_time(
    company, advance_time, check_in_minute, expected_resolution
):
    shift = company.shift
    advance_time(minutes=20)

    check_in(company.guard, shift, occurred_at=START_TIME + timedelta(minutes=check_in_minute))

    assert get_only_alert(company)["resolution"] == expected_resolution


@pytest.mark.parametrize(
    ("site_supervisors", "on_duty", "expected"),
    [
        (["north", "south"], ["north", "west"], ["north", "south"]),
        (["north"], ["west"], ["north", "west"]),
        (["north"], [], ["north", "admin"]),
        ([], ["west"], ["west"]),
        ([], [], ["admin"]),
    ],
)
def test_site_alert_recipients(
    company, push_log, advance_time, site_supervisors, on_duty, expected
):
    users = {"admin": company.admin} | {
        name: company.create_user("supervisor", on_duty=name in on_duty)
        for name in ("north", "south", "west")
    }
    site = company.create_site(supervisor_ids=[users[name].id for name in site_supervisors])
    company.create_shift(site_id=site["id"])
    push_log.take_pushes()

    advance_time(minutes=10)

    push_log.assert_pushed("late_check_in", *[users[name] for name in expected])
