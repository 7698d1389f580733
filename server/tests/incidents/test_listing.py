from datetime import timedelta

import pytest

from tests.support.clock import START_TIME, parse_local_time
from tests.support.databases import record_queries
from tests.support.incidents import add_photo, create_incident


def list_numbers(user, **query):
    return [incident["number"] for incident in user.list_rows("/incidents", **query)]


@pytest.fixture
def other_site(company):
    """A site of another client. Incident 1 is at `company.site`, and incident 2 here."""
    site = company.create_site(client_id=company.create_client(name="Linden")["id"])
    shift = company.create_shift(site_id=site["id"], start_at=START_TIME + timedelta(days=1))
    create_incident(company)
    create_incident(company, shift=shift)
    return site


@pytest.mark.usefixtures("other_site")
def test_admin_sees_all_clients_latest_first(admin):
    assert list_numbers(admin) == [2, 1]


def test_list_filters_by_client(admin, other_site):
    assert list_numbers(admin, client_id=other_site["client_id"]) == [2]


def test_list_filters_by_site(admin, other_site):
    assert list_numbers(admin, site_id=other_site["id"]) == [2]


def test_client_user_cannot_filter_for_other_client(company, other_site):
    assert list_numbers(company.client_user, client_id=other_site["client_id"]) == []


def test_list_filters_by_status(company, admin):
    admin.update_row(f"/incidents/{create_incident(company)['id']}", status="in_review")
    create_incident(company)

    assert list_numbers(admin, status="in_review") == [1]


def test_list_filters_by_local_date(company, admin):
    for text in ("2027-01-09 23:59", "2027-01-10 00:00", "2027-01-10 23:59", "2027-01-11 00:00"):
        create_incident(company, occurred_at=parse_local_time(text))

    assert list_numbers(admin, from_date="2027-01-10", to_date="2027-01-10") == [3, 2]


def test_cursor_continues_between_simultaneous_incidents(company, admin):
    for _ in range(3):
        create_incident(company)

    cursor = admin.get_row("/incidents", limit=2)["next_cursor"]

    assert list_numbers(admin, cursor=cursor) == [1]


def test_guard_sees_only_own_incidents(company):
    create_incident(company)

    assert list_numbers(company.create_guard()) == []


def test_guard_does_not_see_admin_note(company, admin, guard):
    path = f"/incidents/{create_incident(company)['id']}"

    admin.update_row(path, admin_note="Insurer informed")

    assert "admin_note" not in guard.get_row(path)


def test_query_count_does_not_grow_with_incidents(app, company, admin):
    query_counts = []
    for _ in range(2):
        for _ in range(3):
            add_photo(company, create_incident(company))
        with record_queries(app) as queries:
            admin.list_rows("/incidents")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
