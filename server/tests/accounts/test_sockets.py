import time

import pytest

from tests.support.http import list_events
from watchpost.core.events import emit_event


@pytest.mark.parametrize("auth", [None, {}, {"token": 7}, {"token": "garbage"}, "text"])
def test_socket_needs_access_token(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_socket_refuses_refresh_token(app, guard):
    socket = app.extensions["socketio"].test_client(app, auth={"token": guard.refresh_token})

    assert not socket.is_connected()


def test_deactivation_closes_socket(admin, guard, run_jobs):
    socket = guard.connect_socket()
    admin.update_row(f"/users/{guard.id}", active=False)

    run_jobs()

    assert not socket.is_connected()


def test_access_check_reaches_the_last_batch(admin, guard, run_jobs, monkeypatch):
    monkeypatch.setattr("watchpost.accounts.socket_auth._ACCESS_CHECK_BATCH_SIZE", 1)
    sockets = [admin.connect_socket(), guard.connect_socket()]
    admin.update_row(f"/users/{guard.id}", active=False)

    run_jobs()

    assert [socket.is_connected() for socket in sockets] == [True, False]


def test_deactivated_guard_receives_no_further_event(company, admin, guard):
    company.create_shift()
    socket = guard.connect_socket()

    admin.update_row(f"/users/{guard.id}", active=False)

    assert socket.queue == []


def test_user_of_archived_client_receives_no_further_event(company, admin):
    company.create_shift()
    socket = company.client_user.connect_socket()

    admin.delete(f"/clients/{company.client['id']}")

    assert socket.queue == []


def test_expired_token_closes_socket(guard, run_jobs, monkeypatch):
    socket = guard.connect_socket()
    expiry_time = time.time() + 15 * 60
    monkeypatch.setattr(time, "time", lambda: expiry_time)

    run_jobs()

    assert not socket.is_connected()


def test_event_without_recipients_reaches_no_socket(app, guard):
    socket = guard.connect_socket()

    with app.app_context():
        emit_event("shift:changed", {}, [])

    assert list_events(socket, "shift:changed") == []


def test_event_stays_in_its_company(admin, other_company):
    socket = other_company.admin.connect_socket()

    admin.update_row("/company", name="Renamed")

    assert socket.queue == []


@pytest.mark.parametrize("arguments", [(), ("text",), ({"id": 7},), ([], [])])
def test_malformed_event_gets_error(guard, arguments):
    acknowledgement = guard.connect_socket().emit(
        "notification:received", *arguments, callback=True
    )

    assert acknowledgement["error"]["code"] == "invalid_input"
