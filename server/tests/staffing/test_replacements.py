from tests.support.scheduling import add_shift, start_shift


def list_replacements(company, shift):
    return company.admin.list_rows(f"/shifts/{shift['id']}/replacements")


def test_ranking_orders_by_findings_then_site_then_hours(company):
    names = ["Knows the site", "No hours", "Some hours", "Short rest", "Working"]
    familiar, _idle, busy, tired, working = [company.create_guard(name) for name in names]
    start_shift(company, add_shift(company, "2027-01-11 07:00", "15:00", guard_id=familiar.id))
    add_shift(company, "2027-01-15 08:00", "12:00", guard_id=busy.id)
    add_shift(company, "2027-01-12 22:00", "02:00", guard_id=tired.id)
    add_shift(company, "2027-01-13 10:00", "12:00", guard_id=working.id)

    replacements = list_replacements(company, add_shift(company, "2027-01-13 08:00", "16:00"))

    assert [replacement["full_name"] for replacement in replacements] == names


def test_ranking_puts_an_invited_guard_after_one_who_has_joined(company):
    company.admin.create_row("/users", role="guard", full_name="Invited", email="new@example.com")
    company.create_guard("Joined")

    replacements = list_replacements(company, add_shift(company, "2027-01-13 08:00", "16:00"))

    assert [replacement["full_name"] for replacement in replacements] == ["Joined", "Invited"]


def test_ranking_gives_the_reason_against_a_guard(company):
    add_shift(company, "2027-01-12 22:00", "02:00", guard_id=company.create_guard().id)

    [replacement] = list_replacements(company, add_shift(company, "2027-01-13 08:00", "16:00"))

    assert [finding["message"] for finding in replacement["findings"]] == [
        "Priya Shah would rest only 6 h. The minimum is 11 h."
    ]


def test_ranking_leaves_out_deactivated_guards(company):
    company.create_guard(active=False)

    assert list_replacements(company, company.shift) == []
