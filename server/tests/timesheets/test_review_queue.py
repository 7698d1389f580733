import pytest

from tests.support.clock import parse_local_time
from tests.support.companies import SITE_POSITION
from tests.support.databases import record_queries
from tests.support.http import get_body, get_error
from tests.support.scheduling import add_shift
from tests.support.timesheets import (
    approve_last_week,
    check_out_late,
    get_record,
    get_timesheet,
    list_rejected_ids,
    open_entry,
    record_check_in,
    record_check_out,
    request_check_out,
    request_missing_entry,
)

FAR_POSITION = {"lat": 53.6}


@pytest.fixture
def period(admin):
    return approve_last_week(admin)


@pytest.fixture
def late_items(company, guard, clock, period):
    """A check-in and its check-out, both rejected because `period` is locked."""
    shift = add_shift(company, "2027-01-04 08:00", "16:00")
    check_in = guard.build_item(
        "check_in", shift_id=shift["id"], occurred_at=shift["start_at"], **SITE_POSITION
    )
    check_out = guard.build_item(
        "check_out", time_entry_id=check_in["id"], occurred_at=shift["end_at"]
    )
    for item in (check_in, check_out):
        guard.sync_items(item)
        clock.advance(seconds=1)
    return [check_in, check_out]


def reopen_period(admin, period):
    admin.post(f"/pay-periods/{period['id']}/reopen", reason="Late records")


def apply_items(admin, ids):
    return get_body(admin.post("/review-queue/rejected-items/apply", ids=ids))


def test_flagged_entry_is_listed(company, admin):
    open_entry(company, **FAR_POSITION)

    assert [entry["flags"] for entry in admin.list_rows("/review-queue/entries")] == [["far"]]


def test_position_flag_does_not_withhold_hours(company, guard):
    record_check_out(guard, open_entry(company, **FAR_POSITION), "2027-01-04 16:00")

    assert get_timesheet(company)["worked_minutes"] == 480


def test_accepted_entry_leaves_queue(company, admin):
    admin.post(f"/time-entries/{open_entry(company, **FAR_POSITION)}/accept")

    assert admin.list_rows("/review-queue/entries") == []


def test_acceptance_is_audited(company, admin):
    entry_id = check_out_late(company)

    admin.post(f"/time-entries/{entry_id}/accept")

    assert [edit["action"] for edit in get_record(admin, entry_id)["edits"]] == ["accepted"]


def test_accepted_late_check_out_is_counted(company, admin):
    admin.post(f"/time-entries/{check_out_late(company)}/accept")

    assert get_timesheet(company)["worked_minutes"] == 900


def test_overdue_open_entry_cannot_be_accepted(company, admin, run_jobs):
    entry_id = open_entry(company)
    run_jobs()

    assert get_error(admin.post(f"/time-entries/{entry_id}/accept")) == (422, "check_out_missing")


def test_entry_of_several_days_cannot_be_accepted(company, admin, guard):
    entry_id = open_entry(company)
    record_check_out(guard, entry_id, "2027-01-07 08:00")

    response = admin.post(f"/time-entries/{entry_id}/accept")

    assert get_error(response) == (422, "invalid_entry_duration")


def test_late_check_out_with_request_is_one_task(company, admin, guard):
    request_check_out(guard, check_out_late(company))

    counts = admin.get_row("/review-queue/counts")

    assert counts == {"entry_count": 0, "correction_count": 1, "rejected_item_count": 0}


def test_counts_leave_out_other_company(company, other_company):
    check_out_late(company)
    request_missing_entry(company)
    company.guard.sync_items(company.guard.build_item("check_in"))

    assert set(other_company.admin.get_row("/review-queue/counts").values()) == {0}


@pytest.mark.usefixtures("late_items")
def test_items_are_applied_in_received_order(company, admin, period):
    reopen_period(admin, period)

    apply_items(admin, list_rejected_ids(admin)[::-1])

    assert get_timesheet(company)["worked_minutes"] == 480


def test_applied_item_answers_duplicate(admin, guard, period, late_items):
    reopen_period(admin, period)
    apply_items(admin, list_rejected_ids(admin))

    assert {result["status"] for result in guard.sync_items(*late_items)} == {"duplicate"}


@pytest.mark.usefixtures("late_items")
def test_item_that_fails_again_stays_in_queue(admin):
    ids = list_rejected_ids(admin)

    result = apply_items(admin, ids)

    assert (result["failures"][0]["code"], list_rejected_ids(admin)) == ("period_locked", ids)


@pytest.mark.usefixtures("late_items")
def test_dismissed_item_is_not_applied(admin, period):
    ids = list_rejected_ids(admin)
    reopen_period(admin, period)
    admin.post("/review-queue/rejected-items/dismiss", ids=ids)

    assert apply_items(admin, ids) == {"applied_count": 0, "failures": []}


def test_rejected_item_shows_text_and_time(admin, guard):
    occurred_at = parse_local_time("2027-01-10 04:16")
    guard.sync_items(guard.build_item("incident", description="Gate open", occurred_at=occurred_at))

    [item] = admin.list_rows("/review-queue/rejected-items")

    assert (item["text"], item["occurred_at"]) == ("Gate open", "2027-01-10T03:16:00Z")


@pytest.mark.parametrize("payload", [None, [1], {"occurred_at": "soon"}])
def test_item_with_malformed_payload_is_listed(admin, guard, payload):
    guard.sync_items(guard.build_item("check_in") | {"payload": payload})

    assert len(list_rejected_ids(admin)) == 1


@pytest.mark.parametrize(
    "path", ["/review-queue/entries", "/review-queue/rejected-items", "/correction-requests"]
)
def test_list_query_count_does_not_grow_with_rows(app, company, admin, path):
    def add_tasks():
        guard = company.create_guard()
        shift = add_shift(company, "2027-01-04 08:00", "16:00", guard_id=guard.id)
        times = {"check_in_at": shift["start_at"], "check_out_at": shift["end_at"]}
        guard.apply_item("correction_request", shift_id=shift["id"], **times)
        record_check_in(guard, shift, **FAR_POSITION)
        guard.sync_items(guard.build_item("check_in"))

    add_tasks()
    with record_queries(app) as expected_statements:
        admin.list_rows(path)
    add_tasks()

    with record_queries(app) as statements:
        admin.list_rows(path)

    assert len(statements) == len(expected_statements)
