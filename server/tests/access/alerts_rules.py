from tests.support.access import GUARD, PLANNERS, AccessRule, Call


def arrange_alarm(company):
    return Call((company.guard.apply_item("alarm"),), {"status": "acknowledged"})


def arrange_alarm_list(company):
    company.guard.apply_item("alarm")
    return Call()


ACCESS_RULES = [
    AccessRule("GET /alerts", PLANNERS, arrange_alarm_list),
    AccessRule("POST /alerts", GUARD, lambda _company: Call(json={"type": "alarm"})),
    AccessRule("GET /alerts/overview", PLANNERS, arrange_alarm_list),
    AccessRule("GET /alerts/{alert_id}", PLANNERS, arrange_alarm),
    AccessRule("PATCH /alerts/{alert_id}", PLANNERS, arrange_alarm),
    AccessRule("GET /me/alarms/{alert_id}", GUARD, arrange_alarm),
]
