"""Times are company-local, as `2027-01-04 08:00`. The week before `START_TIME` is `LAST_WEEK`."""

from tests.support.clock import parse_local_time
from tests.support.field import check_in, check_out
from tests.support.scheduling import add_shift

LAST_WEEK = {"from_date": "2027-01-04", "to_date": "2027-01-10"}


def record_check_in(guard, shift, occurred_at=None, **fields):
    return check_in(guard, shift, occurred_at=occurred_at or shift["start_at"], **fields)


def record_check_out(guard, entry_id, local_time):
    check_out(guard, entry_id, occurred_at=parse_local_time(local_time))


def open_entry(company, start="2027-01-04 08:00", end="16:00", **check_in_fields):
    return record_check_in(company.guard, add_shift(company, start, end), **check_in_fields)


def work_shift(company, start="2027-01-04 08:00", end="16:00", guard=None, **shift_fields):
    """Records a shift that was worked exactly as planned, and returns the entry's id."""
    guard = guard or company.guard
    shift = add_shift(company, start, end, guard_id=guard.id, **shift_fields)
    entry_id = record_check_in(guard, shift)
    check_out(guard, entry_id, occurred_at=shift["end_at"])
    return entry_id


def check_out_late(company):
    """Returns the id of an entry for 08:00 to 16:00 that was checked out at 23:00."""
    entry_id = open_entry(company)
    record_check_out(company.guard, entry_id, "2027-01-04 23:00")
    return entry_id


def request_check_out(guard, entry_id, local_time="2027-01-04 16:30", **fields):
    check_out_at = parse_local_time(local_time)
    return guard.apply_item(
        "correction_request", time_entry_id=entry_id, check_out_at=check_out_at, **fields
    )


def request_missing_entry(company):
    shift = add_shift(company, "2027-01-05 08:00", "16:00")
    times = {"check_in_at": shift["start_at"], "check_out_at": shift["end_at"]}
    return company.guard.apply_item("correction_request", shift_id=shift["id"], **times)


def edit_entry(admin, entry_id, **local_times):
    times = {name: parse_local_time(value) for name, value in local_times.items()}
    return admin.patch(f"/time-entries/{entry_id}", edit_reason="Gate log", **times)


def get_record(user, entry_id):
    return user.get_row(f"/time-entries/{entry_id}/record")


def get_timesheet(company, from_date="2027-01-04", to_date="2027-01-10"):
    path = f"/timesheets/{company.guard.id}"
    return company.admin.get_row(path, from_date=from_date, to_date=to_date)


def approve_last_week(admin):
    return admin.create_row("/pay-periods", **LAST_WEEK)


def list_rejected_ids(admin):
    return [item["id"] for item in admin.list_rows("/review-queue/rejected-items")]
