from functools import partial

import pytest

from tests.support.databases import record_queries
from tests.support.field import get_result_code, scan_checkpoint, start_tour
from tests.support.http import run_concurrently


def test_direct_start_uses_route_of_shift(company, guard):
    tour = guard.create_row("/tour-runs", shift_id=company.shift["id"])

    assert (tour["route_id"], tour["status"], tour["next_index"]) == (
        company.route["id"],
        "active",
        0,
    )


def test_start_ends_active_tour(company, guard, get_tour):
    start_tour(guard, company.shift)

    assert get_tour()["status"] == "incomplete"


def test_backlog_of_earlier_phone_leaves_active_tour_running(company, guard, clock):
    earlier_start = guard.build_item("tour_start", shift_id=company.shift["id"])
    clock.advance(hours=1)
    tour_id = start_tour(guard, company.shift)

    guard.sync_items(earlier_start)

    assert [tour["id"] for tour in guard.list_rows("/tour-runs", status="active")] == [tour_id]


def test_concurrent_starts_leave_one_active_tour(company, guard):
    run_concurrently([partial(start_tour, guard, company.shift)] * 4)

    assert len(guard.list_rows("/tour-runs", status="active")) == 1


def test_route_of_other_site_is_not_found(company, guard):
    checkpoint = company.create_checkpoint(site_id=company.create_site()["id"])
    route = company.create_route([checkpoint])

    code = get_result_code(guard, "tour_start", shift_id=company.shift["id"], route_id=route["id"])

    assert code == "not_found"


def test_start_needs_route(company, guard):
    shift = company.create_shift(route_id=None)

    assert get_result_code(guard, "tour_start", shift_id=shift["id"]) == "no_route"


def test_route_edit_leaves_running_tour_unchanged(company, admin, get_tour):
    admin.update_row(
        f"/routes/{company.route['id']}", checkpoint_ids=[company.checkpoints[2]["id"]]
    )

    assert len(get_tour()["steps"]) == 3


def test_tour_cannot_be_declared_completed(guard, tour_id):
    assert guard.update_row(f"/tour-runs/{tour_id}", status="completed")["status"] == "incomplete"


@pytest.mark.parametrize("path", ["/tour-runs", "/scans"])
def test_guard_lists_only_own_rows(company, guard, tour_id, path):
    scan_checkpoint(guard, tour_id, company.checkpoints[0])

    assert company.create_guard().list_rows(path) == []


@pytest.mark.parametrize("path", ["/tour-runs", "/scans"])
def test_list_runs_no_query_per_row(app, company, admin, guard, tour_id, path):
    scan_checkpoint(guard, tour_id, company.checkpoints[0])
    with record_queries(app) as first_statements:
        admin.list_rows(path)
    scan_checkpoint(guard, start_tour(guard, company.shift), company.checkpoints[0])

    with record_queries(app) as statements:
        admin.list_rows(path)

    assert len(statements) == len(first_statements)
