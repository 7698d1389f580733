import pytest

from tests.support.http import get_error, run_concurrently
from tests.support.imports import confirm_import, list_problems, post_import, preview_import
from tests.support.mail import fail_mail_delivery

STAFF_FILE = "Name,E-mail\nNora Lind,nora@example.com\nOmar Said,omar@example.com\n"


def list_guards(admin, field_name="full_name"):
    return [user[field_name] for user in admin.list_rows("/users", role="guard")]


def test_preview_stores_nothing(admin):
    assert preview_import(admin, "staff", STAFF_FILE)["new_count"] == 2
    assert list_guards(admin) == []


def test_import_creates_guards_by_default(admin):
    confirm_import(admin, "staff", STAFF_FILE)

    assert list_guards(admin) == ["Nora Lind", "Omar Said"]


def test_repeated_import_creates_and_sends_nothing(admin):
    confirm_import(admin, "staff", STAFF_FILE)

    result = confirm_import(admin, "staff", STAFF_FILE.upper(), send_invitations="true")

    assert result == {"created_count": 0, "existing_count": 2, "invitation_count": 0}


def test_simultaneous_imports_create_each_row_once(admin):
    results = run_concurrently([lambda: confirm_import(admin, "staff", STAFF_FILE)] * 3)

    assert sorted(result["created_count"] for result in results) == [0, 0, 2]


def test_one_invalid_row_stops_the_whole_import(admin):
    response = post_import(admin, "/imports", "staff", STAFF_FILE + "Pia Roth,pia\n")

    assert get_error(response) == (422, "invalid_rows")
    assert list_guards(admin) == []


def test_import_sends_no_invitation_by_default(admin, mails):
    confirm_import(admin, "staff", STAFF_FILE)

    assert mails == []


def test_import_sends_invitations_on_request(admin, mails):
    confirm_import(admin, "staff", STAFF_FILE, send_invitations="true")

    assert [mail.to for mail in mails] == ["nora@example.com", "omar@example.com"]


def test_failed_mail_keeps_the_imported_staff(app, admin, monkeypatch):
    fail_mail_delivery(app, monkeypatch)

    confirm_import(admin, "staff", STAFF_FILE, send_invitations="true")

    assert list_guards(admin, "invitation_sent_at") == [None, None]


def test_supervisor_cannot_import_an_admin(supervisor):
    content = "Name,E-mail,Role\nNora Lind,nora@example.com,Administrator"

    assert list_problems(preview_import(supervisor, "staff", content)) == [(2, "Role", "forbidden")]
    assert post_import(supervisor, "/imports", "staff", content).status_code == 422


def test_preview_names_each_problem(admin, other_company):
    content = f"""Name,E-mail,Role,Phone,Employee number
        Nora Lind,nora@example.com,,,7
        ,omar,Client,call me,
        Nora Again,NORA@example.com,,,
        Pia Roth,pia@example.com,,,7
        Quinn Ames,{other_company.admin.email},,,"""

    assert list_problems(preview_import(admin, "staff", content)) == [
        (3, "Role", "unknown_role"),
        (3, "E-mail", "invalid_input"),
        (3, "Name", "invalid_input"),
        (3, "Phone", "invalid_input"),
        (4, "E-mail", "duplicate_row"),
        (5, "Employee number", "employee_number_taken"),
        (6, "E-mail", "email_taken"),
    ]


def test_generated_employee_number_avoids_those_of_later_rows(admin):
    content = "Name,E-mail,Employee number\nNora,nora@example.com,\nOmar,omar@example.com,1001"

    confirm_import(admin, "staff", content)

    assert list_guards(admin, "employee_number") == ["1002", "1001"]


@pytest.mark.parametrize("number", ["7.001", "7,001", "7001.0", "7.00E+03"])
def test_reformatted_employee_number_is_refused(admin, number):
    content = f"Name;E-mail;Employee number\nNora;nora@example.com;{number}"

    preview = preview_import(admin, "staff", content)

    assert list_problems(preview) == [(2, "Employee number", "ambiguous_number")]


def test_first_and_last_name_columns_are_joined(admin):
    confirm_import(admin, "staff", "Name;Vorname;E-Mail\nMüller;Jörg;joerg@example.com")

    assert list_guards(admin) == ["Jörg Müller"]
