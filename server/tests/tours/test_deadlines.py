from datetime import timedelta

from tests.support.clock import START_TIME
from tests.support.field import build_scan, scan_checkpoint


def list_alert_indexes(admin):
    alerts = admin.list_rows("/alerts")
    return [alert["checkpoint_index"] for alert in alerts if alert["type"] == "skipped_checkpoint"]


def test_deadline_counts_from_last_scan(company, guard, clock, tour_id, get_tour):
    clock.advance(minutes=2)

    scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert get_tour()["deadline_at"] == "2027-01-11T07:07:00Z"


def test_scan_dated_2035_keeps_deadline_running(company, admin, guard, clock, run_jobs, tour_id):
    scan_checkpoint(guard, tour_id, company.checkpoints[0], occurred_at="2035-01-01T00:00:00Z")
    clock.advance(minutes=6)

    run_jobs()

    assert list_alert_indexes(admin) == [1]


def test_slow_clock_raises_no_alert(company, admin, guard, clock, run_jobs):
    def sync_with_slow_clock(item):
        device_time = item["payload"]["occurred_at"] - timedelta(minutes=10)
        item["payload"]["occurred_at"] = device_time
        guard.sync_items(item, sent_at=device_time)

    start = guard.build_item("tour_start", shift_id=company.shift["id"])
    sync_with_slow_clock(start)

    for checkpoint in company.checkpoints:
        clock.advance(minutes=3)
        run_jobs()
        sync_with_slow_clock(build_scan(guard, start["id"], checkpoint))

    assert list_alert_indexes(admin) == []
    assert [scan["flags"] for scan in guard.list_rows("/scans")] == [["clock_skew"]] * 3


def test_job_waits_for_rest_of_backlog(company, admin, guard, clock, run_jobs, tour_id):
    clock.advance(hours=1)
    scanned_at = START_TIME + timedelta(minutes=1)
    scan_checkpoint(guard, tour_id, company.checkpoints[0], occurred_at=scanned_at)
    clock.advance(seconds=9)

    run_jobs()

    assert list_alert_indexes(admin) == []


def test_long_gap_in_backlog_raises_alert(company, admin, guard, clock, tour_id):
    clock.advance(hours=1)

    scanned_at = START_TIME + timedelta(minutes=6)
    scan_checkpoint(guard, tour_id, company.checkpoints[0], occurred_at=scanned_at)

    assert list_alert_indexes(admin) == [0]
