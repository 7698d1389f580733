from datetime import date, datetime, time, timedelta

import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries
from tests.support.imports import (
    confirm_import,
    create_workbook,
    list_problems,
    post_import,
    preview_import,
)
from tests.support.scheduling import add_leave

NIGHT = (parse_local_time("2027-02-13 22:00"), parse_local_time("2027-02-14 06:00"))


@pytest.fixture(autouse=True)
def site_and_guard(company):
    return company.site, company.guard


def build_file(*lines):
    return "Site;Date;Start;End;Guard;Route\n" + "".join(f"Harbour Park;{line}\n" for line in lines)


def get_times(row):
    return datetime.fromisoformat(row["start_at"]), datetime.fromisoformat(row["end_at"])


def test_shifts_arrive_as_drafts(admin, company):
    route = company.route

    confirm_import(
        admin, "shifts", build_file("2027-02-13;22:00;06:00;jonas weber;Perimeter round")
    )

    [shift] = admin.list_rows("/shifts")
    assert (shift["status"], get_times(shift)) == ("draft", NIGHT)
    assert (shift["guard_id"], shift["route_id"]) == (company.guard.id, route["id"])


@pytest.mark.parametrize(
    "line",
    [
        "13.02.2027;22.00;6.00",
        "13.2.27;22 Uhr;6 Uhr",
        "13/02/2027;22:00:00;06:00:00",
        "2/13/27;10 PM;6:00 a.m.",
        "2027/02/13;2200;600",
        "Sa., 13. Februar 2027;22:00;06:00",
        "13 de febrero de 2027;22h;06h00",
        "Saturday, February 13th, 2027;22:00;06:00",
        "13-Feb-27;22:00;06:00",
        "46431;22:00;06:00",
        ";46431,916667;46432.25",
        ";2027-02-13 22:00;14.02.2027 06:00",
        ";2027-02-13T21:00:00Z;2027-02-14T06:00:00+01:00",
    ],
)
def test_common_spellings_give_the_same_times(admin, line):
    [row] = preview_import(admin, "shifts", build_file(line))["rows"]

    assert (row["problems"], get_times(row)) == ([], NIGHT)


@pytest.mark.parametrize("midnight", [time(0), timedelta(hours=24), "24:00"])
def test_workbook_cells_give_dates_and_times(admin, midnight):
    rows = [
        ["Site", "Date", "Start", "End"],
        ["Harbour Park", date(2027, 2, 13), time(22), midnight],
    ]

    [row] = preview_import(admin, "shifts", create_workbook(Plan=rows))["rows"]

    assert get_times(row) == (NIGHT[0], parse_local_time("2027-02-14 00:00"))


def test_night_of_a_clock_change_keeps_its_wall_clock_end(admin):
    [row] = preview_import(admin, "shifts", build_file("2027-03-27;22:00;06:00"))["rows"]

    start_at, end_at = get_times(row)
    assert end_at - start_at == timedelta(hours=7)


def test_ambiguous_date_names_the_line_the_value_and_the_fix(admin):
    preview = preview_import(admin, "shifts", build_file("01/02/2027;06:00;14:00"))

    [row] = preview["rows"]
    [problem] = row["problems"]
    assert (preview["needs_date_order"], row["line_number"]) == (True, 2)
    assert problem["value"] == "01/02/2027"
    assert "1 February or 2 January" in problem["message"]
    assert "2027-02-01" in problem["message"]


@pytest.mark.parametrize(
    ("other_date", "fields", "expected_date"),
    [
        ("25/02/2027", {}, "2027-02-01"),
        ("02/25/2027", {}, "2027-01-02"),
        ("2027-02-25", {"date_order": "day_first"}, "2027-02-01"),
        ("2027-02-25", {"date_order": "month_first"}, "2027-01-02"),
    ],
)
def test_option_or_other_dates_settle_the_order(admin, other_date, fields, expected_date):
    content = build_file("01/02/2027;06:00;14:00", f"{other_date};06:00;14:00")

    row = preview_import(admin, "shifts", content, **fields)["rows"][0]

    assert row["start_at"].startswith(expected_date)


@pytest.mark.parametrize(
    ("line", "column", "code"),
    [
        ("30.02.2027;06:00;14:00", "Date", "invalid_date"),
        ("2027-02-15;25:00;14:00", "Start", "invalid_time"),
        ("2027-02-15;06:00;23:00", "End", "shift_too_long"),
        ("2027-02-15;06:00;14:00;Nobody", "Guard", "unknown_guard"),
        ("2027-02-15;06:00;14:00;Helena Brandt", "Guard", "not_an_active_guard"),
        ("2027-02-15;06:00;14:00;;Roof", "Route", "unknown_route"),
        ("2027-02-14;05:00;09:00;Jonas Weber", "Guard", "shift_overlap"),
        ("2027-03-01;06:00;14:00;Jonas Weber", "Guard", "guard_on_leave"),
    ],
)
def test_broken_rule_is_previewed_and_stops_the_import(admin, company, line, column, code):
    add_leave(company, "2027-03-01", "2027-03-01")
    content = build_file("2027-02-13;22:00;06:00;Jonas Weber", line)

    assert list_problems(preview_import(admin, "shifts", content)) == [(3, column, code)]
    assert post_import(admin, "/imports", "shifts", content).status_code == 422
    assert admin.list_rows("/shifts") == []


def test_shared_name_needs_another_identifier(admin, company):
    namesake = company.create_guard("Jonas Weber")
    content = build_file("2027-02-13;6;14;Jonas Weber", f"2027-02-14;6;14;{namesake.email}")

    assert list_problems(preview_import(admin, "shifts", content)) == [
        (2, "Guard", "unknown_guard")
    ]


def test_warning_is_previewed_without_blocking(admin):
    content = build_file("2027-02-13;06:00;14:00;Jonas Weber", "2027-02-13;16:00;20:00;Jonas Weber")

    preview = preview_import(admin, "shifts", content)

    assert preview["new_count"] == 2
    assert [len(row["warnings"]) for row in preview["rows"]] == [1, 0]


def test_equal_open_rows_are_separate_shifts(admin):
    confirm_import(admin, "shifts", build_file("2027-02-13;22:00;06:00"))

    result = confirm_import(admin, "shifts", build_file(*["2027-02-13;22:00;06:00"] * 3))

    assert (result["existing_count"], result["created_count"]) == (1, 2)


def test_repeated_import_creates_nothing_after_the_shift_was_filled(admin, guard):
    content = build_file("2027-02-13;22:00;06:00")
    confirm_import(admin, "shifts", content)
    admin.update_row(f"/shifts/{admin.list_rows('/shifts')[0]['id']}", guard_id=guard.id)

    assert confirm_import(admin, "shifts", content)["created_count"] == 0


def test_query_count_is_independent_of_the_row_count(app, admin):
    def count_queries(month, row_count):
        lines = [f"2027-{month}-{day + 1};06:00;07:00;Jonas Weber" for day in range(row_count)]
        with record_queries(app) as statements:
            confirm_import(admin, "shifts", build_file(*lines))
        return len(statements)

    assert count_queries(month=3, row_count=2) == count_queries(month=5, row_count=25)
