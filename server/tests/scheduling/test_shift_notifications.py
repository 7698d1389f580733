from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.http import list_events, list_push_types
from tests.support.scheduling import add_shift

WEEK = {"week_start": "2027-01-11"}


@pytest.fixture
def shift_path(company, pushes):
    path = f"/shifts/{company.shift['id']}"
    pushes.clear()
    return path


def test_published_shift_notifies_guard(company, pushes):
    shift = company.create_shift()

    [push] = pushes
    assert push["user_id"] == company.guard.id
    assert push["payload"]["shift_id"] == shift["id"]
    assert push["payload"]["body"] == "Harbour Park · Mon 11 Jan, 08:00 – 16:00"


def test_draft_sends_no_push(company, admin, pushes):
    draft = company.create_shift(status="draft")

    admin.update_row(f"/shifts/{draft['id']}", status="cancelled")

    assert pushes == []


@pytest.mark.parametrize(
    ("changes", "expected_types"),
    [
        ({"end_at": START_TIME + timedelta(hours=9)}, ["shift_changed"]),
        ({"notes": "Use Gate B"}, ["shift_changed"]),
        ({"status": "cancelled"}, ["shift_cancelled"]),
        ({"status": "draft"}, ["shift_removed"]),
        ({"guard_id": None}, ["shift_removed"]),
        ({"status": "published"}, []),
    ],
)
def test_change_notifies_guard(admin, guard, pushes, shift_path, changes, expected_types):
    admin.update_row(shift_path, **changes)

    assert list_push_types(pushes, guard) == expected_types


def test_reassignment_notifies_old_and_new_guard(company, admin, guard, pushes, shift_path):
    new_guard = company.create_guard()

    admin.update_row(shift_path, guard_id=new_guard.id)

    assert list_push_types(pushes, guard) == ["shift_removed"]
    assert list_push_types(pushes, new_guard) == ["shift_assigned"]


def test_publishing_week_sends_one_notification_per_guard(company, admin, guard, pushes):
    other_guard = company.create_guard()
    for day in (12, 13, 14):
        add_shift(company, f"2027-01-{day} 08:00", "16:00", status="draft")
    add_shift(company, "2027-01-12 08:00", "16:00", status="draft", guard_id=other_guard.id)

    admin.post("/schedule/publish", **WEEK)

    assert list_push_types(pushes, guard) == ["schedule_changed"]
    assert list_push_types(pushes, other_guard) == ["shift_assigned"]


def test_archiving_site_sends_one_notification_per_guard(company, admin, guard, pushes):
    for day in (12, 13):
        add_shift(company, f"2027-01-{day} 08:00", "16:00")
    pushes.clear()

    admin.delete(f"/sites/{company.site['id']}")

    assert list_push_types(pushes, guard) == ["schedule_changed"]


def test_change_that_no_device_confirms_is_mailed(company, guard, clock, run_jobs, mails):
    add_shift(company, "2027-01-12 08:00", "16:00")
    clock.advance(minutes=2)

    run_jobs()

    assert [(mail.to, mail.subject) for mail in mails] == [(guard.email, "New shift")]


@pytest.mark.parametrize(
    ("fields", "expected_recipients"),
    [
        ({}, {"supervisor", "guard", "client_user"}),
        ({"status": "draft"}, {"supervisor"}),
        ({"guard_id": None}, {"supervisor", "guard", "other_guard", "client_user"}),
    ],
    ids=["assigned", "draft", "open"],
)
def test_event_reaches_those_who_can_see_shift(company, other_company, fields, expected_recipients):
    users = {
        "supervisor": company.supervisor,
        "guard": company.guard,
        "other_guard": company.create_guard(),
        "client_user": company.client_user,
        "other_client_user": company.create_client_user(company.create_client()),
        "other_admin": other_company.admin,
    }
    sockets = {name: user.connect_socket() for name, user in users.items()}

    company.create_shift(**fields)

    recipients = {name for name, socket in sockets.items() if list_events(socket, "shift:changed")}
    assert recipients == expected_recipients
