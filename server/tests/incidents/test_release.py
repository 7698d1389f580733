from uuid import UUID

import pytest

from tests.support.clock import START_TIME
from tests.support.incidents import add_photo, create_incident, release_incident
from watchpost.core.rows import get_row
from watchpost.incidents.models import Incident


@pytest.fixture
def incident(company):
    return create_incident(company)


def get_client_view(company, incident):
    return company.client_user.get_row(f"/incidents/{incident['id']}")


def get_changed_at(company, incident):
    with company.open_transaction():
        return get_row(Incident, UUID(incident["id"])).changed_at


def test_client_sees_no_details_before_release(company, incident):
    add_photo(company, incident)

    view = get_client_view(company, incident)

    assert (view["description"], view["photos"], view["thumbnails"]) == (None, [], [])


def test_client_sees_details_after_release(company, incident):
    photo = add_photo(company, incident)

    release_incident(company, incident)

    view = get_client_view(company, incident)
    assert (view["description"], view["photos"]) == (incident["description"], [photo["path"]])


def test_client_never_sees_internal_fields(company, incident):
    release_incident(company, incident)

    [view] = company.client_user.list_rows("/incidents")

    assert not view.keys() & {"admin_note", "lat", "lng", "guard_id", "guard_name", "status"}


@pytest.mark.parametrize("path_name", ["path", "thumbnail_path"])
def test_client_cannot_download_photo_before_release(company, incident, path_name):
    photo = add_photo(company, incident)

    assert company.client_user.get(photo[path_name]).status_code == 404


def test_other_client_cannot_download_released_photo(company, incident):
    photo = add_photo(company, release_incident(company, incident))
    other_user = company.create_client_user(company.create_client(name="Linden"))

    assert other_user.get(photo["path"]).status_code == 404


def test_released_incident_gives_no_access_to_photo_of_another(company, incident):
    photo = add_photo(company, create_incident(company))
    release_incident(company, incident)

    response = company.client_user.get(f"/incidents/{incident['id']}/photos/{photo['id']}")

    assert response.status_code == 404


def test_release_can_be_withdrawn(company, admin, incident):
    release_incident(company, incident)

    admin.update_row(f"/incidents/{incident['id']}", released=False)

    assert get_client_view(company, incident)["description"] is None


@pytest.mark.parametrize(("category", "expected"), [("theft", True), ("medical", False)])
def test_client_switch_releases_all_but_medical(company, admin, category, expected):
    admin.update_row(f"/clients/{company.client['id']}", auto_release_incidents=True)

    incident = create_incident(company, category=category)

    assert get_client_view(company, incident)["released"] is expected


def test_release_advances_changed_at(company, incident, clock):
    clock.advance(hours=1)

    release_incident(company, incident)

    assert get_changed_at(company, incident) == clock.get_time()


def test_late_photo_of_released_incident_advances_changed_at(company, incident, clock):
    release_incident(company, incident)
    clock.advance(hours=1)

    add_photo(company, incident)

    assert get_changed_at(company, incident) == clock.get_time()


def test_internal_change_keeps_changed_at(company, admin, incident, clock):
    clock.advance(hours=1)

    admin.update_row(f"/incidents/{incident['id']}", status="closed", admin_note="Repaired")

    assert get_changed_at(company, incident) == START_TIME
