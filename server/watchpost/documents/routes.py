from uuid import UUID

from flask import Response

from watchpost.accounts.auth import get_actor, require_roles, transactional
from watchpost.accounts.models import PLANNER_ROLES, Role
from watchpost.core.database import write_transaction
from watchpost.core.files import (
    MEGABYTE,
    SignedUrl,
    create_signed_url,
    describe_download,
    read_upload,
    send_download,
    store_file,
)
from watchpost.core.http import allow_upload, create_blueprint
from watchpost.core.pagination import paginate
from watchpost.core.rows import get_row
from watchpost.core.validation import validate_payload
from watchpost.documents import queries, service
from watchpost.documents.file_types import detect_file_type
from watchpost.documents.models import ClientDocument
from watchpost.documents.schemas import (
    DocumentOut,
    DocumentPage,
    DocumentQuery,
    DocumentUpdate,
    DocumentUpload,
)

MAX_DOCUMENT_SIZE = 25 * MEGABYTE
_READER_ROLES = (*PLANNER_ROLES, Role.CLIENT)

blueprint = create_blueprint("documents")


@blueprint.get("/documents")
@require_roles(*_READER_ROLES)
@blueprint.input(DocumentQuery, location="query", arg_name="query")
@blueprint.output(DocumentPage)
@transactional
def list_documents(query: DocumentQuery) -> DocumentPage:
    """Lists documents, the latest first."""
    statement = queries.select_visible_documents(get_actor())
    statement = statement.filter_by(**query.get_filters("client_id"))
    sort_columns = (ClientDocument.uploaded_at, ClientDocument.id)
    return DocumentPage.model_validate(paginate(statement, query, sort_columns, descending=True))


@blueprint.post("/documents")
@require_roles(*PLANNER_ROLES)
@allow_upload(MAX_DOCUMENT_SIZE)
@blueprint.input(DocumentUpload, location="files", arg_name="form")
@blueprint.output(DocumentOut, 201)
def upload_document(form: DocumentUpload) -> DocumentOut:
    """Stores a PDF, DOCX, XLSX, JPEG or PNG file, and notifies the client's users."""
    file_name = form.file.filename or ""
    title = validate_payload(DocumentUpdate, {"title": form.title or file_name}).title
    content = read_upload(form.file, MAX_DOCUMENT_SIZE)
    file_type = detect_file_type(content)
    with store_file(file_name, content) as stored_name, write_transaction(get_actor().company_id):
        document = ClientDocument(
            client_id=form.client_id,
            title=title,
            stored_name=stored_name,
            content_type=file_type.content_type,
            extension=file_type.extension,
            size_bytes=len(content),
        )
        return DocumentOut.model_validate(service.add_document(document))


@blueprint.patch("/documents/<uuid:document_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.input(DocumentUpdate, arg_name="body")
@blueprint.output(DocumentOut)
@transactional
def rename_document(document_id: UUID, body: DocumentUpdate) -> DocumentOut:
    document = get_row(ClientDocument, document_id)
    service.rename_document(document, body.title)
    return DocumentOut.model_validate(document)


@blueprint.delete("/documents/<uuid:document_id>")
@require_roles(*PLANNER_ROLES)
@blueprint.output({}, 204)
@transactional
def delete_document(document_id: UUID) -> str:
    service.delete_document(get_row(ClientDocument, document_id))
    return ""


@blueprint.get("/documents/<uuid:document_id>/file")
@require_roles(*_READER_ROLES)
@blueprint.doc(responses=describe_download("*/*"))
@transactional
def download_document(document_id: UUID) -> Response:
    return send_download(queries.get_document_download(get_actor(), document_id))


@blueprint.post("/documents/<uuid:document_id>/signed-url")
@require_roles(*_READER_ROLES)
@blueprint.output(SignedUrl, 201)
@transactional
def create_document_url(document_id: UUID) -> SignedUrl:
    """Returns a URL of the file that works for 60 seconds without a token."""
    return create_signed_url(queries.get_document_download(get_actor(), document_id))
