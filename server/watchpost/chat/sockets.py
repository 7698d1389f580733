from uuid import UUID

from flask_socketio import join_room
from pydantic_core import to_jsonable_python

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.accounts.socket_auth import SocketEvent
from watchpost.chat import queries, service
from watchpost.chat.models import Conversation
from watchpost.chat.schemas import (
    ConversationJoin,
    ConversationReference,
    MessageAcknowledgement,
    MessageSend,
    MessageSendResult,
)
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.events import get_socket_server
from watchpost.core.rows import get_row, list_rows


def _get_typing_room(conversation_id: UUID, user_id: UUID) -> str:
    """A room per member, so that an emit can leave out a socket whose user has left the group."""
    return f"typing:{conversation_id}:{user_id}"


def join_conversations(actor: Actor, body: ConversationJoin) -> dict[str, list[UUID]]:
    """Subscribes the socket to `typing`. Messages reach every member without a `join`."""
    with read_transaction(actor.company_id):
        visible = queries.select_visible_conversations(actor).with_only_columns(Conversation.id)
        conversation_ids = list_rows(visible.where(Conversation.id.in_(body.conversation_ids)))
    for conversation_id in conversation_ids:
        join_room(_get_typing_room(conversation_id, actor.id))
    return {"conversation_ids": conversation_ids}


def send_message(actor: Actor, body: MessageSend) -> MessageSendResult:
    with write_transaction(actor.company_id):
        return service.send_message(actor, body)


def acknowledge_message(actor: Actor, body: MessageAcknowledgement) -> None:
    with write_transaction(actor.company_id):
        service.mark_read(actor, body.message_id)


def announce_typing(actor: Actor, body: ConversationReference) -> None:
    with read_transaction(actor.company_id):
        conversation = queries.get_visible_conversation(actor, body.conversation_id)
        if not queries.can_user_send(conversation, actor.id):
            return
        recipient_ids = set(queries.list_member_ids(conversation.id)) - {actor.id}
        full_name = get_row(User, actor.id).full_name
    payload = {"conversation_id": conversation.id, "user_id": actor.id, "full_name": full_name}
    rooms = [_get_typing_room(conversation.id, user_id) for user_id in recipient_ids]
    # An empty `to` would broadcast to every socket.
    if rooms:
        get_socket_server().emit("typing", to_jsonable_python(payload), to=rooms)


SOCKET_EVENTS = [
    SocketEvent("join", STAFF_ROLES, ConversationJoin, join_conversations),
    SocketEvent("message:send", STAFF_ROLES, MessageSend, send_message),
    SocketEvent("message:ack", STAFF_ROLES, MessageAcknowledgement, acknowledge_message),
    SocketEvent("typing", STAFF_ROLES, ConversationReference, announce_typing),
]
