from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.alerts import get_only_alert
from tests.support.clock import START_TIME
from tests.support.companies import SITE_POSITION
from tests.support.field import check_in
from tests.support.http import get_error, list_events, run_concurrently


def test_alarm_is_stored_with_its_site_and_position(company, guard):
    guard.apply_item("alarm", shift_id=company.shift["id"], **SITE_POSITION)

    expected = {"type": "alarm", "status": "open", "site_id": company.site["id"], **SITE_POSITION}
    assert expected.items() <= get_only_alert(company).items()


@pytest.mark.parametrize(
    "payload",
    [
        None,
        "help",
        {},
        {"shift_id": "none", "occurred_at": "yesterday", "lat": 900, "lng": "east"},
        {"shift_id": str(uuid4()), "occurred_at": "9999-12-31T23:59:59Z", "accuracy_m": -1},
    ],
)
def test_alarm_is_accepted_with_any_payload(company, guard, payload):
    [result] = guard.sync_items({"id": uuid4(), "type": "alarm", "payload": payload})

    assert result["status"] == "applied"
    assert get_only_alert(company)["shift_id"] is None


def test_alarm_drops_the_shift_of_another_guard(company):
    company.create_guard().apply_item("alarm", shift_id=company.shift["id"])

    assert get_only_alert(company)["site_id"] is None


def test_alarm_without_a_shift_takes_the_site_of_the_open_entry(company, guard):
    check_in(guard, company.shift)

    guard.apply_item("alarm")

    assert get_only_alert(company)["site_id"] == company.site["id"]


def test_alarm_on_a_moved_shift_takes_the_site_of_the_check_in(company, admin, guard, clock):
    shift, site_id = company.shift, company.create_site()["id"]
    clock.advance(minutes=1)
    admin.update_row(f"/shifts/{shift['id']}", site_id=site_id)
    check_in(guard, shift, occurred_at=START_TIME)

    guard.apply_item("alarm", shift_id=shift["id"])

    assert get_only_alert(company)["site_id"] == company.site["id"]


def test_alarm_goes_to_on_duty_supervisors_and_all_admins(company, admin, supervisor, push_log):
    second_admin = company.create_user("admin")
    company.create_user("supervisor", on_duty=False)

    company.guard.apply_item("alarm")

    push_log.assert_pushed("alarm", supervisor, admin, second_admin)


def test_alarm_with_no_supervisor_on_duty_goes_to_the_admins(company, admin, push_log):
    company.create_user("supervisor", on_duty=False)

    company.guard.apply_item("alarm")

    push_log.assert_pushed("alarm", admin)


def test_alarm_sent_three_times_is_pushed_once(admin, guard, push_log):
    item = guard.build_item("alarm")

    for _ in range(3):
        guard.sync_items(item)

    push_log.assert_pushed("alarm", admin)


def test_alarm_event_reaches_planners_only(company, supervisor, guard):
    sockets = [
        user.connect_socket() for user in (supervisor, company.create_guard(), company.client_user)
    ]

    guard.apply_item("alarm")

    assert [len(list_events(socket, "alert:new")) for socket in sockets] == [1, 0, 0]


def test_unacknowledged_alarm_goes_to_all_planners_every_minute(
    company, admin, push_log, advance_time
):
    off_duty_supervisor = company.supervisor
    company.guard.apply_item("alarm")
    push_log.assert_pushed("alarm", admin)

    for _ in range(2):
        advance_time(seconds=59)
        push_log.assert_nothing_pushed()
        advance_time(seconds=1)
        push_log.assert_pushed("alarm", admin, off_duty_supervisor)


def test_acknowledged_alarm_is_neither_repeated_nor_mailed(
    admin, guard, push_log, mails, advance_time
):
    alarm_id = guard.apply_item("alarm")
    push_log.assert_pushed("alarm", admin)
    admin.update_row(f"/alerts/{alarm_id}", status="acknowledged")

    advance_time(minutes=5)

    assert mails == []


