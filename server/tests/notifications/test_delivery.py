from uuid import UUID, uuid4

import pytest

from tests.support.http import list_events
from tests.support.local_servers import run_push_relay
from tests.support.mail import fail_mail_delivery
from watchpost.notifications.gateway import SocketPushGateway
from watchpost.notifications.models import Category
from watchpost.notifications.service import UNCONFIRMED_EMAIL_DELAY, notify_users


def notify_guard(company, category=Category.SHIFTS):
    guard_id = UUID(company.guard.id)
    with company.open_transaction():
        notify_users(
            [guard_id],
            type="shift_changed",
            category=category,
            build_text=lambda: ("Shift changed", "It starts at 22:00."),
            subject={"shift_id": uuid4()},
            email_delay=UNCONFIRMED_EMAIL_DELAY,
        )
    return company.guard.list_rows("/notifications")[0]


@pytest.fixture
def relay(app, guard, monkeypatch):
    """Replaces the fake gateway with the production one, and registers the guard's device."""
    dependencies = app.extensions["dependencies"]
    guard.put("/me/push-token", token="device-1")
    with run_push_relay() as relay:
        settings = {"push_relay_url": relay.url, "push_relay_token": "relay-secret"}
        gateway = SocketPushGateway(dependencies.config.model_copy(update=settings))
        monkeypatch.setattr(dependencies.push_gateway, "send", gateway.send)
        yield relay


@pytest.fixture
def run_jobs_after(clock, run_jobs):
    def advance_and_run(**duration):
        clock.advance(**duration)
        run_jobs()

    return advance_and_run


@pytest.mark.usefixtures("relay")
def test_gateway_delivers_over_socket(company, guard):
    socket = guard.connect_socket()

    notification = notify_guard(company)

    assert [event["id"] for event in list_events(socket, "notification:new")] == [
        notification["id"]
    ]


def test_gateway_posts_token_and_payload_to_relay(company, relay):
    notify_guard(company)

    [request] = relay.requests
    assert (request["token"], request["payload"]["type"], request["authorization"]) == (
        "device-1",
        "shift_changed",
        "Bearer relay-secret",
    )


def test_push_token_belongs_to_last_user(company, other_company, relay):
    other_company.guard.put("/me/push-token", token="device-1")

    notify_guard(company)

    assert relay.requests == []


@pytest.mark.parametrize(("relay_status", "expected_attempt_count"), [(204, 1), (500, 3)])
def test_only_failed_push_is_retried_twice(
    company, relay, run_jobs_after, relay_status, expected_attempt_count
):
    relay.status = relay_status
    notify_guard(company)

    for _ in range(5):
        run_jobs_after(seconds=10)

    assert len(relay.requests) == expected_attempt_count


def test_unconfirmed_notification_is_mailed_once(company, guard, mails, run_jobs_after):
    notify_guard(company)

    run_jobs_after(minutes=2)
    run_jobs_after(minutes=2)

    assert [(mail.to, mail.subject) for mail in mails] == [(guard.email, "Shift changed")]


def test_notification_is_not_mailed_early(company, mails, run_jobs_after):
    notify_guard(company)

    run_jobs_after(seconds=119)

    assert mails == []


@pytest.mark.parametrize(("category", "mail_count"), [(Category.SHIFTS, 0), (Category.ALARMS, 1)])
def test_receipt_cancels_mail_except_for_alarm(
    company, guard, mails, run_jobs_after, category, mail_count
):
    notification = notify_guard(company, category)

    guard.connect_socket().emit("notification:received", {"id": notification["id"]})
    run_jobs_after(minutes=2)

    assert len(mails) == mail_count


def test_failed_mail_is_sent_later(app, company, mails, run_jobs_after, monkeypatch):
    notify_guard(company)
    fail_mail_delivery(app, monkeypatch)
    run_jobs_after(minutes=2)

    monkeypatch.undo()
    run_jobs_after(minutes=1)

    assert len(mails) == 1


def test_muted_category_reaches_only_inbox(company, guard, pushes):
    guard.update_row("/me", muted_categories=["shifts"])

    notification = notify_guard(company)

    assert (notification["title"], pushes) == ("Shift changed", [])


def test_alarms_cannot_be_muted(guard):
    assert guard.patch("/me", muted_categories=["alarms"]).status_code == 422


def test_reading_lowers_unread_count(company, guard):
    notify_guard(company)

    guard.post("/notifications/read", ids=[notify_guard(company)["id"]])

    assert guard.get_row("/notifications/unread-count") == {"unread_count": 1}


def test_user_cannot_mark_anothers_notification(company, admin, guard):
    admin.post("/notifications/read", ids=[notify_guard(company)["id"]])

    assert guard.get_row("/notifications/unread-count") == {"unread_count": 1}
