"""Whether a guard may work a shift. Pure functions, shared by every path that assigns a guard.

A conflict blocks the assignment and a warning does not. The app repeats `find_conflict` during a
drag; `test-cases/shift-conflicts.json` holds the cases that both sides must pass.
"""

from bisect import bisect_left, bisect_right, insort
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from watchpost.core.local_time import get_day_range, get_local_date, get_overlap, get_week_start
from watchpost.scheduling.availability import Availability
from watchpost.scheduling.models import MAX_SHIFT_DURATION

Interval = tuple[datetime, datetime]
_get_start = attrgetter("start_at")


class FindingCode(StrEnum):
    SHIFT_OVERLAP = "shift_overlap"
    GUARD_ON_LEAVE = "guard_on_leave"
    SHORT_REST = "short_rest"
    WEEKLY_HOURS = "weekly_hours"
    UNAVAILABLE = "unavailable"
    LICENCE_MISSING = "licence_missing"
    LICENCE_EXPIRED = "licence_expired"


class Slot(NamedTuple):
    """Where and when a shift takes place."""

    shift_id: UUID
    site_id: UUID
    start_at: datetime
    end_at: datetime


class LeavePeriod(NamedTuple):
    from_date: date
    to_date: date


@dataclass(frozen=True)
class WorkRules:
    zone: ZoneInfo
    first_weekday: int
    weekly_limit: timedelta
    minimum_rest: timedelta
    licence_types_by_site: Mapping[UUID, Sequence[str]] = field(default_factory=dict, hash=False)


@dataclass(frozen=True)
class Finding:
    code: FindingCode
    other_slot: Slot | None = None
    leave_period: LeavePeriod | None = None
    duration: timedelta | None = None
    """The rest that remains, or the week's total."""
    licence_type: str | None = None


@dataclass
class GuardCalendar:
    slots: list[Slot] = field(default_factory=list)
    """The guard's shifts that are not cancelled, ordered by `start_at`."""
    leave_periods: list[LeavePeriod] = field(default_factory=list)
    availability: Availability = field(default_factory=Availability)
    licence_expiry_dates: dict[str, date] = field(default_factory=dict)
    """The last valid date of each licence type, by its case-folded name."""

    def add_slot(self, slot: Slot) -> None:
        insort(self.slots, slot, key=_get_start)

    def add_licence(self, licence_type: str, expiry_date: date) -> None:
        key = licence_type.casefold()
        known_date = self.licence_expiry_dates.get(key, expiry_date)
        self.licence_expiry_dates[key] = max(known_date, expiry_date)

    def copy_without_shift(self, shift_id: UUID) -> "GuardCalendar":
        return replace(self, slots=[slot for slot in self.slots if slot.shift_id != shift_id])

    def list_other_slots(self, slot: Slot, interval: Interval) -> list[Slot]:
        """Returns the slots that overlap `interval`, without the stored copy of `slot`."""
        start_at, end_at = interval
        first_index = bisect_right(self.slots, start_at - MAX_SHIFT_DURATION, key=_get_start)
        end_index = bisect_left(self.slots, end_at, key=_get_start)
        return [
            other
            for other in self.slots[first_index:end_index]
            if other.end_at > start_at and other.shift_id != slot.shift_id
        ]


