import pytest
from sqlalchemy import update

from tests.support.imports import confirm_import, export_file, post_import
from tests.support.scheduling import add_shift
from watchpost.accounts.models import User
from watchpost.core.database import get_session

KINDS = ("staff", "sites", "checkpoints", "shifts")


def arrange_records(company):
    guard = company.create_guard("Müller; Jörg", phone="+49 40 123456", employee_number="007")
    company.create_guard("=1+1")
    site = company.create_site(name="=1+1", address='"Dock", 1', lat=40.4167754, lng=-0.00001)
    company.create_checkpoint(site_id=site["id"], nfc_uid="04512345E1", instruction="-2nd floor")
    for guard_id in (guard.id, None, None):
        fields = {"site_id": site["id"], "guard_id": guard_id, "notes": "Keys\nat the gate"}
        add_shift(company, "2027-01-12 22:00", "06:00", **fields)


def list_records(admin):
    def list_values(path, *field_names, **query):
        rows = admin.list_rows(path, **query)
        return sorted(([row[name] for name in field_names] for row in rows), key=str)

    return [
        list_values("/users", "full_name", "email", "phone", "employee_number", role="guard"),
        list_values("/clients", "name", "contact_email"),
        list_values("/sites", "name", "address", "lat", "lng"),
        list_values("/checkpoints", "name", "lat", "lng", "instruction", "nfc_uid"),
        list_values("/shifts", "start_at", "end_at", "notes"),
    ]


def release_email_addresses(company):
    """E-mail addresses are unique across companies."""
    with company.open_transaction():
        get_session().execute(update(User).values(email=None))


@pytest.mark.parametrize("language", ["en", "de", "es"])
@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_export_imports_to_the_same_records(company, other_company, file_format, language):
    arrange_records(company)
    expected = list_records(company.admin)
    files = {kind: export_file(company.admin, kind, file_format, language) for kind in KINDS}
    release_email_addresses(company)

    for kind, content in files.items():
        confirm_import(other_company.admin, kind, content)

    assert list_records(other_company.admin) == expected


@pytest.mark.parametrize("kind", KINDS)
def test_own_export_creates_nothing(company, supervisor, kind):
    arrange_records(company)

    result = confirm_import(supervisor, kind, export_file(supervisor, kind, language="de"))

    assert result["created_count"] == 0


def test_german_export_has_german_headers(admin):
    content = export_file(admin, "staff", language="de").decode("utf-8-sig")

    assert content.startswith('"Name";"E-Mail";"Rolle";"Telefon";"Personalnummer"')


@pytest.mark.parametrize("kind", KINDS)
def test_template_has_the_columns_and_no_rows(admin, kind):
    template = export_file(admin, kind, "xlsx", "es", "/imports/template")

    assert post_import(admin, "/imports/preview", kind, template).json["code"] == "no_rows"
