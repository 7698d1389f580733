from tests.support.http import ApiClient, get_body, get_error
from tests.support.mail import find_last_code


def run_create_company(app, email):
    return app.test_cli_runner().invoke(args=["create-company", "--admin-email", email])


def create_first_admin(app):
    run_create_company(app, "owner@example.com")
    body = {"code": find_last_code(app), "password": "correct horse battery"}
    tokens = get_body(ApiClient(app).post("/auth/accept-invite", **body))
    return ApiClient(app, tokens["access_token"])


def test_new_company_needs_setup(app):
    assert create_first_admin(app).get_row("/company")["setup_completed"] is False


def test_name_and_time_zone_complete_setup(app):
    company = create_first_admin(app).update_row("/company", name="Süd", timezone="Asia/Kolkata")

    assert company["setup_completed"] is True


def test_create_company_refuses_used_email(app, admin):
    result = run_create_company(app, admin.email)

    assert (result.exit_code, result.output) == (1, "Error: email belongs to another user\n")


def test_unknown_time_zone_is_refused(admin):
    assert get_error(admin.patch("/company", timezone="Mars/Olympus")) == (422, "invalid_input")


def test_name_cannot_be_null(admin):
    assert list(admin.patch("/company", name=None).json["field_errors"]) == ["name"]
