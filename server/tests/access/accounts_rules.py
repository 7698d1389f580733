from dev.accounts import TEST_PASSWORD
from tests.support.access import ADMIN, PLANNERS, PUBLIC, SIGNED_IN, AccessRule, Call
from tests.support.mail import find_last_code

NEW_PASSWORD = "correct horse battery"


def invite_guard(company):
    return company.admin.create_row(
        "/users", email="mia@example.com", full_name="Mia", role="guard"
    )


def arrange_invitation(company):
    invite_guard(company)
    return Call(json={"code": find_last_code(company.app), "password": NEW_PASSWORD})


def arrange_magic_link(company):
    company.guard.post("/auth/magic-link", email=company.guard.email)
    return Call(json={"code": find_last_code(company.app)})


def arrange_refresh(company):
    return Call(headers={"Authorization": f"Bearer {company.guard.refresh_token}"})


def arrange_client_invitation(company):
    user = {"email": "claire@example.com", "full_name": "Claire", "role": "client"}
    return Call(json=user | {"client_id": company.client["id"]})


def arrange_guard(company):
    return Call((company.guard.id,))


def arrange_job_run(company):
    """No scheduler runs in a test, and the check fails 30 s after the last run."""
    company.app.extensions["job_runner"].run_all_jobs()
    return Call()


ACCESS_RULES = [
    AccessRule("GET /health", PUBLIC, arrange_job_run),
    AccessRule("GET /openapi.json", PUBLIC),
    AccessRule("GET /sign-in", PUBLIC),
    AccessRule("GET /invite", PUBLIC),
    AccessRule(
        "POST /auth/login",
        PUBLIC,
        lambda company: Call(json={"email": company.guard.email, "password": TEST_PASSWORD}),
    ),
    AccessRule(
        "POST /auth/magic-link", PUBLIC, lambda company: Call(json={"email": company.guard.email})
    ),
    AccessRule("POST /auth/magic-link/verify", PUBLIC, arrange_magic_link),
    AccessRule("POST /auth/accept-invite", PUBLIC, arrange_invitation),
    AccessRule("POST /auth/refresh", PUBLIC, arrange_refresh),
    AccessRule("POST /auth/logout", SIGNED_IN),
    AccessRule("GET /me", SIGNED_IN),
    AccessRule("PATCH /me", SIGNED_IN, lambda _: Call(json={"language": "de"})),
    AccessRule(
        "PUT /me/password",
        SIGNED_IN,
        lambda _: Call(json={"current_password": TEST_PASSWORD, "password": NEW_PASSWORD}),
    ),
    AccessRule("PUT /me/push-token", SIGNED_IN, lambda _: Call(json={"token": "device-1"})),
    AccessRule("GET /company", SIGNED_IN),
    AccessRule("PATCH /company", ADMIN, lambda _: Call(json={"name": "Südwind"})),
    AccessRule("GET /users", PLANNERS, lambda company: Call(query={"role": company.guard.role})),
    AccessRule("POST /users", PLANNERS, arrange_client_invitation),
    AccessRule("GET /users/{user_id}", PLANNERS, arrange_guard),
    AccessRule(
        "PATCH /users/{user_id}",
        PLANNERS,
        lambda company: Call((company.guard.id,), {"phone": "+49 40 1234"}),
    ),
    AccessRule(
        "POST /users/{user_id}/invitation",
        PLANNERS,
        lambda company: Call((invite_guard(company)["id"],)),
    ),
    AccessRule("GET /users/{user_id}/deactivation-impact", PLANNERS, arrange_guard),
]
