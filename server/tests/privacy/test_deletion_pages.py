from tests.support.mail import find_last_code


def submit_email(anonymous, email):
    return anonymous.request("POST", "/account-deletion", data={"email": email})


def request_code(anonymous, user):
    submit_email(anonymous, user.email)
    return find_last_code(anonymous.app)


def submit_code(anonymous, code):
    return anonymous.request("POST", "/confirm-deletion", data={"code": code})


def list_requester_ids(admin):
    return [request["user"]["id"] for request in admin.list_rows("/deletion-requests")]


def test_page_explains_what_stays(anonymous):
    assert "under your employee number" in anonymous.get("/account-deletion").text


def test_confirmed_link_creates_a_request(anonymous, admin, guard):
    submit_code(anonymous, request_code(anonymous, guard))

    assert list_requester_ids(admin) == [guard.id]


def test_deactivated_user_can_request_deletion(anonymous, admin, guard):
    admin.update_row(f"/users/{guard.id}", active=False)

    submit_code(anonymous, request_code(anonymous, guard))

    assert list_requester_ids(admin) == [guard.id]


def test_opening_the_link_requests_nothing(anonymous, admin, guard):
    anonymous.get("/confirm-deletion", code=request_code(anonymous, guard))

    assert list_requester_ids(admin) == []


def test_response_does_not_reveal_whether_an_account_exists(anonymous, guard):
    known_response = submit_email(anonymous, guard.email)
    unknown_response = submit_email(anonymous, "unknown@example.com")

    assert known_response.text == unknown_response.text


def test_expired_link_offers_the_form_again(anonymous, guard, clock):
    code = request_code(anonymous, guard)
    clock.advance(hours=1)

    page = submit_code(anonymous, code).text

    assert "This link has expired" in page
    assert 'name="email"' in page


def test_deletion_code_does_not_sign_in(anonymous, guard):
    code = request_code(anonymous, guard)

    assert anonymous.post("/auth/magic-link/verify", code=code).status_code == 401


def test_invalid_email_is_refused_with_a_page(anonymous):
    response = submit_email(anonymous, "not an address")

    assert (response.status_code, response.mimetype) == (422, "text/html")


def test_sixth_mail_in_ten_minutes_is_refused(anonymous, guard):
    for _ in range(5):
        submit_email(anonymous, guard.email)

    response = submit_email(anonymous, guard.email)

    assert (response.status_code, response.mimetype) == (429, "text/html")
