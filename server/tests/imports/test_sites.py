import pytest

from tests.support.imports import confirm_import, list_problems, post_import, preview_import

SITE_HEADER = "Client,Client e-mail,Site,Address,Latitude,Longitude\n"
SITE_FILE = SITE_HEADER + "Acme,,Depot,1 Dock Road,53.5,9.9\nACME,a@example.com,Yard,,53.6,9.8\n"
CHECKPOINT_HEADER = "Site,Checkpoint,NFC tag\n"


def test_rows_of_one_client_create_it_once(admin):
    assert confirm_import(admin, "sites", SITE_FILE)["created_count"] == 2
    assert [client["contact_email"] for client in admin.list_rows("/clients")] == ["a@example.com"]


def test_repeated_site_import_creates_nothing(admin):
    confirm_import(admin, "sites", SITE_FILE)

    assert confirm_import(admin, "sites", SITE_FILE)["created_count"] == 0


def test_site_joins_an_existing_client(admin, company):
    client = company.client

    confirm_import(admin, "sites", SITE_HEADER + "harbour logistics,,Depot,,53.5,9.9")

    assert [site["client_id"] for site in admin.list_rows("/sites")] == [client["id"]]


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("Other,,Gate,,53.5,9.9", "Client e-mail", "missing_client_email"),
        ("Acme,b@example.com,Gate,,53.5,9.9", "Client e-mail", "conflicting_client_email"),
        ("Acme,,depot,,53.5,9.9", "Site", "duplicate_row"),
        ("Acme,,Gate,,91,9.9", "Latitude", "invalid_input"),
        ("Acme,,Gate,,53.535.200,9.9", "Latitude", "invalid_number"),
        ("Acme,,#REF!,,53.5,9.9", "Site", "formula_error"),
        (",,Gate,,53.5,9.9", "Client", "invalid_input"),
        ("Acme,,Gate,,53,5,9,9", None, "too_many_values"),
    ],
)
def test_preview_names_the_problem_of_a_site(admin, line, column, code):
    assert list_problems(preview_import(admin, "sites", SITE_FILE + line)) == [(4, column, code)]


def test_archived_client_stops_the_whole_import(admin, company):
    admin.update_row(f"/clients/{company.client['id']}", archived=True)
    content = SITE_FILE + "Harbour Logistics,,Gate,,53.5,9.9"

    preview = preview_import(admin, "sites", content)

    assert list_problems(preview) == [(4, "Client", "client_archived")]
    assert post_import(admin, "/imports", "sites", content).status_code == 422
    assert admin.list_rows("/clients") == []


def test_checkpoint_takes_the_position_of_its_site_by_default(admin, company):
    site = company.site

    confirm_import(admin, "checkpoints", CHECKPOINT_HEADER + "Harbour Park,Gate,")

    [checkpoint] = admin.list_rows("/checkpoints")
    assert (checkpoint["lat"], checkpoint["lng"]) == (site["lat"], site["lng"])


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("Harbour Park,Door,04a1b2c3", "NFC tag", "nfc_uid_taken"),
        ("Harbour Park,Door,08A1B2C3", "NFC tag", "random_nfc_uid"),
        ("Harbour Park,GATE,", "Checkpoint", "duplicate_row"),
        ("Foreign Park,Door,", "Site", "unknown_site"),
    ],
)
def test_preview_names_the_problem_of_a_checkpoint(company, other_company, line, column, code):
    company.create_site()
    other_company.create_site(name="Foreign Park")
    content = CHECKPOINT_HEADER + "Harbour Park,Gate,04:A1:B2:C3\n" + line

    preview = preview_import(company.admin, "checkpoints", content)

    assert list_problems(preview) == [(3, column, code)]


def test_client_column_tells_apart_sites_of_one_name(admin, company):
    company.create_site()
    company.create_site(client_id=company.create_client(name="Acme")["id"])
    content = "Client,Site,Checkpoint\n,Harbour Park,Gate\nAcme,Harbour Park,Door"

    preview = preview_import(admin, "checkpoints", content)

    assert list_problems(preview) == [(2, "Site", "unknown_site")]
