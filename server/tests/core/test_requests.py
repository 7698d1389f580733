from uuid import uuid4

import pytest

from tests.support.http import get_error


def test_error_has_message_detail_and_field_errors(admin):
    error = admin.post("/clients", name="x" * 201, contact_email="security@example.com").json

    assert error == {
        "code": "invalid_input",
        "message": "Use at most 200 characters.",
        "detail": "name: String should have at most 200 characters",
        "field_errors": {"name": ["Use at most 200 characters."]},
    }


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b"\xff", b"", b'{"name": "\\ud800"}', b"[" * 100_000], ids=len
)
def test_malformed_body_is_422(admin, body):
    assert get_error(admin.request("POST", "/clients", data=body)) == (422, "invalid_input")


def test_text_with_nul_is_422(admin):
    assert get_error(admin.patch("/company", name="a\x00b")) == (422, "invalid_input")


def test_body_above_one_megabyte_names_limit(admin):
    response = admin.post("/clients", name="x" * 2**20)

    assert (response.status_code, "1 MB" in response.json["message"]) == (413, True)


@pytest.mark.parametrize("path", ["/missing", "/clients/7", f"/clients/{uuid4()}"], ids=len)
def test_unknown_path_is_404(admin, path):
    assert get_error(admin.get(path)) == (404, "not_found")


def test_wrong_method_lists_allowed_ones(admin):
    response = admin.delete("/health")

    assert (response.status_code, "GET" in response.headers["Allow"]) == (405, True)


def test_pages_hold_each_row_once(company, admin):
    expected_ids = {company.create_client(name="Same name")["id"] for _ in range(5)}

    first_page = admin.get_row("/clients", limit=3)
    last_page = admin.get_row("/clients", limit=3, cursor=first_page["next_cursor"])

    listed_ids = [row["id"] for row in first_page["items"] + last_page["items"]]
    assert (sorted(listed_ids), last_page["next_cursor"]) == (sorted(expected_ids), None)


@pytest.mark.parametrize("cursor", ["garbage", "W10=", "Nw==", "ü"])
def test_invalid_cursor_is_422(admin, cursor):
    assert get_error(admin.get("/clients", cursor=cursor)) == (422, "invalid_cursor")


def test_page_size_is_limited(admin):
    assert get_error(admin.get("/clients", limit=501)) == (422, "invalid_input")


@pytest.mark.parametrize("sent_at", ["2027-01-11T08:00", "20270111", 1_800_000_000])
def test_timestamp_without_offset_is_422(guard, sent_at):
    assert get_error(guard.post("/sync", sent_at=sent_at, items=[])) == (422, "invalid_input")
