from sqlalchemy import select

from tests.support.field import check_in
from tests.support.http import list_events
from watchpost.core.rows import list_rows
from watchpost.operations.models import LivePosition


def send_position(guard, lat=53.5):
    return guard.connect_socket().emit("position:update", {"lat": lat, "lng": 9.9}, callback=True)


def list_stored_latitudes(company):
    with company.open_transaction():
        return list_rows(select(LivePosition.lat))


def test_only_the_latest_position_is_stored(company, guard):
    check_in(guard, company.shift)

    send_position(guard, lat=53.1)
    send_position(guard, lat=53.2)

    assert list_stored_latitudes(company) == [53.2]


def test_position_reaches_planners_only(company, supervisor, guard):
    check_in(guard, company.shift)
    sockets = [
        user.connect_socket() for user in (supervisor, company.create_guard(), company.client_user)
    ]

    send_position(guard)

    assert [len(list_events(socket, "position:changed")) for socket in sockets] == [1, 0, 0]


def test_position_of_an_off_duty_guard_is_discarded(company, guard):
    send_position(guard)

    assert list_stored_latitudes(company) == []


def test_invalid_position_is_refused(guard):
    assert send_position(guard, lat=91)["http_status"] == 422


def test_check_out_deletes_the_position(company, guard):
    entry_id = check_in(guard, company.shift)
    send_position(guard)

    guard.apply_item("check_out", time_entry_id=entry_id)

    assert list_stored_latitudes(company) == []


def test_open_alarm_shows_the_latest_position_of_an_off_duty_guard(admin, guard):
    alarm_id = guard.apply_item("alarm", lat=53.1, lng=9.9)

    send_position(guard, lat=53.2)

    assert admin.get_row(f"/alerts/{alarm_id}")["position"]["lat"] == 53.2


def test_alarm_without_a_fix_keeps_the_first_position(admin, guard):
    alarm_id = guard.apply_item("alarm")

    send_position(guard, lat=53.1)
    send_position(guard, lat=53.2)

    assert admin.get_row(f"/alerts/{alarm_id}")["lat"] == 53.1


def test_job_deletes_the_position_of_a_closed_alarm(company, admin, guard, run_jobs):
    alarm_id = guard.apply_item("alarm")
    send_position(guard)
    admin.update_row(f"/alerts/{alarm_id}", status="closed")

    run_jobs()

    assert list_stored_latitudes(company) == []
