import pytest

from tests.support.clock import parse_local_time
from tests.support.http import get_error, run_concurrently
from tests.support.timesheets import (
    LAST_WEEK,
    approve_last_week,
    check_out_late,
    edit_entry,
    get_timesheet,
    open_entry,
    request_missing_entry,
    work_shift,
)


def reopen_period(planner, period):
    return planner.post(f"/pay-periods/{period['id']}/reopen", reason="A missing shift")


@pytest.mark.parametrize("start", ["2027-01-04 08:00", "2027-01-03 22:00", "2027-01-10 22:00"])
def test_approval_locks_entry_that_touches_period(company, admin, start):
    entry_id = work_shift(company, start, "16:00" if start.endswith("08:00") else "06:00")
    approve_last_week(admin)

    assert get_error(edit_entry(admin, entry_id)) == (422, "period_locked")


def test_entry_that_ends_at_period_start_stays_editable(company, admin):
    entry_id = work_shift(company, "2027-01-03 16:00", "00:00")
    approve_last_week(admin)

    assert edit_entry(admin, entry_id, check_in_at="2027-01-03 15:00").status_code == 200


def test_edit_cannot_extend_entry_into_locked_period(company, admin):
    entry_id = work_shift(company, "2027-01-03 16:00", "00:00")
    approve_last_week(admin)

    response = edit_entry(admin, entry_id, check_out_at="2027-01-04 00:30")

    assert get_error(response) == (422, "period_locked")


def test_late_correction_request_goes_to_review_queue(company, admin, guard):
    entry_id = work_shift(company)
    approve_last_week(admin)
    check_out_at = parse_local_time("2027-01-04 17:00")

    guard.sync_items(
        guard.build_item("correction_request", time_entry_id=entry_id, check_out_at=check_out_at)
    )

    [item] = admin.list_rows("/review-queue/rejected-items")
    assert item["code"] == "period_locked"


@pytest.mark.parametrize("arrange", [open_entry, check_out_late, request_missing_entry])
def test_unresolved_time_blocks_approval(company, admin, arrange):
    arrange(company)

    assert get_error(admin.post("/pay-periods", **LAST_WEEK)) == (422, "period_unresolved")


def test_open_entry_of_next_period_does_not_block_approval(company, admin):
    open_entry(company, "2027-01-11 06:00", "14:00")

    assert admin.post("/pay-periods", **LAST_WEEK).status_code == 201


def test_running_period_cannot_be_approved(admin):
    response = admin.post("/pay-periods", from_date="2027-01-04", to_date="2027-01-11")

    assert get_error(response) == (422, "period_not_ended")


def test_concurrent_approvals_store_one_period(admin):
    responses = run_concurrently([lambda: admin.post("/pay-periods", **LAST_WEEK)] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (422, "period_overlap")]


def test_week_is_locked_by_adjoining_periods(company, admin):
    admin.create_row("/pay-periods", from_date="2027-01-01", to_date="2027-01-06")
    admin.create_row("/pay-periods", from_date="2027-01-07", to_date="2027-01-10")

    assert get_timesheet(company)["is_locked"] is True


def test_reopening_allows_edits(company, admin):
    entry_id = work_shift(company)

    reopen_period(admin, approve_last_week(admin))

    assert edit_entry(admin, entry_id, check_in_at="2027-01-04 07:00").status_code == 200


def test_reopening_stays_on_record_after_new_approval(admin, supervisor, clock):
    reopen_period(supervisor, approve_last_week(admin))
    clock.advance(hours=1)
    approve_last_week(admin)

    periods = admin.list_rows("/pay-periods")

    assert [(period["reopened_by_name"], period["reopen_reason"]) for period in periods] == [
        (None, None),
        (supervisor.full_name, "A missing shift"),
    ]


def test_second_reopening_does_not_overwrite_first(admin):
    period = approve_last_week(admin)
    reopen_period(admin, period)

    assert get_error(reopen_period(admin, period)) == (422, "period_reopened")
