from datetime import timedelta

from tests.support.access import GUARD, PLANNERS, SIGNED_IN, AccessRule, Call
from tests.support.clock import START_TIME
from tests.support.scheduling import start_shift

WEEK = {"week_start": "2027-01-11"}
REPETITION = {"weekdays": [1, 2], "until_date": "2027-01-17"}


def build_shift(company):
    return {
        "site_id": company.site["id"],
        "guard_id": company.guard.id,
        "start_at": START_TIME,
        "end_at": START_TIME + timedelta(hours=8),
    }


def arrange_shift(company):
    return Call((company.shift["id"],), {"notes": "Bring a torch"})


def arrange_week(company):
    company.create_shift(status="draft")
    return Call(json=WEEK | {"target_week_start": "2027-01-18"}, query=WEEK)


def arrange_list(company):
    company.create_shift()
    return Call()


def arrange_new_shift(company):
    return Call(json=build_shift(company) | REPETITION)


def arrange_check(company):
    return Call(json=build_shift(company), query=build_shift(company))


def arrange_draft(company):
    return Call((company.create_shift(status="draft")["id"],))


def arrange_started_shift(company):
    start_shift(company, company.shift)
    return Call((company.shift["id"],))


def arrange_repetition(company):
    return Call((company.shift["id"],), REPETITION)


ACCESS_RULES = [
    AccessRule("GET /shifts", SIGNED_IN, arrange_list),
    AccessRule("POST /shifts", PLANNERS, arrange_new_shift),
    AccessRule("GET /shifts/check", PLANNERS, arrange_check),
    AccessRule("POST /shifts/series", PLANNERS, arrange_new_shift),
    AccessRule("GET /shifts/{shift_id}", SIGNED_IN, arrange_shift),
    AccessRule("PATCH /shifts/{shift_id}", PLANNERS, arrange_shift),
    AccessRule("DELETE /shifts/{shift_id}", PLANNERS, arrange_draft),
    AccessRule("POST /shifts/{shift_id}/hand-over", PLANNERS, arrange_started_shift),
    AccessRule("POST /shifts/{shift_id}/confirm", GUARD, arrange_shift),
    AccessRule("GET /shifts/{shift_id}/history", PLANNERS, arrange_shift),
    AccessRule("POST /shifts/{shift_id}/series", PLANNERS, arrange_repetition),
    AccessRule("PATCH /shifts/{shift_id}/series", PLANNERS, arrange_shift),
    AccessRule("GET /schedule", PLANNERS, arrange_week),
    AccessRule("POST /schedule/publish", PLANNERS, arrange_week),
    AccessRule("POST /schedule/copy", PLANNERS, arrange_week),
]
