import pytest

from tests.support.clock import parse_local_time
from tests.support.files import list_stored_names
from tests.support.http import get_error
from tests.support.reports import read_report_text, request_report, walk_tour


def post_report(company, start, end):
    period = {"range_start": parse_local_time(start), "range_end": parse_local_time(end)}
    return company.client_user.post("/reports", site_id=company.site["id"], **period)


def test_default_period_joins_both_halves_of_last_night(company, client_user, clock):
    clock.set_time(parse_local_time("2027-01-11 23:00"))
    walk_tour(company)
    clock.set_time(parse_local_time("2027-01-12 03:00"))
    walk_tour(company)
    clock.set_time(parse_local_time("2027-01-12 09:00"))

    report = client_user.create_row("/reports", site_id=company.site["id"])

    assert report["tour_count"] == 2
    assert "11 Jan 2027, 18:00 – Tue 12 Jan 2027, 08:00" in read_report_text(client_user, report)


def test_period_ends_at_current_time(company):
    report = post_report(company, "2027-01-11 00:00", "2027-01-12 00:00").json

    assert report["range_end"] == "2027-01-11T07:00:00Z"


def test_october_with_its_extra_hour_is_within_limit(company):
    assert post_report(company, "2026-10-01 00:00", "2026-11-01 00:00").status_code == 201


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2026-12-01 00:00", "2027-01-01 00:01"),
        ("2027-01-10 06:00", "2027-01-10 06:00"),
        ("2027-01-12 00:00", "2027-01-13 00:00"),
    ],
    ids=["too long", "empty", "future"],
)
def test_invalid_period_is_refused(company, start, end):
    assert get_error(post_report(company, start, end)) == (422, "invalid_period")


def test_report_is_listed_only_for_its_requester(company, client_user, admin):
    report = request_report(company)

    assert (client_user.list_rows("/reports"), admin.list_rows("/reports")) == ([report], [])


def test_report_and_file_are_deleted_after_a_week(app, company, client_user, clock, run_jobs):
    stored_names = list_stored_names(app)
    request_report(company)
    clock.advance(days=7)

    run_jobs()

    assert (client_user.list_rows("/reports"), list_stored_names(app)) == ([], stored_names)


def test_signed_url_opens_without_token(company, client_user, anonymous):
    report = request_report(company)

    url = client_user.create_row(f"/reports/{report['id']}/signed-url")["url"]

    assert anonymous.get(url).data.startswith(b"%PDF")
