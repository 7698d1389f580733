from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, bindparam, func, select

from watchpost.accounts.actor import Actor
from watchpost.accounts.models import STAFF_ROLES, Role, User
from watchpost.chat.models import Conversation, ConversationState, Message
from watchpost.core.clock import get_current_time
from watchpost.core.database import get_session
from watchpost.core.models import UtcDateTime
from watchpost.core.rows import find_row, get_row, list_rows
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from watchpost.sites.models import Site, SiteSupervisor
from watchpost.sites.queries import select_active_sites

GROUP_MEMBERSHIP_WINDOW = timedelta(days=30)

_IS_ACTIVE_STAFF = User.active & User.role.in_(STAFF_ROLES)


def _bind_time(offset: timedelta) -> BindParameter[datetime]:
    """Binds the time of each execution plus `offset`."""
    return bindparam(None, type_=UtcDateTime, callable_=lambda: get_current_time() + offset)


def _build_membership_condition() -> ColumnElement[bool]:
    """Whether the statement's `User` is a member of its `Conversation` at this moment."""
    supervises_site = select(SiteSupervisor.id).where(
        SiteSupervisor.site_id == Conversation.site_id, SiteSupervisor.user_id == User.id
    )
    works_at_site = select(Shift.id).where(
        Shift.site_id == Conversation.site_id,
        Shift.guard_id == User.id,
        Shift.status.not_in([ShiftStatus.DRAFT, ShiftStatus.CANCELLED]),
        Shift.end_at > _bind_time(-GROUP_MEMBERSHIP_WINDOW),
        # Redundant, but it bounds the index scan.
        Shift.start_at > _bind_time(-GROUP_MEMBERSHIP_WINDOW - MAX_SHIFT_DURATION),
        Shift.start_at < _bind_time(GROUP_MEMBERSHIP_WINDOW),
    )
    is_in_group = Conversation.site_id.in_(select_active_sites().with_only_columns(Site.id)) & (
        (User.role == Role.ADMIN)
        | ((User.role == Role.SUPERVISOR) & supervises_site.exists())
        | works_at_site.exists()
    )
    is_in_pair = (Conversation.first_user_id == User.id) | (Conversation.second_user_id == User.id)
    return _IS_ACTIVE_STAFF & (is_in_pair | is_in_group)


_IS_MEMBER = _build_membership_condition()
_SELECT_MEMBER_IDS = (
    select(User.id)
    .join(Conversation, _IS_MEMBER)
    .where(Conversation.id == bindparam("conversation_id"))
)
_SELECT_BLOCKS = select(ConversationState).where(
    ConversationState.conversation_id.in_(bindparam("conversation_ids")),
    ConversationState.is_blocking,
)


def select_visible_conversations(actor: Actor) -> Select[Conversation]:
    return select(Conversation).join(User, _IS_MEMBER).where(User.id == actor.id)


def select_listed_conversations(actor: Actor) -> Select[Conversation]:
    """Leaves out one-to-one conversations that were opened but have no message."""
    return select_visible_conversations(actor).where(
        Conversation.site_id.is_not(None) | (Conversation.last_sequence > 0)
    )


def get_visible_conversation(actor: Actor, conversation_id: UUID) -> Conversation:
    return get_row(Conversation, conversation_id, select_visible_conversations(actor))


def get_visible_message(actor: Actor, message_id: UUID) -> Message:
    conversations = select_visible_conversations(actor).where(
        Conversation.id == Message.conversation_id
    )
    return get_row(Message, message_id, select(Message).where(conversations.exists()))


def select_members(conversation_id: UUID) -> Select[User]:
    return select(User).join(Conversation, _IS_MEMBER).where(Conversation.id == conversation_id)


def list_member_ids(conversation_id: UUID) -> list[UUID]:
    return list_rows(_SELECT_MEMBER_IDS, conversation_id=conversation_id)


def select_contacts(actor: Actor) -> Select[User]:
    return select(User).where(_IS_ACTIVE_STAFF, User.id != actor.id)


def list_sites_without_group() -> list[Site]:
    has_group = select(Conversation.id).where(Conversation.site_id == Site.id).exists()
    return list_rows(select_active_sites().where(~has_group))


def select_messages(
    conversation_id: UUID, *, after_id: UUID | None, before_id: UUID | None
) -> Select[Message]:
    all_messages = statement = select(Message).where(Message.conversation_id == conversation_id)
    if after_id:
        first_excluded = get_row(Message, after_id, all_messages)
        statement = statement.where(Message.sequence > first_excluded.sequence)
    if before_id:
        last_excluded = get_row(Message, before_id, all_messages)
        statement = statement.where(Message.sequence < last_excluded.sequence)
    return statement


def list_last_messages(conversation_ids: Collection[UUID]) -> list[Message]:
    return list_rows(
        select(Message)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(
            Conversation.id.in_(conversation_ids), Message.sequence == Conversation.last_sequence
        )
    )


def count_unread_messages(user_id: UUID, conversation_ids: Collection[UUID]) -> dict[UUID, int]:
    is_own_state = (ConversationState.conversation_id == Conversation.id) & (
        ConversationState.user_id == user_id
    )
    read_sequence = func.coalesce(ConversationState.read_sequence, 0)
    own_message_count = select(func.count(Message.id)).where(
        Message.conversation_id == Conversation.id,
        Message.sender_id == user_id,
        Message.sequence > read_sequence,
    )
    # Sequences have no gaps, so the subtraction spares reading a long unread history.
    unread_count = Conversation.last_sequence - read_sequence - own_message_count.scalar_subquery()
    statement = (
        select(Conversation.id, unread_count)
        .outerjoin(ConversationState, is_own_state)
        .where(Conversation.id.in_(conversation_ids))
    )
    return dict(get_session().execute(statement).all())


def get_others_read_sequences(user_id: UUID, conversation_ids: Collection[UUID]) -> dict[UUID, int]:
    statement = (
        select(ConversationState.conversation_id, func.max(ConversationState.read_sequence))
        .where(
            ConversationState.conversation_id.in_(conversation_ids),
            ConversationState.user_id != user_id,
        )
        .group_by(ConversationState.conversation_id)
    )
    return dict(get_session().execute(statement).all())


def list_blocks(conversation_ids: Collection[UUID]) -> list[ConversationState]:
    return list_rows(_SELECT_BLOCKS, conversation_ids=list(conversation_ids))


def find_state(conversation_id: UUID, user_id: UUID) -> ConversationState | None:
    return find_row(
        select(ConversationState).filter_by(conversation_id=conversation_id, user_id=user_id)
    )


def can_send(peer: User | None, blocks: Collection[ConversationState]) -> bool:
    """`peer` is None in a group. A block by either user stops the messages of both."""
    return peer is None or (peer.active and peer.role in STAFF_ROLES and not blocks)


def can_user_send(conversation: Conversation, user_id: UUID) -> bool:
    peer_id = conversation.get_peer_id(user_id)
    return can_send(get_row(User, peer_id) if peer_id else None, list_blocks([conversation.id]))
