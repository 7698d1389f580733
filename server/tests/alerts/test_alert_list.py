import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries


def list_alert_ids(user, **query):
    return [alert["id"] for alert in user.list_rows("/alerts", **query)]


@pytest.mark.parametrize("filter_name", ["site_id", "client_id"])
def test_list_filters_by_site_or_client(company, admin, guard, filter_name):
    other_site = company.create_site(client_id=company.create_client(name="Linden")["id"])
    other_guard = company.create_guard()
    other_shift = company.create_shift(site_id=other_site["id"], guard_id=other_guard.id)
    other_guard.apply_item("alarm", shift_id=other_shift["id"])
    expected_id = guard.apply_item("alarm", shift_id=company.shift["id"])
    values = {"site_id": company.site["id"], "client_id": company.client["id"]}

    assert list_alert_ids(admin, **{filter_name: values[filter_name]}) == [expected_id]


def test_list_filters_by_status(admin, guard):
    open_id, closed_id = guard.apply_item("alarm"), guard.apply_item("alarm")
    admin.update_row(f"/alerts/{closed_id}", status="closed")

    assert list_alert_ids(admin, status="open") == [open_id]


def test_list_filters_by_local_date(admin, guard, clock):
    alarm_ids = []
    for local_time in ("2027-01-11 23:59", "2027-01-12 00:00", "2027-01-13 00:00"):
        clock.set_time(parse_local_time(local_time))
        alarm_ids.append(guard.apply_item("alarm"))

    assert list_alert_ids(admin, from_date="2027-01-12", to_date="2027-01-12") == [alarm_ids[1]]


def test_query_count_does_not_grow_with_the_list(app, company, admin):
    def count_queries():
        with record_queries(app) as queries:
            admin.list_rows("/alerts")
        return len(queries)

    company.guard.apply_item("alarm")
    expected_count = count_queries()
    for _ in range(3):
        company.create_guard().apply_item("alarm")

    assert count_queries() == expected_count
