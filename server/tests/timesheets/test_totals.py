import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries
from tests.support.http import get_error
from tests.support.leave import decide_leave, request_leave
from tests.support.scheduling import add_shift
from tests.support.timesheets import (
    LAST_WEEK,
    check_out_late,
    get_timesheet,
    open_entry,
    record_check_in,
    record_check_out,
    work_shift,
)

HOUR = 60


@pytest.fixture
def end_of_year(clock):
    clock.set_time(parse_local_time("2027-12-31 12:00"))


def work_ten_hour_days(company, days):
    for day in days:
        work_shift(company, f"2027-02-{day:02} 08:00", "18:00")


@pytest.mark.usefixtures("end_of_year")
@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_minutes"),
    [("2027-03-27", "2027-03-28", 420), ("2027-10-30", "2027-10-31", 540)],
)
def test_night_of_clock_change_counts_elapsed_time(company, first_day, last_day, expected_minutes):
    work_shift(company, f"{first_day} 22:00", "06:00")

    assert get_timesheet(company, first_day, last_day)["worked_minutes"] == expected_minutes


@pytest.mark.usefixtures("end_of_year")
def test_overnight_work_is_one_entry_on_its_own_shift(company, guard):
    first_shift = add_shift(company, "2027-07-13 18:00", "07:00")
    add_shift(company, "2027-07-14 14:00", "20:00")
    entry_id = record_check_in(guard, first_shift, parse_local_time("2027-07-13 18:30"))
    record_check_out(guard, entry_id, "2027-07-14 07:10")

    [entry] = get_timesheet(company, "2027-07-12", "2027-07-18")["entries"]

    assert (entry["shift_id"], entry["worked_minutes"]) == (first_shift["id"], 760)


def test_work_is_split_at_week_boundary(company, admin):
    admin.update_row("/company", first_weekday=6)
    work_shift(company, "2027-01-02 22:00", "06:00")

    first_week = get_timesheet(company, "2026-12-27", "2027-01-02")
    second_week = get_timesheet(company, "2027-01-03", "2027-01-09")

    assert (first_week["worked_minutes"], second_week["worked_minutes"]) == (2 * HOUR, 6 * HOUR)


def test_daily_totals_are_split_at_local_midnight(company):
    work_shift(company, "2027-01-04 22:00", "06:00")

    days = get_timesheet(company)["days"]

    assert [day["worked_minutes"] for day in days[:3]] == [2 * HOUR, 6 * HOUR, 0]


@pytest.mark.usefixtures("end_of_year")
def test_short_week_does_not_offset_overtime(company):
    work_ten_hour_days(company, [1, 2, 3, 8, 9, 10, 11, 12])

    assert get_timesheet(company, "2027-02-01", "2027-02-14")["overtime_minutes"] == 10 * HOUR


@pytest.mark.usefixtures("end_of_year")
def test_overtime_considers_work_before_period_start(company):
    work_ten_hour_days(company, [8, 9, 10, 11, 12])

    assert get_timesheet(company, "2027-02-12", "2027-02-28")["overtime_minutes"] == 10 * HOUR


@pytest.mark.usefixtures("end_of_year")
def test_site_overtime_considers_work_at_other_sites(company, admin):
    site_id = company.create_site(name="Clinic")["id"]
    work_ten_hour_days(company, [8, 9, 10, 11])
    work_shift(company, "2027-02-12 08:00", "12:00", site_id=site_id)

    overview = admin.get_row(
        "/timesheets", from_date="2027-02-08", to_date="2027-02-14", site_id=site_id
    )

    assert (overview["worked_minutes"], overview["overtime_minutes"]) == (4 * HOUR, 4 * HOUR)


@pytest.mark.parametrize(("breaks_paid", "expected_minutes"), [(True, 480), (False, 450)])
def test_only_unpaid_break_is_deducted(company, admin, guard, breaks_paid, expected_minutes):
    admin.update_row("/company", breaks_paid=breaks_paid)
    entry_id = open_entry(company)
    for item_type, time in [("break_start", "12:00"), ("break_end", "12:30")]:
        occurred_at = parse_local_time(f"2027-01-04 {time}")
        guard.apply_item(item_type, time_entry_id=entry_id, occurred_at=occurred_at)
    record_check_out(guard, entry_id, "2027-01-04 16:00")

    assert get_timesheet(company)["worked_minutes"] == expected_minutes


def test_seconds_are_not_rounded(company, guard):
    record_check_out(guard, open_entry(company), "2027-01-04 16:00:30")

    assert get_timesheet(company)["worked_minutes"] == 480.5


@pytest.mark.parametrize("arrange_entry", [open_entry, check_out_late])
def test_forgotten_check_out_is_not_counted(company, arrange_entry):
    arrange_entry(company)

    timesheet = get_timesheet(company)

    assert (timesheet["worked_minutes"], timesheet["unresolved_count"]) == (0, 1)


def test_planned_time_leaves_out_drafts(company):
    add_shift(company, "2027-01-04 08:00", "16:00")
    add_shift(company, "2027-01-05 08:00", "16:00", status="draft")

    assert get_timesheet(company)["planned_minutes"] == 8 * HOUR


def test_open_shift_is_planned_time_of_its_site(company, admin):
    add_shift(company, "2027-01-04 08:00", "16:00", guard_id=None)

    [site] = admin.get_row("/timesheets", **LAST_WEEK)["sites"]

    assert site["planned_minutes"] == 8 * HOUR


def test_leave_days_end_at_period_boundary(company, admin, guard):
    decide_leave(admin, request_leave(guard, "2027-01-15", "2027-01-22"), "approved")

    assert get_timesheet(company, "2027-01-11", "2027-01-17")["leave_day_count"] == 3


def test_ended_shift_without_entry_is_listed_as_missed(company):
    work_shift(company)
    shift = add_shift(company, "2027-01-05 08:00", "16:00")

    assert [row["id"] for row in get_timesheet(company)["missed_shifts"]] == [shift["id"]]


def test_guard_cannot_read_timesheet_of_colleague(company, guard):
    assert guard.get(f"/timesheets/{company.create_guard().id}", **LAST_WEEK).status_code == 404


@pytest.mark.parametrize("to_date", ["2027-01-03", "2028-01-05"])
def test_reversed_or_oversized_range_is_refused(admin, to_date):
    response = admin.get("/timesheets", from_date="2027-01-04", to_date=to_date)

    assert get_error(response) == (422, "invalid_date_range")


def test_overview_query_count_does_not_grow_with_rows(app, company, admin):
    work_shift(company)
    with record_queries(app) as expected_statements:
        admin.get_row("/timesheets", **LAST_WEEK)
    for _ in range(3):
        work_shift(company, guard=company.create_guard())

    with record_queries(app) as statements:
        admin.get_row("/timesheets", **LAST_WEEK)

    assert len(statements) == len(expected_statements)
