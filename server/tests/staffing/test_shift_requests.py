from functools import partial

import pytest

from tests.support.databases import record_queries
from tests.support.http import get_body, get_error, list_push_types, run_concurrently
from tests.support.scheduling import add_shift, start_shift
from tests.support.staffing import add_request, add_swap, get_owner_id


@pytest.fixture
def colleague(company):
    return company.create_guard()


@pytest.fixture
def shift(company):
    return add_shift(company, "2027-01-12 08:00", "16:00")


@pytest.fixture
def offer(guard, colleague, shift):
    return add_request(guard, "offer", shift)


@pytest.fixture
def accepted_offer(colleague, offer):
    return get_body(answer_request(colleague, offer, "accept"))


def answer_request(user, request, action):
    return user.post(f"/shift-requests/{request['id']}/{action}")


def decide_request(planner, request, status="approved"):
    return planner.patch(f"/shift-requests/{request['id']}", status=status)


def test_call_off_notifies_supervisors_with_its_shift(guard, supervisor, shift, pushes):
    add_request(guard, "call_off", shift)

    [payload] = [push["payload"] for push in pushes if push["user_id"] == supervisor.id]
    assert (payload["title"], payload["shift_id"]) == ("Jonas Weber can't work", shift["id"])


def test_approved_call_off_opens_the_shift(company, admin, guard, shift):
    decide_request(admin, add_request(guard, "call_off", shift))

    assert get_owner_id(company, shift) is None


def test_replacement_settles_the_call_off(admin, guard, colleague, shift):
    add_request(guard, "call_off", shift)

    admin.update_row(f"/shifts/{shift['id']}", guard_id=colleague.id)

    assert [request["status"] for request in admin.list_rows("/shift-requests")] == ["obsolete"]


def test_obsolete_request_stays_closed_when_the_shift_returns(admin, guard, shift, offer, run_jobs):
    admin.update_row(f"/shifts/{shift['id']}", guard_id=None)
    run_jobs()

    admin.update_row(f"/shifts/{shift['id']}", guard_id=guard.id)

    assert admin.list_rows("/shift-requests", is_undecided=True) == []


def test_call_off_replaces_an_offer(guard, shift, offer):
    call_off = add_request(guard, "call_off", shift)

    assert guard.list_rows("/shift-requests", is_undecided=True) == [call_off]


def test_colleague_does_not_see_a_call_off(guard, colleague, shift):
    add_request(guard, "call_off", shift, note="Flu")

    assert colleague.list_rows("/shift-requests") == []


def test_started_shift_cannot_be_offered(company, guard, shift):
    start_shift(company, shift)

    response = guard.post("/shift-requests", kind="offer", shift_id=shift["id"])

    assert get_error(response) == (422, "shift_not_upcoming")


def test_shift_cannot_be_offered_twice(guard, shift, offer):
    response = guard.post("/shift-requests", kind="offer", shift_id=shift["id"])

    assert get_error(response) == (422, "request_exists")


def test_guard_cannot_offer_a_colleagues_shift(colleague, shift):
    assert colleague.post("/shift-requests", kind="offer", shift_id=shift["id"]).status_code == 404


def test_offer_notifies_an_eligible_colleague(colleague, offer, pushes):
    assert list_push_types(pushes, colleague) == ["shift_offer_awaiting_colleague"]


def test_ineligible_colleague_can_neither_see_nor_accept_an_offer(company, colleague, offer):
    add_shift(company, "2027-01-12 12:00", "20:00", guard_id=colleague.id)

    assert colleague.list_rows("/shift-requests") == []
    assert answer_request(colleague, offer, "accept").status_code == 404


@pytest.mark.parametrize(
    ("name", "action"), [("guard", "accept"), ("colleague", "withdraw"), ("colleague", "decline")]
)
def test_offer_refuses_the_action_of_the_wrong_guard(request, offer, name, action):
    assert answer_request(request.getfixturevalue(name), offer, action).status_code == 404


