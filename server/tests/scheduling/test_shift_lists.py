import pytest

from tests.support.clock import parse_local_time
from tests.support.databases import record_queries
from tests.support.scheduling import add_leave, add_shift
from watchpost.leave.models import LeaveStatus

WEEK = {"week_start": "2027-01-11"}


def list_ids(rows):
    return [row["id"] for row in rows]


def test_list_selects_shifts_that_overlap_range(company, admin):
    add_shift(company, "2027-01-11 08:00", "16:00")
    night_shift = add_shift(company, "2027-01-11 22:00", "06:00")
    add_shift(company, "2027-01-13 00:00", "08:00")

    shifts = admin.list_rows(
        "/shifts",
        range_start=parse_local_time("2027-01-12 00:00"),
        range_end=parse_local_time("2027-01-13 00:00"),
    )

    assert list_ids(shifts) == [night_shift["id"]]


def test_guard_lists_only_own_published_shifts(company, guard):
    own_shift = add_shift(company, "2027-01-12 08:00", "16:00")
    add_shift(company, "2027-01-13 08:00", "16:00", status="draft")
    add_shift(company, "2027-01-14 08:00", "16:00", guard_id=company.create_guard().id)

    assert list_ids(guard.list_rows("/shifts")) == [own_shift["id"]]


def test_guard_never_sees_cancelled_draft(company, admin, guard):
    draft = company.create_shift(status="draft")

    admin.update_row(f"/shifts/{draft['id']}", status="cancelled")

    assert guard.list_rows("/shifts") == []


def test_client_lists_only_published_shifts_of_own_sites(company):
    own_shift = add_shift(company, "2027-01-12 08:00", "16:00")
    add_shift(company, "2027-01-13 08:00", "16:00", status="draft")
    other_site = company.create_site(client_id=company.create_client()["id"])
    add_shift(company, "2027-01-14 08:00", "16:00", site_id=other_site["id"])

    assert list_ids(company.client_user.list_rows("/shifts")) == [own_shift["id"]]


def test_client_never_sees_notes(company):
    shift = company.create_shift(notes="The key is under the mat")

    assert "notes" not in company.client_user.get_row(f"/shifts/{shift['id']}")


def test_schedule_leaves_out_cancelled_shifts(company, admin):
    admin.update_row(f"/shifts/{company.shift['id']}", status="cancelled")

    assert admin.get_row("/schedule", **WEEK)["shifts"] == []


def test_schedule_warns_of_short_rest_after_previous_week(company, admin):
    add_shift(company, "2027-01-10 14:00", "22:00")
    add_shift(company, "2027-01-11 06:00", "14:00")

    assert admin.get_row("/schedule", **WEEK)["shifts"][-1]["warnings"] == ["short_rest"]


def test_schedule_lists_only_approved_leave(company, admin):
    add_leave(company, "2027-01-12", "2027-01-13")
    add_leave(company, "2027-01-15", "2027-01-15", LeaveStatus.PENDING)

    [leave] = admin.get_row("/schedule", **WEEK)["leave"]

    assert leave["from_date"] == "2027-01-12"


def test_schedule_keeps_former_guard_of_past_shift(company, admin, guard, clock):
    company.create_shift()
    company.create_guard(active=False)
    clock.advance(days=1)
    admin.update_row(f"/users/{guard.id}", active=False)

    guards = admin.get_row("/schedule", **WEEK)["guards"]

    assert [(item["id"], item["active"]) for item in guards] == [(guard.id, False)]


def test_schedule_leaves_out_archived_site_without_shifts(company, admin):
    admin.delete(f"/sites/{company.site['id']}")

    assert admin.get_row("/schedule", **WEEK)["sites"] == []


@pytest.mark.parametrize(
    ("role", "path"), [("admin", "/shifts"), ("guard", "/shifts"), ("admin", "/schedule")]
)
def test_list_runs_no_query_per_shift(app, company, role, path):
    def count_queries():
        with record_queries(app) as statements:
            getattr(company, role).get_row(path, **WEEK)
        return len(statements)

    company.create_shift()
    single_shift_count = count_queries()
    for day in range(12, 17):
        add_shift(company, f"2027-01-{day} 08:00", "16:00", site_id=company.create_site()["id"])

    assert count_queries() == single_shift_count


def test_schedule_marks_unconfirmed_change(company, admin):
    changed_shift = add_shift(company, "2027-01-12 08:00", "16:00")
    add_shift(company, "2027-01-13 08:00", "16:00")
    admin.update_row(f"/shifts/{changed_shift['id']}", notes="Use Gate B")

    shifts = admin.get_row("/schedule", **WEEK)["shifts"]

    assert [shift["needs_confirmation"] for shift in shifts] == [True, False]
