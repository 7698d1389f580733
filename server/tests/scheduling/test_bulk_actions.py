from itertools import pairwise

import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries
from tests.support.http import get_body, get_error, list_push_types
from tests.support.scheduling import add_leave, add_shift, build_times, start_shift

EVERY_DAY = list(range(7))


def copy_week(company, week_start="2027-01-11", target_week_start="2027-01-18"):
    body = {"week_start": week_start, "target_week_start": target_week_start}
    return get_body(company.admin.post("/schedule/copy", **body))


def post_series(company, start, end, **fields):
    """By default, a published series of `company.guard` on every day until 14 January."""
    defaults = {
        "site_id": company.site["id"],
        "guard_id": company.guard.id,
        "status": "published",
        "weekdays": EVERY_DAY,
        "until_date": "2027-01-14",
    }
    return company.admin.post("/shifts/series", **defaults | build_times(start, end) | fields)


def list_values(company, field_name):
    return [shift[field_name] for shift in company.admin.list_rows("/shifts")]


@pytest.fixture
def series(company):
    """Four shifts from 08:00 to 16:00, Monday to Thursday."""
    get_body(post_series(company, "2027-01-11 08:00", "16:00"), 201)
    return company.admin.list_rows("/shifts")


def test_publish_week_publishes_drafts_that_start_in_week(company, admin):
    for day in (10, 11, 17, 18):
        add_shift(company, f"2027-01-{day} 22:00", "06:00", status="draft")

    admin.post("/schedule/publish", week_start="2027-01-11")

    assert list_values(company, "status") == ["draft", "published", "published", "draft"]


def test_publish_week_respects_site_filter(company, admin):
    other_site_id = company.create_site()["id"]
    add_shift(company, "2027-01-12 08:00", "16:00", status="draft")
    add_shift(company, "2027-01-13 08:00", "16:00", status="draft", site_id=other_site_id)

    admin.post("/schedule/publish", week_start="2027-01-11", site_id=other_site_id)

    assert list_values(company, "status") == ["draft", "published"]


def test_copy_week_creates_draft_with_same_guard_route_and_notes(company, admin):
    source = company.create_shift(notes="Use Gate B")

    copy_week(company)

    copy = admin.list_rows("/shifts", status="draft")[0]
    assert all(copy[name] == source[name] for name in ("site_id", "guard_id", "route_id", "notes"))


@pytest.mark.parametrize(
    ("start", "week_start", "target_week_start", "expected_start"),
    [
        ("2027-03-22 08:00", "2027-03-22", "2027-03-29", "2027-03-29T06:00:00Z"),
        ("2027-03-21 02:30", "2027-03-15", "2027-03-22", "2027-03-28T01:30:00Z"),
        ("2027-10-24 02:30", "2027-10-18", "2027-10-25", "2027-10-31T00:30:00Z"),
    ],
    ids=["offset changes", "skipped time", "repeated time"],
)
def test_copy_week_keeps_wall_clock_time(
    company, start, week_start, target_week_start, expected_start
):
    add_shift(company, start, "12:00")

    copy_week(company, week_start, target_week_start)

    assert list_values(company, "start_at")[-1] == expected_start


def test_copy_week_leaves_overlapping_copy_unassigned(company, admin):
    add_shift(company, "2027-01-12 12:00", "20:00")
    add_shift(company, "2027-01-19 08:00", "16:00")

    [problem] = copy_week(company)["problems"]

    assert (problem["outcome"], problem["code"]) == ("unassigned", "shift_overlap")
    assert admin.get_row(f"/shifts/{problem['shift_id']}")["guard_id"] is None


def test_copy_week_skips_copy_that_clock_change_makes_too_long(company):
    add_shift(company, "2027-10-23 16:00", "08:00")

    result = copy_week(company, "2027-10-18", "2027-10-25")

    [problem] = result["problems"]
    assert result["shift_count"] == 0
    assert (problem["outcome"], problem["code"]) == ("skipped", "shift_too_long")


def test_copy_week_drops_archived_route(company, admin):
    company.create_shift()
    admin.delete(f"/routes/{company.route['id']}")

    copy_week(company)

    assert admin.list_rows("/shifts", status="draft")[0]["route_id"] is None


