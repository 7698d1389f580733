import pytest

from tests.support.field import check_in, get_result_code


@pytest.fixture
def entry_id(company, guard):
    return check_in(guard, company.shift)


def test_break_keeps_start_and_end(guard, clock, entry_id):
    break_id = guard.apply_item("break_start", time_entry_id=entry_id)
    clock.advance(minutes=30)

    guard.apply_item("break_end", time_entry_id=entry_id)

    assert guard.get_row(f"/time-entries/{entry_id}")["breaks"] == [
        {"id": break_id, "start_at": "2027-01-11T07:00:00Z", "end_at": "2027-01-11T07:30:00Z"}
    ]


def test_second_open_break_is_rejected(guard, entry_id):
    guard.apply_item("break_start", time_entry_id=entry_id)

    assert get_result_code(guard, "break_start", time_entry_id=entry_id) == "break_open"


def test_break_end_needs_open_break(guard, entry_id):
    assert get_result_code(guard, "break_end", time_entry_id=entry_id) == "no_open_break"
