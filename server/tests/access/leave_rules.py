from tests.support.access import GUARD, PLANNERS, STAFF, AccessRule, Call
from tests.support.leave import decide_leave, request_leave


def arrange_request(company):
    return Call((request_leave(company.guard)["id"],), {"status": "approved"})


def arrange_approved_request(company):
    request = request_leave(company.guard)
    decide_leave(company.admin, request, "approved")
    return Call((request["id"],), {})


def arrange_new_request(_company):
    return Call(json={"from_date": "2027-07-06", "to_date": "2027-07-09", "type": "sick"})


def arrange_list(company):
    request_leave(company.guard)
    return Call()


ACCESS_RULES = [
    AccessRule("GET /leave-requests", STAFF, arrange_list),
    AccessRule("GET /leave-requests/pending-count", PLANNERS, arrange_list),
    AccessRule("POST /leave-requests", GUARD, arrange_new_request),
    AccessRule("GET /leave-requests/{leave_request_id}", STAFF, arrange_request),
    AccessRule("PATCH /leave-requests/{leave_request_id}", PLANNERS, arrange_request),
    AccessRule("POST /leave-requests/{leave_request_id}/withdraw", GUARD, arrange_request),
    AccessRule(
        "POST /leave-requests/{leave_request_id}/revoke", PLANNERS, arrange_approved_request
    ),
]