def test_second_copy_of_week_creates_nothing(company):
    add_shift(company, "2027-01-12 08:00", "16:00")
    add_shift(company, "2027-01-12 08:00", "16:00", guard_id=None)
    add_leave(company, "2027-01-19", "2027-01-19")
    copy_week(company)

    assert copy_week(company) == {"shift_count": 0, "problems": []}


def test_series_repeats_on_chosen_weekdays(company):
    post_series(company, "2027-01-11 08:00", "16:00", weekdays=[0, 2], until_date="2027-01-20")

    assert [start[8:10] for start in list_values(company, "start_at")] == ["11", "13", "18", "20"]


def test_series_has_no_gap_or_overlap_across_clock_change(company, admin):
    for start, end in (("2027-10-29 22:00", "06:00"), ("2027-10-30 06:00", "14:00")):
        post_series(company, start, end, until_date="2027-11-01")

    shifts = admin.list_rows("/shifts", range_end=parse_local_time("2027-11-01 14:00"))

    handovers = list(pairwise(shifts))[::2]
    assert [night["end_at"] == day["start_at"] for night, day in handovers] == [True] * 3


def test_series_lists_day_of_leave(company, guard):
    add_leave(company, "2027-01-13", "2027-01-13")

    result = get_body(post_series(company, "2027-01-11 08:00", "16:00"), 201)

    assert [problem["code"] for problem in result["problems"]] == ["guard_on_leave"]
    assert list_values(company, "guard_id") == [guard.id, guard.id, None, guard.id]


def test_series_rejects_conflict_of_first_shift(company):
    add_shift(company, "2027-01-11 12:00", "20:00")

    assert get_error(post_series(company, "2027-01-11 08:00", "16:00")) == (422, "shift_overlap")


@pytest.mark.parametrize("until_date", ["2027-01-11", "2028-01-13"])
def test_series_limits_until_date(company, until_date):
    response = post_series(company, "2027-01-11 08:00", "16:00", until_date=until_date)

    assert get_error(response) == (422, "invalid_until_date")


def test_series_sends_one_notification(series, guard, pushes):
    assert list_push_types(pushes, guard) == ["schedule_changed"]


def test_series_runs_no_query_per_shift(app, company):
    def count_queries(start, until_date):
        with record_queries(app) as statements:
            post_series(company, start, "12:00", until_date=until_date)
        return len(statements)

    company.create_shift()

    assert count_queries("2027-02-01 08:00", "2027-02-02") == count_queries(
        "2027-03-01 08:00", "2027-05-01"
    )


def test_repeating_stored_shift_joins_it_to_series(company, admin):
    path = f"/shifts/{company.shift['id']}/series"

    admin.post(path, weekdays=[1], until_date="2027-01-12")

    first_series_id, second_series_id = list_values(company, "series_id")
    assert first_series_id == second_series_id is not None


def test_series_change_applies_to_this_and_following(company, admin, series):
    admin.update_row(
        f"/shifts/{series[2]['id']}/series", end_at=parse_local_time("2027-01-13 18:00")
    )

    assert [end[8:13] for end in list_values(company, "end_at")] == [
        *("11T15", "12T15", "13T17", "14T17")
    ]


def test_series_can_move_onto_its_own_shifts(admin, series):
    next_day = build_times("2027-01-12 08:00", "16:00")

    result = admin.update_row(f"/shifts/{series[0]['id']}/series", **next_day)

    assert result == {"shift_count": 4, "problems": []}


def test_series_change_keeps_other_fields_of_following_shifts(company, admin, guard, series):
    other_guard = company.create_guard()
    admin.update_row(f"/shifts/{series[3]['id']}", guard_id=other_guard.id)

    admin.update_row(f"/shifts/{series[0]['id']}/series", guard_id=guard.id, notes="Gate B")

    assert list_values(company, "guard_id")[3] == other_guard.id


def test_series_cancellation_leaves_earlier_and_started_shifts(company, admin, series):
    start_shift(company, series[2])

    admin.update_row(f"/shifts/{series[1]['id']}/series", status="cancelled")

    assert list_values(company, "status") == ["published", "cancelled", "in_progress", "cancelled"]
