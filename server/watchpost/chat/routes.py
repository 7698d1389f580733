from uuid import UUID

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import STAFF_ROLES, User
from watchpost.chat import queries, service
from watchpost.chat.models import Conversation, Message
from watchpost.chat.response_queries import serialize_conversations, serialize_messages
from watchpost.chat.schemas import (
    ChatContactPage,
    ConversationCreate,
    ConversationOut,
    ConversationPage,
    MessagePage,
    MessageQuery,
)
from watchpost.core.database import read_transaction, write_transaction
from watchpost.core.http import create_blueprint
from watchpost.core.pagination import RowPage, paginate
from watchpost.core.schemas import PageQuery

blueprint = create_blueprint("conversations")
# Each new message invalidates the tag above, which must not refetch the history or the people.
messages_blueprint = create_blueprint("messages")
contacts_blueprint = create_blueprint("chat-contacts")


def _serialize_conversation(conversation: Conversation) -> ConversationOut:
    return serialize_conversations(get_actor(), [conversation])[0]


def _ensure_groups(company_id: UUID) -> None:
    """Creates a site's group when it is first listed, so that sites need not know about chat."""
    with read_transaction(company_id):
        has_new_sites = bool(queries.list_sites_without_group())
    if has_new_sites:
        with write_transaction(company_id):
            service.create_missing_groups()


@blueprint.get("/conversations")
@require_roles(*STAFF_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
def list_conversations(query: PageQuery) -> ConversationPage:
    actor = get_actor()
    _ensure_groups(actor.company_id)
    with read_transaction(actor.company_id):
        statement = queries.select_listed_conversations(actor)
        sort_columns = (Conversation.active_at, Conversation.id)
        page = paginate(statement, query, sort_columns, descending=True)
        items = serialize_conversations(actor, page.items)
    return ConversationPage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/conversations")
@require_roles(*STAFF_ROLES)
@blueprint.input(ConversationCreate, arg_name="body")
@blueprint.output(ConversationOut, 201)
@transactional
def open_conversation(body: ConversationCreate) -> ConversationOut:
    """Answers the caller's one-to-one conversation with `user_id`, also if it exists already."""
    return _serialize_conversation(service.open_direct_conversation(get_actor(), body.user_id))


@blueprint.get("/conversations/<uuid:conversation_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output(ConversationOut)
@transactional
def get_conversation(conversation_id: UUID) -> ConversationOut:
    return _serialize_conversation(queries.get_visible_conversation(get_actor(), conversation_id))


@blueprint.put("/blocked-users/<uuid:user_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output({}, 204)
@transactional
def block_user(user_id: UUID) -> str:
    """Stops one-to-one messages in both directions. Groups are not affected."""
    service.set_blocked(get_actor(), user_id, is_blocked=True)
    return ""


@blueprint.delete("/blocked-users/<uuid:user_id>")
@require_roles(*STAFF_ROLES)
@blueprint.output({}, 204)
@transactional
def unblock_user(user_id: UUID) -> str:
    service.set_blocked(get_actor(), user_id, is_blocked=False)
    return ""


@messages_blueprint.get("/conversations/<uuid:conversation_id>/messages")
@require_roles(*STAFF_ROLES)
@messages_blueprint.input(MessageQuery, location="query", arg_name="query")
@messages_blueprint.output(MessagePage)
@transactional
def list_messages(conversation_id: UUID, query: MessageQuery) -> MessagePage:
    """Lists the newest messages first, unless `after` is given."""
    queries.get_visible_conversation(get_actor(), conversation_id)
    statement = queries.select_messages(
        conversation_id, after_id=query.after, before_id=query.before
    )
    page = paginate(statement, query, [Message.sequence], descending=query.after is None)
    return MessagePage(items=serialize_messages(page.items), next_cursor=page.next_cursor)


@contacts_blueprint.get("/conversations/<uuid:conversation_id>/members")
@require_roles(*STAFF_ROLES)
@contacts_blueprint.input(PageQuery, location="query", arg_name="query")
@contacts_blueprint.output(ChatContactPage)
@transactional
def list_conversation_members(conversation_id: UUID, query: PageQuery) -> RowPage[User]:
    queries.get_visible_conversation(get_actor(), conversation_id)
    return paginate(queries.select_members(conversation_id), query, [User.full_name, User.id])


@contacts_blueprint.get("/chat-contacts")
@require_roles(*STAFF_ROLES)
@contacts_blueprint.input(PageQuery, location="query", arg_name="query")
@contacts_blueprint.output(ChatContactPage)
@transactional
def list_chat_contacts(query: PageQuery) -> RowPage[User]:
    return paginate(queries.select_contacts(get_actor()), query, [User.full_name, User.id])
