from tests.support.http import get_error, list_push_types

REQUEST_PATH = "/me/deletion-request"


def test_request_is_listed_for_admins(admin, guard):
    guard.create_row(REQUEST_PATH)

    [request] = admin.list_rows("/deletion-requests")

    assert request["user"]["id"] == guard.id


def test_request_notifies_admins_only(admin, supervisor, guard, pushes):
    guard.create_row(REQUEST_PATH)

    assert list_push_types(pushes, admin) == ["deletion_requested"]
    assert list_push_types(pushes, supervisor) == []


def test_repeated_request_notifies_once(admin, guard, pushes):
    guard.create_row(REQUEST_PATH)

    guard.create_row(REQUEST_PATH)

    assert list_push_types(pushes, admin) == ["deletion_requested"]


def test_user_sees_own_pending_request(guard):
    created_request = guard.create_row(REQUEST_PATH)

    assert guard.get_row(REQUEST_PATH) == created_request


def test_withdrawn_request_is_no_longer_listed(admin, guard):
    guard.create_row(REQUEST_PATH)

    guard.delete(REQUEST_PATH)

    assert admin.list_rows("/deletion-requests") == []


def test_last_admin_cannot_request_deletion(admin):
    assert get_error(admin.post(REQUEST_PATH)) == (422, "last_admin")
