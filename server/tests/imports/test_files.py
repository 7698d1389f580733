from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.http import get_error
from tests.support.imports import confirm_import, create_workbook, post_import, preview_import
from watchpost.core.files import MEGABYTE

HEADER = "Client,Client e-mail,Site,Address,Latitude,Longitude"
LINE = "Acme,a@example.com,Süd,1 Dock Road,53.535,-9.97"
CELLS = ["Acme", "a@example.com", "Süd", "1 Dock Road", 53.535, -9.97]
SAVED_FILES = {
    "clean": f"{HEADER}\n{LINE}",
    "byte order mark and CRLF": f"\ufeff{HEADER}\r\n{LINE}\r\n",
    "semicolons and decimal commas": f"{HEADER}\n{LINE}".replace(",", ";").replace("3.", "3,"),
    "tabs": f"{HEADER}\n{LINE}".replace(",", "\t"),
    "padded cells": f"{HEADER}\n{LINE}".replace(",", " , "),
    "title and empty rows": f"sep=,\nSite,2027\n\n{HEADER}\n,,,,,\n{LINE}\n\n",
    "line break in a cell": f"{HEADER}\n{LINE}".replace("1 Dock Road", '"1\xa0Dock\nRoad"'),
    "repeated header": f"{HEADER}\n{LINE}\n{HEADER}",
    "other case": f"{HEADER.upper()}\n{LINE}",
    "other order": "\n".join(",".join(line.split(",")[::-1]) for line in (HEADER, LINE)),
    "German": f"Kunde,E-Mail des Kunden,Objekt,Adresse,Breitengrad,Längengrad\n{LINE}",
    "Spanish": f"Cliente,Correo del cliente,Centro,Direccion,Latitud,Longitud\n{LINE}",
    "workbook": create_workbook(
        Notes=[["Read me"]], Sites=[["Sites"], [], HEADER.split(","), CELLS]
    ),
}


def post_preview(admin, content, kind="sites"):
    return post_import(admin, "/imports/preview", kind, content)


@pytest.mark.parametrize("name", SAVED_FILES)
def test_saved_file_gives_the_result_of_a_clean_one(admin, name):
    confirm_import(admin, "sites", SAVED_FILES[name])

    [site] = admin.list_rows("/sites")
    assert [site[key] for key in ("name", "address", "lat", "lng")] == CELLS[2:]


def test_preview_lists_ignored_columns(admin):
    preview = preview_import(admin, "sites", f"{HEADER},Contract\n{LINE},C-1")

    assert preview["ignored_columns"] == ["Contract"]


def test_unreadable_encoding_names_the_line_the_value_and_the_fix(admin):
    response = post_preview(admin, f"{HEADER}\n{LINE}".encode("cp1252"))

    assert get_error(response) == (422, "unreadable_encoding")
    for expected in ("Line 2", "a@example.com,S\ufffd", "CSV UTF-8"):
        assert expected in response.json["message"]


def test_missing_columns_are_named(admin):
    response = post_preview(admin, "Client,Site,Address\nAcme,Depot,1 Dock Road")

    assert "Latitude, Longitude" in response.json["message"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("", "missing_columns"),
        (HEADER, "no_rows"),
        (f"{HEADER},Lat\n{LINE},1", "duplicate_column"),
        (f'{HEADER}\n"{LINE}\n{LINE}', "malformed_csv"),
        (SAVED_FILES["workbook"][:2000], "unsupported_file"),
    ],
    ids=["empty", "header only", "duplicate column", "unclosed quote", "truncated workbook"],
)
def test_unusable_file_is_refused(admin, content, code):
    assert get_error(post_preview(admin, content)) == (422, code)


def test_row_limit_itself_is_accepted(admin):
    assert post_preview(admin, "E-mail\n" + "x\n" * 10_000, "staff").status_code == 200


@pytest.mark.parametrize(
    ("row", "row_count", "limit"), [("x\n", 10_001, "10,000 rows"), ("x", 5 * MEGABYTE, "5 MB")]
)
def test_refusal_names_the_limit(admin, row, row_count, limit):
    response = post_preview(admin, "E-mail\n" + row * row_count, "staff")

    assert response.status_code == 413
    assert limit in response.json["message"]


def test_workbook_that_inflates_past_the_limit_is_refused(admin):
    output = BytesIO(SAVED_FILES["workbook"])
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(21 * MEGABYTE))

    response = post_preview(admin, output.getvalue())

    assert response.status_code == 413
    assert "20 MB" in response.json["message"]
