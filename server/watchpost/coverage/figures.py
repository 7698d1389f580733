"""The arithmetic behind the portal and the reports. Intervals are half-open."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta

from watchpost.core.local_time import get_overlap
from watchpost.tours.models import TourRun, TourStatus

Interval = tuple[datetime, datetime]


def count_minutes(intervals: Iterable[Interval], period: Interval) -> int:
    total = sum((get_overlap(interval, period) for interval in intervals), timedelta())
    return total // timedelta(minutes=1)


def clip_interval(interval: Interval, period: Interval) -> Interval:
    return max(interval[0], period[0]), min(interval[1], period[1])


def subtract_intervals(
    intervals: Iterable[Interval], removed_intervals: Sequence[Interval]
) -> list[Interval]:
    """Returns, in order, the time that lies in `intervals` and in none of `removed_intervals`."""
    remainders = _merge_intervals(intervals)
    for removed_start, removed_end in removed_intervals:
        remainders = [
            part
            for start, end in remainders
            for part in ((start, min(end, removed_start)), (max(start, removed_end), end))
            if part[0] < part[1]
        ]
    return remainders


def count_due_checkpoints(tour: TourRun) -> int:
    """The checkpoints that an active tour has yet to reach do not count against it."""
    return tour.next_index if tour.status == TourStatus.ACTIVE else tour.checkpoint_count


def get_scan_percent(tours: Sequence[TourRun]) -> int | None:
    """Rounds down, so that only a faultless day shows 100. None if no checkpoint was due."""
    due_count = sum(count_due_checkpoints(tour) for tour in tours)
    return 100 * sum(tour.scan_count for tour in tours) // due_count if due_count else None


def _merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for start, end in sorted(intervals):
        if merged and start <= merged[-1][1]:
            merged[-1] = merged[-1][0], max(end, merged[-1][1])
        else:
            merged.append((start, end))
    return merged
