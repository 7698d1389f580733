import json
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

import pytest

from tests.support.clock import START_TIME
from tests.support.http import get_body, get_error, run_concurrently
from tests.support.scheduling import add_leave, add_shift, build_times, post_shift
from watchpost.leave.models import LeaveStatus

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "shift-conflicts.json"
CONFLICT_CASES = json.loads(CASES_PATH.read_text())["cases"]


def parse_times(shift):
    return {name: datetime.fromisoformat(value) for name, value in shift.items()}


@pytest.mark.parametrize("case", CONFLICT_CASES, ids=lambda case: case["name"])
def test_create_shift_matches_shared_conflict_case(company, admin, guard, case):
    for other_shift in case["other_shifts"]:
        company.create_shift(**parse_times(other_shift))
    for period in case["leave"]:
        add_leave(company, **period)

    response = admin.post("/shifts", site_id=company.site["id"], guard_id=guard.id, **case["shift"])

    expected_code = case["expected_code"]
    assert get_error(response) == (422 if expected_code else 201, expected_code)


def test_create_shift_defaults_to_open_draft(company, admin):
    times = build_times("2027-01-12 08:00", "16:00")

    shift = admin.create_row("/shifts", site_id=company.site["id"], **times)

    assert (shift["status"], shift["guard_id"], shift["route_id"]) == ("draft", None, None)


def test_create_shift_stores_utc(company):
    shift = add_shift(company, "2027-07-12 22:00", "06:00")

    assert company.admin.get_row(f"/shifts/{shift['id']}")["start_at"] == "2027-07-12T20:00:00Z"


@pytest.mark.parametrize(
    ("duration", "expected"),
    [
        (timedelta(hours=16), (201, None)),
        (timedelta(hours=16, minutes=1), (422, "shift_too_long")),
        (timedelta(), (422, "shift_end_before_start")),
        (timedelta(hours=-1), (422, "shift_end_before_start")),
    ],
)
def test_create_shift_limits_duration(company, admin, duration, expected):
    times = {"start_at": START_TIME, "end_at": START_TIME + duration}

    assert get_error(admin.post("/shifts", site_id=company.site["id"], **times)) == expected


def test_duration_limit_counts_elapsed_time(company):
    response = post_shift(company, "2027-10-30 16:00", "08:00")

    assert get_error(response) == (422, "shift_too_long")


def test_overlap_message_names_guard_and_other_shift(company):
    add_shift(company, "2027-01-12 08:00", "16:00")

    error = get_body(post_shift(company, "2027-01-12 12:00", "20:00"), 422)

    assert error["message"] == (
        "This overlaps another shift of Jonas Weber: Tue 12 Jan, 08:00 – 16:00."
    )


def test_draft_counts_for_overlap(company):
    add_shift(company, "2027-01-12 08:00", "16:00", status="draft")

    assert get_error(post_shift(company, "2027-01-12 12:00", "20:00")) == (422, "shift_overlap")


def test_cancelled_shift_does_not_count_for_overlap(company, admin):
    shift = add_shift(company, "2027-01-12 08:00", "16:00")
    admin.update_row(f"/shifts/{shift['id']}", status="cancelled")

    assert post_shift(company, "2027-01-12 12:00", "20:00").status_code == 201


def test_restoring_cancelled_shift_checks_overlap(company, admin):
    shift = add_shift(company, "2027-01-12 08:00", "16:00")
    admin.update_row(f"/shifts/{shift['id']}", status="cancelled")
    add_shift(company, "2027-01-12 12:00", "20:00")

    response = admin.patch(f"/shifts/{shift['id']}", status="published")

    assert get_error(response) == (422, "shift_overlap")


def test_pending_leave_does_not_block(company):
    add_leave(company, "2027-01-12", "2027-01-12", LeaveStatus.PENDING)

    assert post_shift(company, "2027-01-12 08:00", "16:00").status_code == 201


def test_assigning_guard_checks_overlap(company, admin, guard):
    add_shift(company, "2027-01-12 08:00", "16:00")
    open_shift = add_shift(company, "2027-01-12 12:00", "20:00", guard_id=None)

    response = admin.patch(f"/shifts/{open_shift['id']}", guard_id=guard.id)

    assert get_error(response) == (422, "shift_overlap")


@pytest.mark.parametrize(
    "changes", [{"notes": "Bring a torch"}, build_times("2027-01-12 10:00", "18:00")]
)
def test_shift_does_not_overlap_itself(company, admin, changes):
    shift = add_shift(company, "2027-01-12 08:00", "16:00")

    assert admin.patch(f"/shifts/{shift['id']}", **changes).status_code == 200


def test_create_shift_rejects_user_who_is_no_guard(company, supervisor):
    response = post_shift(company, "2027-01-12 08:00", "16:00", guard_id=supervisor.id)

    assert get_error(response) == (422, "not_an_active_guard")


def test_create_shift_rejects_deactivated_guard(company, admin, guard):
    admin.update_row(f"/users/{guard.id}", active=False)

    response = post_shift(company, "2027-01-12 08:00", "16:00")

    assert get_error(response) == (422, "not_an_active_guard")


def test_create_shift_hides_guard_of_other_company(company, other_company):
    response = post_shift(company, "2027-01-12 08:00", "16:00", guard_id=other_company.guard.id)

    assert get_error(response) == (404, "not_found")


def test_create_shift_rejects_route_of_other_site(company):
    fields = {"site_id": company.create_site()["id"], "route_id": company.route["id"]}

    response = post_shift(company, "2027-01-12 08:00", "16:00", **fields)

    assert get_error(response) == (422, "route_unavailable")


def test_create_shift_rejects_site_of_archived_client(company, admin):
    admin.update_row(f"/clients/{company.site['client_id']}", archived=True)

    assert get_error(post_shift(company, "2027-01-12 08:00", "16:00")) == (422, "site_archived")


def test_concurrent_overlapping_creates_store_one_shift(company, admin, guard):
    fields = {"site_id": company.site["id"], "guard_id": guard.id}
    requests = [
        partial(admin.post, "/shifts", **fields, **build_times(f"2027-01-12 08:{n:02}", "16:00"))
        for n in range(20)
    ]

    statuses = sorted(response.status_code for response in run_concurrently(requests))

    assert statuses == [201] + [422] * 19
    assert len(admin.list_rows("/shifts")) == 1


def test_concurrent_overlapping_assignments_store_one_guard(company, admin, guard):
    shifts = [add_shift(company, "2027-01-12 08:00", "16:00", guard_id=None) for _ in range(20)]

    responses = run_concurrently(
        [partial(admin.patch, f"/shifts/{shift['id']}", guard_id=guard.id) for shift in shifts]
    )

    assert sorted(response.status_code for response in responses) == [200] + [422] * 19
    assert len(admin.list_rows("/shifts", guard_id=guard.id)) == 1


def test_editing_end_keeps_start_in_repeated_hour(company, admin):
    shift = company.create_shift(start_at=datetime.fromisoformat("2027-10-31T02:30+02:00"))

    edited = admin.update_row(f"/shifts/{shift['id']}", end_at="2027-10-31T11:00+01:00")

    assert edited["start_at"] == "2027-10-31T00:30:00Z"
