from datetime import timedelta
from io import BytesIO

from pypdf import PdfReader

from tests.support.clock import parse_local_time
from tests.support.field import check_in, check_out, scan_checkpoint, start_tour


def get_clock(company):
    return company.app.extensions["dependencies"].clock


def walk_tour(company, shift=None, checkpoints=None, guard=None):
    """Starts a tour now and scans one checkpoint a minute. Returns the tour's id."""
    guard = guard or company.guard
    tour_id = start_tour(guard, shift or company.shift)
    for checkpoint in company.checkpoints if checkpoints is None else checkpoints:
        get_clock(company).advance(minutes=1)
        scan_checkpoint(guard, tour_id, checkpoint)
    return tour_id


def work_shift(company, start="2027-01-11 08:00", guard=None, route=None, checkpoints=None):
    """A guard works a whole 8-hour shift with one tour. Returns the shift."""
    guard, route, start_at = guard or company.guard, route or company.route, parse_local_time(start)
    get_clock(company).set_time(start_at)
    shift = company.create_shift(guard_id=guard.id, site_id=route["site_id"], route_id=route["id"])
    entry_id = check_in(guard, shift)
    walk_tour(company, shift, checkpoints, guard)
    get_clock(company).set_time(start_at + timedelta(hours=8))
    check_out(guard, entry_id)
    return shift


def work_shift_at_new_site(company, **site_fields):
    site = company.create_site(**site_fields)
    checkpoints = [company.create_checkpoint(site_id=site["id"], name="Cash office")]
    guard, route = company.create_guard(), company.create_route(checkpoints)
    return site, work_shift(company, guard=guard, route=route, checkpoints=checkpoints)


def run_jobs_at(company, local_time):
    get_clock(company).set_time(parse_local_time(local_time))
    company.app.extensions["job_runner"].run_all_jobs()


def request_report(company, user=None, **fields):
    """By default, the report of `company.site` from midnight until a minute from now."""
    get_clock(company).advance(minutes=1)
    defaults = {
        "site_id": company.site["id"],
        "range_start": parse_local_time("2027-01-11 00:00"),
        "range_end": get_clock(company).get_time(),
    }
    return (user or company.client_user).create_row("/reports", **defaults | fields)


def read_pdf(user, report):
    response = user.get(report["pdf_path"])
    assert response.status_code == 200, response.text
    return PdfReader(BytesIO(response.data))


def extract_text(pages):
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def read_report_text(user, report):
    return extract_text(read_pdf(user, report).pages)


def list_report_mails(mails):
    return [mail for mail in mails if mail.attachments]
