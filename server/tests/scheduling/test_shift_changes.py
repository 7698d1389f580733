from datetime import timedelta
from functools import partial

import pytest

from tests.support.clock import START_TIME, parse_local_time
from tests.support.http import get_body, get_error, run_concurrently
from tests.support.scheduling import add_leave, start_shift

LATER_END = START_TIME + timedelta(hours=9)


@pytest.fixture
def shift_path(company):
    """The path of a published shift from 08:00 to 16:00 today."""
    return f"/shifts/{company.shift['id']}"


def test_update_accepts_current_copy(company, admin, shift_path):
    response = admin.patch(shift_path, notes="A", expected_updated_at=company.shift["updated_at"])

    assert response.status_code == 200


def test_update_rejects_stale_copy(company, admin, supervisor, shift_path):
    supervisor.update_row(shift_path, notes="First")

    response = admin.patch(shift_path, notes="B", expected_updated_at=company.shift["updated_at"])

    assert get_error(response) == (422, "stale_shift")


def test_concurrent_updates_of_one_copy_store_one(company, admin, shift_path):
    update = partial(admin.patch, shift_path, expected_updated_at=company.shift["updated_at"])

    responses = run_concurrently([partial(update, notes=str(index)) for index in range(8)])

    assert sorted(response.status_code for response in responses) == [200] + [422] * 7


def test_update_without_change_keeps_version(company, admin, guard, shift_path):
    assert admin.update_row(shift_path, guard_id=guard.id) == company.shift


def test_moving_to_other_site_clears_route(company, admin, shift_path):
    assert admin.update_row(shift_path, site_id=company.create_site()["id"])["route_id"] is None


def test_change_of_published_shift_keeps_revision(company, admin, shift_path):
    admin.update_row(shift_path, end_at=LATER_END)

    [revision] = admin.get_row(f"{shift_path}/history")["revisions"]

    assert revision["end_at"] == company.shift["end_at"]
    assert revision["changed_fields"] == ["end_at"]
    assert revision["changed_by_name"] == admin.full_name


def test_change_of_draft_keeps_no_revision(company, admin):
    draft_path = f"/shifts/{company.create_shift(status='draft')['id']}"

    admin.update_row(draft_path, end_at=LATER_END)

    assert admin.get_row(f"{draft_path}/history")["revisions"] == []


def test_shift_without_check_in_can_be_reassigned_after_its_start(
    company, admin, clock, shift_path
):
    clock.advance(hours=1)

    assert admin.patch(shift_path, guard_id=company.create_guard().id).status_code == 200


@pytest.mark.parametrize(
    "build_changes",
    [
        lambda company: {"guard_id": company.create_guard().id},
        lambda company: {"site_id": company.create_site()["id"]},
        lambda _company: {"guard_id": None},
        lambda _company: {"start_at": START_TIME + timedelta(hours=1)},
        lambda _company: {"status": "cancelled"},
    ],
    ids=["guard", "site", "unassign", "start", "cancel"],
)
def test_started_shift_rejects_change(company, admin, shift_path, build_changes):
    start_shift(company, company.shift)

    assert get_error(admin.patch(shift_path, **build_changes(company))) == (422, "shift_started")


def test_started_shift_accepts_new_end(company, admin, shift_path):
    start_shift(company, company.shift)

    assert admin.update_row(shift_path, end_at=LATER_END)["status"] == "in_progress"


def test_started_shift_can_end_earlier_during_leave(company, admin, shift_path):
    start_shift(company, company.shift)
    add_leave(company, "2027-01-11", "2027-01-11")

    assert admin.patch(shift_path, end_at=START_TIME + timedelta(hours=2)).status_code == 200


def test_started_shift_cannot_be_extended_over_next_shift(company, admin, shift_path):
    company.create_shift(start_at=parse_local_time("2027-01-11 16:00"))
    start_shift(company, company.shift)

    assert get_error(admin.patch(shift_path, end_at=LATER_END)) == (422, "shift_overlap")


def test_hand_over_splits_shift_at_current_time(company, admin, guard, clock, shift_path):
    start_shift(company, company.shift)
    clock.advance(hours=3)

    get_body(admin.post(f"{shift_path}/hand-over"), 201)

    assert [
        (shift["start_at"], shift["end_at"], shift["guard_id"], shift["status"])
        for shift in admin.list_rows("/shifts")
    ] == [
        ("2027-01-11T07:00:00Z", "2027-01-11T10:00:00Z", guard.id, "in_progress"),
        ("2027-01-11T10:00:00Z", "2027-01-11T15:00:00Z", None, "published"),
    ]


def test_hand_over_rejects_shift_without_check_in(admin, shift_path):
    assert get_error(admin.post(f"{shift_path}/hand-over")) == (422, "shift_not_running")


def test_hand_over_rejects_shift_that_has_ended(company, admin, clock, shift_path):
    start_shift(company, company.shift)
    clock.advance(hours=8)

    assert get_error(admin.post(f"{shift_path}/hand-over")) == (422, "shift_not_running")


def test_delete_removes_draft(company, admin):
    draft = company.create_shift(status="draft")

    admin.delete(f"/shifts/{draft['id']}")

    assert admin.list_rows("/shifts") == []


def test_delete_rejects_published_shift(admin, shift_path):
    assert get_error(admin.delete(shift_path)) == (422, "shift_published")


def test_delete_rejects_draft_that_was_once_published(admin, shift_path):
    admin.update_row(shift_path, status="draft")

    assert get_error(admin.delete(shift_path)) == (422, "shift_published")


def test_new_shift_needs_no_confirmation(guard, shift_path):
    assert guard.get_row(shift_path)["needs_confirmation"] is False


def test_guard_sees_values_from_before_all_unconfirmed_changes(company, admin, guard, shift_path):
    admin.update_row(shift_path, end_at=LATER_END)
    admin.update_row(shift_path, end_at=LATER_END + timedelta(hours=1), route_id=None)

    shift = guard.get_row(shift_path)

    assert sorted(shift["changed_fields"]) == ["end_at", "route_id"]
    assert shift["previous"]["end_at"] == company.shift["end_at"]
    assert shift["previous"]["route_name"] == company.route["name"]


def test_undone_change_needs_no_confirmation(company, admin, shift_path):
    admin.update_row(shift_path, end_at=LATER_END)

    shift = admin.update_row(shift_path, end_at=company.shift["end_at"])

    assert shift["needs_confirmation"] is False


def test_reassigned_shift_needs_confirmation_of_new_guard(company, admin, shift_path):
    new_guard = company.create_guard()

    admin.update_row(shift_path, guard_id=new_guard.id, end_at=LATER_END)

    assert new_guard.get_row(shift_path)["changed_fields"] == ["guard_id"]


def test_planner_sees_confirmation(admin, guard, shift_path):
    admin.update_row(shift_path, end_at=LATER_END)

    get_body(guard.post(f"{shift_path}/confirm"))

    shift = admin.get_row(shift_path)
    assert (shift["needs_confirmation"], shift["confirmed_at"]) == (False, "2027-01-11T07:00:00Z")


def test_confirm_rejects_change_that_guard_has_not_seen(admin, guard, shift_path):
    seen_shift = admin.update_row(shift_path, end_at=LATER_END)
    admin.update_row(shift_path, notes="Use Gate B")

    response = guard.post(f"{shift_path}/confirm", expected_updated_at=seen_shift["updated_at"])

    assert get_error(response) == (422, "stale_shift")
