from io import BytesIO
from pathlib import Path

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.frontend import parse_mapping_cfg
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

SERVER_DIRECTORY = Path(__file__).parents[2]

each_language = pytest.mark.parametrize("language", ["de", "es"])


def get_catalog_path(language, suffix):
    return SERVER_DIRECTORY / f"watchpost/translations/{language}/LC_MESSAGES/messages.{suffix}"


def read_catalog(language):
    with get_catalog_path(language, "po").open("rb") as file:
        return read_po(file)


@pytest.fixture(scope="module")
def source_messages():
    with (SERVER_DIRECTORY / "babel.cfg").open() as file:
        method_map, _options = parse_mapping_cfg(file)
    entries = extract_from_dir(SERVER_DIRECTORY / "watchpost", method_map)
    return {message for _path, _line, message, _comments, _context in entries}


@each_language
def test_catalog_translates_exactly_source_messages(source_messages, language):
    translated = {
        message.id
        for message in read_catalog(language)
        if message.id and message.string and all(message.string) and not message.fuzzy
    }

    assert translated == source_messages


@each_language
def test_translations_keep_placeholders(language):
    assert list(read_catalog(language).check()) == []


@each_language
def test_compiled_catalog_is_current(language):
    compiled = BytesIO()

    write_mo(compiled, read_catalog(language))

    assert compiled.getvalue() == get_catalog_path(language, "mo").read_bytes()


def test_error_follows_accept_language(guard):
    response = guard.request("GET", "/users", headers={"Accept-Language": "de-AT"})

    assert response.json["message"] == "Deine Rolle erlaubt das nicht."


def test_chosen_language_overrides_accept_language(guard):
    guard.update_row("/me", language="es")

    response = guard.request("GET", "/users", headers={"Accept-Language": "de"})

    assert response.json["message"] == "Tu rol no permite hacer esto."


def test_notification_is_in_recipients_language(company, guard):
    guard.update_row("/me", language="de")

    company.create_shift()

    assert "Schicht" in guard.list_rows("/notifications")[0]["title"]


def test_invitation_is_in_companys_language(admin, mails):
    admin.update_row("/company", language="es")

    admin.create_row("/users", email="mia@example.com", full_name="Mia", role="guard")

    assert mails[0].subject == "Nordlicht te invita a Watchpost"
