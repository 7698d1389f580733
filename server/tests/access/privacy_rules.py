from tests.support.access import ADMIN, PUBLIC, SIGNED_IN, AccessRule, Call
from tests.support.mail import find_last_code


def arrange_second_admin(company):
    company.create_user("admin")
    return Call()


def arrange_pending_request(company):
    company.guard.create_row("/me/deletion-request")
    return Call()


def arrange_deletable_user(company):
    arrange_pending_request(company)
    return Call(ids=(company.guard.id,))


def arrange_email_form(company):
    return Call(form={"email": company.guard.email})


def arrange_deletion_code(company):
    company.guard.request("POST", "/account-deletion", data={"email": company.guard.email})
    return Call(form={"code": find_last_code(company.app)})


ACCESS_RULES = [
    AccessRule("GET /me/deletion-request", SIGNED_IN),
    AccessRule("POST /me/deletion-request", SIGNED_IN, arrange_second_admin),
    AccessRule("DELETE /me/deletion-request", SIGNED_IN),
    AccessRule("GET /deletion-requests", ADMIN, arrange_pending_request),
    AccessRule("DELETE /users/{user_id}", ADMIN, arrange_deletable_user),
    AccessRule("GET /account-deletion", PUBLIC),
    AccessRule("POST /account-deletion", PUBLIC, arrange_email_form),
    AccessRule("GET /confirm-deletion", PUBLIC),
    AccessRule("POST /confirm-deletion", PUBLIC, arrange_deletion_code),
    AccessRule("GET /time-zones", ADMIN),
]
