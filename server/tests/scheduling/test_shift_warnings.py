import pytest

from tests.support.scheduling import add_shift, build_times


def check_shift(company, start, end, **fields):
    query = {"site_id": company.site["id"], "guard_id": company.guard.id} | fields
    return company.admin.get_row("/shifts/check", **query, **build_times(start, end))


def list_warning_codes(company, start, end):
    return [warning["code"] for warning in check_shift(company, start, end)["warnings"]]


def add_full_week(company):
    """Adds 40 hours, from Monday to Friday."""
    for day in range(11, 16):
        add_shift(company, f"2027-01-{day} 08:00", "16:00")


def test_rest_counts_elapsed_time(company):
    add_shift(company, "2027-03-27 14:00", "22:00")

    [warning] = check_shift(company, "2027-03-28 09:00", "17:00")["warnings"]

    assert warning["message"] == "Jonas Weber would rest only 10 h. The minimum is 11 h."


@pytest.mark.parametrize(
    ("start", "end", "expected_codes"),
    [
        ("2027-01-13 03:00", "11:00", []),
        ("2027-01-13 02:59", "11:00", ["short_rest"]),
        ("2027-01-11 14:00", "21:01", ["short_rest"]),
        ("2027-01-12 16:00", "22:00", []),
    ],
    ids=["exact minimum", "rest before", "rest after", "adjoining"],
)
def test_short_rest_warning(company, start, end, expected_codes):
    add_shift(company, "2027-01-12 08:00", "16:00")

    assert list_warning_codes(company, start, end) == expected_codes


def test_adjoining_shifts_share_their_rest(company):
    add_shift(company, "2027-01-12 08:00", "16:00")
    add_shift(company, "2027-01-11 16:00", "00:00")

    assert list_warning_codes(company, "2027-01-12 16:00", "20:00") == ["short_rest"]


def test_minimum_rest_is_company_setting(company, admin):
    admin.update_row("/company", minimum_rest_hours=8)
    add_shift(company, "2027-01-12 14:00", "22:00")

    assert list_warning_codes(company, "2027-01-13 06:00", "14:00") == []


def test_hours_above_weekly_limit_raise_warning(company):
    add_full_week(company)

    [warning] = check_shift(company, "2027-01-17 22:00", "06:00")["warnings"]

    assert warning["message"] == "Jonas Weber would work 42 h that week. The limit is 40 h."


def test_weekly_hours_follow_first_weekday(company, admin):
    admin.update_row("/company", first_weekday=6)
    add_full_week(company)

    assert list_warning_codes(company, "2027-01-17 08:00", "16:00") == []


def test_check_names_conflict(company):
    add_shift(company, "2027-01-12 08:00", "16:00")

    assert check_shift(company, "2027-01-12 12:00", "20:00")["conflict"]["code"] == "shift_overlap"


def test_check_ignores_shift_being_edited(company):
    shift = add_shift(company, "2027-01-12 08:00", "16:00")

    result = check_shift(company, "2027-01-12 12:00", "20:00", shift_id=shift["id"])

    assert result == {"conflict": None, "warnings": []}


def test_saving_despite_warning_records_override(company, admin):
    add_shift(company, "2027-01-12 14:00", "22:00")

    shift = add_shift(company, "2027-01-13 06:00", "14:00")

    [override] = admin.get_row(f"/shifts/{shift['id']}/history")["overrides"]
    assert (override["code"], override["overridden_by"]) == ("short_rest", admin.id)


def test_publishing_records_no_second_override(company, admin):
    add_shift(company, "2027-01-12 14:00", "22:00")
    draft = add_shift(company, "2027-01-13 06:00", "14:00", status="draft")

    admin.update_row(f"/shifts/{draft['id']}", status="published")

    assert len(admin.get_row(f"/shifts/{draft['id']}/history")["overrides"]) == 1