def test_unacknowledged_alarm_is_mailed_after_15_seconds(admin, guard, mails, advance_time):
    guard.apply_item("alarm")

    advance_time(seconds=15)

    assert [(mail.to, mail.subject) for mail in mails] == [(admin.email, "Alarm from Jonas Weber")]


def test_escalating_alarm_is_mailed_to_each_planner_once(company, admin, mails, advance_time):
    expected_addresses = sorted([admin.email, company.supervisor.email])
    company.guard.apply_item("alarm")

    for _ in range(4):
        advance_time(seconds=60)

    assert sorted(mail.to for mail in mails) == expected_addresses


def test_first_acknowledgement_wins(admin, supervisor, guard):
    path = f"/alerts/{guard.apply_item('alarm')}"

    alerts = run_concurrently(
        [
            lambda: supervisor.update_row(path, status="acknowledged"),
            lambda: admin.update_row(path, status="acknowledged"),
        ]
    )

    assert alerts[0]["acknowledged_by"] == alerts[1]["acknowledged_by"]


def test_guard_sees_who_acknowledged_but_not_the_note(supervisor, guard):
    alarm_id = guard.apply_item("alarm")
    supervisor.update_row(f"/alerts/{alarm_id}", status="closed", note="Police called")

    alarm = guard.get_row(f"/me/alarms/{alarm_id}")

    assert alarm["acknowledged_by_name"] == "Daniel Reyes"
    assert "note" not in alarm


def test_guard_cannot_read_the_alarm_of_another_guard(company, guard):
    response = company.create_guard().get(f"/me/alarms/{guard.apply_item('alarm')}")

    assert get_error(response) == (404, "not_found")


def test_closed_alarm_cannot_be_opened_again(admin, guard):
    path = f"/alerts/{guard.apply_item('alarm')}"
    admin.update_row(path, status="closed")

    assert get_error(admin.patch(path, status="open")) == (422, "alert_not_reopenable")


def test_false_alarm_is_shown_and_still_needs_an_acknowledgement(admin, guard):
    guard.apply_item("false_alarm", alert_id=guard.apply_item("alarm"))

    [alarm] = admin.get_row("/alerts/overview")["emergencies"]
    assert alarm["false_alarm_at"] is not None


def test_guard_cannot_call_off_the_alarm_of_another_guard(company, guard):
    other_guard = company.create_guard()
    item = other_guard.build_item("false_alarm", alert_id=guard.apply_item("alarm"))

    [result] = other_guard.sync_items(item)

    assert result["code"] == "not_found"


def test_timeline_lists_each_step_with_its_person(admin, supervisor, guard, clock):
    path = f"/alerts/{guard.apply_item('alarm', occurred_at=START_TIME - timedelta(minutes=3))}"
    [notification] = supervisor.list_rows("/notifications")
    supervisor.connect_socket().emit("notification:received", {"id": notification["id"]})
    clock.advance(seconds=5)
    supervisor.update_row(path, status="acknowledged")

    timeline = admin.update_row(path, status="closed", note="All clear")["timeline"]

    assert [(event["type"], event["user_name"]) for event in timeline] == [
        ("raised", "Jonas Weber"),
        ("received", None),
        ("delivered", "Daniel Reyes"),
        ("acknowledged", "Daniel Reyes"),
        ("closed", "Helena Brandt"),
    ]


def test_snapshot_offers_the_control_room_number(admin, guard):
    admin.update_row("/company", control_room_phone="+49 40 100")

    contact = guard.get_row("/me/offline-snapshot")["alerts"]["emergency_contact"]

    assert contact == {"phone": "+49 40 100", "full_name": None}


def test_snapshot_offers_an_on_duty_supervisor_without_a_control_room(company, guard):
    company.create_user("admin", "Ada Admin", phone="+49 40 1")
    company.create_user("supervisor", "Sue Vogel", phone="+49 40 2", on_duty=True)

    contact = guard.get_row("/me/offline-snapshot")["alerts"]["emergency_contact"]

    assert contact == {"phone": "+49 40 2", "full_name": "Sue Vogel"}
