"""A guard who is offline works a shift that a planner has moved meanwhile."""

from datetime import timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.field import check_in, check_out


def move_shift(company, hour_count):
    start_at = START_TIME + timedelta(hours=hour_count)
    path = f"/shifts/{company.shift['id']}"
    company.admin.update_row(path, start_at=start_at, end_at=start_at + timedelta(hours=8))


def work_original_shift(company):
    entry_id = check_in(company.guard, company.shift)
    check_out(company.guard, entry_id, occurred_at=company.shift["end_at"])
    return company.guard.get_row(f"/time-entries/{entry_id}")


def get_shift_status(company):
    return company.admin.get_row(f"/shifts/{company.shift['id']}")["status"]


@pytest.mark.parametrize(("hour_count", "expected_status"), [(2, "completed"), (24, "published")])
def test_only_overlapping_work_completes_moved_shift(company, hour_count, expected_status):
    move_shift(company, hour_count)

    work_original_shift(company)

    assert get_shift_status(company) == expected_status


def test_work_at_former_site_leaves_shift_unstarted(company, admin, clock):
    shift, site_id = company.shift, company.create_site()["id"]
    clock.advance(minutes=1)
    admin.update_row(f"/shifts/{shift['id']}", site_id=site_id)

    check_in(company.guard, shift, occurred_at=START_TIME)

    assert get_shift_status(company) == "published"


def test_entry_keeps_its_planned_end_when_shift_moves_to_next_day(company):
    move_shift(company, 24)

    entry = work_original_shift(company)

    assert entry["planned_end_at"] == company.shift["end_at"]
