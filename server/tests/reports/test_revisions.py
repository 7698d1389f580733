import pytest

from tests.support.clock import parse_local_time
from tests.support.field import check_in, check_out, scan_checkpoint
from tests.support.http import list_push_types
from tests.support.incidents import create_incident, release_incident
from tests.support.reports import list_report_mails, read_report_text, run_jobs_at, walk_tour


@pytest.fixture
def incident(company, client_user):
    """An incident on 11 January, whose first report was made the next night at 02:00."""
    walk_tour(company)
    incident = create_incident(company)
    run_jobs_at(company, "2027-01-12 02:00")
    return incident


def list_revisions(user):
    return [report["revision"] for report in user.list_rows("/reports", include_superseded=True)]


def test_release_makes_revision_with_description(company, incident):
    release_incident(company, incident)

    run_jobs_at(company, "2027-01-12 03:00")

    [report] = company.client_user.list_rows("/reports")
    text = read_report_text(company.client_user, report)
    assert "Corrected, revision 2" in text
    assert incident["description"] in text


def test_revision_waits_for_an_hour(company, admin, incident):
    release_incident(company, incident)

    run_jobs_at(company, "2027-01-12 02:59")

    assert list_revisions(admin) == [1]


def test_revision_is_mailed_as_corrected_without_push(company, incident, mails, pushes):
    release_incident(company, incident)

    run_jobs_at(company, "2027-01-12 03:00")

    assert [mail.subject for mail in list_report_mails(mails)] == [
        "Patrol report: Harbour Park, Monday, 11 January 2027",
        "Corrected patrol report: Harbour Park, Monday, 11 January 2027",
    ]
    assert list_push_types(pushes, company.client_user) == ["report_ready"]


def test_only_planners_keep_earlier_revisions(company, admin, incident):
    [first_report] = admin.list_rows("/reports")
    release_incident(company, incident)

    run_jobs_at(company, "2027-01-12 03:00")

    assert (list_revisions(admin), list_revisions(company.client_user)) == ([2, 1], [2])
    assert company.client_user.get(first_report["pdf_path"]).status_code == 404


@pytest.mark.usefixtures("incident")
def test_automatic_release_makes_revision(company, admin):
    admin.update_row(f"/clients/{company.client['id']}", auto_release_incidents=True)

    run_jobs_at(company, "2027-01-12 03:00")

    assert list_revisions(admin) == [2, 1]


def test_change_that_client_cannot_see_makes_no_revision(company, admin, incident):
    admin.update_row(f"/incidents/{incident['id']}", admin_note="Called the police")

    run_jobs_at(company, "2027-01-12 03:00")

    assert list_revisions(admin) == [1]


def test_scan_that_arrives_weeks_late_makes_revision(company, guard, admin):
    tour_id = walk_tour(company, checkpoints=company.checkpoints[:2])
    run_jobs_at(company, "2027-01-12 02:00")
    run_jobs_at(company, "2027-02-20 12:00")
    scanned_at = parse_local_time("2027-01-11 08:03")
    scan_checkpoint(guard, tour_id, company.checkpoints[2], occurred_at=scanned_at)

    run_jobs_at(company, "2027-02-20 12:01")

    [report] = admin.list_rows("/reports")
    assert "3 of 3" in read_report_text(admin, report)


def test_check_out_after_night_shift_makes_no_revision(company, guard, admin, clock):
    clock.set_time(parse_local_time("2027-01-11 22:00"))
    entry_id = check_in(guard, company.shift)
    walk_tour(company)
    run_jobs_at(company, "2027-01-12 02:00")
    clock.advance(hours=4)
    check_out(guard, entry_id)

    run_jobs_at(company, "2027-01-12 07:00")

    assert list_revisions(admin) == [1]
