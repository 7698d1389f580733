from functools import partial

import pytest

from tests.support.http import get_error, list_events, list_push_types, run_concurrently
from tests.support.incidents import build_incident, create_incident


def list_numbers(admin):
    return sorted(incident["number"] for incident in admin.list_rows("/incidents"))


def test_synced_incident_keeps_item_id_and_device_time(company, guard, admin, clock):
    payload = build_incident(company)
    clock.advance(hours=1)

    incident_id = guard.apply_item("incident", **payload)

    assert admin.get_row(f"/incidents/{incident_id}")["occurred_at"] == "2027-01-11T07:00:00Z"


def test_repeated_sync_stores_and_notifies_once(company, guard, admin, pushes):
    item = guard.build_item("incident", **build_incident(company))

    for _ in range(3):
        guard.sync_items(item)

    assert list_numbers(admin) == [1]
    assert list_push_types(pushes, admin) == ["incident_reported"]


def test_incident_notifies_supervisor_but_not_client(company, supervisor, pushes):
    client_user = company.client_user

    create_incident(company)

    assert list_push_types(pushes, supervisor) == ["incident_reported"]
    assert list_push_types(pushes, client_user) == []


def test_incident_needs_no_shift_and_no_position(company):
    incident = create_incident(company, shift_id=None, lat=None, lng=None)

    assert (incident["status"], incident["shift_id"], incident["lat"]) == ("open", None, None)


def test_incident_is_stored_after_its_shift_was_reassigned(company, guard, admin):
    payload = build_incident(company)
    admin.update_row(f"/shifts/{company.shift['id']}", guard_id=company.create_guard().id)

    guard.apply_item("incident", **payload)

    assert list_numbers(admin) == [1]


def test_incident_is_stored_after_its_shift_moved_to_another_site(company, guard, admin):
    payload = build_incident(company)
    new_site = company.create_site(name="Head office")
    admin.update_row(f"/shifts/{company.shift['id']}", site_id=new_site["id"], route_id=None)

    incident_id = guard.apply_item("incident", **payload)

    assert admin.get_row(f"/incidents/{incident_id}")["site_id"] == company.site["id"]


def test_incident_rejects_site_without_own_shift(company, guard):
    payload = build_incident(company, site_id=company.create_site()["id"])

    assert get_error(guard.post("/incidents", **payload)) == (404, "not_found")


def test_incident_rejects_shift_of_other_guard(company, guard):
    other_shift = company.create_shift(guard_id=company.create_guard().id)

    response = guard.post("/incidents", **build_incident(company, shift_id=other_shift["id"]))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [{"severity": 0}, {"severity": 4}, {"category": "flood"}, {"description": "x" * 10_001}],
)
def test_incident_rejects_invalid_field(company, guard, fields):
    response = guard.post("/incidents", **build_incident(company, **fields))

    assert response.json["field_errors"].keys() == fields.keys()


def test_each_company_numbers_from_one(company, other_company):
    create_incident(company)

    assert create_incident(other_company)["number"] == 1


def test_rolled_back_incident_leaves_no_gap(company, guard, admin):
    colliding_item = guard.build_item("incident", **build_incident(company))
    colliding_item["id"] = create_incident(company)["id"]

    guard.sync_items(colliding_item, guard.build_item("incident", **build_incident(company)))

    assert list_numbers(admin) == [1, 2]


def test_concurrent_incidents_get_consecutive_numbers(company, guard, admin):
    sync_incident = partial(guard.apply_item, "incident", **build_incident(company))

    run_concurrently([sync_incident] * 6)

    assert list_numbers(admin) == [1, 2, 3, 4, 5, 6]


def test_event_skips_other_guards_and_clients(company):
    other_client_user = company.create_client_user(company.create_client(name="Linden"))
    users = [company.guard, company.client_user, company.create_guard(), other_client_user]
    sockets = [user.connect_socket() for user in users]

    create_incident(company)

    assert [len(list_events(socket, "incident:changed")) for socket in sockets] == [1, 1, 0, 0]


def test_direct_incident_occurs_now_by_default(company, guard):
    body = build_incident(company)
    del body["occurred_at"]

    assert guard.create_row("/incidents", **body)["occurred_at"] == "2027-01-11T07:00:00Z"
