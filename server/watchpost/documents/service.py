from flask_babel import gettext as _

from watchpost.accounts.queries import list_client_user_ids, list_planner_ids
from watchpost.core.database import get_session
from watchpost.core.events import emit_after_commit
from watchpost.core.files import delete_file_after_commit
from watchpost.core.rows import add_row, get_row
from watchpost.documents.models import ClientDocument
from watchpost.notifications.models import Category
from watchpost.notifications.service import notify_users
from watchpost.sites.models import Client


def add_document(document: ClientDocument) -> ClientDocument:
    client = get_row(Client, document.client_id)
    add_row(document)
    notify_users(
        list_client_user_ids(client.id),
        type="document_added",
        category=Category.REPORTS,
        build_text=lambda: (_("New document"), document.title),
        subject={"document_id": document.id},
    )
    _emit_document_changed(document)
    return document


def rename_document(document: ClientDocument, title: str) -> None:
    document.title = title
    _emit_document_changed(document)


def delete_document(document: ClientDocument) -> None:
    _emit_document_changed(document)
    get_session().delete(document)
    delete_file_after_commit(document.stored_name)


def _emit_document_changed(document: ClientDocument) -> None:
    recipient_ids = [*list_planner_ids(), *list_client_user_ids(document.client_id)]
    emit_after_commit("document:changed", {}, recipient_ids)
