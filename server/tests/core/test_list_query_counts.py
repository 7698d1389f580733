"""The lists whose domains have no query-count test of their own."""

from datetime import timedelta
from secrets import token_hex

import pytest

from tests.access.portal_rules import arrange_report
from tests.support.chat import get_group, open_direct, send_message
from tests.support.clock import START_TIME
from tests.support.databases import record_queries
from tests.support.documents import create_document
from tests.support.field import scan_checkpoint, start_tour
from tests.support.staffing import add_licence, add_open_shift, add_request
from tests.support.timesheets import request_check_out, work_shift


def add_guard_shift(company, **fields):
    """Returns a new guard and their shift."""
    guard = company.create_guard()
    return guard, company.create_shift(guard_id=guard.id, **fields)


def add_client(company):
    company.create_client(name=token_hex(4))


def add_site(company):
    return company.create_site(name=token_hex(4), supervisor_ids=[company.supervisor.id])


def add_route(company):
    company.create_route([company.create_checkpoint(site_id=add_site(company)["id"])])


def add_direct_message(company):
    guard = company.create_guard()
    return send_message(guard, open_direct(guard, company.admin))


def add_message_report(company):
    company.admin.create_row(
        "/message-reports", message_id=add_direct_message(company), reason="spam"
    )


def add_group_message(company):
    guard, _shift = add_guard_shift(company)
    send_message(guard, get_group(guard, company.site))


def add_scan(company):
    guard, shift = add_guard_shift(company)
    scan_checkpoint(guard, start_tour(guard, shift), company.checkpoints[0])


def add_handover_note(company):
    guard, _shift = add_guard_shift(company)
    guard.apply_item("handover_note", site_id=company.site["id"], text="The lamp is out.")


def add_call_off(company):
    guard, shift = add_guard_shift(company, site_id=add_site(company)["id"])
    add_request(guard, "call_off", shift)


def add_correction_request(company):
    guard = company.create_guard()
    request_check_out(guard, work_shift(company, guard=guard))


def add_pay_period(company):
    day = (START_TIME - timedelta(days=7 + len(company.admin.list_rows("/pay-periods")))).date()
    company.create_user("admin").create_row("/pay-periods", from_date=day, to_date=day)


def add_site_report(company):
    company.site = add_site(company)
    arrange_report(company)


ROW_FACTORIES = {
    "/users": lambda company: company.create_guard(),
    "/chat-contacts": lambda company: company.create_guard(),
    "/deletion-requests": lambda company: company.create_guard().post("/me/deletion-request"),
    "/notifications": add_direct_message,
    "/clients": add_client,
    "/sites": add_site,
    "/checkpoints": add_route,
    "/routes": add_route,
    "/documents": create_document,
    "/conversations": add_direct_message,
    "/conversations/{group_id}/messages": add_group_message,
    "/conversations/{group_id}/members": add_guard_shift,
    "/message-reports": add_message_report,
    "/scans": add_scan,
    "/sites/{site_id}/handover-notes": add_handover_note,
    "/shift-requests": add_call_off,
    "/users/{guard_id}/licences": lambda company: add_licence(company.guard, type=token_hex(4)),
    "/correction-requests": add_correction_request,
    "/pay-periods": add_pay_period,
    "/reports": add_site_report,
}


def count_rows_and_queries(user, path):
    with record_queries(user.app) as statements:
        rows = user.list_rows(path)
    return len(rows), len(statements)


def assert_constant_query_count(user, path, add_row):
    add_row()
    row_count, query_count = count_rows_and_queries(user, path)
    add_row()
    add_row()

    assert count_rows_and_queries(user, path) == (row_count + 2, query_count)


@pytest.mark.parametrize("path_template", ROW_FACTORIES)
def test_query_count_is_independent_of_the_row_count(company, path_template):
    path = path_template.format(
        site_id=company.site["id"],
        guard_id=company.guard.id,
        group_id=get_group(company.admin, company.site)["id"],
    )

    assert_constant_query_count(company.admin, path, lambda: ROW_FACTORIES[path_template](company))


def test_query_count_of_open_shifts_is_independent_of_the_row_count(company):
    def add_row():
        add_open_shift(company, site_id=add_site(company)["id"])

    assert_constant_query_count(company.guard, "/open-shifts", add_row)


def test_query_count_of_swap_options_is_independent_of_the_row_count(company):
    def add_row():
        add_guard_shift(company, start_at=START_TIME + timedelta(days=3))

    shift = company.create_shift(start_at=START_TIME + timedelta(days=1))

    assert_constant_query_count(company.guard, f"/shifts/{shift['id']}/swap-options", add_row)
