from datetime import date
from uuid import UUID

from tests.support.access import CLIENT, PLANNERS, AccessRule, Call
from tests.support.clock import START_TIME
from tests.support.field import check_in
from tests.support.files import PDF_CONTENT
from watchpost.core.files import store_file
from watchpost.core.rows import add_row, get_row
from watchpost.reports.models import PatrolReport
from watchpost.sites.models import Site

READERS = PLANNERS + CLIENT


def arrange_report(company):
    """Inserts the row, because rendering would make the table slow."""
    site_id = UUID(company.site["id"])
    with company.open_transaction(), store_file("report.pdf", PDF_CONTENT) as stored_name:
        report = PatrolReport(
            client_id=get_row(Site, site_id).client_id,
            site_id=site_id,
            date=date(2027, 1, 10),
            range_start=START_TIME,
            range_end=START_TIME,
            stored_name=stored_name,
            file_name="report.pdf",
            revision=1,
            tour_count=1,
            incident_count=0,
            content_digest="",
        )
        return Call((str(add_row(report).id),))


def arrange_report_list(company):
    arrange_report(company)
    return Call()


def arrange_coverage_list(company):
    check_in(company.guard, company.shift)
    return Call()


ACCESS_RULES = [
    AccessRule("GET /coverage", READERS, arrange_coverage_list),
    AccessRule("GET /coverage/{site_id}", READERS, lambda company: Call((company.site["id"],))),
    AccessRule("GET /reports", READERS, arrange_report_list),
    AccessRule(
        "POST /reports", READERS, lambda company: Call(json={"site_id": company.site["id"]})
    ),
    AccessRule("GET /reports/{report_id}/file", READERS, arrange_report),
    AccessRule("POST /reports/{report_id}/signed-url", READERS, arrange_report),
]
