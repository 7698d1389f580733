from datetime import timedelta

import pytest

from tests.support.alerts import get_only_alert
from tests.support.clock import START_TIME
from tests.support.field import build_scan, check_in, scan_checkpoint
from tests.support.http import run_concurrently


@pytest.fixture
def tour_id(guard, shift):
    """A tour of three checkpoints with a maximum gap of 5 minutes, which starts now."""
    check_in(guard, shift)
    return guard.apply_item("tour_start", shift_id=shift["id"])


def get_time_after(minutes):
    return START_TIME + timedelta(minutes=minutes)


def test_overdue_checkpoint_raises_one_alert(company, supervisor, tour_id, push_log, advance_time):
    scan_checkpoint(company.guard, tour_id, company.checkpoints[0])
    advance_time(minutes=5)
    push_log.assert_nothing_pushed()

    advance_time(seconds=1)
    advance_time(minutes=30)

    push_log.assert_pushed("skipped_checkpoint", supervisor)
    assert get_only_alert(company)["checkpoint_name"] == "Fuel store"


@pytest.mark.usefixtures("tour_id")
def test_two_processes_raise_one_alert(supervisor, clock, run_jobs, push_log):
    clock.advance(minutes=6)

    run_concurrently([run_jobs] * 4)

    push_log.assert_pushed("skipped_checkpoint", supervisor)


def test_later_scan_raises_an_alert_for_each_checkpoint_between(
    company, supervisor, tour_id, push_log
):
    scan_checkpoint(company.guard, tour_id, company.checkpoints[2])

    push_log.assert_pushed("skipped_checkpoint", supervisor, supervisor)
    assert {alert["checkpoint_index"] for alert in supervisor.list_rows("/alerts")} == {0, 1}


def test_early_end_raises_an_alert_for_the_next_checkpoint_only(
    company, supervisor, tour_id, push_log, advance_time
):
    company.guard.apply_item("tour_end", tour_run_id=tour_id)
    advance_time(minutes=30)

    push_log.assert_pushed("skipped_checkpoint", supervisor)
    assert get_only_alert(company)["skip_cause"] == "tour_ended"


def test_overdue_alert_takes_the_reason_of_a_later_skip(
    company, supervisor, tour_id, push_log, advance_time
):
    advance_time(minutes=6)

    company.guard.apply_item("checkpoint_skip", tour_run_id=tour_id, reason="Gate is blocked")

    push_log.assert_pushed("skipped_checkpoint", supervisor)
    assert get_only_alert(company)["skip_reason"] == "Gate is blocked"


def test_overdue_alert_stands_after_a_late_scan(
    company, supervisor, tour_id, push_log, advance_time
):
    advance_time(minutes=6)

    scan_checkpoint(company.guard, tour_id, company.checkpoints[0])

    push_log.assert_pushed("skipped_checkpoint", supervisor)
    alert = get_only_alert(company)
    assert (alert["resolved_at"], alert["done_late_at"]) == (None, "2027-01-11T07:06:00Z")


def test_late_sync_of_an_on_time_scan_resolves_the_alert(
    company, supervisor, tour_id, push_log, advance_time
):
    advance_time(minutes=6)
    push_log.assert_pushed("skipped_checkpoint", supervisor)

    scan_checkpoint(company.guard, tour_id, company.checkpoints[0], occurred_at=get_time_after(4))

    alert = get_only_alert(company)
    assert (alert["resolution"], alert["resolved_at"]) == (
        "scanned_on_time",
        "2027-01-11T07:06:00Z",
    )


def test_late_sync_of_a_long_gap_raises_the_alert(
    company, supervisor, guard, tour_id, clock, push_log
):
    clock.advance(minutes=20)
    scans = [
        build_scan(guard, tour_id, checkpoint, occurred_at=get_time_after(minutes))
        for checkpoint, minutes in zip(company.checkpoints, [2, 9, 12], strict=True)
    ]

    guard.sync_items(*scans)

    push_log.assert_pushed("skipped_checkpoint", supervisor)
    assert get_only_alert(company)["checkpoint_name"] == "Fuel store"


def test_job_between_the_batches_of_a_backlog_raises_nothing(company, tour_id, clock, advance_time):
    clock.advance(minutes=20)

    for checkpoint, minutes in zip(company.checkpoints, [3, 6, 9], strict=True):
        scan_checkpoint(company.guard, tour_id, checkpoint, occurred_at=get_time_after(minutes))
        advance_time(seconds=9)

    assert company.admin.list_rows("/alerts") == []


def test_slow_phone_clock_raises_nothing(company, guard, shift, clock, advance_time):
    def get_phone_time():
        return clock.get_time() - timedelta(minutes=10)

    check_in(guard, shift)
    start = guard.build_item("tour_start", shift_id=shift["id"], occurred_at=get_phone_time())
    guard.sync_items(start, sent_at=get_phone_time())

    for checkpoint in company.checkpoints:
        advance_time(minutes=3)
        scan = build_scan(guard, start["id"], checkpoint, occurred_at=get_phone_time())
        guard.sync_items(scan, sent_at=get_phone_time())

    assert company.admin.list_rows("/alerts") == []


def test_deadline_runs_after_a_scan_dated_2035(company, tour_id, push_log, advance_time):
    future_time = START_TIME.replace(year=2035)
    scan_checkpoint(company.guard, tour_id, company.checkpoints[0], occurred_at=future_time)

    advance_time(minutes=6)

    push_log.assert_pushed("skipped_checkpoint", company.supervisor)
    assert get_only_alert(company)["checkpoint_name"] == "Fuel store"


@pytest.mark.usefixtures("tour_id")
def test_unconfirmed_alert_is_mailed_after_two_minutes(supervisor, push_log, mails, advance_time):
    advance_time(minutes=6)
    push_log.assert_pushed("skipped_checkpoint", supervisor)

    advance_time(minutes=2)

    subjects = [mail.subject for mail in mails if mail.to == supervisor.email]
    assert subjects == ["Main gate is overdue"]
