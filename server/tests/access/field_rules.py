from tests.support.access import GUARD, STAFF, AccessRule, Call
from tests.support.field import check_in, scan_checkpoint, start_tour


def arrange_shift(company):
    return Call(json={"shift_id": company.shift["id"]})


def arrange_entry(company):
    return Call((check_in(company.guard, company.shift),), {})


def arrange_tour(company):
    return Call((start_tour(company.guard, company.shift),), {"status": "incomplete"})


def arrange_new_scan(company):
    tag = {"method": "qr", "tag_value": company.checkpoints[0]["qr_code"]}
    return Call(json=tag | {"tour_run_id": start_tour(company.guard, company.shift)})


def arrange_list(company):
    check_in(company.guard, company.shift)
    scan_checkpoint(company.guard, start_tour(company.guard, company.shift), company.checkpoints[0])
    return Call()


ACCESS_RULES = [
    AccessRule("GET /me/offline-snapshot", GUARD, arrange_list),
    AccessRule("GET /time-entries", STAFF, arrange_list),
    AccessRule("POST /time-entries", GUARD, arrange_shift),
    AccessRule("GET /time-entries/{time_entry_id}", STAFF, arrange_entry),
    AccessRule("POST /time-entries/{time_entry_id}/check-out", GUARD, arrange_entry),
    AccessRule("GET /tour-runs", STAFF, arrange_list),
    AccessRule("POST /tour-runs", GUARD, arrange_shift),
    AccessRule("GET /tour-runs/{tour_run_id}", STAFF, arrange_tour),
    AccessRule("PATCH /tour-runs/{tour_run_id}", STAFF, arrange_tour),
    AccessRule("GET /scans", STAFF, arrange_list),
    AccessRule("POST /scans", GUARD, arrange_new_scan),
]
