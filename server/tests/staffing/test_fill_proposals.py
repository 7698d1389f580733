import sys

import pytest

from tests.support.http import get_body, get_error
from tests.support.scheduling import add_shift
from tests.support.staffing import add_open_shift, add_proposal, fill_week, get_owner_id
from watchpost.staffing.solver import process
from watchpost.staffing.solver.search import solve_problem
from watchpost.workflows import fill_open_shifts


@pytest.fixture
def in_process_solver(monkeypatch):
    """Saves the seconds that a child process needs for its imports."""
    monkeypatch.setattr(fill_open_shifts, "solve_in_subprocess", solve_problem)


@pytest.fixture
def shift(company, guard):
    return add_open_shift(company, status="draft")


@pytest.fixture
def proposal(admin, shift, in_process_solver):
    return fill_week(admin)


def accept_proposal(planner, proposal):
    return planner.post(f"/fill-proposals/{proposal['id']}/accept")


def test_one_of_two_simultaneous_shifts_stays_open_with_a_reason(company, admin, guard, shift):
    add_open_shift(company)

    entries = fill_week(admin)["entries"]

    assert {entry["guard_id"]: entry["reasons"] for entry in entries} == {
        guard.id: [],
        None: [{"code": "shift_overlap", "guard_count": 1}],
    }


def test_week_without_open_shifts_gives_an_empty_proposal(admin):
    proposal = fill_week(admin)

    assert (proposal["status"], proposal["entries"]) == ("ready", [])


def test_company_without_guards_gets_that_reason(company, admin, in_process_solver):
    add_open_shift(company, route_id=None)
    admin.update_row(f"/users/{company.guard.id}", active=False)

    assert fill_week(admin)["entries"][0]["reasons"] == [{"code": "no_guards", "guard_count": 0}]


def test_proposal_changes_nothing(company, shift, proposal):
    assert get_owner_id(company, shift) is None


def test_accepted_proposal_assigns_its_shifts(company, admin, guard, shift, proposal):
    accept_proposal(admin, proposal)

    assert get_owner_id(company, shift) == guard.id


CHANGES = {
    "new warning": lambda company, _path: add_shift(company, "2027-01-12 20:00", "23:00"),
    "deleted shift": lambda company, path: company.admin.delete(path),
    "assigned shift": lambda company, path: company.admin.patch(
        path, guard_id=company.create_guard().id
    ),
    "deactivated guard": lambda company, _path: company.admin.patch(
        f"/users/{company.guard.id}", active=False
    ),
}


@pytest.mark.parametrize("change", CHANGES)
def test_accepting_checks_the_rules_again(company, admin, shift, proposal, change):
    CHANGES[change](company, f"/shifts/{shift['id']}")

    [entry] = get_body(accept_proposal(admin, proposal))["entries"]

    assert (entry["guard_id"], entry["reasons"][0]["code"]) == (None, "changed")


@pytest.mark.parametrize("action", ["accept", "discard"])
def test_closed_proposal_cannot_be_accepted(admin, proposal, action):
    admin.post(f"/fill-proposals/{proposal['id']}/{action}")

    assert get_error(accept_proposal(admin, proposal)) == (422, "proposal_not_ready")


def test_proposal_fails_if_the_solver_dies(admin, shift, monkeypatch):
    monkeypatch.setattr(process, "_COMMAND", [sys.executable, "-c", "raise SystemExit(1)"])

    assert fill_week(admin)["status"] == "failed"


def test_proposal_fails_if_the_server_restarts(company, admin, clock, run_jobs):
    proposal_id = add_proposal(company, "running")
    clock.advance(seconds=31)

    run_jobs()

    assert admin.get_row(f"/fill-proposals/{proposal_id}")["status"] == "failed"


def test_new_proposal_discards_a_running_one(company, admin):
    proposal_id = add_proposal(company, "running")

    fill_week(admin)

    assert admin.get_row(f"/fill-proposals/{proposal_id}")["status"] == "discarded"


def test_range_longer_than_a_week_is_refused(admin):
    response = admin.post(
        "/fill-proposals", range_start="2027-01-11T00:00Z", range_end="2027-01-25T00:00Z"
    )

    assert response.status_code == 422
