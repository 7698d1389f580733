from datetime import timedelta

from tests.support.clock import START_TIME
from tests.support.databases import record_queries
from tests.support.field import check_in


def add_entry(company):
    guard = company.create_guard()
    return check_in(guard, company.create_shift(guard_id=guard.id))


def test_guard_lists_only_own_entries(company, guard):
    add_entry(company)
    entry_id = check_in(guard, company.shift)

    assert [entry["id"] for entry in guard.list_rows("/time-entries")] == [entry_id]


def test_list_filters_by_range(company, admin, clock):
    add_entry(company)
    clock.advance(days=1)
    entry_id = add_entry(company)

    entries = admin.list_rows("/time-entries", range_start=START_TIME + timedelta(hours=1))

    assert [entry["id"] for entry in entries] == [entry_id]


def test_list_runs_no_query_per_row(app, company, admin):
    add_entry(company)
    with record_queries(app) as first_statements:
        admin.list_rows("/time-entries")
    add_entry(company)

    with record_queries(app) as statements:
        admin.list_rows("/time-entries")

    assert len(statements) == len(first_statements)
