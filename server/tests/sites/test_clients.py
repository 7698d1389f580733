from datetime import timedelta

from tests.support.clock import START_TIME
from tests.support.companies import SITE_POSITION
from tests.support.http import get_error


def list_ids(user, path, **query):
    return [row["id"] for row in user.list_rows(path, **query)]


def test_archived_client_moves_to_archived_list(company, admin):
    admin.delete(f"/clients/{company.client['id']}")

    lists = list_ids(admin, "/clients"), list_ids(admin, "/clients", archived="true")

    assert lists == ([], [company.client["id"]])


def test_archiving_client_cancels_only_future_shifts(company, admin, clock):
    shifts = [company.create_shift(start_at=START_TIME + timedelta(days=day)) for day in (0, 2)]
    clock.advance(days=1)

    admin.delete(f"/clients/{company.client['id']}")

    statuses = [admin.get_row(f"/shifts/{shift['id']}")["status"] for shift in shifts]
    assert statuses == ["published", "cancelled"]


def test_archive_impact_counts_future_shifts(company, admin):
    company.create_shift(start_at=START_TIME + timedelta(days=1))

    impact = admin.get_row(f"/clients/{company.client['id']}/archive-impact")

    assert impact == {"future_shift_count": 1}


def test_archiving_client_ends_its_users_access(company, admin):
    client_user = company.client_user

    admin.delete(f"/clients/{company.client['id']}")

    assert client_user.get("/me").status_code == 401


def test_restoring_client_restores_its_sites(company, admin):
    admin.delete(f"/clients/{company.site['client_id']}")

    admin.update_row(f"/clients/{company.client['id']}", archived=False)

    assert list_ids(company.client_user, "/sites") == [company.site["id"]]


def test_archived_client_takes_no_new_site(company, admin):
    admin.delete(f"/clients/{company.client['id']}")

    response = admin.post(
        "/sites", client_id=company.client["id"], name="Clinic", address="", **SITE_POSITION
    )

    assert get_error(response) == (422, "client_archived")


def test_client_user_cannot_read_other_clients_site(company):
    other_site = company.create_site(client_id=company.create_client(name="Linden")["id"])

    assert company.client_user.get(f"/sites/{other_site['id']}").status_code == 404


def test_client_user_does_not_see_supervisors(company):
    assert "supervisor_ids" not in company.client_user.get_row(f"/sites/{company.site['id']}")


def test_guard_does_not_see_site_through_draft(company, guard):
    company.create_shift(status="draft")

    assert guard.list_rows("/sites") == []


def test_site_keeps_its_supervisors(company, admin, supervisor):
    site = company.create_site(supervisor_ids=[supervisor.id])

    assert admin.update_row(f"/sites/{site['id']}", name="Dock")["supervisor_ids"] == [
        supervisor.id
    ]


def test_guard_cannot_supervise_site(company, admin, guard):
    response = admin.patch(f"/sites/{company.site['id']}", supervisor_ids=[guard.id])

    assert get_error(response) == (422, "invalid_supervisor")
