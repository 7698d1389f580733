"""The states in which a guard may know a shift, since a phone that is offline misses changes."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from watchpost.core.rows import list_rows
from watchpost.scheduling.models import Shift, ShiftRevision, ShiftStatus
from watchpost.timekeeping.models import TimeEntry

CHECK_IN_LEAD_TIME = timedelta(minutes=15)

_UNPUBLISHED_STATUSES = (ShiftStatus.DRAFT, ShiftStatus.CANCELLED)
_SELECT_PUBLISHED_REVISIONS = (
    select(ShiftRevision)
    .where(
        ShiftRevision.shift_id == bindparam("shift_id"),
        ShiftRevision.guard_id == bindparam("guard_id"),
        ShiftRevision.status.not_in(_UNPUBLISHED_STATUSES),
    )
    .order_by(ShiftRevision.updated_at)
)


@dataclass(frozen=True)
class ShiftPlan:
    site_id: UUID
    start_at: datetime
    end_at: datetime
    replaced_at: datetime | None = field(default=None, compare=False)

    def allows_check_in(self, occurred_at: datetime) -> bool:
        return self.start_at - CHECK_IN_LEAD_TIME <= occurred_at < self.end_at


def find_current_plan(guard_id: UUID, shift: Shift) -> ShiftPlan | None:
    """Returns None if the shift was withdrawn, cancelled or given to someone else."""
    if shift.guard_id != guard_id or shift.status in _UNPUBLISHED_STATUSES:
        return None
    return ShiftPlan(shift.site_id, shift.start_at, shift.end_at)


def list_shift_plans(guard_id: UUID, shift: Shift) -> list[ShiftPlan]:
    """Returns every plan that was published to the guard, oldest first."""
    plans = [
        ShiftPlan(revision.site_id, revision.start_at, revision.end_at, revision.created_at)
        for revision in list_rows(_SELECT_PUBLISHED_REVISIONS, shift_id=shift.id, guard_id=guard_id)
    ]
    current_plan = find_current_plan(guard_id, shift)
    return [*plans, current_plan] if current_plan else plans


def is_entry_on_current_plan(entry: TimeEntry, shift: Shift) -> bool:
    """False if the shift has gone to another guard, site or day, and so is still to be worked."""
    plan = find_current_plan(entry.guard_id, shift)
    return (
        plan is not None
        and plan.site_id == entry.site_id
        and plan.start_at < entry.planned_end_at
        and plan.end_at > entry.planned_start_at
    )
