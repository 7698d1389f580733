from tests.support.access import ADMIN, PLANNERS, STAFF, AccessRule, Call
from tests.support.scheduling import add_shift
from tests.support.timesheets import (
    LAST_WEEK,
    approve_last_week,
    check_out_late,
    list_rejected_ids,
    request_missing_entry,
)


def arrange_entry(company):
    return Call((check_out_late(company),), {"edit_reason": "Gate log"})


def arrange_new_entry(company):
    shift = add_shift(company, "2027-01-04 08:00", "16:00")
    times = {"check_in_at": shift["start_at"], "check_out_at": shift["end_at"]}
    return Call(json={"shift_id": shift["id"], "edit_reason": "Gate log", **times})


def arrange_week(company):
    check_out_late(company)
    request_missing_entry(company)
    return Call(query=LAST_WEEK)


def arrange_guard_week(company):
    return Call((company.guard.id,), query=LAST_WEEK)


def arrange_correction(company):
    return Call((request_missing_entry(company),), {"status": "approved"})


def arrange_rejected_item(company):
    company.guard.sync_items(company.guard.build_item("check_in"))
    return Call(json={"ids": list_rejected_ids(company.admin)})


def arrange_rejected_items(company):
    arrange_rejected_item(company)
    return Call()


def arrange_period(company):
    return Call((approve_last_week(company.admin)["id"],), {"reason": "A missing shift"})


def arrange_periods(company):
    approve_last_week(company.admin)
    return Call()


ACCESS_RULES = [
    AccessRule("GET /timesheets", PLANNERS, arrange_week),
    AccessRule("GET /timesheets/{guard_id}", STAFF, arrange_guard_week),
    AccessRule("GET /timesheets/export", STAFF, arrange_week),
    AccessRule("POST /time-entries/manual", ADMIN, arrange_new_entry),
    AccessRule("PATCH /time-entries/{time_entry_id}", ADMIN, arrange_entry),
    AccessRule("POST /time-entries/{time_entry_id}/accept", ADMIN, arrange_entry),
    AccessRule("GET /time-entries/{time_entry_id}/record", STAFF, arrange_entry),
    AccessRule("GET /correction-requests", STAFF, arrange_week),
    AccessRule("PATCH /correction-requests/{correction_request_id}", ADMIN, arrange_correction),
    AccessRule("GET /review-queue/counts", PLANNERS, arrange_week),
    AccessRule("GET /review-queue/entries", PLANNERS, arrange_week),
    AccessRule("GET /review-queue/rejected-items", PLANNERS, arrange_rejected_items),
    AccessRule("POST /review-queue/rejected-items/apply", ADMIN, arrange_rejected_item),
    AccessRule("POST /review-queue/rejected-items/dismiss", ADMIN, arrange_rejected_item),
    AccessRule("GET /pay-periods", PLANNERS, arrange_periods),
    AccessRule("POST /pay-periods", PLANNERS, lambda _company: Call(json=LAST_WEEK)),
    AccessRule("POST /pay-periods/{pay_period_id}/reopen", PLANNERS, arrange_period),
]