def find_conflict(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> Finding | None:
    interval = (slot.start_at, slot.end_at)
    if overlapping_slots := calendar.list_other_slots(slot, interval):
        return Finding(FindingCode.SHIFT_OVERLAP, other_slot=overlapping_slots[0])
    for period in calendar.leave_periods:
        if get_overlap(interval, get_day_range(period.from_date, period.to_date, rules.zone)):
            return Finding(FindingCode.GUARD_ON_LEAVE, leave_period=period)
    return None


def list_warnings(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> list[Finding]:
    findings = (find_warning(calendar, slot, rules) for find_warning in _WARNING_RULES)
    return [finding for finding in findings if finding]


def list_findings(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> list[Finding]:
    """Returns the conflict alone if there is one, and otherwise the warnings."""
    conflict = find_conflict(calendar, slot, rules)
    return [conflict] if conflict else list_warnings(calendar, slot, rules)


def is_eligible(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> bool:
    """Whether the guard can get the shift without a planner, who alone may override a warning."""
    return not any(find(calendar, slot, rules) for find in (find_conflict, *_WARNING_RULES))


def get_planned_time(calendar: GuardCalendar, interval: Interval) -> timedelta:
    return _sum_time(calendar.slots, interval)


def list_weeks(interval: Interval, rules: WorkRules) -> list[Interval]:
    """Returns the company's weeks that contain the start and the last moment of `interval`."""
    start_at, end_at = interval
    first_week = _get_week(get_local_date(start_at, rules.zone), rules)
    if end_at <= first_week[1]:
        return [first_week]
    last_date = get_local_date(end_at - timedelta.resolution, rules.zone)
    return [first_week, _get_week(last_date, rules)]


def _sum_time(slots: Sequence[Slot], interval: Interval) -> timedelta:
    """Returns the time of `slots` that lies inside `interval`."""
    total = timedelta()
    for _shift_id, _site_id, start_at, end_at in slots:
        # Few slots need clipping, and this loop dominates the cost of a week's warnings.
        is_inside = interval[0] <= start_at and end_at <= interval[1]
        total += end_at - start_at if is_inside else get_overlap((start_at, end_at), interval)
    return total


@lru_cache(maxsize=4096)
def _get_week(local_date: date, rules: WorkRules) -> Interval:
    week_start = get_week_start(local_date, rules.first_weekday)
    return get_day_range(week_start, week_start + timedelta(days=6), rules.zone)


def _find_short_rest(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> Finding | None:
    rests = [
        _find_rest_before(calendar, slot, rules.minimum_rest),
        _find_rest_after(calendar, slot, rules.minimum_rest),
    ]
    short_rests = [rest for rest in rests if rest]
    return Finding(FindingCode.SHORT_REST, duration=min(short_rests)) if short_rests else None


def _find_rest_before(calendar: GuardCalendar, slot: Slot, limit: timedelta) -> timedelta | None:
    """Returns the rest before `slot` and the shifts that adjoin it, if shorter than `limit`."""
    start_at = slot.start_at
    while earlier_slots := calendar.list_other_slots(slot, (start_at - limit, start_at)):
        if earlier_slots[-1].end_at < start_at:
            return start_at - earlier_slots[-1].end_at
        start_at = earlier_slots[-1].start_at
    return None


def _find_rest_after(calendar: GuardCalendar, slot: Slot, limit: timedelta) -> timedelta | None:
    """Returns the rest after `slot` and the shifts that adjoin it, if shorter than `limit`."""
    end_at = slot.end_at
    while later_slots := calendar.list_other_slots(slot, (end_at, end_at + limit)):
        if later_slots[0].start_at > end_at:
            return later_slots[0].start_at - end_at
        end_at = later_slots[0].end_at
    return None


def _find_excess_hours(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> Finding | None:
    for week in list_weeks((slot.start_at, slot.end_at), rules):
        slots = [slot, *calendar.list_other_slots(slot, week)]
        total = _sum_time(slots, week)
        if total > rules.weekly_limit:
            return Finding(FindingCode.WEEKLY_HOURS, duration=total)
    return None


def _find_unavailability(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> Finding | None:
    is_available = calendar.availability.covers_interval(slot.start_at, slot.end_at, rules.zone)
    return None if is_available else Finding(FindingCode.UNAVAILABLE)


def _find_licence_gap(calendar: GuardCalendar, slot: Slot, rules: WorkRules) -> Finding | None:
    for licence_type in rules.licence_types_by_site.get(slot.site_id, ()):
        expiry_date = calendar.licence_expiry_dates.get(licence_type.casefold())
        if expiry_date is None:
            return Finding(FindingCode.LICENCE_MISSING, licence_type=licence_type)
        if expiry_date < get_local_date(slot.end_at - timedelta.resolution, rules.zone):
            return Finding(FindingCode.LICENCE_EXPIRED, licence_type=licence_type)
    return None


_WARNING_RULES = (_find_licence_gap, _find_unavailability, _find_short_rest, _find_excess_hours)
