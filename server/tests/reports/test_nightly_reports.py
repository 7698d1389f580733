from datetime import date, timedelta
from uuid import UUID

import pytest

from tests.support.databases import record_queries
from tests.support.field import check_in
from tests.support.http import list_push_types, run_concurrently
from tests.support.mail import fail_mail_delivery
from tests.support.reports import (
    list_report_mails,
    run_jobs_at,
    work_shift,
    work_shift_at_new_site,
)
from watchpost.reports import nightly_service
from watchpost.reports.jobs import generate_nightly_reports
from watchpost.reports.renderer import RenderError, render_pdf


def list_dates(user):
    return [report["date"] for report in user.list_rows("/reports")]


def fail_rendering(monkeypatch, site):
    def render_other_sites(content):
        if content["header"]["site_name"] == site["name"]:
            raise RenderError("The renderer exited with returncode=1")
        return render_pdf(content)

    monkeypatch.setattr(nightly_service, "render_pdf", render_other_sites)


@pytest.mark.parametrize(("time", "expected_dates"), [("01:59", []), ("02:00", ["2027-01-11"])])
def test_report_is_made_from_two_in_the_morning(company, time, expected_dates):
    work_shift(company)

    run_jobs_at(company, f"2027-01-12 {time}")

    assert list_dates(company.client_user) == expected_dates


def test_date_without_tour_has_no_report(company, guard, admin):
    check_in(guard, company.shift, occurred_at="2027-01-11T07:00:00Z")

    run_jobs_at(company, "2027-01-13 02:00")

    assert list_dates(admin) == []


@pytest.mark.parametrize(
    ("work_date", "change_date"), [("2027-03-27", "2027-03-28"), ("2027-10-30", "2027-10-31")]
)
def test_clock_change_gives_one_report_and_one_push(
    company, clock, run_jobs, pushes, work_date, change_date
):
    client_user = company.client_user
    work_shift(company, f"{work_date} 08:00")
    run_jobs_at(company, f"{change_date} 01:00")

    for _ in range(8):
        clock.advance(minutes=30)
        run_jobs()

    assert len(company.admin.list_rows("/reports", include_superseded=True)) == 1
    assert list_push_types(pushes, client_user) == ["report_ready"]


def test_dates_missed_during_downtime_are_made_up(company):
    work_shift(company, "2027-01-11 08:00")
    work_shift(company, "2027-01-13 08:00")

    run_jobs_at(company, "2027-04-01 12:00")

    assert list_dates(company.client_user) == ["2027-01-13", "2027-01-11"]


def test_concurrent_workers_publish_once(app, company, clock, pushes):
    client_user = company.client_user
    work_shift(company)
    clock.advance(days=1)
    key = nightly_service.ReportKey(company.id, UUID(company.site["id"]), date(2027, 1, 11))

    def update_report():
        with app.app_context():
            nightly_service.update_nightly_report(key)

    run_concurrently([update_report, update_report])

    assert list_push_types(pushes, client_user) == ["report_ready"]


def test_failure_of_one_site_stops_no_other(company, admin, monkeypatch):
    broken_site, _shift = work_shift_at_new_site(company, name="Broken")
    work_shift(company)
    fail_rendering(monkeypatch, broken_site)

    run_jobs_at(company, "2027-01-12 02:00")

    assert [report["site_name"] for report in admin.list_rows("/reports")] == ["Harbour Park"]


def test_failed_report_is_retried(company, admin, monkeypatch):
    work_shift(company)
    fail_rendering(monkeypatch, company.site)
    run_jobs_at(company, "2027-01-12 02:00")
    monkeypatch.undo()

    run_jobs_at(company, "2027-01-12 02:03")

    assert list_dates(admin) == ["2027-01-11"]


def test_idle_job_runs_one_query(app, company, clock):
    work_shift(company)
    run_jobs_at(company, "2027-01-12 02:00")

    with app.app_context(), record_queries(app) as statements:
        generate_nightly_reports(clock.get_time() + timedelta(days=1))

    assert len(statements) == 1


def test_report_is_mailed_once_to_contact_address(company, admin, mails):
    work_shift(company)

    run_jobs_at(company, "2027-01-12 02:00")
    run_jobs_at(company, "2027-01-12 09:00")

    [mail], [report] = list_report_mails(mails), admin.list_rows("/reports")
    assert mail.to == "security@example.com"
    assert mail.attachments[0].content == admin.get(report["pdf_path"]).data


def test_no_mail_if_switched_off(company, admin, mails):
    admin.update_row(f"/clients/{company.client['id']}", email_reports=False)
    work_shift(company)

    run_jobs_at(company, "2027-01-12 02:00")

    assert list_report_mails(mails) == []


def test_mail_is_retried_after_smtp_outage(app, company, mails, monkeypatch):
    work_shift(company)
    fail_mail_delivery(app, monkeypatch)
    run_jobs_at(company, "2027-01-12 02:00")
    monkeypatch.undo()

    run_jobs_at(company, "2027-01-12 02:03")

    assert len(list_report_mails(mails)) == 1
