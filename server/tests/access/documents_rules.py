from io import BytesIO

from tests.support.access import CLIENT, PLANNERS, PUBLIC, AccessRule, Call
from tests.support.documents import create_document, create_signed_path
from tests.support.files import PDF_CONTENT

READERS = PLANNERS + CLIENT


def arrange_document(company):
    return Call((create_document(company)["id"],), {"title": "Renamed"})


def arrange_list(company):
    create_document(company)
    return Call()


def arrange_upload(company):
    return Call(form={"client_id": company.client["id"], "file": (BytesIO(PDF_CONTENT), "a.pdf")})


def arrange_signed_url(company):
    path = create_signed_path(company.admin, create_document(company))
    return Call((path.removeprefix("/files/"),))


ACCESS_RULES = [
    AccessRule("GET /documents", READERS, arrange_list),
    AccessRule("POST /documents", PLANNERS, arrange_upload),
    AccessRule("PATCH /documents/{document_id}", PLANNERS, arrange_document),
    AccessRule("DELETE /documents/{document_id}", PLANNERS, arrange_document),
    AccessRule("GET /documents/{document_id}/file", READERS, arrange_document),
    AccessRule("POST /documents/{document_id}/signed-url", READERS, arrange_document),
    AccessRule("GET /files/{token}", PUBLIC, arrange_signed_url),
]
