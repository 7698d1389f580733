from collections.abc import Sequence
from uuid import UUID

from watchpost.scheduling.models import Shift, ShiftStatus


def cancel_shifts(actor_id: UUID, shifts: Sequence[Shift]) -> None:
    for shift in shifts:
        shift.status = ShiftStatus.CANCELLED


def unassign_shifts(actor_id: UUID, shifts: Sequence[Shift]) -> None:
    for shift in shifts:
        shift.guard_id = None
