from tests.support.clock import parse_local_time
from tests.support.http import get_body
from tests.support.scheduling import add_shift
from watchpost.core.rows import add_row
from watchpost.staffing.models import FillProposal

WEEK = {
    "range_start": parse_local_time("2027-01-11 00:00"),
    "range_end": parse_local_time("2027-01-18 00:00"),
}
LICENCE = {"type": "First aid", "number": "FA-1", "expiry_date": "2028-01-01"}


def add_open_shift(company, start="2027-01-12 08:00", end="16:00", **fields):
    return add_shift(company, start, end, guard_id=None, **fields)


def get_owner_id(company, shift):
    return company.admin.get_row(f"/shifts/{shift['id']}")["guard_id"]


def add_licence(guard, **fields):
    return guard.create_row(f"/users/{guard.id}/licences", **LICENCE | fields)


def set_availability(guard, **fields):
    return get_body(guard.put(f"/users/{guard.id}/availability", **fields))


def add_request(guard, kind, shift, **fields):
    return guard.create_row("/shift-requests", kind=kind, shift_id=shift["id"], **fields)


def add_swap(company, guard, colleague):
    """Returns the request of `guard` to swap a Tuesday shift for a Thursday shift."""
    shift = add_shift(company, "2027-01-12 08:00", "16:00", guard_id=guard.id)
    other_shift = add_shift(company, "2027-01-14 08:00", "16:00", guard_id=colleague.id)
    return add_request(guard, "swap", shift, swap_shift_id=other_shift["id"])


def add_proposal(company, status):
    """Stores an empty proposal without running the solver."""
    with company.open_transaction():
        return str(add_row(FillProposal(status=status, **WEEK)).id)


def fill_week(planner):
    proposal = planner.create_row("/fill-proposals", **WEEK)
    return planner.get_row(f"/fill-proposals/{proposal['id']}")
