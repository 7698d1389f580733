import jwt
import pytest

from dev.accounts import TEST_PASSWORD
from tests.support.http import ApiClient, get_body, get_error
from tests.support.mail import find_last_code


def log_in(client, email, password=TEST_PASSWORD):
    return client.post("/auth/login", email=email, password=password)


def request_code(anonymous, user):
    anonymous.post("/auth/magic-link", email=user.email)
    return find_last_code(anonymous.app)


def test_access_token_names_role_and_company(anonymous, company, guard):
    token = get_body(log_in(anonymous, guard.email))["access_token"]

    claims = jwt.decode(token, options={"verify_signature": False})

    assert (claims["role"], claims["company_id"]) == ("guard", str(company.id))


def test_login_ignores_case_and_spaces_in_email(anonymous, guard):
    assert log_in(anonymous, f"  {guard.email.upper()} ").status_code == 200


def test_login_does_not_reveal_whether_account_exists(anonymous, guard):
    wrong_password = log_in(anonymous, guard.email, "not the password")
    unknown_email = log_in(anonymous, "unknown@example.com")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_login_refuses_deactivated_user(anonymous, admin, guard):
    admin.update_row(f"/users/{guard.id}", active=False)

    assert get_error(log_in(anonymous, guard.email)) == (401, "invalid_credentials")


def test_login_is_limited_after_ten_failures(anonymous, guard):
    for _ in range(10):
        log_in(anonymous, guard.email, "not the password")

    assert get_error(log_in(anonymous, guard.email)) == (429, "rate_limited")


def test_failures_for_one_email_do_not_limit_another(anonymous, admin, guard):
    for _ in range(10):
        log_in(anonymous, guard.email, "not the password")

    assert log_in(anonymous, admin.email).status_code == 200


def test_login_is_limited_after_hundred_failures_from_one_address(anonymous, guard):
    for index in range(100):
        log_in(anonymous, f"unknown-{index}@example.com")

    assert get_error(log_in(anonymous, guard.email)) == (429, "rate_limited")


def test_successful_logins_are_not_limited(anonymous, guard):
    assert {log_in(anonymous, guard.email).status_code for _ in range(12)} == {200}


def test_magic_link_signs_in(app, anonymous, guard):
    tokens = get_body(
        anonymous.post("/auth/magic-link/verify", code=request_code(anonymous, guard))
    )

    assert ApiClient(app, tokens["access_token"]).get_row("/me")["id"] == guard.id


def test_magic_link_for_unknown_email_sends_nothing(anonymous, mails):
    response = anonymous.post("/auth/magic-link", email="unknown@example.com")

    assert (response.status_code, mails) == (204, [])


def test_magic_link_works_once(anonymous, guard):
    code = request_code(anonymous, guard)
    anonymous.post("/auth/magic-link/verify", code=code)

    assert get_error(anonymous.post("/auth/magic-link/verify", code=code)) == (401, "invalid_code")


def test_magic_link_expires_after_ten_minutes(anonymous, guard, clock):
    code = request_code(anonymous, guard)
    clock.advance(minutes=10)

    assert get_error(anonymous.post("/auth/magic-link/verify", code=code)) == (401, "invalid_code")


def test_magic_link_survives_mail_scanner(anonymous, guard):
    code = request_code(anonymous, guard)
    anonymous.get("/sign-in", code=code)
    anonymous.get("/sign-in", code=code)

    assert anonymous.post("/auth/magic-link/verify", code=code).status_code == 200


def test_new_magic_link_leaves_earlier_one_valid(anonymous, guard):
    earlier_code = request_code(anonymous, guard)
    request_code(anonymous, guard)

    assert anonymous.post("/auth/magic-link/verify", code=earlier_code).status_code == 200


def test_magic_link_mails_are_limited_to_five(anonymous, guard, mails):
    responses = [anonymous.post("/auth/magic-link", email=guard.email) for _ in range(6)]

    assert (responses[-1].status_code, len(mails)) == (429, 5)


def test_link_page_escapes_code(anonymous):
    assert "<script>" not in anonymous.get("/sign-in", code='"><script>').text


@pytest.mark.parametrize(("password", "expected_status"), [("я" * 37, 200), ("я" * 36 + "ю", 401)])
def test_every_letter_of_long_password_counts(anonymous, guard, password, expected_status):
    guard.put("/me/password", current_password=TEST_PASSWORD, password="я" * 37)

    assert log_in(anonymous, guard.email, password).status_code == expected_status


def test_password_change_needs_current_password(guard):
    response = guard.put("/me/password", password="a new password")

    assert get_error(response) == (422, "wrong_password")


def test_magic_link_allows_new_password_without_current_one(app, anonymous, guard):
    tokens = get_body(
        anonymous.post("/auth/magic-link/verify", code=request_code(anonymous, guard))
    )

    ApiClient(app, tokens["access_token"]).put("/me/password", password="a new password")

    assert log_in(anonymous, guard.email, "a new password").status_code == 200


def test_new_password_needs_current_one_an_hour_after_magic_link(app, anonymous, guard, clock):
    response = anonymous.post("/auth/magic-link/verify", code=request_code(anonymous, guard))
    device = ApiClient(app, get_body(response)["access_token"])
    clock.advance(hours=1)

    response = device.put("/me/password", password="a new password")

    assert get_error(response) == (422, "wrong_password")


def test_password_change_revokes_only_other_devices(app, anonymous, guard):
    other_device = ApiClient(app, get_body(log_in(anonymous, guard.email))["access_token"])

    guard.put("/me/password", current_password=TEST_PASSWORD, password="a new password")

    assert (guard.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)
