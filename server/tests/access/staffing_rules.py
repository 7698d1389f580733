from tests.support.access import GUARD, PLANNERS, STAFF, AccessRule, Call
from tests.support.staffing import (
    LICENCE,
    WEEK,
    add_licence,
    add_open_shift,
    add_proposal,
    add_request,
    add_swap,
    set_availability,
)

FREE_SUNDAY = {"weekday": 6, "is_available": False}


def arrange_guard(company):
    add_licence(company.guard)
    return Call((company.guard.id,), LICENCE | FREE_SUNDAY)


def arrange_day(company):
    return Call((set_availability(company.guard, **FREE_SUNDAY)["id"],))


def arrange_licence(company):
    return Call((add_licence(company.guard)["id"],), {"number": "FA-2"})


def arrange_open_shift(company):
    return Call((add_open_shift(company)["id"],))


def arrange_open_shifts(company):
    add_open_shift(company)
    return Call()


def arrange_shift(company):
    return Call((company.shift["id"],))


def arrange_new_request(company):
    return Call(json={"kind": "call_off", "shift_id": company.shift["id"]})


def arrange_call_off(company):
    request = add_request(company.guard, "call_off", company.shift)
    return Call((request["id"],), {"status": "approved"})


def arrange_requests(company):
    add_request(company.guard, "offer", company.shift)
    return Call()


def arrange_incoming_swap(company):
    return Call((add_swap(company, company.create_guard(), company.guard)["id"],))


def arrange_proposal(company):
    return Call((add_proposal(company, "ready"),))


ACCESS_RULES = [
    AccessRule("GET /users/{user_id}/availability", STAFF, arrange_guard),
    AccessRule("PUT /users/{user_id}/availability", STAFF, arrange_guard),
    AccessRule("DELETE /availability-days/{day_id}", STAFF, arrange_day),
    AccessRule("GET /users/{user_id}/licences", STAFF, arrange_guard),
    AccessRule("POST /users/{user_id}/licences", STAFF, arrange_guard),
    AccessRule("PATCH /licences/{licence_id}", STAFF, arrange_licence),
    AccessRule("DELETE /licences/{licence_id}", STAFF, arrange_licence),
    AccessRule("GET /open-shifts", GUARD, arrange_open_shifts),
    AccessRule("POST /open-shifts/{shift_id}/take", GUARD, arrange_open_shift),
    AccessRule("GET /shifts/{shift_id}/swap-options", GUARD, arrange_shift),
    AccessRule("GET /shifts/{shift_id}/replacements", PLANNERS, arrange_shift),
    AccessRule("GET /shift-requests", STAFF, arrange_requests),
    AccessRule("POST /shift-requests", GUARD, arrange_new_request),
    AccessRule("POST /shift-requests/{request_id}/accept", GUARD, arrange_incoming_swap),
    AccessRule("POST /shift-requests/{request_id}/decline", GUARD, arrange_incoming_swap),
    AccessRule("POST /shift-requests/{request_id}/withdraw", GUARD, arrange_call_off),
    AccessRule("PATCH /shift-requests/{request_id}", PLANNERS, arrange_call_off),
    AccessRule("POST /fill-proposals", PLANNERS, lambda _company: Call(json=WEEK)),
    AccessRule("GET /fill-proposals/{proposal_id}", PLANNERS, arrange_proposal),
    AccessRule("POST /fill-proposals/{proposal_id}/accept", PLANNERS, arrange_proposal),
    AccessRule("POST /fill-proposals/{proposal_id}/discard", PLANNERS, arrange_proposal),
]
