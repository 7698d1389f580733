import pytest

from tests.support.chat import (
    build_message,
    emit_event,
    get_ack_error,
    get_group,
    list_texts,
    open_direct,
    send_message,
)
from tests.support.http import get_error, list_events, list_push_types


@pytest.fixture
def conversation(supervisor, guard):
    return open_direct(supervisor, guard)


@pytest.fixture
def report(supervisor, guard, conversation):
    message_id = send_message(supervisor, conversation, "Rude words")
    return guard.create_row("/message-reports", message_id=message_id, reason="harassment")


def block_user(user, peer):
    assert user.put(f"/blocked-users/{peer.id}").status_code == 204


@pytest.mark.parametrize("sender_role", ["supervisor", "guard"])
def test_block_stops_messages_in_both_directions(company, conversation, sender_role):
    block_user(company.guard, company.supervisor)

    result = emit_event(getattr(company, sender_role), "message:send", build_message(conversation))

    assert get_ack_error(result) == (422, "conversation_closed")


def test_blocked_user_cannot_lift_block(supervisor, guard, conversation):
    block_user(guard, supervisor)

    supervisor.delete(f"/blocked-users/{guard.id}")

    assert not supervisor.get_row(f"/conversations/{conversation['id']}")["can_send"]


def test_unblocking_allows_messages_again(supervisor, guard, conversation):
    block_user(guard, supervisor)

    guard.delete(f"/blocked-users/{supervisor.id}")

    assert send_message(supervisor, conversation)


def test_block_hides_no_group_message(company, admin, guard):
    company.create_shift()
    group = get_group(admin, company.site)
    block_user(guard, admin)

    send_message(admin, group, "Fire drill at noon")

    assert list_texts(guard, group) == ["Fire drill at noon"]


def test_block_hides_no_shift_notification(company, admin, guard, pushes):
    block_user(guard, admin)

    company.create_shift()

    assert len(list_push_types(pushes, guard)) == 1


def test_report_shows_message_to_admin(admin, guard, report):
    [listed] = admin.list_rows("/message-reports", is_open=True)

    assert (listed["message"]["text"], listed["reporter_name"]) == ("Rude words", guard.full_name)


def test_report_notifies_admin(admin, report, pushes):
    assert list_push_types(pushes, admin) == ["message_reported"]


def test_second_report_returns_first(guard, report):
    second = guard.create_row("/message-reports", message_id=report["message"]["id"], reason="spam")

    assert second["id"] == report["id"]


def test_outsider_cannot_report_message(company, report):
    outsider = company.create_guard()

    response = outsider.post("/message-reports", message_id=report["message"]["id"], reason="spam")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("status", "text"), [("removed", None), ("dismissed", "Rude words")])
def test_decision_determines_message_text(admin, guard, conversation, report, status, text):
    admin.update_row(f"/message-reports/{report['id']}", status=status)

    assert list_texts(guard, conversation) == [text]


def test_removal_reaches_members(admin, guard, report):
    socket = guard.connect_socket()

    admin.update_row(f"/message-reports/{report['id']}", status="removed")

    assert [message["text"] for message in list_events(socket, "message:changed")] == [None]


def test_report_is_decided_once(admin, report):
    admin.update_row(f"/message-reports/{report['id']}", status="dismissed")

    response = admin.patch(f"/message-reports/{report['id']}", status="removed")

    assert get_error(response) == (422, "report_decided")