def test_first_acceptance_of_an_offer_wins(company, offer):
    guards = [company.create_guard() for _ in range(5)]

    responses = run_concurrently(
        [partial(answer_request, user, offer, "accept") for user in guards]
    )

    assert [response.status_code for response in responses].count(200) == 1


def test_accepted_offer_leaves_the_shift_with_its_guard(company, guard, shift, accepted_offer):
    assert get_owner_id(company, shift) == guard.id


def test_approved_offer_moves_the_shift(company, admin, colleague, shift, accepted_offer):
    decide_request(admin, accepted_offer)

    assert get_owner_id(company, shift) == colleague.id


def test_offer_cannot_be_approved_before_it_is_accepted(admin, offer):
    assert get_error(decide_request(admin, offer)) == (422, "request_changed")


def test_withdrawn_offer_cannot_be_approved(admin, guard, accepted_offer):
    answer_request(guard, accepted_offer, "withdraw")

    assert get_error(decide_request(admin, accepted_offer)) == (422, "request_changed")


def test_approval_checks_the_rules_again(company, admin, colleague, accepted_offer):
    add_shift(company, "2027-01-12 12:00", "20:00", guard_id=colleague.id)

    assert get_error(decide_request(admin, accepted_offer)) == (422, "shift_overlap")


def test_planner_sees_a_warning_that_arose_meanwhile(company, admin, colleague, accepted_offer):
    add_shift(company, "2027-01-12 20:00", "23:00", guard_id=colleague.id)

    [request] = admin.list_rows("/shift-requests")

    assert [finding["code"] for finding in request["findings"]] == ["short_rest"]


def test_rejection_notifies_the_guard(admin, guard, accepted_offer, pushes):
    decide_request(admin, accepted_offer, "rejected")

    assert list_push_types(pushes, guard)[-1] == "shift_offer_rejected"


def test_approved_swap_exchanges_overlapping_shifts(company, admin, guard, colleague, shift):
    other_shift = add_shift(company, "2027-01-12 12:00", "20:00", guard_id=colleague.id)
    swap = add_request(guard, "swap", shift, swap_shift_id=other_shift["id"])
    answer_request(colleague, swap, "accept")

    decide_request(admin, swap)

    owner_ids = get_owner_id(company, shift), get_owner_id(company, other_shift)
    assert owner_ids == (colleague.id, guard.id)


def test_declined_swap_notifies_the_guard(company, guard, colleague, pushes):
    answer_request(colleague, add_swap(company, guard, colleague), "decline")

    assert list_push_types(pushes, guard)[-1] == "shift_swap_declined"


def test_swap_that_no_longer_fits_cannot_be_accepted(company, guard, colleague):
    swap = add_swap(company, guard, colleague)
    add_shift(company, "2027-01-14 10:00", "12:00")

    assert get_error(answer_request(colleague, swap, "accept")) == (422, "swap_not_possible")


def test_swap_options_suit_both_guards(company, guard, colleague, shift):
    option = add_shift(company, "2027-01-14 08:00", "16:00", guard_id=colleague.id)
    add_shift(company, "2027-01-15 08:00", "16:00", guard_id=colleague.id, status="draft")
    add_shift(company, "2027-01-16 08:00", "16:00", guard_id=colleague.id)
    add_shift(company, "2027-01-16 10:00", "12:00")

    options = guard.list_rows(f"/shifts/{shift['id']}/swap-options")

    assert [item["id"] for item in options] == [option["id"]]


def test_list_runs_no_query_per_request(app, company, admin, offer):
    def count_queries():
        with record_queries(app) as statements:
            admin.list_rows("/shift-requests")
        return len(statements)

    single_request_count = count_queries()
    for _ in range(3):
        add_swap(company, company.create_guard(), company.create_guard())

    assert count_queries() == single_request_count


def test_guard_does_not_see_draft_through_request(admin, guard, shift):
    add_request(guard, "call_off", shift)

    admin.update_row(f"/shifts/{shift['id']}", status="draft")

    assert guard.list_rows("/shift-requests") == []
