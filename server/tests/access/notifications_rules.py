from tests.support.access import SIGNED_IN, AccessRule, Call


def arrange_notification(company):
    company.create_shift()
    return Call(json={})


ACCESS_RULES = [
    AccessRule("GET /notifications", SIGNED_IN, arrange_notification),
    AccessRule("GET /notifications/unread-count", SIGNED_IN),
    AccessRule("POST /notifications/read", SIGNED_IN, arrange_notification),
]
