import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from tests.support.http import get_error
from tests.support.scheduling import add_leave
from tests.support.timesheets import LAST_WEEK, check_out_late, work_shift


def export_workbook(user, **query):
    response = user.get("/timesheets/export", **query)
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.data))


def export_sheet(user, title, **query):
    """Returns the rows of one worksheet as dictionaries."""
    headers, *rows = export_workbook(user, **LAST_WEEK | query)[title].values
    return [dict(zip(headers, row, strict=True)) for row in rows]


def export_csv(user, delimiter=",", **query):
    response = user.get("/timesheets/export", format="csv", **LAST_WEEK | query)
    return list(csv.reader(StringIO(response.data.decode("utf-8-sig")), delimiter=delimiter))


def test_entry_has_employee_number_and_local_times(company, admin):
    work_shift(company, guard=company.create_guard(employee_number="0042"))

    entry = dict(zip(*export_csv(admin), strict=True))

    assert [entry[name] for name in ("Employee number", "Start", "End", "Duration (h)")] == [
        "0042",
        "2027-01-04 08:00:00",
        "2027-01-04 16:00:00",
        "8.00",
    ]


def test_entry_is_split_at_period_boundary(company, admin):
    work_shift(company, "2027-01-10 22:00", "06:00")

    [entry] = export_sheet(admin, "Entries")

    assert (entry["Duration (h)"], entry["Worked in period (h)"]) == (8, 2)


def test_guard_totals_have_hours_and_leave_days(company, admin):
    work_shift(company)
    add_leave(company, "2027-01-09", "2027-01-20")

    [totals] = export_sheet(admin, "Totals by guard")

    assert (totals["Planned (h)"], totals["Worked (h)"], totals["Leave days"]) == (8, 8, 2)


def test_site_totals_sum_all_guards(company, admin):
    work_shift(company)
    work_shift(company, guard=company.create_guard())

    [totals] = export_sheet(admin, "Totals by site")

    assert (totals["Client"], totals["Worked (h)"]) == ("Harbour Logistics", 16)


def test_unresolved_entry_is_only_on_its_own_sheet(company, admin):
    check_out_late(company)

    assert [len(export_sheet(admin, title)) for title in ("Entries", "Unresolved")] == [0, 1]


def test_csv_lists_unresolved_entry_below_totals(company, admin):
    check_out_late(company)

    rows = export_csv(admin, table="guard_totals")

    assert (rows[3], rows[-1][-1]) == (["Unresolved"], "Late check-out not reviewed")


@pytest.mark.parametrize("filter_name", ["client_id", "site_id", "guard_id"])
def test_filter_leaves_out_other_entries(company, admin, filter_name):
    guard = company.create_guard("Priya Shah")
    site = company.create_site(client_id=company.create_client(name="Linden")["id"])
    work_shift(company)
    work_shift(company, guard=guard, site_id=site["id"])
    ids = {"client_id": site["client_id"], "site_id": site["id"], "guard_id": guard.id}

    entries = export_sheet(admin, "Entries", **{filter_name: ids[filter_name]})

    assert [entry["Guard"] for entry in entries] == ["Priya Shah"]


@pytest.mark.parametrize("name", ["Müller; Jörg", "=1+1"])
def test_name_is_one_text_cell_in_xlsx(company, admin, name):
    work_shift(company, guard=company.create_guard(name))

    cell = export_workbook(admin, **LAST_WEEK)["Entries"]["B2"]

    assert (cell.value, cell.data_type) == (name, "s")


@pytest.mark.parametrize(("language", "delimiter"), [("en", ","), ("de", ";")])
@pytest.mark.parametrize(("name", "expected"), [("Müller; Jörg",) * 2, ("=1+1", "'=1+1")])
def test_name_is_one_text_cell_in_csv(company, admin, language, delimiter, name, expected):
    admin.update_row("/me", language=language)
    work_shift(company, guard=company.create_guard(name))

    assert export_csv(admin, delimiter)[1][1] == expected


def test_export_without_dates_has_whole_history_of_guard(company, admin, guard):
    work_shift(company, "2025-03-03 08:00")
    work_shift(company)

    header_and_entries = list(export_workbook(admin, guard_id=guard.id)["Entries"].values)

    assert len(header_and_entries) == 3


def test_export_of_all_guards_needs_dates(admin):
    assert get_error(admin.get("/timesheets/export")) == (422, "invalid_input")


def test_guard_exports_only_own_entries(company, guard):
    work_shift(company)
    work_shift(company, guard=company.create_guard())

    assert [entry["Guard"] for entry in export_sheet(guard, "Entries")] == [guard.full_name]


def test_guard_cannot_export_colleague(company, guard):
    assert guard.get("/timesheets/export", guard_id=company.create_guard().id).status_code == 404
