from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.databases import record_queries
from tests.support.field import check_in, check_out
from tests.support.incidents import create_incident
from tests.support.reports import walk_tour, work_shift_at_new_site
from tests.support.scheduling import add_shift


def get_coverage(company):
    [coverage] = company.client_user.list_rows("/coverage")
    return coverage


def test_site_with_its_guard_is_covered(company, guard):
    check_in(guard, company.shift)

    coverage = get_coverage(company)

    assert coverage["state"] == "covered"
    assert coverage["guards"] == [
        {"full_name": "Jonas Weber", "on_duty_since": "2027-01-11T07:00:00Z"}
    ]


def test_site_with_one_of_two_guards_is_short(company, guard):
    company.create_shift(guard_id=None)
    check_in(guard, company.shift)

    coverage = get_coverage(company)

    assert (coverage["state"], coverage["planned_guard_count"]) == ("short", 2)


def test_site_is_uncovered_until_check_in(company):
    company.create_shift()

    assert get_coverage(company)["state"] == "uncovered"


def test_site_is_uncovered_after_early_check_out(company, guard, clock):
    entry_id = check_in(guard, company.shift)
    clock.advance(hours=1)
    check_out(guard, entry_id)

    assert get_coverage(company)["state"] == "uncovered"


def test_drafts_are_neither_planned_nor_next(company):
    add_shift(company, "2027-01-11 07:00", "09:00", status="draft")
    add_shift(company, "2027-01-12 07:00", "09:00", status="draft")

    coverage = get_coverage(company)

    assert (coverage["state"], coverage["next_shift_start_at"]) == ("no_shift", None)


def test_next_shift_is_the_earliest_upcoming(company):
    add_shift(company, "2027-01-13 22:00", "06:00")
    add_shift(company, "2027-01-11 22:00", "06:00")

    assert get_coverage(company)["next_shift_start_at"] == "2027-01-11T21:00:00Z"


@pytest.mark.parametrize(("minutes_after_end", "guard_count"), [(119, 1), (120, 0)])
def test_overdue_entry_is_not_on_duty(company, guard, clock, minutes_after_end, guard_count):
    check_in(guard, company.shift)
    clock.advance(hours=8, minutes=minutes_after_end)

    assert len(get_coverage(company)["guards"]) == guard_count


def test_active_tour_shows_its_progress(company):
    walk_tour(company, checkpoints=[company.checkpoints[1]])

    [tour] = get_coverage(company)["current_tours"]

    assert (tour["status"], tour["next_index"], tour["skipped_indexes"]) == ("active", 2, [0])


def test_scan_rate_ignores_checkpoints_still_ahead(company):
    walk_tour(company, checkpoints=company.checkpoints[:1])

    assert get_coverage(company)["scan_percent"] == 100


def test_tour_from_before_midnight_is_current_but_not_counted(company, clock):
    clock.advance(hours=15, minutes=55)
    walk_tour(company, checkpoints=[])
    clock.advance(minutes=10)

    coverage = get_coverage(company)

    assert (len(coverage["current_tours"]), coverage["tour_count"]) == (1, 0)


def test_only_incidents_of_today_are_counted(company):
    create_incident(company)
    create_incident(company, occurred_at=START_TIME - timedelta(hours=8, minutes=1))

    assert get_coverage(company)["incident_count"] == 1


def test_archived_site_is_left_out(company, admin):
    admin.delete(f"/sites/{company.site['id']}")

    assert company.client_user.list_rows("/coverage") == []


def test_query_count_is_independent_of_site_count(app, company, admin):
    def count_queries():
        with record_queries(app) as statements:
            admin.list_rows("/coverage")
        return len(statements)

    work_shift_at_new_site(company)
    expected_count = count_queries()
    work_shift_at_new_site(company)

    assert count_queries() == expected_count
