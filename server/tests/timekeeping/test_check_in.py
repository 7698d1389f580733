import json
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

import pytest

from tests.support.clock import START_TIME
from tests.support.companies import SITE_POSITION
from tests.support.field import check_in, check_out, get_result_code
from tests.support.http import get_error, list_events, run_concurrently

WINDOW_CASES = json.loads(
    (Path(__file__).parents[3] / "test-cases" / "check-in-window.json").read_text()
)


def get_entry(user, entry_id):
    return user.get_row(f"/time-entries/{entry_id}")


def test_check_in_stores_position_without_flags(company, guard):
    entry = get_entry(guard, check_in(guard, company.shift))

    assert (entry["check_in_lat"], entry["check_in_accuracy_m"], entry["flags"]) == (53.5352, 8, [])


def test_check_in_starts_shift(company, guard):
    check_in(guard, company.shift)

    assert guard.get_row(f"/shifts/{company.shift['id']}")["status"] == "in_progress"


def test_direct_check_in_takes_fields_of_data_model(company, guard):
    entry = guard.create_row(
        "/time-entries", shift_id=company.shift["id"], check_in_lat=53.6, check_in_lng=9.97
    )

    assert (entry["check_in_at"], entry["flags"]) == ("2027-01-11T07:00:00Z", ["far"])


@pytest.mark.parametrize("case", WINDOW_CASES, ids=lambda case: case["name"])
def test_check_in_window(company, guard, clock, case):
    shift = company.create_shift(
        start_at=datetime.fromisoformat(case["start_at"]), end_at=case["end_at"]
    )
    clock.set_time(datetime.fromisoformat(case["time"]))

    assert get_result_code(guard, "check_in", shift_id=shift["id"]) == case["expected_code"]


@pytest.mark.parametrize(
    ("payload", "expected_flags"),
    [
        ({"lat": SITE_POSITION["lat"] + 0.0026}, []),
        ({"lat": SITE_POSITION["lat"] + 0.0028}, ["far"]),
        ({"accuracy_m": 301}, ["low_accuracy"]),
        ({"lat": None, "lng": None, "accuracy_m": None}, ["no_gps_fix"]),
        ({"mock_location": True}, ["mock_location"]),
    ],
)
def test_check_in_flags_position(company, guard, payload, expected_flags):
    entry = get_entry(guard, check_in(guard, company.shift, **payload))

    assert (entry["flags"], entry["needs_review"]) == (expected_flags, bool(expected_flags))


def test_check_in_flags_clock_skew(company, guard):
    device_time = START_TIME - timedelta(minutes=3)
    item = guard.build_item(
        "check_in", shift_id=company.shift["id"], occurred_at=device_time, **SITE_POSITION
    )

    guard.sync_items(item, sent_at=device_time)

    assert get_entry(guard, item["id"])["flags"] == ["clock_skew"]


@pytest.mark.parametrize(("second_count", "expected_flags"), [(120, []), (121, ["clock_skew"])])
def test_clock_skew_starts_above_two_minutes(company, guard, second_count, expected_flags):
    item = guard.build_item("check_in", shift_id=company.shift["id"], **SITE_POSITION)

    guard.sync_items(item, sent_at=START_TIME + timedelta(seconds=second_count))

    assert get_entry(guard, item["id"])["flags"] == expected_flags


def test_queued_check_in_keeps_device_time(company, guard, clock):
    item = guard.build_item("check_in", shift_id=company.shift["id"], **SITE_POSITION)
    clock.advance(hours=1)

    guard.sync_items(item)

    entry = get_entry(guard, item["id"])
    assert (entry["check_in_at"], entry["check_in_received_at"], entry["flags"]) == (
        "2027-01-11T07:00:00Z",
        "2027-01-11T08:00:00Z",
        [],
    )


def test_second_open_entry_is_refused(company, guard, clock):
    check_in(guard, company.shift)
    next_shift = company.create_shift(start_at=START_TIME + timedelta(hours=8))
    clock.advance(hours=8)

    response = guard.post("/time-entries", shift_id=next_shift["id"])

    assert get_error(response) == (422, "time_entry_open")


def test_concurrent_check_ins_store_one_entry(company, guard):
    send_check_in = partial(guard.post, "/time-entries", shift_id=company.shift["id"])

    responses = run_concurrently([send_check_in] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [422] * 5


def test_guard_can_check_in_again_after_check_out(company, guard, clock):
    check_out(guard, check_in(guard, company.shift))
    clock.advance(minutes=5)

    check_in(guard, company.shift)

    assert len(guard.list_rows("/time-entries")) == 2


def test_check_in_to_other_guards_shift_is_not_found(company):
    response = company.create_guard().post("/time-entries", shift_id=company.shift["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "changes",
    [
        {"start_at": START_TIME + timedelta(hours=3)},
        {"end_at": START_TIME + timedelta(hours=6)},
        {"guard_id": None},
        {"status": "cancelled"},
        {"status": "draft"},
    ],
    ids=["moved", "shortened", "unassigned", "cancelled", "unpublished"],
)
def test_offline_check_in_to_changed_shift_is_flagged(company, admin, guard, clock, changes):
    item = guard.build_item("check_in", shift_id=company.shift["id"], **SITE_POSITION)
    clock.advance(minutes=10)
    admin.update_row(f"/shifts/{company.shift['id']}", **changes)

    guard.sync_items(item)

    entry = get_entry(guard, item["id"])
    assert (entry["flags"], entry["planned_end_at"]) == (["shift_changed"], company.shift["end_at"])


def test_check_in_after_change_is_not_flagged(company, admin, guard, clock):
    admin.update_row(f"/shifts/{company.shift['id']}", end_at=START_TIME + timedelta(hours=6))
    clock.advance(minutes=1)

    assert get_entry(guard, check_in(guard, company.shift))["flags"] == []


def test_offline_check_in_leaves_reassigned_shift_unstarted(company, admin, guard):
    shift_path = f"/shifts/{company.shift['id']}"
    admin.update_row(shift_path, guard_id=company.create_guard().id)

    check_in(guard, company.shift)

    assert admin.get_row(shift_path)["status"] == "published"


def test_check_in_is_announced_to_guard_on_duty_at_site(company, guard):
    relief = company.create_guard()
    relief_shift = company.create_shift(guard_id=relief.id)
    check_in(guard, company.shift)
    socket = guard.connect_socket()

    check_in(relief, relief_shift)

    assert list_events(socket, "time_entry:changed") == [{}]
