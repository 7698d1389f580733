from functools import partial

import pytest

from tests.support.clock import parse_local_time
from tests.support.field import get_result_code
from tests.support.leave import decide_leave, request_leave
from tests.support.races import run_interleaved
from tests.support.scheduling import add_shift
from tests.support.timesheets import (
    LAST_WEEK,
    approve_last_week,
    edit_entry,
    get_timesheet,
    open_entry,
    work_shift,
)
from watchpost.timesheets import period_service

HOUR = 60


@pytest.fixture
def worked_week(company, admin, guard):
    """Has a break, overtime, and a night across each of its boundaries."""
    admin.update_row("/company", weekly_hour_limit=10)
    work_shift(company, "2027-01-03 22:00", "06:00")
    entry_id = work_shift(company, "2027-01-05 08:00", "16:00")
    start_at, end_at = parse_local_time("2027-01-05 12:00"), parse_local_time("2027-01-05 12:30")
    breaks = [{"start_at": start_at, "end_at": end_at}]
    admin.update_row(f"/time-entries/{entry_id}", breaks=breaks, edit_reason="Gate log")
    work_shift(company, "2027-01-10 22:00", "06:00")


def sync_during_approval(company, item_type, **payload):
    """Returns the code of an item that arrives after the approval has read its entries."""
    return run_interleaved(
        partial(approve_last_week, company.admin),
        partial(get_result_code, company.guard, item_type, **payload),
        before=period_service.add_period,
    )


@pytest.mark.usefixtures("worked_week")
def test_approval_keeps_figures(company, admin):
    expected = get_timesheet(company) | {"is_locked": True}

    approve_last_week(admin)

    assert get_timesheet(company) == expected


@pytest.mark.usefixtures("worked_week")
@pytest.mark.parametrize(
    "setting",
    [
        {"breaks_paid": False},
        {"weekly_hour_limit": 40},
        {"first_weekday": 6},
        {"timezone": "America/New_York"},
        {"timezone": "Asia/Tokyo"},
    ],
)
def test_setting_does_not_move_approved_figures(company, admin, setting):
    approve_last_week(admin)
    expected = get_timesheet(company)

    admin.update_row("/company", **setting)

    assert get_timesheet(company) == expected


@pytest.mark.usefixtures("worked_week")
@pytest.mark.parametrize("timezone", ["America/New_York", "Asia/Tokyo"])
def test_new_time_zone_counts_each_hour_beside_period_once(company, admin, timezone):
    approve_last_week(admin)

    admin.update_row("/company", timezone=timezone)

    assert get_timesheet(company, "2027-01-01", "2027-01-13")["worked_minutes"] == 24 * HOUR


def test_adjoining_period_can_be_approved_in_new_time_zone(admin):
    approve_last_week(admin)
    admin.update_row("/company", timezone="America/New_York")

    response = admin.post("/pay-periods", from_date="2026-12-28", to_date="2027-01-03")

    assert response.status_code == 201


def test_edit_earlier_in_week_does_not_move_approved_overtime(company, admin):
    admin.update_row("/company", weekly_hour_limit=10)
    entry_id = work_shift(company, "2027-01-04 08:00")
    work_shift(company, "2027-01-07 08:00")
    admin.create_row("/pay-periods", from_date="2027-01-06", to_date="2027-01-10")

    edit_entry(admin, entry_id, check_out_at="2027-01-04 09:00")

    assert get_timesheet(company, from_date="2027-01-06")["overtime_minutes"] == 6 * HOUR


def test_new_shift_does_not_move_approved_planned_time(company, admin):
    approve_last_week(admin)

    add_shift(company, "2027-01-05 08:00", "16:00")

    assert admin.get_row("/timesheets", **LAST_WEEK)["planned_minutes"] == 0


def test_revoked_leave_stays_in_approved_period(company, admin, guard, clock):
    request = request_leave(guard, "2027-01-15", "2027-01-22")
    decide_leave(admin, request, "approved")
    clock.advance(days=7)
    admin.create_row("/pay-periods", from_date="2027-01-11", to_date="2027-01-17")

    admin.post(f"/leave-requests/{request['id']}/revoke")

    assert get_timesheet(company, "2027-01-11", "2027-01-24")["leave_day_count"] == 3


@pytest.mark.usefixtures("worked_week")
def test_reopened_period_follows_current_settings(company, admin):
    period = approve_last_week(admin)
    admin.update_row("/company", breaks_paid=False)

    admin.post(f"/pay-periods/{period['id']}/reopen", reason="Breaks are unpaid")

    assert get_timesheet(company)["worked_minutes"] == 15.5 * HOUR


def test_check_in_during_approval_is_rejected(company):
    shift = add_shift(company, "2027-01-05 08:00", "16:00")
    payload = {"shift_id": shift["id"], "occurred_at": shift["start_at"]}

    code = sync_during_approval(company, "check_in", **payload)

    assert code == "period_locked"


def test_check_out_during_approval_is_rejected(company):
    entry_id = open_entry(company, "2027-01-03 15:00", "23:00")
    payload = {"time_entry_id": entry_id, "occurred_at": parse_local_time("2027-01-04 00:30")}

    code = sync_during_approval(company, "check_out", **payload)

    assert code == "period_locked"
