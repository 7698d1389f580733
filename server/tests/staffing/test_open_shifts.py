from functools import partial

import pytest

from tests.support.databases import record_queries
from tests.support.http import list_push_types, run_concurrently
from tests.support.scheduling import add_leave, add_shift
from tests.support.staffing import add_open_shift, get_owner_id, set_availability


def take_shift(guard, shift):
    return guard.post(f"/open-shifts/{shift['id']}/take")


def require_approval(company):
    company.admin.update_row("/company", open_shifts_need_approval=True)


def test_guard_sees_an_open_shift_without_its_notes(company, guard):
    shift = add_open_shift(company, notes="Code 1234")

    assert guard.list_rows("/open-shifts") == [
        {"site_name": "Harbour Park"} | {name: shift[name] for name in ("id", "start_at", "end_at")}
    ]


OBSTACLES = {
    "overlap": lambda company: add_shift(company, "2027-01-12 15:00", "20:00"),
    "short rest": lambda company: add_shift(company, "2027-01-11 18:00", "23:00"),
    "leave": lambda company: add_leave(company, "2027-01-12", "2027-01-12"),
    "weekly hours": lambda company: company.admin.update_row("/company", weekly_hour_limit=7),
    "unavailable": lambda company: set_availability(company.guard, weekday=1, is_available=False),
    "licence": lambda company: company.admin.update_row(
        f"/sites/{company.site['id']}", required_licence_types=["First aid"]
    ),
}


@pytest.mark.parametrize("obstacle", OBSTACLES)
def test_ineligible_guard_can_neither_see_nor_take_a_shift(company, guard, obstacle):
    shift = add_open_shift(company)
    OBSTACLES[obstacle](company)

    assert guard.list_rows("/open-shifts") == []
    assert take_shift(guard, shift).status_code == 404


def test_draft_cannot_be_taken(company, guard):
    assert take_shift(guard, add_open_shift(company, status="draft")).status_code == 404


def test_ended_shift_cannot_be_taken(company, guard, clock):
    shift = add_open_shift(company)
    clock.advance(days=2)

    assert take_shift(guard, shift).status_code == 404


def test_take_assigns_the_shift(company, guard):
    shift = add_open_shift(company)

    take_shift(guard, shift)

    assert get_owner_id(company, shift) == guard.id


def test_take_notifies_the_planners(company, guard, supervisor, pushes):
    take_shift(guard, add_open_shift(company))

    assert list_push_types(pushes, supervisor) == ["shift_take_approved"]


def test_ten_simultaneous_takes_give_one_owner(company):
    shift = add_open_shift(company)
    guards = [company.create_guard() for _ in range(10)]

    responses = run_concurrently([partial(take_shift, guard, shift) for guard in guards])

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [201] + [404] * 9
    assert get_owner_id(company, shift) == guards[statuses.index(201)].id


def test_ten_simultaneous_takes_give_one_request_for_approval(company, admin):
    require_approval(company)
    shift = add_open_shift(company)

    run_concurrently([partial(take_shift, company.create_guard(), shift) for _ in range(10)])

    assert len(admin.list_rows("/shift-requests")) == 1


def test_guard_cannot_take_two_overlapping_shifts_at_once(company, guard):
    shifts = [add_open_shift(company), add_open_shift(company)]

    responses = run_concurrently([partial(take_shift, guard, shift) for shift in shifts])

    assert sorted(response.status_code for response in responses) == [201, 404]


def test_shift_stays_unassigned_until_the_take_is_approved(company, guard):
    require_approval(company)
    shift = add_open_shift(company)

    assert take_shift(guard, shift).json["status"] == "awaiting_approval"
    assert get_owner_id(company, shift) is None


def test_approved_take_assigns_the_shift(company, admin, guard):
    require_approval(company)
    shift = add_open_shift(company)
    request = take_shift(guard, shift).json

    admin.update_row(f"/shift-requests/{request['id']}", status="approved")

    assert get_owner_id(company, shift) == guard.id


def test_rejected_take_opens_the_shift_again(company, admin, guard):
    require_approval(company)
    shift = add_open_shift(company)
    request = take_shift(guard, shift).json

    admin.update_row(f"/shift-requests/{request['id']}", status="rejected")

    assert take_shift(company.create_guard(), shift).status_code == 201


def test_list_runs_no_query_per_shift(app, company, guard):
    def count_queries():
        with record_queries(app) as statements:
            guard.list_rows("/open-shifts")
        return len(statements)

    add_open_shift(company)
    single_shift_count = count_queries()
    for _ in range(3):
        add_open_shift(company, site_id=company.create_site()["id"])

    assert count_queries() == single_shift_count
