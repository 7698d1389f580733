from uuid import UUID

from sqlalchemy import Select, select

from watchpost.accounts.actor import Actor
from watchpost.core.files import Download
from watchpost.core.rows import get_row
from watchpost.documents.models import ClientDocument


def select_visible_documents(actor: Actor) -> Select[ClientDocument]:
    statement = select(ClientDocument)
    return statement if actor.is_planner else statement.filter_by(client_id=actor.client_id)


def get_document_download(actor: Actor, document_id: UUID) -> Download:
    document = get_row(ClientDocument, document_id, select_visible_documents(actor))
    return Download(document.stored_name, document.content_type, document.file_name)
