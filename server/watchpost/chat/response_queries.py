"""Builds the API's bodies, with one query per table however long the list is."""

from collections.abc import Sequence
from uuid import UUID

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import User
from watchpost.chat import queries
from watchpost.chat.encryption import decrypt_message
from watchpost.chat.models import Conversation, Message, MessageReport
from watchpost.chat.schemas import ChatContact, ConversationOut, MessageOut, MessageReportOut
from watchpost.core.rows import get_rows_by_id
from watchpost.sites.models import Site


def serialize_messages(messages: Sequence[Message]) -> list[MessageOut]:
    senders = get_rows_by_id(User, [message.sender_id for message in messages])
    return [
        MessageOut(
            id=message.id,
            conversation_id=message.conversation_id,
            sequence=message.sequence,
            sender_id=message.sender_id,
            sender_name=senders[message.sender_id].full_name,
            text=decrypt_message(message),
            created_at=message.created_at,
        )
        for message in messages
    ]


def _get_site_names(conversations: Sequence[Conversation]) -> dict[UUID, str]:
    """Returns the names by conversation id, for groups only."""
    sites = get_rows_by_id(Site, [conversation.site_id for conversation in conversations])
    return {group.id: sites[group.site_id].name for group in conversations if group.site_id}


def serialize_conversations(
    actor: Actor, conversations: Sequence[Conversation]
) -> list[ConversationOut]:
    ids = [conversation.id for conversation in conversations]
    site_names = _get_site_names(conversations)
    peers = get_rows_by_id(User, [item.get_peer_id(actor.id) for item in conversations])
    last_messages = {
        message.conversation_id: message
        for message in serialize_messages(queries.list_last_messages(ids))
    }
    unread_counts = queries.count_unread_messages(actor.id, ids)
    others_read_sequences = queries.get_others_read_sequences(actor.id, ids)
    all_blocks = queries.list_blocks(ids)

    def serialize_conversation(conversation: Conversation) -> ConversationOut:
        peer_id = conversation.get_peer_id(actor.id)
        peer = peers[peer_id] if peer_id else None
        blocks = [block for block in all_blocks if block.conversation_id == conversation.id]
        return ConversationOut(
            id=conversation.id,
            title=peer.full_name if peer else site_names[conversation.id],
            site_id=conversation.site_id,
            peer=ChatContact.model_validate(peer) if peer else None,
            last_message=last_messages.get(conversation.id),
            unread_count=unread_counts[conversation.id],
            others_read_sequence=others_read_sequences.get(conversation.id, 0),
            is_blocked=any(block.user_id == actor.id for block in blocks),
            can_send=queries.can_send(peer, blocks),
        )

    return [serialize_conversation(conversation) for conversation in conversations]


def serialize_reports(reports: Sequence[MessageReport]) -> list[MessageReportOut]:
    message_rows = get_rows_by_id(Message, [report.message_id for report in reports])
    messages = {message.id: message for message in serialize_messages([*message_rows.values()])}
    conversations = get_rows_by_id(Conversation, [row.conversation_id for row in messages.values()])
    site_names = _get_site_names([*conversations.values()])
    reporters = get_rows_by_id(User, [report.reporter_id for report in reports])
    return [
        MessageReportOut(
            id=report.id,
            reason=report.reason,
            status=report.status,
            reporter_name=reporters[report.reporter_id].full_name,
            site_name=site_names.get(messages[report.message_id].conversation_id),
            message=messages[report.message_id],
            created_at=report.created_at,
            decided_at=report.decided_at,
        )
        for report in reports
    ]
