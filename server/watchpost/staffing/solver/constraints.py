"""Turns the answers of the eligibility rules into the integers and sets that the search uses.

Shifts and guards are indexes into the problem's lists, and durations are minutes.
"""

from collections import defaultdict
from collections.abc import Collection, Hashable, Iterable
from dataclasses import replace
from datetime import timedelta
from functools import cache
from math import ceil

from watchpost.core.local_time import get_overlap
from watchpost.scheduling.eligibility import (
    GuardCalendar,
    Slot,
    get_planned_time,
    is_eligible,
    list_weeks,
)
from watchpost.scheduling.models import MAX_SHIFT_DURATION
from watchpost.staffing.solver.problem import Problem

_MINUTE = timedelta(minutes=1)


class Constraints:
    def __init__(self, problem: Problem) -> None:
        self.problem = problem
        self.guard_ids = list(problem.calendars)
        self._calendars = list(problem.calendars.values())
        self._time_rules = replace(problem.rules, licence_types_by_site={})
        self._reach = problem.rules.minimum_rest + _MINUTE
        intervals = [(slot.start_at, slot.end_at) for slot in problem.slots]
        weeks = sorted({week for item in intervals for week in list_weeks(item, problem.rules)})

        self.durations = [ceil((end_at - start_at) / _MINUTE) for start_at, end_at in intervals]
        self.week_loads = [
            [ceil(get_overlap(interval, week) / _MINUTE) for interval in intervals]
            for week in weeks
        ]
        """By week, then shift."""
        planned_times = [
            [get_planned_time(calendar, week) for calendar in self._calendars] for week in weeks
        ]
        self.week_capacities = [
            [max(0, (problem.rules.weekly_limit - time) // _MINUTE) for time in times]
            for times in planned_times
        ]
        """By week, then guard."""
        main_week = max(range(len(weeks)), key=lambda week: sum(self.week_loads[week]))
        self.planned_minutes = [time // _MINUTE for time in planned_times[main_week]]
        """By guard, in the week that holds most of the open time."""
        self._main_capacities = self.week_capacities[main_week]
        guards_by_site = defaultdict(set)
        guard_indexes = {guard_id: guard for guard, guard_id in enumerate(self.guard_ids)}
        for guard_id, site_id in problem.known_sites:
            if guard_id in guard_indexes:
                guards_by_site[site_id].add(guard_indexes[guard_id])
        self._familiar_guards = [guards_by_site[slot.site_id] for slot in problem.slots]

        first_shifts: dict[Hashable, int] = {}
        self.representatives = [
            first_shifts.setdefault(self._get_rule_inputs(slot), shift)
            for shift, slot in enumerate(problem.slots)
        ]
        """By shift, the first shift that the rules cannot tell apart from it."""
        self.exclusions = self._find_exclusions()
        """By shift, itself and the shifts that the same guard cannot also get."""
        self._is_candidate = cache(self._check_candidate)

    def is_candidate(self, guard: int, shift: int) -> bool:
        """Whether the guard could work the shift if they got no other."""
        return self._is_candidate(guard, self.representatives[shift])

    def knows_site(self, guard: int, shift: int) -> bool:
        return guard in self._familiar_guards[shift]

    def list_familiar_guards(self, shifts: Iterable[int]) -> set[int]:
        return {guard for shift in shifts for guard in self._familiar_guards[shift]}

    def get_capacity(self, guard: int) -> int:
        return self._main_capacities[guard]

    def get_difficulty(self, shift: int) -> tuple[int, int]:
        """A shift is harder to fill the more licences it needs and the longer it is."""
        site_id = self.problem.slots[shift].site_id
        return len(self.problem.rules.licence_types_by_site.get(site_id, ())), self.durations[shift]

    def can_add_shift(self, guard: int, shifts: Collection[int], shift: int) -> bool:
        return (
            self.exclusions[shift].isdisjoint(shifts)
            and all(
                loads[shift] + sum(loads[other] for other in shifts) <= capacities[guard]
                for loads, capacities in zip(self.week_loads, self.week_capacities, strict=True)
            )
            and self.is_candidate(guard, shift)
        )

    def sum_minutes(self, shifts: Iterable[int]) -> int:
        return sum(self.durations[shift] for shift in shifts)

    def list_cliques(self, shifts: Collection[int]) -> list[set[int]]:
        """Covers the exclusions among `shifts` with sets of which a guard gets at most one."""
        neighbours = {
            shift: self.exclusions[shift].intersection(shifts) - {shift} for shift in shifts
        }
        uncovered = {shift: set(others) for shift, others in neighbours.items()}
        cliques = []
        for shift in sorted(shifts):
            while uncovered[shift]:
                clique, extensions = {shift}, neighbours[shift]
                while extensions:
                    member = min(extensions & uncovered[shift] or extensions)
                    clique.add(member)
                    extensions = extensions & neighbours[member]
                for member in clique:
                    uncovered[member] -= clique
                cliques.append(clique)
        return cliques

    def _get_rule_inputs(self, slot: Slot) -> Hashable:
        licence_types = self.problem.rules.licence_types_by_site.get(slot.site_id, ())
        return slot.start_at, slot.end_at, frozenset(licence_types)

    def _check_candidate(self, guard: int, shift: int) -> bool:
        calendar, slot = self._calendars[guard], self.problem.slots[shift]
        nearby_interval = (slot.start_at - self._reach, slot.end_at + self._reach)
        return is_eligible(calendar, slot, self.problem.rules) and all(
            self._can_combine(other, slot)
            for other in calendar.list_other_slots(slot, nearby_interval)
        )

    def _can_combine(self, first: Slot, second: Slot) -> bool:
        # The rules count adjoining shifts as one, but would let such a stretch grow without end.
        is_adjoining = first.end_at == second.start_at or second.end_at == first.start_at
        stretch = max(first.end_at, second.end_at) - min(first.start_at, second.start_at)
        if is_adjoining and stretch > MAX_SHIFT_DURATION:
            return False
        return is_eligible(GuardCalendar([first]), second, self._time_rules)

    def _find_exclusions(self) -> list[set[int]]:
        """Compares only representatives, whose sets the shifts that they stand for share."""
        slots = self.problem.slots
        members = defaultdict(set)
        for shift, representative in enumerate(self.representatives):
            members[representative].add(shift)
        exclusions = {shift: set(group) for shift, group in members.items()}
        representatives = sorted(members)
        for index, shift in enumerate(representatives):
            for later_shift in representatives[index + 1 :]:
                if slots[later_shift].start_at >= slots[shift].end_at + self._reach:
                    break
                if not self._can_combine(slots[shift], slots[later_shift]):
                    exclusions[shift] |= members[later_shift]
                    exclusions[later_shift] |= members[shift]
        return [exclusions[representative] for representative in self.representatives]
