from tests.support.access import PLANNERS, AccessRule, Call


def arrange_guard_on_duty(company):
    company.guard.apply_item("check_in", shift_id=company.shift["id"])
    return Call()


ACCESS_RULES = [AccessRule("GET /live-ops", PLANNERS, arrange_guard_on_duty)]
