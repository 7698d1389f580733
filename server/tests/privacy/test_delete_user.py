from datetime import timedelta

from tests.support.companies import SITE_POSITION
from tests.support.http import get_error


def delete_account(admin, user):
    user.create_row("/me/deletion-request")
    response = admin.delete(f"/users/{user.id}")
    assert response.status_code == 204, response.text


def test_deletion_keeps_only_the_employee_number(company, admin):
    guard = company.create_guard(phone="+49 40 123456", employee_number="1004")

    delete_account(admin, guard)

    user = admin.get_row(f"/users/{guard.id}")
    assert (user["full_name"], user["email"], user["phone"], user["employee_number"]) == (
        "Former employee 1004",
        None,
        None,
        "1004",
    )


def test_deleted_client_user_gets_a_neutral_name(company, admin):
    delete_account(admin, company.client_user)

    assert admin.get_row(f"/users/{company.client_user.id}")["full_name"] == "Deleted user"


def test_deletion_signs_the_user_out(admin, guard):
    delete_account(admin, guard)

    assert guard.get("/me").status_code == 401


def test_deletion_completes_the_request(admin, guard):
    delete_account(admin, guard)

    assert admin.list_rows("/deletion-requests") == []


def test_deletion_unassigns_future_shifts(company, admin, guard, clock):
    shift = company.create_shift(start_at=clock.get_time() + timedelta(days=1))

    delete_account(admin, guard)

    assert admin.get_row(f"/shifts/{shift['id']}")["guard_id"] is None


def test_deletion_keeps_time_entries(company, admin, guard):
    entry_id = guard.apply_item("check_in", shift_id=company.shift["id"], **SITE_POSITION)

    delete_account(admin, guard)

    assert [entry["id"] for entry in admin.list_rows("/time-entries")] == [entry_id]


def test_deletion_removes_the_name_from_other_inboxes(admin, guard):
    guard.create_row("/leave-requests", from_date="2027-02-01", to_date="2027-02-02", type="other")

    delete_account(admin, guard)

    inbox_text = admin.get("/notifications").text
    assert "Former employee" in inbox_text
    assert guard.full_name not in inbox_text


def test_deleted_users_email_can_be_invited_again(admin, guard):
    delete_account(admin, guard)

    response = admin.post("/users", email=guard.email, full_name="Jonas Weber", role="guard")

    assert response.status_code == 201


def test_deactivated_user_can_be_deleted_without_a_request(admin, guard):
    admin.update_row(f"/users/{guard.id}", active=False)

    assert admin.delete(f"/users/{guard.id}").status_code == 204


def test_active_user_without_a_request_cannot_be_deleted(admin, guard):
    assert get_error(admin.delete(f"/users/{guard.id}")) == (422, "user_active")


def test_deleted_user_cannot_be_reactivated(admin, guard):
    delete_account(admin, guard)

    assert admin.patch(f"/users/{guard.id}", active=True).status_code == 404


def test_admin_who_became_the_last_one_cannot_be_deleted(company, admin):
    second_admin = company.create_user("admin")
    admin.create_row("/me/deletion-request")
    admin.update_row(f"/users/{second_admin.id}", active=False)

    assert get_error(admin.delete(f"/users/{admin.id}")) == (422, "last_admin")
