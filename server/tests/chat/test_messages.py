from functools import partial

import pytest

from tests.support.chat import (
    build_message,
    emit_event,
    get_ack_error,
    list_texts,
    open_direct,
    send_message,
)
from tests.support.http import get_error, list_events, list_push_types, run_concurrently


@pytest.fixture
def conversation(admin, guard):
    return open_direct(admin, guard)


def test_message_reaches_connected_peer(admin, guard, conversation):
    socket = guard.connect_socket()

    send_message(admin, conversation, "Please check Gate B.")

    [message] = list_events(socket, "message:new")
    assert (message["text"], message["sender_name"]) == ("Please check Gate B.", admin.full_name)


def test_direct_message_reaches_no_third_user(admin, supervisor, conversation):
    socket = supervisor.connect_socket()

    send_message(admin, conversation)

    assert list_events(socket, "message:new") == []


def test_admin_cannot_read_conversation_of_two_others(admin, supervisor, guard):
    conversation = open_direct(supervisor, guard)

    response = admin.get(f"/conversations/{conversation['id']}/messages")

    assert get_error(response) == (404, "not_found")


def test_outsider_cannot_send(supervisor, conversation):
    result = emit_event(supervisor, "message:send", build_message(conversation))

    assert get_ack_error(result) == (404, "not_found")


def test_other_company_cannot_send(other_company, conversation):
    result = emit_event(other_company.admin, "message:send", build_message(conversation))

    assert get_ack_error(result) == (404, "not_found")


def test_repeated_send_is_delivered_once(admin, guard, conversation):
    socket, message = guard.connect_socket(), build_message(conversation)

    results = [emit_event(admin, "message:send", message) for _ in range(3)]

    assert [result["status"] for result in results] == ["applied", "duplicate", "duplicate"]
    assert len(list_events(socket, "message:new")) == 1


def test_reused_id_with_other_text_is_refused(admin, conversation):
    message = build_message(conversation, "First")
    emit_event(admin, "message:send", message)

    result = emit_event(admin, "message:send", message | {"text": "Second"})

    assert get_ack_error(result) == (422, "id_conflict")


@pytest.mark.parametrize("text", ["   ", "x" * 4_001], ids=["blank", "too long"])
def test_invalid_text_is_refused(admin, conversation, text):
    result = emit_event(admin, "message:send", build_message(conversation, text))

    assert get_ack_error(result) == (422, "invalid_input")


def test_both_users_open_the_same_conversation_concurrently(admin, guard):
    first, second = run_concurrently(
        [lambda: open_direct(admin, guard), lambda: open_direct(guard, admin)]
    )

    assert first["id"] == second["id"]


def test_concurrent_messages_get_consecutive_sequences(admin, guard, conversation):
    senders = [admin, guard] * 3
    run_concurrently([partial(send_message, sender, conversation) for sender in senders])

    messages = admin.list_rows(f"/conversations/{conversation['id']}/messages")

    assert [message["sequence"] for message in messages] == [6, 5, 4, 3, 2, 1]


def test_conversation_without_message_is_not_listed(guard, conversation):
    assert guard.list_rows("/conversations") == []


def test_latest_activity_is_listed_first(admin, supervisor, conversation, clock):
    send_message(admin, open_direct(admin, supervisor), "Earlier")
    clock.advance(minutes=1)
    send_message(admin, conversation, "Later")

    conversations = admin.list_rows("/conversations")

    assert [item["last_message"]["text"] for item in conversations] == ["Later", "Earlier"]


def test_deactivated_peer_cannot_be_written_to(admin, guard, conversation):
    admin.update_row(f"/users/{guard.id}", active=False)

    result = emit_event(admin, "message:send", build_message(conversation))

    assert get_ack_error(result) == (422, "conversation_closed")


class TestHistory:
    @pytest.fixture
    def message_ids(self, admin, conversation):
        return [send_message(admin, conversation, text) for text in "abcd"]

    def test_lists_newest_first(self, guard, conversation, message_ids):
        assert list_texts(guard, conversation, limit=3) == ["d", "c", "b"]

    def test_after_lists_later_messages_oldest_first(self, guard, conversation, message_ids):
        assert list_texts(guard, conversation, after=message_ids[1]) == ["c", "d"]

    def test_before_pages_backwards(self, guard, conversation, message_ids):
        assert list_texts(guard, conversation, before=message_ids[2]) == ["b", "a"]


class TestReading:
    def test_unread_count_excludes_own_messages(self, admin, guard, conversation):
        send_message(admin, conversation)
        send_message(admin, conversation)
        send_message(guard, conversation)

        assert [item["unread_count"] for item in guard.list_rows("/conversations")] == [2]

    def test_acknowledgement_reads_earlier_messages(self, admin, guard, conversation):
        message_ids = [send_message(admin, conversation) for _ in range(3)]

        emit_event(guard, "message:ack", {"message_id": message_ids[1]})

        assert guard.get_row(f"/conversations/{conversation['id']}")["unread_count"] == 1

    def test_late_acknowledgement_unreads_nothing(self, admin, guard, conversation):
        first_id, second_id = send_message(admin, conversation), send_message(admin, conversation)
        emit_event(guard, "message:ack", {"message_id": second_id})

        emit_event(guard, "message:ack", {"message_id": first_id})

        assert admin.get_row(f"/conversations/{conversation['id']}")["others_read_sequence"] == 2

    def test_acknowledgement_reaches_sender(self, admin, guard, conversation):
        message_id, socket = send_message(admin, conversation), admin.connect_socket()

        emit_event(guard, "message:ack", {"message_id": message_id})

        [event] = list_events(socket, "message:ack")
        assert (event["message_id"], event["user_id"]) == (message_id, guard.id)


class TestNotifications:
    def test_only_recipient_is_notified(self, admin, guard, conversation, pushes):
        send_message(admin, conversation)

        assert list_push_types(pushes, guard) == ["chat_message"]
        assert list_push_types(pushes, admin) == []

    def test_conversation_has_one_inbox_row(self, admin, guard, conversation):
        send_message(admin, conversation)
        send_message(admin, conversation)

        assert len(guard.list_rows("/notifications")) == 1

    def test_reading_message_reads_its_notification(self, admin, guard, conversation):
        emit_event(guard, "message:ack", {"message_id": send_message(admin, conversation)})

        assert guard.get_row("/notifications/unread-count") == {"unread_count": 0}


class TestClientUser:
    @pytest.mark.parametrize("event_name", ["join", "message:send", "message:ack", "typing"])
    def test_every_event_is_refused(self, company, conversation, event_name):
        result = emit_event(company.client_user, event_name, build_message(conversation))

        assert get_ack_error(result) == (403, "forbidden")

    def test_is_no_contact(self, company, admin):
        response = admin.post("/conversations", user_id=company.client_user.id)

        assert get_error(response) == (404, "not_found")
