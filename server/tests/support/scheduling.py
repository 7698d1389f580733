from datetime import date, timedelta
from uuid import UUID

from tests.support.clock import parse_local_time
from watchpost.core.rows import add_row, get_row
from watchpost.leave.models import LeaveRequest, LeaveStatus, LeaveType
from watchpost.scheduling.models import Shift
from watchpost.scheduling.service import mark_shift_started


def build_times(start, end):
    """`start` is a company-local `2027-01-11 22:00`, and `end` the next `06:00` after it."""
    start_at = parse_local_time(start)
    end_date = start_at.date() + timedelta(days=1 if end <= start[-5:] else 0)
    return {"start_at": start_at, "end_at": parse_local_time(f"{end_date} {end}")}


def post_shift(company, start, end, **fields):
    """Returns the response to a published shift of `company.guard`."""
    defaults = {"site_id": company.site["id"], "guard_id": company.guard.id, "status": "published"}
    return company.admin.post("/shifts", **defaults | build_times(start, end) | fields)


def add_shift(company, start, end, **fields):
    return company.create_shift(**build_times(start, end) | fields)


def start_shift(company, shift):
    with company.open_transaction():
        mark_shift_started(get_row(Shift, UUID(shift["id"])))


def add_leave(company, from_date, to_date, status=LeaveStatus.APPROVED):
    guard_id = UUID(company.guard.id)
    with company.open_transaction():
        add_row(
            LeaveRequest(
                guard_id=guard_id,
                from_date=date.fromisoformat(from_date),
                to_date=date.fromisoformat(to_date),
                type=LeaveType.VACATION,
                status=status,
            )
        )
