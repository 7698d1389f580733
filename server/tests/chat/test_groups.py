from datetime import timedelta

import pytest

from tests.support.chat import get_group, send_message
from tests.support.http import get_error, list_events


@pytest.fixture
def group(company, admin):
    company.create_shift()
    return get_group(admin, company.site)


def join_group(user, group):
    socket = user.connect_socket()
    socket.emit("join", {"conversation_ids": [group["id"]]})
    return socket


def test_members_are_admins_site_supervisors_and_scheduled_guards(company, admin, guard, group):
    site_supervisor = company.create_user("supervisor")
    company.create_user("supervisor")
    company.create_guard()
    company.create_client_user(company.client)
    admin.update_row(f"/sites/{company.site['id']}", supervisor_ids=[site_supervisor.id])

    members = guard.list_rows(f"/conversations/{group['id']}/members")

    assert {member["id"] for member in members} == {admin.id, site_supervisor.id, guard.id}


@pytest.mark.parametrize(
    ("days_until_start", "is_member"), [(-31, False), (-30, True), (29, True), (30, False)]
)
def test_guard_is_member_within_30_days_of_shift(
    company, guard, clock, days_until_start, is_member
):
    company.create_shift()

    clock.set_time(clock.get_time() - timedelta(days=days_until_start))

    assert (get_group(guard, company.site) is not None) == is_member


def test_draft_shift_gives_no_membership(company, guard):
    company.create_shift(status="draft")

    assert get_group(guard, company.site) is None


def test_archived_client_has_no_group(company, admin, group):
    admin.delete(f"/clients/{company.client['id']}")

    assert get_group(admin, company.site) is None


def test_guard_who_left_receives_nothing_more(admin, guard, group, clock, pushes):
    socket = join_group(guard, group)
    clock.advance(days=31)
    pushes.clear()

    admin.connect_socket().emit("typing", {"conversation_id": group["id"]})
    send_message(admin, group)

    assert (socket.queue, pushes) == ([], [])


def test_guard_who_left_cannot_read_history(guard, group, clock):
    clock.advance(days=31)

    assert get_error(guard.get(f"/conversations/{group['id']}/messages")) == (404, "not_found")


def test_typing_reaches_joined_member(admin, guard, group):
    socket = join_group(guard, group)

    admin.connect_socket().emit("typing", {"conversation_id": group["id"]})

    assert [event["full_name"] for event in list_events(socket, "typing")] == [admin.full_name]


def test_typing_alone_in_group_reaches_no_socket(company, admin, guard):
    socket, group = guard.connect_socket(), get_group(admin, company.create_site())

    admin.connect_socket().emit("typing", {"conversation_id": group["id"]})

    assert list_events(socket, "typing") == []


def test_join_leaves_out_foreign_group(supervisor, group):
    socket = supervisor.connect_socket()

    result = socket.emit("join", {"conversation_ids": [group["id"]]}, callback=True)

    assert result == {"conversation_ids": []}


def test_join_takes_a_list_of_ids(admin, group):
    result = admin.connect_socket().emit("join", [group["id"]], callback=True)

    assert result == {"conversation_ids": [group["id"]]}
