import time

import pytest

from tests.support.http import ApiClient, get_body, get_error


def refresh_tokens(app, refresh_token):
    return ApiClient(app, refresh_token).post("/auth/refresh")


def get_next_token(app, refresh_token):
    return get_body(refresh_tokens(app, refresh_token))["refresh_token"]


def test_refresh_gives_working_access_token(app, guard):
    tokens = get_body(refresh_tokens(app, guard.refresh_token))

    assert ApiClient(app, tokens["access_token"]).get_row("/me")["id"] == guard.id


def test_refresh_can_be_retried_after_lost_response(app, guard):
    get_next_token(app, guard.refresh_token)

    retried_token = get_next_token(app, guard.refresh_token)

    assert refresh_tokens(app, retried_token).status_code == 200


def test_reuse_after_successor_was_used_revokes_device(app, guard):
    latest_token = get_next_token(app, get_next_token(app, guard.refresh_token))

    refresh_tokens(app, guard.refresh_token)

    assert refresh_tokens(app, latest_token).status_code == 401


def test_replaced_successor_is_refused(app, guard):
    replaced_token = get_next_token(app, guard.refresh_token)
    get_next_token(app, guard.refresh_token)

    assert refresh_tokens(app, replaced_token).status_code == 401


def test_access_token_cannot_refresh(app, guard):
    assert get_error(refresh_tokens(app, guard.access_token)) == (401, "invalid_token")


def test_refresh_token_is_not_access_token(app, guard):
    assert get_error(ApiClient(app, guard.refresh_token).get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "ü"])
def test_malformed_token_is_401(app, token):
    assert get_error(ApiClient(app, token).get("/me")) == (401, "invalid_token")


def test_sign_out_revokes_refresh_token(app, guard):
    guard.post("/auth/logout")

    assert refresh_tokens(app, guard.refresh_token).status_code == 401


def test_role_is_read_from_database(admin, supervisor):
    admin.update_row(f"/users/{supervisor.id}", role="guard")

    assert supervisor.get("/users").status_code == 403


def test_access_token_expires_after_fifteen_minutes(guard, monkeypatch):
    guard.get_row("/me")
    expiry_time = time.time() + 15 * 60
    monkeypatch.setattr(time, "time", lambda: expiry_time)

    assert get_error(guard.get("/me")) == (401, "invalid_token")


def test_reactivation_does_not_restore_tokens(admin, guard):
    admin.update_row(f"/users/{guard.id}", active=False)

    admin.update_row(f"/users/{guard.id}", active=True)

    assert guard.get("/me").status_code == 401
