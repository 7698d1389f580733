"""Three pending requests, some decided ones, and approved leave that opens Leo's shifts."""

from datetime import timedelta

from dev.seed.company import Sample
from watchpost.core.local_time import get_local_date
from watchpost.core.rows import add_rows
from watchpost.leave.models import LeaveRequest, LeaveStatus, LeaveType
from watchpost.leave.queries import get_affected_shifts

# The guard, the first and last day counted from today, the type, the status and the reason.
_REQUESTS = [
    ("jonas", -40, -34, "vacation", "approved", "Hiking in the Harz."),
    ("jonas", -12, -12, "other", "rejected", "Moving house."),
    ("amara", 17, 21, "vacation", "rejected", None),
    ("leo", 4, 7, "vacation", "approved", "My sister's wedding."),
    ("jonas", 38, 49, "vacation", "approved", None),
    ("jonas", 7, 11, "vacation", "pending", "Family visit, booked last summer."),
    ("priya", 6, 6, "sick", "pending", None),
    ("sam", 28, 29, "other", "pending", "Licence renewal course."),
]


def seed(sample: Sample) -> None:
    today = get_local_date(sample.current_time, sample.company.zone)
    requests = []
    for index, (guard_key, first_day, last_day, leave_type, status, reason) in enumerate(_REQUESTS):
        age = timedelta(days=max(-first_day, 0), hours=9 * (len(_REQUESTS) - index))
        request = LeaveRequest(
            guard_id=sample.users[guard_key].id,
            from_date=today + timedelta(days=first_day),
            to_date=today + timedelta(days=last_day),
            type=LeaveType(leave_type),
            status=LeaveStatus(status),
            reason=reason,
            created_at=sample.current_time - age,
        )
        if request.status != LeaveStatus.PENDING:
            request.decided_by = sample.users["admin"].id
            request.decided_at = request.created_at + timedelta(hours=3)
        if request.status == LeaveStatus.REJECTED:
            request.decision_reason = "Two colleagues are already away then."
        requests.append(request)
    add_rows(requests)

    approved = [request for request in requests if request.status == LeaveStatus.APPROVED]
    for shifts in get_affected_shifts(approved).values():
        for shift in shifts:
            shift.guard_id = None
