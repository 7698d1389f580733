from datetime import timedelta

import pytest

from tests.support.clock import START_TIME, parse_local_time
from tests.support.field import check_in, check_out, get_result_code, start_tour
from tests.support.http import get_body, list_push_types


@pytest.fixture
def entry_id(company, guard):
    return check_in(guard, company.shift)


@pytest.fixture
def get_entry(guard, entry_id):
    return lambda: guard.get_row(f"/time-entries/{entry_id}")


def test_check_out_needs_no_position(guard, clock, entry_id, get_entry):
    clock.advance(hours=8)

    check_out(guard, entry_id)

    assert (get_entry()["check_out_at"], get_entry()["flags"]) == ("2027-01-11T15:00:00Z", [])


def test_direct_check_out_completes_shift(company, guard, entry_id):
    get_body(guard.post(f"/time-entries/{entry_id}/check-out"))

    assert guard.get_row(f"/shifts/{company.shift['id']}")["status"] == "completed"


def test_check_out_ends_open_break(guard, clock, entry_id, get_entry):
    guard.apply_item("break_start", time_entry_id=entry_id)
    clock.advance(minutes=20)

    check_out(guard, entry_id)

    assert get_entry()["breaks"][0]["end_at"] == "2027-01-11T07:20:00Z"


def test_check_out_ends_active_tour(company, guard, entry_id):
    tour_id = start_tour(guard, company.shift)

    check_out(guard, entry_id)

    assert guard.get_row(f"/tour-runs/{tour_id}")["status"] == "incomplete"


def test_overnight_entry_stays_on_its_shift(company, guard, clock):
    first_shift, _second_shift = (
        company.create_shift(start_at=parse_local_time(start), end_at=parse_local_time(end))
        for start, end in [
            ("2027-07-13 18:00", "2027-07-14 07:00"),
            ("2027-07-14 14:00", "2027-07-14 20:00"),
        ]
    )
    clock.set_time(parse_local_time("2027-07-13 18:30"))
    entry_id = check_in(guard, first_shift)
    clock.advance(minutes=760)

    check_out(guard, entry_id)

    [entry] = guard.list_rows("/time-entries")
    assert (entry["shift_id"], entry["check_out_at"]) == (first_shift["id"], "2027-07-14T05:10:00Z")


def test_second_check_out_is_rejected(guard, entry_id):
    check_out(guard, entry_id)

    assert get_result_code(guard, "check_out", time_entry_id=entry_id) == "time_entry_closed"


def test_check_out_before_check_in_is_rejected(guard, entry_id):
    earlier_time = START_TIME - timedelta(minutes=1)

    code = get_result_code(guard, "check_out", time_entry_id=entry_id, occurred_at=earlier_time)

    assert code == "check_out_before_check_in"


def test_check_out_of_other_guards_entry_is_not_found(company, entry_id):
    assert (
        get_result_code(company.create_guard(), "check_out", time_entry_id=entry_id) == "not_found"
    )


@pytest.mark.parametrize(("minutes", "expected"), [(600, []), (601, ["check_out_overdue"])])
def test_late_check_out_is_flagged(guard, clock, entry_id, get_entry, minutes, expected):
    clock.advance(minutes=minutes)

    check_out(guard, entry_id)

    assert get_entry()["flags"] == expected


def test_job_flags_overdue_entry_and_leaves_it_open(clock, run_jobs, get_entry):
    clock.advance(hours=10, minutes=1)

    run_jobs()

    assert (get_entry()["flags"], get_entry()["check_out_at"]) == (["check_out_overdue"], None)


def test_job_follows_extended_shift(company, admin, clock, run_jobs, get_entry):
    admin.update_row(f"/shifts/{company.shift['id']}", end_at=START_TIME + timedelta(hours=12))
    clock.advance(hours=11)

    run_jobs()

    assert get_entry()["flags"] == []


def test_timely_offline_check_out_clears_overdue_flag(guard, clock, run_jobs, entry_id, get_entry):
    clock.advance(hours=11)
    run_jobs()

    check_out(guard, entry_id, occurred_at=START_TIME + timedelta(hours=8))

    assert (get_entry()["flags"], get_entry()["needs_review"]) == ([], False)


@pytest.mark.usefixtures("entry_id")
def test_guard_is_reminded_once(guard, clock, run_jobs, pushes):
    clock.advance(hours=8, minutes=30)

    run_jobs()
    run_jobs()

    assert list_push_types(pushes, guard).count("check_out_reminder") == 1


@pytest.mark.parametrize("item_type", ["check_out", "break_start"])
def test_late_item_keeps_admins_edit(admin, guard, clock, entry_id, get_entry, item_type):
    item = guard.build_item(item_type, time_entry_id=entry_id)
    clock.advance(hours=9)
    edit = {"check_out_at": "2027-01-11T15:00:00Z", "edit_reason": "Phone was lost"}
    admin.update_row(f"/time-entries/{entry_id}", **edit)

    [result] = guard.sync_items(item)

    assert result["code"] == "time_entry_edited"
    assert get_entry()["check_out_at"] == edit["check_out_at"]


def test_late_check_in_keeps_locked_period(company, admin, guard, clock):
    item = guard.build_item("check_in", shift_id=company.shift["id"])
    clock.advance(days=8)
    admin.create_row("/pay-periods", from_date="2027-01-11", to_date="2027-01-17")

    assert guard.sync_items(item)[0]["code"] == "period_locked"
