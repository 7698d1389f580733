from datetime import timedelta

import pytest

from tests.support.alerts import get_only_alert
from tests.support.clock import START_TIME
from tests.support.companies import SITE_POSITION
from tests.support.field import check_in, scan_checkpoint


def set_welfare_interval(company, minutes):
    company.admin.update_row(f"/sites/{company.site['id']}", welfare_interval_min=minutes)


@pytest.fixture
def entry_id(company, shift):
    """A check-in now, at a site that asks for a confirmation every 30 minutes."""
    set_welfare_interval(company, 30)
    return check_in(company.guard, shift)


@pytest.fixture
def raised_alert(company, supervisor, entry_id, push_log, advance_time):
    advance_time(minutes=35)
    push_log.assert_pushed("welfare_check", supervisor)
    return get_only_alert(company)


@pytest.mark.usefixtures("entry_id")
def test_alert_is_raised_five_minutes_after_the_due_time(supervisor, push_log, advance_time):
    advance_time(minutes=34, seconds=59)
    push_log.assert_nothing_pushed()

    advance_time(seconds=1)

    push_log.assert_pushed("welfare_check", supervisor)


@pytest.mark.usefixtures("raised_alert")
def test_alert_escalates_to_all_planners(admin, supervisor, push_log, advance_time):
    advance_time(seconds=60)

    push_log.assert_pushed("welfare_check", supervisor, admin)


@pytest.mark.usefixtures("entry_id")
def test_confirmation_restarts_the_interval(guard, supervisor, push_log, advance_time):
    advance_time(minutes=20)

    guard.apply_item("welfare_confirmation")

    advance_time(minutes=34)
    push_log.assert_nothing_pushed()
    advance_time(minutes=1)
    push_log.assert_pushed("welfare_check", supervisor)


@pytest.mark.usefixtures("entry_id")
def test_scan_counts_as_a_confirmation(company, guard, shift, clock):
    clock.advance(minutes=20)
    tour_id = guard.apply_item("tour_start", shift_id=shift["id"])

    scan_checkpoint(guard, tour_id, company.checkpoints[0])

    [timer] = guard.get_row("/me/offline-snapshot")["alerts"]["timers"]
    assert timer["due_at"] == "2027-01-11T07:50:00Z"


def test_check_out_ends_the_checks(guard, entry_id, push_log, advance_time):
    guard.apply_item("check_out", time_entry_id=entry_id, **SITE_POSITION)

    advance_time(hours=2)

    push_log.assert_nothing_pushed()


@pytest.mark.usefixtures("raised_alert")
def test_late_sync_of_an_on_time_confirmation_resolves_the_alert(company, advance_time):
    company.guard.apply_item("welfare_confirmation", occurred_at=START_TIME + timedelta(minutes=31))
    advance_time(minutes=2)

    assert get_only_alert(company)["resolution"] == "confirmed_on_time"


@pytest.mark.usefixtures("raised_alert")
def test_late_sync_of_an_earlier_check_out_resolves_the_alert(company, entry_id):
    checked_out_at = START_TIME + timedelta(minutes=20)

    company.guard.apply_item("check_out", time_entry_id=entry_id, occurred_at=checked_out_at)

    assert get_only_alert(company)["resolution"] == "checked_out_before_deadline"


@pytest.mark.usefixtures("raised_alert")
def test_late_confirmation_ends_the_escalation_and_leaves_the_alert_open(company, advance_time):
    advance_time(seconds=30)

    company.guard.apply_item("welfare_confirmation")

    advance_time(minutes=5)
    assert get_only_alert(company)["status"] == "open"


def test_backlog_with_a_long_gap_raises_an_alert_that_does_not_escalate(
    company, supervisor, shift, clock, push_log, advance_time
):
    set_welfare_interval(company, 30)
    clock.advance(minutes=60)

    check_in(company.guard, shift, occurred_at=START_TIME)
    company.guard.apply_item("welfare_confirmation", occurred_at=START_TIME + timedelta(minutes=50))

    advance_time(minutes=1)
    push_log.assert_pushed("welfare_check", supervisor)


def test_interval_set_mid_shift_counts_from_then(
    company, supervisor, shift, push_log, advance_time
):
    check_in(company.guard, shift)
    set_welfare_interval(company, 30)

    advance_time(hours=1)

    push_log.assert_nothing_pushed()
    advance_time(minutes=35)
    push_log.assert_pushed("welfare_check", supervisor)


@pytest.mark.usefixtures("entry_id")
def test_interval_removed_mid_shift_raises_nothing(company, push_log, advance_time):
    set_welfare_interval(company, None)

    advance_time(hours=1)

    push_log.assert_nothing_pushed()
