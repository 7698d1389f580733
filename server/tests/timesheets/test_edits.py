import pytest

from tests.support.clock import parse_local_time
from tests.support.field import get_result_code
from tests.support.http import get_error, list_push_types
from tests.support.scheduling import add_shift, build_times
from tests.support.timesheets import (
    edit_entry,
    get_record,
    get_timesheet,
    open_entry,
    work_shift,
)


def post_entry(admin, shift):
    times = {"check_in_at": shift["start_at"], "check_out_at": shift["end_at"]}
    return admin.post("/time-entries/manual", shift_id=shift["id"], edit_reason="Gate log", **times)


def replace_breaks(admin, entry_id, *spans):
    breaks = [build_times(f"2027-01-04 {start}", end) for start, end in spans]
    return admin.patch(f"/time-entries/{entry_id}", breaks=breaks, edit_reason="Gate log")


def test_edit_changes_worked_time(company, admin):
    edit_entry(admin, work_shift(company), check_out_at="2027-01-04 17:00")

    assert get_timesheet(company)["worked_minutes"] == 540


def test_edit_answers_editor_and_reason(company, admin):
    body = edit_entry(admin, work_shift(company), check_out_at="2027-01-04 17:00").json

    assert (body["edited_by"], body["edit_reason"]) == (admin.id, "Gate log")


@pytest.mark.parametrize("reason_field", [{}, {"edit_reason": "  "}])
def test_edit_requires_reason(company, admin, reason_field):
    path = f"/time-entries/{work_shift(company)}"

    response = admin.patch(path, check_out_at="2027-01-04T16:00Z", **reason_field)

    assert list(response.json["field_errors"]) == ["edit_reason"]


def test_guard_sees_original_values_of_every_edit(company, admin, guard, clock):
    entry_id = work_shift(company)
    edit_entry(admin, entry_id, check_out_at="2027-01-04 17:00")
    clock.advance(minutes=1)
    edit_entry(admin, entry_id, check_out_at="2027-01-04 18:00")

    edits = get_record(guard, entry_id)["edits"]

    assert [(edit["original_values"]["check_out_at"], edit["reason"]) for edit in edits] == [
        ("2027-01-04T16:00:00Z", "Gate log"),
        ("2027-01-04T15:00:00Z", "Gate log"),
    ]


def test_edit_notifies_guard(company, admin, guard, pushes):
    edit_entry(admin, work_shift(company), check_in_at="2027-01-04 07:30")

    assert list_push_types(pushes, guard)[-1] == "time_entry_edited"


def test_guard_cannot_read_record_of_colleague(company, guard):
    entry_id = work_shift(company, guard=company.create_guard())

    assert guard.get(f"/time-entries/{entry_id}/record").status_code == 404


@pytest.mark.parametrize(
    ("check_out_at", "expected_code"),
    [
        ("2027-01-10 19:00", "invalid_entry_duration"),
        ("2027-01-11 20:01", "invalid_entry_duration"),
        ("2027-01-11 09:00", "entry_in_future"),
    ],
)
def test_edit_rejects_impossible_check_out(company, admin, check_out_at, expected_code):
    entry_id = work_shift(company, "2027-01-10 20:00", "04:00")

    assert get_error(edit_entry(admin, entry_id, check_out_at=check_out_at)) == (422, expected_code)


@pytest.mark.parametrize(("time", "expected_status"), [("18:00", 200), ("18:01", 422)])
def test_edit_may_adjoin_but_not_overlap_next_entry(company, admin, time, expected_status):
    entry_id = work_shift(company)
    work_shift(company, "2027-01-04 18:00", "22:00")

    response = edit_entry(admin, entry_id, check_out_at=f"2027-01-04 {time}")

    assert response.status_code == expected_status


def test_closing_entry_completes_its_shift(company, admin):
    entry = edit_entry(admin, open_entry(company), check_out_at="2027-01-04 16:00").json

    assert admin.get_row(f"/shifts/{entry['shift_id']}")["status"] == "completed"


def test_late_check_out_does_not_overwrite_edit(company, admin, guard):
    entry_id = open_entry(company)
    edit_entry(admin, entry_id, check_out_at="2027-01-04 16:00")
    occurred_at = parse_local_time("2027-01-04 17:00")

    guard.sync_items(guard.build_item("check_out", time_entry_id=entry_id, occurred_at=occurred_at))

    assert get_timesheet(company)["worked_minutes"] == 480


def test_audit_row_keeps_replaced_breaks(company, admin, clock):
    entry_id = work_shift(company)
    replace_breaks(admin, entry_id, ("12:00", "12:30"))
    clock.advance(minutes=1)

    replace_breaks(admin, entry_id)

    assert get_record(admin, entry_id)["edits"][0]["original_values"]["breaks"] == [
        {"start_at": "2027-01-04T11:00:00Z", "end_at": "2027-01-04T11:30:00Z"}
    ]


@pytest.mark.parametrize(
    "spans",
    [[("07:30", "08:30")], [("15:45", "16:15")], [("12:00", "12:30"), ("12:15", "12:45")]],
)
def test_edit_rejects_break_outside_entry_or_inside_another(company, admin, spans):
    assert get_error(replace_breaks(admin, work_shift(company), *spans)) == (422, "invalid_break")


def test_created_entry_replaces_missed_shift(company, admin):
    post_entry(admin, add_shift(company, "2027-01-04 08:00", "16:00"))

    timesheet = get_timesheet(company)

    assert (timesheet["worked_minutes"], timesheet["missed_shifts"]) == (480, [])


def test_created_entry_is_audited(company, admin):
    entry = post_entry(admin, add_shift(company, "2027-01-04 08:00", "16:00")).json

    [edit] = get_record(admin, entry["id"])["edits"]

    assert (edit["action"], edit["original_values"]) == ("created", None)


@pytest.mark.parametrize("fields", [{"guard_id": None}, {"status": "draft"}])
def test_entry_needs_published_shift_with_guard(company, admin, fields):
    shift = add_shift(company, "2027-01-04 08:00", "16:00", **fields)

    assert get_error(post_entry(admin, shift)) == (422, "shift_not_assigned")


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [("09:00", "17:00", "time_entry_edited"), ("00:00", "08:00", None), ("16:00", "22:00", None)],
)
def test_late_check_in_does_not_repeat_hours_entered_on_other_shift(
    company, admin, guard, start, end, expected_code
):
    shift = add_shift(company, "2027-01-04 08:00", "16:00")
    admin.update_row(f"/shifts/{shift['id']}", status="cancelled")
    post_entry(admin, add_shift(company, f"2027-01-04 {start}", end))

    occurred_at = parse_local_time("2027-01-04 07:55")
    code = get_result_code(guard, "check_in", shift_id=shift["id"], occurred_at=occurred_at)

    assert code == expected_code
