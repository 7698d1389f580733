from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.http import get_error, run_concurrently
from tests.support.mail import fail_mail_delivery, find_last_code

NEW_GUARD = {"email": "mia@example.com", "full_name": "Mia Torres", "role": "guard"}


def accept_invitation(anonymous, code, password="correct horse battery"):
    return anonymous.post("/auth/accept-invite", code=code, password=password)


def test_invited_user_signs_in_with_chosen_password(app, anonymous, admin):
    admin.create_row("/users", **NEW_GUARD)
    accept_invitation(anonymous, find_last_code(app), "correct horse battery")

    response = anonymous.post(
        "/auth/login", email="mia@example.com", password="correct horse battery"
    )

    assert response.status_code == 200


def test_invitation_expires_after_seven_days(app, anonymous, admin, clock):
    admin.create_row("/users", **NEW_GUARD)
    clock.advance(days=7)

    assert get_error(accept_invitation(anonymous, find_last_code(app))) == (401, "invalid_code")


def test_short_password_leaves_invitation_valid(app, anonymous, admin):
    admin.create_row("/users", **NEW_GUARD)

    passwords = ["too short", "long enough"]
    responses = [accept_invitation(anonymous, find_last_code(app), text) for text in passwords]

    assert [response.status_code for response in responses] == [422, 200]


def test_accepting_resent_invitation_ends_earlier_one(app, anonymous, admin):
    user = admin.create_row("/users", **NEW_GUARD)
    earlier_code = find_last_code(app)
    admin.post(f"/users/{user['id']}/invitation")
    accept_invitation(anonymous, find_last_code(app))

    assert get_error(accept_invitation(anonymous, earlier_code)) == (401, "invalid_code")


def test_correcting_email_ends_invitation(app, anonymous, admin):
    user = admin.create_row("/users", **NEW_GUARD)
    admin.update_row(f"/users/{user['id']}", email="mia.torres@example.com")

    assert get_error(accept_invitation(anonymous, find_last_code(app))) == (401, "invalid_code")


def test_email_is_locked_after_first_sign_in(admin, guard):
    response = admin.patch(f"/users/{guard.id}", email="other@example.com")

    assert get_error(response) == (422, "email_locked")


def test_user_is_kept_when_invitation_mail_fails(app, admin, monkeypatch):
    fail_mail_delivery(app, monkeypatch)

    assert admin.create_row("/users", **NEW_GUARD)["invitation_sent_at"] is None


def test_resend_reports_mail_failure(app, admin, monkeypatch):
    user = admin.create_row("/users", **NEW_GUARD)
    fail_mail_delivery(app, monkeypatch)

    assert get_error(admin.post(f"/users/{user['id']}/invitation")) == (503, "mail_unavailable")


def test_email_is_unique_across_companies(admin, other_company):
    response = admin.post("/users", **NEW_GUARD | {"email": other_company.guard.email.upper()})

    assert get_error(response) == (422, "email_taken")


def test_employee_number_continues_sequence(admin):
    admin.create_row("/users", **NEW_GUARD, employee_number="2040")

    user = admin.create_row("/users", **NEW_GUARD | {"email": "leo@example.com"})

    assert user["employee_number"] == "2041"


def test_employee_number_is_unique(company, admin, guard):
    company.create_guard(employee_number="7")

    response = admin.patch(f"/users/{guard.id}", employee_number="7")

    assert get_error(response) == (422, "employee_number_taken")


def test_client_user_needs_client(admin):
    assert get_error(admin.post("/users", **NEW_GUARD | {"role": "client"})) == (
        422,
        "invalid_client",
    )


def test_supervisor_cannot_invite_admin(supervisor):
    assert supervisor.post("/users", **NEW_GUARD | {"role": "admin"}).status_code == 403


def test_supervisor_cannot_change_admin(admin, supervisor):
    assert supervisor.patch(f"/users/{admin.id}", full_name="Renamed").status_code == 403


def test_supervisor_cannot_promote_to_admin(supervisor):
    assert supervisor.patch(f"/users/{supervisor.id}", role="admin").status_code == 403


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "supervisor"}])
def test_last_admin_stays(admin, changes):
    assert get_error(admin.patch(f"/users/{admin.id}", **changes)) == (422, "last_admin")


def test_two_admins_cannot_both_step_down(company):
    admins = [company.admin, company.create_user("admin")]

    responses = run_concurrently(
        [lambda user=user: user.patch(f"/users/{user.id}", role="supervisor") for user in admins]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_deactivation_unassigns_future_shifts(company, admin, guard):
    shift = company.create_shift(start_at=START_TIME + timedelta(days=1))

    admin.update_row(f"/users/{guard.id}", active=False)

    assert admin.get_row(f"/shifts/{shift['id']}")["guard_id"] is None


def test_new_role_unassigns_future_shifts(company, admin, guard):
    shift = company.create_shift(start_at=START_TIME + timedelta(days=1))

    admin.update_row(f"/users/{guard.id}", role="supervisor")

    assert admin.get_row(f"/shifts/{shift['id']}")["guard_id"] is None


def test_deactivation_impact_names_shifts_open_entry_and_last_sync(company, admin, guard):
    company.create_shift(start_at=START_TIME + timedelta(days=1))
    guard.apply_item("check_in", shift_id=company.shift["id"])

    assert admin.get_row(f"/users/{guard.id}/deactivation-impact") == {
        "future_shift_count": 1,
        "checked_in_at": "2027-01-11T07:00:00Z",
        "last_sync_at": "2027-01-11T07:00:00Z",
    }


def test_guard_cannot_set_on_duty(guard):
    assert guard.patch("/me", on_duty=True).status_code == 403


def test_archived_client_takes_no_new_user(company, admin):
    admin.delete(f"/clients/{company.client['id']}")
    fields = {"email": "claire@example.com", "full_name": "Claire Dubois", "role": "client"}

    response = admin.post("/users", client_id=company.client["id"], **fields)

    assert get_error(response) == (422, "client_archived")


def test_user_of_archived_client_can_be_deactivated(company, admin):
    user_id = company.client_user.id
    admin.delete(f"/clients/{company.client['id']}")

    assert admin.update_row(f"/users/{user_id}", active=False)["active"] is False


def test_profile_keeps_push_token(guard):
    assert guard.update_row("/me", push_token="device-1")["push_token"] == "device-1"


def test_profile_loses_push_token_to_later_user(guard, other_company):
    guard.update_row("/me", push_token="device-1")

    other_company.guard.update_row("/me", push_token="device-1")

    assert guard.get_row("/me")["push_token"] is None
