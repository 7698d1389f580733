import re
from io import BytesIO

import pytest
from openpyxl import Workbook

from tests.support.documents import create_document, create_signed_path, upload_document
from tests.support.files import PDF_CONTENT, create_image, list_stored_names
from tests.support.http import get_error, list_events, list_push_types


@pytest.fixture
def other_client_user(company):
    return company.create_client_user(company.create_client(name="Linden"))


def create_workbook():
    buffer = BytesIO()
    Workbook().save(buffer)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("file_name", "content"),
    [("фото.jpg", create_image()), ("契約.pdf", PDF_CONTENT)],
    ids=["cyrillic", "japanese"],
)
def test_document_keeps_its_title_and_content(company, file_name, content):
    create_document(company, content=content, file_name=file_name)

    [document] = company.client_user.list_rows("/documents")

    assert document["title"] == file_name
    assert company.client_user.get(document["file_path"]).data == content


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (PDF_CONTENT, "Plan.pdf"),
        (create_image(image_format="PNG"), "Plan.png"),
        (create_workbook(), "Plan.xlsx"),
    ],
    ids=["pdf", "png", "xlsx"],
)
def test_type_comes_from_content(company, content, expected):
    document = create_document(company, content=content, file_name="a.html", title="Plan")

    assert document["file_name"] == expected


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"PK\x03\x04 damaged"])
def test_upload_rejects_unknown_content(company, content):
    assert get_error(upload_document(company, content)) == (422, "unsupported_file")


def test_upload_names_size_limit(company):
    response = upload_document(company, PDF_CONTENT.ljust(25 * 2**20 + 1))

    assert (response.status_code, "25 MB" in response.json["message"]) == (413, True)


def test_stored_name_is_uuid_and_secure_name(app, company):
    earlier_names = list_stored_names(app)

    create_document(company, file_name="../site plan.pdf")

    [stored_name] = list_stored_names(app) - earlier_names
    assert re.fullmatch(r"[0-9a-f-]{36}-site_plan\.pdf", stored_name)


def test_upload_for_client_of_other_company_leaves_no_file(app, company, other_company):
    stored_names = list_stored_names(app)

    response = upload_document(company, client_id=other_company.client["id"])

    assert (response.status_code, list_stored_names(app)) == (404, stored_names)


def test_upload_notifies_only_the_clients_users(company, other_client_user, pushes):
    users = [company.client_user, other_client_user]

    create_document(company)

    assert [list_push_types(pushes, user) for user in users] == [["document_added"], []]


def test_event_skips_other_clients(company, other_client_user):
    sockets = [user.connect_socket() for user in (company.client_user, other_client_user)]

    create_document(company)

    assert [len(list_events(socket, "document:changed")) for socket in sockets] == [1, 0]


def test_other_client_gets_nothing(company, other_client_user):
    document = create_document(company)

    assert other_client_user.list_rows("/documents", client_id=company.client["id"]) == []
    assert other_client_user.get(document["file_path"]).status_code == 404
    assert other_client_user.post(f"/documents/{document['id']}/signed-url").status_code == 404


def test_title_with_line_break_names_the_download(company, admin):
    document = create_document(company)

    admin.update_row(f"/documents/{document['id']}", title="Fire\r\nplan")

    assert "Fire plan.pdf" in admin.get(document["file_path"]).headers["Content-Disposition"]


def test_deletion_removes_the_file(app, company, admin):
    stored_names = list_stored_names(app)
    document = create_document(company)

    admin.delete(f"/documents/{document['id']}")

    assert list_stored_names(app) == stored_names


@pytest.mark.parametrize(("seconds", "expected"), [(59, 200), (60, 404)])
def test_signed_url_lasts_one_minute(company, anonymous, clock, seconds, expected):
    path = create_signed_path(company.client_user, create_document(company))

    clock.advance(seconds=seconds)

    assert anonymous.get(path).status_code == expected


def test_signature_of_one_file_does_not_open_another(company, admin, anonymous):
    first_path, second_path = (
        create_signed_path(admin, create_document(company)) for _ in range(2)
    )

    response = anonymous.get(f"{first_path.rpartition('.')[0]}.{second_path.rpartition('.')[2]}")

    assert response.status_code == 404
