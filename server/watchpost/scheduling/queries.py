from datetime import datetime

from sqlalchemy import Select, select

from watchpost.core.clock import get_current_time
from watchpost.scheduling.models import MAX_SHIFT_DURATION, Shift, ShiftStatus


def select_shifts_in_range(range_start: datetime, range_end: datetime) -> Select[Shift]:
    """Selects the shifts, of any status, that overlap the half-open range."""
    return select(Shift).where(
        # The lower bound on start_at keeps the index scan independent of the history's size.
        Shift.start_at > range_start - MAX_SHIFT_DURATION,
        Shift.start_at < range_end,
        Shift.end_at > range_start,
    )


def select_future_shifts() -> Select[Shift]:
    """Selects the shifts that have no check-in, are not cancelled and have not ended."""
    current_time = get_current_time()
    return select(Shift).where(
        Shift.start_at > current_time - MAX_SHIFT_DURATION,
        Shift.end_at > current_time,
        Shift.status.in_([ShiftStatus.DRAFT, ShiftStatus.PUBLISHED]),
    )
