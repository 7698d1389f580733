"""Searches everything that a client user can receive for what they must not see."""

import json
from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.access import CLIENT, list_access_rules, send_call
from tests.support.documents import create_document
from tests.support.field import check_in, check_out, scan_checkpoint, start_tour
from tests.support.incidents import add_photo, create_incident, release_incident
from tests.support.reports import extract_text, run_jobs_at, walk_tour, work_shift_at_new_site
from tests.support.scheduling import add_shift

CLIENT_GET_RULES = [
    rule for rule in list_access_rules() if rule.route.startswith("GET") and CLIENT[0] in rule.roles
]
GUARD_POSITION = {"lat": 53.535987, "lng": 9.971654}
GUARD_PHONE = "+49 40 5550199"
SECRET = "Secret"


def arrange_hidden_values(company):
    """Adds to the client's own site what is hidden from them, and returns the values."""
    guard, admin = company.create_guard(phone=GUARD_PHONE), company.admin
    shift = company.create_shift(guard_id=guard.id, notes=f"{SECRET} shift note")
    check_in(guard, shift, **GUARD_POSITION)
    scan_checkpoint(guard, start_tour(guard, shift), company.checkpoints[0], **GUARD_POSITION)
    incident = create_incident(
        company, guard, shift=shift, description=f"{SECRET} description", **GUARD_POSITION
    )
    admin.update_row(f"/incidents/{incident['id']}", admin_note=f"{SECRET} admin note")
    alarm_id = guard.apply_item("alarm", shift_id=shift["id"], **GUARD_POSITION)
    leave = guard.create_row(
        "/leave-requests", from_date="2027-03-01", to_date="2027-03-02", type="sick"
    )
    draft = add_shift(company, "2027-01-20 03:17", "09:00", status="draft", guard_id=None)
    return [
        *(SECRET, GUARD_PHONE, alarm_id, leave["id"], draft["id"], "02:17"),
        *(str(value) for value in GUARD_POSITION.values()),
        *(row[name] for row in company.checkpoints for name in ("qr_code", "nfc_uid")),
    ]


def arrange_other_client(company):
    """Adds another client with a worked shift and a released incident, and returns its values."""
    client = company.create_client(name="Linden Properties")
    site, shift = work_shift_at_new_site(company, client_id=client["id"], name="Linden Clinic")
    document = create_document(company, client_id=client["id"], title="Linden contract")
    return ["Linden", "Cash office", client["id"], site["id"], shift["id"], document["id"]]


def read_response(response):
    if response.data.startswith(b"%PDF-1.4"):
        return extract_text(PdfReader(BytesIO(response.data)).pages)
    return response.data.decode(errors="ignore")


def find_values(values, text):
    return [value for value in values if value in text]


@pytest.mark.parametrize("rule", CLIENT_GET_RULES, ids=lambda rule: rule.route)
def test_route_returns_nothing_hidden(company, clock, rule):
    call = rule.arrange(company)
    hidden_values = arrange_other_client(company)
    clock.reset()
    hidden_values += arrange_hidden_values(company)

    response = send_call(company.client_user, rule, call)

    assert response.status_code == 200
    assert find_values(hidden_values, read_response(response)) == []


@pytest.mark.parametrize(
    "rule",
    [rule for rule in list_access_rules() if CLIENT[0] in rule.roles and "_id}" in rule.route],
    ids=lambda rule: rule.route,
)
def test_row_of_another_client_is_not_found(company, rule):
    call = rule.arrange(company)
    other_user = company.create_client_user(company.create_client(name="Linden Properties"))

    assert send_call(other_user, rule, call).status_code == 404


def test_report_of_another_clients_site_cannot_be_requested(company):
    other_user = company.create_client_user(company.create_client(name="Linden Properties"))

    assert other_user.post("/reports", site_id=company.site["id"]).status_code == 404


def test_reports_mail_and_events_hold_nothing_hidden(company, anonymous, clock, mails):
    user = company.client_user
    socket = user.connect_socket()
    hidden_values = arrange_other_client(company)
    clock.reset()
    hidden_values += arrange_hidden_values(company)
    run_jobs_at(company, "2027-01-12 02:00")

    [report] = user.list_rows("/reports")
    signed_url = user.create_row(f"/reports/{report['id']}/signed-url")["url"]
    [mail] = [mail for mail in mails if "Harbour Park" in mail.subject and mail.attachments]
    pdf_text = read_response(anonymous.get(signed_url))

    assert "Main gate" in pdf_text
    assert find_values(hidden_values, pdf_text + mail.text + json.dumps(socket.queue)) == []


def test_events_reach_only_the_sites_client(company, guard):
    other_user = company.create_client_user(company.create_client(name="Linden Properties"))
    sockets = company.client_user.connect_socket(), other_user.connect_socket()

    entry_id = check_in(guard, company.shift)
    walk_tour(company)
    incident = create_incident(company)
    add_photo(company, incident)
    release_incident(company, incident)
    check_out(guard, entry_id)
    run_jobs_at(company, "2027-01-12 02:00")

    own_names, other_names = ({event["name"] for event in socket.queue} for socket in sockets)
    subjects = ("site", "shift", "time_entry", "tour", "incident", "report")
    assert own_names == {"notification:new", *(f"{subject}:changed" for subject in subjects)}
    assert other_names == set()
