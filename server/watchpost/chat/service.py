from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import bindparam, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Company, User
from watchpost.chat import queries
from watchpost.chat.encryption import decrypt_message, encrypt_text
from watchpost.chat.models import Conversation, ConversationState, Message
from watchpost.chat.response_queries import serialize_messages
from watchpost.chat.schemas import MessageSend, MessageSendResult
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_company_id
from watchpost.core.errors import NotFoundError, RuleError
from watchpost.core.events import emit_after_commit
from watchpost.core.rows import (
    add_row,
    add_rows,
    find_row,
    find_unique_row,
    get_row,
    list_rows,
    lock_row,
)
from watchpost.notifications import service as notifications
from watchpost.notifications.models import Category
from watchpost.sites.models import Site

_SELECT_MESSAGE = select(Message).where(Message.id == bindparam("id"))


def create_missing_groups() -> None:
    lock_row(Company, get_company_id())
    add_rows(
        Conversation(site_id=site.id, active_at=site.created_at)
        for site in queries.list_sites_without_group()
    )


def open_direct_conversation(actor: Actor, peer_id: UUID) -> Conversation:
    """Returns the conversation of the two users, which is created on first use."""
    get_row(User, peer_id, queries.select_contacts(actor))
    first_user_id, second_user_id = sorted([actor.id, peer_id])
    lock_row(User, first_user_id)
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    return find_row(select(Conversation).filter_by(**pair)) or add_row(Conversation(**pair))


def send_message(actor: Actor, body: MessageSend) -> MessageSendResult:
    """Stores the message once, however often the app repeats it."""
    conversation = lock_row(Conversation, body.conversation_id)
    if stored_message := find_unique_row(_SELECT_MESSAGE, id=body.id):
        _check_repetition(actor, stored_message, body)
        # The sender's first copy may have been lost along with the acknowledgement.
        emit_message("message:new", stored_message, [actor.id])
        return MessageSendResult(id=body.id, status="duplicate")

    member_ids = queries.list_member_ids(conversation.id)
    if actor.id not in member_ids:
        raise NotFoundError(f"No Conversation with id={conversation.id} is visible to the caller")
    if not queries.can_user_send(conversation, actor.id):
        raise RuleError(
            "conversation_closed",
            _("You cannot send messages to this person."),
            f"conversation_id={conversation.id} is blocked, or its other user has no chat",
        )

    conversation.last_sequence += 1
    conversation.active_at = get_current_time()
    message = add_row(
        Message(
            id=body.id,
            created_at=conversation.active_at,
            conversation_id=conversation.id,
            sequence=conversation.last_sequence,
            sender_id=actor.id,
            ciphertext=encrypt_text(body.text),
        )
    )
    emit_message("message:new", message, member_ids)
    _notify_recipients(conversation, actor.id, set(member_ids) - {actor.id})
    return MessageSendResult(id=body.id, status="applied")


def emit_message(event_name: str, message: Message, user_ids: list[UUID]) -> None:
    [body] = serialize_messages([message])
    emit_after_commit(event_name, body.model_dump(), user_ids)


def mark_read(actor: Actor, message_id: UUID) -> None:
    """Marks the message and all earlier ones as read, and tells their senders."""
    message = queries.get_visible_message(actor, message_id)
    state = _lock_state(message.conversation_id, actor.id)
    if message.sequence <= state.read_sequence:
        return
    sender_ids = list_rows(
        select(Message.sender_id)
        .distinct()
        .where(
            Message.conversation_id == message.conversation_id,
            Message.sequence.between(state.read_sequence + 1, message.sequence),
        )
    )
    state.read_sequence = message.sequence
    notifications.mark_subject_read(actor.id, message.conversation_id)
    emit_after_commit(
        "message:ack",
        {"conversation_id": message.conversation_id, "message_id": message.id, "user_id": actor.id},
        {actor.id, *sender_ids} & set(queries.list_member_ids(message.conversation_id)),
    )


def set_blocked(actor: Actor, peer_id: UUID, *, is_blocked: bool) -> None:
    conversation = open_direct_conversation(actor, peer_id)
    _lock_state(conversation.id, actor.id).is_blocking = is_blocked
    member_ids = queries.list_member_ids(conversation.id)
    emit_after_commit("conversation:changed", {"id": conversation.id}, member_ids)


def _lock_state(conversation_id: UUID, user_id: UUID) -> ConversationState:
    lock_row(Conversation, conversation_id)
    return queries.find_state(conversation_id, user_id) or add_row(
        ConversationState(conversation_id=conversation_id, user_id=user_id)
    )


def _check_repetition(actor: Actor, message: Message, body: MessageSend) -> None:
    is_same_origin = (message.sender_id, message.conversation_id) == (
        actor.id,
        body.conversation_id,
    )
    if not is_same_origin or decrypt_message(message) not in (body.text, None):
        raise RuleError(
            "id_conflict",
            _("This message could not be sent. Write it again."),
            f"id={body.id} belongs to a different message",
        )


def _notify_recipients(conversation: Conversation, sender_id: UUID, user_ids: set[UUID]) -> None:
    sender_name = get_row(User, sender_id).full_name
    site_name = get_row(Site, conversation.site_id).name if conversation.site_id else None

    def build_text() -> tuple[str, str]:
        # A notification is stored unencrypted, so it holds no message text.
        if site_name:
            return site_name, _("New message from %(name)s", name=sender_name)
        return sender_name, _("New message")

    notifications.delete_subject_notifications(user_ids, conversation.id)
    notifications.notify_users(
        user_ids,
        type="chat_message",
        category=Category.CHAT,
        build_text=build_text,
        subject={"conversation_id": conversation.id},
    )
