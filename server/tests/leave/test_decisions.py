import pytest

from tests.support.http import get_body, get_error, list_push_types, run_concurrently
from tests.support.leave import decide_leave, request_leave
from tests.support.scheduling import add_shift, post_shift, start_shift


@pytest.fixture
def leave(guard):
    return request_leave(guard, "2027-07-06", "2027-07-09")


def get_guard_id(admin, shift):
    return admin.get_row(f"/shifts/{shift['id']}")["guard_id"]


def test_approval_records_who_decided(supervisor, leave):
    body = get_body(decide_leave(supervisor, leave, "approved"))

    assert (body["status"], body["decided_by"]) == ("approved", supervisor.id)


@pytest.mark.parametrize("status", ["approved", "rejected"])
def test_decision_notifies_guard(admin, guard, leave, pushes, status):
    decide_leave(admin, leave, status)

    assert list_push_types(pushes, guard) == [f"leave_{status}"]


def test_guard_sees_reason_for_rejection(admin, guard, leave):
    decide_leave(admin, leave, "rejected", decision_reason="Trade fair week")

    assert guard.list_rows("/leave-requests")[0]["decision_reason"] == "Trade fair week"


def test_pending_request_names_shifts_that_overlap_its_days(company, admin, leave):
    add_shift(company, "2027-07-05 08:00", "16:00")
    overnight = add_shift(company, "2027-07-05 22:00", "06:00")
    last_evening = add_shift(company, "2027-07-09 20:00", "00:00")
    add_shift(company, "2027-07-10 00:00", "08:00")

    [request] = admin.list_rows("/leave-requests", status="pending")

    affected_ids = [shift["id"] for shift in request["affected_shifts"]]
    assert affected_ids == [overnight["id"], last_evening["id"]]


@pytest.mark.parametrize("shift_status", ["draft", "published"])
def test_approval_unassigns_shift(company, admin, leave, shift_status):
    shift = add_shift(company, "2027-07-07 08:00", "16:00", status=shift_status)

    decide_leave(admin, leave, "approved")

    assert get_guard_id(admin, shift) is None


def test_approval_leaves_started_shift_alone(company, admin, guard, leave):
    shift = add_shift(company, "2027-07-07 08:00", "16:00")
    start_shift(company, shift)

    decide_leave(admin, leave, "approved")

    assert get_guard_id(admin, shift) == guard.id


def test_rejection_keeps_shift_assigned(company, admin, guard, leave):
    shift = add_shift(company, "2027-07-07 08:00", "16:00")

    decide_leave(admin, leave, "rejected")

    assert get_guard_id(admin, shift) == guard.id


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [("2027-07-09 20:00", "23:00", 422), ("2027-07-10 00:00", "08:00", 201)],
)
def test_approved_leave_blocks_whole_local_days(company, admin, leave, start, end, expected_status):
    decide_leave(admin, leave, "approved")

    assert post_shift(company, start, end).status_code == expected_status


def test_second_decision_is_refused(admin, supervisor, leave):
    decide_leave(admin, leave, "approved")

    assert get_error(decide_leave(supervisor, leave, "rejected")) == (422, "leave_status_changed")


def test_revoked_leave_no_longer_blocks_shifts(company, admin, leave):
    decide_leave(admin, leave, "approved")

    admin.post(f"/leave-requests/{leave['id']}/revoke")

    assert post_shift(company, "2027-07-07 08:00", "16:00").status_code == 201


def test_concurrent_assignment_leaves_no_shift_inside_leave(company, admin, guard, leave):
    site_id = company.site["id"]

    run_concurrently(
        [
            lambda: decide_leave(admin, leave, "approved"),
            lambda: post_shift(company, "2027-07-07 08:00", "16:00", site_id=site_id),
        ]
    )

    july = {"range_start": "2027-07-01T00:00Z", "range_end": "2027-07-15T00:00Z"}
    assert guard.id not in [shift["guard_id"] for shift in admin.list_rows("/shifts", **july)]
