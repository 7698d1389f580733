import pytest
from sqlalchemy import select

from tests.support.clock import parse_local_time
from tests.support.http import get_error, list_push_types
from tests.support.scheduling import add_shift, build_times
from tests.support.staffing import add_licence, set_availability
from watchpost.core.rows import list_rows
from watchpost.staffing.models import AvailabilityDay, Licence

NIGHTS = {"is_available": True, "start_time": "20:00", "end_time": "06:00"}
DAYTIME = {"is_available": True, "start_time": "08:00", "end_time": "16:00"}
UNAVAILABLE = {"is_available": False}


def list_warning_codes(company, start, end):
    ids = {"site_id": company.site["id"], "guard_id": company.guard.id}
    check = company.admin.get_row("/shifts/check", **ids, **build_times(start, end))
    return [warning["code"] for warning in check["warnings"]]


def require_licence(company, licence_type="First aid"):
    company.admin.update_row(f"/sites/{company.site['id']}", required_licence_types=[licence_type])


@pytest.mark.parametrize(
    ("days", "start", "end", "expected"),
    [
        ([{"weekday": 1} | DAYTIME], "2027-01-12 08:00", "16:00", []),
        ([{"weekday": 1} | DAYTIME], "2027-01-12 08:00", "16:01", ["unavailable"]),
        ([{"weekday": 1} | UNAVAILABLE], "2027-01-11 16:00", "00:00", []),
        ([{"weekday": 1} | UNAVAILABLE], "2027-01-11 22:00", "06:00", ["unavailable"]),
        ([{"weekday": 0} | NIGHTS, {"weekday": 1} | UNAVAILABLE], "2027-01-12 01:00", "06:00", []),
        ([{"weekday": 5} | NIGHTS, {"weekday": 6} | NIGHTS], "2027-10-30 20:00", "06:00", []),
        ([{"date": "2027-01-12"} | UNAVAILABLE], "2027-01-12 08:00", "16:00", ["unavailable"]),
        (
            [{"weekday": 1} | UNAVAILABLE, {"date": "2027-01-12"} | DAYTIME],
            "2027-01-12 08:00",
            "16:00",
            [],
        ),
    ],
)
def test_shift_outside_the_availability_warns(company, guard, days, start, end, expected):
    for day in days:
        set_availability(guard, **day)

    assert list_warning_codes(company, start, end) == expected


def test_setting_a_day_again_replaces_it(guard):
    set_availability(guard, weekday=1, **DAYTIME)

    day = set_availability(guard, weekday=1, **UNAVAILABLE)

    assert guard.get_row(f"/users/{guard.id}/availability")["weekdays"] == [day]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"weekday": 1, "date": "2027-01-12"},
        {"weekday": 1, "start_time": "08:00"},
        {"weekday": 1, "start_time": "24:00", "end_time": "08:00"},
        {"date": "2027-01-10"},
    ],
)
def test_invalid_day_is_refused(guard, fields):
    response = guard.put(f"/users/{guard.id}/availability", is_available=True, **fields)

    assert response.status_code == 422


@pytest.mark.parametrize("name", ["availability", "licences"])
def test_guard_cannot_read_a_colleagues_data(company, guard, name):
    assert get_error(company.create_guard().get(f"/users/{guard.id}/{name}")) == (404, "not_found")


def test_guard_cannot_delete_a_colleagues_licence(company, guard):
    licence = add_licence(guard)

    assert company.create_guard().delete(f"/licences/{licence['id']}").status_code == 404


@pytest.mark.parametrize(
    ("expiry_dates", "end", "expected"),
    [
        ([], "00:00", ["licence_missing"]),
        (["2027-01-12"], "00:00", []),
        (["2027-01-12"], "00:01", ["licence_expired"]),
        (["2028-01-01", "2026-01-01"], "00:01", []),
    ],
)
def test_licence_must_last_to_the_end_of_the_shift(company, guard, expiry_dates, end, expected):
    require_licence(company)
    for expiry_date in expiry_dates:
        add_licence(guard, expiry_date=expiry_date)

    assert list_warning_codes(company, "2027-01-12 16:00", end) == expected


def test_licence_type_ignores_letter_case(company, guard):
    require_licence(company, "FIRST AID")
    add_licence(guard, type="first aid")

    assert list_warning_codes(company, "2027-01-12 08:00", "16:00") == []


def test_schedule_shows_both_warnings_on_the_shift(company, admin, guard):
    add_shift(company, "2027-01-12 08:00", "16:00")
    require_licence(company)
    set_availability(guard, date="2027-01-12", **UNAVAILABLE)

    [shift] = admin.get_row("/schedule", week_start="2027-01-11")["shifts"]

    assert shift["warnings"] == ["licence_missing", "unavailable"]


@pytest.mark.parametrize(
    ("local_time", "count"), [("2027-01-11 23:59", 0), ("2027-01-12 00:00", 1)]
)
def test_reminder_is_sent_30_days_before_expiry(guard, clock, run_jobs, pushes, local_time, count):
    add_licence(guard, expiry_date="2027-02-11")
    clock.set_time(parse_local_time(local_time))

    run_jobs()

    assert list_push_types(pushes, guard) == ["licence_expiring"] * count


def test_reminder_reaches_guard_and_admin_once(admin, supervisor, guard, run_jobs, pushes):
    add_licence(guard, expiry_date="2027-02-01")

    run_jobs()
    run_jobs()

    assert sorted(push["user_id"] for push in pushes) == sorted([admin.id, guard.id])


def test_renewed_licence_is_reminded_again(guard, clock, run_jobs, pushes):
    licence = add_licence(guard, expiry_date="2027-02-01")
    run_jobs()
    guard.update_row(f"/licences/{licence['id']}", expiry_date="2028-02-01")
    clock.advance(days=365)

    run_jobs()

    assert len(list_push_types(pushes, guard)) == 2


def test_account_deletion_removes_licences_and_availability(company, admin, guard):
    add_licence(guard)
    set_availability(guard, weekday=1, **DAYTIME)
    admin.update_row(f"/users/{guard.id}", active=False)

    admin.delete(f"/users/{guard.id}")

    with company.open_transaction():
        assert list_rows(select(Licence)) == list_rows(select(AvailabilityDay)) == []
