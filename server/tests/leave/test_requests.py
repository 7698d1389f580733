import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries
from tests.support.http import get_error, list_events, list_push_types, run_concurrently
from tests.support.leave import decide_leave, post_leave, request_leave
from tests.support.scheduling import add_shift


def test_new_request_is_pending(guard):
    assert request_leave(guard)["status"] == "pending"


def test_request_notifies_planners(admin, supervisor, guard, pushes):
    request_leave(guard)

    assert [list_push_types(pushes, user) for user in (admin, supervisor, guard)] == [
        ["leave_requested"],
        ["leave_requested"],
        [],
    ]


def test_request_event_skips_other_guards(company, guard):
    socket = company.create_guard().connect_socket()

    request_leave(guard)

    assert list_events(socket, "leave:changed") == []


def test_request_rejects_reversed_dates(guard):
    response = post_leave(guard, "2027-07-09", "2027-07-06")

    assert get_error(response) == (422, "leave_dates_reversed")


@pytest.mark.parametrize(("day", "expected_status"), [("2027-02-20", 422), ("2027-02-21", 201)])
def test_past_is_measured_in_company_zone(guard, clock, day, expected_status):
    clock.set_time(parse_local_time("2027-02-21 00:30"))

    assert post_leave(guard, day, day).status_code == expected_status


def test_second_request_for_today_is_refused(guard):
    request_leave(guard, "2027-01-11", "2027-01-11")

    assert get_error(post_leave(guard, "2027-01-11", "2027-01-12")) == (422, "leave_overlap")


def test_concurrent_overlapping_requests_store_one(guard):
    responses = run_concurrently([lambda: post_leave(guard)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_withdrawn_request_frees_its_days(guard):
    guard.post(f"/leave-requests/{request_leave(guard)['id']}/withdraw")

    assert post_leave(guard).status_code == 201


def test_approved_request_cannot_be_withdrawn(admin, guard):
    request = request_leave(guard)
    decide_leave(admin, request, "approved")

    response = guard.post(f"/leave-requests/{request['id']}/withdraw")

    assert get_error(response) == (422, "leave_status_changed")


def test_guard_cannot_withdraw_request_of_colleague(company, guard):
    request = request_leave(company.create_guard())

    assert guard.post(f"/leave-requests/{request['id']}/withdraw").status_code == 404


def test_guard_lists_only_own_requests(company, guard):
    request_leave(company.create_guard())

    assert guard.list_rows("/leave-requests") == []


def test_guard_does_not_see_affected_drafts(company, guard):
    add_shift(company, "2027-07-07 08:00", "16:00", status="draft")

    assert "affected_shifts" not in request_leave(guard)


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [("2027-07-05", 0), ("2027-07-06", 1), ("2027-07-09", 1), ("2027-07-10", 0)],
)
def test_range_filter_includes_both_ends(admin, guard, day, expected_count):
    request_leave(guard, "2027-07-06", "2027-07-09")

    assert len(admin.list_rows("/leave-requests", from_date=day, to_date=day)) == expected_count


def test_pending_count_leaves_out_decided_requests(company, admin, guard):
    request_leave(company.create_guard())
    decide_leave(admin, request_leave(guard), "rejected")

    assert admin.get_row("/leave-requests/pending-count") == {"count": 1}


def test_list_query_count_does_not_grow_with_rows(app, company, admin, guard):
    request_leave(guard)
    with record_queries(app) as expected_statements:
        admin.list_rows("/leave-requests")
    for _ in range(3):
        request_leave(company.create_guard())

    with record_queries(app) as statements:
        admin.list_rows("/leave-requests")

    assert len(statements) == len(expected_statements)
