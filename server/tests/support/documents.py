from tests.support.files import PDF_CONTENT, post_file
from tests.support.http import get_body


def upload_document(company, content=PDF_CONTENT, file_name="contract.pdf", **fields):
    fields = {"client_id": company.client["id"]} | fields
    return post_file(company.admin, "/documents", content, file_name, **fields)


def create_document(company, **options):
    return get_body(upload_document(company, **options), 201)


def create_signed_path(user, document):
    url = user.create_row(f"/documents/{document['id']}/signed-url")["url"]
    return url.removeprefix("https://watchpost.test")
