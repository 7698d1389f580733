from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.http import get_body, get_error, list_push_types

CONTACTS = [{"name": "Site manager", "phone": "+49 40 1234"}]


@pytest.fixture
def path(company):
    return f"/sites/{company.shift['site_id']}/instructions"


@pytest.fixture
def instruction(admin, path):
    return get_body(admin.put(path, text="Lock gate B.", emergency_contacts=CONTACTS))


def get_briefing(guard):
    [briefing] = guard.get_row("/me/offline-snapshot")["site_briefings"]
    return briefing


def acknowledge_instruction(guard, instruction):
    guard.apply_item("instruction_acknowledgement", instruction_id=instruction["id"])


def list_acknowledgement_times(admin, path):
    return [reader["acknowledged_at"] for reader in admin.get_row(path)["readers"]]


def create_later_guard(company, hours):
    guard = company.create_guard()
    company.create_shift(guard_id=guard.id, start_at=START_TIME + timedelta(hours=hours))
    return guard


def write_note(company):
    company.guard.apply_item("handover_note", site_id=company.shift["site_id"], text="Gate sticks")


def test_snapshot_holds_current_instructions(guard, instruction):
    assert get_briefing(guard)["instruction"] == instruction


@pytest.mark.usefixtures("instruction")
def test_new_version_notifies_scheduled_guard(guard, pushes):
    assert list_push_types(pushes, guard)[-1] == "instructions_changed"


def test_admin_sees_who_has_acknowledged(company, admin, guard, path, instruction):
    create_later_guard(company, hours=8)

    acknowledge_instruction(guard, instruction)

    assert list_acknowledgement_times(admin, path) == ["2027-01-11T07:00:00Z", None]


def test_first_acknowledgement_stands(admin, guard, path, instruction, clock):
    acknowledge_instruction(guard, instruction)
    clock.advance(hours=1)

    acknowledge_instruction(guard, instruction)

    assert list_acknowledgement_times(admin, path) == ["2027-01-11T07:00:00Z"]


def test_acknowledgement_of_earlier_version_does_not_count(admin, guard, path, instruction):
    admin.put(path, text="Lock gates A and B.")

    acknowledge_instruction(guard, instruction)

    assert get_briefing(guard)["acknowledged_at"] is None


def test_unchanged_content_adds_no_version(admin, path, instruction):
    response = admin.put(path, text=instruction["text"], emergency_contacts=CONTACTS)

    assert response.json["version"] == 1


@pytest.mark.usefixtures("instruction")
def test_edit_of_stale_version_is_refused(admin, path):
    response = admin.put(path, text="Leave gate B open.", expected_version=0)

    assert get_error(response) == (422, "stale_instruction")


def test_guard_of_other_site_cannot_acknowledge(company, instruction):
    guard = company.create_guard()
    item = guard.build_item("instruction_acknowledgement", instruction_id=instruction["id"])

    assert guard.sync_items(item)[0]["code"] == "not_found"


def test_next_guard_reads_handover_note(company):
    next_guard = create_later_guard(company, hours=8)

    write_note(company)

    [note] = get_briefing(next_guard)["handover_notes"]
    assert (note["guard_name"], note["text"]) == ("Jonas Weber", "Gate sticks")


def test_handover_note_notifies_only_current_and_next_guards(company, pushes):
    guards = [company.guard, *(create_later_guard(company, hours) for hours in (0, 8, 16))]

    write_note(company)

    push_counts = [list_push_types(pushes, guard).count("handover_note") for guard in guards]
    assert push_counts == [0, 1, 1, 0]


def test_snapshot_omits_notes_older_than_a_week(company, clock):
    later_guard = create_later_guard(company, hours=8 * 24)
    write_note(company)

    clock.advance(days=7)

    assert get_briefing(later_guard)["handover_notes"] == []


def test_admin_lists_handover_notes(company, admin):
    write_note(company)

    [note] = admin.list_rows(f"/sites/{company.site['id']}/handover-notes")

    assert note["text"] == "Gate sticks"


def test_guard_of_other_site_cannot_write_note(company):
    guard = company.create_guard()
    item = guard.build_item("handover_note", site_id=company.site["id"], text="Hello")

    assert guard.sync_items(item)[0]["code"] == "not_found"
