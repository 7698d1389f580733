from tests.support.access import ADMIN, STAFF, AccessRule, Call
from tests.support.chat import get_group, send_message


def create_group(company):
    """Returns a group whose members are the admin, the supervisor and the guard."""
    site = company.create_site(supervisor_ids=[company.supervisor.id])
    company.create_shift(site_id=site["id"])
    return get_group(company.admin, site)


def arrange_group(company):
    group = create_group(company)
    send_message(company.guard, group)
    return Call(ids=(group["id"],))


def arrange_lists(company):
    arrange_group(company)
    return Call()


def arrange_contact(company):
    return Call(json={"user_id": company.create_guard().id})


def arrange_block(company):
    return Call(ids=(company.create_guard().id,))


def arrange_report(company):
    message_id = send_message(company.guard, create_group(company))
    return Call(json={"message_id": message_id, "reason": "spam"})


def arrange_decision(company):
    report = company.supervisor.create_row("/message-reports", **arrange_report(company).json)
    return Call(ids=(report["id"],), json={"status": "removed"})


def arrange_report_list(company):
    arrange_decision(company)
    return Call()


ACCESS_RULES = [
    AccessRule("GET /conversations", STAFF, arrange_lists),
    AccessRule("POST /conversations", STAFF, arrange_contact),
    AccessRule("GET /conversations/{conversation_id}", STAFF, arrange_group),
    AccessRule("GET /conversations/{conversation_id}/messages", STAFF, arrange_group),
    AccessRule("GET /conversations/{conversation_id}/members", STAFF, arrange_group),
    AccessRule("PUT /blocked-users/{user_id}", STAFF, arrange_block),
    AccessRule("DELETE /blocked-users/{user_id}", STAFF, arrange_block),
    AccessRule("GET /chat-contacts", STAFF, arrange_lists),
    AccessRule("POST /message-reports", STAFF, arrange_report),
    AccessRule("GET /message-reports", ADMIN, arrange_report_list),
    AccessRule("PATCH /message-reports/{report_id}", ADMIN, arrange_decision),
]
