import pytest

from tests.support.clock import parse_local_time
from tests.support.http import get_error, list_push_types, run_concurrently
from tests.support.timesheets import (
    check_out_late,
    get_record,
    get_timesheet,
    open_entry,
    request_check_out,
    request_missing_entry,
    work_shift,
)


def decide_request(admin, request_id, status, **fields):
    return admin.patch(f"/correction-requests/{request_id}", status=status, **fields)


def get_result_code(guard, entry_id, **local_times):
    times = {name: parse_local_time(value) for name, value in local_times.items()}
    item = guard.build_item("correction_request", time_entry_id=entry_id, **times)
    return guard.sync_items(item)[0]["code"]


def test_request_notifies_admins(company, admin, guard, pushes):
    request_check_out(guard, work_shift(company))

    assert list_push_types(pushes, admin)[-1] == "correction_requested"


def test_entry_with_pending_request_is_not_counted(company, guard):
    request_check_out(guard, work_shift(company))

    assert get_timesheet(company)["worked_minutes"] == 0


@pytest.mark.parametrize("arrange_entry", [open_entry, check_out_late, work_shift])
def test_approval_counts_requested_time(company, admin, guard, arrange_entry):
    request_id = request_check_out(guard, arrange_entry(company), "2027-01-04 16:30")

    decide_request(admin, request_id, "approved")

    assert get_timesheet(company)["worked_minutes"] == 510


def test_approval_is_audited_with_reason_of_guard(company, admin, guard):
    entry_id = check_out_late(company)

    decide_request(admin, request_check_out(guard, entry_id, reason="I forgot"), "approved")

    [edit] = get_record(guard, entry_id)["edits"]
    assert (edit["edited_by"], edit["reason"]) == (admin.id, "I forgot")


def test_approval_creates_missing_entry(company, admin):
    decide_request(admin, request_missing_entry(company), "approved")

    assert get_timesheet(company)["worked_minutes"] == 480


def test_rejection_counts_recorded_time_again(company, admin, guard):
    decide_request(admin, request_check_out(guard, work_shift(company)), "rejected")

    assert get_timesheet(company)["worked_minutes"] == 480


def test_rejection_leaves_late_check_out_uncounted(company, admin, guard):
    decide_request(admin, request_check_out(guard, check_out_late(company)), "rejected")

    assert get_timesheet(company)["worked_minutes"] == 0


@pytest.mark.parametrize("status", ["approved", "rejected"])
def test_decision_notifies_guard_once(company, admin, guard, pushes, status):
    request_id = request_check_out(guard, work_shift(company))
    pushes.clear()

    decide_request(admin, request_id, status)

    assert list_push_types(pushes, guard) == [f"correction_{status}"]


def test_concurrent_approvals_create_one_entry(company, admin):
    request_id = request_missing_entry(company)

    responses = run_concurrently([lambda: decide_request(admin, request_id, "approved")] * 2)

    assert sorted(map(get_error, responses)) == [(200, None), (422, "correction_decided")]


def test_request_for_entry_of_colleague_is_rejected(company, guard):
    entry_id = work_shift(company, guard=company.create_guard())

    assert get_result_code(guard, entry_id, check_out_at="2027-01-04 17:00") == "not_found"


def test_request_without_times_is_rejected(company, guard):
    assert get_result_code(guard, work_shift(company)) == "correction_incomplete"


@pytest.mark.parametrize(
    "local_times", [{"check_out_at": "2027-01-04 07:00"}, {"check_in_at": "2027-01-04 17:00"}]
)
def test_request_that_reverses_entry_is_rejected(company, guard, local_times):
    assert get_result_code(guard, work_shift(company), **local_times) == "invalid_entry_duration"


def test_guard_lists_only_own_requests(company):
    request_missing_entry(company)

    assert company.create_guard().list_rows("/correction-requests") == []
